import type { BleScanMode } from 'react-native-ble-manager';
import type { CancelTimer } from '../../ports/Clock';
import type { BleEnvironment } from './BleEnvironment';
import { BleError } from './BleError';
import { runWithTimeout } from './timeouts';

/** Android returns no results for a sixth scan within 30 s. The extra second covers the delay of the native call. */
const MAX_START_COUNT = 5;
const START_WINDOW_MS = 31_000;

/** Ends a scan natively while JS timers are suspended. */
const NATIVE_TIMEOUT_SECONDS = 30;
const LOW_LATENCY_MODE: BleScanMode.LowLatency = 2;
const STATUS_STOP_REQUESTED = 0;
const STATUS_TIMEOUT = 10;

type NativeScanListeners = {
  onStarted(): void;
  /** The scan ended without `stopScan`. `error` is null after NATIVE_TIMEOUT_SECONDS. */
  onEnded(error: BleError | null): void;
};

type NativeScan = {
  isRunning(): boolean;
  /** Starts after `minDelayMs` and within Android's start limit. Ignored while a scan is running or scheduled. */
  scheduleScan(minDelayMs: number): void;
  /** Also cancels a scheduled start. */
  stopScan(): void;
  /** Resolves when the library has answered the last `stopScan`. */
  waitForStop(): Promise<void>;
};

/** The library's single scan, without a service filter: neither gauges nor printers reliably advertise theirs. */
export function createNativeScan(
  { manager, clock, platform }: BleEnvironment,
  { onStarted, onEnded }: NativeScanListeners,
): NativeScan {
  let startTimesMs: number[] = [];
  let isRunning = false;
  let cancelStart: CancelTimer | null = null;
  let lastStop = Promise.resolve();

  manager.onStopScan(({ status = STATUS_STOP_REQUESTED }) => {
    if (!isRunning || status === STATUS_STOP_REQUESTED) return;
    onEnded(status === STATUS_TIMEOUT ? null : new BleError('rejected', `scan ended with status=${status}`));
  });

  function getLimitDelayMs(): number {
    const oldestStartMs = startTimesMs[MAX_START_COUNT - 1];
    if (platform.os === 'ios' || oldestStartMs === undefined) return 0;
    return oldestStartMs + START_WINDOW_MS - clock.getMonotonicTimeMs();
  }

  function startScan(): void {
    cancelStart = null;
    isRunning = true;
    startTimesMs = [clock.getMonotonicTimeMs(), ...startTimesMs].slice(0, MAX_START_COUNT);
    // Without duplicates, iOS may report a peripheral only before the scan response that holds its name.
    const options = { seconds: NATIVE_TIMEOUT_SECONDS, allowDuplicates: true, scanMode: LOW_LATENCY_MODE };
    runWithTimeout(clock, 'scan', () => manager.scan(options)).catch((error: BleError) => {
      // A timeout means that Bluetooth went off during the call, which has already ended that scan.
      if (error.code !== 'timeout') onEnded(error);
    });
    onStarted();
  }

  return {
    isRunning: () => isRunning,
    waitForStop: () => lastStop,
    scheduleScan(minDelayMs) {
      if (isRunning || cancelStart) return;
      const delayMs = Math.max(minDelayMs, getLimitDelayMs());
      if (delayMs > 0) cancelStart = clock.setTimeout(startScan, delayMs);
      else startScan();
    },
    stopScan() {
      cancelStart?.();
      cancelStart = null;
      if (!isRunning) return;
      isRunning = false;
      lastStop = runWithTimeout(clock, 'stopScan', () => manager.stopScan()).catch(() => undefined);
    },
  };
}
