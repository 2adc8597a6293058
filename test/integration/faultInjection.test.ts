import { getSamples } from '../../src/domain/measurement/progress';
import { FAULT_MODES, injectEveryFault } from '../support/faultInjection';
import type { TestApp } from '../support/testApp';

jest.setTimeout(60_000);

/** Stops after a few samples, because every run compares them all. */
async function runShortTest(app: TestApp, site: string) {
  await app.startTest({ site });
  await app.advanceTime(8_000);
  app.services.session.stopAllPoints();
  await app.services.session.addPhoto('camera');
}

/** One saved test with two records and two photos. */
async function prepareSavedTest(app: TestApp) {
  await app.connectGauges(2);
  await runShortTest(app, 'Saved');
  await app.services.session.addPhoto('camera');
  await app.services.session.saveSession();
  return (await app.readSavedTests())[0]!;
}

/** The saved test, and a second one on Result with a photo and notes. */
async function prepareResult(app: TestApp) {
  const savedTest = await prepareSavedTest(app);
  await runShortTest(app, 'Unsaved');
  app.services.session.updateNotes('Valve replaced');
  return { savedTest, result: app.getUnsavedTest() };
}

describe.each(FAULT_MODES)('a fault (%s) at every database or file operation', (mode) => {
  test('of start-up changes no record, photo or unsaved test', async () => {
    const operationNames = await injectEveryFault(mode, {
      async prepareData(app) {
        const fixture = await prepareResult(app);
        await app.dependencies.fileStore.writeFile('photos/orphan.jpg', Uint8Array.of(1));
        return fixture;
      },
      async runAction(app) {
        await app.restartApp();
        await app.advanceTime(1_000);
      },
      async verifyState(app, { fixture }) {
        expect(await app.executeSql('SELECT site FROM sessions')).toEqual([{ site: 'Saved' }]);
        expect(app.getUnsavedTest()).toEqual(fixture.result);
      },
      verifyRetry: async (app, { fixture }) => expect(await app.readSavedTests()).toEqual([fixture.savedTest]),
    });
    expect(operationNames).toEqual(expect.arrayContaining(['PRAGMA user_version', 'listFiles', 'deleteFile']));
  });

  test('of Start and recording loses at most 5 s of readings', async () => {
    const operationNames = await injectEveryFault(mode, {
      prepareData: prepareSavedTest,
      async runAction(app) {
        await app.advanceTime(1_000);
        await app.startTest();
        await app.advanceTime(9_000);
        app.services.session.stopPoint(1);
        await app.advanceTime(9_000);
      },
      async verifyState(app, { fixture, ending, faultedServices }) {
        expect(ending).not.toBe('rejected');
        expect(await app.readSavedTests()).toEqual([fixture]);
        const shownPoints = faultedServices.session.store.getState().points;
        const shownElapsedMs = shownPoints[1]?.progress.elapsedMs ?? 0;
        if (mode === 'error') expect(shownPoints[1]?.progress).toMatchObject({ state: 'holding', elapsedMs: 18_000 });
        if (shownElapsedMs <= 5_000) return;
        shownPoints.forEach(({ progress: shownProgress }, index) => {
          const { progress } = app.getSessionState().points[index]!;
          const samples = getSamples(progress);
          expect(samples).toEqual(getSamples(shownProgress).slice(0, samples.length));
          expect(getSamples(shownProgress).length - samples.length).toBeLessThanOrEqual(5);
          if (shownProgress.outcome && shownElapsedMs > 9_000) expect(progress.outcome).toEqual(shownProgress.outcome);
        });
      },
    });
    expect(operationNames.filter((name) => name.includes('INTO journal')).length).toBeGreaterThan(5);
  });

  test('of Add photo keeps each photo that was confirmed without a warning', async () => {
    const operationNames = await injectEveryFault(mode, {
      prepareData: prepareResult,
      runAction: (app) => app.services.session.addPhoto('gallery'),
      async verifyState(app, { fixture, ending, faultedServices }) {
        const shownState = faultedServices.session.store.getState();
        const result = app.getUnsavedTest();
        expect({ ...result, photos: result.photos.slice(0, 1) }).toEqual(fixture.result);
        if (ending === 'resolved' && !shownState.storageWarning) expect(result.photos).toHaveLength(2);
        if (ending === 'rejected') expect(result.photos).toHaveLength(1);
      },
    });
    expect(operationNames).toEqual(expect.arrayContaining(['acquirePhoto', 'COMMIT']));
  });

  test('of removing a photo leaves no reference to a missing file', async () => {
    const operationNames = await injectEveryFault(mode, {
      prepareData: prepareResult,
      runAction: (app, { result }) => app.services.session.removePhoto(result.photos[0]!.id),
      async verifyState(app, { fixture }) {
        expect({ ...app.getUnsavedTest(), photos: [] }).toEqual({ ...fixture.result, photos: [] });
      },
    });
    expect(operationNames.slice(-2)).toEqual(['COMMIT', 'deleteFile']);
  });

  test('of Save stores the whole test or leaves it on Result', async () => {
    const operationNames = await injectEveryFault(mode, {
      prepareData: prepareResult,
      runAction: (app) => app.services.session.saveSession(),
      async verifyState(app, { fixture: { savedTest, result }, ending }) {
        const isSaved = ending === 'crashed' ? app.getSessionState().phase === 'idle' : ending === 'resolved';
        expect(await app.readSavedTests()).toMatchObject(isSaved ? [result, savedTest] : [savedTest]);
        expect(app.getUnsavedTest()).toEqual(isSaved ? { session: null, photos: [], measurements: [] } : result);
        expect(app.services.setup.store.getState().isDraftEdited).toBe(!isSaved);
      },
      async verifyRetry(app, { fixture }) {
        if (app.getSessionState().phase === 'finished') await app.services.session.saveSession();
        const [newestTest] = await app.readSavedTests();
        expect(newestTest).toMatchObject(fixture.result);
        expect(newestTest!.measurements.map(({ recordNumber }) => recordNumber.slice(-4))).toEqual(['0003', '0004']);
      },
    });
    expect(operationNames.filter((name) => name.includes('INTO samples'))).toHaveLength(2);
  });

  test('of Discard removes the whole test or leaves it on Result', async () => {
    const operationNames = await injectEveryFault(mode, {
      prepareData: prepareResult,
      runAction: (app) => app.services.session.discardSession(),
      async verifyState(app, { fixture, ending }) {
        const isDiscarded = app.getSessionState().phase === 'idle';
        if (ending !== 'crashed') expect(isDiscarded).toBe(ending === 'resolved');
        if (!isDiscarded) expect(app.getUnsavedTest()).toEqual(fixture.result);
        expect(await app.readSavedTests()).toEqual([fixture.savedTest]);
      },
    });
    expect(operationNames).toContain('deleteFile');
  });

  test('of an edit stores every field with its history, or nothing', async () => {
    const texts = { site: 'Edited', meterNumber: '', notes: 'Checked', label: 'Flat 2', pointMeterNumber: '' };
    const operationNames = await injectEveryFault(mode, {
      prepareData: prepareSavedTest,
      runAction: (app, savedTest) => app.services.records.editRecord(savedTest.measurements[0]!.id, texts),
      async verifyState(app, { fixture: savedTest, ending }) {
        const editedTest = {
          session: { ...savedTest.session, site: 'Edited', notes: 'Checked' },
          measurements: [{ ...savedTest.measurements[0], label: 'Flat 2' }, savedTest.measurements[1]],
          photos: savedTest.photos,
          edits: [{ field: 'site' }, { field: 'notes' }, { field: 'label' }],
        };
        expect(await app.readSavedTests()).toMatchObject([ending === 'resolved' ? editedTest : savedTest]);
      },
    });
    expect(operationNames.filter((name) => name.includes('INTO edits'))).toHaveLength(3);
  });

  test('of Delete removes all the selected records or none', async () => {
    const operationNames = await injectEveryFault(mode, {
      prepareData: async (app) => ({ olderTest: await prepareSavedTest(app), newerTest: await prepareSavedTest(app) }),
      runAction: (app, { olderTest, newerTest }) =>
        app.services.records.deleteRecords([...olderTest.measurements, newerTest.measurements[0]!].map(({ id }) => id)),
      async verifyState(app, { fixture: { olderTest, newerTest }, ending }) {
        const savedTests = await app.readSavedTests();
        const isDeleted = ending === 'crashed' ? savedTests.length === 1 : ending === 'resolved';
        const remainingTest = { ...newerTest, measurements: newerTest.measurements.slice(1) };
        expect(savedTests).toEqual(isDeleted ? [remainingTest] : [newerTest, olderTest]);
      },
    });
    expect(operationNames.slice(-3)).toEqual(['COMMIT', 'deleteFile', 'deleteFile']);
  });
});
