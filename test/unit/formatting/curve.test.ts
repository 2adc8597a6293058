import * as fc from 'fast-check';
import { downsampleCurve } from '../../../src/domain/measurement/downsampling';
import { getSamples } from '../../../src/domain/measurement/progress';
import { reduceMeasurement } from '../../../src/domain/measurement/reducer';
import { PRESSURE_UNITS, type Sample } from '../../../src/domain/model';
import { buildCurveGeometry, getLiveSamples } from '../../../src/formatting/curve';
import { buildReadings, reduceEvents } from '../domain/measurementBuilders';

const INPUT = {
  startPa: 500_000,
  samples: [],
  end: null,
  holdMinutes: 60,
  allowedDropPa: 5_000,
  unit: 'kPa',
  width: 800,
  height: 300,
  fontSize: 16,
} as const;

function buildSamples(lastSecond: number, getPressurePa: (second: number) => number | null) {
  return buildReadings(lastSecond, getPressurePa)
    .slice(1)
    .map(({ elapsedMs, pressurePa }): Sample => [elapsedMs, pressurePa]);
}

function parseSubpaths(path: string) {
  return path
    .split('M')
    .slice(1)
    .map((subpath) => subpath.split('L').map((vertex) => vertex.split(',').map(Number)));
}

test('downsampling keeps both ends, every gap, and the extremes of every bucket', () => {
  const stepArbitrary = fc.tuple(fc.constantFrom(900, 1_000, 1_000, 1_100, 4_999, 5_000), fc.nat(50));
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 80, size: 'max' });
  const property = fc.property(stepsArbitrary, fc.integer({ min: 1, max: 40_000 }), (steps, bucketMs) => {
    let offsetMs = 0;
    const samples = steps.map(([intervalMs, pressurePa]): Sample => [(offsetMs += intervalMs), pressurePa]);
    const points = downsampleCurve(samples, bucketMs);

    const keptSamples = samples.filter((sample) => points.some((point) => point[0] === sample[0]));
    expect(points.map((point) => point.slice(0, 2))).toEqual(keptSamples);
    expect([keptSamples[0], keptSamples.at(-1)]).toEqual([samples[0], samples.at(-1)]);

    const intervals = samples.slice(1).map((sample, index) => [samples[index][0], sample[0]]);
    const gaps = points.flatMap((point, index) => (point[2] ? [[points[index - 1][0], point[0]]] : []));
    expect(gaps).toEqual(intervals.filter(([fromMs, toMs]) => toMs - fromMs >= 5_000));

    const samplesOutsideEnvelope = samples.filter((sample) => {
      const bucket = points.filter((point) => Math.floor(point[0] / bucketMs) === Math.floor(sample[0] / bucketMs));
      return bucket.every((point) => point[1] < sample[1]) || bucket.every((point) => point[1] > sample[1]);
    });
    expect(samplesOutsideEnvelope).toEqual([]);
  });
  fc.assert(property, { seed: 5 });
});

test.each([6, 60])('a %i-minute curve has about 300 vertices and keeps a one-sample spike', (holdMinutes) => {
  const samples = buildSamples(holdMinutes * 60 - 1, (second) => (second === 201 ? 480_000 : 500_000 - second));
  const { path, limitY } = buildCurveGeometry({ ...INPUT, holdMinutes, samples });
  const [vertices, ...otherSubpaths] = parseSubpaths(path);
  expect(otherSubpaths).toEqual([]);
  expect(vertices.length).toBeLessThanOrEqual(302);
  expect(vertices.filter(([, y]) => y > limitY)).toHaveLength(1);
});

test('an isolated sample and the shortest gaps are visible in a one-hour curve', () => {
  const samples = buildSamples(3_599, (second) => (second > 100 && second < 110 && second !== 105 ? null : 500_000));
  const { path, gaps } = buildCurveGeometry({ ...INPUT, samples });
  const isolatedSubpath = parseSubpaths(path)[1];
  expect(isolatedSubpath.at(-1)![0] - isolatedSubpath[0][0]).toBeCloseTo(3);
  expect(gaps.map(({ width }) => Math.round(width))).toEqual([3, 3]);
});

test('gaps next to the start and the end break the curve', () => {
  const { path, gaps, plot } = buildCurveGeometry({
    ...INPUT,
    holdMinutes: 1,
    samples: [[30_000, 499_000]],
    end: [60_000, 498_000],
  });
  const width = expect.closeTo((plot.right - plot.left) / 2);
  expect(parseSubpaths(path)).toHaveLength(3);
  expect(gaps).toEqual([
    { x: plot.left, width },
    { x: expect.closeTo((plot.left + plot.right) / 2), width },
  ]);
});

test('the axes are scaled to the drop and the hold time', () => {
  const geometry = buildCurveGeometry({ ...INPUT, unit: 'MPa' });
  expect(geometry.yTicks.map(({ label }) => label)).toEqual(['0.495', '0.496', '0.497', '0.498', '0.499', '0.500']);
  expect(geometry.yTicks[0].y).toBeCloseTo(geometry.limitY);
  expect(geometry.xTicks.at(-1)).toEqual({ x: geometry.plot.right, label: '60' });
  expect([geometry.xAxisLabel, geometry.yAxisLabel]).toEqual(['Time (min)', 'Pressure (MPa)']);
  expect(buildCurveGeometry({ ...INPUT, fontSize: 0 })).toMatchObject({ xTicks: [], yTicks: [], plot: { left: 3 } });
});

test('the curve and the limit line lie within the plot, and pressure labels never overlap', () => {
  const caseArbitrary = fc.record({
    allowedDropPa: fc.nat(50_000),
    endPa: fc.oneof(fc.constant(500_000), fc.integer({ min: -1_000, max: 600_000 })),
    unit: fc.constantFrom(...PRESSURE_UNITS),
    height: fc.integer({ min: 160, max: 400 }),
  });
  const property = fc.property(caseArbitrary, ({ endPa, ...changes }) => {
    const { path, limitY, plot, yTicks } = buildCurveGeometry({ ...INPUT, ...changes, end: [1_000, endPa] });
    const yCoordinates = [limitY, ...parseSubpaths(path)[0].map(([, y]) => y)];
    expect(Math.min(...yCoordinates)).toBeGreaterThan(plot.top);
    expect(Math.max(...yCoordinates)).toBeLessThan(plot.bottom);
    expect(yTicks[0].y - yTicks[1].y).toBeGreaterThanOrEqual(1.4 * INPUT.fontSize);
    expect(yTicks.every(({ label }) => /^-?\d+(\.\d{1,5})?$/.test(label))).toBe(true);
  });
  fc.assert(property, { seed: 6, numRuns: 300 });
});

test('the live curve stays bounded for an hour and has the spikes and gaps of the stored one', () => {
  const readings = buildReadings(3_603, (second) => {
    if ((second > 4 && second < 12) || (second > 2_000 && second < 2_005)) return null;
    return { 300: 470_000, 1_500: 530_000 }[second] ?? 500_000 - second;
  });
  let progress = reduceEvents([], { holdMinutes: 60 });
  let maxPointCount = 0;
  for (const reading of readings) {
    progress = reduceMeasurement(progress, reading);
    maxPointCount = Math.max(maxPointCount, getLiveSamples(progress).length);
  }
  expect(maxPointCount).toBeLessThanOrEqual(85);

  const live = buildCurveGeometry({ ...INPUT, samples: getLiveSamples(progress) });
  const stored = buildCurveGeometry({ ...INPUT, samples: getSamples(progress) });
  expect(live.gaps).toHaveLength(2);
  expect(live.gaps).toEqual(stored.gaps);
  expect(getLiveSamples(progress).map((point) => point[1])).toEqual(expect.arrayContaining([470_000, 530_000]));
});
