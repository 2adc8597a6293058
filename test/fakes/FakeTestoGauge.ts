import { FakePeripheral } from './FakePeripheral';
import { CAPTURED_FRAMES, encodeTestoPressure, encodeTestoValue, parseHex } from './gaugeFrames';

const NOTIFICATION_BYTES = 20;
const PRESSURE_INTERVAL_MS = 500;
const BATTERY_INTERVAL_MS = 60_000;

/** Streams only after it has received the captured handshake, in order, on the current link. */
export class FakeTestoGauge extends FakePeripheral {
  /** Null sends the captured frame unchanged. */
  pressurePa: number | null = null;
  batteryPercent: number | null = null;
  isSilent = false;
  isReplying = true;
  private handshakeIndex = 0;

  constructor(id: string, serial: string) {
    super(id, `T549i SN:${serial}`, [
      { service: 'fff0', characteristic: 'fff1', properties: ['Write'] },
      { service: 'fff0', characteristic: 'fff2', properties: ['Notify'] },
    ]);
  }

  override handleDisconnect(): void {
    super.handleDisconnect();
    this.handshakeIndex = 0;
  }

  override handleWrite(uuid: string, bytes: Buffer): boolean {
    super.handleWrite(uuid, bytes);
    const step = CAPTURED_FRAMES.testoHandshake[this.handshakeIndex];
    if (step?.command !== bytes.toString('hex')) return true;
    if (this.isReplying) this.sendFrame(parseHex(step.reply));
    if (++this.handshakeIndex === CAPTURED_FRAMES.testoHandshake.length) {
      this.sendBattery();
      this.startInterval(() => this.sendBattery(), BATTERY_INTERVAL_MS);
      this.startInterval(() => this.sendPressure(), PRESSURE_INTERVAL_MS);
    }
    return true;
  }

  private sendPressure(): void {
    if (this.isSilent) return;
    const capturedFrame = parseHex(CAPTURED_FRAMES.testoPressure.join(''));
    this.sendFrame(this.pressurePa === null ? capturedFrame : encodeTestoPressure(this.pressurePa));
  }

  private sendBattery(): void {
    const capturedFrame = parseHex(CAPTURED_FRAMES.testoBattery.join(''));
    this.sendFrame(
      this.batteryPercent === null ? capturedFrame : encodeTestoValue('BatteryLevel', this.batteryPercent),
    );
  }

  private sendFrame(frame: Buffer): void {
    for (let offset = 0; offset < frame.length; offset += NOTIFICATION_BYTES) {
      this.sendNotification('fff2', frame.subarray(offset, offset + NOTIFICATION_BYTES));
    }
  }
}
