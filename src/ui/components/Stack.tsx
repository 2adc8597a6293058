import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLayout } from '../layout';
import { SPACING, type SpacingName } from '../theme';

export type StackProps = ViewProps & {
  gap?: SpacingName;
  /** Takes an equal share of the parent, whatever its content. */
  isFlexible?: boolean;
  /**
   * Takes the size of its content and any free space. Not for use inside a view that fits its content: on a device, unlike
   * in a browser, a growing child expands such a view to all the space available.
   */
  isGrowing?: boolean;
};

export function Column({ gap, isFlexible, isGrowing, style, ...viewProps }: StackProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[gap && styles[gap], isFlexible && styles.flexible, isGrowing && styles.growing, style]}
    />
  );
}

export function Row({ gap = 'small', isWrapping, style, ...props }: StackProps & { isWrapping?: boolean }): ReactNode {
  return <Column {...props} gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}

type SplitViewProps = { start: ReactNode; end: ReactNode; startWeight?: number };

/** Two columns in landscape, one otherwise. */
export function SplitView({ start, end, startWeight = 1 }: SplitViewProps): ReactNode {
  const { isWide } = useLayout();
  return (
    <Column gap="medium" style={isWide && styles.split}>
      <Column gap="medium" style={isWide && { flex: startWeight }}>
        {start}
      </Column>
      <Column gap="medium" isFlexible={isWide}>
        {end}
      </Column>
    </Column>
  );
}

type GridProps = { columnCount: number; cells: readonly ReactNode[]; isGrowing?: boolean };

/** Equally wide cells. With `isGrowing`, the rows share the free height. */
export function Grid({ columnCount, cells, isGrowing }: GridProps): ReactNode {
  return (
    <View style={[styles.grid, isGrowing && styles.growing]}>
      {cells.map((cell, cellIndex) => (
        <View key={cellIndex} style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiny: { gap: SPACING.tiny },
  small: { gap: SPACING.small },
  medium: { gap: SPACING.medium },
  large: { gap: SPACING.large },
  huge: { gap: SPACING.huge },
  flexible: { flex: 1 },
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  split: { flexDirection: 'row', alignItems: 'flex-start' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', margin: -SPACING.tiny },
  cell: { padding: SPACING.tiny },
});
