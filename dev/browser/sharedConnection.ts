import type { SqlExecutor } from '../../src/ports/SqlExecutor';

/** Returns a factory of connections that share `executor`. While one has a transaction open, the others wait. */
export function shareConnection(executor: SqlExecutor): () => SqlExecutor {
  let queueTail = Promise.resolve();

  function acquireLock(): Promise<() => void> {
    return new Promise((onAcquired) => {
      queueTail = queueTail.then(() => new Promise((releaseLock) => onAcquired(releaseLock)));
    });
  }

  return () => {
    let releaseLock = (): void => {};
    let isInTransaction = false;
    return {
      async executeSql(sql, parameters) {
        if (!isInTransaction) releaseLock = await acquireLock();
        if (sql === 'BEGIN') isInTransaction = true;
        if (sql === 'ROLLBACK') isInTransaction = false;
        try {
          const rows = await executor.executeSql(sql, parameters);
          if (sql === 'COMMIT') isInTransaction = false;
          return rows;
        } finally {
          if (!isInTransaction) releaseLock();
        }
      },
    };
  };
}
