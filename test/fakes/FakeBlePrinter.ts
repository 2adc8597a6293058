import { FakePeripheral, type FakeCharacteristic } from './FakePeripheral';

const PAPER_STATUS_QUERY = Buffer.from([0x10, 0x04, 0x04]);
const BUFFER_BYTES = 1_024;
const PRINTED_BYTES_PER_MS = 6;

const DEFAULT_CHARACTERISTICS: FakeCharacteristic[] = [
  { service: '18f0', characteristic: '2af0', properties: ['Notify'] },
  { service: '18f0', characteristic: '2af1', properties: ['Write', 'WriteWithoutResponse'] },
];

/** A receipt printer whose input buffer drops a packet, without an error, when the sender is too fast. */
export class FakeBlePrinter extends FakePeripheral {
  /** The notifications that answer a paper status query. */
  statusReplies: number[][] = [[0x12]];
  private readonly dataChunks: Buffer[] = [];
  private bufferEmptyAtMs = 0;

  constructor(id: string, characteristics = DEFAULT_CHARACTERISTICS) {
    super(id, 'MPT-II', characteristics);
    this.maxMtu = 185;
  }

  /** Everything that entered the input buffer, without status queries. */
  getPrintedBytes(): Buffer {
    return Buffer.concat(this.dataChunks);
  }

  override handleWrite(uuid: string, bytes: Buffer): boolean {
    super.handleWrite(uuid, bytes);
    if (bytes.equals(PAPER_STATUS_QUERY)) this.sendStatus();
    else this.bufferChunk(bytes, this.writes.at(-1)!.timeMs);
    return true;
  }

  private sendStatus(): void {
    for (const { characteristic } of this.characteristics) {
      for (const reply of this.statusReplies) this.sendNotification(characteristic, Uint8Array.from(reply));
    }
  }

  private bufferChunk(chunk: Buffer, timeMs: number): void {
    const bufferedBytes = Math.max(0, this.bufferEmptyAtMs - timeMs) * PRINTED_BYTES_PER_MS + chunk.length;
    if (bufferedBytes > BUFFER_BYTES) return;
    this.bufferEmptyAtMs = timeMs + bufferedBytes / PRINTED_BYTES_PER_MS;
    this.dataChunks.push(chunk);
  }
}
