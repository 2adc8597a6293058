import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER_RADIUS, SPACING, usePalette } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

type RadioGroupProps<Value> = {
  label: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => unknown;
};

export function RadioGroup<Value>({ label, options, value, onChange }: RadioGroupProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <Column gap="tiny">
      <AppText variant="strong">{label}</AppText>
      <Row isWrapping role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isChecked = option.value === value;
          const colors = isChecked
            ? { backgroundColor: palette.text, borderColor: palette.text }
            : { borderColor: palette.outline };
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
              style={[styles.option, colors]}
            >
              {isChecked && <Icon name="check" color="surface" size={22} />}
              <AppText variant="control" color={isChecked ? 'surface' : 'text'}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    maxWidth: '100%',
    paddingHorizontal: SPACING.medium,
    borderWidth: 2,
    borderRadius: CORNER_RADIUS,
  },
});
