import {
  addCameraPhoto,
  advanceTime,
  fillSetup,
  finishHold,
  getButton,
  getField,
  getRecordRows,
  getSlot,
  getText,
  openApp,
  openRecord,
  openRecords,
  startTest,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { addSampleRecords, listPhotoFiles, updateGauge, waitForPendingWrites } from './support/simulator';

test.beforeEach(({ page }) => openApp(page));

test('a reload in mid-hold recovers the test as interrupted, with at most 5 s lost', async ({ page }) => {
  await startTest(page, { site: 'Pump house' });
  await advanceTime(page, 25_000);
  await updateGauge(page, 1, { pressurePa: 498_000 });
  await advanceTime(page, 5_000);
  await expect(getSlot(page, 1)).toContainText('498.0');
  await waitForPendingWrites(page);
  await page.reload();

  await expect(getText(page, 'Test recovered')).toBeVisible();
  await expect(getText(page, 'Incomplete')).toHaveCount(5);
  await expect(getSlot(page, 1)).toContainText(/Start\s*500\.0\skPa\s*End\s*498\.0\skPa.*app was closed/);
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Records (5/600)')).toBeVisible();
  await page.reload();
  await openRecord(page, 'Pump house');
  await expect(page.getByRole('img', { name: 'Pressure curve' })).toBeVisible();
});

test('a reload on Result keeps the verdicts, the photo and the notes until Save', async ({ page }) => {
  await startTest(page);
  await finishHold(page);
  await getField(page, 'Notes').fill('Union under the sink weeps');
  await addCameraPhoto(page);
  await page.reload();

  await expect(getText(page, '3 of 5 passed')).toBeVisible();
  await expect(getText(page, 'Fail')).toHaveCount(2);
  await expect(getField(page, 'Notes')).toHaveValue('Union under the sink weeps');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Records (5/600)')).toBeVisible();
  await page.reload();

  await openRecord(page);
  await expect(getText(page, 'Union under the sink weeps')).toBeVisible();
  await expect(getButton(page, 'Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 1200);
});

test('a half-filled Setup survives a reload', async ({ page }) => {
  const fields = { 'Site name': 'Harbour Ro', 'Meter number': '77-104 B', 'Allowed drop': '2,5' };
  await fillSetup(page, { fields, slots: [1, 2, 3, 4] });
  await waitForPendingWrites(page);
  await page.reload();

  await tapButton(page, 'New measurement');
  for (const [label, text] of Object.entries(fields)) await expect(getField(page, label)).toHaveValue(text);
  await expect(getSlot(page, 4).getByRole('checkbox')).toBeChecked();
  await expect(getSlot(page, 5).getByRole('checkbox')).not.toBeChecked();
});

test('settings and slots survive a reload, and the gauges connect by themselves', async ({ page }) => {
  await tapButton(page, 'Settings');
  await page.getByRole('radio', { name: 'bar', exact: true }).click();
  await page.getByRole('radio', { name: '80 mm' }).click();
  await tapButton(page, 'Done');
  await tapButton(page, 'Devices');
  await tapButton(getSlot(page, 2), 'Forget');
  await tapButton(page.getByRole('dialog'), 'Forget');
  await expect(getSlot(page, 2)).toContainText('Free slot');
  await page.reload();

  await expect(getText(page, /^bar · 80 mm/)).toBeVisible();
  await expect(getText(page, '4 gauges connected')).toBeVisible();
  await tapButton(page, 'Devices');
  await expect(getSlot(page, 2)).toContainText('Free slot');
  await expect(getSlot(page, 3)).toContainText('WM0012347');
});

test('a second tab can neither open nor erase the data until the first one closes', async ({ page, context }) => {
  await addSampleRecords(page, { recordCount: 1, photosPerTest: 2 });
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(getText(secondPage, /already open in another tab/)).toBeVisible();
  await tapButton(secondPage, 'Simulator');
  await tapButton(secondPage, 'Fresh install');
  await Promise.all([secondPage.waitForEvent('load'), tapButton(secondPage, 'Erase everything')]);
  await expect(getText(secondPage, /already open in another tab/)).toBeVisible();

  await page.bringToFront();
  await startTest(page, { slots: [1] });
  await finishHold(page);
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Records (2/600)')).toBeVisible();
  await page.close();
  await secondPage.reload();
  await openRecords(secondPage);
  await expect(getRecordRows(secondPage)).toHaveCount(2);
  expect(await listPhotoFiles(secondPage)).toHaveLength(2);
});
