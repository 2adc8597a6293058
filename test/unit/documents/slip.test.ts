import * as fc from 'fast-check';
import { decodeEscPos } from '../../../dev/slip/decodeEscPos';
import { buildRecordSlip, buildTestSlip, type SlipBlock } from '../../../src/documents/slip/content';
import { encodeSlip } from '../../../src/documents/slip/encodeSlip';
import type { PaperWidthMm } from '../../../src/domain/model';
import { RASTER_LINE_HEIGHT_DOTS } from '../../../src/ports/TextRasterizer';
import { buildRecord, OUTCOME_WITHOUT_HOLD, userTextArbitrary } from './fixtures';

/** In `lines`, a rasterized text replaces its first band, which is the one that starts with a black dot. */
async function printSlip(blocks: SlipBlock[], paperWidthMm: PaperWidthMm = 58) {
  const rasterizedTexts: string[] = [];
  const bytes = await encodeSlip(blocks, paperWidthMm, {
    async rasterizeText(text, width) {
      rasterizedTexts.push(text);
      return drawDiagonal(Math.min(width, RASTER_LINE_HEIGHT_DOTS));
    },
  });
  const decodedLines = decodeEscPos(bytes);
  let textIndex = 0;
  const lines = decodedLines.flatMap((line) => {
    if (line.type === 'text') return [line.text];
    return line.data[0] === 0x80 ? [rasterizedTexts[textIndex++]] : [];
  });
  return { rasterizedTexts, lines, textLines: decodedLines.filter((line) => line.type === 'text') };
}

function drawDiagonal(width: number) {
  const height = RASTER_LINE_HEIGHT_DOTS;
  const data = new Uint8Array(4 * width * height).fill(0xff);
  for (let row = 0; row < height; row++) data.fill(0, 4 * row * (width + 1), 4 * row * (width + 1) + 3);
  return { width, height, data };
}

const printRecord = (...changes: Parameters<typeof buildRecord>) =>
  printSlip(buildRecordSlip(buildRecord(...changes), 'kPa'));
const printText = (text: string) => printSlip([{ type: 'text', text }]);

test('a 58 mm slip shows every field as text', async () => {
  const { lines, rasterizedTexts } = await printRecord();
  expect(rasterizedTexts).toEqual([]);
  expect(lines.map((line) => line.trimEnd())).toEqual([
    'Example Plumbing Ltd',
    'office@example.com',
    '────────────────────────────────',
    'PRESSURE TEST RECORD',
    'Record no.             KTRW-0041',
    'Date  2027-01-07 14:15 UTC+01:00',
    'Site                 Mill Road 4',
    'Point          Flat 2, hot water',
    'Meter no.               A1234567',
    '────────────────────────────────',
    '      PASS',
    '────────────────────────────────',
    'Start                  500.0 kPa',
    'End                    497.0 kPa',
    'Drop                     3.0 kPa',
    'Temperature   21.5 °C to 21.0 °C',
    '────────────────────────────────',
    'Target                   500 kPa',
    'Hold time                 10 min',
    'Allowed drop               5 kPa',
    'Preset             Water, 10 min',
    '────────────────────────────────',
    'Gauge                  WM0012345',
    'Calibration due       2027-06-30',
    'Location:',
    '-33.86882, 151.20929 ±8 m',
    'Technician                Crew 2',
    'Notes            Valve replaced.',
    ...['', '', '', ''],
  ]);
});

test('unset fields are omitted and missing pressures never print as 0', async () => {
  const { lines } = await printRecord(
    { companyName: '', contactLine: '', technicianName: '', notes: '', presetName: null, location: null },
    { ...OUTCOME_WITHOUT_HOLD, label: null, calibrationDueDate: null },
  );
  const text = lines.join('\n');
  expect(lines[0]).toBe('PRESSURE TEST RECORD');
  expect(text).toMatch(/INCOMPLETE *\nStopped before the hold ended/);
  expect(text).toMatch(/Start +-\nEnd +12\.0 kPa\nDrop +-\n/);
  expect(text).toMatch(/Location +No location/);
  expect(text).not.toMatch(/Preset|Temperature|Calibration|Technician|Notes|null/);
});

test.each([
  ['pass', false],
  ['fail', true],
  ['incomplete', true],
] as const)('verdict %s is the only large text, with isInverted=%s', async (verdict, isInverted) => {
  const { textLines } = await printRecord({}, { verdict });
  const runs = textLines.flatMap((line) => line.runs).filter(({ style }) => style.widthScale > 1 || style.isInverted);
  expect(runs).toMatchObject([
    { text: expect.stringContaining(verdict.toUpperCase()), style: { widthScale: 2, heightScale: 2, isInverted } },
  ]);
});

test("a point's meter number replaces the test's", async () => {
  const text = (await printRecord({}, { meterNumber: 'B-77' })).lines.join('\n');
  expect(text).toMatch(/Meter no\. +B-77/);
  expect(text).not.toContain('A1234567');
});

test.each([
  ['2027-01-07', true],
  ['2027-01-08', false],
])('calibration due %s at a test on the local date 2027-01-08 gives isOverdue=%s', async (dueDate, isOverdue) => {
  const { lines } = await printRecord({ startedAt: Date.UTC(2027, 0, 7, 23, 30) }, { calibrationDueDate: dueDate });
  expect(lines.join('\n')).toContain(dueDate);
  expect(lines.join('\n').includes('overdue')).toBe(isOverdue);
});

test('a drop 20 Pa over the limit reads larger than the limit in MPa', async () => {
  const record = buildRecord({}, { verdict: 'fail', endPa: 494_980, dropPa: 5_020 });
  const { lines } = await printSlip(buildRecordSlip(record, 'MPa'));
  expect(lines.join('\n')).toMatch(/Drop +0\.00502 MPa[^]*Allowed drop +0\.005 MPa/);
});

test.each(['東京都 港区', 'улица Мира 5', '20 €', '←@', '§ 4', '👨‍👩‍👧'])('site %s is rasterized whole', async (site) => {
  const { rasterizedTexts, lines } = await printRecord({ site });
  expect(rasterizedTexts).toEqual([site]);
  expect(lines.join('')).not.toContain('?');
});

test('only the line of a paragraph that needs it is rasterized', async () => {
  const { rasterizedTexts } = await printText(
    'The stop valve in the cellar was replaced for 20 € and the joints were checked with leak spray.',
  );
  expect(rasterizedTexts).toEqual(['replaced for 20 € and the joints']);
});

test('a combining mark in the last column stays with its letter', async () => {
  expect((await printText(`${'a'.repeat(31)}x\u0301`)).rasterizedTexts).toEqual(['x\u0301']);
});

test('decomposed accents, typographic punctuation and control characters need no raster', async () => {
  const { lines, rasterizedTexts } = await printText('Cafe\u0301 – “Joe’s”\x1b\tbar\r\nrear');
  expect(rasterizedTexts).toEqual([]);
  expect(lines.slice(0, 2)).toEqual(['Café - "Joe\'s" bar', 'rear']);
});

test.each([
  [58, 384],
  [80, 576],
] as const)('on %i mm a raster line is split into bands of %i dots without a lost row', async (widthMm, widthDots) => {
  const rasterizer = { rasterizeText: async (_text: string, width: number) => drawDiagonal(width) };
  const bands = decodeEscPos(await encodeSlip([{ type: 'text', text: '東京' }], widthMm, rasterizer)).slice(0, 2);
  expect(bands).toMatchObject([
    { widthDots, heightDots: 24 },
    { widthDots, heightDots: 8 },
  ]);
  const expectedBytes = new Array((32 * widthDots) / 8).fill(0);
  for (let row = 0; row < 32; row++) expectedBytes[(row * widthDots + row) >> 3] = 0x80 >> (row % 8);
  expect(bands.flatMap((band) => (band.type === 'raster' ? [...band.data] : []))).toEqual(expectedBytes);
});

test('the test slip exercises the width, the code page and raster', async () => {
  const { lines, rasterizedTexts } = await printSlip(
    buildTestSlip({ ...buildRecord().session, paperWidthMm: 80 }, 'MPT-II'),
    80,
  );
  expect(lines.join('\n')).toMatch(/TEST PRINT *\nPrinter +MPT-II\nPaper width +80 mm\nAccents +é ü ñ ° ±/);
  expect(lines).toContain('─'.repeat(48));
  expect(rasterizedTexts).toHaveLength(1);
});

describe.each([
  [58, 32],
  [80, 48],
] as const)('any user text on %i mm paper', (paperWidthMm, columnCount) => {
  const buildSlip = (text: string) =>
    buildRecordSlip(buildRecord({ contactLine: text, site: text }, { gaugeSerial: text.slice(0, 9) }), 'kPa');
  const assertProperty = (predicate: (text: string) => Promise<void>) =>
    fc.assert(fc.asyncProperty(userTextArbitrary, predicate), { seed: paperWidthMm, numRuns: 40 });

  test('adds no control byte other than a line feed', async () => {
    const emptyRasterizer = { rasterizeText: async () => ({ width: 8, height: 0, data: new Uint8Array() }) };
    const listControlBytes = async (text: string) =>
      (await encodeSlip(buildSlip(text), paperWidthMm, emptyRasterizer)).filter(
        (byte) => (byte < 0x20 && byte !== 0x0a) || byte === 0x7f,
      );
    const expectedBytes = await listControlBytes('plain');
    await assertProperty(async (text) => expect(await listControlBytes(text)).toEqual(expectedBytes));
  });

  test(`stays within ${columnCount} columns`, () =>
    assertProperty(async (text) => {
      const { textLines } = await printSlip(buildSlip(text), paperWidthMm);
      const widths = textLines.map(({ runs }) =>
        runs.reduce((width, run) => width + run.text.length * run.style.widthScale, 0),
      );
      expect(Math.max(...widths)).toBe(columnCount);
    }));

  test('keeps every visible character in order', () =>
    assertProperty(async (text) => {
      const getVisibleText = (value: string) => value.replace(/[\s\p{Cc}]/gu, '').normalize('NFD');
      const { lines } = await printSlip([{ type: 'text', text }], paperWidthMm);
      expect(getVisibleText(lines.join(''))).toBe(getVisibleText(text));
    }));
});
