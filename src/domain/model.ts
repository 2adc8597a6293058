/** The stored entities. Pressures are integer pascals, and `…At` fields are UTC epoch milliseconds. */

export const PRESSURE_UNITS = ['kPa', 'MPa', 'bar', 'mbar', 'psi'] as const;
export type PressureUnit = (typeof PRESSURE_UNITS)[number];

export const VERDICTS = ['pass', 'fail', 'incomplete'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const INCOMPLETE_REASONS = ['stopped', 'linkLost', 'pressureRecovered', 'interrupted'] as const;
export type IncompleteReason = (typeof INCOMPLETE_REASONS)[number];

export const FINAL_STATES = ['done', 'aborted', 'linkLost'] as const;
type FinalState = (typeof FINAL_STATES)[number];
export type MeasurementState = 'stabilizing' | 'holding' | FinalState;

export const PAPER_WIDTHS_MM = [58, 80] as const;
export type PaperWidthMm = (typeof PAPER_WIDTHS_MM)[number];

/** A calendar day as `YYYY-MM-DD`. */
export type IsoDate = string;

export type GeoLocation = { latitude: number; longitude: number; accuracyMeters: number | null };

export type TestParameters = { targetPa: number; holdMinutes: number; allowedDropPa: number };

export type Preset = TestParameters & { id: string; name: string };

/** Who performed a test. An unset field is the empty string. */
export type Letterhead = { companyName: string; contactLine: string; technicianName: string };

export type Settings = Letterhead & {
  unit: PressureUnit;
  defaultHoldMinutes: number;
  defaultAllowedDropPa: number;
  paperWidthMm: PaperWidthMm;
  areAlertsMuted: boolean;
};

export type Printer = { id: string; name: string };

/** What a scan reveals about a gauge. */
export type GaugeDescriptor = {
  /** The BLE peripheral id, unchanged. */
  id: string;
  modelName: string;
  /** The advertised serial, or a fallback derived from `id` when `isSerialReported` is false. */
  serial: string;
  isSerialReported: boolean;
  resolutionPa: number;
};

/** What the user enters about a gauge. It survives Forget and is part of the backup. */
export type GaugeDetails = {
  /** Replaces the fallback serial of a gauge that reports none. */
  labelSerial: string | null;
  fullScalePa: number;
  calibrationDueDate: IsoDate | null;
};

export type Gauge = GaugeDescriptor &
  GaugeDetails & {
    /** 1 to 5, or null after Forget. */
    slot: number | null;
    lastSeenAt: number | null;
    batteryPercent: number | null;
  };

/** One test: the fields that its one to five Measurements share. */
export type Session = TestParameters &
  Letterhead & {
    id: string;
    startedAt: number;
    endedAt: number | null;
    /** Local time minus UTC at `startedAt`. Records show and filter by this local time. */
    utcOffsetMinutes: number;
    site: string;
    meterNumber: string | null;
    presetName: string | null;
    /** The number of points tested. Deleting a record does not lower it, so a report can disclose the deletion. */
    pointCount: number;
    location: GeoLocation | null;
    notes: string;
  };

/** One pipe of a Session, with a copy of the gauge data as it was at Start. */
export type Point = {
  slot: number;
  gaugeId: string;
  gaugeSerial: string;
  resolutionPa: number;
  calibrationDueDate: IsoDate | null;
  label: string | null;
  /** Overrides the Session's meter number. */
  meterNumber: string | null;
};

/** What the measurement reducer concluded. A value that does not exist is null, never 0. */
export type MeasurementOutcome = {
  state: FinalState;
  verdict: Verdict;
  incompleteReason: IncompleteReason | null;
  startPa: number | null;
  endPa: number | null;
  dropPa: number | null;
  /** Time from the hold start to the reading that gave `endPa`. Null without a hold. */
  endOffsetMs: number | null;
  noisePa: number;
  restartCount: number;
  totalGapMs: number;
  startTemperatureCelsius: number | null;
  endTemperatureCelsius: number | null;
};

/** The stored record. */
export type Measurement = Point &
  MeasurementOutcome & { id: string; sessionId: string; recordNumber: string; measuredAt: number };

/** `offsetMs` counts from the hold start. */
export type Sample = readonly [offsetMs: number, pressurePa: number];

export type MeasurementWithSamples = Measurement & { samples: readonly Sample[] };

export type Photo = {
  id: string;
  sessionId: string;
  /** A FileStore path, relative because iOS moves the app directory on update. */
  path: string;
  takenAt: number;
  sizeBytes: number;
};

export const EDITABLE_FIELDS = ['site', 'meterNumber', 'notes', 'label'] as const;
export type EditableField = (typeof EDITABLE_FIELDS)[number];

/** One change to a text field after Save. An unset value is the empty string. */
export type Edit = {
  id: string;
  sessionId: string;
  /** Null for a field of the Session; set for a point's label or own meter number. */
  measurementId: string | null;
  field: EditableField;
  oldValue: string;
  newValue: string;
  editedAt: number;
  utcOffsetMinutes: number;
};

/** A row of the Records list. It carries no samples. */
export type RecordSummary = { session: Session; measurement: Measurement };

/** A saved test in full. `measurements` is ordered by slot; `photos` and `edits` are oldest first. */
export type SessionDetail = {
  session: Session;
  measurements: MeasurementWithSamples[];
  photos: Photo[];
  edits: Edit[];
};
