import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  advanceTime,
  downloadFile,
  finishHold,
  getButton,
  getField,
  getRecordRows,
  getSlot,
  getText,
  openApp,
  openRecords,
  STABILIZATION_MS,
  startTest,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { addSampleRecords, getSlips, resetInstallation, setFaults } from './support/simulator';

async function typeOnKeypad(page: Page, fieldLabel: string, keys: string) {
  await getField(page, fieldLabel).click();
  for (const key of [...keys, 'OK']) await tapButton(page.getByRole('dialog', { name: fieldLabel }), key);
}

test('a repeated five-point test takes three taps from Home to the printed slips', async ({ page }) => {
  await openApp(page);
  await startTest(page, { site: 'Harbour Court', fields: { 'Meter number': 'M-100' } });
  await finishHold(page);
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Records (5/600)')).toBeVisible();

  const tappedLabels: string[] = [];
  await page.exposeFunction('recordTap', (label: string) => tappedLabels.push(label));
  await page.evaluate(() =>
    addEventListener(
      'pointerdown',
      ({ target }) => window.recordTap(target.closest('button').lastChild.textContent),
      true,
    ),
  );
  await tapButton(page, 'Repeat last test');
  await tapButton(page, 'Start');
  await finishHold(page);
  await tapButton(page, 'Save & print');

  await expect(getSlips(page)).toContainText(Array(5).fill('Harbour Court'));
  await expect(getSlips(page).filter({ hasText: 'M-100' })).toHaveCount(0);
  expect(tappedLabels).toEqual(['Repeat last test', 'Start', 'Save & print']);
});

test('a working day: pair, test, fail, retest, print, correct and export', async ({ page }) => {
  const dialog = page.getByRole('dialog');
  await openApp(page);
  await resetInstallation(page);

  await test.step('pair two gauges and the printer', async () => {
    await tapButton(page, 'New measurement');
    await expect(getText(page, 'No gauge connected')).toBeVisible();
    await expect(getText(page, 'No printer chosen')).toBeVisible();
    await getButton(page, 'Open Devices').first().click();
    await tapButton(page, 'Scan');
    await advanceTime(page, 5_000);
    await tapButton(dialog, /^WM0012346/);
    await tapButton(dialog, /^WM0012347/);
    await tapButton(dialog, 'Done');
    await tapButton(page, 'Find printer');
    await tapButton(dialog, 'Simulated printer');
    for (const slot of [1, 2]) {
      await tapButton(getSlot(page, slot), 'Details');
      await typeOnKeypad(page, 'Full scale', '2000');
      await getField(page, 'Calibration due').fill('30.6.2027');
      await tapButton(dialog, 'Save');
    }
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
  });

  await test.step('run a 17.5 bar test from a preset', async () => {
    await tapButton(page, 'Settings');
    await page.getByRole('radio', { name: 'bar', exact: true }).click();
    await expect(getField(page, 'Default allowed drop')).toHaveValue('0.05');
    await getField(page, 'Company name').fill('Example Plumbing');
    await tapButton(page, 'Done');
    await tapButton(page, 'New measurement');
    await getField(page, 'Site name').fill('Harbor Court');
    await typeOnKeypad(page, 'Target pressure', '17.5');
    await getField(page, 'Allowed drop').click();
    await expect(getField(page, 'Value')).toBeFocused();
    await page.keyboard.type('0,1\n');
    await expect(getField(page, 'Allowed drop')).toHaveValue('0,1');
    await tapButton(page, 'Save as preset');
    await getField(page, 'Preset name').fill('Water main');
    await tapButton(dialog, 'Save');
    await tapButton(getSlot(page, 2), 'Label');
    await getField(page, 'Label of point 2').fill('Flat 2, hot');
    await tapButton(page, 'Read meter 2');
    await tapButton(page, 'Capture');
    await tapButton(page, 'A1234567');
    await tapButton(page, 'Start');
    await finishHold(page);
    await expect(getSlot(page, 1)).toContainText(/Pass.*Temperature 18\.5 °C to 18\.5 °C/);
    await expect(getSlot(page, 2)).toContainText(/Flat 2, hot.*Fail.*Meter A1234567/);
  });

  await test.step('retest the failed point and print it', async () => {
    await page.evaluate(() =>
      window.simulator.gauges.updateGauge(window.simulator.gauges.descriptors[2].id, { leakPaPerMinute: 0 }),
    );
    await tapButton(page, 'Save & retest');
    await expect(getSlot(page, 1).getByRole('checkbox')).not.toBeChecked();
    await tapButton(page, 'Start');
    await finishHold(page);
    await tapButton(page, 'Save & print');
    for (const expectedText of [
      'Example Plumbing',
      'Flat 2, hot',
      'A1234567',
      'Water main',
      '17.5 bar',
      '2027-06-30',
      'PASS',
    ]) {
      await expect(getSlips(page)).toContainText(expectedText);
    }
    await tapButton(page, 'Close preview');
  });

  await test.step('find the first test by its meter number, correct its site and export it', async () => {
    await tapButton(page, 'Records (3/600)');
    await getField(page, 'Search').fill('a123 4567');
    await expect(getRecordRows(page)).toHaveCount(2);
    await getRecordRows(page).filter({ hasText: 'Fail' }).click();
    await tapButton(page, 'Edit');
    await expect(dialog).toContainText('changes 2 records');
    await getField(page, 'Site name').fill('Harbour Court');
    await tapButton(dialog, 'Save');
    await expect(getText(page, 'Was “Harbor Court”, changed to “Harbour Court”')).toBeVisible();
    await tapButton(page, 'Back');
    await getField(page, 'Search').fill('harbour');
    await expect(getRecordRows(page)).toContainText(['Harbour Court', 'Harbour Court']);
    const csvText = await readFile(await (await downloadFile(page, 'Export CSV')).path(), 'utf8');
    expect(csvText.match(/Harbou?r Court/g)).toEqual(['Harbour Court', 'Harbour Court']);
  });

  await tapButton(page, 'Back');
  await tapButton(page, 'New measurement');
  await tapButton(page, 'Harbour Court');
  await tapButton(page, 'Water main');
  await expect(getField(page, 'Site name')).toHaveValue('Harbour Court');
  await expect(getField(page, 'Allowed drop')).toHaveValue('0.1');
});

test('a double tap on "Save & print" saves and prints once', async ({ page }) => {
  await openApp(page);
  await startTest(page, { slots: [1, 2] });
  await finishHold(page);
  await getButton(page, 'Save & print').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(getText(page, '2 slips sent to the printer')).toBeVisible();
  await advanceTime(page, 5_000);
  await expect(getSlips(page)).toHaveCount(2);
  await expect(getButton(page, 'Records (2/600)')).toBeVisible();
});

test('Retry after a print failure sends only the missing slips', async ({ page }) => {
  await openApp(page);
  await addSampleRecords(page, { recordCount: 3 });
  await page.evaluate(() => {
    const unsubscribe = window.simulator.store.subscribe(({ slips }) => {
      if (slips.length === 0) return;
      unsubscribe();
      window.simulator.store.setState({ isPaperOut: true });
    });
  });
  await openRecords(page);
  await page.getByRole('checkbox', { name: 'Select all' }).check();
  await tapButton(page, 'Print');
  await expect(getText(page, 'Print failed — retry from record')).toBeVisible();
  await setFaults(page, { isPaperOut: false });
  await tapButton(page, 'Retry');
  await expect(getText(page, '2 slips sent to the printer')).toBeVisible();
  await expect(getSlips(page)).toHaveCount(3);
});

test('a rendering error in one live panel stops neither the test nor the other panels', async ({ page }) => {
  const setFirstLabel = (label: unknown) =>
    page.evaluate(async (newLabel) => {
      (await window.simulator.services).session.store.getState().points[0].point.label = newLabel;
    }, label);
  await openApp(page);
  await startTest(page);
  // React throws when it is given an object as a child.
  await setFirstLabel({ isRenderable: false });
  await advanceTime(page, STABILIZATION_MS);
  await expect(getText(page, 'This point cannot be shown')).toBeVisible();
  await expect(getText(page, 'Holding')).toHaveCount(4);
  await setFirstLabel(null);
  await tapButton(page, 'Show again');
  for (const slot of [1, 2, 3, 4, 5]) await expect(getSlot(page, slot)).toBeInViewport({ ratio: 1 });
  await finishHold(page);
  await expect(getSlot(page, 1)).toContainText('Pass');
});

test('Home counts the free records from 550 on, and a picked date range includes both end days', async ({ page }) => {
  await openApp(page);
  await addSampleRecords(page, { recordCount: 549 });
  await expect(getButton(page, 'Records (549/600)')).toBeVisible();
  await expect(getText(page, /^Room for/)).toHaveCount(0);
  await startTest(page, { site: 'Latest site', slots: [1] });
  await finishHold(page);
  await tapButton(page, 'Save');
  await expect(getText(page, 'Room for 50 more records')).toBeVisible();
  await openRecords(page);
  await tapButton(page, 'All dates');
  for (const label of ['14', '15', 'Apply']) await tapButton(page.getByRole('dialog'), label);
  await expect(getButton(page, '2027-03-14 to 2027-03-15')).toBeVisible();
  await expect(getRecordRows(page).filter({ hasNotText: /2027-03-1[45]/ })).toHaveCount(0);
  await expect(getRecordRows(page).filter({ hasText: 'Latest site' })).toHaveCount(1);
});
