import { ignoreRefusal } from '../client/BleError';
import type { GattConnection } from '../client/gattConnection';
import { createDataView } from './bytes';
import { createReading, type GaugeModel, type GaugeValue } from './GaugeModel';

const createUuid = (shortUuid: string) => `f000${shortUuid}-0451-4000-b000-000000000000`;
const DATA = { service: createUuid('ab30'), characteristic: createUuid('ab31') };
const INTERVAL = { service: createUuid('ab30'), characteristic: createUuid('ab32') };
const BATTERY = { service: createUuid('180f'), characteristic: createUuid('2a19') };

const DATA_FRAME_BYTES = 14;
/** As signed integers; -1 is a field of `ff` bytes, which the gauge sends until its first measurement. */
const TEMPERATURE_SENTINELS = [0x7fff, -1];
const PRESSURE_SENTINELS = [0x7fffffff, -1];
/** 1000 ms as uint32 LE. The factory interval, 5000 ms, equals the link timeout. */
const INTERVAL_FIELD = Uint8Array.of(0xe8, 0x03, 0x00, 0x00);
const BATTERY_POLL_INTERVAL_MS = 60_000;

/** Little-endian: int16 temperature in 0.01 °C, then int32 pressure, minimum and maximum in 0.1 Pa. */
export function parseTeDataFrame(frame: Uint8Array): GaugeValue | null {
  if (frame.length !== DATA_FRAME_BYTES) return null;
  const view = createDataView(frame);
  const rawTemperature = view.getInt16(0, true);
  const rawPressure = view.getInt32(2, true);
  if (PRESSURE_SENTINELS.includes(rawPressure)) return null;
  return createReading(rawPressure / 10, TEMPERATURE_SENTINELS.includes(rawTemperature) ? null : rawTemperature / 100);
}

/** The percentage, then an optional charging flag. */
export function parseTeBatteryFrame(frame: Uint8Array): GaugeValue | null {
  const batteryPercent = frame[0];
  if (batteryPercent === undefined || batteryPercent > 100 || frame.length > 2) return null;
  return { type: 'battery', batteryPercent };
}

/** Writes the interval field alone. If it does not read back, writes the whole value with that field replaced. */
async function configureInterval(connection: GattConnection): Promise<void> {
  await connection.writeWithResponse(INTERVAL, INTERVAL_FIELD).catch(ignoreRefusal);
  const value = await connection.readValue(INTERVAL);
  if (INTERVAL_FIELD.every((byte, index) => value[index] === byte)) return;
  await connection.writeWithResponse(
    INTERVAL,
    value.map((byte, index) => INTERVAL_FIELD[index] ?? byte),
  );
}

export const TE_M5600: GaugeModel = {
  modelName: 'TE M5600',
  namePrefix: 'TESS 5600',
  // The maker's figure is unknown; 0.1 Pa is only the unit of the frame.
  resolutionPa: 100,
  parseSerial: () => null,
  async startStreaming(connection, onValue) {
    const reportValue = (value: GaugeValue | null) => {
      if (value) onValue(value);
    };
    await connection.subscribeToValues(DATA, (frame) => reportValue(parseTeDataFrame(frame)));
    // A gauge that refuses both writes stays connected: its stored interval may be short enough.
    await configureInterval(connection).catch(ignoreRefusal);
    connection.startPolling(
      async () => reportValue(parseTeBatteryFrame(await connection.readValue(BATTERY))),
      BATTERY_POLL_INTERVAL_MS,
    );
  },
};
