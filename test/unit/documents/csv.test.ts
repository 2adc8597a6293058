import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { encodeRecordsCsv, encodeSamplesCsv } from '../../../src/documents/csv';
import { escapeSpreadsheetText } from '../../../src/documents/spreadsheetText';
import { PRESSURE_UNITS } from '../../../src/domain/model';
import { buildRecord, OUTCOME_WITHOUT_HOLD, userTextArbitrary } from './fixtures';

const decodeText = (bytes: Uint8Array) => new TextDecoder().decode(bytes);
const parseRows = (bytes: Uint8Array) =>
  parse<Record<string, string>>(decodeText(bytes), { header: true, newline: '\r\n', skipEmptyLines: true }).data;
const getRow = (...changes: Parameters<typeof buildRecord>) =>
  parseRows(encodeRecordsCsv([buildRecord(...changes)], 'kPa'))[0];

describe('records CSV', () => {
  test('starts with the UTF-8 byte order mark and has a header even without records', () => {
    const bytes = encodeRecordsCsv([], 'bar');
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(decodeText(bytes)).toMatch(/^Record no\.,.*,Drop \(bar\),.*,Notes\r\n$/);
  });

  test('holds every field, with units in the headers and the offset in the time', () => {
    expect(getRow({ site: '東京都, "港区"', notes: 'Line 1\nLine 2' })).toEqual({
      'Record no.': 'KTRW-0041',
      Date: '2027-01-07',
      Time: '2027-01-07T14:15:04+01:00',
      Site: '東京都, "港区"',
      'Meter no.': 'A1234567',
      Point: '1',
      'Point label': 'Flat 2, hot water',
      Verdict: 'Pass',
      Remarks: '',
      'Start (kPa)': '500',
      'End (kPa)': '497',
      'Drop (kPa)': '3',
      'Allowed drop (kPa)': '5',
      'Target (kPa)': '500',
      'Hold time (min)': '10',
      Preset: 'Water, 10 min',
      'Start temperature (°C)': '21.5',
      'End temperature (°C)': '21',
      Gauge: 'WM0012345',
      'Calibration due': '2027-06-30',
      'Calibration overdue': 'No',
      'Latitude (°)': '-33.86882',
      'Longitude (°)': '151.20929',
      'Location accuracy (m)': '8',
      Company: 'Example Plumbing Ltd',
      Technician: 'Crew 2',
      Notes: 'Line 1\nLine 2',
    });
  });

  test('a negative drop stays a number and carries its remarks', () => {
    expect(getRow({}, { startPa: 400_000, endPa: 401_200, dropPa: -1_200 })).toMatchObject({
      'Drop (kPa)': '-1.2',
      Remarks: 'Below target; Pressure rose',
    });
  });

  test('a value that does not exist is empty', () => {
    expect(getRow({ location: null }, { ...OUTCOME_WITHOUT_HOLD, calibrationDueDate: null })).toMatchObject({
      'Start (kPa)': '',
      'Drop (kPa)': '',
      'Latitude (°)': '',
      'Calibration overdue': '',
    });
  });

  test.each(PRESSURE_UNITS)('drop and allowed drop in %s compare as their pascals do', (unit) => {
    const property = fc.property(fc.nat(200_000), fc.integer({ min: -1, max: 1 }), (allowedDropPa, excessPa) => {
      const record = buildRecord({ allowedDropPa }, { dropPa: allowedDropPa + excessPa });
      const [row] = parseRows(encodeRecordsCsv([record], unit));
      expect(Math.sign(Number(row[`Drop (${unit})`]) - Number(row[`Allowed drop (${unit})`]))).toBe(excessPa);
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('any text survives but for added apostrophes, and starts no formula with either separator', () => {
    const property = fc.property(userTextArbitrary, (notes) => {
      const bytes = encodeRecordsCsv([buildRecord({ notes })], 'kPa');
      const rows = parseRows(bytes);
      expect(rows.map((row) => row.Notes.replaceAll("'", ''))).toEqual([notes.replaceAll("'", '')]);
      const cells = [rows[0].Notes, ...decodeText(bytes).split(/[;\t\r\n]/)];
      expect(cells.filter((cell) => /^[\s"]*[=+\-@＝]/.test(cell))).toEqual([]);
    });
    fc.assert(property, { seed: 2, numRuns: 200 });
  });
});

describe('escapeSpreadsheetText', () => {
  const formulas = ['=1+1', '+49 30 1', '-A1', '@SUM(A1)', '  =1+1', '\u3000＝1+1', '＋A1', '－A1', '＠A1', '=1\n2'];
  const numbers = ['0012345678901234567', '007', '123456789012', '12E3', '1.50', '1,000', '50%', '$5', '(5)', '１２'];
  const dates = ['1-2', '3/4', '1.2.27', '10:30', '2 PM', 'May 5', '5-Dec', '1月2日', '2027-01-07T10:00:00'];

  test.each([...formulas, ...numbers, ...dates, 'Mon 1/2/27', 'Wednesday, May 5, 2027', 'TRUE', '#N/A'])(
    'marks %j as text',
    (text) => {
      expect(escapeSpreadsheetText(text)).toBe(`'${text}`);
    },
  );

  test.each(['', 'Flat 2', 'Market 5', '12a', 'E12', 'May', '12345678', '1EBZ0100507409', 'KTRW-0041', 'a = b - c'])(
    'leaves %j unchanged',
    (text) => expect(escapeSpreadsheetText(text)).toBe(text),
  );

  test('marks a formula on a later line or after a semicolon', () => {
    expect(escapeSpreadsheetText('a\r\n=1+1; @b')).toBe("a\r\n'=1+1;' @b");
  });
});

describe('samples CSV', () => {
  const header = 'Record no.,Reading,Time since hold start (s),Pressure (bar),Drop (bar)';
  const getLines = (changes: Parameters<typeof buildRecord>[1]) =>
    decodeText(encodeSamplesCsv(buildRecord({}, changes).measurement, 'bar')).split('\r\n');

  test('runs from the start pressure through the samples to the end pressure', () => {
    expect(getLines({ samples: [[1_020, 500_100]] })).toEqual([
      header,
      'KTRW-0041,Start,0,5,0',
      'KTRW-0041,Sample,1.02,5.001,-0.001',
      'KTRW-0041,End,600,4.97,0.03',
      '',
    ]);
  });

  test('has only the header without a hold', () => expect(getLines(OUTCOME_WITHOUT_HOLD)).toEqual([header, '']));
});
