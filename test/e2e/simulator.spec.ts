import axe from 'axe-core';
import {
  chooseFile,
  downloadFile,
  expectScreen,
  finishHold,
  getButton,
  getSlot,
  getText,
  openApp,
  openRecord,
  openRecords,
  startTest,
  tapButton,
  advanceTime,
} from './support/app';
import { expect, test } from './support/fixtures';
import { addSampleRecords, getSlips } from './support/simulator';

test.beforeEach(({ page }) => openApp(page));

test('the expanded panel and its slip preview never cover the app and have no axe violation', async ({ page }) => {
  await tapButton(page, 'Simulator');
  await page.getByLabel('Record count').fill('3');
  await tapButton(page, 'Add sample records');
  await expect(getButton(page, 'Records (3/600)')).toBeVisible();
  await openRecord(page);
  await tapButton(page, 'Print');
  await expect(getSlips(page)).toHaveCount(1);
  await page.evaluate(axe.source);
  expect(await page.evaluate(`axe.run('aside').then((results) => results.violations)`)).toEqual([]);

  const getBounds = (role: 'main' | 'complementary') =>
    page.getByRole(role).evaluate((element) => element.getBoundingClientRect());
  expect((await getBounds('main')).right).toBe((await getBounds('complementary')).left);
  await page.setViewportSize({ width: 390, height: 844 });
  expect((await getBounds('main')).bottom).toBe((await getBounds('complementary')).top);
});

test('the panel controls a gauge and the Bluetooth state', async ({ page }) => {
  await tapButton(page, 'Devices');
  await tapButton(page, 'Simulator');
  const gauge = page.getByRole('group', { name: 'WM0012345' });
  await gauge.getByLabel('Pressure (kPa)').fill('321.5');
  await gauge.getByLabel('Battery (%)').fill('9');
  await gauge.getByLabel('Weak signal').check();
  await expect(getSlot(page, 1)).toContainText(/Weak.*321\.5\skPa.*Battery 9%/);

  await page.getByLabel('Bluetooth off').check();
  await expect(getSlot(page, 2)).toContainText(/lost/i);
  await page.getByLabel('Bluetooth off').uncheck();
  await expect(getSlot(page, 2)).toContainText('Connected');
});

test('a trace plays from its beginning at Start, and 60× speed causes no gap', async ({ page }) => {
  const readings = Array.from({ length: 70 }, (_, second) => [second * 1000, second < 10 ? 510 : 503.5]);
  const trace = {
    name: 'step',
    targetKpa: 500,
    holdMinutes: 1,
    allowedDropKpa: 5,
    resolutionKpa: 0.1,
    stopAtMs: 70_000,
  };
  const buffer = Buffer.from(JSON.stringify({ ...trace, readings }));
  await tapButton(page, 'Simulator');
  await chooseFile(page, 'Load trace file', { name: 'step.jsonl', mimeType: 'text/plain', buffer });
  await page.getByRole('group', { name: 'WM0012345' }).getByLabel('At Start').selectOption('Play step');
  await advanceTime(page, 30_000);
  await startTest(page, { slots: [1] });
  await tapButton(page, '60×');
  await expectScreen(page, 'Result');
  await expect(getSlot(page, 1)).toContainText(/Start\s*510\.0\skPa\s*End\s*503\.5\skPa/);
  await tapButton(page, 'Save');
  await openRecord(page);
  await expect(page.getByRole('img', { name: 'Pressure curve', exact: true })).toBeVisible();
});

test('a gallery photo is stored upright with a long edge of 1600 px', async ({ page }) => {
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 2000, height: 1000 }).toDataURL('image/jpeg'),
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  // An APP1 segment whose only tag is Orientation = 6: rotate 90° clockwise.
  const exif = Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]);
  await startTest(page);
  await finishHold(page);
  await tapButton(page, 'Add photo');
  await chooseFile(page, 'Gallery', { name: 'pipe.jpg', mimeType: 'image/jpeg', buffer });
  const image = getButton(page, 'Photo 1').locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 800);
  await expect(image).toHaveJSProperty('naturalHeight', 1600);
});

test('declining the read-back prompt keeps the records', async ({ page }) => {
  await addSampleRecords(page, { recordCount: 2 });
  await openRecords(page);
  await page.getByRole('checkbox', { name: 'Select all' }).check();
  for (const buttonName of ['Keep the records', 'Cancel']) {
    await tapButton(page, 'Archive and delete');
    await downloadFile(page, 'Archive and delete', page.getByRole('dialog'));
    await expect(getButton(page, 'Choose downloaded file')).toBeVisible();
    await tapButton(page, buttonName);
    await expect(getButton(page, 'Choose downloaded file')).toBeHidden();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getText(page, '2/600')).toBeVisible();
  }
});

test('a selection of 12 tests downloads 12 reports and previews the last', async ({ page }) => {
  const fileNames = new Set<string>();
  page.on('download', (download) => fileNames.add(download.suggestedFilename()));
  await addSampleRecords(page, { recordCount: 12, maxPointsPerTest: 1 });
  await openRecords(page);
  await page.getByRole('checkbox', { name: 'Select all' }).check();
  await tapButton(page, 'PDF report');
  await expect.poll(() => fileNames.size).toBe(12);
  await expect(page.frameLocator('iframe').getByRole('heading', { name: 'Pressure test report' })).toBeVisible();
  await expect(getButton(page, 'Print or save as PDF')).toBeVisible();
});
