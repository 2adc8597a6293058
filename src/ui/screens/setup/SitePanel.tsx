import { useMemo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { suggestSites } from '../../../domain/recordQuery';
import type { SetupDraft } from '../../../domain/setupDraft';
import type { SetupValidation } from '../../../domain/setupValidation';
import { formatLocation } from '../../../formatting/labels';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Panel } from '../../components/Panel';
import { Spinner } from '../../components/Spinner';
import { Row } from '../../components/Stack';
import { Chip, Status } from '../../components/Status';
import { TextField } from '../../components/TextField';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { MeterNumberField } from './MeterNumberField';

const MAX_SUGGESTION_COUNT = 3;

function LocationLine(): ReactNode {
  const { setup } = useServices();
  const status = useStore(setup.store, (state) => state.locationStatus);
  if (status.type === 'searching') return <Spinner label="Finding the location…" />;
  if (status.type === 'found') return <Status icon="map-marker" label={formatLocation(status.location)} />;
  return (
    <Row isWrapping gap="medium">
      <Chip icon="map-marker-off" color="warning" variant="strong" label={formatLocation(null)} />
      <Button label="Locate again" onPress={() => setup.requestLocation()} />
    </Row>
  );
}

type SitePanelProps = { draft: SetupDraft; errors: SetupValidation['errors']; isDraftEdited: boolean };

export function SitePanel({ draft, errors, isDraftEdited }: SitePanelProps): ReactNode {
  const { setup } = useServices();
  const { records } = useRecords();
  const suggestions = useMemo(() => suggestSites(records, draft.site, MAX_SUGGESTION_COUNT), [records, draft.site]);

  function chooseSite(site: string): void {
    Keyboard.dismiss();
    setup.updateDraft({ site });
  }

  return (
    <Panel>
      <TextField
        label="Site name"
        placeholder="Required"
        autoCapitalize="words"
        value={draft.site}
        error={isDraftEdited ? errors.site : undefined}
        onChangeText={(site) => setup.updateDraft({ site })}
      />
      {suggestions.length > 0 && (
        <ButtonRow
          actions={suggestions.map((site) => ({ label: site, icon: 'history', onPress: () => chooseSite(site) }))}
        />
      )}
      <MeterNumberField
        slot={null}
        placeholder="Optional"
        value={draft.meterNumber}
        error={errors.meterNumber}
        onChangeText={(meterNumber) => setup.updateDraft({ meterNumber })}
      />
      <LocationLine />
    </Panel>
  );
}
