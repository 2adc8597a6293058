import type { GeoLocation, Session } from '../domain/model';

export const SESSION_COLUMNS = [
  'id',
  'startedAt',
  'endedAt',
  'utcOffsetMinutes',
  'site',
  'meterNumber',
  'presetName',
  'pointCount',
  'targetPa',
  'holdMinutes',
  'allowedDropPa',
  'latitude',
  'longitude',
  'accuracyMeters',
  'notes',
  'companyName',
  'contactLine',
  'technicianName',
] as const;

export const MEASUREMENT_COLUMNS = [
  'id',
  'sessionId',
  'recordNumber',
  'measuredAt',
  'slot',
  'gaugeId',
  'gaugeSerial',
  'resolutionPa',
  'calibrationDueDate',
  'label',
  'meterNumber',
  'state',
  'verdict',
  'incompleteReason',
  'startPa',
  'endPa',
  'dropPa',
  'endOffsetMs',
  'noisePa',
  'restartCount',
  'totalGapMs',
  'startTemperatureCelsius',
  'endTemperatureCelsius',
] as const;

export const PHOTO_COLUMNS = ['id', 'sessionId', 'path', 'takenAt', 'sizeBytes'] as const;

export const EDIT_COLUMNS = [
  'id',
  'sessionId',
  'measurementId',
  'field',
  'oldValue',
  'newValue',
  'editedAt',
  'utcOffsetMinutes',
] as const;

export type SessionRow = Omit<Session, 'location'> & Record<keyof GeoLocation, number | null>;

export function toSessionRow({ location, ...fields }: Session): SessionRow {
  return { ...fields, latitude: null, longitude: null, accuracyMeters: null, ...location };
}

export function fromSessionRow({ latitude, longitude, accuracyMeters, ...fields }: SessionRow): Session {
  const location = latitude === null || longitude === null ? null : { latitude, longitude, accuracyMeters };
  return { ...fields, location };
}
