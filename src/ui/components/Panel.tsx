import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER_RADIUS, SPACING, usePalette } from '../theme';
import { AppText } from './AppText';
import { Column, type StackProps } from './Stack';

export function Panel({ title, style, children, ...viewProps }: StackProps & { title?: string }): ReactNode {
  const palette = usePalette();
  return (
    <Column
      role="group"
      {...viewProps}
      style={[styles.panel, { backgroundColor: palette.surface, borderColor: palette.divider }, style]}
    >
      {title !== undefined && (
        <AppText role="heading" variant="control">
          {title}
        </AppText>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.medium, padding: SPACING.medium, borderWidth: 1, borderRadius: CORNER_RADIUS },
});
