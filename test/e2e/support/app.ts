import { expect, type Locator, type Page } from '@playwright/test';

/** The first reading takes up to 1 s, and the hold starts with the fifth. */
export const STABILIZATION_MS = 6_000;

export const getButton = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const getField = (scope: Page | Locator, name: string) => scope.getByRole('textbox', { name, exact: true });

/** Ignores the screens that the navigation stack keeps mounted below the open one. */
export const getText = (scope: Page | Locator, text: string | RegExp) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

/** The panel of `slot` on Devices, Setup, Live measurement or Result. */
export const getSlot = (page: Page, slot: number) => page.getByRole('group', { name: `Slot ${slot}`, exact: true });

/** The rendered rows of Records. The list recycles rows, so their DOM order need not be their order on screen. */
export const getRecordRows = (page: Page) => page.getByRole('group', { name: /^Record / }).getByRole('button');

export const tapButton = (scope: Page | Locator, name: string | RegExp) => getButton(scope, name).click();

export const expectScreen = (page: Page, title: string | RegExp) =>
  expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();

/** Loads Home. With `isPanelHidden` the app has the whole viewport. */
export async function openApp(page: Page, { isPanelHidden = false } = {}) {
  await page.goto(isPanelHidden ? '/?simulator=hidden' : '/');
  await expect(getButton(page, 'New measurement')).toBeVisible();
  await advanceTime(page, 1_000);
}

/** Skips ahead. The dev entry's clock then fires every timer of the skipped period, each at its own due time. */
export async function advanceTime(page: Page, durationMs: number) {
  await page.clock.fastForward(durationMs);
}

/** Goes from Home to Setup and fills it in. `fields` maps further labels to their text; `slots` defaults to all. */
export async function fillSetup(
  page: Page,
  {
    site = '12 Mill Lane',
    slots,
    fields = {},
  }: { site?: string; slots?: number[]; fields?: Record<string, string> } = {},
) {
  await tapButton(page, 'New measurement');
  for (const [label, text] of Object.entries({ 'Site name': site, ...fields })) await getField(page, label).fill(text);
  for (const slot of [1, 2, 3, 4, 5]) {
    if (slots && !slots.includes(slot)) await getSlot(page, slot).getByRole('checkbox').uncheck();
  }
}

/** Goes from Home to Live measurement. */
export async function startTest(page: Page, setup?: Parameters<typeof fillSetup>[1]) {
  await fillSetup(page, setup);
  await tapButton(page, 'Start');
  await expectScreen(page, 'Live measurement');
}

/** Goes from Live measurement to Result. */
export async function finishHold(page: Page, holdMinutes = 1) {
  await expectScreen(page, 'Live measurement');
  await advanceTime(page, STABILIZATION_MS + holdMinutes * 60_000);
  await expectScreen(page, 'Result');
}

/** On Result, adds the fake camera's picture. */
export async function addCameraPhoto(page: Page) {
  const thumbnails = getButton(page, /^Photo \d$/);
  const photoCount = await thumbnails.count();
  await tapButton(page, 'Add photo');
  await tapButton(page, 'Camera');
  await expect(thumbnails).toHaveCount(photoCount + 1);
}

/** Goes from Home to Records. */
export async function openRecords(page: Page) {
  await tapButton(page, /^Records \(/);
  await expectScreen(page, 'Records');
}

/** Goes from Home to the detail of a record whose row contains `rowText`. */
export async function openRecord(page: Page, rowText = '') {
  await openRecords(page);
  await getRecordRows(page).filter({ hasText: rowText }).first().click();
  await expectScreen(page, /^Record \S+$/);
}

/** Taps `buttonName` and answers the file chooser that it opens. */
export async function chooseFile(page: Page, buttonName: string, file: Parameters<Locator['setInputFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Taps `buttonName` and returns the download that it starts. */
export async function downloadFile(page: Page, buttonName: string, scope: Page | Locator = page) {
  const download = page.waitForEvent('download');
  await tapButton(scope, buttonName);
  return download;
}
