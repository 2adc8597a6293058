/**
 * Format version 1. The schemas check types and references, not the input rules of the forms: a value that some
 * version of the app stored must restore.
 */
import { z } from 'zod';
import { MAX_HOLD_MINUTES, MAX_PHOTO_COUNT, MAX_RECORD_COUNT, SLOTS } from '../../domain/limits';
import {
  EDITABLE_FIELDS,
  FINAL_STATES,
  INCOMPLETE_REASONS,
  PAPER_WIDTHS_MM,
  PRESSURE_UNITS,
  VERDICTS,
  type GaugeDescriptor,
  type GaugeDetails,
  type Photo,
  type Preset,
  type Sample,
  type SessionDetail,
  type Settings,
} from '../../domain/model';

export const FORMAT_NAME = 'pressure-test-recorder-backup';
export const FORMAT_VERSION = 1;

export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const CONFIGURATION_ENTRY_NAME = 'data/settings.json';
export const INDEX_ENTRY_NAME = 'index.html';
export const CSV_ENTRY_NAME = 'records.csv';
export const SESSION_ENTRY_PREFIX = 'data/sessions/';
export const REPORT_ENTRY_PREFIX = 'reports/';
export const getSessionEntryName = (sessionId: string): string => `${SESSION_ENTRY_PREFIX}${sessionId}.json`;
export const getPhotoEntryName = (photoId: string): string => `photos/${photoId}.jpg`;

/** A FileStore path belongs to one installation, so an archive holds none. */
type ArchivedPhoto = Omit<Photo, 'path'>;
export type ArchivedSession = Omit<SessionDetail, 'photos'> & { photos: ArchivedPhoto[] };
export type ArchivedGauge = GaugeDescriptor & GaugeDetails;
export type Configuration = { settings: Settings; presets: readonly Preset[]; gauges: readonly ArchivedGauge[] };

/** An id becomes part of a file name, so it admits no separator and no dot. */
const id = z.string().regex(/^[\w-]{1,64}$/);
/** Within the range of Date, also after the UTC offset is added. */
const epochMs = z.number().min(-8e15).max(8e15);
const utcOffsetMinutes = z.number().min(-1440).max(1440);
const holdMinutes = z.number().positive().max(MAX_HOLD_MINUTES);
const nullableNumber = z.number().nullable();
const nullableText = z.string().nullable();
const testParameters = { targetPa: z.number(), holdMinutes, allowedDropPa: z.number() };
const letterhead = { companyName: z.string(), contactLine: z.string(), technicianName: z.string() };

const isSample = (value: unknown) =>
  Array.isArray(value) && value.length === 2 && Number.isFinite(value[0]) && Number.isFinite(value[1]);
/** A tuple schema would allocate several objects for each of a full store's two million samples. */
const samples = z.custom<Sample[]>((value) => Array.isArray(value) && value.every(isSample));

const session = z.object({
  id,
  ...testParameters,
  ...letterhead,
  startedAt: epochMs,
  endedAt: epochMs.nullable(),
  utcOffsetMinutes,
  site: z.string(),
  meterNumber: nullableText,
  presetName: nullableText,
  pointCount: z.number(),
  location: z.object({ latitude: z.number(), longitude: z.number(), accuracyMeters: nullableNumber }).nullable(),
  notes: z.string(),
});

const measurement = z.object({
  id,
  sessionId: id,
  recordNumber: z.string(),
  measuredAt: epochMs,
  slot: z.literal(SLOTS),
  gaugeId: z.string(),
  gaugeSerial: z.string(),
  resolutionPa: z.number(),
  calibrationDueDate: nullableText,
  label: nullableText,
  meterNumber: nullableText,
  state: z.enum(FINAL_STATES),
  verdict: z.enum(VERDICTS),
  incompleteReason: z.enum(INCOMPLETE_REASONS).nullable(),
  startPa: nullableNumber,
  endPa: nullableNumber,
  dropPa: nullableNumber,
  endOffsetMs: nullableNumber,
  noisePa: z.number(),
  restartCount: z.number(),
  totalGapMs: z.number(),
  startTemperatureCelsius: nullableNumber,
  endTemperatureCelsius: nullableNumber,
  samples,
});

const edit = z.object({
  id,
  sessionId: id,
  measurementId: id.nullable(),
  field: z.enum(EDITABLE_FIELDS),
  oldValue: z.string(),
  newValue: z.string(),
  editedAt: epochMs,
  utcOffsetMinutes,
});

const areDistinct = (values: readonly unknown[]) => new Set(values).size === values.length;

function hasValidReferences({ session, measurements, photos, edits }: ArchivedSession): boolean {
  const measurementIds = measurements.map((item) => item.id);
  return (
    [measurements, photos, edits].every(
      (items) => areDistinct(items.map((item) => item.id)) && items.every((item) => item.sessionId === session.id),
    ) && edits.every(({ measurementId }) => measurementId === null || measurementIds.includes(measurementId))
  );
}

export const archivedSessionSchema: z.ZodType<ArchivedSession> = z
  .object({
    session,
    measurements: z.array(measurement).min(1),
    photos: z.array(z.object({ id, sessionId: id, takenAt: epochMs, sizeBytes: z.number() })).max(MAX_PHOTO_COUNT),
    edits: z.array(edit),
  })
  .refine(hasValidReferences, 'An id is repeated, or refers to another Session');

export const configurationSchema: z.ZodType<Configuration> = z.object({
  settings: z.object({
    ...letterhead,
    unit: z.enum(PRESSURE_UNITS),
    defaultHoldMinutes: holdMinutes,
    defaultAllowedDropPa: z.number(),
    paperWidthMm: z.literal(PAPER_WIDTHS_MM),
    areAlertsMuted: z.boolean(),
  }),
  presets: z.array(z.object({ id, name: z.string(), ...testParameters })),
  gauges: z.array(
    z.object({
      id: z.string(),
      modelName: z.string(),
      serial: z.string(),
      isSerialReported: z.boolean(),
      resolutionPa: z.number(),
      labelSerial: nullableText,
      fullScalePa: z.number(),
      calibrationDueDate: nullableText,
    }),
  ),
});

/** The fields that every format version keeps. */
export const manifestHeaderSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int().positive() });

export const manifestSchema = manifestHeaderSchema.extend({
  backupId: id,
  createdAt: epochMs,
  recordCount: z.int().min(0).max(MAX_RECORD_COUNT),
  files: z.array(z.object({ name: z.string().max(400), sizeBytes: z.int().min(0), crc32: z.uint32() })),
});
export type Manifest = z.infer<typeof manifestSchema>;
