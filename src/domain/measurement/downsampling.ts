/** The curve breaks between two consecutive samples that are at least this far apart. */
const MIN_GAP_MS = 5_000;

/**
 * A Sample, or a point of a downsampled curve. The latter states `isAfterGap`, because the interval to its
 * predecessor no longer tells whether readings are missing.
 */
export type CurvePoint = readonly [offsetMs: number, pressurePa: number, isAfterGap?: boolean];

/** The interval between two consecutive samples if it is a gap, otherwise 0. */
export function getGapMs(previousOffsetMs: number, offsetMs: number): number {
  const intervalMs = offsetMs - previousOffsetMs;
  return intervalMs >= MIN_GAP_MS ? intervalMs : 0;
}

/**
 * Keeps the first and last point, both edges of every gap, and the lowest and highest point of each bucket of
 * `bucketMs`; a gap also ends a bucket. One pass that allocates only the output, since Hermes interprets it.
 */
export function downsampleCurve(points: readonly CurvePoint[], bucketMs: number): CurvePoint[] {
  const keptPoints: CurvePoint[] = [];
  let lastKeptIndex = -1;
  const keepPoint = (index: number, isAfterGap = false) => {
    if (index <= lastKeptIndex) return;
    keptPoints.push([points[index]![0], points[index]![1], isAfterGap]);
    lastKeptIndex = index;
  };
  const keepExtremes = (firstIndex: number, secondIndex: number) => {
    keepPoint(Math.min(firstIndex, secondIndex));
    keepPoint(Math.max(firstIndex, secondIndex));
  };

  let minIndex = -1;
  let maxIndex = -1;
  let minPa = 0;
  let maxPa = 0;
  let bucketEndMs = -Infinity;
  let previousOffsetMs = Infinity;
  for (let index = 0; index < points.length; index++) {
    const point = points[index]!;
    const offsetMs = point[0];
    const pressurePa = point[1];
    const isAfterGap = point[2] ?? offsetMs - previousOffsetMs >= MIN_GAP_MS;
    previousOffsetMs = offsetMs;

    if (isAfterGap || offsetMs >= bucketEndMs) {
      keepExtremes(minIndex, maxIndex);
      if (isAfterGap || index === 0) {
        keepPoint(index - 1);
        keepPoint(index, isAfterGap);
      }
      bucketEndMs = (Math.floor(offsetMs / bucketMs) + 1) * bucketMs;
      minIndex = maxIndex = index;
      minPa = maxPa = pressurePa;
    } else if (pressurePa < minPa) {
      minIndex = index;
      minPa = pressurePa;
    } else if (pressurePa >= maxPa) {
      maxIndex = index;
      maxPa = pressurePa;
    }
  }
  keepExtremes(minIndex, maxIndex);
  keepPoint(points.length - 1);
  return keptPoints;
}
