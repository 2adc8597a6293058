/** The measurement state machine. The rule numbers are those of docs/measurement.md. */
import { finishHold, finishIncomplete } from './outcome';
import {
  canAcceptPressure,
  getMinHoldPressurePa,
  LINK_TIMEOUT_MS,
  type Hold,
  type MeasurementEvent,
  type MeasurementProgress,
  type Reading,
} from './progress';
import { addReading, appendBounded, getMedian, isWindowStable, WINDOW_SIZE } from './readingStatistics';
import { appendSample, EMPTY_SAMPLE_LOG } from './sampleLog';

/** Pumping shows within this many medians; warming is too slow to. */
const RESTART_MEDIAN_COUNT = 30;
/** With two more readings, most of the window lies at or after the deadline. */
const CONFIRMATION_READING_COUNT = 2;

/** Pure, with a bounded cost per event. Returns `progress` itself once it has an outcome. */
export function reduceMeasurement(progress: MeasurementProgress, event: MeasurementEvent): MeasurementProgress {
  if (progress.outcome) return progress;
  const current = advanceTime(progress, event.elapsedMs);
  if (current.outcome) return current;

  switch (event.type) {
    case 'tick':
      return current;
    case 'reading':
      return applyReading(current, event);
    case 'acceptPressure':
      return acceptPressure(current);
    case 'stop':
      return current.hold && event.elapsedMs >= current.hold.deadlineMs
        ? current
        : finishIncomplete(current, 'stopped');
    case 'interrupt':
      return finishIncomplete(current, 'interrupted');
  }
}

/** Rule 1. */
function advanceTime(progress: MeasurementProgress, elapsedMs: number): MeasurementProgress {
  const { hold, statistics } = progress;
  const linkLostAtMs = (progress.lastReadingAtMs ?? 0) + LINK_TIMEOUT_MS;
  if (elapsedMs < linkLostAtMs) return { ...progress, elapsedMs };

  const current: MeasurementProgress = {
    ...progress,
    elapsedMs,
    state: 'linkLost',
    statistics: { ...statistics, windowPa: hold ? statistics.windowPa : [], contiguousReadingCount: 0 },
  };
  if (!hold || elapsedMs < hold.deadlineMs) return current;
  // Dated when both conditions first held, so that the result does not depend on which event revealed it.
  return finishIncomplete({ ...current, elapsedMs: Math.max(linkLostAtMs, hold.deadlineMs) }, 'linkLost');
}

function applyReading(progress: MeasurementProgress, reading: Reading): MeasurementProgress {
  const { hold, lastAcceptedReading } = progress;
  const state = hold ? 'holding' : 'stabilizing';
  const lastReadingAtMs = reading.elapsedMs;
  if (lastAcceptedReading && getSecondIndex(lastAcceptedReading) === getSecondIndex(reading)) {
    return { ...progress, state, lastReadingAtMs };
  }

  const statistics = addReading(progress.statistics, reading.pressurePa, progress.config.resolutionPa);
  const current: MeasurementProgress = {
    ...progress,
    state,
    lastReadingAtMs,
    lastAcceptedReading: reading,
    statistics,
  };
  const medianPa = getMedian(statistics.windowPa);
  if (!hold) return startHoldIfStable(current, reading, medianPa);
  return reading.elapsedMs < hold.deadlineMs
    ? continueHold(current, hold, reading, medianPa)
    : endHold(current, hold, reading, medianPa);
}

function getSecondIndex(reading: Reading): number {
  return Math.round(reading.elapsedMs / 1000);
}

/** Rule 2. */
function startHoldIfStable(progress: MeasurementProgress, reading: Reading, medianPa: number): MeasurementProgress {
  const { statistics, minHoldPressurePa, config } = progress;
  const isReady =
    statistics.windowPa.length === WINDOW_SIZE && isWindowStable(statistics) && medianPa >= minHoldPressurePa;
  if (!isReady) return progress;

  const hold: Hold = {
    startedAtMs: reading.elapsedMs,
    deadlineMs: reading.elapsedMs + config.holdMinutes * 60_000,
    startPa: medianPa,
    startTemperatureCelsius: reading.temperatureCelsius,
    recentMediansPa: [medianPa],
    maxMedianPa: medianPa,
    maxMedianDropPa: 0,
    sampleLog: EMPTY_SAMPLE_LOG,
    ending: null,
  };
  return { ...progress, state: 'holding', startPa: medianPa, hold };
}

/** Rule 3. */
function acceptPressure(progress: MeasurementProgress): MeasurementProgress {
  if (!progress.lastAcceptedReading || !canAcceptPressure(progress)) return progress;
  return { ...progress, minHoldPressurePa: getMinHoldPressurePa(progress.lastAcceptedReading.pressurePa) };
}

/** Rule 4, and the running values that rule 6 reads. */
function continueHold(
  progress: MeasurementProgress,
  hold: Hold,
  reading: Reading,
  medianPa: number,
): MeasurementProgress {
  const { config, statistics } = progress;
  const recentMediansPa = appendBounded(hold.recentMediansPa, medianPa, RESTART_MEDIAN_COUNT);
  const maxRisePa = Math.max(Math.min(hold.startPa / 200, config.allowedDropPa / 4), 4 * statistics.noisePa);
  if (medianPa - Math.min(...recentMediansPa) > maxRisePa) {
    return { ...progress, state: 'stabilizing', startPa: null, hold: null, restartCount: progress.restartCount + 1 };
  }
  return {
    ...progress,
    hold: {
      ...hold,
      recentMediansPa,
      maxMedianPa: Math.max(hold.maxMedianPa, medianPa),
      maxMedianDropPa: Math.max(hold.maxMedianDropPa, hold.maxMedianPa - medianPa),
      sampleLog: appendSample(hold.sampleLog, reading.elapsedMs - hold.startedAtMs, reading.pressurePa),
    },
  };
}

/** Rule 5. */
function endHold(progress: MeasurementProgress, hold: Hold, reading: Reading, medianPa: number): MeasurementProgress {
  if (hold.ending) {
    const pendingReadingCount = hold.ending.pendingReadingCount - 1;
    const nextHold = { ...hold, ending: { ...hold.ending, pendingReadingCount } };
    return pendingReadingCount > 0 ? { ...progress, hold: nextHold } : finishHold(progress, nextHold, medianPa);
  }

  const isDropAllowed = (endPa: number) => hold.startPa - endPa <= progress.config.allowedDropPa;
  const isPossibleOutlier =
    isDropAllowed(reading.pressurePa) !== isDropAllowed(medianPa) ||
    progress.statistics.contiguousReadingCount < WINDOW_SIZE;
  if (!isPossibleOutlier) return finishHold(progress, hold, reading.pressurePa);

  const ending = { offsetMs: reading.elapsedMs - hold.startedAtMs, pendingReadingCount: CONFIRMATION_READING_COUNT };
  return { ...progress, hold: { ...hold, ending } };
}
