import type { Clock } from '../../src/ports/Clock';
import type { FakeBluetoothRadio } from './FakeBluetoothRadio';

export type FakeRadioDependencies = { clock: Clock; radio: FakeBluetoothRadio };

const SCAN_DURATION_MS = 2_000;

/** Calls `reportResults` at once if the radio is on. Resolves after SCAN_DURATION_MS, or when `signal` aborts. */
export function simulateScan(
  { clock, radio }: FakeRadioDependencies,
  signal: AbortSignal,
  reportResults: () => void,
): Promise<void> {
  if (signal.aborted || radio.getState() !== 'on') return Promise.resolve();
  return new Promise((resolve) => {
    const cancelTimeout = clock.setTimeout(resolve, SCAN_DURATION_MS);
    signal.addEventListener('abort', () => {
      cancelTimeout();
      resolve();
    });
    reportResults();
  });
}
