import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { SetupDraft } from '../../../domain/setupDraft';
import type { SetupValidation } from '../../../domain/setupValidation';
import { Button } from '../../components/Button';
import { NumberField } from '../../components/NumberField';
import { Panel } from '../../components/Panel';
import { Grid, Row } from '../../components/Stack';
import { useOverlays } from '../../dialogs/overlays';
import { useServices } from '../../hooks/useServices';
import { useLayout } from '../../layout';
import { SavePresetDialog } from './SavePresetDialog';

type ParametersPanelProps = {
  draft: SetupDraft;
  /** Validates `draft` with `changes` applied. */
  validateDraft: (changes: Partial<SetupDraft>) => SetupValidation;
};

export function ParametersPanel({ draft, validateDraft }: ParametersPanelProps): ReactNode {
  const { setup, settings } = useServices();
  const overlays = useOverlays();
  const { isCompact } = useLayout();
  const presets = useStore(settings.store, (state) => state.presets);
  const { errors, parameters } = validateDraft({});
  const fields = [
    { name: 'target', label: 'Target pressure', unit: draft.unit },
    { name: 'holdMinutes', label: 'Hold time', unit: 'min' },
    { name: 'allowedDrop', label: 'Allowed drop', unit: draft.unit },
  ] as const;

  return (
    <Panel>
      <Grid
        columnCount={isCompact ? 1 : fields.length}
        cells={fields.map(({ name, label, unit }) => (
          <NumberField
            key={name}
            label={label}
            unit={unit}
            value={draft[name]}
            error={errors[name]}
            parseValue={(text) => {
              const userMessage = validateDraft({ [name]: text }).errors[name];
              return userMessage === undefined ? { ok: true, value: text } : { ok: false, userMessage };
            }}
            onChangeText={(text) => setup.updateDraft({ [name]: text })}
          />
        ))}
      />
      <Row isWrapping>
        {presets.map((preset) => {
          const isApplied = preset.name === draft.presetName;
          return (
            <Button
              key={preset.id}
              label={preset.name}
              icon={isApplied ? 'check' : 'bookmark-outline'}
              variant={isApplied ? 'selected' : 'secondary'}
              onPress={() => setup.applyPreset(preset)}
            />
          );
        })}
        {draft.presetName === null && (
          <Button
            label="Save as preset"
            icon="bookmark-plus-outline"
            isDisabled={!parameters}
            onPress={() =>
              parameters &&
              overlays.showDialog((closeDialog) => <SavePresetDialog parameters={parameters} onClose={closeDialog} />)
            }
          />
        )}
      </Row>
    </Panel>
  );
}
