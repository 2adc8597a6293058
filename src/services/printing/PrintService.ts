import type { StoreApi } from 'zustand/vanilla';
import type { Printer } from '../../domain/model';
import type { ScanState } from '../scanRunner';

export type PrintingState = ScanState<Printer> & {
  printer: Printer | null;
  /** Slips that are queued or being sent. */
  pendingSlipCount: number;
};

export interface PrintService {
  readonly store: StoreApi<PrintingState>;
  scanPrinters(): Promise<void>;
  /** Ends a scan and clears its results. */
  closeScan(): void;
  /** Null forgets the printer. */
  selectPrinter(printer: Printer | null): Promise<void>;
  printTestSlip(): Promise<void>;
  /**
   * Prints one slip per record and returns how many were sent. It stops at the first failure and rejects with code
   * `noPrinter` or `printFailed`; `userMessage` then names the cause and the remedy.
   */
  printRecords(measurementIds: readonly string[]): Promise<number>;
  /** Drops the slips that have not been started. */
  cancelPrinting(): void;
}
