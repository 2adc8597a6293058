import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type CheckboxProps = {
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
  /** The accessible name of a check box without `children`. */
  hiddenLabel?: string;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function Checkbox({ isChecked, onChange, hiddenLabel, children, style }: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={hiddenLabel}
      onPress={() => onChange(!isChecked)}
      style={[styles.checkbox, !children && styles.centered, style]}
    >
      <Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={36} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  centered: { justifyContent: 'center' },
});
