import type { GeoLocation } from '../../src/domain/model';
import { createDeferred } from '../support/deferred';
import { createTestApp, type TestApp } from '../support/testApp';

const LOCATION = { latitude: 35.68, longitude: 139.76, accuracyMeters: 12 };

const getSetupState = (app: TestApp) => app.services.setup.store.getState();
const getSelectedSlots = (app: TestApp) =>
  getSetupState(app).draft.points.flatMap(({ isSelected }, slotIndex) => (isSelected ? [slotIndex + 1] : []));

describe('the draft', () => {
  test('a new test has all slots, the defaults of Settings and the last target', async () => {
    const app = await createTestApp();
    expect(getSetupState(app).draft).toMatchObject({ site: '', target: '500', holdMinutes: '1', allowedDrop: '5' });
    await app.connectGauges(2);
    await app.runAndSaveTest({ target: '480', allowedDrop: '9', meterNumber: 'A1', slots: [1] });
    await app.services.settings.updateSettings({ defaultHoldMinutes: 10, defaultAllowedDropPa: 2_500 });
    app.services.setup.prepareNewTest();
    expect(getSetupState(app).draft).toMatchObject({
      site: '',
      meterNumber: '',
      target: '480',
      holdMinutes: '10',
      allowedDrop: '2.5',
    });
    expect(getSelectedSlots(app)).toEqual([1, 2, 3, 4, 5]);
  });

  test('a half-filled Setup survives a failed write and a restart, until it is discarded', async () => {
    const app = await createTestApp();
    app.beforeOperation = jest.fn().mockRejectedValueOnce(new Error('disk I/O error'));
    app.services.setup.updateDraft({ site: 'Half', target: '1,' });
    app.services.setup.updatePoint(2, { label: 'Flat 2' });
    const { draft } = getSetupState(app);
    await app.advanceTime(2_000);
    await app.restartApp();
    app.services.setup.prepareNewTest();
    expect(getSetupState(app)).toMatchObject({ draft, isDraftEdited: true });

    app.services.setup.discardDraft();
    await app.advanceTime(0);
    await app.restartApp();
    expect(getSetupState(app)).toMatchObject({ draft: { site: '' }, isDraftEdited: false });
  });

  test('Repeat keeps the site, parameters and slots, in the present unit, without meter numbers and labels', async () => {
    const app = await createTestApp();
    await app.connectGauges(3);
    app.services.setup.updatePoint(1, { label: 'Flat 1', meterNumber: 'M-1' });
    await app.runAndSaveTest({ site: 'Quay 7', meterNumber: 'A1', allowedDrop: '2,5', slots: [1, 3] });
    await app.services.settings.updateSettings({ unit: 'bar' });
    await app.restartApp();
    app.services.setup.prepareRepeatedTest();
    const { draft } = getSetupState(app);
    expect(draft).toMatchObject({ site: 'Quay 7', meterNumber: '', unit: 'bar', target: '5', allowedDrop: '0.025' });
    expect(draft.points[0]).toEqual({ isSelected: true, label: '', meterNumber: '' });
    expect(getSelectedSlots(app)).toEqual([1, 3]);
  });

  test('a retest takes the points that did not pass, and Repeat afterwards offers the original slots', async () => {
    const app = await createTestApp();
    await app.connectGauges(4);
    app.services.setup.updatePoint(2, { label: 'Flat 2', meterNumber: 'M-2' });
    app.updateGauge(2, { leakPaPerMinute: 12_000 });
    await app.runTest({ site: 'Quay 7', meterNumber: 'A1', slots: [1, 2, 3] });
    expect(await app.services.session.saveAndPrepareRetest()).toHaveLength(3);
    await app.advanceTime(0);
    await app.restartApp();
    expect(getSelectedSlots(app)).toEqual([2]);

    app.updateGauge(2, { pressurePa: 500_000, leakPaPerMinute: 0 });
    await app.advanceTime(1_000);
    await app.services.session.startSession();
    await app.finishTest();
    await app.services.session.saveSession();
    expect(await app.readSavedTests()).toMatchObject([
      {
        session: { site: 'Quay 7', meterNumber: 'A1' },
        measurements: [{ slot: 2, label: 'Flat 2', meterNumber: 'M-2', verdict: 'pass' }],
      },
      { measurements: [{ verdict: 'pass' }, { verdict: 'fail' }, { verdict: 'pass' }] },
    ]);
    app.services.setup.prepareRepeatedTest();
    expect(getSelectedSlots(app)).toEqual([1, 2, 3]);
  });
});

describe('presets', () => {
  const parameters = { targetPa: 490_000, holdMinutes: 1, allowedDropPa: 1_500 };

  test('the name goes on the record unless a parameter was changed afterwards', async () => {
    const app = await createTestApp();
    await app.connectGauges(1);
    const preset = await app.services.settings.savePreset(' Cold water ', parameters);
    app.services.setup.applyPreset(preset);
    await app.services.settings.updateSettings({ unit: 'psi' });
    expect((await app.runAndSaveTest()).session).toMatchObject({ ...parameters, presetName: 'Cold water' });
    app.services.setup.applyPreset(preset);
    expect((await app.runAndSaveTest({ allowedDrop: '1' })).session.presetName).toBeNull();
  });

  test('a preset replaces its namesake, needs a name, and survives a restart', async () => {
    const app = await createTestApp();
    const { settings } = app.services;
    const [, gasPreset] = await Promise.all(['Water', 'Gas'].map((name) => settings.savePreset(name, parameters)));
    await settings.savePreset('water', { ...parameters, holdMinutes: 30 });
    await expect(settings.savePreset(' ', parameters)).rejects.toMatchObject({ code: 'invalidInput' });
    await settings.deletePreset(gasPreset!.id);
    await app.restartApp();
    expect(app.services.settings.store.getState().presets).toMatchObject([{ name: 'water', holdMinutes: 30 }]);
  });
});

describe('location', () => {
  async function createAppWithPendingFix() {
    const permission = createDeferred<boolean>();
    const fix = createDeferred<GeoLocation>();
    const app = await createTestApp({
      locationProvider: { requestPermission: () => permission.promise, getCurrentLocation: () => fix.promise },
    });
    await app.connectGauges(1);
    await app.startTest();
    return { app, permission, fix };
  }

  test('a fix that arrives after Start reaches the Session and survives a crash', async () => {
    const { app, permission, fix } = await createAppWithPendingFix();
    permission.resolve(true);
    await app.advanceTime(14_000);
    fix.resolve(LOCATION);
    await app.advanceTime(0);
    await app.restartApp();
    expect(app.getSessionState().session!.location).toEqual(LOCATION);
  });

  test('the search ends 15 s after the permission prompt, and a later fix is ignored', async () => {
    const { app, permission, fix } = await createAppWithPendingFix();
    await app.advanceTime(20_000);
    permission.resolve(true);
    await app.advanceTime(14_999);
    expect(getSetupState(app).locationStatus.type).toBe('searching');
    await app.advanceTime(1);
    fix.resolve(LOCATION);
    await app.advanceTime(0);
    expect(getSetupState(app).locationStatus.type).toBe('unavailable');
    expect(app.getSessionState().session!.location).toBeNull();
  });

  test('with the permission denied, the test is saved without the location of the previous one', async () => {
    const app = await createTestApp();
    await app.connectGauges(1);
    expect((await app.runAndSaveTest()).session.location).not.toBeNull();
    app.dependencies.locationProvider.requestPermission = async () => false;
    expect((await app.runAndSaveTest()).session.location).toBeNull();
  });
});

test('text recognition yields candidates, and its failure says what to do', async () => {
  const app = await createTestApp();
  const size = { width: 100, height: 50 };
  const recognizeNumbers = () =>
    app.services.setup.recognizeMeterNumbers({ uri: 'meter.jpg', ...size }, { x: 0, y: 0, ...size });
  expect(await recognizeNumbers()).toContain('A1234567');
  app.dependencies.textRecognizer.recognizeLines = () => Promise.reject(new Error('Model failed to load'));
  await expect(recognizeNumbers()).rejects.toMatchObject({ code: 'recognitionFailed' });
});
