import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { getGaugeSerial, isCalibrationOverdue } from '../../../domain/gauge';
import { LOW_BATTERY_PERCENT } from '../../../domain/limits';
import type { SlotStatus } from '../../../services/gauges/GaugeService';
import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { LivePressure } from '../../components/LivePressure';
import { Panel } from '../../components/Panel';
import { SlotHeading } from '../../components/SlotHeading';
import { Column, Row } from '../../components/Stack';
import { LinkStatus, Status } from '../../components/Status';
import { useOverlays } from '../../dialogs/overlays';
import { useDialogs } from '../../dialogs/useDialogs';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useLayout } from '../../layout';
import { GaugeDetailsDialog } from './GaugeDetailsDialog';

function AssignedSlot({ slot, status }: { slot: number; status: SlotStatus }): ReactNode {
  const { gauge, linkState, rssiDbm } = status;
  const { gauges, session } = useServices();
  const { isLarge } = useLayout();
  const overlays = useOverlays();
  const dialogs = useDialogs();
  const isOverdue = isCalibrationOverdue(gauge.calibrationDueDate, useToday());
  const isBatteryLow = gauge.batteryPercent !== null && gauge.batteryPercent <= LOW_BATTERY_PERCENT;
  const serial = getGaugeSerial(gauge);

  async function forgetGauge(): Promise<void> {
    const { phase, points } = session.store.getState();
    // The service refuses a gauge in a running test, so a confirmation would be pointless.
    const isInUse = phase === 'running' && points.some(({ point }) => point.gaugeId === gauge.id);
    const confirmation = {
      title: `Forget ${serial}?`,
      message: `Slot ${slot} becomes free. The gauge's records and details are kept.`,
      confirmLabel: 'Forget',
    };
    if (isInUse || (await dialogs.requestConfirmation(confirmation))) await gauges.forgetGauge(gauge.id);
  }

  return (
    <>
      <SlotHeading slot={slot} title={serial}>
        <LinkStatus linkState={linkState} />
      </SlotHeading>
      <Column gap="tiny" isGrowing>
        <LivePressure slot={slot} variant={isLarge ? 'readout' : 'figure'} />
        <Row isWrapping gap="medium">
          <Status icon="signal" label={rssiDbm === null ? 'Signal –' : `Signal ${rssiDbm} dBm`} />
          <Status
            icon={isBatteryLow ? 'battery-alert' : 'battery'}
            color={isBatteryLow ? 'danger' : undefined}
            label={gauge.batteryPercent === null ? 'Battery –' : `Battery ${gauge.batteryPercent}%`}
          />
        </Row>
        {gauge.calibrationDueDate !== null && (
          <Status
            icon={isOverdue ? 'calendar-alert' : 'calendar-check'}
            color={isOverdue ? 'danger' : undefined}
            label={`Calibration ${isOverdue ? 'overdue since' : 'due'} ${gauge.calibrationDueDate}`}
          />
        )}
      </Column>
      <ButtonRow
        actions={[
          {
            label: 'Details',
            onPress: () =>
              overlays.showDialog((closeDialog) => (
                <GaugeDetailsDialog gauge={gauge} slot={slot} onClose={closeDialog} />
              )),
          },
          { label: 'Reconnect', onPress: () => gauges.reconnectGauge(gauge.id) },
          { label: 'Forget', variant: 'danger', onPress: forgetGauge },
        ]}
      />
    </>
  );
}

export function SlotPanel({ slot }: { slot: number }): ReactNode {
  const status = useStore(useServices().gauges.store, (state) => state.slots[slot - 1]);
  return (
    <Panel isGrowing aria-label={`Slot ${slot}`}>
      {status ? (
        <AssignedSlot slot={slot} status={status} />
      ) : (
        <>
          <SlotHeading slot={slot} title="Free slot" />
          <AppText color="mutedText">Switch a gauge on, then tap Scan.</AppText>
        </>
      )}
    </Panel>
  );
}
