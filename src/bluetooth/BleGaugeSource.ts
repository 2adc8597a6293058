import type { GaugeDescriptor } from '../domain/model';
import type { GaugeEvent, GaugeSource } from '../ports/GaugeSource';
import { BleError } from './client/BleError';
import type { Connector } from './client/connector';
import { createEmitter } from './client/emitter';
import type { Advertisement, Scanner } from './client/scanner';
import { findModelByAdvertisedName, findModelByModelName } from './gauges/gaugeModels';

/** No event reports the signal strength of a connection. */
const RSSI_POLL_INTERVAL_MS = 3_000;
const FALLBACK_SERIAL_LENGTH = 6;

type GaugeLink = { lifetime: AbortController; pendingAttempt: Promise<void> | null };

function identifyGauge({ id, name }: Advertisement): GaugeDescriptor | null {
  const model = findModelByAdvertisedName(name);
  if (!model) return null;
  const reportedSerial = model.parseSerial(name);
  return {
    id,
    modelName: model.modelName,
    serial: reportedSerial ?? id.replace(/[:-]/g, '').slice(-FALLBACK_SERIAL_LENGTH).toUpperCase(),
    isSerialReported: reportedSerial !== null,
    resolutionPa: model.resolutionPa,
  };
}

export function createBleGaugeSource({ scanner, connector }: { scanner: Scanner; connector: Connector }): GaugeSource {
  const gaugeEvents = createEmitter<GaugeEvent>();
  const links = new Map<string, GaugeLink>();

  /** Removes the link before the abort, so that no `disconnected` event follows. */
  function closeLink(gaugeId: string): void {
    const link = links.get(gaugeId);
    links.delete(gaugeId);
    link?.lifetime.abort();
  }

  /** Resolves after the first reading, the only reliable confirmation of a subscription. */
  async function openLink({ id: gaugeId, modelName }: GaugeDescriptor, lifetime: AbortController): Promise<void> {
    const model = findModelByModelName(modelName);
    if (!model) throw new BleError('unsupportedDevice', `modelName=${modelName} is not in GAUGE_MODELS`);
    const connection = await connector.openConnection(gaugeId, { lifetime, isBackground: true });

    const readingEvents = createEmitter();
    const firstReading = readingEvents.waitForEvent();
    const reportEvent = (event: GaugeEvent) => {
      if (!lifetime.signal.aborted) gaugeEvents.emitEvent(event);
    };
    await model.startStreaming(connection, (value) => {
      if (value.type === 'reading') readingEvents.emitEvent();
      reportEvent({ gaugeId, ...value });
    });
    connection.startPolling(async () => {
      const rssiDbm = await connection.readRssi();
      // Both platforms use non-negative values for an unknown signal strength.
      if (rssiDbm < 0) reportEvent({ gaugeId, type: 'signal', rssiDbm });
    }, RSSI_POLL_INTERVAL_MS);
    await connection.runOperation('waitForFirstReading', () => firstReading);

    lifetime.signal.addEventListener('abort', () => {
      if (links.has(gaugeId)) gaugeEvents.emitEvent({ gaugeId, type: 'disconnected' });
    });
  }

  return {
    subscribeToEvents: gaugeEvents.addListener,
    scanGauges: (onFound, signal) => scanner.scanPeripherals(identifyGauge, onFound, signal),
    disconnectGauge: async (gaugeId) => closeLink(gaugeId),
    connectGauge(gauge) {
      const pendingAttempt = links.get(gauge.id)?.pendingAttempt;
      if (pendingAttempt) return pendingAttempt;
      closeLink(gauge.id);
      const link: GaugeLink = { lifetime: new AbortController(), pendingAttempt: null };
      links.set(gauge.id, link);
      link.pendingAttempt = openLink(gauge, link.lifetime)
        .catch((error: unknown) => {
          link.lifetime.abort();
          throw error;
        })
        .finally(() => {
          link.pendingAttempt = null;
        });
      return link.pendingAttempt;
    },
  };
}
