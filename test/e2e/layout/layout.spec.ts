import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { expect, test } from '../support/fixtures';
import { findLayoutFaults } from './findLayoutFaults';
import { visitAllViews } from './visitAllViews';

const DISPLAYS = [
  { width: 1280, height: 800, colorScheme: 'light' },
  { width: 960, height: 600, colorScheme: 'dark' },
  { width: 800, height: 1280, colorScheme: 'light' },
  { width: 390, height: 844, colorScheme: 'light' },
] as const;

async function findFaults(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const results = await window.axe.run({ resultTypes: ['violations'] });
    return results.violations.map(({ id, nodes }) => `axe ${id}: ${nodes[0].html.slice(0, 200)}`);
  });
  return [...(await page.evaluate(findLayoutFaults)), ...violations];
}

for (const { colorScheme, ...viewport } of DISPLAYS) {
  const displayName = `${viewport.width}x${viewport.height}`;
  test(`every screen and dialog is usable at ${displayName}, ${colorScheme}`, async ({ page }) => {
    test.slow();
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    const faults: string[] = [];
    let viewIndex = 0;
    await visitAllViews(page, async (viewName) => {
      faults.push(...(await findFaults(page)).map((fault) => `${viewName}: ${fault}`));
      if (!process.env.SCREENSHOT_DIRECTORY) return;
      const fileName = `${String(viewIndex++).padStart(2, '0')}-${viewName.replace(/\W+/g, '-')}.png`;
      await page.screenshot({ path: `${process.env.SCREENSHOT_DIRECTORY}/${displayName}/${fileName}` });
    });
    expect(faults).toEqual([]);
  });
}

test('the layout check reports each kind of fault', async ({ page }) => {
  await page.setContent(`
    <button style="width: 63px; height: 64px">Small</button>
    <p style="width: 20px; overflow: hidden">Truncated</p>
    <p style="height: 0; margin: 0">First</p><p style="margin: 0">Second</p>
    <input style="width: 2000px; height: 64px">`);
  const faults = (await findFaults(page)).join('\n');
  for (const expectedFault of [
    'Horizontal page scroll',
    'Small target "Small"',
    'Off-screen target',
    'Clipped text "Truncated"',
    'Overlapping text "First" and "Second"',
    'axe label',
  ]) {
    expect(faults).toContain(expectedFault);
  }
});
