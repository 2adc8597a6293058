import { BleError, ignoreRefusal } from '../client/BleError';
import type { GattConnection } from '../client/gattConnection';
import { createRequestChannel } from '../client/requestChannel';
import type { CharacteristicAddress } from '../client/uuid';
import { PRINTER_FAMILIES } from './printerFamilies';

const MIN_CHUNK_BYTES = 20;
const MAX_CHUNK_BYTES = 180;
/** 5 kB/s at most: a full printer buffer drops bytes without an error. */
const BYTES_PER_MS = 5;
const MIN_CHUNK_DELAY_MS = 10;
/** Time for the system to transmit queued chunks. A disconnect within it discards them and fails the job. */
const DRAIN_DELAY_MS = 500;

/** DLE EOT 4. The reply is one byte. */
const PAPER_STATUS_QUERY = Uint8Array.of(0x10, 0x04, 0x04);
const STATUS_TIMEOUT_MS = 500;
const STATUS_FIXED_MASK = 0x93;
const STATUS_FIXED_BITS = 0x12;
const PAPER_OUT_MASK = 0x60;

export type PrinterChannel = {
  /** False if the printer does not answer. Never call it during `sendBytes`: it would corrupt raster data. */
  isPaperOut(): Promise<boolean>;
  sendBytes(bytes: Uint8Array): Promise<void>;
};

type PrinterEndpoint = { writeChunk: (chunk: Uint8Array) => Promise<void>; notifyAddress: CharacteristicAddress };

function findEndpoint(connection: GattConnection): PrinterEndpoint {
  for (const { service, write, notify } of PRINTER_FAMILIES) {
    const writeAddress = { service, characteristic: write };
    const properties = connection.getProperties(writeAddress);
    if (!properties.WriteWithoutResponse && !properties.Write) continue;
    const method = properties.WriteWithoutResponse ? 'writeWithoutResponse' : 'writeWithResponse';
    return {
      writeChunk: (chunk) => connection[method](writeAddress, chunk),
      notifyAddress: { service, characteristic: notify },
    };
  }
  throw new BleError('unsupportedDevice', 'No write characteristic of PRINTER_FAMILIES is writable');
}

export async function openPrinterChannel(connection: GattConnection): Promise<PrinterChannel> {
  const { writeChunk, notifyAddress } = findEndpoint(connection);
  const payloadBytes = await connection.negotiatePayloadSize(MAX_CHUNK_BYTES).catch(ignoreRefusal);
  const chunkBytes = Math.min(MAX_CHUNK_BYTES, Math.max(MIN_CHUNK_BYTES, payloadBytes ?? 0));

  const statusChannel = createRequestChannel<number>(connection, writeChunk, STATUS_TIMEOUT_MS);
  const isSubscribed = await connection
    .subscribeToValues(notifyAddress, (bytes) => {
      // Some printers also send flow-control messages on this characteristic.
      const status = bytes.length === 1 ? bytes[0] : undefined;
      if (status !== undefined && (status & STATUS_FIXED_MASK) === STATUS_FIXED_BITS)
        statusChannel.receiveReply(status);
    })
    .then(() => true, ignoreRefusal);

  return {
    async isPaperOut() {
      const status = isSubscribed ? await statusChannel.sendRequest(PAPER_STATUS_QUERY) : null;
      return status !== null && (status & PAPER_OUT_MASK) !== 0;
    },
    async sendBytes(bytes) {
      for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
        const chunk = bytes.subarray(offset, offset + chunkBytes);
        await writeChunk(chunk);
        await connection.waitForDelay(Math.max(MIN_CHUNK_DELAY_MS, Math.ceil(chunk.length / BYTES_PER_MS)));
      }
      await connection.waitForDelay(DRAIN_DELAY_MS);
    },
  };
}
