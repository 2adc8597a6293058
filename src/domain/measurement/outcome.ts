import type { IncompleteReason, MeasurementOutcome } from '../model';
import { getGapMs } from './downsampling';
import type { Hold, MeasurementProgress } from './progress';

type Conclusion = Pick<MeasurementOutcome, 'state' | 'verdict' | 'incompleteReason' | 'endPa'>;

function finishMeasurement(progress: MeasurementProgress, conclusion: Conclusion): MeasurementProgress {
  const { hold, lastAcceptedReading } = progress;
  const outcome: MeasurementOutcome = {
    ...conclusion,
    startPa: progress.startPa,
    dropPa: null,
    endOffsetMs: null,
    noisePa: progress.statistics.noisePa,
    restartCount: progress.restartCount,
    totalGapMs: 0,
    startTemperatureCelsius: null,
    endTemperatureCelsius: null,
  };
  if (hold && lastAcceptedReading && conclusion.endPa !== null) {
    outcome.dropPa = hold.startPa - conclusion.endPa;
    outcome.endOffsetMs = hold.ending?.offsetMs ?? lastAcceptedReading.elapsedMs - hold.startedAtMs;
    outcome.totalGapMs = hold.sampleLog.totalGapMs + getGapMs(hold.sampleLog.lastOffsetMs, outcome.endOffsetMs);
    outcome.startTemperatureCelsius = hold.startTemperatureCelsius;
    outcome.endTemperatureCelsius = lastAcceptedReading.temperatureCelsius;
  }
  return { ...progress, state: outcome.state, outcome, finishedAtMs: progress.elapsedMs };
}

/** Finishes a measurement whose hold did not run to its end. */
export function finishIncomplete(
  progress: MeasurementProgress,
  incompleteReason: Exclude<IncompleteReason, 'pressureRecovered'>,
): MeasurementProgress {
  return finishMeasurement(progress, {
    state: incompleteReason === 'linkLost' ? 'linkLost' : 'aborted',
    verdict: 'incomplete',
    incompleteReason,
    endPa: progress.lastAcceptedReading?.pressurePa ?? null,
  });
}

/** Rule 6: the verdict of a hold that ran to its end. */
export function finishHold(progress: MeasurementProgress, hold: Hold, endPa: number): MeasurementProgress {
  const { allowedDropPa } = progress.config;
  const conclusion: Conclusion = { state: 'done', verdict: 'pass', incompleteReason: null, endPa };
  if (hold.startPa - endPa > allowedDropPa) {
    conclusion.verdict = 'fail';
  } else if (hold.maxMedianDropPa > allowedDropPa + progress.statistics.noisePa) {
    conclusion.verdict = 'incomplete';
    conclusion.incompleteReason = 'pressureRecovered';
  }
  return finishMeasurement({ ...progress, hold }, conclusion);
}
