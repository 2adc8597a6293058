import { ANDROID, createBleFixture, IOS, PLATFORMS, trackPromise } from '../../fakes/bleFixture';
import { TE_DATA_UUID } from '../../fakes/FakeTeGauge';
import { CAPTURED_FRAMES, encodeTestoPressure, parseHex } from '../../fakes/gaugeFrames';

let fixture;

const getWrittenHex = (peripheral) => peripheral.writes.map(({ bytes }) => bytes.toString('hex'));
const connectGauge = (descriptor) => fixture.settlePromise(fixture.gaugeSource.connectGauge(descriptor));
const startAttempt = (descriptor) => trackPromise(fixture.gaugeSource.connectGauge(descriptor));

async function connectFirstGauge() {
  const [descriptor] = await fixture.collectGauges();
  await connectGauge(descriptor);
  return descriptor;
}

afterEach(() => expect(fixture.manager.violations).toEqual([]));

describe.each(PLATFORMS)('%s', (_name, platform) => {
  beforeEach(() => {
    fixture = createBleFixture(platform);
  });

  test('a scan identifies both models by name and ignores other devices', async () => {
    const [teGauge, testoGauge] = [fixture.addTeGauge(), fixture.addTestoGauge()];
    fixture.addPrinter();
    fixture.addOtherDevice('T805i SN:49600001');
    fixture.addOtherDevice(null);
    expect(await fixture.collectGauges()).toEqual([
      { id: teGauge.id, modelName: 'TE M5600', serial: '0A2B10', isSerialReported: false, resolutionPa: 100 },
      { id: testoGauge.id, modelName: 'testo 549i', serial: '49001211', isSerialReported: true, resolutionPa: 1000 },
    ]);
  });

  test('a TE gauge yields the captured reading, and every connect writes only the interval', async () => {
    const gauge = fixture.addTeGauge();
    await connectGauge(await connectFirstGauge());
    const expectedReading = { gaugeId: gauge.id, type: 'reading', pressurePa: 141, temperatureCelsius: 23.76 };
    expect(fixture.getEvents(gauge.id, 'reading')).toEqual([expectedReading, expectedReading]);
    expect(getWrittenHex(gauge)).toEqual(['e8030000', 'e8030000']);
  });

  test('a testo gauge yields the captured values, and every connect writes only the handshake', async () => {
    const gauge = fixture.addTestoGauge();
    await connectGauge(await connectFirstGauge());
    expect(fixture.getEvents(gauge.id, 'reading')[0]).toMatchObject({ pressurePa: 7482, temperatureCelsius: null });
    expect(fixture.getEvents(gauge.id, 'battery')[0]).toMatchObject({ batteryPercent: 92 });
    const commands = CAPTURED_FRAMES.testoHandshake.map(({ command }) => command);
    expect(getWrittenHex(gauge)).toEqual([...commands, ...commands]);
  });

  test('four gauges connect and a job prints while the attempt for an absent gauge is pending', async () => {
    const absentGauge = fixture.addTeGauge();
    [fixture.addTeGauge, fixture.addTeGauge, fixture.addTestoGauge, fixture.addTestoGauge].forEach((addGauge) =>
      addGauge(),
    );
    const printer = fixture.addPrinter();
    const [absentDescriptor, ...descriptors] = await fixture.collectGauges();
    absentGauge.setPowered(false);

    const absentAttempt = startAttempt(absentDescriptor);
    const attempts = descriptors.map((descriptor) => fixture.gaugeSource.connectGauge(descriptor));
    const job = fixture.printerSink.writeJob(printer.id, Uint8Array.of(0x41));
    await fixture.settlePromise(Promise.all([job, ...attempts]));
    expect(await job).toEqual({ ok: true });
    expect(absentAttempt.status).toBe('pending');
  });

  test('a timed-out attempt is cancelled natively, and the retry connects without a scan', async () => {
    const gauge = fixture.addTestoGauge();
    const [descriptor] = await fixture.collectGauges();
    gauge.setPowered(false);
    await expect(connectGauge(descriptor)).rejects.toMatchObject({ code: 'timeout' });
    gauge.setPowered(true);
    await fixture.clock.advanceTime(3_000);
    expect(gauge.isConnected()).toBe(false);
    await connectGauge(descriptor);
    expect(fixture.manager.scanStartTimesMs).toHaveLength(1);
  });

  test('a listener may reconnect from within the disconnected event', async () => {
    const gauge = fixture.addTeGauge();
    const descriptor = await connectFirstGauge();
    const attempts = [];
    fixture.gaugeSource.subscribeToEvents(
      ({ type }) => type === 'disconnected' && attempts.push(startAttempt(descriptor)),
    );
    gauge.setPowered(false);
    gauge.setPowered(true);
    await fixture.clock.advanceTime(5_000);
    expect(attempts).toEqual([{ status: 'fulfilled' }]);
  });

  describe.each(['addTeGauge', 'addTestoGauge'])('%s', (addGauge) => {
    test.each([
      ['disconnectGauge', (gauge) => fixture.gaugeSource.disconnectGauge(gauge.id)],
      ['a power loss', (gauge) => gauge.setPowered(false)],
      ['Bluetooth off', () => fixture.manager.setState('off')],
    ])('%s at any stage of an attempt leaves no link, timer or listener', async (_cause, interruptAttempt) => {
      const gauge = fixture[addGauge]();
      const [descriptor] = await fixture.collectGauges();
      const listenerCount = fixture.manager.getListenerCount();
      for (const delayMs of [0, 100, 300, 510, 540, 570, 600, 630, 900, 2_000]) {
        const attempt = startAttempt(descriptor);
        await fixture.clock.advanceTime(delayMs);
        interruptAttempt(gauge);
        await fixture.clock.advanceTime(13_000);
        expect(attempt.status).toBe(delayMs === 2_000 ? 'fulfilled' : 'rejected');
        expect(gauge.isConnected()).toBe(false);
        expect(fixture.clock.getTimerCount()).toBe(0);
        expect(fixture.manager.getListenerCount()).toBe(listenerCount);
        gauge.setPowered(true);
        fixture.manager.setState('on');
      }
    });
  });
});

describe('protocol variations and library faults', () => {
  beforeEach(() => {
    fixture = createBleFixture(ANDROID);
  });

  test.each(['refuseShort', 'ignoreShort'])(
    'a TE gauge with intervalWritePolicy=%s gets all 12 bytes',
    async (policy) => {
      const gauge = Object.assign(fixture.addTeGauge(), { intervalWritePolicy: policy });
      await connectFirstGauge();
      expect(getWrittenHex(gauge)).toEqual(['e8030000', 'e80300006400000088130000']);
    },
  );

  test('a TE gauge that refuses every interval write still delivers readings', async () => {
    const gauge = Object.assign(fixture.addTeGauge(), { intervalWritePolicy: 'refuseAll' });
    await connectFirstGauge();
    expect(fixture.getEvents(gauge.id, 'reading')).toHaveLength(1);
  });

  test('a testo gauge that sends no reply still receives the whole handshake', async () => {
    const gauge = Object.assign(fixture.addTestoGauge(), { isReplying: false });
    await connectFirstGauge();
    expect(gauge.writes).toHaveLength(3);
  });

  test('short and sentinel notifications yield no event', async () => {
    const gauge = fixture.addTeGauge();
    await connectFirstGauge();
    fixture.clearEvents();
    for (const hex of ['', '0000', 'ff'.repeat(14)]) gauge.sendNotification(TE_DATA_UUID, parseHex(hex));
    expect(fixture.getEvents(gauge.id)).toEqual([]);
  });

  test('a partial testo frame does not survive a reconnect', async () => {
    const gauge = fixture.addTestoGauge();
    const descriptor = await connectFirstGauge();
    const frame = encodeTestoPressure(123);
    gauge.sendNotification('fff2', frame.subarray(0, 20));
    fixture.manager.injectFault(gauge.id, 'write', 'hang');
    startAttempt(descriptor);
    await fixture.clock.advanceTime(2_000);
    fixture.clearEvents();
    gauge.sendNotification('fff2', Buffer.concat([frame.subarray(20), encodeTestoPressure(456)]));
    expect(fixture.getEvents(gauge.id)).toMatchObject([{ pressurePa: 456 }]);
  });

  test('a subscription that yields no reading fails the attempt and disconnects', async () => {
    const gauge = Object.assign(fixture.addTeGauge(), { isSilent: true });
    await expect(connectFirstGauge()).rejects.toMatchObject({ code: 'timeout' });
    expect(gauge.isConnected()).toBe(false);
  });

  test("a device with a gauge's name but without its service is disconnected", async () => {
    const device = fixture.addOtherDevice('TESS 5600');
    await expect(connectFirstGauge()).rejects.toMatchObject({ code: 'unsupportedDevice' });
    expect(device.isConnected()).toBe(false);
  });

  test('an unknown modelName is rejected without a connection', async () => {
    const gauge = fixture.addTeGauge();
    await expect(connectGauge({ id: gauge.id, modelName: 'Other' })).rejects.toThrow('modelName=Other');
    expect(gauge.connectionCount).toBe(0);
  });

  test.each(['connect', 'retrieveServices', 'startNotification', 'write', 'read'])(
    'a %s that hangs times out and disconnects, and the retry succeeds',
    async (method) => {
      const gauge = fixture.addTeGauge();
      const [descriptor] = await fixture.collectGauges();
      fixture.manager.injectFault(gauge.id, method, 'hang');
      await expect(connectGauge(descriptor)).rejects.toMatchObject({ code: 'timeout' });
      expect(gauge.isConnected()).toBe(false);
      await expect(connectGauge(descriptor)).resolves.toBeUndefined();
    },
  );

  test.each([
    ['Error writing descriptor status=133', 'status=133'],
    [{ code: 15, domain: 'CBATTErrorDomain', message: 'Encryption is insufficient.' }, 'Encryption is insufficient.'],
    [Object.create(null), 'no description'],
    [null, 'no description'],
  ])('the rejection %j becomes an Error', async (rejection, expectedText) => {
    fixture.manager.injectFault(fixture.addTestoGauge().id, 'startNotification', { rejection });
    const error = await connectFirstGauge().catch((reason) => reason);
    expect(error).toBeInstanceOf(Error);
    expect(error.message).toContain(expectedText);
  });

  test('a rejected or unavailable RSSI is skipped, and polling continues', async () => {
    const gauge = fixture.addTeGauge();
    fixture.manager.injectFault(gauge.id, 'readRSSI', { rejection: 'Read RSSI failed' });
    await connectFirstGauge();
    gauge.rssiDbm = 127;
    await fixture.clock.advanceTime(3_000);
    gauge.rssiDbm = -70;
    await fixture.clock.advanceTime(3_000);
    expect(fixture.getEvents(gauge.id, 'signal')).toMatchObject([{ rssiDbm: -70 }]);
  });
});

describe('iOS only', () => {
  beforeEach(() => {
    fixture = createBleFixture(IOS);
  });

  test('a discovery that hangs releases the queue at its timeout', async () => {
    fixture.manager.injectFault(fixture.addTeGauge().id, 'retrieveServices', 'hang');
    fixture.addTeGauge();
    const attempts = (await fixture.collectGauges()).map(startAttempt);
    await fixture.clock.advanceTime(15_000);
    expect(attempts.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });

  test('a reset of the Bluetooth stack, which has no disconnect event, ends the link', async () => {
    const gauge = fixture.addTeGauge();
    await connectFirstGauge();
    fixture.manager.setState('resetting');
    expect(fixture.getEvents(gauge.id, 'disconnected')).toHaveLength(1);
  });
});
