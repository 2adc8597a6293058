import { ANDROID, createBleFixture, IOS } from '../../fakes/bleFixture';

const buildJob = (byteCount, seed = 0) =>
  Buffer.from(Array.from({ length: byteCount }, (_, index) => (index * 7 + seed) % 251));
const buildCharacteristic = (service, characteristic, ...properties) => ({ service, characteristic, properties });
const buildFailure = (code) => ({ ok: false, code });

describe.each([
  ['Android', ANDROID],
  ['iOS', IOS],
])('%s', (_name, platform) => {
  let fixture;

  const printJob = (printer, jobBytes = buildJob(400)) =>
    fixture.settlePromise(fixture.printerSink.writeJob(printer.id, jobBytes));

  async function expectPrinted(printer, jobBytes = buildJob(400)) {
    const printedByteCount = printer.getPrintedBytes().length;
    expect(await printJob(printer, jobBytes)).toEqual({ ok: true });
    expect(printer.getPrintedBytes().subarray(printedByteCount).equals(jobBytes)).toBe(true);
  }

  /** Runs `interruptJob` once the printer has received `byteCount` bytes of a 3,600-byte job. */
  async function printInterruptedJob(printer, byteCount, interruptJob) {
    const result = fixture.printerSink.writeJob(printer.id, buildJob(3_600));
    while (printer.getPrintedBytes().length < byteCount) await fixture.clock.advanceTime(10);
    interruptJob();
    return fixture.settlePromise(result);
  }

  beforeEach(() => {
    fixture = createBleFixture(platform);
  });
  afterEach(() => expect(fixture.manager.violations).toEqual([]));

  test.each([
    ['18f0', '2af1', '2af0'],
    [
      '49535343-fe7d-4ae5-8fa9-9fafd205e455',
      '49535343-8841-43f4-a8d4-ecbe34729bb3',
      '49535343-1e4d-4bd9-ba61-23c647249616',
    ],
    ['e7810a71-73ae-499d-8c15-faa9aef0c3f2', 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f', null],
    ['ff00', 'ff02', 'ff01'],
    ['0000ffe0-0000-1000-8000-00805f9b34fb', '0000ffe1-0000-1000-8000-00805f9b34fb', null],
    ['fff0', 'fff2', 'fff1'],
    [
      '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
      '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
      '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
    ],
  ])('a printer with service %s prints and reports paper-out', async (service, writeUuid, notifyUuid) => {
    const printer = fixture.addPrinter(
      notifyUuid
        ? [
            buildCharacteristic(service, writeUuid, 'WriteWithoutResponse'),
            buildCharacteristic(service, notifyUuid, 'Notify'),
          ]
        : [buildCharacteristic(service, writeUuid, 'WriteWithoutResponse', 'Notify')],
    );
    await expectPrinted(printer);
    printer.statusReplies = [[0x72]];
    expect(await printJob(printer)).toEqual(buildFailure('paperOut'));
  });

  test('the first writable family is used, with response if it offers nothing else', async () => {
    const printer = fixture.addPrinter([
      buildCharacteristic('ffe0', 'ffe1', 'WriteWithoutResponse'),
      buildCharacteristic('ff00', 'ff02', 'Write'),
      buildCharacteristic('18f0', '2af1', 'Read'),
    ]);
    await expectPrinted(printer);
    // Without a notify characteristic, no status query is sent.
    expect(printer.writes.map(({ characteristic }) => characteristic)).toEqual(['ff02', 'ff02', 'ff02']);
  });

  test('a printer with service ae30 and a testo gauge are unsupported and receive nothing', async () => {
    for (const device of [
      fixture.addPrinter([buildCharacteristic('ae30', 'ae01', 'WriteWithoutResponse')]),
      fixture.addTestoGauge(),
    ]) {
      expect(await printJob(device)).toEqual(buildFailure('unsupported'));
      expect(device.writes).toEqual([]);
      expect(device.isConnected()).toBe(false);
    }
  });

  test.each([
    [23, 20],
    [103, 100],
    [517, 180],
  ])('maxMtu=%i gives chunks of %i bytes', async (maxMtu, chunkBytes) => {
    const printer = Object.assign(fixture.addPrinter(), { maxMtu });
    await expectPrinted(printer, buildJob(2 * chunkBytes + 5));
    expect(printer.writes.slice(1, -1).map(({ bytes }) => bytes.length)).toEqual([chunkBytes, chunkBytes, 5]);
  });

  test('a raster job that outlasts the timeout while it progresses loses no byte', async () => {
    await expectPrinted(fixture.addPrinter(), buildJob(60_000));
  });

  test.each([
    ['paper present', [[0x12]], true],
    ['paper low', [[0x1e]], true],
    ['no reply', [], true],
    ['an invalid status', [[0x60]], true],
    ['a longer message', [[0x72, 0x01]], true],
    ['paper out', [[0x72]], false],
    ['paper low and out', [[0x7e]], false],
    ['flow control, then paper out', [[0x01, 0x01], [0x11], [0x72]], false],
  ])('status reply: %s', async (_reply, statusReplies, isPrinted) => {
    const printer = Object.assign(fixture.addPrinter(), { statusReplies });
    expect(await printJob(printer)).toEqual(isPrinted ? { ok: true } : buildFailure('paperOut'));
    expect(printer.getPrintedBytes()).toHaveLength(isPrinted ? 400 : 0);
  });

  test('paper that ends within the job fails it', async () => {
    const printer = fixture.addPrinter();
    const result = await printInterruptedJob(printer, 1_000, () => (printer.statusReplies = [[0x72]]));
    expect(result).toEqual(buildFailure('paperOut'));
  });

  test('a refused subscription or MTU request does not prevent printing', async () => {
    const printer = fixture.addPrinter();
    fixture.manager.injectFault(printer.id, 'startNotification', { rejection: 'Set notification failed' });
    fixture.manager.injectFault(printer.id, 'requestMTU', { rejection: 'Request MTU failed' });
    await expectPrinted(printer);
  });

  test('queued jobs arrive in order on one connection, which closes when idle', async () => {
    const printer = fixture.addPrinter();
    const jobs = [1, 2, 3].map((seed) => buildJob(12_000, seed));
    const results = Promise.all(jobs.map((jobBytes) => fixture.printerSink.writeJob(printer.id, jobBytes)));
    expect(await fixture.settlePromise(results)).toEqual(Array(3).fill({ ok: true }));
    expect(printer.getPrintedBytes().equals(Buffer.concat(jobs))).toBe(true);
    await fixture.clock.advanceTime(5_000);
    expect([printer.connectionCount, printer.isConnected(), fixture.clock.getTimerCount()]).toEqual([1, false, 0]);
  });

  test('a job for another printer closes the open connection', async () => {
    const [firstPrinter, secondPrinter] = [fixture.addPrinter(), fixture.addPrinter()];
    await expectPrinted(firstPrinter);
    await expectPrinted(secondPrinter);
    expect(firstPrinter.isConnected()).toBe(false);
  });

  test.each([
    ['the printer', (printer, isOn) => printer.setPowered(isOn)],
    ['Bluetooth', (_printer, isOn) => fixture.manager.setState(isOn ? 'on' : 'off')],
  ])('with %s off a job is unreachable, and the next one prints', async (_target, setPowered) => {
    const printer = fixture.addPrinter();
    await expectPrinted(printer);
    setPowered(printer, false);
    expect(await printJob(printer)).toEqual(buildFailure('unreachable'));
    setPowered(printer, true);
    await expectPrinted(printer);
  });

  test.each([
    [
      'a write error',
      1_000,
      'writeFailed',
      ({ id }) => fixture.manager.injectFault(id, 'writeWithoutResponse', { rejection: 'Write failed' }),
    ],
    [
      'a write that hangs',
      1_000,
      'timeout',
      ({ id }) => fixture.manager.injectFault(id, 'writeWithoutResponse', 'hang'),
    ],
    ['a disconnect', 1_000, 'writeFailed', (printer) => printer.setPowered(false)],
    ['a disconnect with the last chunk queued', 3_420, 'writeFailed', (printer) => printer.setPowered(false)],
  ])('%s after %i bytes gives code=%s, and the next job is complete', async (_cause, byteCount, code, interruptJob) => {
    const printer = fixture.addPrinter([buildCharacteristic('18f0', '2af1', 'WriteWithoutResponse')]);
    expect(await printInterruptedJob(printer, byteCount, () => interruptJob(printer))).toEqual(buildFailure(code));
    expect(printer.getPrintedBytes().length).toBeLessThan(3_600);
    printer.setPowered(true);
    await expectPrinted(printer);
  });
});
