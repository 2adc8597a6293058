import { SLOTS } from '../../src/domain/limits';
import type { GaugeDescriptor, Printer } from '../../src/domain/model';
import { PHOTO_DIRECTORY } from '../../src/ports/FileStore';
import type { SqlExecutor } from '../../src/ports/SqlExecutor';
import type { Services } from '../../src/services/Services';
import { DOWNLOAD_DIRECTORY } from '../browser/downloadTransfer';
import type { BlobFileStore } from '../browser/opfsFileStore';
import { deletePersistentDatabase, openPersistentDatabase } from '../browser/persistentDatabase';
import { acquireTabLock } from '../browser/tabLock';

const RESET_REQUESTED_KEY = 'isResetRequested';
const FIRST_LOAD_DONE_KEY = 'isFirstLoadDone';

/** The next start deletes the data, because by then it holds the tab lock and no service is writing. */
export function requestFreshInstall(): void {
  sessionStorage.setItem(RESET_REQUESTED_KEY, 'true');
  localStorage.setItem(FIRST_LOAD_DONE_KEY, 'true');
  location.reload();
}

export async function openInstallation(fileStore: BlobFileStore): Promise<SqlExecutor> {
  const isResetRequested = sessionStorage.getItem(RESET_REQUESTED_KEY) !== null;
  sessionStorage.removeItem(RESET_REQUESTED_KEY);
  await acquireTabLock();
  if (isResetRequested) {
    await deletePersistentDatabase();
    await fileStore.deleteDirectory(PHOTO_DIRECTORY);
  }
  await fileStore.deleteDirectory(DOWNLOAD_DIRECTORY);
  return openPersistentDatabase();
}

export async function assignDevicesOnFirstLoad(
  services: Services,
  gauges: readonly GaugeDescriptor[],
  printer: Printer,
): Promise<void> {
  if (localStorage.getItem(FIRST_LOAD_DONE_KEY) !== null) return;
  for (const gauge of gauges.slice(0, SLOTS.length)) await services.gauges.assignGauge(gauge);
  await services.printing.selectPrinter(printer);
  localStorage.setItem(FIRST_LOAD_DONE_KEY, 'true');
}
