import { createDeferred } from '../support/deferred';
import { fillRecords } from '../support/sampleTests';
import { expectNoOrphanedFiles, expectStorageInvariants } from '../support/storageInvariants';
import { createTestApp, type TestApp } from '../support/testApp';

let app: TestApp;
const getPointStates = () => app.getSessionState().points.map(({ progress }) => progress.state);

beforeEach(async () => {
  app = await createTestApp();
  await app.connectGauges(2);
});

describe('a running test', () => {
  test('saves one record per point, with copies of the letterhead and the gauge details', async () => {
    const { gauges, session, settings } = app.services;
    const details = { labelSerial: null, fullScalePa: 1_000_000, calibrationDueDate: '2028-03-31' };
    await gauges.updateGaugeDetails(app.getGaugeId(1), details);
    await settings.updateSettings({ companyName: ' Pipeworks ', technicianName: 'Crew 2' });
    await app.startTest();
    await app.advanceTime(20_000);
    app.updateGauge(1, { pressurePa: 497_000 });
    app.updateGauge(2, { pressurePa: 494_900, temperatureCelsius: 17 });
    await app.finishTest();
    await gauges.updateGaugeDetails(app.getGaugeId(1), { ...details, calibrationDueDate: null });
    await settings.updateSettings({ companyName: 'Renamed' });
    await session.saveSession();

    const [savedTest] = await app.readSavedTests();
    expect(savedTest).toMatchObject({
      session: { companyName: 'Pipeworks', technicianName: 'Crew 2', utcOffsetMinutes: 60 },
      measurements: [
        { gaugeSerial: 'WM0012345', calibrationDueDate: '2028-03-31', dropPa: 3_000, verdict: 'pass' },
        { dropPa: 5_100, verdict: 'fail', startTemperatureCelsius: 18.5, endTemperatureCelsius: 17 },
      ],
    });
    expect(savedTest!.measurements[0]!.samples).toHaveLength(59);
  });

  test('a 10 s silence shows a lost link, then resumes the hold with a gap', async () => {
    await app.startTest();
    await app.advanceTime(20_000);
    app.updateGauge(1, { isSilent: true });
    await app.advanceTime(10_000);
    expect(getPointStates()).toEqual(['linkLost', 'holding']);
    app.updateGauge(1, { isSilent: false });
    await app.advanceTime(2_000);
    expect(getPointStates()).toEqual(['holding', 'holding']);
    await app.finishTest();
    expect(app.getSessionState().points[0]!.progress.outcome!.totalGapMs).toBeGreaterThanOrEqual(10_000);
  });

  test('a change of the system time affects neither the hold nor the order of the times', async () => {
    await app.advanceTime(0.25);
    await app.startTest();
    const { startedAt } = app.getSessionState().session!;
    await app.advanceTime(20_000);
    app.dependencies.clock.setWallTimeMs(startedAt + 3_600_000);
    await app.advanceTime(20_000);
    expect(getPointStates()).toEqual(['holding', 'holding']);
    app.dependencies.clock.setWallTimeMs(startedAt - 3_600_000);
    await app.finishTest();
    expect(app.getSessionState().session!.endedAt).toBe(startedAt + 65_000);
  });

  test('Stop and "Hold at this pressure" reach only their own point', async () => {
    app.updateGauge(1, { pressurePa: 300_000 });
    app.updateGauge(2, { pressurePa: 300_000 });
    await app.startTest();
    await app.advanceTime(10_000);
    app.services.session.acceptPressure(2);
    await app.advanceTime(1_000);
    expect(getPointStates()).toEqual(['stabilizing', 'holding']);
    app.services.session.stopPoint(1);
    expect(getPointStates()).toEqual(['aborted', 'holding']);
    app.services.session.stopAllPoints();
    expect(app.getSessionState().phase).toBe('finished');
  });

  test('holds the wake lock until the verdicts, and runs even if the lock fails', async () => {
    const { wakeLock } = app.dependencies;
    await app.startTest();
    await app.advanceTime(60_000);
    expect(wakeLock.isHeld).toBe(true);
    await app.finishTest();
    expect(wakeLock.isHeld).toBe(false);
    await app.services.session.discardSession();
    wakeLock.acquireLock = wakeLock.releaseLock = () => Promise.reject(new Error('Service not allowed'));
    expect((await app.runAndSaveTest()).measurements).toMatchObject([{ verdict: 'pass' }, { verdict: 'pass' }]);
  });

  test('cannot be started twice, saved or discarded', async () => {
    const { session } = app.services;
    await expect(session.startSession()).rejects.toMatchObject({ code: 'invalidSetup' });
    await app.startTest();
    await app.advanceTime(10_000);
    for (const action of [session.startSession, session.saveSession, session.discardSession]) {
      await expect(action()).rejects.toMatchObject({ code: 'wrongPhase' });
    }
    await app.finishTest();
    await app.restartApp();
    expect(getPointStates()).toEqual(['done', 'done']);
  });
});

describe('Result', () => {
  beforeEach(() => app.runTest());

  test('a double tap on Save saves once', async () => {
    const { session } = app.services;
    const [firstIds, secondIds] = await Promise.all([session.saveSession(), session.saveSession()]);
    expect(secondIds).toEqual(firstIds);
    expect(app.services.records.store.getState().recordCount).toBe(2);
  });

  test('notes typed, a photo removed or Discard tapped during Save do not undo it', async () => {
    const { session } = app.services;
    await session.addPhoto('camera');
    const lateActions: Promise<unknown>[] = [];
    app.beforeOperation = (operationName) => {
      if (!operationName.includes('INTO samples')) return;
      session.updateNotes('Late');
      lateActions.push(
        Promise.allSettled([session.removePhoto(app.getSessionState().photos[0]!.id), session.discardSession()]),
      );
    };
    await session.saveSession();
    await Promise.all(lateActions);
    await app.advanceTime(5_000);
    await app.restartApp();
    expect(app.getSessionState().phase).toBe('idle');
    expect((await app.readSavedTests())[0]!.photos).toHaveLength(1);
    await expectStorageInvariants(app);
  });

  test('notes past the limit are refused and kept', async () => {
    app.services.session.updateNotes('x'.repeat(501));
    await expect(app.services.session.saveSession()).rejects.toMatchObject({ code: 'invalidInput' });
    await app.advanceTime(0);
    await app.restartApp();
    expect(app.getSessionState().session!.notes).toHaveLength(501);
  });

  test('holds five photos, also if they are added at once; Discard deletes their files', async () => {
    const results = await Promise.allSettled(Array.from({ length: 6 }, () => app.services.session.addPhoto('gallery')));
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { code: 'photoLimit' } }]);
    expect(app.dependencies.fileStore.files.size).toBe(5);
    await app.services.session.discardSession();
    expect(app.dependencies.fileStore.files.size).toBe(0);
  });

  test('a cancelled picker adds nothing, and a denied permission is explained', async () => {
    jest
      .spyOn(app.dependencies.photoSource, 'acquirePhoto')
      .mockResolvedValueOnce('cancelled')
      .mockResolvedValueOnce('permissionDenied');
    await app.services.session.addPhoto('camera');
    await expect(app.services.session.addPhoto('camera')).rejects.toMatchObject({ code: 'permissionDenied' });
    expect(app.getSessionState().photos).toEqual([]);
  });

  test.each([
    { action: 'saveSession', expectedFileCount: 1 },
    { action: 'discardSession', expectedFileCount: 0 },
  ] as const)('a photo still being compressed at $action follows its test', async ({ action, expectedFileCount }) => {
    const compression = createDeferred();
    app.beforeOperation = (operationName) => (operationName === 'acquirePhoto' ? compression.promise : undefined);
    const pendingPhoto = app.services.session.addPhoto('camera');
    await app.services.session[action]();
    await app.runTest();
    compression.resolve();
    await pendingPhoto;
    expect(app.getSessionState().photos).toEqual([]);
    expect(app.dependencies.fileStore.files.size).toBe(expectedFileCount);
    await expectNoOrphanedFiles(app);
  });
});

test('the record cap blocks Start, and holds at Save if records were added meanwhile', async () => {
  const storageFullError = { code: 'storageFull', userMessage: 'Storage full — delete old records' };
  await app.connectGauges(3);
  const template = await app.runAndSaveTest();
  await fillRecords(app, template, 598);
  await expect(app.startTest()).rejects.toMatchObject(storageFullError);

  await app.runTest({ slots: [1, 2] });
  await fillRecords(app, template, 599);
  await expect(app.services.session.saveSession()).rejects.toMatchObject(storageFullError);
  await app.services.records.deleteRecords([template.measurements[0]!.id]);
  await app.services.session.saveSession();
  expect(app.services.records.store.getState().recordCount).toBe(600);
  await expect(fillRecords(app, template, 601)).rejects.toMatchObject(storageFullError);
});
