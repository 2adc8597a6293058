import { EventEmitter } from 'node:events';
import type { BleEnvironment } from '../../src/bluetooth/client/BleEnvironment';
import type { CancelTimer, Clock } from '../../src/ports/Clock';
import type { FakePeripheral } from './FakePeripheral';

export const ADVERTISING_INTERVAL_MS = 200;
const SCAN_LIMIT_COUNT = 5;
const SCAN_LIMIT_WINDOW_MS = 30_000;

export type Listener = (event: never) => void;

export const createPendingPromise = () => new Promise<never>(() => undefined);

/** The part of FakeBleManager that involves no connection: start, state, scanning and events. */
export class FakeBleAdapter {
  readonly peripherals = new Map<string, FakePeripheral>();
  /** Calls that the library's documentation or source rules out, but that fail only on some hardware. */
  readonly violations: string[] = [];
  readonly scanStartTimesMs: number[] = [];
  /** Android's ScanCallback error code for the following scans. */
  scanErrorCode: number | null = null;
  state = 'on';
  isStarted = false;
  protected readonly events = new EventEmitter().setMaxListeners(0);
  private readonly scanTimers: CancelTimer[] = [];
  private isCentralReady = false;

  constructor(
    protected readonly clock: Clock,
    protected readonly platform: BleEnvironment['platform'],
  ) {}

  isScanRunning(): boolean {
    return this.scanTimers.length > 0;
  }

  getListenerCount(): number {
    return this.events.eventNames().reduce((count, name) => count + this.events.listenerCount(name), 0);
  }

  setState(state: string): void {
    if (state !== 'on') this.cancelScan();
    for (const nextState of this.platform.os === 'android' ? [`turning_${state}`, state] : [state]) {
      this.state = nextState;
      if (this.isStarted) this.events.emit('state', { state: nextState });
    }
  }

  onDidUpdateState = (listener: Listener) => this.addListener('state', listener);
  onDiscoverPeripheral = (listener: Listener) => this.addListener('discover', listener);
  onStopScan = (listener: Listener) => this.addListener('stopScan', listener);

  async start(): Promise<void> {
    if (this.platform.os === 'android' && this.state === 'unsupported') throw 'No bluetooth support';
    if (this.isStarted) this.violations.push('start() replaced the running manager');
    this.isStarted = true;
    this.isCentralReady = this.platform.os === 'android';
    if (this.isCentralReady) return;
    this.clock.setTimeout(() => {
      this.isCentralReady = true;
      this.events.emit('state', { state: this.state });
    }, 50);
  }

  async checkState(): Promise<string> {
    if (!this.isStarted && this.platform.os === 'ios') return createPendingPromise();
    const state = this.isCentralReady ? this.state : 'unknown';
    this.events.emit('state', { state });
    return state;
  }

  async scan({ seconds = 0, allowDuplicates = false }): Promise<void> {
    const isAndroid = this.platform.os === 'android';
    if (!this.isStarted || this.state !== 'on') {
      this.violations.push(`scan() with isStarted=${this.isStarted} and state=${this.state}`);
      return isAndroid ? createPendingPromise() : undefined;
    }
    this.cancelScan();
    const timeMs = this.clock.getMonotonicTimeMs();
    const recentStartCount = this.scanStartTimesMs.filter((startMs) => timeMs - startMs < SCAN_LIMIT_WINDOW_MS).length;
    this.scanStartTimesMs.push(timeMs);
    if (this.scanErrorCode !== null) return this.scheduleScanEnd(this.scanErrorCode, 10);
    if (seconds > 0) this.scheduleScanEnd(10, seconds * 1000);
    if (isAndroid && recentStartCount >= SCAN_LIMIT_COUNT) return;

    const reportedIds = new Set<string>();
    const reportPeripherals = () => {
      for (const peripheral of this.peripherals.values()) {
        const isDuplicate = reportedIds.has(peripheral.id);
        if (!peripheral.isPowered || peripheral.isConnected()) continue;
        if (isDuplicate && !isAndroid && !allowDuplicates) continue;
        reportedIds.add(peripheral.id);
        // The name is in the scan response, so the first report lacks it.
        const localName = isDuplicate ? (peripheral.name ?? undefined) : undefined;
        const advertising = { localName, isConnectable: peripheral.isConnectable };
        const name = isAndroid ? null : undefined;
        this.events.emit('discover', { id: peripheral.id, rssi: peripheral.rssiDbm, name, advertising });
      }
    };
    this.scanTimers.push(this.clock.setInterval(reportPeripherals, ADVERTISING_INTERVAL_MS));
  }

  async stopScan(): Promise<void> {
    if (!this.isStarted && this.platform.os === 'android') return createPendingPromise();
    this.cancelScan();
    this.clock.setTimeout(() => this.events.emit('stopScan', { status: 0 }), 1);
  }

  protected addListener(eventName: string, listener: Listener): { remove(): void } {
    const handleEvent = (event: unknown) => listener(event as never);
    this.events.on(eventName, handleEvent);
    return { remove: () => void this.events.off(eventName, handleEvent) };
  }

  private scheduleScanEnd(status: number, delayMs: number): void {
    const endScan = () => {
      this.cancelScan();
      this.events.emit('stopScan', { status });
    };
    this.scanTimers.push(this.clock.setTimeout(endScan, delayMs));
  }

  private cancelScan(): void {
    this.scanTimers.splice(0).forEach((cancelTimer) => cancelTimer());
  }
}
