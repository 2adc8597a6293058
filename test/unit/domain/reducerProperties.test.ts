import * as fc from 'fast-check';
import { getSamples, LINK_TIMEOUT_MS, type MeasurementEvent } from '../../../src/domain/measurement/progress';
import { reduceMeasurement } from '../../../src/domain/measurement/reducer';
import { buildReading, CONFIG, reduceEvents } from './measurementBuilders';

function weightDefault<T>(defaultValue: T, ...rareValues: T[]) {
  return fc.oneof({ weight: 4, arbitrary: fc.constant(defaultValue) }, fc.constantFrom(...rareValues));
}

/** A stretch of readings: an optional silence, a pressure step, a steady trend, and an optional command. */
const phaseArbitrary = fc.record({
  silenceMs: weightDefault(0, 3_999, 4_000, 12_000),
  stepPa: weightDefault(0, -100_000, -6_000, 3_000),
  changePaPerReading: weightDefault(0, -200, -50, 30),
  intervalMs: weightDefault(1_000, 300, 1_700),
  errorsPa: fc.array(weightDefault(0, 100, -100, 300, 9_000, -9_000), { minLength: 1, maxLength: 40, size: 'max' }),
  command: weightDefault<'tick' | 'acceptPressure'>('tick', 'acceptPressure'),
});

const eventsArbitrary = fc
  .tuple(
    fc.array(phaseArbitrary, { minLength: 1, maxLength: 8 }),
    weightDefault<'stop' | 'interrupt'>('stop', 'interrupt'),
  )
  .map(([phases, lastCommand]) => {
    const events: MeasurementEvent[] = [];
    let elapsedMs = 0;
    let pressurePa = CONFIG.targetPa;
    for (const phase of phases) {
      elapsedMs += phase.silenceMs;
      pressurePa += phase.stepPa;
      for (const errorPa of phase.errorsPa) {
        elapsedMs += phase.intervalMs;
        pressurePa += phase.changePaPerReading;
        events.push(buildReading(elapsedMs, pressurePa + errorPa));
      }
      events.push({ type: phase.command, elapsedMs });
    }
    events.push({ type: lastCommand, elapsedMs }, { type: 'tick', elapsedMs: elapsedMs + LINK_TIMEOUT_MS });
    return events;
  });

const RUN_PARAMETERS = { seed: 20_270_107, numRuns: 150 };

function checkProperty(assertInvariant: (events: MeasurementEvent[]) => void) {
  fc.assert(fc.property(eventsArbitrary, assertInvariant), RUN_PARAMETERS);
}

test('the generated traces reach both verdicts, every abort, restarts and gaps', () => {
  const outcomes = fc.sample(eventsArbitrary, RUN_PARAMETERS).map((events) => reduceEvents(events).outcome!);
  expect(outcomes.map((outcome) => outcome.incompleteReason ?? outcome.verdict)).toEqual(
    expect.arrayContaining(['pass', 'fail', 'stopped', 'linkLost', 'interrupted']),
  );
  expect(outcomes.some((outcome) => outcome.restartCount > 0 && outcome.totalGapMs > 0)).toBe(true);
});

test('extra or missing ticks never change a result', () => {
  const tickTimesArbitrary = fc.array(fc.nat(150_000), { minLength: 50, maxLength: 100 });
  const property = fc.property(eventsArbitrary, tickTimesArbitrary, (events, tickTimesMs) => {
    const ticks = tickTimesMs.map((elapsedMs) => ({ type: 'tick', elapsedMs }) as const);
    const withTicks = [...ticks, ...events].sort((left, right) => left.elapsedMs - right.elapsedMs);
    const withLastTickOnly = events.filter((event) => event.type !== 'tick' || event === events.at(-1));
    expect(JSON.stringify(reduceEvents(withTicks))).toBe(JSON.stringify(reduceEvents(withLastTickOnly)));
  });
  fc.assert(property, RUN_PARAMETERS);
});

test('a verdict implies a full hold at pressure, and a pass implies an allowed drop', () => {
  checkProperty((events) => {
    const outcome = reduceEvents(events).outcome!;
    expect(outcome.incompleteReason !== null).toBe(outcome.verdict === 'incomplete');
    if (outcome.verdict === 'incomplete') return;
    const hasAcceptPressure = events.some((event) => event.type === 'acceptPressure');
    expect(outcome.state).toBe('done');
    expect(outcome.startPa).toBeGreaterThanOrEqual(hasAcceptPressure ? 45_000 : 450_000);
    expect(outcome.endOffsetMs).toBeGreaterThanOrEqual(60_000);
    expect(outcome.dropPa).toBe(outcome.startPa! - outcome.endPa!);
    expect(outcome.dropPa! <= CONFIG.allowedDropPa).toBe(outcome.verdict === 'pass');
  });
});

test('the samples are exactly the first reading of each second within the hold', () => {
  checkProperty((events) => {
    const progress = reduceEvents(events);
    const startedAtMs = progress.hold?.startedAtMs ?? Infinity;
    const readings = events.filter((event) => event.type === 'reading');
    const seconds = readings.map(({ elapsedMs }) => Math.round(elapsedMs / 1000));
    const expectedSamples = readings
      .filter((_, index) => seconds[index] !== seconds[index - 1])
      .map(({ elapsedMs, pressurePa }) => [elapsedMs - startedAtMs, pressurePa])
      .filter(([offsetMs]) => offsetMs > 0 && offsetMs < 60_000);
    expect(getSamples(progress).join(' ')).toBe(expectedSamples.join(' '));
  });
});

test("totalGapMs is the sum of the curve's intervals of 5 s or more", () => {
  checkProperty((events) => {
    const progress = reduceEvents(events);
    const offsetsMs = [0, ...getSamples(progress).map(([offsetMs]) => offsetMs), progress.outcome!.endOffsetMs ?? 0];
    const intervalsMs = offsetsMs.slice(1).map((offsetMs, index) => offsetMs - offsetsMs[index]);
    const gapsMs = intervalsMs.filter((intervalMs) => intervalMs >= 5_000);
    expect(progress.outcome!.totalGapMs).toBe(gapsMs.reduce((sum, gapMs) => sum + gapMs, 0));
  });
});

test('a finished measurement ignores every event', () => {
  checkProperty((events) => {
    const progress = reduceEvents(events);
    const laterEvents = events.map((event) => ({ ...event, elapsedMs: event.elapsedMs + 1_000_000 }));
    expect(laterEvents.reduce(reduceMeasurement, progress)).toBe(progress);
  });
});
