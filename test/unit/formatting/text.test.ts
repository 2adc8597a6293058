import * as fc from 'fast-check';
import { PRESSURE_UNITS } from '../../../src/domain/model';
import { formatCount, formatEditField, formatLocation, formatTemperatures } from '../../../src/formatting/labels';
import { getLiveMessage } from '../../../src/formatting/liveMessage';
import { formatOutcomePressures, formatParameter, formatPressure, formatShare } from '../../../src/formatting/pressure';
import { getRemarks } from '../../../src/formatting/remarks';
import { formatDateTime, formatDuration, formatIsoDateTime } from '../../../src/formatting/time';
import { buildReadings, CONFIG, reduceEvents } from '../domain/measurementBuilders';

test.each([
  [497_300, 'kPa', '497.3 kPa'],
  [497_300, 'MPa', '0.4973 MPa'],
  [497_300, 'bar', '4.973 bar'],
  [497_300, 'mbar', '4973 mbar'],
  [497_300, 'psi', '72.13 psi'],
  [1_450, 'kPa', '1.5 kPa'],
  [-1_450, 'MPa', '-0.0015 MPa'],
  [-20, 'kPa', '0.0 kPa'],
  [null, 'kPa', '-'],
] as const)('%s Pa in %s reads "%s"', (pressurePa, unit, expectedText) => {
  expect(formatPressure(pressurePa, unit)).toBe(expectedText);
});

test.each([
  [500_000, 497_000, ['500.0 kPa', '497.0 kPa', '3.0 kPa']],
  [500_000, 494_999, ['500.000 kPa', '494.999 kPa', '5.001 kPa']],
  [499_660, 496_020, ['499.66 kPa', '496.02 kPa', '3.64 kPa']],
  [500_040, 494_960, ['500.04 kPa', '494.96 kPa', '5.08 kPa']],
])('%i Pa to %i Pa with 5 kPa allowed reads %j', (startPa, endPa, [start, end, drop]) => {
  expect(formatOutcomePressures({ startPa, endPa, dropPa: startPa - endPa }, 5_000, 'kPa')).toEqual({
    start,
    end,
    drop,
  });
});

test('a displayed drop exceeds the displayed limit exactly when the measurement fails', () => {
  const caseArbitrary = fc.record({
    startPa: fc.nat(2_000_000),
    allowedDropPa: fc.oneof(fc.nat(100_000), fc.constantFrom(0, 5_000, 6_895)),
    excessPa: fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -150, max: 150 })),
    unit: fc.constantFrom(...PRESSURE_UNITS),
  });
  const property = fc.property(caseArbitrary, ({ startPa, allowedDropPa, excessPa, unit }) => {
    const dropPa = allowedDropPa + excessPa;
    const { drop } = formatOutcomePressures({ startPa, endPa: startPa - dropPa, dropPa }, allowedDropPa, unit);
    const displayedExcess = parseFloat(drop) - parseFloat(formatParameter(allowedDropPa, unit));
    return excessPa > 0 ? displayedExcess > 0 : displayedExcess <= 0;
  });
  fc.assert(property, { seed: 4, numRuns: 3_000 });
});

test('times use the stored offset', () => {
  const epochMs = Date.parse('2027-01-07T01:05:09.900Z');
  expect(formatDateTime(epochMs, 345)).toBe('2027-01-07 06:50');
  expect(formatIsoDateTime(epochMs, -210)).toBe('2027-01-06T21:35:09-03:30');
  expect([0, 64_990, 3_600_000].map(formatDuration)).toEqual(['0:00', '1:05', '60:00']);
});

test('shares, counts, locations, temperatures and edited fields read as words', () => {
  expect(formatShare(3_000 / 500_000)).toBe('0.6%');
  expect([formatCount(1, 'record'), formatCount(0, 'record')]).toEqual(['1 record', '0 records']);
  expect(formatLocation(null)).toBe('No location');
  expect(formatLocation({ latitude: -33.8688, longitude: -1e-7, accuracyMeters: 7.2 })).toBe('-33.86880, 0.00000 ±8 m');
  expect(formatTemperatures({ startTemperatureCelsius: 0, endTemperatureCelsius: -1.26 })).toBe('0.0 °C to -1.3 °C');
  expect(formatTemperatures({ startTemperatureCelsius: null, endTemperatureCelsius: 21 })).toBe('21.0 °C at end');
  expect(formatTemperatures({ startTemperatureCelsius: null, endTemperatureCelsius: null })).toBeNull();
  expect(formatEditField({ field: 'meterNumber', measurementId: 'id' })).toBe('Point meter number');
});

test.each([
  [{ startPa: 450_000, dropPa: -400 }, []],
  [{ startPa: 449_999, dropPa: -401 }, ['Below target', 'Pressure rose']],
  [{ totalGapMs: 11_020, restartCount: 2 }, ['Gaps in readings: 11 s', 'Hold restarted 2 times']],
  [{ incompleteReason: 'stopped' as const, startPa: null, dropPa: null }, ['Stopped before the hold ended']],
])('an outcome with %j has the remarks %j', (changes, expectedRemarks) => {
  expect(getRemarks({ ...reduceEvents(buildReadings(64)).outcome!, ...changes }, CONFIG)).toEqual(expectedRemarks);
});

test.each([
  ['Waiting for the first reading', []],
  ['Waiting for pressure: 120.0 of 500 kPa', buildReadings(9, () => 120_000)],
  ['Waiting for steady readings', buildReadings(2)],
  ['Pressure is still rising', buildReadings(9, (second) => 460_000 + second * 2_000)],
  ['Pressure is falling: the pipe may leak', buildReadings(9, (second) => 500_000 - second * 2_000)],
  [null, buildReadings(9)],
  ['Reconnecting to the gauge', [...buildReadings(9), { type: 'tick' as const, elapsedMs: 20_000 }]],
  ['Hold restarted: the pressure rose', buildReadings(30, (second) => (second < 20 ? 500_000 : 502_000))],
  ['Confirming the end pressure', buildReadings(64, (second) => (second < 64 ? 500_000 : 490_000))],
])('the live message is %j', (expectedMessage, events) => {
  expect(getLiveMessage(reduceEvents(events), 'kPa')).toBe(expectedMessage);
});
