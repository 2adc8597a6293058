import { unparse } from 'papaparse';
import type { MeasurementWithSamples, PressureUnit, RecordSummary, Sample } from '../domain/model';
import { getMeterNumber } from '../domain/recordQuery';
import { formatTypedPressure } from '../domain/units';
import { wasCalibrationOverdue } from '../formatting/calibration';
import { getCurveEnd } from '../formatting/curve';
import { VERDICT_LABELS } from '../formatting/labels';
import { getRemarks } from '../formatting/remarks';
import { formatIsoDateTime } from '../formatting/time';
import { FIELD_LABELS, getRecordDate } from './fields';
import { escapeSpreadsheetText } from './spreadsheetText';

/** A string is text and is escaped. An `iso` date or time is left for the spreadsheet to convert. */
type Cell = string | number | null | { iso: string | null };
type RecordColumn = readonly [header: string, getCell: (record: RecordSummary) => Cell];

/** Without it, Excel decodes the file in the system code page. */
const BYTE_ORDER_MARK = '\ufeff';

function serializeCell(cell: Cell): string | number | null {
  if (typeof cell === 'string') return escapeSpreadsheetText(cell);
  return cell === null || typeof cell === 'number' ? cell : cell.iso;
}

function encodeCsv(headers: string[], rows: Cell[][]): Uint8Array {
  const text = unparse([headers, ...rows.map((row) => row.map(serializeCell))], {
    // LibreOffice's import dialog splits at semicolons and tabs too, by default.
    quotes: (value: unknown) => typeof value === 'string' && /[;\t]/.test(value),
  });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}

/** Exact to the pascal, so that a comparison of drop and allowed drop in the spreadsheet agrees with the verdict. */
function convertPressure(pressurePa: number | null, unit: PressureUnit): number | null {
  return pressurePa === null ? null : Number(formatTypedPressure(pressurePa, unit));
}

function formatCalibrationOverdue({ session, measurement }: RecordSummary): string | null {
  if (measurement.calibrationDueDate === null) return null;
  return wasCalibrationOverdue(session, measurement) ? 'Yes' : 'No';
}

function listRecordColumns(unit: PressureUnit): RecordColumn[] {
  return [
    [FIELD_LABELS.recordNumber, ({ measurement }) => measurement.recordNumber],
    [FIELD_LABELS.date, (record) => ({ iso: getRecordDate(record) })],
    [
      'Time',
      ({ session, measurement }) => ({ iso: formatIsoDateTime(measurement.measuredAt, session.utcOffsetMinutes) }),
    ],
    [FIELD_LABELS.site, ({ session }) => session.site],
    [FIELD_LABELS.meterNumber, ({ session, measurement }) => getMeterNumber(session, measurement)],
    [FIELD_LABELS.point, ({ measurement }) => measurement.slot],
    ['Point label', ({ measurement }) => measurement.label],
    [FIELD_LABELS.verdict, ({ measurement }) => VERDICT_LABELS[measurement.verdict]],
    ['Remarks', ({ session, measurement }) => getRemarks(measurement, session).join('; ')],
    [`${FIELD_LABELS.start} (${unit})`, ({ measurement }) => convertPressure(measurement.startPa, unit)],
    [`${FIELD_LABELS.end} (${unit})`, ({ measurement }) => convertPressure(measurement.endPa, unit)],
    [`${FIELD_LABELS.drop} (${unit})`, ({ measurement }) => convertPressure(measurement.dropPa, unit)],
    [`${FIELD_LABELS.allowedDrop} (${unit})`, ({ session }) => convertPressure(session.allowedDropPa, unit)],
    [`${FIELD_LABELS.target} (${unit})`, ({ session }) => convertPressure(session.targetPa, unit)],
    [`${FIELD_LABELS.holdTime} (min)`, ({ session }) => session.holdMinutes],
    [FIELD_LABELS.preset, ({ session }) => session.presetName],
    ['Start temperature (°C)', ({ measurement }) => measurement.startTemperatureCelsius],
    ['End temperature (°C)', ({ measurement }) => measurement.endTemperatureCelsius],
    [FIELD_LABELS.gauge, ({ measurement }) => measurement.gaugeSerial],
    [FIELD_LABELS.calibrationDue, ({ measurement }) => ({ iso: measurement.calibrationDueDate })],
    ['Calibration overdue', formatCalibrationOverdue],
    ['Latitude (°)', ({ session }) => session.location?.latitude ?? null],
    ['Longitude (°)', ({ session }) => session.location?.longitude ?? null],
    ['Location accuracy (m)', ({ session }) => session.location?.accuracyMeters ?? null],
    ['Company', ({ session }) => session.companyName],
    [FIELD_LABELS.technician, ({ session }) => session.technicianName],
    [FIELD_LABELS.notes, ({ session }) => session.notes],
  ];
}

export function encodeRecordsCsv(records: readonly RecordSummary[], unit: PressureUnit): Uint8Array {
  const columns = listRecordColumns(unit);
  return encodeCsv(
    columns.map(([header]) => header),
    records.map((record) => columns.map(([, getCell]) => getCell(record))),
  );
}

/** One row per point of the curve: the start pressure, the samples and the end pressure. None without a hold. */
export function encodeSamplesCsv(measurement: MeasurementWithSamples, unit: PressureUnit): Uint8Array {
  const { recordNumber, startPa, samples } = measurement;
  const headers = [
    FIELD_LABELS.recordNumber,
    'Reading',
    'Time since hold start (s)',
    `Pressure (${unit})`,
    `${FIELD_LABELS.drop} (${unit})`,
  ];
  if (startPa === null) return encodeCsv(headers, []);
  const buildRow = (readingType: string, [offsetMs, pressurePa]: Sample): Cell[] => [
    recordNumber,
    readingType,
    Math.round(offsetMs) / 1000,
    convertPressure(pressurePa, unit),
    convertPressure(startPa - pressurePa, unit),
  ];
  const end = getCurveEnd(measurement);
  return encodeCsv(headers, [
    buildRow(FIELD_LABELS.start, [0, startPa]),
    ...samples.map((sample) => buildRow('Sample', sample)),
    ...(end ? [buildRow(FIELD_LABELS.end, end)] : []),
  ]);
}
