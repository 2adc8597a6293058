import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE_SCALE, usePalette, type ColorName, type TextVariant } from '../theme';

type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorName };

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return <Text {...textProps} style={[styles.base, styles[variant], { color: palette[color] }, style]} />;
});

const styles = StyleSheet.create({
  ...TYPE_SCALE,
  base: { fontVariant: ['tabular-nums'], flexShrink: 1, minWidth: 0, maxWidth: '100%' },
});
