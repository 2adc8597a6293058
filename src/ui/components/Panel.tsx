import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER_RADIUS, SPACING, usePalette } from '../theme';
import { AppText } from './AppText';

export function Panel({ title, style, children, ...viewProps }: ViewProps & { title?: string }): ReactNode {
  const palette = usePalette();
  return (
    <View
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
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: SPACING.medium, padding: SPACING.medium, borderWidth: 1, borderRadius: CORNER_RADIUS },
});
