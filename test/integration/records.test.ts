import type { SessionDetail } from '../../src/domain/model';
import { expectStorageInvariants } from '../support/storageInvariants';
import { createTestApp, type TestApp } from '../support/testApp';

const UNCHANGED_TEXTS = { site: 'Mill Road 4', meterNumber: 'A1', notes: '', label: '', pointMeterNumber: '' };

let app: TestApp;
let savedTest: SessionDetail;
let ids: string[];

const getRecords = () => app.services.records.store.getState().records;
const editFirstRecord = (changes: Partial<typeof UNCHANGED_TEXTS>) =>
  app.services.records.editRecord(ids[0]!, { ...UNCHANGED_TEXTS, ...changes });
const readSavedTest = async () => (await app.services.records.getSessionDetail(savedTest.session.id))!;

beforeEach(async () => {
  app = await createTestApp();
  await app.connectGauges(2);
  savedTest = await app.runAndSaveTest({ meterNumber: 'A1', photoCount: 2 });
  ids = savedTest.measurements.map(({ id }) => id);
});

test('record numbers count up under one prefix and are not reused after a delete or a restart', async () => {
  const [prefix] = savedTest.measurements[0]!.recordNumber.split('-');
  await app.services.records.deleteRecords(ids);
  await app.restartApp();
  await app.advanceTime(1_000);
  const { measurements } = await app.runAndSaveTest();
  expect(measurements.map(({ recordNumber }) => recordNumber)).toEqual([`${prefix}-0003`, `${prefix}-0004`]);
});

test('an edit keeps the old values, changes no measured value, and ignores fields that are equal once trimmed', async () => {
  await editFirstRecord({ site: ' Mill Road 4 ', meterNumber: '', notes: 'Checked', pointMeterNumber: 'B 2' });
  const { session, measurements, edits } = await readSavedTest();
  expect(session).toEqual({ ...savedTest.session, meterNumber: null, notes: 'Checked' });
  expect(measurements).toEqual([{ ...savedTest.measurements[0], meterNumber: 'B 2' }, savedTest.measurements[1]]);
  expect(edits).toMatchObject([
    { measurementId: null, field: 'meterNumber', oldValue: 'A1', newValue: '' },
    { measurementId: null, field: 'notes', oldValue: '', newValue: 'Checked' },
    { measurementId: ids[0], field: 'meterNumber', newValue: 'B 2', editedAt: app.dependencies.clock.getWallTimeMs() },
  ]);
});

test('the history stays in order when the system time goes back', async () => {
  await editFirstRecord({ notes: 'First' });
  app.dependencies.clock.setWallTimeMs(Date.UTC(2020, 0, 1));
  await editFirstRecord({ notes: '' });
  const { edits } = await readSavedTest();
  expect(edits.map(({ newValue }) => newValue)).toEqual(['First', '']);
  expect(edits[1]!.editedAt).toBeGreaterThan(edits[0]!.editedAt);
});

test('an invalid edit, or one of a deleted record, is refused and changes nothing', async () => {
  await expect(editFirstRecord({ site: ' ' })).rejects.toMatchObject({ code: 'invalidInput' });
  await expect(editFirstRecord({ site: 'New', label: 'x'.repeat(41) })).rejects.toMatchObject({ code: 'invalidInput' });
  expect(await readSavedTest()).toEqual(savedTest);
  await app.services.records.deleteRecords([ids[0]!]);
  await expect(editFirstRecord({ site: 'New' })).rejects.toMatchObject({ code: 'recordNotFound' });
});

test('SQL syntax and any script in user text is stored as text', async () => {
  const site = `'); DROP TABLE sessions; -- ? 東京 👷`;
  await editFirstRecord({ site, meterNumber: '007' });
  expect((await readSavedTest()).session).toMatchObject({ site, meterNumber: '007' });
});

test('photo files and history are deleted with the last record of their Session', async () => {
  await editFirstRecord({ site: 'New', label: 'Flat 1' });
  await app.services.records.deleteRecords([ids[0]!, ids[0]!, 'unknown']);
  expect(app.dependencies.fileStore.files.size).toBe(2);
  expect((await readSavedTest()).edits).toMatchObject([{ field: 'site' }]);
  await app.services.records.deleteRecords([ids[1]!]);
  expect(app.dependencies.fileStore.files.size).toBe(0);
  expect(await readSavedTest()).toBeNull();
  await expectStorageInvariants(app);
});

test('save, edit and delete leave the list as a reload would, and other rows keep their identity', async () => {
  const { records } = app.services;
  expect(records.store.getState()).toEqual({ recordCount: 2, isLoaded: false, records: [] });
  await app.runTest({ site: 'Second' });
  await Promise.all([app.services.session.saveSession(), records.loadRecords(), records.loadRecords()]);
  const [untouchedRecord] = getRecords();
  await app.runAndSaveTest({ site: 'Third' });
  await editFirstRecord({ site: 'First', label: 'Flat 1' });
  await records.deleteRecords([getRecords()[0]!.measurement.id]);

  const incrementalState = records.store.getState();
  expect(getRecords().map(({ session }) => session.site)).toEqual(['Third', 'Second', 'Second', 'First', 'First']);
  expect(getRecords()[1]).toBe(untouchedRecord);
  await records.reloadRecords();
  expect(records.store.getState()).toEqual(incrementalState);
});

test('a list load that is queued directly behind Save lists each record once', async () => {
  await app.runTest();
  app.beforeOperation = (operationName) => {
    if (operationName === 'COMMIT') void app.services.records.loadRecords();
  };
  await app.services.session.saveSession();
  await app.advanceTime(0);
  expect(getRecords()).toHaveLength(4);
  await expectStorageInvariants(app);
});

test('a replacement tablet that draws the prefix of its restored records lengthens it', async () => {
  let uuidCount = 0;
  const createUuid = () => `00000000-0000-4000-8000-${String(uuidCount++).padStart(12, '0')}`;
  const [oldApp, newApp] = [await createTestApp({ createUuid }), await createTestApp({ createUuid })];
  await oldApp.connectGauges(1);
  await oldApp.runAndSaveTest();
  await oldApp.services.backup.createBackup('directory');
  newApp.dependencies.fileTransfer.fileToImport = oldApp.dependencies.fileTransfer.sentFiles[0]!.bytes;
  await newApp.services.backup.restoreBackup(async () => true);
  await newApp.connectGauges(1);
  await newApp.runAndSaveTest();
  expect(await newApp.executeSql('SELECT recordNumber FROM measurements ORDER BY rowid')).toEqual([
    { recordNumber: 'CCCC-0001' },
    { recordNumber: 'CCCCC-0001' },
  ]);
});
