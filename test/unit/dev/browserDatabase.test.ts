import initSqlJs from 'sql.js';
import { createLoggingExecutor } from '../../../dev/browser/loggingExecutor';
import { shareConnection } from '../../../dev/browser/sharedConnection';
import { createSqlJsExecutor } from '../../../dev/sqlJsExecutor';
import { createDatabase } from '../../../src/storage/database';

const INSERT = 'INSERT INTO items VALUES (?)';
const SELECT = 'SELECT name FROM items';

async function openExecutor() {
  const executor = createSqlJsExecutor(new (await initSqlJs()).Database());
  await executor.executeSql('CREATE TABLE items (name TEXT)');
  return executor;
}

test('the log holds the writes of committed transactions only', async () => {
  const appendToLog = jest.fn();
  const database = createDatabase(createLoggingExecutor(await openExecutor(), appendToLog));
  await database.runRead((executor) => executor.executeSql('PRAGMA foreign_keys = ON'));
  await database.runTransaction((transaction) => transaction.executeSql(SELECT));
  const failedTransaction = database.runTransaction(async (transaction) => {
    await transaction.executeSql(INSERT, ['rolled back']);
    throw new Error('Injected failure');
  });
  await expect(failedTransaction).rejects.toThrow('Injected failure');
  await database.runTransaction(async (transaction) => {
    await transaction.executeSql(INSERT, ['committed']);
    await transaction.executeSql('PRAGMA user_version = 2');
  });
  expect(appendToLog).toHaveBeenCalledTimes(1);
  expect(appendToLog).toHaveBeenCalledWith([
    { sql: INSERT, parameters: ['committed'] },
    { sql: 'PRAGMA user_version = 2', parameters: [] },
  ]);
});

test('an exceeded quota rolls the transaction back and reports a full disk', async () => {
  const executor = await openExecutor();
  const appendToLog = () => Promise.reject(new DOMException('', 'QuotaExceededError'));
  const database = createDatabase(shareConnection(createLoggingExecutor(executor, appendToLog))());
  const result = database.runTransaction((transaction) => transaction.executeSql(INSERT, ['unlogged']));
  await expect(result).rejects.toMatchObject({ code: 'diskFull' });
  expect(await database.runRead((reader) => reader.executeSql(SELECT))).toEqual([]);
});

test('concurrent transactions on shared connections neither interleave nor roll each other back', async () => {
  const executor = await openExecutor();
  const createConnection = shareConnection(executor);
  await Promise.allSettled(
    ['a', 'b', 'c'].map((name) =>
      createDatabase(createConnection()).runTransaction(async (transaction) => {
        await transaction.executeSql(INSERT, [name]);
        if (name === 'b') throw new Error('Injected failure');
        await transaction.executeSql(INSERT, [name]);
      }),
    ),
  );
  expect((await executor.executeSql(SELECT)).map(({ name }) => name)).toEqual(['a', 'a', 'c', 'c']);
});
