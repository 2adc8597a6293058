import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/AppError';
import { getGaugeSerial } from '../../domain/gauge';
import { DEFAULT_FULL_SCALE_PA, SLOTS } from '../../domain/limits';
import type { Gauge, GaugeDescriptor } from '../../domain/model';
import type { SqlExecutor } from '../../ports/SqlExecutor';
import { clearGaugeSlot, readGauges, writeGauge, writeGaugeDetails } from '../../storage/gaugeRepository';
import { requireText } from '../../domain/input';
import { createScanRunner } from '../scanRunner';
import type { GaugeScanResult, GaugeService, GaugesState } from './GaugeService';
import { createSlotMonitor, type SlotMonitorDependencies } from './slotMonitor';

type GaugeDependencies = SlotMonitorDependencies & { isGaugeInUse: (gaugeId: string) => boolean };

const NEW_GAUGE_FIELDS = {
  labelSerial: null,
  fullScalePa: DEFAULT_FULL_SCALE_PA,
  calibrationDueDate: null,
  lastSeenAt: null,
  batteryPercent: null,
};

async function assignFreeSlot(transaction: SqlExecutor, descriptor: GaugeDescriptor): Promise<void> {
  const gauges = await readGauges(transaction);
  const knownGauge = gauges.find((gauge) => gauge.id === descriptor.id);
  if (knownGauge?.slot) return;
  const slot = SLOTS.find((candidate) => gauges.every((gauge) => gauge.slot !== candidate));
  if (!slot) {
    const message = `No free slot for gaugeId=${descriptor.id}`;
    throw new AppError({ code: 'slotsFull', message, userMessage: 'All 5 slots in use' });
  }
  // A scan result shows `labelSerial` in place of the fallback serial, which must stay stored.
  const { serial, isSerialReported } = knownGauge && !descriptor.isSerialReported ? knownGauge : descriptor;
  await writeGauge(transaction, { ...(knownGauge ?? NEW_GAUGE_FIELDS), ...descriptor, serial, isSerialReported, slot });
}

export async function createGaugeService(dependencies: GaugeDependencies): Promise<GaugeService> {
  const { bluetoothRadio, database, gaugeSource, isGaugeInUse } = dependencies;
  let knownGauges: readonly Gauge[] = await database.runRead(readGauges);
  const store = createStore<GaugesState>(() => ({
    bluetoothState: 'unknown',
    slots: [],
    scanState: 'idle',
    scanResults: [],
  }));
  const slotMonitor = createSlotMonitor(dependencies, store);

  function findKnownGauge(gaugeId: string): Gauge | undefined {
    return knownGauges.find((gauge) => gauge.id === gaugeId);
  }

  function applyGauges(gauges: readonly Gauge[]): void {
    knownGauges = gauges;
    slotMonitor.applyGauges(gauges);
    const scanResults = store.getState().scanResults.filter(({ gauge }) => !findKnownGauge(gauge.id)?.slot);
    store.setState({ scanResults });
  }

  async function changeGauges(writeChange: (transaction: SqlExecutor) => Promise<void>): Promise<void> {
    applyGauges(
      await database.runTransaction((transaction) => writeChange(transaction).then(() => readGauges(transaction))),
    );
  }

  const { startScan, closeScan } = createScanRunner<GaugeScanResult>(store, (onFound, signal) =>
    gaugeSource.scanGauges((descriptor, rssiDbm) => {
      const knownGauge = findKnownGauge(descriptor.id);
      if (knownGauge?.slot) return;
      const gauge = knownGauge
        ? { ...descriptor, serial: getGaugeSerial({ ...knownGauge, ...descriptor }) }
        : descriptor;
      onFound({ gauge, rssiDbm });
    }, signal),
  );

  slotMonitor.applyGauges(knownGauges);
  void bluetoothRadio.requestAccess();

  return {
    store,
    requestBluetoothAccess: () => bluetoothRadio.requestAccess(),
    scanGauges: startScan,
    closeScan,
    assignGauge: (descriptor) => changeGauges((transaction) => assignFreeSlot(transaction, descriptor)),

    async forgetGauge(gaugeId) {
      if (isGaugeInUse(gaugeId)) {
        throw new AppError({
          code: 'gaugeInUse',
          message: `gaugeId=${gaugeId} belongs to the running Session`,
          userMessage: 'This gauge is part of the running test. Forget it after the test.',
        });
      }
      await changeGauges((transaction) => clearGaugeSlot(transaction, gaugeId));
    },

    reconnectGauge: slotMonitor.reconnectGauge,

    async updateGaugeDetails(gaugeId, details) {
      const labelSerial = requireText('labelSerial', details.labelSerial ?? '') || null;
      await changeGauges((transaction) => writeGaugeDetails(transaction, gaugeId, { ...details, labelSerial }));
    },

    reloadGauges: async () => applyGauges(await database.runRead(readGauges)),
  };
}
