import { getLiveStatus } from '../../../src/domain/measurement/liveStatus';
import { getSamples } from '../../../src/domain/measurement/progress';
import { reduceMeasurement } from '../../../src/domain/measurement/reducer';
import { buildReading, buildReadings, reduceEvents } from './measurementBuilders';

describe('link', () => {
  test.each([
    [14_999, 'holding'],
    [15_000, 'linkLost'],
  ])('at %i ms, after a last reading at 10 s, the state is %s', (elapsedMs, state) => {
    expect(reduceEvents([...buildReadings(10), { type: 'tick', elapsedMs }])).toMatchObject({ state, outcome: null });
  });

  test('a reading that is not accepted keeps the link alive and is no sample', () => {
    const progress = reduceEvents([...buildReadings(5), buildReading(5_400, 0), { type: 'tick', elapsedMs: 10_200 }]);
    expect(progress.state).toBe('holding');
    expect(getSamples(progress)).toEqual([[1_000, 500_000]]);
  });

  test('a loss while stabilizing requires five new readings', () => {
    const getPressurePa = (second: number) => (second > 3 && second < 10 ? null : 500_000);
    expect(reduceEvents(buildReadings(13, getPressurePa)).state).toBe('stabilizing');
    expect(reduceEvents(buildReadings(14, getPressurePa)).state).toBe('holding');
  });

  test('a loss during the hold is summed as gap time', () => {
    const { outcome } = reduceEvents(buildReadings(64, (second) => (second > 20 && second < 31 ? null : 500_000)));
    expect(outcome).toMatchObject({ verdict: 'pass', totalGapMs: 11_000, endOffsetMs: 60_000 });
  });

  test('a link that returns only after the deadline ends incomplete at the deadline', () => {
    const progress = reduceEvents([...buildReadings(30), buildReading(70_000, 499_000)]);
    expect(progress.finishedAtMs).toBe(64_000);
    expect(progress.outcome).toMatchObject({ state: 'linkLost', endPa: 500_000, endOffsetMs: 26_000 });
  });
});

describe('hold start and restart', () => {
  test.each([
    [449_999, 'stabilizing'],
    [450_000, 'holding'],
  ])('a steady %i Pa is %s', (pressurePa, state) => {
    expect(reduceEvents(buildReadings(4, () => pressurePa)).state).toBe(state);
  });

  test.each([
    [2_500, 'holding'],
    [2_501, 'stabilizing'],
  ])('a window with a range of %i Pa is %s', (rangePa, state) => {
    expect(reduceEvents(buildReadings(4, (second) => 500_000 + (second === 2 ? rangePa : 0))).state).toBe(state);
  });

  test.each([
    [49_999, 4_500, 450_000],
    [50_000, 4_500, 45_000],
    [400_000, 9_000, 450_000],
  ])('acceptPressure at %i Pa and %i ms gives minHoldPressurePa=%i', (pressurePa, elapsedMs, expectedPa) => {
    const progress = reduceEvents([...buildReadings(4, () => pressurePa), { type: 'acceptPressure', elapsedMs }]);
    expect(progress.minHoldPressurePa).toBe(expectedPa);
  });

  test.each([
    [1_250, 0],
    [1_251, 1],
  ])('a rise of %i Pa gives restartCount=%i', (risePa, restartCount) => {
    const progress = reduceEvents(buildReadings(40, (second) => 500_000 + (second >= 20 ? risePa : 0)));
    expect(progress.restartCount).toBe(restartCount);
  });

  test('a restart clears the samples and gaps of the earlier hold', () => {
    const getPressurePa = (second: number) => (second >= 25 ? 520_000 : second > 8 && second < 18 ? null : 500_000);
    const progress = reduceEvents(buildReadings(100, getPressurePa));
    expect(progress.outcome).toMatchObject({ verdict: 'pass', startPa: 520_000, totalGapMs: 0, restartCount: 1 });
    expect(getSamples(progress)).toHaveLength(59);
  });

  test.each([
    [8, 100],
    [9, 1_000],
  ])('through second %i, alternating readings give noisePa=%i', (lastSecond, noisePa) => {
    expect(reduceEvents(buildReadings(lastSecond, (second) => (second % 2) * 9_000)).statistics.noisePa).toBe(noisePa);
  });
});

describe('hold end', () => {
  test('confirming the end pressure adds no gap to the curve', () => {
    const getPressurePa = (second: number) => (second === 67 ? 400_000 : second > 63 && second < 67 ? null : 500_000);
    const progress = reduceEvents(buildReadings(75, getPressurePa));
    expect(progress.finishedAtMs).toBe(69_000);
    expect(progress.outcome).toMatchObject({ verdict: 'pass', endOffsetMs: 63_000, totalGapMs: 0 });
  });

  test('interrupt aborts after the deadline, where stop is ignored', () => {
    const progress = reduceEvents(buildReadings(64, (second) => (second === 64 ? 400_000 : 500_000)));
    expect(reduceMeasurement(progress, { type: 'stop', elapsedMs: 64_500 }).outcome).toBeNull();
    expect(reduceMeasurement(progress, { type: 'interrupt', elapsedMs: 64_500 }).outcome).toMatchObject({
      state: 'aborted',
      incompleteReason: 'interrupted',
    });
  });

  test('a measurement without a reading has null values', () => {
    const { outcome } = reduceEvents([{ type: 'stop', elapsedMs: 9_000 }]);
    expect(outcome).toMatchObject({ state: 'aborted', startPa: null, endPa: null, dropPa: null, endOffsetMs: null });
  });

  test('temperatures are those at the start and the end of the hold', () => {
    const readings = buildReadings(70).map((reading) => ({ ...reading, temperatureCelsius: reading.elapsedMs / 1000 }));
    expect(reduceEvents(readings).outcome).toMatchObject({ startTemperatureCelsius: 4, endTemperatureCelsius: 64 });
  });
});

describe('samples', () => {
  test('a one-hour hold at the least favourable phase has exactly 3,600', () => {
    const earlyReadings = Array.from({ length: 3_610 }, (_, index) => buildReading(4_500 + index * 1000, 500_000));
    const progress = reduceEvents([...buildReadings(4), ...earlyReadings], { holdMinutes: 60 });
    expect(progress.state).toBe('done');
    expect(getSamples(progress).map(([offsetMs]) => offsetMs)).toEqual(
      Array.from({ length: 3_600 }, (_, index) => 500 + index * 1000),
    );
  });

  test('two continuations of one progress do not share samples', () => {
    const progress = reduceEvents(buildReadings(4));
    const first = reduceMeasurement(progress, buildReading(5_000, 499_000));
    const second = reduceMeasurement(progress, buildReading(5_000, 498_000));
    expect([progress, first, second].map(getSamples)).toEqual([[], [[1_000, 499_000]], [[1_000, 498_000]]]);
  });
});

describe('live status', () => {
  test('reports the drop, the shares and the times during the hold', () => {
    expect(getLiveStatus(reduceEvents(buildReadings(24, (second) => (second < 20 ? 500_000 : 497_000))))).toEqual({
      currentPa: 497_000,
      readingAgeMs: 0,
      isStale: false,
      dropPa: 3_000,
      lostShare: 0.006,
      allowedDropShare: 0.6,
      isDropExceeded: false,
      holdElapsedMs: 20_000,
      remainingMs: 40_000,
      waitReason: null,
      canAcceptPressure: false,
    });
  });

  test.each([
    [21, false],
    [22, true],
  ])('with low readings from second 20 through %i, isDropExceeded is %s', (lastSecond, isDropExceeded) => {
    const progress = reduceEvents(buildReadings(lastSecond, (second) => (second < 20 ? 500_000 : -200)));
    expect(getLiveStatus(progress)).toMatchObject({ isDropExceeded, lostShare: 1, allowedDropShare: 1 });
  });

  test('a silent gauge keeps its last value, with its age, and an allowed drop of 0 gives no NaN', () => {
    const progress = reduceEvents([...buildReadings(10), { type: 'tick', elapsedMs: 17_000 }], { allowedDropPa: 0 });
    expect(getLiveStatus(progress)).toMatchObject({
      currentPa: 500_000,
      readingAgeMs: 7_000,
      isStale: true,
      allowedDropShare: 0,
    });
  });
});
