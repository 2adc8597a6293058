import { AppError } from '../../domain/AppError';
import type { CancelTimer } from '../../ports/Clock';
import type { BleEnvironment } from './BleEnvironment';
import type { BleError } from './BleError';
import { createEmitter } from './emitter';
import { createNativeScan } from './nativeScan';
import type { Radio } from './radio';

/** Counted from the native start, so a scan that the start limit delays is not shortened. */
const SCAN_DURATION_MS = 10_000;
/** Time for an advertising peripheral to connect before the scan resumes. */
const SCAN_PAUSE_MS = 2_000;
/** Core Bluetooth's value for an unknown signal strength. */
const RSSI_UNAVAILABLE = 127;

export type Advertisement = { id: string; name: string; rssiDbm: number };

type ScanRequest = {
  reportAdvertisement(advertisement: Advertisement): void;
  startTimer(): void;
  endRequest(error: BleError | null): void;
};

export type Scanner = {
  /**
   * Reports each named, connectable peripheral once, if `identifyDevice` accepts it. Concurrent calls share one scan.
   * Resolves without results unless Bluetooth is on; rejects with code `scanFailed` if the system refuses the scan.
   */
  scanPeripherals<Device>(
    identifyDevice: (advertisement: Advertisement) => Device | null,
    onFound: (device: Device, rssiDbm: number) => void,
    signal: AbortSignal,
  ): Promise<void>;
  /**
   * Resolves when no native scan runs, as `connect` requires. A peripheral that the scan has seen pauses it, once per
   * scan. Any other waits, so the retries for an absent gauge take nothing from the user's scan.
   */
  waitUntilIdle(peripheralId: string, signal: AbortSignal): Promise<void>;
};

function createScanError(cause: BleError): AppError {
  const userMessage = 'The scan did not work. Switch Bluetooth off and on, then scan again.';
  return new AppError({ code: 'scanFailed', message: cause.message, userMessage, cause });
}

export function createScanner(environment: BleEnvironment, radio: Radio): Scanner {
  const { manager, clock } = environment;
  const requests = new Set<ScanRequest>();
  const seenIds = new Set<string>();
  const pausingIds = new Set<string>();
  /** Fires when a peripheral is first seen and when the native scan stops. */
  const changeEvents = createEmitter();
  const nativeScan = createNativeScan(environment, {
    onStarted: () => requests.forEach((request) => request.startTimer()),
    onEnded: endAllRequests,
  });

  radio.subscribeToState((state) => {
    if (state !== 'on') endAllRequests(null);
  });

  manager.onDiscoverPeripheral(({ id, rssi, name: cachedName, advertising }) => {
    if (requests.size === 0) return;
    if (!seenIds.has(id)) {
      seenIds.add(id);
      changeEvents.emitEvent();
    }
    const name = (advertising.localName ?? cachedName)?.trim();
    if (!name || advertising.isConnectable === false || rssi === RSSI_UNAVAILABLE) return;
    requests.forEach((request) => request.reportAdvertisement({ id, name, rssiDbm: rssi }));
  });

  function endAllRequests(error: BleError | null): void {
    requests.forEach((request) => request.endRequest(error));
  }

  function stopNativeScan(): void {
    nativeScan.stopScan();
    changeEvents.emitEvent();
  }

  function removeRequest(request: ScanRequest): void {
    requests.delete(request);
    if (requests.size > 0) return;
    seenIds.clear();
    pausingIds.clear();
    stopNativeScan();
  }

  return {
    async scanPeripherals(identifyDevice, onFound, signal) {
      if (!(await radio.checkAvailability()) || signal.aborted) return;
      await new Promise<void>((resolve, reject) => {
        const reportedIds = new Set<string>();
        let cancelTimer: CancelTimer | undefined;
        const completeRequest = () => request.endRequest(null);
        const request: ScanRequest = {
          reportAdvertisement(advertisement) {
            const device = reportedIds.has(advertisement.id) ? null : identifyDevice(advertisement);
            if (device === null) return;
            reportedIds.add(advertisement.id);
            onFound(device, advertisement.rssiDbm);
          },
          startTimer() {
            cancelTimer ??= clock.setTimeout(completeRequest, SCAN_DURATION_MS);
          },
          endRequest(error) {
            cancelTimer?.();
            signal.removeEventListener('abort', completeRequest);
            removeRequest(request);
            if (error) reject(createScanError(error));
            else resolve();
          },
        };
        signal.addEventListener('abort', completeRequest);
        requests.add(request);
        if (nativeScan.isRunning()) request.startTimer();
        else nativeScan.scheduleScan(0);
      });
    },

    async waitUntilIdle(peripheralId, signal) {
      while (!signal.aborted) {
        if (seenIds.has(peripheralId) && !pausingIds.has(peripheralId)) {
          pausingIds.add(peripheralId);
          stopNativeScan();
          nativeScan.scheduleScan(SCAN_PAUSE_MS);
        }
        if (nativeScan.isRunning()) await changeEvents.waitForEvent();
        await nativeScan.waitForStop();
        if (!nativeScan.isRunning()) return;
      }
    },
  };
}
