import { expectScreen, getRecordRows, openApp, openRecords, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { addSampleRecords } from './support/simulator';

const MAX_MOUNTED_ROW_COUNT = 40;

test('the list keeps few rows mounted, and its scroll offset, while a record is open', async ({ page }) => {
  await openApp(page, { isPanelHidden: true });
  await addSampleRecords(page, { recordCount: 120 });
  await openRecords(page);
  const mountedRows = page.locator('[role=group][aria-label^="Record "]');
  const middleRow = page.getByRole('group', { name: /^Record \w+-0060$/ });
  await getRecordRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    expect(await middleRow.count()).toBe(1);
  }).toPass({ intervals: [50] });

  await middleRow.getByRole('button').click();
  await expect(page.getByRole('img', { name: /^Pressure curve/ }).locator('path')).toBeAttached();
  expect(await mountedRows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);

  await tapButton(page, 'Back');
  await expectScreen(page, 'Records');
  await expect(middleRow).toBeInViewport();
  expect(await mountedRows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
