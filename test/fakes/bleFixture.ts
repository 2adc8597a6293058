import { FakeClock } from '../../dev/fakes/FakeClock';
import type { BleEnvironment } from '../../src/bluetooth/client/BleEnvironment';
import { createBluetooth } from '../../src/bluetooth/createBluetooth';
import type { GaugeDescriptor } from '../../src/domain/model';
import type { GaugeEvent, GaugeSource } from '../../src/ports/GaugeSource';
import { FakeBleManager } from './FakeBleManager';
import { FakeBlePrinter } from './FakeBlePrinter';
import { FakePeripheral, type FakeCharacteristic } from './FakePeripheral';
import { FakeTeGauge } from './FakeTeGauge';
import { FakeTestoGauge } from './FakeTestoGauge';

type Platform = BleEnvironment['platform'];

export const ANDROID: Platform = { os: 'android', apiLevel: 34 };
export const IOS: Platform = { os: 'ios' };
export const PLATFORMS: [name: string, platform: Platform][] = [
  ['Android 14', ANDROID],
  ['Android 9', { os: 'android', apiLevel: 28 }],
  ['iOS', IOS],
];

/** Exposes the state of `promise`, which can settle only while the test advances the clock. */
export function trackPromise<T>(promise: Promise<T>) {
  const outcome: { status: 'pending' | 'fulfilled' | 'rejected'; value?: T; error?: unknown } = { status: 'pending' };
  promise.then(
    (value) => Object.assign(outcome, { status: 'fulfilled', value }),
    (error: unknown) => Object.assign(outcome, { status: 'rejected', error }),
  );
  return outcome;
}

export async function advanceUntilSettled<T>(clock: FakeClock, promise: Promise<T>, timeoutMs = 60_000): Promise<T> {
  const outcome = trackPromise(promise);
  for (let elapsedMs = 0; outcome.status === 'pending'; elapsedMs += 100) {
    if (elapsedMs > timeoutMs) throw new Error(`The promise is pending after timeoutMs=${timeoutMs}`);
    await clock.advanceTime(100);
  }
  return promise;
}

export async function collectGauges(clock: FakeClock, gaugeSource: GaugeSource): Promise<GaugeDescriptor[]> {
  const gauges: GaugeDescriptor[] = [];
  await advanceUntilSettled(
    clock,
    gaugeSource.scanGauges((gauge) => gauges.push(gauge), new AbortController().signal),
  );
  return gauges;
}

export function recordGaugeEvents(gaugeSource: GaugeSource) {
  const events: GaugeEvent[] = [];
  gaugeSource.subscribeToEvents((event) => events.push(event));
  return {
    getEvents: (gaugeId: string, type?: GaugeEvent['type']) =>
      events.filter((event) => event.gaugeId === gaugeId && (type === undefined || event.type === type)),
    clearEvents: () => void events.splice(0),
  };
}

/** The real src/bluetooth on a FakeBleManager without peripherals. */
export function createBleFixture(platform: Platform) {
  const clock = new FakeClock();
  const manager = new FakeBleManager(clock, platform);
  const permissions = { isGranted: true, requests: [] as string[][] };
  const ports = createBluetooth({
    // The library's enums and subscription class cannot be imported without the native module.
    manager: manager as unknown as BleEnvironment['manager'],
    clock,
    platform,
    async requestPermissions(names) {
      permissions.requests.push(names);
      return permissions.isGranted;
    },
  });

  function addPeripheral<T extends FakePeripheral>(createPeripheral: (id: string) => T): T {
    const suffix = 10 + manager.peripherals.size;
    const id = platform.os === 'ios' ? `5b1e7c0a-93d4-4f6b-8a21-c47f510a2b${suffix}` : `C4:7F:51:0A:2B:${suffix}`;
    const peripheral = createPeripheral(id);
    manager.peripherals.set(id, peripheral);
    return peripheral;
  }

  return {
    ...ports,
    ...recordGaugeEvents(ports.gaugeSource),
    clock,
    manager,
    permissions,
    settlePromise: <T>(promise: Promise<T>) => advanceUntilSettled(clock, promise),
    collectGauges: () => collectGauges(clock, ports.gaugeSource),
    addTeGauge: () => addPeripheral((id) => new FakeTeGauge(id)),
    addTestoGauge: () => addPeripheral((id) => new FakeTestoGauge(id, `490012${id.slice(-2)}`)),
    addPrinter: (characteristics?: FakeCharacteristic[]) =>
      addPeripheral((id) => new FakeBlePrinter(id, characteristics)),
    addOtherDevice: (name: string | null) => addPeripheral((id) => new FakePeripheral(id, name)),
  };
}
