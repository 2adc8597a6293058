import type { BleState } from 'react-native-ble-manager';
import type { BluetoothRadio, BluetoothState } from '../../ports/BluetoothRadio';
import type { BleEnvironment } from './BleEnvironment';
import { createEmitter } from './emitter';
import { runWithTimeout } from './timeouts';

/** Android 12 has Bluetooth permissions of its own; earlier versions tie scanning to the location permission. */
const BLUETOOTH_PERMISSIONS_API_LEVEL = 31;

const STATES: Record<`${BleState}`, BluetoothState> = {
  on: 'on',
  off: 'off',
  turning_on: 'off',
  turning_off: 'off',
  unknown: 'unknown',
  resetting: 'unknown',
  unauthorized: 'unauthorized',
  unsupported: 'unsupported',
};

export type Radio = BluetoothRadio & {
  /** Waits for a pending access request, or makes the first one. It never repeats a prompt. */
  checkAvailability(): Promise<boolean>;
};

function getAndroidPermissions(apiLevel: number): string[] {
  return apiLevel >= BLUETOOTH_PERMISSIONS_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export function createRadio({ manager, clock, platform, requestPermissions }: BleEnvironment): Radio {
  const stateEvents = createEmitter<BluetoothState>();
  let state: BluetoothState = 'unknown';
  let isPermitted: boolean | null = null;
  let pendingRequest: Promise<void> | null = null;
  /** Shared, because each `start()` replaces the native manager. */
  let startResult: Promise<boolean> | null = null;

  function reportState(nextState: BluetoothState): void {
    state = nextState;
    stateEvents.emitEvent(state);
  }

  function startManager(): Promise<boolean> {
    manager.onDidUpdateState((event) => {
      // Android reports the adapter's state regardless of the permissions.
      if (isPermitted && STATES[event.state] !== state) reportState(STATES[event.state]);
    });
    return manager.start({ showAlert: false }).then(
      () => true,
      () => false,
    );
  }

  async function readState(): Promise<void> {
    startResult ??= startManager();
    reportState((await startResult) ? STATES[await manager.checkState()] : 'unsupported');
    // iOS reports `unknown` until its central manager is ready and the user has answered the prompt.
    if (state === 'unknown') await stateEvents.waitForEvent();
  }

  async function runAccessRequest(): Promise<void> {
    isPermitted =
      platform.os === 'ios' || (await requestPermissions(getAndroidPermissions(platform.apiLevel)).catch(() => false));
    if (!isPermitted) return reportState('unauthorized');
    await runWithTimeout(clock, 'checkState', readState).catch(() => reportState(state));
  }

  function requestAccess(): Promise<void> {
    pendingRequest ??= runAccessRequest().finally(() => {
      pendingRequest = null;
    });
    return pendingRequest;
  }

  return {
    requestAccess,
    subscribeToState: stateEvents.addListener,
    async checkAvailability() {
      await (isPermitted === null ? requestAccess() : pendingRequest);
      return state === 'on';
    },
  };
}
