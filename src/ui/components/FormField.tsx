import type { ReactNode } from 'react';
import { useController, type Control, type Path } from 'react-hook-form';
import type { ParseResult } from '../../domain/input';
import { NumberField } from './NumberField';
import { TextField, type TextFieldProps } from './TextField';

type FormFieldProps<Texts extends Record<string, string>> = TextFieldProps & {
  control: Control<Texts>;
  name: Path<Texts>;
  parseValue: (text: string) => ParseResult<unknown>;
};

/** A react-hook-form field that a domain parser validates. With a `unit` it uses the keypad. */
export function FormField<Texts extends Record<string, string>>(props: FormFieldProps<Texts>): ReactNode {
  const { control, name, parseValue, unit, ...otherProps } = props;
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (text: string) => {
        const result = parseValue(text);
        return result.ok || result.userMessage;
      },
    },
  });
  const fieldProps = {
    ...otherProps,
    value: field.value,
    error: fieldState.error?.message,
    onChangeText: (text: string) => {
      field.onChange(text);
      props.onChangeText?.(text);
    },
  };
  return unit ? <NumberField {...fieldProps} unit={unit} parseValue={parseValue} /> : <TextField {...fieldProps} />;
}
