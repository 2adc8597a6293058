import {
  addCameraPhoto,
  advanceTime,
  expectScreen,
  fillSetup,
  getButton,
  getField,
  getRecordRows,
  getSlot,
  getText,
  openApp,
  openRecords,
  tapButton,
} from '../e2e/support/app';
import { expect, test } from '../e2e/support/fixtures';
import { addSampleRecords, getSlips, updateGauge } from '../e2e/support/simulator';

const IMAGE_DIRECTORY = 'docs/images';
const POINT_LABELS = ['Flat 1, cold water', 'Flat 1, hot water', 'Flat 2, cold water', 'Flat 2, hot water', 'Riser'];

test('write the screenshots of the user guide', async ({ page }) => {
  const saveScreenshot = (name: string) => page.screenshot({ path: `${IMAGE_DIRECTORY}/${name}.png` });
  await openApp(page, { isPanelHidden: true });
  await addSampleRecords(page, { recordCount: 143, holdMinutes: 10 });

  await tapButton(page, 'Devices');
  await tapButton(getSlot(page, 2), 'Details');
  await getField(page, 'Calibration due').fill('2027-11-30');
  await tapButton(page, 'Save');
  await expectScreen(page, 'Devices');
  await saveScreenshot('devices');
  await tapButton(page, 'Back');

  await tapButton(page, 'Settings');
  await getField(page, 'Company name').fill('Example Plumbing');
  await getField(page, 'Contact line').fill('office@example.com');
  await getField(page, 'Technician').fill('Crew 2');
  await getField(page, 'Technician').blur();
  await saveScreenshot('settings');
  await tapButton(page, 'Done');

  await fillSetup(page, { site: 'Harbour Court, block B' });
  await tapButton(page, 'Read meter number');
  await tapButton(page, 'Capture');
  await expect(getButton(page, 'A1234567')).toBeVisible();
  await saveScreenshot('camera');
  await tapButton(page, 'A1234567');
  await tapButton(page, 'Save as preset');
  await getField(page, 'Preset name').fill('Quick check');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Quick check')).toBeVisible();
  await saveScreenshot('setup');
  for (const [slotIndex, label] of POINT_LABELS.entries()) {
    await tapButton(getSlot(page, slotIndex + 1), 'Label');
    await getField(page, `Label of point ${slotIndex + 1}`).fill(label);
  }

  await tapButton(page, 'Start');
  await expectScreen(page, 'Live measurement');
  await advanceTime(page, 18_000);
  await updateGauge(page, 2, { isSilent: true });
  await advanceTime(page, 7_000);
  await updateGauge(page, 2, { isSilent: false, isSignalWeak: true });
  await advanceTime(page, 12_000);
  await expect(getText(page, 'Over 5 kPa')).toBeVisible();
  await saveScreenshot('live');
  await advanceTime(page, 35_000);
  await getField(page, 'Notes').fill('Flat 2: elbow under the sink is wet.');
  await addCameraPhoto(page);
  await expect(getButton(page, 'Photo 1').locator('img')).toBeAttached();
  await saveScreenshot('result');
  await tapButton(page, 'Save');
  await expect(getText(page, '5 records saved')).toBeVisible();
  await saveScreenshot('home');
  await advanceTime(page, 15_000);

  await openRecords(page);
  const recordRow = getRecordRows(page).filter({ hasText: 'block B' }).filter({ hasText: POINT_LABELS[1] });
  await expect(recordRow).toBeVisible();
  await saveScreenshot('records');
  await recordRow.click();
  await expect(getText(page, 'Time (s)')).toBeVisible();
  await saveScreenshot('record-detail');

  await page.setViewportSize({ width: 1800, height: 1400 });
  await openApp(page);
  await openRecords(page);
  await recordRow.click();
  await tapButton(page, 'Print');
  await getSlips(page)
    .locator('svg')
    .screenshot({ path: `${IMAGE_DIRECTORY}/slip.png` });
});
