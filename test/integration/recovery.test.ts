import { createMemoryDependencies } from '../../dev/fakes/createMemoryDependencies';
import { getSamples } from '../../src/domain/measurement/progress';
import { createDeferred } from '../support/deferred';
import { expectNoOrphanedFiles } from '../support/storageInvariants';
import { createTestApp, type TestApp } from '../support/testApp';

let app: TestApp;
const getOutcomes = () => app.getSessionState().points.map(({ progress }) => progress.outcome);

function failAllWrites() {
  app.beforeOperation = (operationName) => {
    if (operationName === 'COMMIT') throw new Error('disk I/O error');
  };
}

beforeEach(async () => {
  app = await createTestApp();
  await app.connectGauges(3);
});

describe('the journal', () => {
  test('a crash keeps the verdicts reached by a reading or a tick, and interrupts the running point', async () => {
    app.updateGauge(3, { pressurePa: 0 });
    await app.startTest();
    await app.advanceTime(30_000);
    app.updateGauge(2, { isSilent: true });
    app.updateGauge(3, { pressurePa: 500_000 });
    await app.advanceTime(35_000);
    const [passOutcome, linkLostOutcome] = getOutcomes();
    const shownSamples = getSamples(app.getSessionState().points[2]!.progress);

    await app.restartApp();
    expect(app.getSessionState()).toMatchObject({ phase: 'finished', isRecovered: true });
    expect(getOutcomes()).toMatchObject([
      { verdict: 'pass' },
      { incompleteReason: 'linkLost' },
      { incompleteReason: 'interrupted' },
    ]);
    expect(getOutcomes().slice(0, 2)).toEqual([passOutcome, linkLostOutcome]);
    expect(getSamples(app.getSessionState().points[2]!.progress).length).toBeGreaterThan(shownSamples.length - 5);
  });

  test('a test that only a tick finished is not reported as interrupted', async () => {
    await app.startTest({ slots: [1] });
    await app.advanceTime(30_000);
    app.updateGauge(1, { isSilent: true });
    await app.finishTest();
    await app.restartApp();
    expect(getOutcomes()).toMatchObject([{ incompleteReason: 'linkLost' }]);
  });

  test('Result returns with its photos and notes after every restart, until Save', async () => {
    await app.runTest();
    await app.services.session.addPhoto('camera');
    await app.restartApp();
    app.services.session.updateNotes('Joint resealed ');
    await app.advanceTime(1_000);
    const { session, photos, points } = app.getSessionState();
    await app.restartApp();
    expect(app.getSessionState()).toMatchObject({ session, photos, points });

    await app.services.session.saveSession();
    await app.restartApp();
    expect(app.getSessionState().phase).toBe('idle');
    expect(await app.readSavedTests()).toMatchObject([{ session: { notes: 'Joint resealed' }, photos: [photos[0]] }]);
    expect(await app.executeSql('SELECT * FROM journal')).toEqual([]);
  });

  test('writes that fail from Start on show a warning, never stop the test, and catch up', async () => {
    failAllWrites();
    await app.runTest();
    const { points, storageWarning } = app.getSessionState();
    expect(storageWarning).toMatch(/cannot write/);
    app.beforeOperation = null;
    await app.advanceTime(2_000);
    expect(app.getSessionState().storageWarning).toBeNull();
    await app.restartApp();
    expect(app.getSessionState().points).toEqual(points);
    expect(app.services.setup.store.getState().lastDraft).not.toBeNull();
  });

  test('a photo removed while writes fail keeps its file, because the stored header still refers to it', async () => {
    await app.runTest();
    await app.services.session.addPhoto('camera');
    const { photos } = app.getSessionState();
    failAllWrites();
    await app.services.session.removePhoto(photos[0]!.id);
    await app.restartApp();
    expect(app.getSessionState().photos).toEqual(photos);
    expect(app.dependencies.fileStore.files.has(photos[0]!.path)).toBe(true);
  });

  test('a database that SQLite reports as full has its own messages, and Save succeeds once there is room', async () => {
    const [{ page_count: pageCount }] = await app.executeSql('PRAGMA page_count');
    await app.executeSql(`PRAGMA max_page_count = ${pageCount}`);
    await app.runTest({ holdMinutes: '5' });
    expect(app.getSessionState().storageWarning).toMatch(/no free space/);
    await expect(app.services.session.saveSession()).rejects.toMatchObject({ code: 'diskFull' });
    expect(app.getSessionState().phase).toBe('finished');

    await app.executeSql('PRAGMA max_page_count = 100000');
    expect(await app.services.session.saveSession()).toHaveLength(3);
    await app.advanceTime(5_000);
    await app.restartApp();
    expect(app.getSessionState()).toMatchObject({ phase: 'idle', storageWarning: null });
  });

  test('each minute of a hold costs the same statements, and no batch grows', async () => {
    await app.startTest({ holdMinutes: '10' });
    const statementCounts: number[] = [];
    for (let minute = 0; minute < 4; minute++) {
      const hook = (app.beforeOperation = jest.fn());
      await app.advanceTime(60_000);
      statementCounts.push(hook.mock.calls.length);
    }
    expect(statementCounts[3]).toBe(statementCounts[1]);
    expect(statementCounts[3]).toBeLessThanOrEqual(90);
    const [{ maxEntryCount }] = await app.executeSql(
      'SELECT MAX(json_array_length(json)) AS maxEntryCount FROM journal',
    );
    expect(maxEntryCount).toBeLessThanOrEqual(9);
  });
});

describe('start-up', () => {
  test('touches no file and reads no record before it resolves, then deletes only orphaned files', async () => {
    await app.runAndSaveTest({ photoCount: 1 });
    await app.runTest();
    await app.services.session.addPhoto('camera');
    const { files } = app.dependencies.fileStore;
    files.set('photos/orphan.jpg', Uint8Array.of(1)).set('temporary/export.zip', Uint8Array.of(1));
    const operationNames: string[] = [];
    app.beforeOperation = (operationName) => void operationNames.push(operationName);
    await app.restartApp();
    expect(operationNames.filter((name) => /File|sessions|measurements|samples|photos/.test(name))).toEqual([
      'SELECT COUNT(*) FROM measurements',
    ]);
    await app.advanceTime(1_000);
    expect(files.size).toBe(2);
    await expectNoOrphanedFiles(app);
  });

  test('a slow cleanup deletes neither a photo being added nor the files of a task', async () => {
    await app.runTest();
    await app.restartApp();
    const { fileStore } = app.dependencies;
    const listing = createDeferred();
    const listFiles = fileStore.listFiles.bind(fileStore);
    fileStore.listFiles = async (directory) => {
      if (directory === 'photos') await listing.promise;
      return listFiles(directory);
    };
    await app.advanceTime(1_000);
    const operations = [
      app.services.session.addPhoto('camera'),
      app.services.tasks.runTask('Restoring', () => fileStore.writeFile('photos/restored.jpg', Uint8Array.of(1))),
    ];
    await app.advanceTime(1_000);
    listing.resolve();
    await Promise.all([...operations, app.advanceTime(1_000)]);
    expect(fileStore.files.size).toBe(2);
  });

  test.each([
    {
      name: 'has a damaged header',
      code: 'databaseUnreadable',
      damageFile: (bytes: Uint8Array) => bytes.fill(7, 0, 100),
    },
    { name: 'has damaged tables', code: 'databaseUnreadable', damageFile: (bytes: Uint8Array) => bytes.fill(7, 4096) },
    { name: 'is truncated', code: 'databaseUnreadable', damageFile: (bytes: Uint8Array) => bytes.slice(0, 8192) },
    // `user_version` is the big-endian integer in bytes 60 to 63.
    {
      name: 'is from a newer version',
      code: 'databaseTooNew',
      damageFile: (bytes: Uint8Array) => bytes.fill(99, 63, 64),
    },
  ])('a database that $name is left untouched, and so are the photos', async ({ code, damageFile }) => {
    await app.runAndSaveTest({ photoCount: 2 });
    const { fileStore, sqlDatabase } = app.dependencies;
    const dependencies = await createMemoryDependencies({ databaseBytes: damageFile(sqlDatabase.export()) });
    const prepareStatement = jest.spyOn(dependencies.sqlDatabase, 'prepare');
    await expect(createTestApp({ ...dependencies, fileStore })).rejects.toMatchObject({ code });
    await dependencies.clock.advanceTime(60_000);
    expect(prepareStatement).toHaveBeenCalledWith('PRAGMA user_version');
    expect(prepareStatement.mock.calls.filter(([sql]) => !/^(PRAGMA|SELECT)/.test(sql))).toEqual([]);
    expect(fileStore.files.size).toBe(2);
  });
});
