import {
  createMeasurementProgress,
  type MeasurementConfig,
  type MeasurementEvent,
} from '../../../src/domain/measurement/progress';
import { reduceMeasurement } from '../../../src/domain/measurement/reducer';

/** With steady readings from second 0, the hold starts at second 4 and its deadline is second 64. */
export const CONFIG = { targetPa: 500_000, holdMinutes: 1, allowedDropPa: 5_000, resolutionPa: 100 };

export function buildReading(elapsedMs: number, pressurePa: number, temperatureCelsius: number | null = null) {
  return { type: 'reading', elapsedMs, pressurePa, temperatureCelsius } as const;
}

/** One reading a second from 0 through `lastSecond`. A null pressure omits that reading. */
export function buildReadings(lastSecond: number, getPressurePa: (second: number) => number | null = () => 500_000) {
  return Array.from({ length: lastSecond + 1 }, (_, second) => second).flatMap((second) => {
    const pressurePa = getPressurePa(second);
    return pressurePa === null ? [] : [buildReading(second * 1000, pressurePa)];
  });
}

export function reduceEvents(events: MeasurementEvent[], config: Partial<MeasurementConfig> = {}) {
  return events.reduce(reduceMeasurement, createMeasurementProgress({ ...CONFIG, ...config }));
}
