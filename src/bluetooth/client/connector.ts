import { createOperationQueue } from '../../domain/operationQueue';
import type { BleEnvironment } from './BleEnvironment';
import { BleError } from './BleError';
import { createGattConnection, type GattConnection, type RunOperation } from './gattConnection';
import type { Radio } from './radio';
import type { Scanner } from './scanner';
import { runWithTimeout } from './timeouts';

/** Before Android 10, direct connection attempts share one queue, so an absent peripheral blocks all the others. */
const PARALLEL_CONNECT_API_LEVEL = 29;
/** Longest wait for the event that follows `disconnect`. None follows if the attempt had already failed. */
const DISCONNECT_EVENT_TIMEOUT_MS = 2_000;

type ConnectionOptions = {
  /** Aborting it cancels the attempt or closes the connection. Any failure or link loss aborts it. */
  lifetime: AbortController;
  /** Whether the caller retries indefinitely, so that the attempt must not block those for other peripherals. */
  isBackground: boolean;
};

export type Connector = {
  /** Connects by id and discovers the services. A peripheral has at most one open `lifetime` at a time. */
  openConnection(peripheralId: string, options: ConnectionOptions): Promise<GattConnection>;
};

export function createConnector(environment: BleEnvironment, radio: Radio, scanner: Scanner): Connector {
  const { manager, clock, platform } = environment;
  const enqueueDiscovery = createOperationQueue();
  /** A new attempt waits for these, because the late event of the previous connection would close it. */
  const pendingDisconnects = new Map<string, Promise<void>>();
  const hasConnectQueue = platform.os === 'android' && platform.apiLevel < PARALLEL_CONNECT_API_LEVEL;

  function subscribeToDisconnect(peripheralId: string, listener: () => void): { remove(): void } {
    return manager.onDisconnectPeripheral(({ peripheral }) => {
      if (peripheral === peripheralId) listener();
    });
  }

  function disconnectPeripheral(peripheralId: string): void {
    const completion = new Promise<void>((resolve) => {
      const completeDisconnect = () => {
        cancelTimer();
        subscription.remove();
        pendingDisconnects.delete(peripheralId);
        resolve();
      };
      const cancelTimer = clock.setTimeout(completeDisconnect, DISCONNECT_EVENT_TIMEOUT_MS);
      const subscription = subscribeToDisconnect(peripheralId, completeDisconnect);
    });
    pendingDisconnects.set(peripheralId, completion);
    // The library rejects for a peripheral that it has already dropped.
    runWithTimeout(clock, 'disconnect', () => manager.disconnect(peripheralId)).catch(() => undefined);
  }

  /** Starts the native connection and binds it to `lifetime` in both directions. */
  function connectPeripheral(peripheralId: string, { lifetime, isBackground }: ConnectionOptions): Promise<void> {
    let isDisconnected = false;
    const subscription = subscribeToDisconnect(peripheralId, () => {
      isDisconnected = true;
      lifetime.abort();
    });
    // When Bluetooth goes off or resets, not every peripheral gets a disconnect event.
    const unsubscribeFromState = radio.subscribeToState((state) => {
      if (state !== 'on') lifetime.abort();
    });
    lifetime.signal.addEventListener('abort', () => {
      subscription.remove();
      unsubscribeFromState();
      if (!isDisconnected) disconnectPeripheral(peripheralId);
    });
    return manager.connect(peripheralId, { autoconnect: isBackground && hasConnectQueue });
  }

  return {
    async openConnection(peripheralId, options) {
      const { lifetime } = options;
      const runOperation: RunOperation = (name, operation) =>
        runWithTimeout(clock, `${name} for peripheralId=${peripheralId}`, operation, lifetime);
      const discoverServices = () => runOperation('retrieveServices', () => manager.retrieveServices(peripheralId));

      try {
        await runOperation('connect', async () => {
          await pendingDisconnects.get(peripheralId);
          await scanner.waitUntilIdle(peripheralId, lifetime.signal);
          if (!(await radio.checkAvailability())) {
            throw new BleError('radioUnavailable', `connect for peripheralId=${peripheralId} requires state=on`);
          }
          if (!lifetime.signal.aborted) await connectPeripheral(peripheralId, options);
        });
        // iOS tracks discovery by service UUID, so concurrent calls for identical gauges hang.
        const { characteristics = [] } = await (platform.os === 'ios'
          ? enqueueDiscovery(discoverServices)
          : discoverServices());
        return createGattConnection(environment, {
          peripheralId,
          characteristics,
          signal: lifetime.signal,
          runOperation,
        });
      } catch (error) {
        lifetime.abort();
        throw error;
      }
    },
  };
}
