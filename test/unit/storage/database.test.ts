import { randomUUID } from 'node:crypto';
import { createMemoryDependencies } from '../../../dev/fakes/createMemoryDependencies';
import type { Database } from '../../../src/storage/database';
import { initializeDatabase } from '../../../src/storage/initializeDatabase';
import { readValue, writeValue } from '../../../src/storage/keyValueRepository';
import { assignRecordNumbers, reserveRecordNumbers } from '../../../src/storage/recordNumbers';
import { toStorageError } from '../../../src/storage/storageErrors';

const createEmptyDatabase = async () => initializeDatabase(await (await createMemoryDependencies()).openDatabase());

async function takeRecordNumber(database: Database, createUuid: () => string = randomUUID) {
  const [item] = await database.runTransaction((transaction) => assignRecordNumbers(transaction, [{}], createUuid));
  return item!.recordNumber;
}

test('concurrent transactions run one at a time, and a failed one leaves no trace', async () => {
  const database = await createEmptyDatabase();
  await Promise.allSettled(
    [0, 1, 2, 3, 4].map((index) =>
      database.runTransaction(async (transaction) => {
        await writeValue(transaction, 'indexes', [
          ...((await readValue<number[]>(transaction, 'indexes')) ?? []),
          index,
        ]);
        if (index % 2 === 1) throw new Error('Operation failed');
      }),
    ),
  );
  expect(await database.runRead((executor) => readValue(executor, 'indexes'))).toEqual([0, 2, 4]);
});

test('each installation has its own record number prefix, without look-alike characters', async () => {
  const recordNumbers = [];
  for (const uuid of ['00000000', '00000001', '9b1deb4d', 'ffffffff']) {
    recordNumbers.push(await takeRecordNumber(await createEmptyDatabase(), () => uuid));
  }
  expect(new Set(recordNumbers).size).toBe(4);
  for (const recordNumber of recordNumbers) expect(recordNumber).toMatch(/^[^\dAEIOUBDGQSZ]{4}-0001$/);
});

test("restored record numbers advance the counter only if they carry this installation's prefix", async () => {
  const database = await createEmptyDatabase();
  const [prefix] = (await takeRecordNumber(database)).split('-');
  for (const recordNumbers of [[`${prefix}-0040`, 'OTHER-0900'], [`${prefix}-0002`], []]) {
    await database.runTransaction((transaction) => reserveRecordNumbers(transaction, recordNumbers));
  }
  expect(await takeRecordNumber(database)).toBe(`${prefix}-0041`);
});

test.each([
  ['database or disk is full', 'diskFull'],
  ['write failed: ENOSPC (No space left on device)', 'diskFull'],
  ['QuotaExceededError', 'diskFull'],
  ['disk I/O error', 'storageFailed'],
])('the failure "%s" has the code %s', (message, expectedCode) => {
  expect(toStorageError(new Error(message)).code).toBe(expectedCode);
});
