import type { Letterhead, PaperWidthMm, PressureUnit, RecordSummary } from '../../domain/model';
import { getMeterNumber } from '../../domain/recordQuery';
import { formatCalibrationDue } from '../../formatting/calibration';
import { formatLocation, formatTemperatures, VERDICT_LABELS } from '../../formatting/labels';
import { formatOutcomePressures } from '../../formatting/pressure';
import { getRemarks } from '../../formatting/remarks';
import { type Field, formatZonedDateTime, listFields, listParameterFields } from '../fields';

/** Any string may hold user text, except a banner's `text` and a field's `label`. */
export type SlipBlock =
  | { type: 'text'; text: string; isBold?: boolean }
  | { type: 'fields'; fields: Field[] }
  | { type: 'banner'; text: string; isInverted: boolean }
  | { type: 'rule' };

const RULE: SlipBlock = { type: 'rule' };

function buildHeader({ companyName, contactLine }: Letterhead, title: string): SlipBlock[] {
  return [
    { type: 'text', text: companyName, isBold: true },
    { type: 'text', text: contactLine },
    ...(companyName || contactLine ? [RULE] : []),
    { type: 'text', text: title, isBold: true },
  ];
}

export function buildRecordSlip({ session, measurement }: RecordSummary, unit: PressureUnit): SlipBlock[] {
  const identityFields = listFields({
    recordNumber: measurement.recordNumber,
    date: formatZonedDateTime(measurement.measuredAt, session.utcOffsetMinutes),
    site: session.site,
    point: measurement.label ?? String(measurement.slot),
    meterNumber: getMeterNumber(session, measurement),
  });
  const outcomeFields = listFields({
    ...formatOutcomePressures(measurement, session.allowedDropPa, unit),
    temperature: formatTemperatures(measurement),
  });
  const contextFields = listFields({
    gauge: measurement.gaugeSerial,
    calibrationDue: formatCalibrationDue(session, measurement),
    location: formatLocation(session.location),
    technician: session.technicianName,
    notes: session.notes,
  });
  return [
    ...buildHeader(session, 'PRESSURE TEST RECORD'),
    { type: 'fields', fields: identityFields },
    RULE,
    {
      type: 'banner',
      text: VERDICT_LABELS[measurement.verdict].toUpperCase(),
      isInverted: measurement.verdict !== 'pass',
    },
    { type: 'text', text: getRemarks(measurement, session).join('\n'), isBold: true },
    RULE,
    { type: 'fields', fields: outcomeFields },
    RULE,
    { type: 'fields', fields: listParameterFields(session, unit) },
    RULE,
    { type: 'fields', fields: contextFields },
  ];
}

/** Exercises everything that a record slip needs: the paper width, the code page, large inverted text and raster. */
export function buildTestSlip(settings: Letterhead & { paperWidthMm: PaperWidthMm }, printerName: string): SlipBlock[] {
  return [
    ...buildHeader(settings, 'PRESSURE TEST RECORDER'),
    { type: 'banner', text: 'TEST PRINT', isInverted: true },
    {
      type: 'fields',
      fields: [
        { label: 'Printer', value: printerName },
        { label: 'Paper width', value: `${settings.paperWidthMm} mm` },
        { label: 'Accents', value: 'é ü ñ ° ±' },
        { label: 'Other scripts', value: 'Привет 日本語 €' },
      ],
    },
    RULE,
    { type: 'text', text: 'The line above should fill exactly one row. If not, change the paper width in Settings.' },
  ];
}
