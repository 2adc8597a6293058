import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fillRecords } from '../../support/sampleTests';
import { createTestApp } from '../../support/testApp';
import {
  backUpApp,
  cancelAtEveryStep,
  createRestoredApp,
  createSourceBackup,
  editRecord,
  listRecordIds,
  readAppData,
  restoreFile,
  type SourceBackup,
} from './backupScenarios';
import { unzipFiles, zipFiles, type ZipFile } from './zipFiles';

let source: SourceBackup;
let recordIds: string[];

beforeAll(async () => {
  source = await createSourceBackup();
  recordIds = listRecordIds(source.olderTest, source.newerTest);
});

test('an empty tablet gets every field, sample, edit, photo, setting, preset and gauge detail', async () => {
  const app = await createTestApp();
  expect(await restoreFile(app, source.bytes)).toEqual({
    addedRecordCount: 3,
    updatedRecordCount: 0,
    unchangedRecordCount: 0,
    areSettingsReplaced: true,
  });
  expect(await readAppData(app)).toEqual(source.data);
  expect(source.data.tests.flatMap(({ measurements }) => measurements.map(({ verdict }) => verdict))).toEqual([
    'incomplete',
    'pass',
    'fail',
  ]);
  expect(app.services.gauges.store.getState().slots).toEqual(Array(5).fill(null));
  expect(await app.services.backup.countRecordsWithoutBackup(recordIds)).toBe(0);
});

test('the committed backup of format version 1 restores whole', async () => {
  const readFixture = (name: string) => readFileSync(join(__dirname, '../../fixtures/backup', name));
  const app = await createRestoredApp(readFixture('format-1.zip'));
  expect(await readAppData(app)).toMatchObject(JSON.parse(readFixture('format-1.expected.json').toString()));
});

test('a replacement tablet keeps its own slots and record number prefix', async () => {
  const app = await createTestApp();
  await app.connectGauges(1);
  await restoreFile(app, source.bytes);
  expect(app.services.gauges.store.getState().slots[0]!.gauge).toMatchObject({
    slot: 1,
    fullScalePa: 2_000_000,
    calibrationDueDate: '2027-06-30',
  });
  const { recordNumber } = (await app.runAndSaveTest()).measurements[0]!;
  expect(recordNumber).toMatch(/-0001$/);
  expect(recordNumber).not.toBe(source.olderTest.measurements[0]!.recordNumber);
});

test('a second restore duplicates nothing and asks nothing', async () => {
  const app = await createRestoredApp(source.bytes);
  const confirmSettingsReplacement = jest.fn();
  expect(await restoreFile(app, source.bytes, confirmSettingsReplacement)).toMatchObject({
    addedRecordCount: 0,
    unchangedRecordCount: 3,
  });
  expect(confirmSettingsReplacement).not.toHaveBeenCalled();
  expect(await readAppData(app)).toEqual(source.data);
});

test('declining the settings keeps them and a preset of the same name, and still restores the rest', async () => {
  const app = await createTestApp();
  await app.services.settings.savePreset('WATER', { targetPa: 1, holdMinutes: 1, allowedDropPa: 1 });
  const localState = app.services.settings.store.getState();
  expect(await restoreFile(app, source.bytes, async () => false)).toMatchObject({ areSettingsReplaced: false });
  expect(await readAppData(app)).toEqual({ ...source.data, ...localState });
});

test('two tablets that exchange backups keep the later edit of each field and both histories', async () => {
  const [firstApp, secondApp] = [await createRestoredApp(source.bytes), await createRestoredApp(source.bytes)];
  await firstApp.advanceTime(3_600_000);
  await editRecord(firstApp, recordIds[0]!, { site: 'Earlier site', label: 'First label' });
  await secondApp.advanceTime(7_200_000);
  await editRecord(secondApp, recordIds[0]!, { site: 'Later site', meterNumber: '' });
  const [firstBytes, secondBytes] = [await backUpApp(firstApp), await backUpApp(secondApp)];

  expect(await restoreFile(firstApp, secondBytes)).toMatchObject({ updatedRecordCount: 2, unchangedRecordCount: 1 });
  await restoreFile(secondApp, firstBytes);
  await restoreFile(secondApp, source.bytes);
  const tests = await firstApp.readSavedTests();
  expect(await secondApp.readSavedTests()).toEqual(tests);
  expect(tests[1]).toMatchObject({
    session: { site: 'Later site', meterNumber: null },
    measurements: [{ label: 'First label' }, { label: 'Flat 2' }],
  });
  expect(tests[1]!.edits.map(({ newValue }) => newValue)).toEqual([
    'Valve replaced',
    'Flat 2',
    'Earlier site',
    'First label',
    'Later site',
    '',
  ]);
  expect(await firstApp.services.backup.countRecordsWithoutBackup(recordIds)).toBe(2);
});

test('a deleted point returns to its Session, whose later edit stays', async () => {
  const app = await createRestoredApp(source.bytes);
  await app.services.records.deleteRecords([recordIds[1]!]);
  await editRecord(app, recordIds[0]!, { notes: 'Later' });
  expect(await restoreFile(app, source.bytes)).toMatchObject({ addedRecordCount: 1, unchangedRecordCount: 2 });
  const { session, edits } = source.olderTest;
  expect((await app.readSavedTests())[1]).toMatchObject({
    ...source.olderTest,
    session: { ...session, notes: 'Later' },
    edits: [...edits, { newValue: 'Later' }],
  });
});

test('a photo whose file was lost comes back', async () => {
  const app = await createRestoredApp(source.bytes);
  app.dependencies.fileStore.files.delete(source.olderTest.photos[0]!.path);
  await restoreFile(app, source.bytes);
  const { tests, files } = await readAppData(app);
  expect(tests[1]!.photos.map(({ path }) => files[path])).toEqual(
    source.olderTest.photos.map(({ path }) => source.data.files[path]),
  );
});

test('a file already at the path of a restored photo is not overwritten', async () => {
  const app = await createTestApp();
  await app.advanceTime(1_000);
  const { path } = source.newerTest.photos[0]!;
  app.dependencies.fileStore.files.set(path, Uint8Array.of(0));
  await restoreFile(app, source.bytes);
  const { tests, files } = await readAppData(app);
  expect([files[path], files[tests[0]!.photos[0]!.path]]).toEqual(['AA==', source.data.files[path]]);
});

test('a test deleted during the restore is not brought back without its photos', async () => {
  const app = await createRestoredApp(source.bytes);
  await app.services.settings.updateSettings({ unit: 'bar' });
  const deleteTest = () => app.services.records.deleteRecords([recordIds[2]!]).then(() => true);
  await expect(restoreFile(app, source.bytes, deleteTest)).rejects.toMatchObject({ code: 'recordsChanged' });
  expect(await app.executeSql('SELECT id FROM sessions')).toEqual([{ id: source.olderTest.session.id }]);
});

test('past the cap it says how many records must go, and succeeds once they have', async () => {
  const app = await createTestApp();
  await fillRecords(app, source.olderTest, 599);
  await expect(restoreFile(app, source.bytes)).rejects.toMatchObject({
    code: 'storageFull',
    userMessage: expect.stringMatching(/adds 3 records.* delete 2 records/),
  });
  expect(app.dependencies.fileStore.files.size).toBe(0);
  const { records } = app.services;
  await records.deleteRecords(
    records.store
      .getState()
      .records.slice(0, 2)
      .map(({ measurement }) => measurement.id),
  );
  await restoreFile(app, source.bytes);
  expect(records.store.getState().recordCount).toBe(600);
  expect(await restoreFile(app, source.bytes)).toMatchObject({ unchangedRecordCount: 3 });
});

test.each(['getAvailableBytes', 'importFile'])(
  'a disk that is full at %s is reported before any photo is written',
  async (operationName) => {
    const app = await createTestApp();
    const operationNames: string[] = [];
    app.beforeOperation = (name) => {
      operationNames.push(name);
      if (name === operationName) app.dependencies.fileStore.availableBytes = 20_001_000;
    };
    await expect(restoreFile(app, source.bytes)).rejects.toMatchObject({ code: 'diskFull' });
    expect(operationNames).not.toContain('writeFile');
  },
);

test('cancelling at any step changes nothing', async () => {
  const app = await createTestApp();
  const emptyData = await readAppData(app);
  expect(await app.services.backup.restoreBackup(async () => true)).toBeNull();
  const labels = await cancelAtEveryStep(
    app,
    () => restoreFile(app, source.bytes),
    async () => {
      await Promise.all([app.services.records.reloadRecords(), app.services.settings.reloadSettings()]);
      expect(await readAppData(app)).toEqual(emptyData);
    },
  );
  expect(labels).toEqual(['Opening the backup', 'Checking the backup', 'Restoring photos', 'Restoring records']);
  expect(await readAppData(app)).toEqual(source.data);
});

const createExtraFile = (name: string, text = 'extra') => ({ name, bytes: Buffer.from(text) });

test.each<[string, (files: ReturnType<typeof unzipFiles>) => ZipFile[]]>([
  ['in another order', (files) => files.reverse()],
  [
    'with a wrapping directory, metadata entries and NFD names, as by macOS',
    (files) => [
      createExtraFile('Prüfung 2027/'.normalize('NFD'), ''),
      ...[...files, createExtraFile('.DS_Store'), createExtraFile('data/sessions/.DS_Store')].flatMap(
        ({ name, bytes }) => [
          { name: `Prüfung 2027/${name}`.normalize('NFD'), bytes },
          createExtraFile(`__MACOSX/Prüfung 2027/${name.replace(/[^/]+$/, '._$&')}`.normalize('NFD')),
        ],
      ),
    ],
  ],
  [
    'with backslashes and names in a legacy code page, as by Windows',
    (files) =>
      [createExtraFile('photos/', ''), createExtraFile('photos/Thumbs.db'), ...files].map(({ name, bytes }) => ({
        name: Buffer.from(`Büro/backup/${name}`.replaceAll('/', '\\'), 'latin1'),
        bytes,
      })),
  ],
  ['with a ./ prefix, as by tar', (files) => files.map(({ name, bytes }) => ({ name: `./${name}`, bytes }))],
  ['beside the manifest of another program', (files) => [createExtraFile('web/manifest.json', '{}'), ...files]],
])('a backup zipped again %s restores', async (_description, transformFiles) => {
  const app = await createRestoredApp(zipFiles(transformFiles(unzipFiles(source.bytes))));
  expect(await readAppData(app)).toEqual(source.data);
});
