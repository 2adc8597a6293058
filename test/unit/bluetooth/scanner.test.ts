import { ANDROID, createBleFixture, PLATFORMS, trackPromise } from '../../fakes/bleFixture';

let fixture;

function startScan(scanDevices = fixture.gaugeSource.scanGauges) {
  const controller = new AbortController();
  const foundIds = [];
  const completion = scanDevices(({ id }) => foundIds.push(id), controller.signal);
  return { foundIds, completion, outcome: trackPromise(completion), abortScan: () => controller.abort() };
}

const startAttempt = (teGauge) =>
  trackPromise(fixture.gaugeSource.connectGauge({ id: teGauge.id, modelName: 'TE M5600' }));

afterEach(() => expect(fixture.manager.violations).toEqual([]));

describe.each(PLATFORMS)('%s', (_name, platform) => {
  beforeEach(() => {
    fixture = createBleFixture(platform);
  });

  test('gauge and printer scans share one native scan, which ends with the last of them', async () => {
    const [gauge, printer] = [fixture.addTestoGauge(), fixture.addPrinter()];
    fixture.addOtherDevice(null);
    fixture.addOtherDevice('Beacon').isConnectable = false;
    const gaugeScan = startScan();
    await fixture.clock.advanceTime(2_000);
    const printerScan = startScan(fixture.printerSink.scanPrinters);
    await fixture.clock.advanceTime(0);
    gaugeScan.abortScan();
    await fixture.settlePromise(printerScan.completion);
    expect(gaugeScan.foundIds).toEqual([gauge.id]);
    expect(printerScan.foundIds).toEqual([printer.id]);
    expect(fixture.manager.scanStartTimesMs).toHaveLength(1);
    expect(fixture.manager.isScanRunning()).toBe(false);
  });

  test('the retries for an absent gauge neither stop nor restart a scan', async () => {
    const [absentGauge, lateGauge] = [fixture.addTeGauge(), fixture.addTestoGauge()];
    absentGauge.setPowered(false);
    lateGauge.setPowered(false);
    fixture.clock.setInterval(() => startAttempt(absentGauge), 3_000);
    await fixture.clock.advanceTime(11_000);

    const scan = startScan();
    for (let second = 0; second < 9; second++) {
      await fixture.clock.advanceTime(1_000);
      expect(fixture.manager.isScanRunning()).toBe(true);
    }
    lateGauge.setPowered(true);
    await fixture.settlePromise(scan.completion);
    expect(scan.foundIds).toEqual([lateGauge.id]);
    expect(fixture.manager.scanStartTimesMs).toHaveLength(1);
  });

  test('a gauge that returns during a scan connects before the scan ends, and the scan resumes', async () => {
    const returningGauge = fixture.addTeGauge();
    returningGauge.setPowered(false);
    const scan = startScan();
    await fixture.clock.advanceTime(500);
    const attempt = startAttempt(returningGauge);
    await fixture.clock.advanceTime(500);
    returningGauge.setPowered(true);
    await fixture.clock.advanceTime(4_000);
    expect([attempt.status, scan.outcome.status]).toEqual(['fulfilled', 'pending']);

    const lateGauge = fixture.addTestoGauge();
    await fixture.settlePromise(scan.completion);
    expect(scan.foundIds).toContain(lateGauge.id);
  });

  test('a gauge that advertises but refuses every connection pauses a scan only once', async () => {
    const gauge = fixture.addTeGauge();
    fixture.clock.setInterval(() => {
      fixture.manager.injectFault(gauge.id, 'connect', { rejection: 'Device disconnected' });
      startAttempt(gauge);
    }, 3_000);
    await fixture.settlePromise(startScan().completion);
    expect(fixture.manager.scanStartTimesMs).toHaveLength(2);
  });

  test('Bluetooth off ends a paused scan, which does not resume', async () => {
    const gauge = fixture.addTeGauge();
    const scan = startScan();
    await fixture.clock.advanceTime(1_000);
    startAttempt(gauge);
    await fixture.clock.advanceTime(100);
    fixture.manager.setState('off');
    await fixture.clock.advanceTime(5_000);
    expect(scan.outcome.status).toBe('fulfilled');
    expect(fixture.clock.getTimerCount()).toBe(0);
  });

  test('each of seven scans in quick succession finds the gauge', async () => {
    fixture.addTeGauge();
    for (let scanIndex = 0; scanIndex < 7; scanIndex++) {
      const controller = new AbortController();
      await fixture.settlePromise(fixture.gaugeSource.scanGauges(() => controller.abort(), controller.signal));
      expect(controller.signal.aborted).toBe(true);
    }
  });
});

test('an Android scan error rejects with a message for the user, and the next scan works', async () => {
  fixture = createBleFixture(ANDROID);
  fixture.addTeGauge();
  fixture.manager.scanErrorCode = 2;
  await expect(fixture.collectGauges()).rejects.toMatchObject({
    code: 'scanFailed',
    message: 'scan ended with status=2',
    userMessage: expect.stringContaining('scan again'),
  });
  fixture.manager.scanErrorCode = null;
  expect(await fixture.collectGauges()).toHaveLength(1);
});
