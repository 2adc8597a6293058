import type { SqlExecutor, SqlValue } from '../ports/SqlExecutor';

/** Matches the elements of one JSON array parameter, so that a statement's text is the same for any list length. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/** The caller guarantees that the selected columns match `Row`. */
export function selectRows<Row>(executor: SqlExecutor, sql: string, parameters?: readonly SqlValue[]): Promise<Row[]> {
  return executor.executeSql(sql, parameters) as Promise<Row[]>;
}

/** Returns the first column of the first row, or 0 for NULL. */
export async function selectNumber(
  executor: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<number> {
  const [row = {}] = await executor.executeSql(sql, parameters);
  return Number(Object.values(row)[0] ?? 0);
}

/** Inserts `columns` of each row. `table` and `columns` must be constants. */
export async function insertRows<Column extends string>(
  executor: SqlExecutor,
  table: string,
  columns: readonly Column[],
  rows: readonly Record<NoInfer<Column>, SqlValue>[],
): Promise<void> {
  const sql = `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`;
  for (const row of rows) {
    const values = columns.map((column) => row[column]);
    await executor.executeSql(sql, values);
  }
}
