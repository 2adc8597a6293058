import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { useAppNavigation } from '../../routes';

/** A null `slot` is the Session's meter number. */
export function MeterNumberField({
  slot,
  ...fieldProps
}: Omit<TextFieldProps, 'label'> & { slot: number | null }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <TextField
      {...fieldProps}
      label={slot === null ? 'Meter number' : `Meter at point ${slot}`}
      autoCapitalize="characters"
      accessory={
        <Button
          icon="camera"
          label={slot === null ? 'Read meter number' : `Read meter ${slot}`}
          onPress={() => navigation.navigate('MeterCamera', { slot })}
        />
      }
    />
  );
}
