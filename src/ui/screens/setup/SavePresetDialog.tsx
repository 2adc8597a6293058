import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { parseText } from '../../../domain/input';
import type { TestParameters } from '../../../domain/model';
import { formatTestParameters } from '../../../formatting/parameters';
import { AppText } from '../../components/AppText';
import { FormField } from '../../components/FormField';
import { FormDialog } from '../../dialogs/FormDialog';
import { useServices } from '../../hooks/useServices';
import { useUnit } from '../../hooks/useUnit';

export function SavePresetDialog({
  parameters,
  onClose,
}: {
  parameters: TestParameters;
  onClose: () => void;
}): ReactNode {
  const { settings, setup } = useServices();
  const form = useForm({ mode: 'onChange', defaultValues: { name: '' } });
  return (
    <FormDialog
      title="Save as preset"
      form={form}
      onSave={async ({ name }) => setup.applyPreset(await settings.savePreset(name, parameters))}
      onClose={onClose}
    >
      <AppText variant="input">{formatTestParameters(parameters, useUnit())}</AppText>
      <FormField
        control={form.control}
        name="name"
        label="Preset name"
        hint="It replaces a preset of the same name."
        autoFocus
        parseValue={(text) => parseText('presetName', text)}
      />
    </FormDialog>
  );
}
