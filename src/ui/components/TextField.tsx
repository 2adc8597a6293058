import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { CORNER_RADIUS, SPACING, TOUCH_SIZE, TYPE_SCALE, usePalette } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

export type TextFieldProps = Omit<TextInputProps, 'onPress'> & {
  label: string;
  error?: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  unit?: string;
  /** A control beside the field. */
  accessory?: ReactNode;
  onPress?: () => void;
};

export function TextField({ label, error, hint, unit, accessory, style, ...inputProps }: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const colors = {
    backgroundColor: isFocused ? palette.selection : palette.inset,
    borderColor: error ? palette.danger : palette[isFocused ? 'text' : 'outline'],
  };
  const content = (
    <>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        accessibilityHint={error ?? hint}
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        placeholderTextColor={palette.mutedText}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: palette.text }, style]}
      />
      {unit !== undefined && (
        <AppText variant="control" color="mutedText" style={styles.unit}>
          {unit}
        </AppText>
      )}
    </>
  );
  return (
    <Column gap="tiny">
      <AppText variant="strong">{label}</AppText>
      <Row isWrapping>
        {inputProps.onPress ? (
          <Pressable accessible={false} tabIndex={-1} onPress={inputProps.onPress} style={[styles.frame, colors]}>
            {content}
          </Pressable>
        ) : (
          <View style={[styles.frame, colors, accessory !== undefined && styles.sharedFrame]}>{content}</View>
        )}
        {accessory}
      </Row>
      {error !== undefined && (
        <Row gap="tiny" role="alert">
          <Icon name="alert-circle" color="danger" size={20} />
          <AppText color="danger">{error}</AppText>
        </Row>
      )}
      {error === undefined && hint !== undefined && <AppText color="mutedText">{hint}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: CORNER_RADIUS,
  },
  sharedFrame: { minWidth: 220 },
  input: {
    flex: 1,
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    // The touch target includes the frame's border, so a field is as high as a button.
    margin: -2,
    paddingHorizontal: SPACING.medium,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: TYPE_SCALE.input.fontFamily,
    fontSize: TYPE_SCALE.input.fontSize,
  },
  multiline: { minHeight: 2 * TOUCH_SIZE, paddingVertical: SPACING.medium, textAlignVertical: 'top' },
  unit: { flexShrink: 0, paddingHorizontal: SPACING.small },
});
