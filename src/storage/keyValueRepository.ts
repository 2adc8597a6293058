import type { SqlExecutor } from '../ports/SqlExecutor';
import { selectRows } from './sql';

/** Returns what `writeValue` stored under `key`, or null. */
export async function readValue<Value = unknown>(executor: SqlExecutor, key: string): Promise<Value | null> {
  const [row] = await selectRows<{ json: string }>(executor, 'SELECT json FROM keyValues WHERE key = ?', [key]);
  return row ? (JSON.parse(row.json) as Value) : null;
}

/** `value` is anything that JSON can represent. */
export async function writeValue(executor: SqlExecutor, key: string, value: unknown): Promise<void> {
  await executor.executeSql('INSERT OR REPLACE INTO keyValues (key, json) VALUES (?, ?)', [key, JSON.stringify(value)]);
}
