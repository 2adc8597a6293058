import { configure } from '@zip.js/zip.js/index-native.js';
import { FAULT_MODES, injectEveryFault } from '../../support/faultInjection';
import type { TestApp } from '../../support/testApp';
import { createSourceBackup, listRecordIds, readAppData, restoreFile, type SourceBackup } from './backupScenarios';

let source: SourceBackup;

beforeAll(async () => {
  // A simulated crash never releases its slot in zip.js's module-level codec pool, which a real crash would discard.
  configure({ maxWorkers: 1_000 });
  source = await createSourceBackup();
});

/** Leaves out the files that nothing refers to: a failed deletion keeps them until the next start. */
async function readReferencedData(app: TestApp) {
  const data = await readAppData(app);
  const paths = data.tests.flatMap(({ photos }) => photos.map(({ path }) => path));
  return { ...data, files: Object.fromEntries(paths.map((path) => [path, data.files[path]])) };
}

describe.each(FAULT_MODES)('a fault (%s) at every operation', (mode) => {
  test('of Restore merges everything or nothing', async () => {
    const operationNames = await injectEveryFault(mode, {
      async prepareData(app) {
        await restoreFile(app, source.bytes, async () => false);
        await app.services.records.deleteRecords(listRecordIds(source.olderTest, source.newerTest).slice(1));
        await app.services.settings.deletePreset(source.data.presets[0]!.id);
        return readAppData(app);
      },
      runAction: (app) =>
        restoreFile(app, source.bytes).catch((error) =>
          // This message reports success and tells the user to restart.
          error.code === 'reloadFailed' ? app.restartApp() : Promise.reject(error),
        ),
      async verifyState(app, { fixture: previousData, ending }) {
        const data = await readReferencedData(app);
        const isRestored = ending === 'crashed' ? data.tests.length === 2 : ending === 'resolved';
        expect(data).toEqual(isRestored ? source.data : previousData);
      },
    });
    expect(operationNames).toEqual(expect.arrayContaining(['importFile', 'readRange', 'writeFile', 'COMMIT']));
  }, 60_000);

  test('of Archive and delete keeps the records, or deletes them and leaves a file that restores them', async () => {
    const operationNames = await injectEveryFault(mode, {
      prepareData: (app) => restoreFile(app, source.bytes),
      runAction: (app) => app.services.backup.archiveAndDeleteRecords(listRecordIds(source.newerTest)),
      async verifyState(app, { ending }) {
        const data = await readReferencedData(app);
        const isDeleted = ending === 'crashed' ? data.tests.length === 1 : ending === 'resolved';
        if (isDeleted) expect(data.tests).toEqual([source.olderTest]);
        else expect(data).toEqual(source.data);
      },
      async verifyRetry(app) {
        if (app.services.records.store.getState().recordCount === 3) return;
        await restoreFile(app, app.dependencies.fileTransfer.sentFiles[0]!.bytes);
        expect(await readAppData(app)).toEqual(source.data);
      },
    });
    expect(operationNames).toEqual(
      expect.arrayContaining(['readFile', 'appendChunk', 'sendFile', 'readBackFile', 'COMMIT']),
    );
  }, 60_000);
});
