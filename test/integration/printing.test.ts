import { decodeSlipText } from '../../dev/slip/decodeEscPos';
import type { PrintResult } from '../../src/ports/PrinterSink';
import { createTestApp } from '../support/testApp';

/** Three saved records and a selected printer. */
async function createFixture() {
  const app = await createTestApp();
  const { printerSink } = app.dependencies;
  const { printing } = app.services;
  await app.connectGauges(3);
  const { measurements } = await app.runAndSaveTest();
  await printing.selectPrinter(printerSink.printer);
  const getRecordIndex = (job: Uint8Array) =>
    measurements.findIndex(({ recordNumber }) => decodeSlipText(job).includes(recordNumber));
  return { app, printing, printerSink, getRecordIndex, ids: measurements.map(({ id }) => id) };
}

test('concurrent calls print one slip per record, in order, with the present settings', async () => {
  const { app, printing, printerSink, getRecordIndex, ids } = await createFixture();
  await app.services.settings.updateSettings({ unit: 'bar', paperWidthMm: 80, companyName: 'Later name' });
  const sentCounts = await Promise.all([printing.printRecords([ids[2], ids[0]]), printing.printRecords(ids)]);
  expect(sentCounts).toEqual([2, 3]);
  expect(printerSink.jobs.map(getRecordIndex)).toEqual([2, 0, 0, 1, 2]);
  expect(decodeSlipText(printerSink.jobs[0])).toContain(`Target${'5 bar'.padStart(42)}`);
  expect(decodeSlipText(printerSink.jobs[0])).not.toContain('Later name');
  expect(printing.store.getState().pendingSlipCount).toBe(0);
});

test('the printer survives a restart until it is forgotten', async () => {
  const { app, printerSink, ids } = await createFixture();
  await app.restartApp();
  await app.services.printing.printTestSlip();
  expect(printerSink.jobs.map(decodeSlipText)).toEqual([expect.stringContaining('TEST PRINT')]);
  await app.services.printing.selectPrinter(null);
  await app.restartApp();
  await expect(app.services.printing.printRecords(ids)).rejects.toMatchObject({ code: 'noPrinter' });
});

test('a printer that is switched off fails the job, and a retry succeeds', async () => {
  const { printing, printerSink, ids } = await createFixture();
  printerSink.setPowered(false);
  await expect(printing.printRecords(ids)).rejects.toMatchObject({
    code: 'printFailed',
    userMessage: expect.stringContaining('switched on'),
  });
  expect(printing.store.getState().pendingSlipCount).toBe(0);
  printerSink.setPowered(true);
  expect(await printing.printRecords(ids)).toBe(3);
});

test('paper-out on the second slip stops the batch and says how far it got', async () => {
  const { printing, printerSink, ids } = await createFixture();
  const writeJob = jest.spyOn(printerSink, 'writeJob');
  writeJob.mockResolvedValueOnce({ ok: true }).mockResolvedValueOnce({ ok: false, code: 'paperOut' });
  await expect(printing.printRecords(ids)).rejects.toMatchObject({
    sentCount: 1,
    userMessage: expect.stringMatching(/out of paper.*1 of 3/),
  });
  expect(writeJob).toHaveBeenCalledTimes(2);
});

test('a rasterizer failure sends no partial slip', async () => {
  const { app, printing, printerSink } = await createFixture();
  jest.spyOn(app.dependencies.textRasterizer, 'rasterizeText').mockRejectedValue(new Error('no surface'));
  await expect(printing.printTestSlip()).rejects.toMatchObject({ code: 'printFailed' });
  expect(printerSink.jobs).toEqual([]);
});

test('cancelling finishes the slip in progress and drops all others', async () => {
  const { app, printing, printerSink, ids } = await createFixture();
  let finishJob!: (result: PrintResult) => void;
  jest.spyOn(printerSink, 'writeJob').mockReturnValueOnce(new Promise((resolve) => (finishJob = resolve)));
  const sentCounts = Promise.all([printing.printRecords(ids), printing.printRecords(ids)]);
  await app.advanceTime(0);
  expect(printing.store.getState().pendingSlipCount).toBe(6);
  printing.cancelPrinting();
  expect(printing.store.getState().pendingSlipCount).toBe(1);
  finishJob({ ok: true });
  expect(await sentCounts).toEqual([1, 0]);
  expect(await printing.printRecords(ids)).toBe(3);
});

test('deleted records are skipped, and a selection without any record is refused', async () => {
  const { app, printing, ids } = await createFixture();
  await app.services.records.deleteRecords([ids[0]]);
  expect(await printing.printRecords(ids)).toBe(2);
  await expect(printing.printRecords([ids[0]])).rejects.toMatchObject({ code: 'recordNotFound' });
});

test('the end of a closed scan does not finish the next scan', async () => {
  const app = await createTestApp();
  const { printing } = app.services;
  const firstScan = printing.scanPrinters();
  printing.closeScan();
  expect(printing.store.getState()).toMatchObject({ scanState: 'idle', scanResults: [] });
  void printing.scanPrinters();
  await firstScan;
  expect(printing.store.getState().scanState).toBe('scanning');
  await app.advanceTime(10_000);
  expect(printing.store.getState()).toMatchObject({
    scanState: 'finished',
    scanResults: [app.dependencies.printerSink.printer],
  });
});

test('a failed scan rejects with a message and returns to idle', async () => {
  const { services, dependencies } = await createTestApp();
  jest.spyOn(dependencies.printerSink, 'scanPrinters').mockRejectedValue('Bluetooth is off');
  await expect(services.printing.scanPrinters()).rejects.toMatchObject({ code: 'scanFailed' });
  expect(services.printing.store.getState().scanState).toBe('idle');
});
