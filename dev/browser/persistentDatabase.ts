import { deleteDB, openDB, type DBSchema } from 'idb';
import initSqlJs from 'sql.js';
import type { SqlExecutor } from '../../src/ports/SqlExecutor';
import { createSqlJsExecutor } from '../sqlJsExecutor';
import { createLoggingExecutor, type LoggedStatement } from './loggingExecutor';

const DATABASE_NAME = 'pressure-test-recorder';

interface Schema extends DBSchema {
  snapshots: { key: 'latest'; value: Uint8Array };
  /** The transactions committed since the snapshot, in order. */
  log: { key: number; value: LoggedStatement[] };
}

/** Loads the snapshot into sql.js, replays the log, and stores the result as the new snapshot. */
export async function openPersistentDatabase(): Promise<SqlExecutor> {
  const [sqlJs, storage] = await Promise.all([
    initSqlJs({ locateFile: (fileName) => `/vendor/${fileName}` }),
    openDB<Schema>(DATABASE_NAME, 1, {
      upgrade(newStorage) {
        newStorage.createObjectStore('snapshots');
        newStorage.createObjectStore('log', { autoIncrement: true });
      },
    }),
  ]);
  const database = new sqlJs.Database(await storage.get('snapshots', 'latest'));
  const statements = (await storage.getAll('log')).flat();
  if (statements.length > 0) {
    // Logged deletes rely on their cascades.
    database.exec('PRAGMA foreign_keys = ON; BEGIN');
    for (const { sql, parameters } of statements) database.run(sql, [...parameters]);
    database.exec('COMMIT');
    const snapshot = database.export();
    const transaction = storage.transaction(['snapshots', 'log'], 'readwrite');
    await Promise.all([
      transaction.objectStore('snapshots').put(snapshot, 'latest'),
      transaction.objectStore('log').clear(),
      transaction.done,
    ]).catch((error: unknown) => console.warn('Log compaction failed; the log is kept', error));
  }
  return createLoggingExecutor(createSqlJsExecutor(database), (entry) => storage.add('log', entry));
}

export function deletePersistentDatabase(): Promise<void> {
  return deleteDB(DATABASE_NAME);
}
