export const WINDOW_SIZE = 5;
const NOISE_HISTORY_SIZE = 60;
const MIN_NOISE_HISTORY_SIZE = 10;
const MAX_NOISE_RESOLUTION_STEPS = 10;

/** Rolling statistics of the accepted readings. Each array is bounded and ordered oldest first. */
export type ReadingStatistics = Readonly<{
  windowPa: readonly number[];
  /** Accepted readings since the last link loss. Below `WINDOW_SIZE`, a full window spans that loss. */
  contiguousReadingCount: number;
  noiseHistoryPa: readonly number[];
  noisePa: number;
}>;

export function createReadingStatistics(resolutionPa: number): ReadingStatistics {
  return { windowPa: [], contiguousReadingCount: 0, noiseHistoryPa: [], noisePa: resolutionPa };
}

/** Appends `value` and keeps the last `maxLength` entries. */
export function appendBounded(values: readonly number[], value: number, maxLength: number): number[] {
  const nextValues = values.slice(1 - maxLength);
  nextValues.push(value);
  return nextValues;
}

/** The upper median of an even count. `values` must not be empty. */
export function getMedian(values: readonly number[]): number {
  return new Float64Array(values).sort()[Math.floor(values.length / 2)]!;
}

/** Second differences cancel a steady leak, and their median ignores pump strokes and outliers. */
function estimateNoisePa(historyPa: readonly number[], resolutionPa: number): number {
  if (historyPa.length < MIN_NOISE_HISTORY_SIZE) return resolutionPa;
  const secondDifferencesPa: number[] = [];
  for (let index = 2; index < historyPa.length; index++) {
    secondDifferencesPa.push(Math.abs(historyPa[index - 2]! - 2 * historyPa[index - 1]! + historyPa[index]!));
  }
  return Math.min(Math.max(getMedian(secondDifferencesPa), resolutionPa), MAX_NOISE_RESOLUTION_STEPS * resolutionPa);
}

export function addReading(statistics: ReadingStatistics, pressurePa: number, resolutionPa: number): ReadingStatistics {
  const noiseHistoryPa = appendBounded(statistics.noiseHistoryPa, pressurePa, NOISE_HISTORY_SIZE);
  return {
    windowPa: appendBounded(statistics.windowPa, pressurePa, WINDOW_SIZE),
    contiguousReadingCount: statistics.contiguousReadingCount + 1,
    noiseHistoryPa,
    noisePa: estimateNoisePa(noiseHistoryPa, resolutionPa),
  };
}

/** True if the window's range is within 0.5% of its median, or within twice the noise. It must not be empty. */
export function isWindowStable({ windowPa, noisePa }: ReadingStatistics): boolean {
  return Math.max(...windowPa) - Math.min(...windowPa) <= Math.max(getMedian(windowPa) / 200, 2 * noisePa);
}
