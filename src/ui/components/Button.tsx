import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useOverlays } from '../dialogs/overlays';
import { CORNER_RADIUS, SPACING, usePalette, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_COLORS = {
  primary: { fill: 'accent', border: 'onAccent', content: 'onAccent' },
  secondary: { fill: 'surface', border: 'outline', content: 'text' },
  danger: { fill: 'surface', border: 'danger', content: 'danger' },
  primaryDanger: { fill: 'danger', border: 'danger', content: 'surface' },
  selected: { fill: 'text', border: 'text', content: 'surface' },
  header: { fill: 'header', border: 'header', content: 'onHeader' },
  disabled: { fill: 'inset', border: 'divider', content: 'mutedText' },
} satisfies Record<string, Record<string, ColorName>>;

export type Action = {
  label: string;
  icon?: IconName;
  variant?: Exclude<keyof typeof BUTTON_COLORS, 'disabled'>;
  isDisabled?: boolean;
  onPress: () => unknown;
};

type ButtonProps = Action & { isLabelHidden?: boolean; style?: StyleProp<ViewStyle> };

/** A spinner, except while the action only waits for the user to answer a dialog. */
function PendingIcon({ icon, color }: { icon: IconName; color: ColorName }): ReactNode {
  const palette = usePalette();
  const isDialogOpen = useStore(useOverlays().store, (state) => state.dialogs.length > 0);
  return isDialogOpen ? (
    <Icon name={icon} color={color} />
  ) : (
    <ActivityIndicator aria-hidden color={palette[color]} style={styles.spinner} />
  );
}

export function Button(props: ButtonProps): ReactNode {
  const { label, icon, variant = 'secondary', isDisabled, isLabelHidden, onPress, style } = props;
  const palette = usePalette();
  const { fill, border, content } = BUTTON_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: palette[fill], borderColor: palette[border] }, style]}
    >
      {(isPending) => (
        <>
          {icon && isPending && <PendingIcon icon={icon} color={content} />}
          {icon && !isPending && <Icon name={icon} color={content} />}
          {!isLabelHidden && (
            <AppText variant="control" color={content} style={styles.label}>
              {label}
            </AppText>
          )}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    maxWidth: '100%',
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.tiny,
    borderWidth: 2,
    borderRadius: CORNER_RADIUS,
  },
  label: { textAlign: 'center' },
  spinner: { width: 26 },
});
