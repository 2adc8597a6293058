import { createOperationQueue } from '../domain/operationQueue';
import type { SqlExecutor } from '../ports/SqlExecutor';
import { toStorageError } from './storageErrors';

type Operation<Result> = (executor: SqlExecutor) => Promise<Result>;

/**
 * Runs operations one at a time, in call order; an operation that awaits another one therefore deadlocks. A failed
 * statement rejects with an AppError.
 */
export interface Database {
  /** Commits if `operation` resolves, and rolls back otherwise. */
  runTransaction<Result>(operation: Operation<Result>): Promise<Result>;
  runRead<Result>(operation: Operation<Result>): Promise<Result>;
}

export function createDatabase(connection: SqlExecutor): Database {
  const enqueueOperation = createOperationQueue();
  const executor: SqlExecutor = {
    executeSql: (sql, parameters) =>
      connection.executeSql(sql, parameters).catch((error: unknown) => Promise.reject(toStorageError(error))),
  };

  return {
    runRead: (operation) => enqueueOperation(() => operation(executor)),
    runTransaction: (operation) =>
      enqueueOperation(async () => {
        try {
          await executor.executeSql('BEGIN');
          const result = await operation(executor);
          await executor.executeSql('COMMIT');
          return result;
        } catch (error) {
          // ROLLBACK fails if SQLite has already rolled back, as it may on a full disk.
          await executor.executeSql('ROLLBACK').catch(() => {});
          throw error;
        }
      }),
  };
}
