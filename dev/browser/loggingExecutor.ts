import type { SqlExecutor, SqlValue } from '../../src/ports/SqlExecutor';

export type LoggedStatement = { sql: string; parameters: readonly SqlValue[] };

/** Of the pragmas that the app sets, only `user_version` is stored in the database file. */
const READ_ONLY_PATTERN = /^\s*(SELECT\b|PRAGMA (?!user_version\s*=))/i;

/**
 * Passes the writing statements of each transaction to `appendToLog` before it commits. If that rejects, COMMIT rejects
 * and the transaction is still open for ROLLBACK.
 */
export function createLoggingExecutor(
  executor: SqlExecutor,
  appendToLog: (statements: LoggedStatement[]) => Promise<unknown>,
): SqlExecutor {
  let pendingStatements: LoggedStatement[] | null = null;
  return {
    async executeSql(sql, parameters = []) {
      if (sql === 'COMMIT' && pendingStatements?.length) await appendToLog(pendingStatements);
      if (sql === 'COMMIT' || sql === 'ROLLBACK') {
        pendingStatements = null;
        return executor.executeSql(sql);
      }
      const rows = await executor.executeSql(sql, parameters);
      if (sql === 'BEGIN') pendingStatements = [];
      else if (READ_ONLY_PATTERN.test(sql)) return rows;
      else if (pendingStatements) pendingStatements.push({ sql, parameters });
      else await appendToLog([{ sql, parameters }]);
      return rows;
    },
  };
}
