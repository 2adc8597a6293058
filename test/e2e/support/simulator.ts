import { expect, type Page } from '@playwright/test';
import type { FakeGaugeState } from '../../../dev/fakes/FakeGauge';
import type { SampleOptions } from '../../../dev/sampleRecords';
import type { FaultName } from '../../../dev/simulator/simulatorStore';
import { PHOTO_DIRECTORY } from '../../../src/ports/FileStore';
import { getButton, tapButton } from './app';

/** The slips in the preview, newest first. */
export const getSlips = (page: Page) => page.getByRole('region', { name: 'Slip preview' }).getByRole('figure');

/** Changes the gauge that the first load assigned to `slot`. */
export function updateGauge(page: Page, slot: number, changes: Partial<FakeGaugeState>) {
  return page.evaluate(
    (update) => {
      const { gauges } = window.simulator;
      gauges.updateGauge(gauges.descriptors[update.slot - 1]!.id, update.changes);
    },
    { slot, changes },
  );
}

export function setFaults(page: Page, faults: Partial<Record<FaultName, boolean>>) {
  return page.evaluate((changes) => window.simulator.store.setState(changes), faults);
}

/** A second call in one test needs a `seed` of its own. */
export function addSampleRecords(page: Page, options: SampleOptions) {
  return page.evaluate((sampleOptions) => window.simulator.addSampleRecords(sampleOptions), { seed: 1, ...options });
}

export function listPhotoFiles(page: Page) {
  return page.evaluate((directory) => window.simulator.fileStore.listFiles(directory), PHOTO_DIRECTORY);
}

/** Uses "Fresh install" in the folded panel, and waits for Home. */
export async function resetInstallation(page: Page) {
  await tapButton(page, 'Simulator');
  await tapButton(page, 'Fresh install');
  await Promise.all([page.waitForEvent('load'), tapButton(page, 'Erase everything')]);
  await expect(getButton(page, 'New measurement')).toBeVisible();
}

/** Drafts and readings are written in the background. One read queues behind each of up to two pending writes. */
export function waitForPendingWrites(page: Page) {
  return page.evaluate(async () => {
    const { records } = await window.simulator.services;
    await records.getSessionDetail('');
    await records.getSessionDetail('');
  });
}
