import { getLocalDate } from './localDate';
import type { IsoDate, Point, RecordSummary, Session, Verdict } from './model';
import { foldText, getNaturalSortKey } from './textFolding';

export type SortColumn = 'date' | 'site' | 'meterNumber' | 'gauge' | 'endPressure' | 'drop' | 'verdict';
export type RecordSort = { column: SortColumn; direction: 'ascending' | 'descending' };

/** The date range includes both end days. */
export type RecordFilter = {
  text: string;
  fromDate: IsoDate | null;
  toDate: IsoDate | null;
  verdict: Verdict | null;
  gaugeSerial: string | null;
};

export const EMPTY_FILTER: RecordFilter = { text: '', fromDate: null, toDate: null, verdict: null, gaugeSerial: null };

type SortKey = string | number | null;

/** A summary with the keys that a query compares, so that no query folds a record's text. */
export type IndexedRecord = RecordSummary & {
  localDate: IsoDate;
  foldedSite: string;
  /** The folded site, label, record number and meter number, one a line. */
  searchText: string;
  /** The folded record number and meter number without spaces and hyphens, one a line. */
  searchNumbers: string;
  sortKeys: Record<SortColumn, SortKey>;
};

/** A point's own meter number overrides the Session's. */
export function getMeterNumber(
  session: Pick<Session, 'meterNumber'>,
  point: Pick<Point, 'meterNumber'>,
): string | null {
  return point.meterNumber ?? session.meterNumber;
}

function removeSeparators(foldedText: string): string {
  return foldedText.replace(/[ -]/g, '');
}

export function indexRecord({ session, measurement }: RecordSummary): IndexedRecord {
  const foldedSite = foldText(session.site);
  const foldedMeterNumber = foldText(getMeterNumber(session, measurement) ?? '');
  const foldedNumbers = `${foldText(measurement.recordNumber)}\n${foldedMeterNumber}`;
  return {
    session,
    measurement,
    localDate: getLocalDate(measurement.measuredAt, session.utcOffsetMinutes),
    foldedSite,
    searchText: `${foldedSite}\n${foldText(measurement.label ?? '')}\n${foldedNumbers}`,
    searchNumbers: removeSeparators(foldedNumbers),
    sortKeys: {
      // Whole minutes, as displayed, so that points that finish seconds apart stay in slot order.
      date: Math.floor(measurement.measuredAt / 60_000),
      site: getNaturalSortKey(foldedSite),
      meterNumber: getNaturalSortKey(foldedMeterNumber) || null,
      gauge: getNaturalSortKey(foldText(measurement.gaugeSerial)),
      endPressure: measurement.endPa,
      drop: measurement.dropPa,
      verdict: measurement.verdict,
    },
  };
}

/** `directionSign` is 1 for ascending and -1 for descending. Null comes last in both. */
function compareKeys(left: SortKey, right: SortKey, directionSign = 1): number {
  if (left === right) return 0;
  if (left === null) return 1;
  if (right === null) return -1;
  return left < right ? -directionSign : directionSign;
}

/** Records that are equal in the sort column are ordered by test (newest first, unless by date), then by slot. */
export function queryRecords(
  records: readonly IndexedRecord[],
  filter: RecordFilter,
  sort: RecordSort,
): IndexedRecord[] {
  const { fromDate, toDate, verdict, gaugeSerial } = filter;
  const text = foldText(filter.text);
  const numberText = removeSeparators(text);
  const directionSign = sort.direction === 'ascending' ? 1 : -1;
  return records
    .filter(
      (record) =>
        (fromDate === null || record.localDate >= fromDate) &&
        (toDate === null || record.localDate <= toDate) &&
        (verdict === null || record.measurement.verdict === verdict) &&
        (gaugeSerial === null || record.measurement.gaugeSerial === gaugeSerial) &&
        (record.searchText.includes(text) || (numberText !== '' && record.searchNumbers.includes(numberText))),
    )
    .sort(
      (left, right) =>
        compareKeys(left.sortKeys[sort.column], right.sortKeys[sort.column], directionSign) ||
        compareKeys(left.session.startedAt, right.session.startedAt, sort.column === 'date' ? directionSign : -1) ||
        compareKeys(left.session.id, right.session.id) ||
        left.measurement.slot - right.measurement.slot,
    );
}

/** The distinct gauge serials, in natural order. */
export function listGaugeSerials(records: readonly IndexedRecord[]): string[] {
  const sortKeysBySerial = new Map(records.map((record) => [record.measurement.gaugeSerial, record.sortKeys.gauge]));
  return [...sortKeysBySerial].sort((left, right) => compareKeys(left[1], right[1])).map(([serial]) => serial);
}

/** Distinct sites that contain `typedText` without being identical to it, in the order of `records`: newest first. */
export function suggestSites(records: readonly IndexedRecord[], typedText: string, maxCount: number): string[] {
  const text = foldText(typedText);
  const visitedSites = new Set<string>();
  const sites: string[] = [];
  for (const { foldedSite, session } of records) {
    if (sites.length >= maxCount) break;
    if (visitedSites.has(foldedSite) || !foldedSite.includes(text)) continue;
    visitedSites.add(foldedSite);
    if (session.site !== typedText.trim()) sites.push(session.site);
  }
  return sites;
}
