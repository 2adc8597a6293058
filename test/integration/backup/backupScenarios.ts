import type { SessionDetail } from '../../../src/domain/model';
import type { RecordTexts } from '../../../src/services/records/RecordService';
import { createTestApp, type TestApp } from '../../support/testApp';

const JAPANESE_SITE = 'Café 東京ガス <script>';

export const listRecordIds = (...tests: SessionDetail[]) =>
  tests.flatMap(({ measurements }) => measurements.map(({ id }) => id));

export async function editRecord(app: TestApp, measurementId: string, changes: Partial<RecordTexts>) {
  const { records } = app.services;
  await records.loadRecords();
  const { session, measurement } = records.store
    .getState()
    .records.find((record) => record.measurement.id === measurementId)!;
  await records.editRecord(measurementId, {
    site: session.site,
    meterNumber: session.meterNumber ?? '',
    notes: session.notes,
    label: measurement.label ?? '',
    pointMeterNumber: measurement.meterNumber ?? '',
    ...changes,
  });
}

/** Saves settings, a preset, gauge details, an edited two-point test with two photos, and a stopped one-point test. */
async function populateApp(app: TestApp) {
  const { gauges, session, settings } = app.services;
  await app.connectGauges(2);
  await gauges.updateGaugeDetails(app.getGaugeId(1), {
    labelSerial: null,
    fullScalePa: 2_000_000,
    calibrationDueDate: '2027-06-30',
  });
  await settings.updateSettings({ companyName: 'Müller & Söhne', paperWidthMm: 80 });
  await settings.savePreset('Water', { targetPa: 600_000, holdMinutes: 10, allowedDropPa: 0 });
  app.updateGauge(2, { leakPaPerMinute: 8_000 });
  const { measurements } = await app.runAndSaveTest({ site: JAPANESE_SITE, meterNumber: '=1+1', photoCount: 2 });
  await editRecord(app, measurements[1]!.id, { notes: 'Valve replaced', label: 'Flat 2' });

  await app.startTest({ slots: [1] });
  await app.advanceTime(2_000);
  session.stopAllPoints();
  await session.addPhoto('camera');
  await session.saveSession();
  const [newerTest, olderTest] = await app.readSavedTests();
  return { newerTest: newerTest!, olderTest: olderTest! };
}

export async function backUpApp(app: TestApp) {
  await app.services.backup.createBackup('directory');
  return app.dependencies.fileTransfer.sentFiles.at(-1)!.bytes;
}

export function restoreFile(app: TestApp, bytes: Uint8Array, confirmSettingsReplacement = async () => true) {
  app.dependencies.fileTransfer.fileToImport = bytes;
  return app.services.backup.restoreBackup(confirmSettingsReplacement);
}

export async function createRestoredApp(bytes: Uint8Array) {
  const app = await createTestApp();
  await restoreFile(app, bytes);
  return app;
}

/** Everything that a backup carries. `files` includes temporary files, so that a leftover one shows. */
export async function readAppData(app: TestApp) {
  return {
    tests: await app.readSavedTests(),
    files: Object.fromEntries(
      [...app.dependencies.fileStore.files].map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]),
    ),
    ...app.services.settings.store.getState(),
    gauges: await app.executeSql(
      'SELECT id, serial, labelSerial, fullScalePa, calibrationDueDate FROM gauges ORDER BY id',
    ),
  };
}

export async function createSourceBackup() {
  const app = await createTestApp();
  return { ...(await populateApp(app)), bytes: await backUpApp(app), data: await readAppData(app) };
}
export type SourceBackup = Awaited<ReturnType<typeof createSourceBackup>>;

/** Cancels `runOperation` at its 1st, 2nd, … progress report until a run completes. Returns the labels cancelled at. */
export async function cancelAtEveryStep(
  app: TestApp,
  runOperation: () => Promise<unknown>,
  verifyState: () => Promise<void>,
) {
  const { tasks } = app.services;
  const labels = new Set<string>();
  for (let cancelIndex = 0; ; cancelIndex++) {
    let reportIndex = 0;
    const unsubscribe = tasks.store.subscribe(({ progress }) => {
      if (!progress || reportIndex++ !== cancelIndex) return;
      labels.add(progress.label);
      tasks.cancelTask();
    });
    const result = await runOperation();
    unsubscribe();
    if (result !== null) return [...labels];
    await verifyState();
  }
}
