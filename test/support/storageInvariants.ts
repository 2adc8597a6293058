import { MAX_RECORD_COUNT } from '../../src/domain/limits';
import type { TestApp } from './testApp';

async function readReferencedPaths(app: TestApp) {
  const photos = [...(await app.executeSql('SELECT path FROM photos')), ...app.getSessionState().photos];
  return photos.map((photo) => String(photo.path));
}

/** What must hold whenever no operation is pending, whatever failed before. */
export async function expectStorageInvariants(app: TestApp) {
  const { recordCount, isLoaded, records } = app.services.records.store.getState();
  const rows = await app.executeSql('SELECT id, sessionId, recordNumber FROM measurements');
  const storedIds = rows.map((row) => row.id).sort();
  expect({
    recordCount,
    distinctRecordNumberCount: new Set(rows.map((row) => row.recordNumber)).size,
    isWithinCap: rows.length <= MAX_RECORD_COUNT,
    listedIds: isLoaded ? records.map(({ measurement }) => measurement.id).sort() : storedIds,
    danglingRows: await app.executeSql('PRAGMA foreign_key_check'),
    sessionsWithoutRecords: await app.executeSql('SELECT id FROM sessions EXCEPT SELECT sessionId FROM measurements'),
    recordsWithoutSamples: await app.executeSql('SELECT id FROM measurements EXCEPT SELECT measurementId FROM samples'),
    missingPhotoPaths: (await readReferencedPaths(app)).filter((path) => !app.dependencies.fileStore.files.has(path)),
    isOpenTestAlsoSaved: rows.some((row) => row.sessionId === app.getSessionState().session?.id),
  }).toEqual({
    recordCount: rows.length,
    distinctRecordNumberCount: rows.length,
    isWithinCap: true,
    listedIds: storedIds,
    danglingRows: [],
    sessionsWithoutRecords: [],
    recordsWithoutSamples: [],
    missingPhotoPaths: [],
    isOpenTestAlsoSaved: false,
  });
}

/** Holds once the start-up cleanup has run, which is within a second of a restart. */
export async function expectNoOrphanedFiles(app: TestApp) {
  expect([...app.dependencies.fileStore.files.keys()].sort()).toEqual((await readReferencedPaths(app)).sort());
}
