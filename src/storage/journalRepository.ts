import type { MeasurementEvent } from '../domain/measurement/progress';
import type { Photo, Point, Session } from '../domain/model';
import type { SqlExecutor } from '../ports/SqlExecutor';
import { readValue, writeValue } from './keyValueRepository';
import { selectRows } from './sql';

const HEADER_KEY = 'journalHeader';

/** Everything about the unsaved test except its events. */
export type JournalHeader = { session: Session; points: readonly Point[]; photos: readonly Photo[] };

export type JournalEntry = readonly [slot: number, event: MeasurementEvent];

export function readJournalHeader(executor: SqlExecutor): Promise<JournalHeader | null> {
  return readValue(executor, HEADER_KEY);
}

export function writeJournalHeader(executor: SqlExecutor, header: JournalHeader): Promise<void> {
  return writeValue(executor, HEADER_KEY, header);
}

export async function readJournalEntries(executor: SqlExecutor): Promise<JournalEntry[]> {
  const rows = await selectRows<{ json: string }>(executor, 'SELECT json FROM journal ORDER BY firstEntryIndex');
  return rows.flatMap((row) => JSON.parse(row.json) as JournalEntry[]);
}

/** A retry with the same `firstEntryIndex` replaces the batch, so no entry is ever stored twice. */
export async function writeJournalBatch(
  executor: SqlExecutor,
  firstEntryIndex: number,
  entries: readonly JournalEntry[],
): Promise<void> {
  const sql = 'INSERT OR REPLACE INTO journal (firstEntryIndex, json) VALUES (?, ?)';
  await executor.executeSql(sql, [firstEntryIndex, JSON.stringify(entries)]);
}

export async function clearJournal(transaction: SqlExecutor): Promise<void> {
  await transaction.executeSql('DELETE FROM journal');
  await writeValue(transaction, HEADER_KEY, null);
}
