import { assertRecordCapacity } from '../../../src/domain/capacity';
import { PRESSURE_UNITS, type Gauge } from '../../../src/domain/model';
import type { SetupDraft } from '../../../src/domain/setupDraft';
import { convertDraftUnit, validateSetup } from '../../../src/domain/setupValidation';

const TODAY = '2027-01-07';
const POINT = { isSelected: true, label: '', meterNumber: '' };
const DRAFT: SetupDraft = {
  site: ' Mill Lane ',
  meterNumber: '',
  unit: 'kPa',
  target: '500',
  holdMinutes: '1',
  allowedDrop: '5',
  presetName: null,
  points: [POINT, POINT, { ...POINT, isSelected: false }, POINT, POINT],
};

function buildGauge(slot: number, overrides: Partial<Gauge> = {}): Gauge {
  return {
    id: `gauge-${slot}`,
    modelName: 'Model',
    serial: `WM${slot}`,
    isSerialReported: true,
    resolutionPa: 100,
    labelSerial: null,
    fullScalePa: 1_000_000,
    calibrationDueDate: null,
    slot,
    lastSeenAt: null,
    batteryPercent: null,
    ...overrides,
  };
}

test('a valid draft yields the points that are both selected and connected', () => {
  const gauges = [buildGauge(4, { isSerialReported: false, labelSerial: 'L-77' }), buildGauge(3), buildGauge(1)];
  const { errors, warnings, setup } = validateSetup(DRAFT, gauges, TODAY);
  expect([errors, warnings]).toEqual([{}, []]);
  expect(setup).toMatchObject({
    site: 'Mill Lane',
    meterNumber: null,
    targetPa: 500_000,
    holdMinutes: 1,
    allowedDropPa: 5_000,
    points: [
      { slot: 1, gaugeSerial: 'WM1', label: null, meterNumber: null },
      { slot: 4, gaugeSerial: 'L-77' },
    ],
  });
});

test('each invalid field gets its own error', () => {
  const draft = { ...DRAFT, site: '', meterNumber: '1'.repeat(31), target: '0', holdMinutes: '61', allowedDrop: '-1' };
  const { errors, setup } = validateSetup(draft, [], TODAY);
  expect(Object.keys(errors).sort()).toEqual(['allowedDrop', 'holdMinutes', 'meterNumber', 'points', 'site', 'target']);
  expect(setup).toBeNull();
});

test('an invalid label blocks the setup only while its point is tested', () => {
  const draft = { ...DRAFT, points: [{ ...POINT, label: 'x'.repeat(41) }, ...DRAFT.points.slice(1)] };
  expect(validateSetup(draft, [buildGauge(1)], TODAY)).toMatchObject({
    pointErrors: { 1: { label: expect.stringContaining('40') } },
    parameters: { targetPa: 500_000 },
    setup: null,
  });
  expect(validateSetup(draft, [buildGauge(2)], TODAY).setup).not.toBeNull();
});

test('the smallest full scale among the selected gauges limits the target', () => {
  const draft = { ...DRAFT, target: '1750' };
  const highRangeGauge = buildGauge(1, { fullScalePa: 6_000_000 });
  expect(validateSetup(draft, [highRangeGauge, buildGauge(3)], TODAY).setup?.targetPa).toBe(1_750_000);
  expect(validateSetup(draft, [highRangeGauge, buildGauge(2)], TODAY).errors.target).toMatch(/1000 kPa.*Devices/);
});

test.each([
  [{ allowedDrop: '0' }, {}, ['below 0.3 kPa']],
  [{ allowedDrop: '0.3' }, { batteryPercent: 21, calibrationDueDate: TODAY }, []],
  [{ allowedDrop: '2' }, { resolutionPa: 1_000 }, ['below 3 kPa']],
  [{ allowedDrop: '450' }, {}, ['90% of the target']],
  [{}, { batteryPercent: 0, calibrationDueDate: '2027-01-06' }, ['(WM2): low battery', '(WM2): calibration overdue']],
])('draft %j with gauge %j warns of %j without blocking', (draftChanges, gaugeChanges, expectedWarnings) => {
  const result = validateSetup({ ...DRAFT, ...draftChanges }, [buildGauge(1), buildGauge(2, gaugeChanges)], TODAY);
  expect(result.warnings).toEqual(expectedWarnings.map((text) => expect.stringContaining(text)));
  expect(result.setup).not.toBeNull();
});

test('converting a draft through every unit returns the typed values', () => {
  expect(convertDraftUnit(DRAFT, 'MPa')).toMatchObject({ unit: 'MPa', target: '0.5', allowedDrop: '0.005' });
  expect([...PRESSURE_UNITS, 'kPa' as const].reduce(convertDraftUnit, DRAFT)).toEqual(DRAFT);
});

test('a unit change does not turn ambiguous text into a valid pressure', () => {
  const draft = convertDraftUnit({ ...DRAFT, target: '1.000', allowedDrop: '' }, 'bar');
  expect(draft).toMatchObject({ target: '1.000 kPa', allowedDrop: '' });
  expect(validateSetup(draft, [buildGauge(1)], TODAY).errors.target).toContain('ambiguous');
});

test('the 600th record fits and the 601st does not', () => {
  expect(() => assertRecordCapacity(598, 2)).not.toThrow();
  expect(() => assertRecordCapacity(598, 3)).toThrow(
    expect.objectContaining({ code: 'storageFull', userMessage: 'Storage full — delete old records' }),
  );
});
