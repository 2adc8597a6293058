import * as fc from 'fast-check';
import { getFramingBox, getImageRegion } from '../../../src/domain/framingBox';
import { findMeterNumberCandidates } from '../../../src/domain/meterNumbers';

test.each([
  [['WATER METER', 'A1234567'], 'A1234567'],
  [['ａ１２３４５６７'], 'A1234567'],
  [['3x230/400V 50Hz 2019', '1 EBZ01 0050 7409', '004711 kWh'], '1EBZ0100507409'],
  [['7 ELS 25 3456 7890'], '7ELS2534567890'],
  [['21-456-789', 'DN20 PN16 2021'], '21456789'],
  [['00451278', 'S/N: 884213'], '884213'],
  [['Meter No.A1234567 Class B'], 'A1234567'],
])('the likeliest number in %j is %s', (lines, expectedNumber) => {
  expect(findMeterNumberCandidates(lines)[0]).toBe(expectedNumber);
});

test('a number is also offered without the stray group beside it', () => {
  expect(findMeterNumberCandidates(['8 55120934 m3'])).toContain('55120934');
});

test('text outside 4 to 20 characters gives no candidate', () => {
  expect(findMeterNumberCandidates(['', '123', '~ | .', '1'.repeat(21)])).toEqual([]);
});

test('candidates are few, distinct and alphanumeric for any text', () => {
  const property = fc.property(fc.array(fc.stringMatching(/^[0-9a-cäß ./-]{0,40}$/, { size: 'max' })), (lines) => {
    const candidates = findMeterNumberCandidates(lines);
    expect(candidates.length).toBeLessThanOrEqual(8);
    expect([...new Set(candidates)].filter((text) => /^[A-Z0-9]{4,20}$/.test(text))).toEqual(candidates);
  });
  fc.assert(property, { seed: 3 });
});

test('the image region accounts for the part that a cover-scaled preview crops', () => {
  const viewSize = { width: 1000, height: 500 };
  expect(getFramingBox(viewSize)).toEqual({ x: 100, y: 125, width: 800, height: 250 });
  expect(getImageRegion(viewSize, { width: 4000, height: 3000 })).toEqual({
    x: 400,
    y: 1000,
    width: 3200,
    height: 1000,
  });
  expect(getImageRegion(viewSize, { width: 4000, height: 1000 })).toEqual({
    x: 1200,
    y: 250,
    width: 1600,
    height: 500,
  });
});
