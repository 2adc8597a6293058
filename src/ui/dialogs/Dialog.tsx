import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import type { Action } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { CORNER_RADIUS, SPACING, usePalette } from '../theme';

type DialogProps = {
  title: string;
  actions: readonly Action[];
  /** Called by the hardware Back button. A tap on the backdrop does nothing, because gloves touch it by accident. */
  onDismiss: () => unknown;
  maxWidth?: number;
  /** Keeps the controls in place while the content grows. */
  isFullHeight?: boolean;
  children: ReactNode;
};

export function Dialog({ title, actions, onDismiss, maxWidth = 560, isFullHeight, children }: DialogProps): ReactNode {
  const palette = usePalette();
  useHardwareBack(onDismiss);
  return (
    <SafeAreaView style={[styles.backdrop, { backgroundColor: palette.backdrop }]}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          styles.dialog,
          isFullHeight && styles.fullHeight,
          { maxWidth, backgroundColor: palette.surface, borderColor: palette.divider },
        ]}
      >
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={!isFullHeight && styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        <ButtonRow actions={actions} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.small },
  dialog: {
    width: '100%',
    maxHeight: '100%',
    gap: SPACING.medium,
    padding: SPACING.large,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  fullHeight: { height: 720 },
  title: { flexShrink: 0 },
  body: { flexGrow: 0 },
  content: { gap: SPACING.medium },
});
