import type { Characteristic } from 'react-native-ble-manager';
import type { BleEnvironment } from './BleEnvironment';
import { BleError } from './BleError';
import { isSameAddress, type CharacteristicAddress } from './uuid';

const ATT_HEADER_BYTES = 3;

export type RunOperation = <T>(name: string, operation: () => Promise<T>) => Promise<T>;

/** One connection after service discovery. Every promise rejects with a BleError, at once if the connection closes. */
export type GattConnection = {
  /** Applies the timeout, whose expiry closes the connection. */
  runOperation: RunOperation;
  /** Empty if the peripheral lacks the characteristic. */
  getProperties(address: CharacteristicAddress): Characteristic['properties'];
  /** Never read a subscribed characteristic: on iOS the read consumes its next notification. */
  readValue(address: CharacteristicAddress): Promise<Uint8Array>;
  /** Both writes send `bytes` as one packet. */
  writeWithResponse(address: CharacteristicAddress, bytes: Uint8Array): Promise<void>;
  /** Resolves when `bytes` is queued, which does not prove delivery. */
  writeWithoutResponse(address: CharacteristicAddress, bytes: Uint8Array): Promise<void>;
  subscribeToValues(address: CharacteristicAddress, listener: (bytes: Uint8Array) => void): Promise<void>;
  readRssi(): Promise<number>;
  /** Returns the largest packet that the link carries, which may be smaller or larger than `requestedBytes`. */
  negotiatePayloadSize(requestedBytes: number): Promise<number>;
  /** `delayMs` must be below the operation timeout. */
  waitForDelay(delayMs: number): Promise<void>;
  /** Runs `poll` now and every `intervalMs` until the connection closes. A rejected poll is skipped. */
  startPolling(poll: () => Promise<void>, intervalMs: number): void;
};

type ConnectedPeripheral = {
  peripheralId: string;
  characteristics: Characteristic[];
  signal: AbortSignal;
  runOperation: RunOperation;
};

export function createGattConnection(
  { manager, clock, platform }: BleEnvironment,
  { peripheralId, characteristics, signal, runOperation }: ConnectedPeripheral,
): GattConnection {
  const findCharacteristic = (address: CharacteristicAddress) =>
    characteristics.find((candidate) => isSameAddress(candidate, address));

  /** Passes the UUID strings in the form that discovery returned. */
  function runOnCharacteristic<T>(
    name: string,
    address: CharacteristicAddress,
    operation: (...target: [peripheralId: string, service: string, characteristic: string]) => Promise<T>,
  ): Promise<T> {
    return runOperation(`${name} of characteristic=${address.characteristic}`, () => {
      const match = findCharacteristic(address);
      if (match) return operation(peripheralId, match.service, match.characteristic);
      throw new BleError(
        'unsupportedDevice',
        `peripheralId=${peripheralId} lacks characteristic=${address.characteristic}`,
      );
    });
  }

  // `maxByteSize` equals the length, because Android sends the pieces of longer data without pacing.
  const writePacket = (method: 'write' | 'writeWithoutResponse', address: CharacteristicAddress, bytes: Uint8Array) =>
    runOnCharacteristic(method, address, (...target) => manager[method](...target, Array.from(bytes), bytes.length));

  return {
    runOperation,
    getProperties: (address) => findCharacteristic(address)?.properties ?? {},
    readValue: (address) =>
      runOnCharacteristic('read', address, async (...target) => Uint8Array.from(await manager.read(...target))),
    writeWithResponse: (address, bytes) => writePacket('write', address, bytes),
    writeWithoutResponse: (address, bytes) => writePacket('writeWithoutResponse', address, bytes),
    subscribeToValues: (address, listener) =>
      runOnCharacteristic('startNotification', address, (...target) => {
        const subscription = manager.onDidUpdateValueForCharacteristic((event) => {
          if (event.peripheral === peripheralId && isSameAddress(event, address))
            listener(Uint8Array.from(event.value));
        });
        signal.addEventListener('abort', () => subscription.remove());
        return manager.startNotification(...target);
      }),
    readRssi: () => runOperation('readRSSI', () => manager.readRSSI(peripheralId)),
    negotiatePayloadSize: (requestedBytes) =>
      runOperation('negotiatePayloadSize', async () =>
        platform.os === 'ios'
          ? manager.getMaximumWriteValueLengthForWithoutResponse(peripheralId)
          : (await manager.requestMTU(peripheralId, requestedBytes + ATT_HEADER_BYTES)) - ATT_HEADER_BYTES,
      ),
    waitForDelay: (delayMs) =>
      runOperation('waitForDelay', () => new Promise<void>((resolve) => clock.setTimeout(resolve, delayMs))),
    startPolling(poll, intervalMs) {
      if (signal.aborted) return;
      const runPoll = () => void poll().catch(() => undefined);
      signal.addEventListener('abort', clock.setInterval(runPoll, intervalMs));
      runPoll();
    },
  };
}
