import { Buffer } from 'node:buffer';
import * as fc from 'fast-check';
import { formatDateRange, getReportBaseName, getSamplesCsvName } from '../../../src/documents/fileNames';
import { buildDetail, buildRecord, userTextArbitrary } from './fixtures';

test.each([
  ['Mill Road 4', '2027-01-07_Mill-Road-4_KTRW-0041'],
  ['../..\\a:b*?"<>|. ', '2027-01-07_a-b_KTRW-0041'],
  ['CON', '2027-01-07_CON_KTRW-0041'],
  ['東京都 港区', '2027-01-07_東京都-港区_KTRW-0041'],
  ['Cafe\u0301 दिल्ली', '2027-01-07_Café-दिल्ली_KTRW-0041'],
  ['\u202efdp.exe', '2027-01-07_fdp-exe_KTRW-0041'],
  ['❤️', '2027-01-07_KTRW-0041'],
])('site %j gives the report name %s', (site, expectedName) => {
  expect(getReportBaseName(buildDetail({ site }))).toBe(expectedName);
});

test('any site gives a portable name that keeps its record number', () => {
  const property = fc.property(userTextArbitrary, (site) => {
    const fileName = getSamplesCsvName(buildRecord({ site }));
    expect(fileName).toMatch(/^2027-01-07_[^\p{C}\s<>:"/\\|?*%#.]*KTRW-0041_samples\.csv$/u);
    expect(Buffer.byteLength(fileName)).toBeLessThan(128);
  });
  fc.assert(property, { seed: 3, numRuns: 100, examples: [['𠮷'.repeat(60)]] });
});

test('the date range uses local dates, in any order of records', () => {
  const lateRecord = buildRecord({ startedAt: Date.UTC(2027, 2, 1, 23, 30) });
  expect(formatDateRange([lateRecord, buildRecord()])).toBe('2027-01-07_to_2027-03-02');
  expect(formatDateRange([buildRecord(), buildRecord()])).toBe('2027-01-07');
  expect(formatDateRange([])).toBe('no-records');
});
