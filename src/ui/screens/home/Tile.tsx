import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Status } from '../../components/Status';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../layout';
import { CORNER_RADIUS, SPACING, usePalette } from '../../theme';

type TileProps = {
  icon: IconName;
  label: string;
  caption: string;
  /** Replaces `caption` with a warning badge. */
  warning?: string;
  isPrimary?: boolean;
  onPress: () => unknown;
};

export function Tile({ icon, label, caption, warning, isPrimary, onPress }: TileProps): ReactNode {
  const palette = usePalette();
  const { isCompact, isLarge } = useLayout();
  const color = isPrimary ? 'onAccent' : 'text';
  return (
    <View style={[styles.tile, { borderColor: isPrimary ? palette.onAccent : palette.outline }]}>
      <Touchable
        onPress={onPress}
        style={[
          styles.button,
          isCompact && styles.compactButton,
          { backgroundColor: isPrimary ? palette.accent : palette.surface },
        ]}
      >
        <Icon name={icon} color={color} size={isLarge ? 72 : 44} />
        <AppText variant={isLarge ? 'figure' : 'title'} color={color} style={styles.label}>
          {label}
        </AppText>
      </Touchable>
      <Row
        style={[
          styles.caption,
          !isCompact && styles.centered,
          { backgroundColor: warning ? palette.dangerSurface : palette.inset },
        ]}
      >
        {warning ? (
          <Status icon="alert" color="danger" variant="strong" label={warning} />
        ) : (
          <AppText color="mutedText">{caption}</AppText>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderWidth: 2, borderRadius: CORNER_RADIUS, overflow: 'hidden' },
  button: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.small, padding: SPACING.medium },
  compactButton: { flexDirection: 'row', justifyContent: 'flex-start', gap: SPACING.medium },
  label: { textAlign: 'center' },
  caption: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.small },
  centered: { justifyContent: 'center' },
});
