import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useLayout } from '../layout';
import { useAppNavigation } from '../routes';
import { SPACING, TOUCH_SIZE, usePalette } from '../theme';
import { ActionBar, type ActionBarProps } from './ActionBar';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { NoticeBar } from './NoticeBar';
import { RenderBoundary } from './RenderBoundary';
import { Row } from './Stack';

type ScreenProps = Partial<ActionBarProps> & {
  title: string;
  /** A short text at the end of the header. */
  headerText?: string;
  isRoot?: boolean;
  /** Replaces going back, for the header's button and the hardware button alike. */
  onBack?: () => unknown;
  /** Set where `children` holds its own list or fills the screen. */
  isScrollDisabled?: boolean;
  children: ReactNode;
};

/** A separate component, so that a change of focus does not render the whole screen again. */
function FocusedContent({ onBack }: Pick<ScreenProps, 'onBack'>): ReactNode {
  const isFocused = useIsFocused();
  useHardwareBack(isFocused ? onBack : undefined);
  return isFocused && <NoticeBar />;
}

/** The frame of every screen: header, content, notice and action bar. */
export function Screen(props: ScreenProps): ReactNode {
  const { title, headerText, isRoot, onBack, isScrollDisabled, primaryAction, secondaryActions, status } = props;
  const palette = usePalette();
  const navigation = useAppNavigation();
  const { isCompact } = useLayout();
  const content = <RenderBoundary subject="This screen">{props.children}</RenderBoundary>;
  return (
    <View role="main" style={[styles.fill, { backgroundColor: palette.background }]}>
      <SafeAreaView edges={['top', 'left', 'right']} style={{ backgroundColor: palette.header }}>
        <Row gap="medium" style={[styles.header, isRoot && styles.rootHeader, { borderColor: palette.accent }]}>
          {isRoot ? (
            <Icon name="gauge" color="accent" size={36} />
          ) : (
            <Button
              label="Back"
              icon="arrow-left"
              variant="header"
              isLabelHidden={isCompact}
              onPress={onBack ?? navigation.goBack}
            />
          )}
          <AppText role="heading" variant="title" color="onHeader" style={styles.fill}>
            {title}
          </AppText>
          {headerText !== undefined && (
            <AppText variant="control" color="onHeader">
              {headerText}
            </AppText>
          )}
        </Row>
      </SafeAreaView>
      <SafeAreaView edges={['left', 'right']} style={styles.fill}>
        {isScrollDisabled ? (
          <View style={styles.fill}>{content}</View>
        ) : (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {content}
          </ScrollView>
        )}
        <FocusedContent onBack={onBack} />
      </SafeAreaView>
      <SafeAreaView
        edges={['bottom', 'left', 'right']}
        style={primaryAction && [styles.footer, { backgroundColor: palette.surface, borderColor: palette.divider }]}
      >
        {primaryAction && (
          <ActionBar primaryAction={primaryAction} secondaryActions={secondaryActions} status={status} />
        )}
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: TOUCH_SIZE + 3, paddingRight: SPACING.large, borderBottomWidth: 3 },
  rootHeader: { paddingLeft: SPACING.large },
  content: { flexGrow: 1, gap: SPACING.medium, padding: SPACING.medium },
  footer: { borderTopWidth: 1 },
});
