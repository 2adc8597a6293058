import type { ReactNode } from 'react';
import type { ParseResult } from '../../domain/input';
import { KeypadDialog } from '../dialogs/KeypadDialog';
import { useOverlays } from '../dialogs/overlays';
import { TextField } from './TextField';

type NumberFieldProps = {
  label: string;
  unit: string;
  value: string;
  error?: string;
  hint?: string;
  parseValue: (text: string) => ParseResult<unknown>;
  onChangeText: (text: string) => void;
};

/** A tap opens the in-app keypad. A hardware keyboard types into the field itself, or into the keypad's. */
export function NumberField({ parseValue, ...fieldProps }: NumberFieldProps): ReactNode {
  const { label, unit, value, onChangeText } = fieldProps;
  const overlays = useOverlays();

  async function openKeypad(): Promise<void> {
    const text = await overlays.showDialog<string>((closeDialog) => (
      <KeypadDialog title={label} unit={unit} initialText={value} parseValue={parseValue} onClose={closeDialog} />
    ));
    if (text !== undefined && text !== value) onChangeText(text);
  }

  return <TextField {...fieldProps} inputMode="none" onPress={openKeypad} />;
}
