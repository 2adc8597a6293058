import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, usePalette } from '../theme';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

type SlotHeadingProps = { slot: number; title: ReactNode; subtitle?: ReactNode; children?: ReactNode };

/** The slot number and a title, with `children` at the end of the row. */
export function SlotHeading({ slot, title, subtitle, children }: SlotHeadingProps): ReactNode {
  return (
    <Row>
      <View style={[styles.badge, { backgroundColor: usePalette().text }]}>
        <AppText variant="control" color="surface">
          {slot}
        </AppText>
      </View>
      <Column isFlexible>
        {typeof title === 'string' ? <AppText variant="strong">{title}</AppText> : title}
        {typeof subtitle === 'string' ? <AppText color="mutedText">{subtitle}</AppText> : subtitle}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 32, minHeight: 32, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS },
});
