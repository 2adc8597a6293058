import { decodeEscPos, decodeSlipText } from '../../dev/slip/decodeEscPos';
import { createBleFixture, PLATFORMS } from '../fakes/bleFixture';
import { createTestApp } from '../support/testApp';

/** Pairs five gauges of both models and a printer through the services, as the Devices screen does. */
async function createPairedApp(platform) {
  const fixture = createBleFixture(platform);
  const { clock, bluetoothRadio, gaugeSource, printerSink, addTeGauge, addTestoGauge, settlePromise } = fixture;
  const peripherals = [addTeGauge(), addTestoGauge(), addTeGauge(), addTestoGauge(), addTeGauge()];
  peripherals.forEach((peripheral) => (peripheral.pressurePa = 500_000));
  const printer = fixture.addPrinter();
  const app = await createTestApp({ clock, bluetoothRadio, gaugeSource, printerSink });
  const { gauges, printing } = app.services;

  const scans = Promise.all([gauges.scanGauges(), printing.scanPrinters()]);
  await app.advanceTime(1_000);
  for (const { gauge } of gauges.store.getState().scanResults) await gauges.assignGauge(gauge);
  await settlePromise(scans);
  expect(printing.store.getState().scanResults).toEqual([{ id: printer.id, name: 'MPT-II' }]);
  await printing.selectPrinter(printing.store.getState().scanResults[0]);

  const getLinkStates = () => gauges.store.getState().slots.map(({ linkState }) => linkState);
  const getPointStates = () => app.getSessionState().points.map(({ progress }) => progress.state);
  expect(getLinkStates()).toEqual(Array(5).fill('connected'));
  return { ...fixture, app, peripherals, printer, getLinkStates, getPointStates };
}

describe.each(PLATFORMS)('%s', (_name, platform) => {
  test('gauge frames become stored records and printer bytes, although one gauge drops out and returns', async () => {
    const { app, manager, peripherals, printer, settlePromise, getPointStates } = await createPairedApp(platform);
    await app.startTest({ site: 'Mill Road 4', target: '500', holdMinutes: '1', allowedDrop: '5' });
    await app.advanceTime(15_000);
    [497_000, 498_500, 492_000, 489_700, 500_000].forEach(
      (pressurePa, index) => (peripherals[index].pressurePa = pressurePa),
    );
    peripherals[1].setPowered(false);
    await app.advanceTime(15_000);
    expect(getPointStates()).toEqual(['holding', 'linkLost', 'holding', 'holding', 'holding']);
    peripherals[1].setPowered(true);
    await app.advanceTime(4_000);
    expect(getPointStates()).toEqual(Array(5).fill('holding'));
    await app.finishTest();

    app.services.session.updateNotes('Стояк 2');
    const measurementIds = await app.services.session.saveSession();
    expect(await settlePromise(app.services.printing.printRecords(measurementIds))).toBe(5);

    const [{ measurements }] = await app.readSavedTests();
    expect(measurements).toMatchObject([
      { gaugeSerial: '0A2B10', verdict: 'pass', dropPa: 3_000, endTemperatureCelsius: 23.76 },
      { gaugeSerial: '49001211', verdict: 'pass', dropPa: 1_500, endTemperatureCelsius: null },
      { gaugeSerial: '0A2B12', verdict: 'fail', dropPa: 8_000 },
      { gaugeSerial: '49001213', verdict: 'fail', dropPa: 10_300 },
      { gaugeSerial: '0A2B14', verdict: 'pass', dropPa: 0 },
    ]);
    expect(measurements.map(({ totalGapMs }) => totalGapMs > 0)).toEqual([false, true, false, false, false]);
    expect(peripherals.map(({ connectionCount }) => connectionCount)).toEqual([1, 2, 1, 1, 1]);

    const slipText = decodeSlipText(printer.getPrintedBytes());
    const findValues = (pattern) => [...slipText.matchAll(pattern)].map((match) => match[1]);
    expect(findValues(/^Gauge\b.* (\w+)$/gm)).toEqual(measurements.map(({ gaugeSerial }) => gaugeSerial));
    expect(findValues(/^End\b.* ([\d.]+) kPa$/gm)).toEqual(['497.0', '498.5', '492.0', '489.7', '500.0']);
    expect(findValues(/^Drop\b.* ([\d.]+) kPa$/gm)).toEqual(['3.0', '1.5', '8.0', '10.3', '0.0']);
    expect(findValues(/\b(PASS|FAIL)\b/g)).toEqual(['PASS', 'PASS', 'FAIL', 'FAIL', 'PASS']);
    // The Cyrillic notes arrive as intact raster bands.
    expect(
      decodeEscPos(printer.getPrintedBytes()).filter(({ type }) => type === 'raster').length,
    ).toBeGreaterThanOrEqual(5);
    expect(slipText).not.toContain('?');
    expect(manager.violations).toEqual([]);
  });

  test('Bluetooth off and on in mid-hold leaves a gap in every curve and loses no verdict', async () => {
    const { app, manager, peripherals, getLinkStates, getPointStates } = await createPairedApp(platform);
    const scanCount = manager.scanStartTimesMs.length;
    await app.startTest();
    await app.advanceTime(15_000);
    manager.setState('off');
    peripherals[2].pressurePa = 480_000;
    // This gauge never returns, and must not keep the others from reconnecting.
    peripherals[0].setPowered(false);
    await app.advanceTime(12_000);
    expect(app.services.gauges.store.getState().bluetoothState).toBe('off');
    expect(getPointStates()).toEqual(Array(5).fill('linkLost'));

    peripherals[4].rssiDbm = -92;
    manager.setState('on');
    await app.advanceTime(6_000);
    expect(getLinkStates()).toEqual(['lost', 'connected', 'connected', 'connected', 'weak']);
    await app.finishTest();
    await app.services.session.saveSession();

    const [{ measurements }] = await app.readSavedTests();
    expect(measurements.map(({ verdict }) => verdict)).toEqual(['incomplete', 'pass', 'fail', 'pass', 'pass']);
    expect(measurements[0].incompleteReason).toBe('linkLost');
    expect(measurements.slice(1).every(({ totalGapMs }) => totalGapMs > 0)).toBe(true);
    expect(manager.scanStartTimesMs).toHaveLength(scanCount);
    expect(manager.violations).toEqual([]);
  });
});
