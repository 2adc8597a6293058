import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { SLOTS } from '../src/domain/limits';
import type { MeasurementWithSamples, Photo, Session } from '../src/domain/model';
import type { Clock } from '../src/ports/Clock';
import { PHOTO_DIRECTORY, type FileStore } from '../src/ports/FileStore';
import type { Database } from '../src/storage/database';
import { assignRecordNumbers } from '../src/storage/recordNumbers';
import { insertSessionDetail } from '../src/storage/recordRepository';
import { FAKE_GAUGE_DESCRIPTORS } from './fakes/FakeGaugeSource';
import { SCENARIO_COUNT, simulateCurve, type RandomIntegerSource, type SampleCurve } from './sampleCurves';

export type SampleOptions = {
  recordCount: number;
  /** Determines every value, ids included: one database cannot take the same seed twice. Default 1. */
  seed?: number;
  /** Default 1. */
  holdMinutes?: number;
  /** A test has 1 to `maxPointsPerTest` records. Default 5. */
  maxPointsPerTest?: number;
  /** Default 0. */
  photosPerTest?: number;
  /** The content of every photo file. Default: no bytes. */
  photoBytes?: Uint8Array;
  /** The records are spread evenly over this many days, ending yesterday. Default: 4 records a day. */
  dayCount?: number;
};

type SampleDependencies = {
  clock: Clock;
  database: Database;
  fileStore: Pick<FileStore, 'writeFile'>;
  onProgress?: (fraction: number) => Promise<void>;
};
type SampleTest = { session: Session; measurements: Omit<MeasurementWithSamples, 'recordNumber'>[]; photos: Photo[] };

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const WORKDAY = { startMinute: 7 * 60, minuteCount: 9 * 60 };
/** Hold minutes simulated per parameter set, after which curves repeat. It bounds the time for 600 one-hour records. */
const SIMULATED_MINUTE_COUNT = 60 * SCENARIO_COUNT;

const STREETS = ['Mill Lane', 'Harbour Road', 'Station Street', 'Orchard Close', "Rue de l'Église", 'Mühlenstraße'];
const PREMISES = ['Flat 2', 'Flat 10', 'boiler room', 'bakery', 'primary school', 'Block C'];
const POINT_LABELS = ['Cold water', 'Hot water', 'Heating flow', 'Heating return', 'Riser'];
const NOTES = ['', '', 'Tested before the screed was laid.', 'New stop valve fitted.', 'Caretaker present.'];
const PRESSURE_SETS = [
  { targetPa: 500_000, allowedDropPa: 5_000 },
  { targetPa: 300_000, allowedDropPa: 3_000 },
  { targetPa: 750_000, allowedDropPa: 10_000 },
];

/** Yields one test at a time, oldest first. */
function* generateTests(
  clock: Clock,
  options: SampleOptions,
  getRandomInteger: RandomIntegerSource,
): Generator<SampleTest> {
  const { recordCount, holdMinutes = 1, maxPointsPerTest = SLOTS.length, photosPerTest = 0 } = options;
  const { dayCount = Math.ceil(recordCount / 4) } = options;
  const pickItem = <Item>(items: readonly Item[]): Item => items[getRandomInteger(0, items.length - 1)]!;
  const utcOffsetMinutes = clock.getUtcOffsetMinutes();
  const utcOffsetMs = utcOffsetMinutes * MINUTE_MS;
  const todayStartedAt = Math.floor((clock.getWallTimeMs() + utcOffsetMs) / DAY_MS) * DAY_MS - utcOffsetMs;
  const curves = new Map<string, SampleCurve>();

  function getCurve(pressures: (typeof PRESSURE_SETS)[number], recordIndex: number): SampleCurve {
    const curveIndex = recordIndex % Math.ceil(SIMULATED_MINUTE_COUNT / holdMinutes);
    const key = `${pressures.targetPa}/${curveIndex}`;
    if (!curves.has(key)) curves.set(key, simulateCurve({ ...pressures, holdMinutes }, curveIndex, getRandomInteger));
    return curves.get(key)!;
  }

  function buildTest(firstRecordIndex: number, pointCount: number, startedAt: number): SampleTest {
    const sessionId = createSeededUuid(getRandomInteger);
    const pressures = pickItem(PRESSURE_SETS);
    const measurements = FAKE_GAUGE_DESCRIPTORS.slice(0, pointCount).map((gauge, slotIndex) => {
      const { outcome, samples, durationMs } = getCurve(pressures, firstRecordIndex + slotIndex);
      return {
        ...outcome,
        samples,
        id: createSeededUuid(getRandomInteger),
        sessionId,
        measuredAt: startedAt + durationMs,
        slot: slotIndex + 1,
        gaugeId: gauge.id,
        gaugeSerial: gauge.serial,
        resolutionPa: gauge.resolutionPa,
        calibrationDueDate: null,
        label: pointCount > 1 ? POINT_LABELS[slotIndex]! : null,
        meterNumber: null,
      };
    });
    const endedAt = Math.max(...measurements.map(({ measuredAt }) => measuredAt));
    const session: Session = {
      ...pressures,
      id: sessionId,
      holdMinutes,
      startedAt,
      endedAt,
      utcOffsetMinutes,
      site: `${getRandomInteger(1, 120)} ${pickItem(STREETS)}, ${pickItem(PREMISES)}`,
      meterNumber: pickItem([null, `A${getRandomInteger(1e6, 1e7 - 1)}`, String(getRandomInteger(1e9, 2e9))]),
      presetName: null,
      pointCount,
      location: {
        latitude: getRandomInteger(51_950_000, 52_050_000) / 1e6,
        longitude: getRandomInteger(4_300_000, 4_400_000) / 1e6,
        accuracyMeters: getRandomInteger(4, 25),
      },
      notes: pickItem(NOTES),
      companyName: '',
      contactLine: '',
      technicianName: '',
    };
    const photos = Array.from({ length: photosPerTest }, () => {
      const id = createSeededUuid(getRandomInteger);
      const sizeBytes = options.photoBytes?.length ?? 0;
      return { id, sessionId, path: `${PHOTO_DIRECTORY}/${id}.jpg`, takenAt: endedAt, sizeBytes };
    });
    return { session, measurements, photos };
  }

  for (let recordIndex = 0; recordIndex < recordCount;) {
    const dayPosition = (recordIndex * dayCount) / recordCount;
    const dayIndex = Math.floor(dayPosition);
    const nextDayRecordIndex = Math.ceil(((dayIndex + 1) * recordCount) / dayCount);
    const pointCount = Math.min(getRandomInteger(1, maxPointsPerTest), nextDayRecordIndex - recordIndex);
    const startMinute =
      WORKDAY.startMinute + Math.floor((dayPosition % 1) * WORKDAY.minuteCount) + getRandomInteger(0, 30);
    yield buildTest(recordIndex, pointCount, todayStartedAt - (dayCount - dayIndex) * DAY_MS + startMinute * MINUTE_MS);
    recordIndex += pointCount;
  }
}

function createSeededUuid(getRandomInteger: RandomIntegerSource): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getRandomInteger(0, 15).toString(16));
}

/**
 * Inserts generated tests into a migrated database, one transaction each. Running services see them after
 * `records.reloadRecords()`. Rejects with code `storageFull` at the record cap.
 */
export async function insertSampleRecords(
  { clock, database, fileStore, onProgress }: SampleDependencies,
  options: SampleOptions,
): Promise<void> {
  const generator = mersenne(options.seed ?? 1);
  const getRandomInteger: RandomIntegerSource = (min, max) => uniformInt(generator, min, max);
  const createUuid = (): string => createSeededUuid(getRandomInteger);
  let insertedCount = 0;
  for (const test of generateTests(clock, options, getRandomInteger)) {
    await onProgress?.(insertedCount / options.recordCount);
    insertedCount += test.measurements.length;
    await Promise.all(test.photos.map(({ path }) => fileStore.writeFile(path, options.photoBytes ?? new Uint8Array())));
    await database.runTransaction(async (transaction) => {
      const measurements = await assignRecordNumbers(transaction, test.measurements, createUuid);
      await insertSessionDetail(transaction, { ...test, measurements, edits: [] });
    });
  }
}
