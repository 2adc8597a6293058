/** Every name starts with a date or a fixed word, so none is hidden (`.x`) or reserved on Windows (`CON`). */
import type { RecordSummary, SessionDetail } from '../domain/model';
import { getRecordDate } from './fields';

/** Two parts, a date, an extension and a destination's " (2)" stay below the 255 bytes that file systems allow. */
const MAX_PART_BYTES = 90;

/** Keeps the letters and digits of any script, and joins them with hyphens. */
function sanitizeNamePart(text: string): string {
  const encoder = new TextEncoder();
  let part = '';
  for (const character of (text.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? []).join('-')) {
    if (encoder.encode(part + character).length > MAX_PART_BYTES) break;
    part += character;
  }
  return part.replace(/-$/, '');
}

function getRecordBaseName(record: RecordSummary): string {
  return [getRecordDate(record), record.session.site, record.measurement.recordNumber]
    .map(sanitizeNamePart)
    .filter((part) => part !== '')
    .join('_');
}

/** The name without an extension. The first record number makes it unique per Session. */
export function getReportBaseName({ session, measurements: [measurement] }: SessionDetail): string {
  if (!measurement) throw new Error(`sessionId=${session.id} has no measurements`);
  return getRecordBaseName({ session, measurement });
}

/** `2027-01-07`, `2027-01-07_to_2027-03-02`, or `no-records`. */
export function formatDateRange(records: readonly RecordSummary[]): string {
  const dates = records.map(getRecordDate).sort();
  const [firstDate] = dates;
  const lastDate = dates[dates.length - 1];
  if (firstDate === undefined) return 'no-records';
  return firstDate === lastDate ? firstDate : `${firstDate}_to_${lastDate}`;
}

export function getRecordsCsvName(records: readonly RecordSummary[]): string {
  return `pressure-records_${formatDateRange(records)}.csv`;
}

export function getSamplesCsvName(record: RecordSummary): string {
  return `${getRecordBaseName(record)}_samples.csv`;
}
