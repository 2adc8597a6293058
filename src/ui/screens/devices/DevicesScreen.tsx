import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SLOTS } from '../../../domain/limits';
import { BluetoothBanner } from '../../components/BluetoothBanner';
import { Screen } from '../../components/Screen';
import { Grid } from '../../components/Stack';
import { useOverlays } from '../../dialogs/overlays';
import { useServices } from '../../hooks/useServices';
import { useLayout } from '../../layout';
import { PrinterPanel } from './PrinterPanel';
import { GaugeScanDialog } from './ScanDialogs';
import { SlotPanel } from './SlotPanel';

export function DevicesScreen(): ReactNode {
  const { gauges } = useServices();
  const overlays = useOverlays();
  const { panelColumnCount } = useLayout();
  const usedSlotCount = useStore(gauges.store, (state) => state.slots.filter(Boolean).length);
  return (
    <Screen
      title="Devices"
      status={`${usedSlotCount} of ${SLOTS.length} slots have a gauge`}
      primaryAction={{
        label: 'Scan',
        icon: 'radar',
        onPress: () => overlays.showDialog((closeDialog) => <GaugeScanDialog onClose={closeDialog} />),
      }}
    >
      <BluetoothBanner />
      <Grid
        isGrowing
        columnCount={panelColumnCount}
        cells={[...SLOTS.map((slot) => <SlotPanel key={slot} slot={slot} />), <PrinterPanel key="printer" />]}
      />
    </Screen>
  );
}
