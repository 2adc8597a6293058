import type { Printer } from '../../src/domain/model';
import type { PrinterSink, PrintResult } from '../../src/ports/PrinterSink';
import { simulateScan, type FakeRadioDependencies } from './simulateScan';

type FakePrinterDependencies = FakeRadioDependencies & { onJob?: (jobBytes: Uint8Array) => void };

/** One printer, which receives each job at once. */
export class FakePrinterSink implements PrinterSink {
  readonly printer: Printer = { id: '66:22:B3:5C:41:07', name: 'Simulated printer' };
  /** The ESC/POS bytes of each successful job, oldest first. */
  readonly jobs: Uint8Array[] = [];
  private readonly dependencies: FakePrinterDependencies;
  private isPowered = true;
  private isPaperLoaded = true;

  constructor(dependencies: FakePrinterDependencies) {
    this.dependencies = dependencies;
  }

  setPowered(isPowered: boolean): void {
    this.isPowered = isPowered;
  }

  setPaperLoaded(isPaperLoaded: boolean): void {
    this.isPaperLoaded = isPaperLoaded;
  }

  scanPrinters(onFound: (printer: Printer) => void, signal: AbortSignal): Promise<void> {
    return simulateScan(this.dependencies, signal, () => {
      if (this.isPowered) onFound(this.printer);
    });
  }

  async writeJob(printerId: string, jobBytes: Uint8Array): Promise<PrintResult> {
    const isReachable = this.isPowered && printerId === this.printer.id && this.dependencies.radio.getState() === 'on';
    if (!isReachable) return { ok: false, code: 'unreachable' };
    if (!this.isPaperLoaded) return { ok: false, code: 'paperOut' };
    this.jobs.push(jobBytes);
    this.dependencies.onJob?.(jobBytes);
    return { ok: true };
  }
}
