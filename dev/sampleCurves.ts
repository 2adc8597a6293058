import { createMeasurementProgress, getSamples } from '../src/domain/measurement/progress';
import { reduceMeasurement } from '../src/domain/measurement/reducer';
import type { MeasurementOutcome, Sample, TestParameters } from '../src/domain/model';
import { RESOLUTION_PA } from './fakes/FakeGauge';

export type SampleCurve = { outcome: MeasurementOutcome; samples: readonly Sample[]; durationMs: number };

/** Returns an integer from `min` to `max`, both included. */
export type RandomIntegerSource = (min: number, max: number) => number;

const GAP_DURATION_MS = 12_000;

/** `dropPercents` bounds the drop over a full hold, as a percentage of the allowed drop. */
const SCENARIOS = [
  { dropPercents: [5, 30] },
  { dropPercents: [130, 200] },
  { dropPercents: [30, 60] },
  { dropPercents: [0, 10] },
  { dropPercents: [200, 400] },
  { dropPercents: [20, 70], event: 'gap' },
  { dropPercents: [10, 60], event: 'stop' },
  { dropPercents: [50, 80] },
] satisfies { dropPercents: [number, number]; event?: 'gap' | 'stop' }[];

export const SCENARIO_COUNT = SCENARIOS.length;

/** Runs noisy readings through the app's reducer, so that the outcome agrees with the samples. */
export function simulateCurve(
  parameters: TestParameters,
  curveIndex: number,
  getRandomInteger: RandomIntegerSource,
): SampleCurve {
  const { dropPercents, event } = SCENARIOS[curveIndex % SCENARIO_COUNT]!;
  const holdDurationMs = parameters.holdMinutes * 60_000;
  const initialPa = (parameters.targetPa * getRandomInteger(1000, 1020)) / 1000;
  const leakPaPerMs = (parameters.allowedDropPa * getRandomInteger(...dropPercents)) / 100 / holdDurationMs;
  const eventAtMs = (holdDurationMs * getRandomInteger(30, 60)) / 100;
  const temperatureCelsius = curveIndex % 3 === 0 ? getRandomInteger(80, 240) / 10 : null;

  let progress = createMeasurementProgress({ ...parameters, resolutionPa: RESOLUTION_PA });
  for (let elapsedMs = 0; !progress.outcome; elapsedMs += 1_000) {
    if (event === 'gap' && elapsedMs >= eventAtMs && elapsedMs < eventAtMs + GAP_DURATION_MS) continue;
    const noisyPa = initialPa - leakPaPerMs * elapsedMs + getRandomInteger(-60, 60);
    const pressurePa = Math.round(noisyPa / RESOLUTION_PA) * RESOLUTION_PA;
    progress = reduceMeasurement(progress, { type: 'reading', elapsedMs, pressurePa, temperatureCelsius });
    if (event === 'stop' && elapsedMs >= eventAtMs) progress = reduceMeasurement(progress, { type: 'stop', elapsedMs });
  }
  return { outcome: progress.outcome, samples: getSamples(progress), durationMs: progress.elapsedMs };
}
