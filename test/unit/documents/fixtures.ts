import * as fc from 'fast-check';
import type { Edit, MeasurementWithSamples, Sample, Session, SessionDetail } from '../../../src/domain/model';

const STARTED_AT = Date.UTC(2027, 0, 7, 13, 5);
const HOLD_MS = 600_000;

/** Any Unicode, weighted towards what a printer, a page, a spreadsheet or a file system treats specially. */
export const userTextArbitrary = fc.string({
  size: 'max',
  maxLength: 60,
  unit: fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.string({ unit: 'binary-ascii', maxLength: 3 }),
    fc.constantFrom('←@', '↔V', '►', '§', '⌂', '\x1b@', '\x1dv0', '\r\n', '\t', '\u00a0', 'e\u0301', 'x\u0301', '東京'),
    fc.constantFrom('<b>', '"', '=', '＝', ';', ',', '-', '../', '👨‍👩‍👧', 'Ж', 'é'),
    { arbitrary: fc.constantFrom(' ', 'valve ', 'Kaltwasserleitung'), weight: 6 },
  ),
});

function buildSamples(getPressurePa: (holdShare: number) => number): Sample[] {
  return Array.from({ length: HOLD_MS / 1000 - 1 }, (_, index) => {
    const offsetMs = (index + 1) * 1000;
    return [offsetMs, Math.round(getPressurePa(offsetMs / HOLD_MS) / 100) * 100];
  });
}

/** A passed ten-minute test with every optional field set. */
export function buildRecord(
  sessionChanges: Partial<Session> = {},
  measurementChanges: Partial<MeasurementWithSamples> = {},
) {
  const slot = measurementChanges.slot ?? 1;
  const session: Session = {
    id: 'session-1',
    startedAt: STARTED_AT,
    endedAt: STARTED_AT + HOLD_MS + 4_000,
    utcOffsetMinutes: 60,
    site: 'Mill Road 4',
    meterNumber: 'A1234567',
    presetName: 'Water, 10 min',
    pointCount: 1,
    location: { latitude: -33.86882, longitude: 151.20929, accuracyMeters: 8 },
    notes: 'Valve replaced.',
    targetPa: 500_000,
    holdMinutes: 10,
    allowedDropPa: 5_000,
    companyName: 'Example Plumbing Ltd',
    contactLine: 'office@example.com',
    technicianName: 'Crew 2',
    ...sessionChanges,
  };
  const measurement: MeasurementWithSamples = {
    id: `measurement-${slot}`,
    sessionId: session.id,
    recordNumber: `KTRW-004${slot}`,
    measuredAt: session.startedAt + HOLD_MS + 4_000,
    slot,
    gaugeId: `gauge-${slot}`,
    gaugeSerial: `WM001234${4 + slot}`,
    resolutionPa: 100,
    calibrationDueDate: '2027-06-30',
    label: 'Flat 2, hot water',
    meterNumber: null,
    state: 'done',
    verdict: 'pass',
    incompleteReason: null,
    startPa: 500_000,
    endPa: 497_000,
    dropPa: 3_000,
    endOffsetMs: HOLD_MS,
    noisePa: 100,
    restartCount: 0,
    totalGapMs: 0,
    startTemperatureCelsius: 21.5,
    endTemperatureCelsius: 21,
    samples: buildSamples((holdShare) => 500_000 - 3_000 * Math.sqrt(holdShare)),
    ...measurementChanges,
  };
  return { session, measurement };
}

export function buildDetail(...changes: Parameters<typeof buildRecord>): SessionDetail {
  const { session, measurement } = buildRecord(...changes);
  return { session, measurements: [measurement], photos: [], edits: [] };
}

export const OUTCOME_WITHOUT_HOLD: Partial<MeasurementWithSamples> = {
  state: 'aborted',
  verdict: 'incomplete',
  incompleteReason: 'stopped',
  startPa: null,
  endPa: 12_000,
  dropPa: null,
  endOffsetMs: null,
  startTemperatureCelsius: null,
  endTemperatureCelsius: null,
  samples: [],
};

export function buildEdit(changes: Partial<Edit>): Edit {
  return {
    id: 'edit-1',
    sessionId: 'session-1',
    measurementId: null,
    field: 'site',
    oldValue: '',
    newValue: '',
    editedAt: Date.UTC(2027, 6, 1, 8),
    utcOffsetMinutes: 120,
    ...changes,
  };
}

/** Five photos, two edits and five points: a pass, a fail, a gap, a rise below target, and a stop before the hold. */
export function buildFivePointDetail(sessionChanges: Partial<Session> = {}): SessionDetail {
  const pointChanges: Partial<MeasurementWithSamples>[] = [
    {},
    {
      label: 'Flat 2, cold water',
      meterNumber: '1EBZ0100507409',
      calibrationDueDate: '2026-12-31',
      verdict: 'fail',
      endPa: 487_600,
      dropPa: 12_400,
      samples: buildSamples((holdShare) => 500_000 - 12_400 * holdShare),
    },
    {
      label: 'Riser',
      totalGapMs: 60_000,
      restartCount: 1,
      samples: buildRecord().measurement.samples.filter(([offsetMs]) => offsetMs <= 200_000 || offsetMs >= 260_000),
    },
    {
      label: 'Boiler room',
      startPa: 400_000,
      endPa: 401_200,
      dropPa: -1_200,
      samples: buildSamples((holdShare) => 400_000 + 1_200 * holdShare),
    },
    { label: null, calibrationDueDate: null, ...OUTCOME_WITHOUT_HOLD },
  ];
  const { session } = buildRecord({ pointCount: 5, ...sessionChanges });
  return {
    session,
    measurements: pointChanges.map((changes, index) => buildRecord({}, { slot: index + 1, ...changes }).measurement),
    photos: [1, 2, 3, 4, 5].map((number) => ({
      id: `photo-${number}`,
      sessionId: session.id,
      path: `photos/${number}.jpg`,
      takenAt: STARTED_AT + HOLD_MS + number * 60_000,
      sizeBytes: 1,
    })),
    edits: [
      buildEdit({ oldValue: 'Mil Road', newValue: session.site }),
      buildEdit({ id: 'edit-2', measurementId: 'measurement-2', field: 'meterNumber', newValue: '1EBZ0100507409' }),
    ],
  };
}
