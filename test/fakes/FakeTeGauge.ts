import { FakePeripheral } from './FakePeripheral';
import { CAPTURED_FRAMES, encodeTeFrame, parseHex } from './gaugeFrames';

const SERVICE_UUID = 'f000ab30-0451-4000-b000-000000000000';
export const TE_DATA_UUID = 'f000ab31-0451-4000-b000-000000000000';
const INTERVAL_UUID = 'f000ab32-0451-4000-b000-000000000000';
const BATTERY_SERVICE_UUID = 'f000180f-0451-4000-b000-000000000000';
const BATTERY_UUID = 'f0002a19-0451-4000-b000-000000000000';
/** Current 5000 ms, lowest 100 ms, highest 5000 ms. */
const FACTORY_INTERVAL_HEX = '881300006400000088130000';

export class FakeTeGauge extends FakePeripheral {
  /** Null sends the captured frame unchanged. */
  pressurePa: number | null = null;
  batteryPercent = 100;
  isSilent = false;
  /** No source shows how a real unit treats the interval write. */
  intervalWritePolicy: 'acceptAny' | 'refuseShort' | 'ignoreShort' | 'refuseAll' = 'acceptAny';
  private intervalValue = parseHex(FACTORY_INTERVAL_HEX);

  constructor(id: string) {
    super(id, 'TESS 5600', [
      { service: SERVICE_UUID, characteristic: TE_DATA_UUID, properties: ['Read', 'Notify'] },
      { service: SERVICE_UUID, characteristic: INTERVAL_UUID, properties: ['Read', 'Write'] },
      { service: BATTERY_SERVICE_UUID, characteristic: BATTERY_UUID, properties: ['Read', 'Notify'] },
    ]);
  }

  override handleDisconnect(): void {
    super.handleDisconnect();
    this.intervalValue = parseHex(FACTORY_INTERVAL_HEX);
  }

  override handleSubscribe(uuid: string): void {
    super.handleSubscribe(uuid);
    // A real unit sends this sentinel until its first measurement.
    this.sendNotification(TE_DATA_UUID, Buffer.alloc(14, 0xff));
    this.restartMeasurements();
  }

  override handleRead(uuid: string): Uint8Array {
    if (uuid === BATTERY_UUID) return Uint8Array.of(this.batteryPercent, 0);
    return uuid === INTERVAL_UUID ? this.intervalValue : this.encodeDataFrame();
  }

  override handleWrite(uuid: string, bytes: Buffer): boolean {
    super.handleWrite(uuid, bytes);
    const policy = this.intervalWritePolicy;
    if (policy === 'refuseAll') return false;
    if (bytes.length < this.intervalValue.length && policy !== 'acceptAny') return policy === 'ignoreShort';
    this.intervalValue.set(bytes.subarray(0, 4));
    this.restartMeasurements();
    return true;
  }

  private encodeDataFrame(): Buffer {
    return this.pressurePa === null ? parseHex(CAPTURED_FRAMES.teData) : encodeTeFrame(this.pressurePa);
  }

  private restartMeasurements(): void {
    this.stopIntervals();
    this.startInterval(() => {
      if (!this.isSilent) this.sendNotification(TE_DATA_UUID, this.encodeDataFrame());
    }, this.intervalValue.readUInt32LE());
  }
}
