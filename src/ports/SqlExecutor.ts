export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. The storage layer issues BEGIN, COMMIT and ROLLBACK itself and never overlaps calls. */
export interface SqlExecutor {
  /** Runs exactly one statement. Rejects with SQLite's own message. */
  executeSql(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
}
