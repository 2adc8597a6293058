import { finishHold, getButton, openApp, startTest, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getSlips } from './support/simulator';

test.beforeEach(({ page }) => openApp(page));

test('the first load leads to visible slips without the simulator panel', async ({ page }) => {
  await startTest(page, { site: '12 Mill Lane' });
  await finishHold(page);
  await tapButton(page, 'Save & print');
  await expect(getSlips(page).first().getByText('12 Mill Lane')).toBeInViewport();
  await expect(getSlips(page)).toHaveText([/FAIL/, /PASS/, /FAIL/, /PASS/, /PASS/]);
  await expect(getButton(page, 'Simulator')).toHaveAttribute('aria-expanded', 'false');
});

test('a Japanese site name prints as a raster line, without question marks', async ({ page }) => {
  const site = '東京都港区芝公園';
  await startTest(page, { site, slots: [1] });
  await finishHold(page);
  await tapButton(page, 'Save & print');
  await expect(getSlips(page)).toContainText('PASS');
  await expect(getSlips(page)).not.toContainText('?');
  const firstBand = getSlips(page).locator('path').first();
  const widthDots = await firstBand.evaluate((path: SVGPathElement) => path.getBBox().width);
  // A glyph is 24 dots wide, or about half that where no Japanese font is installed.
  expect(widthDots).toBeGreaterThan(site.length * 10);
  expect(widthDots).toBeLessThanOrEqual(384);
});
