import { createStore } from 'zustand/vanilla';
import { buildRecordSlip, buildTestSlip, type SlipBlock } from '../../documents/slip/content';
import { encodeSlip } from '../../documents/slip/encodeSlip';
import type { Printer } from '../../domain/model';
import { createOperationQueue } from '../../domain/operationQueue';
import type { Dependencies } from '../../ports/Dependencies';
import type { Database } from '../../storage/database';
import { readPrinter, writePrinter } from '../../storage/printerRepository';
import { findRecords } from '../export/findRecords';
import type { RecordService } from '../records/RecordService';
import { createScanRunner } from '../scanRunner';
import type { SettingsService } from '../settings/SettingsService';
import { createNoPrinterError, PrintFailedError, type SlipFailure } from './printErrors';
import type { PrintingState, PrintService } from './PrintService';

type PrintDependencies = Pick<Dependencies, 'printerSink' | 'textRasterizer'> & {
  database: Database;
  settings: SettingsService;
  records: RecordService;
};

/** The slips of one call. `waitingSlips` holds those that have not been started. */
type Batch = { printer: Printer; waitingSlips: SlipBlock[][] };

export async function createPrintService(dependencies: PrintDependencies): Promise<PrintService> {
  const { printerSink, textRasterizer, database, settings, records } = dependencies;
  const savedPrinter = await database.runRead(readPrinter);
  const store = createStore<PrintingState>(() => ({
    printer: savedPrinter,
    scanState: 'idle',
    scanResults: [],
    pendingSlipCount: 0,
  }));
  const batches = new Set<Batch>();
  const enqueueOperation = createOperationQueue();
  const { startScan, closeScan } = createScanRunner<Printer>(store, (onFound, signal) =>
    printerSink.scanPrinters(onFound, signal),
  );

  const getSettings = () => settings.store.getState().settings;

  function getPrinter(): Printer {
    const { printer } = store.getState();
    if (!printer) throw createNoPrinterError();
    return printer;
  }

  function adjustPendingCount(difference: number): void {
    store.setState(({ pendingSlipCount }) => ({ pendingSlipCount: pendingSlipCount + difference }));
  }

  function dropWaitingSlips(batch: Batch): void {
    adjustPendingCount(-batch.waitingSlips.splice(0).length);
  }

  async function sendSlip(printer: Printer, slip: SlipBlock[]): Promise<SlipFailure | null> {
    try {
      const jobBytes = await encodeSlip(slip, getSettings().paperWidthMm, textRasterizer);
      const result = await printerSink.writeJob(printer.id, jobBytes);
      return result.ok ? null : result;
    } catch (cause) {
      return { code: 'encodeFailed', cause };
    }
  }

  async function sendBatch(batch: Batch): Promise<number> {
    const slipCount = batch.waitingSlips.length;
    for (let sentCount = 0; ; sentCount++) {
      const slip = batch.waitingSlips.shift();
      if (!slip) return sentCount;
      const failure = await sendSlip(batch.printer, slip);
      adjustPendingCount(-1);
      if (failure) throw new PrintFailedError(failure, sentCount, slipCount);
    }
  }

  /** Batches run one at a time, so that the slips of two tests never interleave. */
  function enqueueBatch(batch: Batch): Promise<number> {
    batches.add(batch);
    adjustPendingCount(batch.waitingSlips.length);
    return enqueueOperation(() => sendBatch(batch)).finally(() => {
      dropWaitingSlips(batch);
      batches.delete(batch);
    });
  }

  return {
    store,
    scanPrinters: startScan,
    closeScan,
    async selectPrinter(printer) {
      await database.runTransaction((transaction) => writePrinter(transaction, printer));
      store.setState({ printer });
      closeScan();
    },
    async printTestSlip() {
      const printer = getPrinter();
      await enqueueBatch({ printer, waitingSlips: [buildTestSlip(getSettings(), printer.name)] });
    },
    async printRecords(measurementIds) {
      const printer = getPrinter();
      const summaries = await findRecords(records, measurementIds);
      const { unit } = getSettings();
      return enqueueBatch({ printer, waitingSlips: summaries.map((summary) => buildRecordSlip(summary, unit)) });
    },
    cancelPrinting: () => batches.forEach(dropWaitingSlips),
  };
}
