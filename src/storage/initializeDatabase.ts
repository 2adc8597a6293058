import { AppError } from '../domain/AppError';
import type { SqlExecutor } from '../ports/SqlExecutor';
import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';
import { selectNumber } from './sql';

/** With these settings a commit survives a power loss. `fullfsync` makes iOS flush the drive's cache as well. */
const PRAGMAS = ['foreign_keys = ON', 'journal_mode = WAL', 'synchronous = FULL', 'fullfsync = ON'];

/** Configures `connection` and applies the pending migrations in one transaction. Writes nothing to a newer schema. */
export async function initializeDatabase(connection: SqlExecutor, migrations = MIGRATIONS): Promise<Database> {
  const database = createDatabase(connection);
  const schemaVersion = await database.runRead((executor) => selectNumber(executor, 'PRAGMA user_version'));
  if (schemaVersion > migrations.length) {
    throw new AppError({
      code: 'databaseTooNew',
      message: `schemaVersion=${schemaVersion} exceeds the supported version ${migrations.length}`,
      userMessage:
        'The records on this tablet were saved by a newer version of the app. They have not been changed. ' +
        'Update the app to open them.',
    });
  }
  await database.runRead(async (executor) => {
    for (const pragma of PRAGMAS) await executor.executeSql(`PRAGMA ${pragma}`);
  });
  if (schemaVersion < migrations.length) {
    await database.runTransaction(async (transaction) => {
      for (const statement of migrations.slice(schemaVersion).flat()) await transaction.executeSql(statement);
      await transaction.executeSql(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  return database;
}
