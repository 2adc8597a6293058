import { createOperationQueue } from '../../domain/operationQueue';
import type { AppError } from '../../domain/AppError';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { SqlExecutor } from '../../ports/SqlExecutor';
import { createBackgroundWriter } from '../../storage/backgroundWriter';
import type { Database } from '../../storage/database';
import {
  clearJournal,
  writeJournalBatch,
  writeJournalHeader,
  type JournalEntry,
  type JournalHeader,
} from '../../storage/journalRepository';

/** Leaves room for one retry within the 5 s of readings that a crash may lose. */
const BATCH_DELAY_MS = 2_000;
/** Bounds the cost of a retry, however long writes have been failing. */
const MAX_BATCH_ENTRY_COUNT = 100;

export interface JournalWriter {
  /** Buffers `entry` for at most BATCH_DELAY_MS. */
  appendEntry(entry: JournalEntry): void;
  /** Writes the buffered entries at once, and `header` if given. Resolves to false on failure, and keeps retrying. */
  flushJournal(header?: JournalHeader): Promise<boolean>;
  /**
   * Clears the journal in one transaction with `operation`, and calls `onClosed` directly after the commit. After a
   * failure the journal continues unchanged.
   */
  closeJournal<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
    onClosed: (result: Result) => void,
  ): Promise<Result>;
  /** Runs `operation` before or after any `closeJournal`, never during one. */
  runExclusively<Result>(operation: () => Result): Promise<Result>;
}

type JournalWriterOptions = {
  clock: Clock;
  database: Database;
  onWriteSettled: (error: AppError | null) => void;
};

export function createJournalWriter({ clock, database, onWriteSettled }: JournalWriterOptions): JournalWriter {
  // A write that followed the closing transaction with older data would bring a saved test back as an unsaved one.
  const runExclusively = createOperationQueue();
  let nextEntryIndex = 0;
  let pendingEntries: JournalEntry[] = [];
  let pendingHeader: JournalHeader | undefined;
  let cancelBatchTimer: CancelTimer | undefined;

  async function writePendingData(): Promise<void> {
    const endEntryIndex = nextEntryIndex + pendingEntries.length;
    while (pendingHeader || nextEntryIndex < endEntryIndex) {
      const header = pendingHeader;
      const entries = pendingEntries.slice(0, MAX_BATCH_ENTRY_COUNT);
      await database.runTransaction(async (transaction) => {
        if (header) await writeJournalHeader(transaction, header);
        if (entries.length > 0) await writeJournalBatch(transaction, nextEntryIndex, entries);
      });
      nextEntryIndex += entries.length;
      pendingEntries.splice(0, entries.length);
      if (pendingHeader === header) pendingHeader = undefined;
    }
  }

  const writer = createBackgroundWriter({
    clock,
    writeState: () => runExclusively(writePendingData),
    onSettled: onWriteSettled,
  });

  function flushJournal(header = pendingHeader): Promise<boolean> {
    cancelBatchTimer?.();
    cancelBatchTimer = undefined;
    pendingHeader = header;
    return writer.requestWrite();
  }

  return {
    flushJournal,
    runExclusively,
    appendEntry(entry) {
      pendingEntries.push(entry);
      cancelBatchTimer ??= clock.setTimeout(() => void flushJournal(), BATCH_DELAY_MS);
    },
    closeJournal: (operation, onClosed) =>
      runExclusively(async () => {
        const result = await database.runTransaction(async (transaction) => {
          // Clearing comes first, so that on a nearly full disk `operation` can reuse the journal's pages.
          await clearJournal(transaction);
          return operation(transaction);
        });
        nextEntryIndex = 0;
        pendingEntries = [];
        pendingHeader = undefined;
        onClosed(result);
        return result;
      }),
  };
}
