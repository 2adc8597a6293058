import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import {
  addCameraPhoto,
  chooseFile,
  downloadFile,
  finishHold,
  getButton,
  getField,
  getRecordRows,
  getText,
  openApp,
  openRecord,
  openRecords,
  startTest,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { addSampleRecords, listPhotoFiles, resetInstallation } from './support/simulator';

/** Every saved test with its samples, edits and photo bytes, and the settings. */
function readAppData(page: Page) {
  return page.evaluate(async () => {
    const { fileStore, services } = window.simulator;
    const { records, settings } = await services;
    await records.loadRecords();
    const sessionIds = new Set(records.store.getState().records.map(({ session }) => session.id));
    const tests = await Promise.all([...sessionIds].map(async (id) => (await records.getSessionDetail(id))!));
    const photoContents = await Promise.all(
      tests.flatMap(({ photos }) => photos.map(async ({ path }) => (await fileStore.readFile(path)).join())),
    );
    return { tests, photoContents, ...settings.store.getState() };
  });
}

const createZipUpload = (buffer: Buffer) => ({ name: 'backup.zip', mimeType: 'application/zip', buffer });

test('a backup restores every field, sample and photo byte on an empty installation', async ({ page }) => {
  await openApp(page);
  await addSampleRecords(page, { recordCount: 8, dayCount: 3 });
  await startTest(page, { site: 'Café 東京 <script>', slots: [1, 2] });
  await finishHold(page);
  await addCameraPhoto(page);
  await addCameraPhoto(page);
  await tapButton(page, 'Save');
  await openRecord(page, 'Café');
  await tapButton(page, 'Edit');
  const editDialog = page.getByRole('dialog', { name: 'Edit record' });
  await getField(editDialog, 'Notes').fill('=1+1');
  await tapButton(editDialog, /^Save/);
  await expect(getText(page, 'Edit history')).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');

  await tapButton(page, 'Settings');
  await getField(page, 'Company name').fill('Müller & Söhne');
  await expect(getText(page, 'No backup yet')).toBeVisible();
  const download = await downloadFile(page, 'Back up');
  expect(download.suggestedFilename()).toBe('pressure-backup_2027-03-12_to_2027-03-15.zip');
  await expect(getText(page, /^Last backup 2027-03-15 09:/)).toBeVisible();
  const expectedData = await readAppData(page);
  expect(expectedData.photoContents.map((content) => content.slice(0, 7))).toEqual(['255,216', '255,216']);
  expect(expectedData.tests[0]!.measurements[0]!.samples.length).toBeGreaterThan(50);

  await resetInstallation(page);
  await expect(getButton(page, 'Records (0/600)')).toBeVisible();
  expect(await listPhotoFiles(page)).toEqual([]);
  await tapButton(page, 'Settings');
  await chooseFile(page, 'Restore', await download.path());
  await tapButton(page, 'Replace settings');
  await expect(page.getByRole('dialog', { name: 'Restore finished' })).toContainText('10 records added');
  await openApp(page);
  await expect(getButton(page, 'Records (10/600)')).toBeVisible();
  expect(await readAppData(page)).toEqual(expectedData);
});

test('"Archive and delete" deletes only after the whole file has been read back, and Restore undoes it', async ({
  page,
}) => {
  await openApp(page);
  await addSampleRecords(page, { recordCount: 4, photosPerTest: 1, photoBytes: Uint8Array.of(255, 216, 255, 217) });
  const expectedData = await readAppData(page);
  await openRecords(page);
  await page.getByRole('checkbox', { name: 'Select all' }).check();

  async function downloadArchive() {
    await tapButton(page, 'Archive and delete');
    const dialog = page.getByRole('dialog', { name: 'Archive and delete 4 records?' });
    return readFile(await (await downloadFile(page, 'Archive and delete', dialog)).path());
  }

  await chooseFile(page, 'Choose downloaded file', createZipUpload((await downloadArchive()).subarray(0, -100)));
  await expect(getText(page, /could not be read back whole, so no record was deleted/)).toBeVisible();
  await tapButton(page, 'OK');
  await expect(getRecordRows(page)).toHaveCount(4);

  const archive = createZipUpload(await downloadArchive());
  await chooseFile(page, 'Choose downloaded file', archive);
  await expect(getText(page, 'No records yet')).toBeVisible();
  await expect(getText(page, '4 records archived and deleted')).toBeVisible();
  expect(await listPhotoFiles(page)).toEqual([]);

  await tapButton(page, 'Back');
  await tapButton(page, 'Settings');
  await chooseFile(page, 'Restore', archive);
  await expect(page.getByRole('dialog', { name: 'Restore finished' })).toContainText('4 records added');
  expect(await readAppData(page)).toEqual(expectedData);
});
