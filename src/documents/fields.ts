/** The wording of the fields that more than one document shows. */
import { getLocalDate } from '../domain/localDate';
import type { IsoDate, PressureUnit, RecordSummary, Session } from '../domain/model';
import { formatParameter } from '../formatting/pressure';
import { formatDateTime, formatUtcOffset } from '../formatting/time';

export const FIELD_LABELS = {
  recordNumber: 'Record no.',
  date: 'Date',
  started: 'Started',
  finished: 'Finished',
  site: 'Site',
  meterNumber: 'Meter no.',
  point: 'Point',
  gauge: 'Gauge',
  calibrationDue: 'Calibration due',
  preset: 'Preset',
  target: 'Target',
  holdTime: 'Hold time',
  allowedDrop: 'Allowed drop',
  start: 'Start',
  end: 'End',
  drop: 'Drop',
  verdict: 'Verdict',
  temperature: 'Temperature',
  location: 'Location',
  technician: 'Technician',
  notes: 'Notes',
} as const;

export type Field = { label: string; value: string };

/** Labels `values` in their own order and omits the unset ones. */
export function listFields(values: Partial<Record<keyof typeof FIELD_LABELS, string | null>>): Field[] {
  return Object.entries(values).flatMap(([name, value]) =>
    value ? [{ label: FIELD_LABELS[name as keyof typeof FIELD_LABELS], value }] : [],
  );
}

export function listParameterFields(session: Session, unit: PressureUnit): Field[] {
  return listFields({
    target: formatParameter(session.targetPa, unit),
    holdTime: `${session.holdMinutes} min`,
    allowedDrop: formatParameter(session.allowedDropPa, unit),
    preset: session.presetName,
  });
}

export function getRecordDate({ session, measurement }: RecordSummary): IsoDate {
  return getLocalDate(measurement.measuredAt, session.utcOffsetMinutes);
}

export function formatZonedDateTime(epochMs: number, utcOffsetMinutes: number): string {
  return `${formatDateTime(epochMs, utcOffsetMinutes)} UTC${formatUtcOffset(utcOffsetMinutes)}`;
}
