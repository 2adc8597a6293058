import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { MAX_RECORD_COUNT, RECORD_COUNT_WARNING_THRESHOLD } from '../../../domain/limits';
import { formatCount } from '../../../formatting/labels';
import { Banner } from '../../components/Banner';
import { BluetoothBanner } from '../../components/BluetoothBanner';
import { Screen } from '../../components/Screen';
import { Grid } from '../../components/Stack';
import { useDialogs } from '../../dialogs/useDialogs';
import { useConnectedGauges } from '../../hooks/useConnectedGauges';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useLayout } from '../../layout';
import type { ScreenProps } from '../../routes';
import { GaugeStrip } from './GaugeStrip';
import { Tile } from './Tile';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { setup, printing, settings } = useServices();
  const dialogs = useDialogs();
  const { isCompact } = useLayout();
  const { recordCount } = useRecords();
  const connectedCount = useConnectedGauges().length;
  const lastDraft = useStore(setup.store, (state) => state.lastDraft);
  const isDraftEdited = useStore(setup.store, (state) => state.isDraftEdited);
  const hasPrinter = useStore(printing.store, (state) => state.printer !== null);
  const { unit, paperWidthMm } = useStore(settings.store, (state) => state.settings);
  const freeCount = MAX_RECORD_COUNT - recordCount;

  function openNewTest(): void {
    setup.prepareNewTest();
    navigation.navigate('Setup');
  }

  async function openRepeatedTest(): Promise<void> {
    const confirmation = {
      title: 'Replace the unfinished setup?',
      message: 'What you typed there will be lost. New measurement continues it.',
      confirmLabel: 'Replace',
    };
    if (isDraftEdited && !(await dialogs.requestConfirmation(confirmation))) return;
    setup.prepareRepeatedTest();
    navigation.navigate('Setup');
  }

  const testTiles = [
    <Tile
      key="new"
      isPrimary
      icon="play-circle"
      label="New measurement"
      caption={isDraftEdited ? 'Continues the setup that you began' : 'Test up to five pipes at once'}
      warning={freeCount <= 0 ? 'Storage full' : undefined}
      onPress={openNewTest}
    />,
  ];
  if (lastDraft) {
    const caption = `${lastDraft.site} · ${lastDraft.target} ${lastDraft.unit} · ${lastDraft.holdMinutes} min`;
    testTiles.push(
      <Tile key="repeat" icon="repeat" label="Repeat last test" caption={caption} onPress={openRepeatedTest} />,
    );
  }

  return (
    <Screen isRoot title="Pressure Test Recorder">
      <BluetoothBanner />
      {recordCount >= RECORD_COUNT_WARNING_THRESHOLD && (
        <Banner
          tone="warning"
          title={freeCount > 0 ? `Room for ${formatCount(freeCount, 'more record')}` : 'No more records fit'}
          message="Archive old records to keep them and make room."
          actions={[{ label: 'Make room', onPress: () => navigation.navigate('Records', { isFreeingStorage: true }) }]}
        />
      )}
      {!isCompact && <GaugeStrip />}
      <Grid isGrowing columnCount={isCompact ? 1 : testTiles.length} cells={testTiles} />
      <Grid
        isGrowing
        columnCount={isCompact ? 1 : 3}
        cells={[
          <Tile
            key="records"
            icon="clipboard-text-search-outline"
            label={`Records (${recordCount}/${MAX_RECORD_COUNT})`}
            caption="Look up, print and export"
            onPress={() => navigation.navigate('Records')}
          />,
          <Tile
            key="devices"
            icon="bluetooth"
            label="Devices"
            caption={`${formatCount(connectedCount, 'gauge')} connected${hasPrinter ? '' : ' · no printer'}`}
            onPress={() => navigation.navigate('Devices')}
          />,
          <Tile
            key="settings"
            icon="tune-vertical"
            label="Settings"
            caption={`${unit} · ${paperWidthMm} mm · backup`}
            onPress={() => navigation.navigate('Settings')}
          />,
        ]}
      />
    </Screen>
  );
}
