import { FakeBluetoothRadio } from '../../../dev/fakes/FakeBluetoothRadio';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeGaugeSource } from '../../../dev/fakes/FakeGaugeSource';
import {
  advanceUntilSettled,
  ANDROID,
  collectGauges,
  createBleFixture,
  IOS,
  recordGaugeEvents,
  trackPromise,
} from '../../fakes/bleFixture';

const GAUGE_COUNT = 6;

function createFakeSubject() {
  const clock = new FakeClock();
  const radio = new FakeBluetoothRadio();
  const gaugeSource = new FakeGaugeSource({ clock, radio });
  return {
    clock,
    gaugeSource,
    setRadioState: (state) => radio.setState(state),
    updateGauge: (gaugeId, changes) => gaugeSource.updateGauge(gaugeId, { leakPaPerMinute: 0, ...changes }),
  };
}

/** The models alternate, starting with the one at `firstModelIndex`. */
function createBleSubject(platform, firstModelIndex) {
  const { clock, gaugeSource, manager, addTeGauge, addTestoGauge } = createBleFixture(platform);
  for (let index = 0; index < GAUGE_COUNT; index++) [addTeGauge, addTestoGauge][(firstModelIndex + index) % 2]();
  return {
    clock,
    gaugeSource,
    setRadioState: (state) => manager.setState(state),
    updateGauge: (gaugeId, { isSignalWeak, ...changes }) =>
      Object.assign(manager.peripherals.get(gaugeId), changes, isSignalWeak && { rssiDbm: -92 }),
  };
}

describe.each([
  ['FakeGaugeSource', createFakeSubject],
  ['BleGaugeSource, TE M5600 on Android', () => createBleSubject(ANDROID, 0)],
  ['BleGaugeSource, testo 549i on Android', () => createBleSubject(ANDROID, 1)],
  ['BleGaugeSource, TE M5600 on iOS', () => createBleSubject(IOS, 0)],
  ['BleGaugeSource, testo 549i on iOS', () => createBleSubject(IOS, 1)],
])('GaugeSource contract: %s', (_name, createSubject) => {
  let clock, gaugeSource, setRadioState, updateGauge, getEvents, clearEvents, gauges, gauge;

  const connectGauges = (...descriptors) =>
    advanceUntilSettled(clock, Promise.all(descriptors.map((descriptor) => gaugeSource.connectGauge(descriptor))));

  async function collectEvents(durationMs, type?) {
    clearEvents();
    await clock.advanceTime(durationMs);
    return getEvents(gauge.id, type);
  }

  beforeEach(async () => {
    ({ clock, gaugeSource, setRadioState, updateGauge } = createSubject());
    ({ getEvents, clearEvents } = recordGaugeEvents(gaugeSource));
    gauges = await collectGauges(clock, gaugeSource);
    [gauge] = gauges;
  });

  test('a scan ends by itself and reports each gauge once, with a distinct serial', () => {
    expect(gauges).toHaveLength(GAUGE_COUNT);
    expect(new Set(gauges.map(({ serial }) => serial)).size).toBe(GAUGE_COUNT);
    expect(gauges.every(({ resolutionPa }) => Number.isInteger(resolutionPa) && resolutionPa > 0)).toBe(true);
    expect(getEvents(gauge.id)).toEqual([]);
  });

  test.each(['before', 'after'])(
    'a scan that is aborted %s its start resolves and reports nothing more',
    async (time) => {
      const controller = new AbortController();
      const onFound = jest.fn();
      if (time === 'before') controller.abort();
      const scan = trackPromise(gaugeSource.scanGauges(onFound, controller.signal));
      await clock.advanceTime(0);
      controller.abort();
      if (time === 'after') onFound.mockClear();
      await clock.advanceTime(0);
      expect(scan.status).toBe('fulfilled');
      await clock.advanceTime(15_000);
      expect(onFound).not.toHaveBeenCalled();
    },
  );

  test('five gauges each deliver their own pressure at 1 Hz or faster', async () => {
    const selectedGauges = gauges.slice(0, 5);
    selectedGauges.forEach(({ id }, index) => updateGauge(id, { pressurePa: 100_000 * index }));
    await connectGauges(...selectedGauges);
    await collectEvents(5_000);
    selectedGauges.forEach(({ id }, index) => {
      const pressuresPa = getEvents(id, 'reading').map(({ pressurePa }) => pressurePa);
      expect(pressuresPa.length).toBeGreaterThanOrEqual(5);
      expect(new Set(pressuresPa)).toEqual(new Set([100_000 * index]));
    });
    expect(getEvents(gauges[5].id)).toEqual([]);
  });

  test('battery and signal strength are reported after connecting and after a change', async () => {
    updateGauge(gauge.id, { batteryPercent: 82 });
    await connectGauges(gauge);
    await clock.advanceTime(2_000);
    expect(getEvents(gauge.id, 'battery').at(-1).batteryPercent).toBe(82);
    const initialRssiDbm = getEvents(gauge.id, 'signal').at(-1).rssiDbm;

    updateGauge(gauge.id, { batteryPercent: 9, isSignalWeak: true });
    await clock.advanceTime(61_000);
    expect(getEvents(gauge.id, 'battery').at(-1).batteryPercent).toBe(9);
    expect(getEvents(gauge.id, 'signal').at(-1).rssiDbm).toBeLessThan(initialRssiDbm);
  });

  test('a silent gauge yields no reading and resumes on the same connection', async () => {
    await connectGauges(gauge);
    updateGauge(gauge.id, { isSilent: true });
    expect(await collectEvents(10_000, 'reading')).toEqual([]);
    updateGauge(gauge.id, { isSilent: false });
    expect(await collectEvents(2_000, 'reading')).not.toEqual([]);
  });

  test('repeated and concurrent connects duplicate no reading and report no disconnect', async () => {
    await connectGauges(gauge);
    const expectedCount = (await collectEvents(4_000, 'reading')).length;
    await connectGauges(gauge, gauge);
    expect(getEvents(gauge.id, 'disconnected')).toEqual([]);
    expect(await collectEvents(4_000, 'reading')).toHaveLength(expectedCount);
  });

  test('no event follows disconnectGauge, and other gauges continue', async () => {
    await connectGauges(gauge, gauges[1]);
    clearEvents();
    await gaugeSource.disconnectGauge(gauge.id);
    await clock.advanceTime(5_000);
    expect(getEvents(gauge.id)).toEqual([]);
    expect(getEvents(gauges[1].id, 'reading')).not.toEqual([]);
  });

  test('disconnectGauge cancels a pending attempt', async () => {
    const attempt = trackPromise(gaugeSource.connectGauge(gauge));
    await gaugeSource.disconnectGauge(gauge.id);
    expect(await collectEvents(5_000)).toEqual([]);
    expect(attempt.status).not.toBe('pending');
  });

  test('disconnectGauge resolves for an unknown id', async () => {
    await expect(gaugeSource.disconnectGauge('unknown')).resolves.toBeUndefined();
  });

  test('connectGauge rejects for an unknown id', async () => {
    await expect(connectGauges({ ...gauge, id: 'C4:00:00:00:00:00' })).rejects.toThrow();
  });

  test('Bluetooth off disconnects, refuses attempts and empties scans; on allows a reconnect', async () => {
    await connectGauges(gauge);
    clearEvents();
    setRadioState('off');
    await expect(connectGauges(gauge)).rejects.toThrow();
    expect(await collectGauges(clock, gaugeSource)).toEqual([]);
    setRadioState('on');
    await clock.advanceTime(5_000);
    expect(getEvents(gauge.id)).toEqual([{ gaugeId: gauge.id, type: 'disconnected' }]);

    await connectGauges(gauge);
    expect(await collectEvents(2_000, 'reading')).not.toEqual([]);
  });

  test('an unsubscribed listener receives nothing', async () => {
    const listener = jest.fn();
    const unsubscribe = gaugeSource.subscribeToEvents(listener);
    unsubscribe();
    await connectGauges(gauge);
    expect(await collectEvents(2_000)).not.toEqual([]);
    expect(listener).not.toHaveBeenCalled();
  });
});
