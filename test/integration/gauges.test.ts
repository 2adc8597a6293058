import { createTestApp, type TestApp } from '../support/testApp';

const getSlots = (app: TestApp) => app.services.gauges.store.getState().slots;
const getLinkStates = (app: TestApp) => getSlots(app).flatMap((status) => status?.linkState ?? []);

/** Returns a live list of the connection attempts' times, counted from now. */
function recordAttemptTimes(app: TestApp, { durationMs = 0, isFailing = false } = {}) {
  const { clock, gaugeSource } = app.dependencies;
  const startTimeMs = clock.getMonotonicTimeMs();
  const connectGauge = gaugeSource.connectGauge.bind(gaugeSource);
  const attemptTimesMs: number[] = [];
  gaugeSource.connectGauge = async (gauge) => {
    attemptTimesMs.push(clock.getMonotonicTimeMs() - startTimeMs);
    await gaugeSource.disconnectGauge(gauge.id);
    if (durationMs > 0) await new Promise<void>((resolve) => clock.setTimeout(resolve, durationMs));
    if (isFailing) throw new Error('Connection failed');
    await connectGauge(gauge);
  };
  return attemptTimesMs;
}

async function scanGauges(app: TestApp) {
  await Promise.all([app.services.gauges.scanGauges(), app.advanceTime(15_000)]);
  return app.services.gauges.store.getState().scanResults.map(({ gauge }) => gauge);
}

describe('slots', () => {
  test('a scan lists only gauges without a slot, and a sixth gauge is refused', async () => {
    const app = await createTestApp();
    await app.connectGauges(5);
    const foundGauges = await scanGauges(app);
    expect(foundGauges.map(({ serial }) => serial)).toEqual(['WM0012350']);
    await expect(app.services.gauges.assignGauge(foundGauges[0]!)).rejects.toMatchObject({
      code: 'slotsFull',
      userMessage: 'All 5 slots in use',
    });
  });

  test('concurrent assignments take distinct slots, and a double tap takes one', async () => {
    const app = await createTestApp();
    const [first, second] = await scanGauges(app);
    await Promise.all([first!, first!, second!].map((gauge) => app.services.gauges.assignGauge(gauge)));
    expect(getSlots(app).map((status) => status && status.gauge.id)).toEqual([first!.id, second!.id, null, null, null]);
    expect(app.services.gauges.store.getState().scanResults).toHaveLength(4);
  });

  test('a failed scan says what to do and can be repeated', async () => {
    const app = await createTestApp();
    jest.spyOn(app.dependencies.gaugeSource, 'scanGauges').mockRejectedValueOnce('Scan error');
    await expect(app.services.gauges.scanGauges()).rejects.toMatchObject({ code: 'scanFailed' });
    expect(app.services.gauges.store.getState().scanState).toBe('idle');
    expect(await scanGauges(app)).toHaveLength(6);
  });

  test('details survive Forget and a restart, and the label serial identifies the gauge in a scan', async () => {
    const app = await createTestApp();
    const descriptor = { ...app.dependencies.gaugeSource.descriptors[0]!, serial: '0A2210', isSerialReported: false };
    app.dependencies.gaugeSource.scanGauges = async (onFound) => onFound(descriptor, -60);
    const details = { labelSerial: 'L-77', fullScalePa: 2_500_000, calibrationDueDate: '2028-03-31' };
    await app.services.gauges.assignGauge(descriptor);
    await app.services.gauges.updateGaugeDetails(descriptor.id, details);
    await app.services.gauges.forgetGauge(descriptor.id);
    await app.restartApp();

    const [foundGauge] = await scanGauges(app);
    expect(foundGauge!.serial).toBe('L-77');
    await app.services.gauges.assignGauge(foundGauge!);
    expect(getSlots(app)[0]!.gauge).toMatchObject({ ...details, serial: '0A2210' });
  });

  test('a gauge in a running test cannot be forgotten, but another one can', async () => {
    const app = await createTestApp();
    await app.connectGauges(2);
    await app.startTest({ slots: [1] });
    await expect(app.services.gauges.forgetGauge(app.getGaugeId(1))).rejects.toMatchObject({ code: 'gaugeInUse' });
    await app.services.gauges.forgetGauge(app.getGaugeId(2));
    await app.finishTest();
    await app.services.gauges.forgetGauge(app.getGaugeId(1));
    expect(getLinkStates(app)).toEqual([]);
    expect(app.dependencies.clock.getTimerCount()).toBe(0);
  });

  test('a slot shows pressure, battery and weak signal, and keeps its identity while they are constant', async () => {
    const app = await createTestApp();
    await app.connectGauges(2);
    const [, constantStatus] = getSlots(app);
    app.updateGauge(1, { pressurePa: 250_000, batteryPercent: 12, isSignalWeak: true });
    await app.advanceTime(3_000);
    expect(getSlots(app)[0]).toMatchObject({ linkState: 'weak', pressurePa: 250_000, gauge: { batteryPercent: 12 } });
    expect(getSlots(app)[1]).toBe(constantStatus);
    await app.restartApp();
    expect(getSlots(app)[0]).toMatchObject({
      pressurePa: null,
      gauge: { batteryPercent: 12, lastSeenAt: expect.any(Number) },
    });
  });
});

describe('links', () => {
  test('start-up connects the assigned gauges and waits for none, and a hanging one delays no other', async () => {
    const app = await createTestApp();
    await app.connectGauges(3);
    jest.spyOn(app.dependencies.gaugeSource, 'connectGauge').mockReturnValueOnce(new Promise(() => {}));
    await app.restartApp();
    expect(getLinkStates(app)).toEqual(['connecting', 'connecting', 'connecting']);
    await app.advanceTime(1_000);
    expect(getLinkStates(app)).toEqual(['connecting', 'connected', 'connected']);
    await app.advanceTime(4_000);
    expect(getLinkStates(app)).toEqual(['lost', 'connected', 'connected']);
  });

  test.each([
    { name: 'connected but silent', options: {}, expectedTimesMs: [5_000, 8_000, 11_000, 14_000] },
    {
      name: 'absent',
      options: { durationMs: 1_000, isFailing: true },
      expectedTimesMs: [5_000, 8_000, 11_000, 14_000],
    },
    { name: 'slow to fail', options: { durationMs: 8_000, isFailing: true }, expectedTimesMs: [5_000, 13_000] },
  ])(
    'a gauge that is $name is retried every 3 s, never in overlapping attempts',
    async ({ options, expectedTimesMs }) => {
      const app = await createTestApp();
      await app.connectGauges(1);
      const attemptTimesMs = recordAttemptTimes(app, options);
      app.updateGauge(1, { isSilent: true });
      await app.advanceTime(15_000);
      expect(attemptTimesMs).toEqual(expectedTimesMs);
      expect(getSlots(app)[0]).toMatchObject({ linkState: 'lost', pressurePa: null });
    },
  );

  test('a connection that took longer than the retry interval is kept', async () => {
    const app = await createTestApp();
    await app.connectGauges(1);
    const attemptTimesMs = recordAttemptTimes(app, { durationMs: 6_000 });
    app.services.gauges.reconnectGauge(app.getGaugeId(1));
    app.services.gauges.reconnectGauge(app.getGaugeId(1));
    await app.advanceTime(30_000);
    expect(attemptTimesMs).toEqual([0]);
    expect(getLinkStates(app)).toEqual(['connected']);
  });

  test('no attempt is made while Bluetooth is off, and one at once when it returns', async () => {
    const app = await createTestApp();
    await app.connectGauges(1);
    const attemptTimesMs = recordAttemptTimes(app);
    app.dependencies.bluetoothRadio.setState('off');
    expect(app.services.gauges.store.getState()).toMatchObject({ bluetoothState: 'off' });
    expect(getLinkStates(app)).toEqual(['lost']);
    await app.advanceTime(10_000);
    app.dependencies.bluetoothRadio.setState('on');
    await app.advanceTime(1_000);
    expect(attemptTimesMs).toEqual([10_000]);
    expect(getLinkStates(app)).toEqual(['connected']);
  });
});
