import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette, type ColorName } from '../theme';

type ProgressBarProps = { label: string; fraction: number; color?: ColorName };

export const ProgressBar = memo(function ProgressBar({ label, fraction, color = 'info' }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.divider }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: palette[color] }} />
    </View>
  );
});

const styles = StyleSheet.create({ track: { flexDirection: 'row', height: 10, borderRadius: 2, overflow: 'hidden' } });
