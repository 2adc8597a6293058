import { posix } from 'node:path';
import { crc32 } from 'node:zlib';
import { createTestApp, type TestApp } from '../../support/testApp';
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
import { readZipText, unzipFiles } from './zipFiles';

let source: SourceBackup;
let app: TestApp;
let recordIds: string[];

beforeAll(async () => {
  source = await createSourceBackup();
  recordIds = listRecordIds(source.olderTest, source.newerTest);
});

beforeEach(async () => {
  app = await createRestoredApp(source.bytes);
  await app.executeSql('UPDATE measurements SET isBackedUp = 0');
});

const countRecordsWithoutBackup = () => app.services.backup.countRecordsWithoutBackup(recordIds);

async function expectNoChange() {
  expect(await readAppData(app)).toEqual(source.data);
  expect(await countRecordsWithoutBackup()).toBe(3);
  expect(app.services.backup.store.getState().lastBackupAt).toBeNull();
}

/** Returns the entry names to which the links and images of the page `name` resolve. */
function listLinkTargets(zipBytes: Uint8Array, name: string) {
  const urls = [...readZipText(zipBytes, name).matchAll(/ (?:href|src)="([^"]*)"/g)].map((match) => match[1]!);
  return urls.map((url) => posix.join(posix.dirname(name), decodeURIComponent(url.replaceAll('&#x2F;', '/'))));
}

describe('a backup', () => {
  test('lists every other entry in its manifest, with size and checksum', () => {
    const files = unzipFiles(source.bytes);
    const manifest = JSON.parse(files.pop()!.bytes.toString());
    expect(manifest).toMatchObject({ format: 'pressure-test-recorder-backup', formatVersion: 1, recordCount: 3 });
    expect(manifest.files).toEqual(
      files.map(({ name, bytes }) => ({ name, sizeBytes: bytes.length, crc32: crc32(bytes) })),
    );
  });

  test('links each record in its index to a report, and each report to its photos', () => {
    const [csvName, newerReport, olderReport, ...otherNames] = listLinkTargets(source.bytes, 'index.html');
    expect(otherNames).toEqual([olderReport]);
    for (const [reportName, { measurements, photos }] of [
      [newerReport!, source.newerTest],
      [olderReport!, source.olderTest],
    ] as const) {
      const linkedPhotos = listLinkTargets(source.bytes, reportName).map((target) =>
        unzipFiles(source.bytes)
          .find(({ name }) => name === target)
          ?.bytes.toString('base64'),
      );
      expect(linkedPhotos).toEqual(photos.map(({ path }) => source.data.files[path]));
      for (const name of ['index.html', csvName!, reportName]) {
        expect(readZipText(source.bytes, name)).toContain(measurements[0]!.recordNumber);
      }
    }
    expect(readZipText(source.bytes, 'index.html')).toContain('Café 東京ガス &lt;script&gt;');
  });

  test('is named by its date range, and counts for its records until they are edited', async () => {
    await app.executeSql('UPDATE measurements SET measuredAt = measuredAt + 3 * 86400000 WHERE startPa IS NULL');
    await app.restartApp();
    expect(await app.services.backup.createBackup('share', async () => true)).toEqual({
      fileName: 'pressure-backup_2027-01-07_to_2027-01-10.zip',
      recordCount: 3,
      missingPhotoCount: 0,
    });
    await app.restartApp();
    expect(app.services.backup.store.getState().lastBackupAt).toBe(app.dependencies.clock.getWallTimeMs());
    expect(await countRecordsWithoutBackup()).toBe(0);
    await editRecord(app, recordIds[0]!, { site: 'Corrected' });
    expect(await countRecordsWithoutBackup()).toBe(2);
  });

  test('does not count if the user says that the share sheet sent nothing', async () => {
    await editRecord(app, recordIds[0]!, { site: 'Corrected' });
    expect(await app.services.backup.createBackup('share', async () => false)).toBeNull();
    expect(await countRecordsWithoutBackup()).toBeGreaterThan(0);
  });

  test('does not count for a test that is edited while the file is being sent', async () => {
    app.beforeOperation = async (name) => {
      if (name === 'sendFile') await editRecord(app, recordIds[2]!, { notes: 'Late' });
    };
    await backUpApp(app);
    expect(await countRecordsWithoutBackup()).toBe(1);
  });

  test.each([
    ['sendFile', 'destinationFull'],
    ['appendChunk', 'diskFull'],
  ])('does not count if %s finds no space', async (operationName, code) => {
    app.beforeOperation = (name) => {
      if (name === operationName) throw new Error('ENOSPC');
    };
    await expect(backUpApp(app)).rejects.toMatchObject({ code });
    await expectNoChange();
  });

  test('is refused before the destination is asked for if the tablet lacks space', async () => {
    await app.executeSql('UPDATE photos SET sizeBytes = 10000000');
    app.dependencies.fileStore.availableBytes = 40_000_000;
    app.dependencies.fileTransfer.isPickerCancelled = true;
    await expect(backUpApp(app)).rejects.toMatchObject({
      code: 'diskFull',
      userMessage: expect.stringContaining('Free 11 MB'),
    });
  });

  test('that is cancelled at any step sends nothing and leaves no file', async () => {
    const labels = await cancelAtEveryStep(app, () => app.services.backup.createBackup('directory'), expectNoChange);
    expect(labels).toEqual(['Backing up', 'Packing records and photos', 'Writing the record list', 'Saving the file']);
    expect(app.dependencies.fileTransfer.sentFiles).toHaveLength(1);
  });

  test('leaves out a photo whose file is missing, says so, and restores', async () => {
    const [missingPhoto, remainingPhoto] = source.olderTest.photos;
    app.dependencies.fileStore.files.delete(missingPhoto!.path);
    expect(await app.services.backup.createBackup('directory')).toMatchObject({ missingPhotoCount: 1 });
    const restoredApp = await createRestoredApp(app.dependencies.fileTransfer.sentFiles[0]!.bytes);
    expect(await restoredApp.readSavedTests()).toEqual([
      source.newerTest,
      { ...source.olderTest, photos: [remainingPhoto] },
    ]);
  });

  test('is refused if a restore would refuse its size', async () => {
    app.dependencies.fileStore.files.set(source.newerTest.photos[0]!.path, new Uint8Array(32_000_001));
    await expect(backUpApp(app)).rejects.toMatchObject({ code: 'backupTooLarge' });
  });

  test('keeps both reports of two tests whose names differ only in case', async () => {
    await app.executeSql("UPDATE sessions SET site = IIF(meterNumber IS NULL, 'mill', 'MILL')");
    await app.executeSql("UPDATE measurements SET recordNumber = 'CFHJ-000' || slot");
    const reportNames = unzipFiles(await backUpApp(app))
      .map(({ name }) => name)
      .filter((name) => name.startsWith('reports/'));
    expect(reportNames).toEqual([
      'reports/2027-01-07_mill_CFHJ-0001.html',
      'reports/2027-01-07_MILL_CFHJ-0001 (2).html',
    ]);
  });

  test.each([0, Date.UTC(2150, 0)])(
    'without records, made at wallTimeMs=%d, restores its settings',
    async (wallTimeMs) => {
      const emptyApp = await createTestApp();
      emptyApp.dependencies.clock.setWallTimeMs(wallTimeMs);
      await emptyApp.services.settings.updateSettings({ unit: 'psi' });
      await restoreFile(app, await backUpApp(emptyApp));
      expect(await readAppData(app)).toEqual({
        ...source.data,
        settings: emptyApp.services.settings.store.getState().settings,
      });
    },
  );
});

describe('archive and delete', () => {
  const archiveRecords = (ids = recordIds) => app.services.backup.archiveAndDeleteRecords(ids);

  test('removes exactly the selection, and its file brings the selection back', async () => {
    const { olderTest } = source;
    expect(await archiveRecords([recordIds[1]!, recordIds[2]!, 'unknown'])).toMatchObject({
      fileName: 'pressure-archive_2027-01-07.zip',
      recordCount: 2,
    });
    expect(listRecordIds(...(await app.readSavedTests()))).toEqual([recordIds[0]]);
    expect([...app.dependencies.fileStore.files.keys()]).toEqual(olderTest.photos.map(({ path }) => path));
    expect(await countRecordsWithoutBackup()).toBe(1);
    expect(app.services.backup.store.getState().lastBackupAt).toBeNull();

    await restoreFile(app, app.dependencies.fileTransfer.sentFiles[0]!.bytes);
    expect(await readAppData(app)).toEqual(source.data);
  });

  test('of one point keeps the other points in the report but out of the data', async () => {
    await archiveRecords([recordIds[0]!]);
    const { bytes } = app.dependencies.fileTransfer.sentFiles[0]!;
    expect(readZipText(bytes, 'reports/')).toContain(source.olderTest.measurements[1]!.recordNumber);
    expect(listRecordIds(...(await (await createRestoredApp(bytes)).readSavedTests()))).toEqual([recordIds[0]]);
  });

  function corruptPhoto(bytes: Uint8Array) {
    bytes[Buffer.from(bytes).indexOf(source.data.files[source.olderTest.photos[0]!.path]!, 0, 'base64')]! ^= 1;
    return bytes;
  }

  test.each<[string, string, (bytes: Uint8Array) => Uint8Array]>([
    ['empty', 'archiveUnverified', () => new Uint8Array()],
    ['truncated', 'archiveUnverified', (bytes) => bytes.subarray(0, -30)],
    ['changed in one bit of a photo', 'archiveUnverified', corruptPhoto],
    ['another valid backup of the same records', 'archiveMismatch', () => source.bytes],
  ])('deletes nothing if the file read back is %s', async (_description, code, transformReadBack) => {
    app.dependencies.fileTransfer.transformReadBack = transformReadBack;
    await expect(archiveRecords()).rejects.toMatchObject({
      code,
      userMessage: expect.stringContaining('no record was deleted'),
    });
    await expectNoChange();
  });

  test.each([{ isPickerCancelled: true }, { transformReadBack: () => null }])(
    'deletes nothing if the user closes a picker (%#)',
    async (changes) => {
      Object.assign(app.dependencies.fileTransfer, changes);
      expect(await archiveRecords()).toBeNull();
      await expectNoChange();
    },
  );

  test('deletes nothing if cancelled at any step', async () => {
    expect(await cancelAtEveryStep(app, archiveRecords, expectNoChange)).toContain('Checking the saved file');
    expect(await readAppData(app)).toEqual({ ...source.data, tests: [], files: {} });
  });

  test('deletes nothing if a record is edited after it was written', async () => {
    app.beforeOperation = async (name) => {
      if (name === 'readBackFile') await editRecord(app, recordIds[2]!, { notes: 'Late' });
    };
    await expect(archiveRecords()).rejects.toMatchObject({ code: 'recordsChanged' });
    expect(app.services.records.store.getState().recordCount).toBe(3);
  });
});
