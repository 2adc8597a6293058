import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { SLOTS } from '../../domain/limits';
import type { Gauge } from '../../domain/model';
import type { BluetoothState } from '../../ports/BluetoothRadio';
import type { Dependencies } from '../../ports/Dependencies';
import type { GaugeEvent } from '../../ports/GaugeSource';
import type { Database } from '../../storage/database';
import { writeGaugeTelemetry } from '../../storage/gaugeRepository';
import { createGaugeLink, type GaugeLink } from './gaugeLink';
import type { GaugesState, LinkState, SlotStatus } from './GaugeService';

/** About 10 dB above the sensitivity of a typical BLE receiver. */
const WEAK_RSSI_DBM = -85;

export type SlotMonitorDependencies = Pick<Dependencies, 'bluetoothRadio' | 'clock' | 'gaugeSource'> & {
  database: Database;
};

interface SlotMonitor {
  /** Opens a link to each gauge that has gained a slot, and closes that of each gauge that has lost its slot. */
  applyGauges(gauges: readonly Gauge[]): void;
  reconnectGauge(gaugeId: string): void;
}

function classifySignal(rssiDbm: number | null): LinkState {
  return rssiDbm !== null && rssiDbm <= WEAK_RSSI_DBM ? 'weak' : 'connected';
}

/** Keeps the assigned gauges connected, and maintains `slots` and `bluetoothState` in `store`. */
export function createSlotMonitor(
  { bluetoothRadio, clock, database, gaugeSource }: SlotMonitorDependencies,
  store: StoreApi<GaugesState>,
): SlotMonitor {
  const linksByGaugeId = new Map<string, GaugeLink>();

  function findStatus(gaugeId: string): SlotStatus | null {
    return store.getState().slots.find((status) => status?.gauge.id === gaugeId) ?? null;
  }

  function updateStatus(gaugeId: string, changes: Partial<SlotStatus>): void {
    const status = findStatus(gaugeId);
    if (!status) return;
    const nextStatus = { ...status, ...changes };
    if (shallow(status, nextStatus)) return;
    // `lastSeenAt` changes only when readings start or stop, so that a reading causes no database write.
    if ((status.pressurePa === null) !== (nextStatus.pressurePa === null)) {
      nextStatus.gauge = { ...nextStatus.gauge, lastSeenAt: Math.round(clock.getWallTimeMs()) };
    }
    if (nextStatus.gauge !== status.gauge) {
      // After a failure, the next change writes both values again.
      database.runTransaction((transaction) => writeGaugeTelemetry(transaction, nextStatus.gauge)).catch(() => {});
    }
    store.setState(({ slots }) => ({ slots: slots.map((other) => (other === status ? nextStatus : other)) }));
  }

  function reconnectGauge(gaugeId: string): void {
    updateStatus(gaugeId, { linkState: 'connecting', pressurePa: null, rssiDbm: null });
    linksByGaugeId.get(gaugeId)?.connectNow();
  }

  function openLink(gauge: Gauge): void {
    const link = createGaugeLink({
      clock,
      async connectGauge() {
        const { bluetoothState } = store.getState();
        if (bluetoothState !== 'on') throw new Error(`Cannot connect while bluetoothState=${bluetoothState}`);
        await gaugeSource.connectGauge(gauge);
      },
      onLinkLost: () => updateStatus(gauge.id, { linkState: 'lost', pressurePa: null, rssiDbm: null }),
    });
    linksByGaugeId.set(gauge.id, link);
    link.connectNow();
  }

  function handleGaugeEvent(event: GaugeEvent): void {
    const { gaugeId } = event;
    const link = linksByGaugeId.get(gaugeId);
    const status = findStatus(gaugeId);
    if (!link || !status) return;
    if (event.type === 'reading') {
      link.handleReading();
      updateStatus(gaugeId, { pressurePa: event.pressurePa, linkState: classifySignal(status.rssiDbm) });
    } else if (event.type === 'signal') {
      const linkState = status.pressurePa === null ? status.linkState : classifySignal(event.rssiDbm);
      updateStatus(gaugeId, { rssiDbm: event.rssiDbm, linkState });
    } else if (event.type === 'disconnected') {
      link.handleDisconnect();
    } else if (event.batteryPercent !== status.gauge.batteryPercent) {
      updateStatus(gaugeId, { gauge: { ...status.gauge, batteryPercent: event.batteryPercent } });
    }
  }

  function handleBluetoothState(bluetoothState: BluetoothState): void {
    if (bluetoothState === store.getState().bluetoothState) return;
    store.setState({ bluetoothState });
    for (const [gaugeId, link] of linksByGaugeId) {
      if (bluetoothState === 'on') reconnectGauge(gaugeId);
      else link.handleDisconnect();
    }
  }

  gaugeSource.subscribeToEvents(handleGaugeEvent);
  bluetoothRadio.subscribeToState(handleBluetoothState);

  return {
    reconnectGauge,
    applyGauges(gauges) {
      const slots = SLOTS.map((slot): SlotStatus | null => {
        const gauge = gauges.find((candidate) => candidate.slot === slot);
        if (!gauge) return null;
        const status = findStatus(gauge.id);
        if (!status) return { gauge, linkState: 'connecting', rssiDbm: null, pressurePa: null };
        const { lastSeenAt, batteryPercent } = status.gauge;
        const nextGauge = { ...gauge, lastSeenAt, batteryPercent };
        return shallow(nextGauge, status.gauge) ? status : { ...status, gauge: nextGauge };
      });
      store.setState({ slots });
      for (const [gaugeId, link] of linksByGaugeId) {
        if (findStatus(gaugeId)) continue;
        link.closeLink();
        linksByGaugeId.delete(gaugeId);
        void gaugeSource.disconnectGauge(gaugeId);
      }
      for (const status of slots) if (status && !linksByGaugeId.has(status.gauge.id)) openLink(status.gauge);
    },
  };
}
