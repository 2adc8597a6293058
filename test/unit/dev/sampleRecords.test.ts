import initSqlJs from 'sql.js';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';
import { insertSampleRecords, type SampleOptions } from '../../../dev/sampleRecords';
import { createSqlJsExecutor } from '../../../dev/sqlJsExecutor';
import { getLocalDate } from '../../../src/domain/localDate';
import { VERDICTS } from '../../../src/domain/model';
import { PHOTO_DIRECTORY } from '../../../src/ports/FileStore';
import { initializeDatabase } from '../../../src/storage/initializeDatabase';
import { readPhotoPaths, readRecordSummaries } from '../../../src/storage/recordRepository';

async function generateRecords(options: SampleOptions) {
  const database = await initializeDatabase(createSqlJsExecutor(new (await initSqlJs()).Database()));
  const fileStore = new MemoryFileStore();
  await insertSampleRecords({ clock: new FakeClock(), database, fileStore }, options);
  return { database, fileStore, records: await database.runRead(readRecordSummaries) };
}

test('the records cover the requested days and every verdict, and each photo has its file', async () => {
  const { database, fileStore, records } = await generateRecords({ recordCount: 10, dayCount: 3, photosPerTest: 2 });
  const dates = records.map(({ measurement, session }) =>
    getLocalDate(measurement.measuredAt, session.utcOffsetMinutes),
  );
  const photoPaths = await database.runRead(readPhotoPaths);
  expect(records).toHaveLength(10);
  expect(new Set(dates).size).toBe(3);
  expect(new Set(records.map(({ measurement }) => measurement.verdict))).toEqual(new Set(VERDICTS));
  expect(photoPaths).toHaveLength(2 * new Set(records.map(({ session }) => session.id)).size);
  expect((await fileStore.listFiles(PHOTO_DIRECTORY)).sort()).toEqual(photoPaths.sort());
});

test('the seed determines the records', async () => {
  const [first, repeated, other] = await Promise.all(
    [7, 7, 8].map((seed) => generateRecords({ recordCount: 6, seed })),
  );
  expect(repeated!.records).toEqual(first!.records);
  expect(other!.records).not.toEqual(first!.records);
});
