import type { CancelTimer, Clock } from '../../src/ports/Clock';

export type GattProperty = 'Read' | 'Write' | 'WriteWithoutResponse' | 'Notify';
/** UUIDs have the 16-bit form where one exists, as in the library's discovery results. */
export type FakeCharacteristic = { service: string; characteristic: string; properties: GattProperty[] };

type CentralLink = {
  clock: Clock;
  deliverValue(characteristic: FakeCharacteristic, bytes: Uint8Array): void;
  dropLink(): void;
};

/** The device side of a link. Subclasses implement one protocol each. */
export class FakePeripheral {
  rssiDbm = -55;
  maxMtu = 23;
  isConnectable = true;
  isPowered = true;
  connectionCount = 0;
  readonly writes: { characteristic: string; bytes: Buffer; timeMs: number }[] = [];
  private link: CentralLink | null = null;
  private readonly subscriptions = new Set<string>();
  private readonly timers: CancelTimer[] = [];

  constructor(
    readonly id: string,
    readonly name: string | null,
    readonly characteristics: FakeCharacteristic[] = [],
  ) {}

  isConnected(): boolean {
    return this.link !== null;
  }

  isSubscribed(uuid: string): boolean {
    return this.subscriptions.has(uuid);
  }

  /** An unpowered peripheral equals one that is out of range. */
  setPowered(isPowered: boolean): void {
    this.isPowered = isPowered;
    if (!isPowered) this.link?.dropLink();
  }

  /** Ignored unless the central has subscribed on the current link. */
  sendNotification(uuid: string, bytes: Uint8Array): void {
    const characteristic = this.characteristics.find((candidate) => candidate.characteristic === uuid);
    if (characteristic && this.isSubscribed(uuid)) this.link?.deliverValue(characteristic, bytes);
  }

  handleConnect(link: CentralLink): void {
    this.link = link;
    this.connectionCount++;
  }

  handleDisconnect(): void {
    this.link = null;
    this.subscriptions.clear();
    this.stopIntervals();
  }

  handleSubscribe(uuid: string): void {
    this.subscriptions.add(uuid);
  }

  handleRead(_uuid: string): Uint8Array {
    return new Uint8Array(0);
  }

  /** Returns false to refuse the write. */
  handleWrite(uuid: string, bytes: Buffer): boolean {
    this.writes.push({ characteristic: uuid, bytes, timeMs: this.link!.clock.getMonotonicTimeMs() });
    return true;
  }

  protected startInterval(callback: () => void, intervalMs: number): void {
    this.timers.push(this.link!.clock.setInterval(callback, intervalMs));
  }

  protected stopIntervals(): void {
    this.timers.splice(0).forEach((cancelTimer) => cancelTimer());
  }
}
