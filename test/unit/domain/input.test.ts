import * as fc from 'fast-check';
import {
  countCharacters,
  parseAllowedDrop,
  parseDate,
  parseFullScale,
  parseHoldMinutes,
  parseTarget,
  parseText,
} from '../../../src/domain/input';
import { PRESSURE_UNITS } from '../../../src/domain/model';
import { formatTypedPressure, MAX_PRESSURE_PA } from '../../../src/domain/units';

const matchValue = (value: unknown) => ({ ok: true, value });
const matchMessage = (text: string) => ({ ok: false, userMessage: expect.stringContaining(text) });

describe('pressure', () => {
  test.each([
    ['2.5', 'kPa', 2_500],
    ['2,5', 'kPa', 2_500],
    ['\u3000２．５ ', 'kPa', 2_500],
    ['２。５', 'kPa', 2_500],
    ['٢٫٥', 'kPa', 2_500],
    ['2.5 KPA', 'kPa', 2_500],
    ['5bar', 'kPa', 500_000],
    ['.5', 'kPa', 500],
    ['+5.', 'kPa', 5_000],
    ['0', 'kPa', 0],
    ['-0', 'kPa', 0],
    ['0,125', 'MPa', 125_000],
    ['1.125', 'bar', 112_500],
    ['1.000', 'MPa', 1_000_000],
    ['1\u202f750', 'kPa', 1_750_000],
    ['1’750', 'kPa', 1_750_000],
    ['1,750.5', 'kPa', 1_750_500],
    ['1.750,5', 'kPa', 1_750_500],
    ['110', 'mbar', 11_000],
    ['100', 'psi', 689_476],
    ['72.519', 'psi', 500_001],
  ] as const)('"%s" in %s is %i Pa', (text, unit, expectedPa) => {
    expect(parseAllowedDrop(text, unit)).toEqual(matchValue(expectedPa));
  });

  test.each([
    [' ', 'kPa', 'Enter the allowed drop'],
    ['1,000', 'kPa', 'the comma could mark thousands or decimals. Type 1000 or 1'],
    ['10,000', 'mbar', 'Type 10000 or 10'],
    ['1,125', 'bar', 'Type 1125 or 1,1250'],
    ['1.750', 'kPa', 'the point could mark thousands or decimals. Type 1750 or 1.75'],
    ['−1', 'kPa', 'at least 0'],
    ['1.2.3', 'kPa', 'Enter a number'],
    ['1 5', 'kPa', 'Enter a number'],
    ['.', 'kPa', 'Enter a number'],
    ['1e3', 'kPa', 'Enter a number'],
    ['10³', 'kPa', 'Enter a number'],
    ['Infinity', 'kPa', 'Enter a number'],
    ['5%', 'kPa', 'not a unit'],
    ['0.0004', 'kPa', 'Too many decimals. The nearest value is 0.001 kPa'],
    ['701', 'bar', 'at most 700 bar'],
  ] as const)('"%s" in %s is refused with "%s"', (text, unit, message) => {
    expect(parseAllowedDrop(text, unit)).toEqual(matchMessage(message));
  });

  test('a target lies above 0 and within the full scale', () => {
    expect(parseTarget('10', 'bar', 1_000_000)).toEqual(matchValue(1_000_000));
    expect(parseTarget('10.1', 'bar', 1_000_000)).toEqual(matchMessage('full scale of 10 bar'));
    expect(parseTarget('0', 'bar', 1_000_000)).toEqual(matchMessage('greater than 0'));
    expect(parseFullScale('0', 'bar')).toEqual(matchMessage('greater than 0'));
  });

  const unitArbitrary = fc.constantFrom(...PRESSURE_UNITS);

  test('every stored pressure parses back from its typed form in every unit', () => {
    const property = fc.property(
      fc.oneof(fc.nat(100_000), fc.nat(MAX_PRESSURE_PA)),
      unitArbitrary,
      (pressurePa, unit) => {
        const result = parseAllowedDrop(formatTypedPressure(pressurePa, unit), unit);
        return result.ok && result.value === pressurePa;
      },
    );
    fc.assert(property, { seed: 1, numRuns: 3_000 });
  });

  test('a typed value reads back as typed, and only one with over two decimals can be refused', () => {
    const property = fc.property(
      fc.nat(69),
      fc.stringMatching(/^(\.\d{0,6}[1-9])?$/),
      unitArbitrary,
      (integer, fraction, unit) => {
        const text = `${integer}${fraction}`;
        const result = parseAllowedDrop(text, unit);
        return result.ok ? formatTypedPressure(result.value, unit) === text : fraction.length > 3;
      },
    );
    fc.assert(property, { seed: 2, numRuns: 3_000 });
  });
});

describe('hold time', () => {
  test.each([
    ['1', 1],
    [' ６０ ', 60],
    ['10 min', 10],
    ['5,0', 5],
  ])('"%s" is %i minutes', (text, minutes) => {
    expect(parseHoldMinutes(text)).toEqual(matchValue(minutes));
  });

  test.each(['', '0', '61', '1.5', '1 h', '30 s', '1:30'])('"%s" is refused', (text) => {
    expect(parseHoldMinutes(text)).toEqual(matchMessage('whole minutes from 1 to 60'));
  });
});

describe('text', () => {
  test('lengths count grapheme clusters', () => {
    expect(countCharacters('e\u0301👨‍👩‍👧‍👦🇯🇵')).toBe(3);
    expect(parseText('site', '👨‍👩‍👧‍👦'.repeat(60)).ok).toBe(true);
    expect(parseText('site', 'a'.repeat(61))).toEqual(matchMessage('at most 60 characters'));
    expect(parseText('site', 'a' + '\u0301'.repeat(100_000))).toEqual(matchMessage('Too long'));
  });

  test('text is trimmed and composed, and only notes keep line breaks', () => {
    expect(parseText('site', ' Cafe\u0301\r\nNord\0 ')).toEqual(matchValue('Café Nord'));
    expect(parseText('notes', 'one\r\ntwo\rthree\n')).toEqual(matchValue('one\ntwo\nthree'));
  });

  test('invisible text counts as empty', () => {
    expect(parseText('site', '\u3000\u200b')).toEqual(matchMessage('Enter a site name'));
    expect(parseText('label', '\u3000\u200b')).toEqual(matchValue(''));
  });
});

describe('date', () => {
  test.each([
    '2027-03-31',
    ' 2027/3/31 ',
    '２０２７－０３－３１',
    '20270331',
    '2027年3月31日',
    '2027. 3. 31.',
    '31.03.2027',
    '31/3/2027',
    '3/31/2027',
    '31 Mar 2027',
    '31MAR2027',
    'March 31st, 2027',
    '31st of March 2027',
  ])('"%s" is 31 March 2027', (text) => {
    expect(parseDate(text)).toEqual(matchValue('2027-03-31'));
  });

  test.each([
    ['', null],
    ['1.2.2027', '2027-02-01'],
    ['2/2/2027', '2027-02-02'],
    ['Feb 1 2027', '2027-02-01'],
    ['2028-02-29', '2028-02-29'],
  ])('"%s" is %s', (text, date) => {
    expect(parseDate(text)).toEqual(matchValue(date));
  });

  test.each([
    ['01/02/2027', 'Type 2027-02-01 for 1 February or 2027-01-02 for 2 January'],
    ['2027-02-29', 'no day'],
    ['2027-13-01', 'no day'],
    ['1 Foo 2027', 'no day'],
    ['31/03/27', 'four digits'],
    ['2027-03', 'year-month-day'],
    ['tomorrow', 'year-month-day'],
  ])('"%s" is refused with "%s"', (text, message) => {
    expect(parseDate(text)).toEqual(matchMessage(message));
  });
});
