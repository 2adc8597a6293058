import { AppError } from '../domain/AppError';

export type ScanState<Result> = { scanState: 'idle' | 'scanning' | 'finished'; scanResults: readonly Result[] };

interface ScanRunner {
  /** Replaces a running scan. Rejects with code `scanFailed`. */
  startScan(): Promise<void>;
  closeScan(): void;
}

/** Runs `scanDevices` on request and keeps its state and results in `store`. */
export function createScanRunner<Result>(
  store: { getState(): ScanState<Result>; setState(changes: Partial<ScanState<Result>>): void },
  scanDevices: (onFound: (result: Result) => void, signal: AbortSignal) => Promise<void>,
): ScanRunner {
  let controller: AbortController | undefined;

  function closeScan(): void {
    controller?.abort();
    store.setState({ scanState: 'idle', scanResults: [] });
  }

  async function startScan(): Promise<void> {
    controller?.abort();
    controller = new AbortController();
    const { signal } = controller;
    store.setState({ scanState: 'scanning', scanResults: [] });
    try {
      await scanDevices((result) => {
        if (!signal.aborted) store.setState({ scanResults: [...store.getState().scanResults, result] });
      }, signal);
      if (!signal.aborted) store.setState({ scanState: 'finished' });
    } catch (cause) {
      if (signal.aborted) return;
      closeScan();
      if (cause instanceof AppError) throw cause;
      const userMessage = 'The scan failed. Check that Bluetooth is on, then scan again.';
      throw new AppError({ code: 'scanFailed', message: `scanDevices failed: ${String(cause)}`, userMessage, cause });
    }
  }

  return { startScan, closeScan };
}
