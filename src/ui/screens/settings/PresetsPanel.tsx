import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Preset } from '../../../domain/model';
import { formatTestParameters } from '../../../formatting/parameters';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { Column, Row } from '../../components/Stack';
import { useDialogs } from '../../dialogs/useDialogs';
import { useServices } from '../../hooks/useServices';
import { useUnit } from '../../hooks/useUnit';

export function PresetsPanel(): ReactNode {
  const { settings } = useServices();
  const dialogs = useDialogs();
  const unit = useUnit();
  const presets = useStore(settings.store, (state) => state.presets);

  async function deletePreset({ id, name }: Preset): Promise<void> {
    const confirmation = {
      title: 'Delete this preset?',
      message: `Setup will no longer offer “${name}”. Saved records keep its name.`,
      confirmLabel: 'Delete',
    };
    if (await dialogs.requestConfirmation(confirmation)) await settings.deletePreset(id);
  }

  return (
    <Panel title="Presets">
      {presets.length === 0 && <AppText color="mutedText">None yet. Tap Save as preset in New measurement.</AppText>}
      {presets.map((preset) => (
        <Row key={preset.id} role="group" aria-label={preset.name}>
          <Column isFlexible>
            <AppText variant="strong">{preset.name}</AppText>
            <AppText color="mutedText">{formatTestParameters(preset, unit)}</AppText>
          </Column>
          <Button label="Delete" variant="danger" onPress={() => deletePreset(preset)} />
        </Row>
      ))}
    </Panel>
  );
}
