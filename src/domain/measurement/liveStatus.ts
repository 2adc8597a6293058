import { canAcceptPressure, type MeasurementProgress } from './progress';
import { getMedian, isWindowStable } from './readingStatistics';

/** Age from which a value is shown as stale: two 1 Hz readings are missing, and the link is not yet lost. */
const STALE_READING_AGE_MS = 3_000;

type WaitReason = 'pressure' | 'rising' | 'falling' | 'settling';

export type LiveStatus = {
  /** The last accepted reading, or `endPa` once finished. */
  currentPa: number | null;
  readingAgeMs: number | null;
  isStale: boolean;
  dropPa: number | null;
  /** `dropPa` as a share of the start pressure, from 0 to 1. */
  lostShare: number;
  /** `dropPa` as a share of the allowed drop, from 0 to 1. */
  allowedDropShare: number;
  /** Judged by the median, so that one outlier does not set it. Once finished, true for a fail only. */
  isDropExceeded: boolean;
  holdElapsedMs: number | null;
  remainingMs: number | null;
  /** Null unless stabilizing. */
  waitReason: WaitReason | null;
  canAcceptPressure: boolean;
};

function getShare(partPa: number | null, totalPa: number): number {
  return partPa === null || partPa <= 0 ? 0 : Math.min(partPa / totalPa, 1);
}

function getWaitReason(progress: MeasurementProgress): WaitReason | null {
  const { state, statistics, lastAcceptedReading } = progress;
  if (state !== 'stabilizing') return null;
  if (!lastAcceptedReading || lastAcceptedReading.pressurePa < progress.minHoldPressurePa) return 'pressure';

  const changePa = lastAcceptedReading.pressurePa - statistics.windowPa[0]!;
  if (isWindowStable(statistics) || Math.abs(changePa) <= 2 * statistics.noisePa) return 'settling';
  return changePa > 0 ? 'rising' : 'falling';
}

function isDropExceeded({ outcome, hold, statistics, config }: MeasurementProgress): boolean {
  if (outcome) return outcome.verdict === 'fail';
  return hold !== null && hold.startPa - getMedian(statistics.windowPa) > config.allowedDropPa;
}

export function getLiveStatus(progress: MeasurementProgress): LiveStatus {
  const { hold, outcome, elapsedMs, lastReadingAtMs } = progress;
  const currentPa = outcome?.endPa ?? progress.lastAcceptedReading?.pressurePa ?? null;
  const readingAgeMs = lastReadingAtMs === null ? null : elapsedMs - lastReadingAtMs;
  const dropPa = hold && currentPa !== null ? hold.startPa - currentPa : null;
  return {
    currentPa,
    readingAgeMs,
    isStale: readingAgeMs !== null && readingAgeMs >= STALE_READING_AGE_MS,
    dropPa,
    lostShare: hold ? getShare(dropPa, hold.startPa) : 0,
    allowedDropShare: getShare(dropPa, progress.config.allowedDropPa),
    isDropExceeded: isDropExceeded(progress),
    holdElapsedMs: hold && Math.min(elapsedMs, hold.deadlineMs) - hold.startedAtMs,
    remainingMs: hold && Math.max(hold.deadlineMs - elapsedMs, 0),
    waitReason: getWaitReason(progress),
    canAcceptPressure: canAcceptPressure(progress),
  };
}
