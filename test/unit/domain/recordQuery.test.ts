import type { Measurement, RecordSummary, Session } from '../../../src/domain/model';
import {
  EMPTY_FILTER,
  indexRecord,
  listGaugeSerials,
  queryRecords,
  suggestSites,
  type IndexedRecord,
  type RecordFilter,
  type RecordSort,
} from '../../../src/domain/recordQuery';

const NEWEST_FIRST: RecordSort = { column: 'date', direction: 'descending' };

function buildRecord(site: string, measurement: Partial<Measurement> = {}, session: Partial<Session> = {}) {
  return indexRecord({
    session: { id: site, site, startedAt: 0, utcOffsetMinutes: 0, meterNumber: null, ...session },
    measurement: {
      slot: 1,
      measuredAt: 0,
      recordNumber: 'K7Q-0042',
      gaugeSerial: 'WM1',
      label: null,
      meterNumber: null,
      verdict: 'pass',
      endPa: null,
      dropPa: null,
      ...measurement,
    },
  } as RecordSummary);
}

function querySites(records: IndexedRecord[], filter: Partial<RecordFilter>, sort = NEWEST_FIRST) {
  return queryRecords(records, { ...EMPTY_FILTER, ...filter }, sort).map(({ session }) => session.site);
}

test.each([
  ['cafe', 'CAFÉ Nord'],
  ['Cafe\u0301', 'cafe'],
  ['strasse', 'Hauptstraße'],
  ['sondergade', 'SØNDERGADE'],
  ['lodz', 'Łódź'],
  ['istanbul kapi', 'İstanbul Kapı'],
  ['οδοσ', 'Οδός'],
  [' flat  2', 'Ｆｌａｔ\u3000２'],
  ['ｶﾞｽ', '東京ガス'],
  ["john's", 'St John’s'],
  ['%', '100% Gas'],
  ['_', 'unit_4'],
  ['--', 'Yard -- rear'],
])('the filter "%s" finds only "%s"', (text, site) => {
  expect(querySites([buildRecord(site), buildRecord('Other')], { text })).toEqual([site]);
});

test.each(['k7q-0042', 'K7Q0042', 'AB12345678', 'ab-12-345', '345 678', 'hot water'])(
  'the filter "%s" finds a record by its numbers or label',
  (text) => {
    const record = buildRecord('Match', { label: 'Flat 2, hot water' }, { meterNumber: 'AB 12-345678' });
    expect(querySites([record, buildRecord('Other', { recordNumber: 'K7Q-0043' })], { text })).toEqual(['Match']);
  },
);

test('a date range includes both end days in the local time of each test', () => {
  const records = [
    buildRecord('Before', { measuredAt: Date.parse('2027-01-05T02:00Z') }, { utcOffsetMinutes: -300 }),
    buildRecord('First', { measuredAt: Date.parse('2027-01-04T15:00Z') }, { utcOffsetMinutes: 540 }),
    buildRecord('Last', { measuredAt: Date.parse('2027-01-06T23:59:59Z') }),
    buildRecord('After', { measuredAt: Date.parse('2027-01-07T00:00Z') }),
  ];
  expect(querySites(records, { fromDate: '2027-01-05', toDate: '2027-01-06' })).toEqual(['Last', 'First']);
});

test('the verdict and gauge filters combine', () => {
  const records = [
    buildRecord('A', { verdict: 'fail', gaugeSerial: 'WM10' }),
    buildRecord('B', { verdict: 'fail', gaugeSerial: 'WM9' }),
    buildRecord('C', { gaugeSerial: 'WM9' }),
  ];
  expect(querySites(records, { verdict: 'fail', gaugeSerial: 'WM9' })).toEqual(['B']);
  expect(listGaugeSerials(records)).toEqual(['WM9', 'WM10']);
});

test('within one minute, tests follow the date direction and their points stay in slot order', () => {
  const records = [
    buildRecord('Later 1', { slot: 1, measuredAt: 50_000 }, { id: 'later', startedAt: 30_000 }),
    buildRecord('Earlier 2', { slot: 2, measuredAt: 9_500 }, { id: 'earlier' }),
    buildRecord('Earlier 1', { slot: 1, measuredAt: 9_000 }, { id: 'earlier' }),
  ];
  expect(querySites(records, {})).toEqual(['Later 1', 'Earlier 1', 'Earlier 2']);
  expect(querySites(records, {}, { column: 'date', direction: 'ascending' })).toEqual([
    'Earlier 1',
    'Earlier 2',
    'Later 1',
  ]);
});

test('sites sort naturally', () => {
  const sites = ['9 High St', '10 High St', 'Écluse', 'Flat 0', 'flat 2', 'Flat 2a', 'Flat 007', 'Flat 10', 'Zoo'];
  const records = sites.map((site) => buildRecord(site)).reverse();
  expect(querySites(records, {}, { column: 'site', direction: 'ascending' })).toEqual(sites);
});

test.each(['drop', 'endPressure', 'meterNumber'] as const)('a missing %s sorts last in both directions', (column) => {
  const records = [
    buildRecord('None'),
    buildRecord('High', { dropPa: 10_000, endPa: 100_000, meterNumber: 'M10' }, { meterNumber: 'A1' }),
    buildRecord('Low', { dropPa: -200, endPa: 0 }, { meterNumber: 'M9' }),
  ];
  expect(querySites(records, {}, { column, direction: 'ascending' })).toEqual(['Low', 'High', 'None']);
  expect(querySites(records, {}, { column, direction: 'descending' })).toEqual(['High', 'Low', 'None']);
});

test('site suggestions are distinct, recent, and omit what is already typed', () => {
  const records = ['Mill Lane', 'mill lane', 'Old Mill', 'Quay'].map((site) => buildRecord(site));
  expect(suggestSites(records, '', 2)).toEqual(['Mill Lane', 'Old Mill']);
  expect(suggestSites(records, 'QU', 2)).toEqual(['Quay']);
  expect(suggestSites(records, 'Mill Lane', 2)).toEqual([]);
});
