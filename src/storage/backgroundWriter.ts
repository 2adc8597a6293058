import type { AppError } from '../domain/AppError';
import type { CancelTimer, Clock } from '../ports/Clock';
import { toStorageError } from './storageErrors';

const RETRY_DELAY_MS = 2_000;

export interface BackgroundWriter {
  /** Never rejects. Resolves to whether a write that began after this call succeeded. */
  requestWrite(): Promise<boolean>;
}

type BackgroundWriterOptions = {
  clock: Clock;
  /** Writes the caller's current state. Calls never overlap. */
  writeState: () => Promise<void>;
  /** Receives null after a successful write. */
  onSettled?: (error: AppError | null) => void;
};

/** Merges the requests that arrive during a write into one further write, and retries until a write succeeds. */
export function createBackgroundWriter({ clock, writeState, onSettled }: BackgroundWriterOptions): BackgroundWriter {
  let latestWrite = Promise.resolve(true);
  let isWriteQueued = false;
  let cancelRetry: CancelTimer | undefined;

  async function runWrite(): Promise<boolean> {
    isWriteQueued = false;
    cancelRetry?.();
    const error = await writeState().then(() => null, toStorageError);
    if (error) cancelRetry = clock.setTimeout(() => void requestWrite(), RETRY_DELAY_MS);
    onSettled?.(error);
    return error === null;
  }

  function requestWrite(): Promise<boolean> {
    if (!isWriteQueued) {
      isWriteQueued = true;
      latestWrite = latestWrite.then(runWrite, runWrite);
    }
    return latestWrite;
  }

  return { requestWrite };
}
