import {
  addCameraPhoto,
  advanceTime,
  expectScreen,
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
  STABILIZATION_MS,
  startTest,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  addSampleRecords,
  getSlips,
  listPhotoFiles,
  resetInstallation,
  setFaults,
  updateGauge,
} from './support/simulator';

const SLOTS = [1, 2, 3, 4, 5];

test.beforeEach(({ page }) => openApp(page));

test('1. Empty start', async ({ page }) => {
  await addSampleRecords(page, { recordCount: 3, photosPerTest: 1 });
  await resetInstallation(page);
  await expect(getText(page, '0 gauges connected · no printer')).toBeVisible();
  await openRecords(page);
  await expect(getText(page, 'No records yet')).toBeVisible();
  await expect(getText(page, '0/600')).toBeVisible();
  expect(await listPhotoFiles(page)).toEqual([]);
});

test('2. Six gauges', async ({ page }) => {
  await resetInstallation(page);
  await tapButton(page, 'Devices');
  await tapButton(page, 'Scan');
  for (const slot of SLOTS) {
    await expect(getText(page, `Tap a gauge to put it in slot ${slot}.`)).toBeVisible();
    await tapButton(page, new RegExp(`^WM00${12344 + slot}`));
  }
  await tapButton(page, /^WM0012350/);
  await expect(getText(page, 'All 5 slots in use')).toBeVisible();
  await tapButton(page, 'Done');
  for (const slot of SLOTS) await expect(getSlot(page, slot)).toContainText(`WM00${12344 + slot}`);
  await expect(getText(page, /WM0012350/)).toHaveCount(0);
});

test('3. Five at once', async ({ page }) => {
  await startTest(page);
  // While the clock is paused, a panel can show a new pressure only if it updates within the second that is advanced.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2 * STABILIZATION_MS);
  for (const kilopascals of [499, 498, 497]) {
    for (const slot of SLOTS) {
      await updateGauge(page, slot, { pressurePa: kilopascals * 1000 + slot * 100, leakPaPerMinute: 0 });
    }
    await advanceTime(page, 1_000);
    for (const slot of SLOTS) await expect(getText(getSlot(page, slot), `${kilopascals}.${slot}`)).toBeVisible();
  }
});

test('4. Pass verdict', async ({ page }) => {
  await startTest(page, { slots: [1], fields: { 'Target pressure': '500', 'Hold time': '1', 'Allowed drop': '5' } });
  await advanceTime(page, 15_000);
  await updateGauge(page, 1, { pressurePa: 497_000 });
  await advanceTime(page, 5_000);
  const panel = getSlot(page, 1);
  await expect(panel.getByRole('img', { name: '0.6% of the start pressure lost' })).toBeVisible();
  await expect(getText(panel, '0.6%')).toBeVisible();
  await finishHold(page);
  await expect(panel).toContainText(/Start\s*500\.0\skPa\s*End\s*497\.0\skPa\s*Drop\s*3\.0\skPa/);
  await expect(getText(panel, 'Pass')).toBeVisible();
});

test('5. Link loss', async ({ page }) => {
  await startTest(page, { slots: [1] });
  await advanceTime(page, 12_000);
  const panel = getSlot(page, 1);
  await expect(getText(panel, 'Holding')).toBeVisible();
  await updateGauge(page, 1, { isSilent: true });
  await advanceTime(page, 10_000);
  await expect(panel).toContainText('Link lost');
  await expect(panel).not.toContainText('Holding');
  await updateGauge(page, 1, { isSilent: false });
  await advanceTime(page, 4_000);
  await expect(getText(panel, 'Holding')).toBeVisible();
  await expect(panel.getByRole('img', { name: 'Pressure curve with 1 gap' })).toBeVisible();

  await finishHold(page);
  await tapButton(page, 'Save');
  await openRecord(page);
  const curve = page.getByRole('img', { name: 'Pressure curve with 1 gap' });
  await expect(curve.locator('path')).toHaveAttribute('d', /^M[^M]+M[^M]+$/);
});

test('6. Record cap', async ({ page }) => {
  await addSampleRecords(page, { recordCount: 598 });
  await expect(getButton(page, 'Records (598/600)')).toBeVisible();
  await fillSetup(page, { slots: [1, 2, 3] });
  await tapButton(page, 'Start');
  await expect(getText(page, 'Storage full — delete old records')).toBeVisible();
  await tapButton(page, 'Open Records');
  await expect(getText(page, '598/600')).toBeVisible();

  await tapButton(page, 'Back');
  await getSlot(page, 3).getByRole('checkbox').uncheck();
  await tapButton(page, 'Start');
  await expectScreen(page, 'Live measurement');
});

test('7. OCR', async ({ page }) => {
  await tapButton(page, 'New measurement');
  await tapButton(page, 'Read meter number');
  await tapButton(page, 'Capture');
  await getButton(page, 'A1234567').click({ timeout: 60_000 });
  await expectScreen(page, 'New measurement');
  await expect(getField(page, 'Meter number')).toHaveValue('A1234567');
});

test('8. No location', async ({ page }) => {
  await setFaults(page, { isLocationDenied: true });
  await fillSetup(page);
  await expect(getText(page, 'No location')).toBeVisible();
  await tapButton(page, 'Start');
  await finishHold(page);
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Records (5/600)')).toBeVisible();
  await openRecord(page);
  await expect(getText(page, 'No location')).toBeVisible();
});

test('9. Filter and sort', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 1400 });
  await addSampleRecords(page, { recordCount: 10, dayCount: 3 });
  await openRecords(page);
  /** Each text starts with the record's date and time, so text order is date order. */
  const readRows = () =>
    getRecordRows(page).evaluateAll((rows) =>
      rows
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((row) => row.textContent),
    );
  const countDates = (rows: string[]) => new Set(rows.map((row) => row.slice(0, 'YYYY-MM-DD'.length))).size;
  await expect(getRecordRows(page)).toHaveCount(10);
  const allRows = await readRows();
  const failedRows = allRows.filter((row) => row.endsWith('Fail')).sort();
  expect([countDates(allRows), countDates(failedRows), failedRows.length]).toEqual([3, 3, 3]);

  await tapButton(page, 'All verdicts');
  await tapButton(page, 'Fail');
  await tapButton(page, 'Date');
  await expect.poll(readRows).toEqual(failedRows);
  await tapButton(page, 'Date');
  await expect.poll(readRows).toEqual(failedRows.toReversed());
});

test('10. Print failure', async ({ page }) => {
  await setFaults(page, { isPrinterOff: true });
  await startTest(page);
  await finishHold(page);
  await tapButton(page, 'Save & print');
  await expect(getText(page, 'Print failed — retry from record')).toBeVisible();
  await expect(getButton(page, 'Records (5/600)')).toBeVisible();
  await expect(getSlips(page)).toHaveCount(0);

  await setFaults(page, { isPrinterOff: false });
  await openRecord(page);
  await tapButton(page, 'Print');
  await expect(getSlips(page)).toHaveCount(1);
});

test('11. Delete', async ({ page }) => {
  await addSampleRecords(page, { recordCount: 1, photosPerTest: 1 });
  const otherPhotoFiles = await listPhotoFiles(page);
  await startTest(page, { site: 'Pump house', slots: [1] });
  await finishHold(page);
  await addCameraPhoto(page);
  await addCameraPhoto(page);
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Records (2/600)')).toBeVisible();
  expect(await listPhotoFiles(page)).toHaveLength(3);

  await openRecord(page, 'Pump house');
  await tapButton(page, 'Delete');
  await tapButton(page.getByRole('dialog'), 'Delete');
  await expect(getText(page, '1/600')).toBeVisible();
  await expect.poll(() => listPhotoFiles(page)).toEqual(otherPhotoFiles);
});
