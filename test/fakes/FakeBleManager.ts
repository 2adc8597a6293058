import type { CancelTimer } from '../../src/ports/Clock';
import { ADVERTISING_INTERVAL_MS, createPendingPromise, FakeBleAdapter, type Listener } from './FakeBleAdapter';
import type { FakePeripheral, GattProperty } from './FakePeripheral';

const GATT_LATENCY_MS = 30;
const DISCOVERY_LATENCY_MS = 300;
/** How long an unacknowledged write stays in the system's queue. */
const WRITE_QUEUE_LATENCY_MS = 100;
/** Longer than a new connection takes, so that the event of an old connection can hit the next one. */
const DISCONNECT_LATENCY_MS = 300;

type GattMethod =
  'retrieveServices' | 'read' | 'write' | 'writeWithoutResponse' | 'startNotification' | 'readRSSI' | 'requestMTU';
/** `hang` also blocks all later calls on that link, like an Android write that is refused with status 5 or 137. */
type Fault = 'hang' | { rejection: unknown };
type Link = { peripheral: FakePeripheral; mtu: number; isDiscovered: boolean; isBlocked: boolean };

const expandUuid = (uuid: string) => (uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid);

/**
 * react-native-ble-manager 12.5.3 as its Java and Swift source behave, known problems included: calls without
 * timeouts, rejections that are not Error objects, mixed UUID forms and discovery that hangs when it overlaps.
 */
export class FakeBleManager extends FakeBleAdapter {
  private readonly links = new Map<string, Link>();
  private readonly attempts = new Map<string, { isDirect: boolean; cancelTimer: CancelTimer; result: Promise<void> }>();
  private readonly pendingCalls = new Set<{ id: string; reject(reason: unknown): void }>();
  private readonly faults = new Map<string, Fault>();
  /** iOS keeps one discovery latch per service UUID; the value is the id of the peripheral that wrote it last. */
  private readonly discoveryLatches = new Map<string, string>();

  /** The next call of `method` for `id` fails. */
  injectFault(id: string, method: GattMethod | 'connect', fault: Fault): void {
    this.faults.set(`${id} ${method}`, fault);
  }

  override setState(state: string): void {
    super.setState(state);
    if (state === 'on') return;
    for (const id of [...this.attempts.keys()]) this.closeLink(id);
    for (const id of [...this.links.keys()]) {
      this.closeLink(id);
      // iOS reports no disconnect for the state `resetting`.
      if (state === 'off') this.reportDisconnect(id);
    }
  }

  onDisconnectPeripheral = (listener: Listener) => this.addListener('disconnect', listener);
  onDidUpdateValueForCharacteristic = (listener: Listener) => this.addListener('value', listener);

  async connect(id: string, { autoconnect = false } = {}): Promise<void> {
    if (this.isScanRunning()) this.violations.push(`connect() for id=${id} during a scan`);
    if (this.state !== 'on') this.violations.push(`connect() for id=${id} with state=${this.state}`);
    const peripheral = this.peripherals.get(id);
    if (!peripheral && this.platform.os === 'ios') throw `Could not find peripheral ${id}.`;
    if (this.consumeFault(id, 'connect')) return createPendingPromise();
    if (this.links.has(id) || this.attempts.has(id)) return this.attempts.get(id)?.result;

    let cancelTimer!: CancelTimer;
    const result = this.trackCall<void>(id, (resolve) => {
      cancelTimer = this.clock.setInterval(() => {
        if (!peripheral?.isPowered || this.isAttemptQueued(id)) return;
        cancelTimer();
        this.attempts.delete(id);
        this.openLink(peripheral);
        resolve();
      }, ADVERTISING_INTERVAL_MS);
    });
    this.attempts.set(id, { isDirect: !autoconnect, cancelTimer, result });
    return result;
  }

  async disconnect(id: string): Promise<void> {
    if (!this.links.has(id) && !this.attempts.has(id)) throw 'Peripheral not found';
    this.closeLink(id);
    this.clock.setTimeout(() => this.reportDisconnect(id), DISCONNECT_LATENCY_MS);
  }

  async retrieveServices(id: string) {
    const { characteristics } = this.getLink(id).peripheral;
    characteristics.forEach(({ service }) => this.discoveryLatches.set(service, id));
    const link = await this.runGattCall(id, 'retrieveServices', DISCOVERY_LATENCY_MS);
    const isLatchReplaced = characteristics.some(({ service }) => this.discoveryLatches.get(service) !== id);
    if (this.platform.os === 'ios' && isLatchReplaced) return createPendingPromise();
    link.isDiscovered = true;
    return {
      id,
      characteristics: characteristics.map(({ properties, ...address }) => ({
        ...address,
        properties: Object.fromEntries(properties.map((property) => [property, property])),
      })),
    };
  }

  async read(id: string, service: string, uuid: string): Promise<number[]> {
    this.assertProperty(id, service, uuid, 'Read');
    const { peripheral } = await this.runGattCall(id, 'read');
    if (peripheral.isSubscribed(uuid)) this.violations.push(`read() of subscribed characteristic=${uuid}`);
    return [...peripheral.handleRead(uuid)];
  }

  async write(id: string, service: string, uuid: string, data: number[], maxByteSize = 20): Promise<void> {
    this.assertProperty(id, service, uuid, 'Write');
    if (this.deliverWrite(await this.runGattCall(id, 'write'), uuid, data, maxByteSize)) return;
    throw this.platform.os === 'ios'
      ? { code: 13, domain: 'CBATTErrorDomain', message: "The value's length is invalid." }
      : `Error writing ${expandUuid(uuid)} status=13`;
  }

  /** Resolves before delivery; a disconnect in between discards the data. */
  async writeWithoutResponse(id: string, service: string, uuid: string, data: number[], maxByteSize = 20) {
    this.assertProperty(id, service, uuid, 'WriteWithoutResponse');
    const link = await this.runGattCall(id, 'writeWithoutResponse', 0);
    this.clock.setTimeout(() => {
      if (this.links.get(id) === link) this.deliverWrite(link, uuid, data, maxByteSize);
    }, WRITE_QUEUE_LATENCY_MS);
  }

  async startNotification(id: string, service: string, uuid: string): Promise<void> {
    this.assertProperty(id, service, uuid, 'Notify');
    (await this.runGattCall(id, 'startNotification')).peripheral.handleSubscribe(uuid);
  }

  async readRSSI(id: string): Promise<number> {
    return (await this.runGattCall(id, 'readRSSI')).peripheral.rssiDbm;
  }

  async requestMTU(id: string, mtu: number): Promise<number> {
    if (this.platform.os === 'ios') throw 'Not supported';
    const link = await this.runGattCall(id, 'requestMTU');
    link.mtu = Math.min(mtu, link.peripheral.maxMtu);
    return link.mtu;
  }

  async getMaximumWriteValueLengthForWithoutResponse(id: string): Promise<number> {
    if (this.platform.os === 'android') throw 'Not implemented';
    return this.getLink(id).mtu - 3;
  }

  /** Before Android 10, only the oldest direct attempt is active, and it suspends every `autoconnect` attempt. */
  private isAttemptQueued(id: string): boolean {
    if (this.platform.os === 'ios' || this.platform.apiLevel >= 29) return false;
    const [activeId = id] = [...this.attempts].find(([, attempt]) => attempt.isDirect) ?? [];
    return activeId !== id;
  }

  private openLink(peripheral: FakePeripheral): void {
    const { id } = peripheral;
    const isAndroid = this.platform.os === 'android';
    const formatUuid = (uuid: string) => (isAndroid ? expandUuid(uuid) : uuid);
    this.links.set(id, { peripheral, mtu: isAndroid ? 23 : peripheral.maxMtu, isDiscovered: false, isBlocked: false });
    peripheral.handleConnect({
      clock: this.clock,
      deliverValue: ({ service, characteristic }, bytes) => {
        const address = { service: formatUuid(service), characteristic: formatUuid(characteristic) };
        this.events.emit('value', { peripheral: id, ...address, value: [...bytes] });
      },
      dropLink: () => {
        this.closeLink(id);
        this.reportDisconnect(id);
      },
    });
  }

  private closeLink(id: string): void {
    this.attempts.get(id)?.cancelTimer();
    this.attempts.delete(id);
    this.links.get(id)?.peripheral.handleDisconnect();
    this.links.delete(id);
  }

  private reportDisconnect(id: string): void {
    for (const call of this.pendingCalls) if (call.id === id) call.reject('Device disconnected');
    this.events.emit('disconnect', { peripheral: id });
  }

  private getLink(id: string): Link {
    const link = this.links.get(id);
    if (!link) throw 'Device is not connected';
    return link;
  }

  /** Accepts only the UUID strings that `retrieveServices` returned on the current link. */
  private assertProperty(id: string, service: string, uuid: string, property: GattProperty): void {
    const { isDiscovered, peripheral } = this.getLink(id);
    const match = peripheral.characteristics.find(
      (entry) => entry.service === service && entry.characteristic === uuid,
    );
    if (!isDiscovered || !match?.properties.includes(property)) throw `Characteristic ${uuid} not found.`;
  }

  /** Throws an injected rejection. Returns true if the call must hang. */
  private consumeFault(id: string, method: string): boolean {
    const fault = this.faults.get(`${id} ${method}`);
    this.faults.delete(`${id} ${method}`);
    if (typeof fault === 'object') throw fault.rejection;
    return fault === 'hang';
  }

  /** The returned promise rejects at the next disconnect event of `id`. */
  private trackCall<T>(id: string, startCall: (resolve: (value: T) => void) => void): Promise<T> {
    const call = { id, reject: (_reason: unknown) => {} };
    this.pendingCalls.add(call);
    return new Promise<T>((resolve, reject) => {
      call.reject = reject;
      startCall(resolve);
    }).finally(() => this.pendingCalls.delete(call));
  }

  private runGattCall(id: string, method: GattMethod, latencyMs = GATT_LATENCY_MS): Promise<Link> {
    const link = this.getLink(id);
    link.isBlocked ||= this.consumeFault(id, method);
    return this.trackCall(id, (resolve) => {
      if (!link.isBlocked) this.clock.setTimeout(() => this.links.get(id) === link && resolve(link), latencyMs);
    });
  }

  /** Pieces of `maxByteSize` arrive without pacing, and the link truncates each to its MTU. */
  private deliverWrite({ peripheral, mtu }: Link, uuid: string, data: number[], maxByteSize: number): boolean {
    if (!Array.isArray(data)) this.violations.push(`data for characteristic=${uuid} is not a number[]`);
    for (let offset = 0; offset < data.length; offset += maxByteSize) {
      const packet = Buffer.from(data.slice(offset, offset + Math.min(maxByteSize, mtu - 3)));
      if (!peripheral.handleWrite(uuid, packet)) return false;
    }
    return true;
  }
}
