import type { SqlExecutor } from '../ports/SqlExecutor';
import { readValue, writeValue } from './keyValueRepository';

/** No vowel, so that a prefix spells no word or month, and no letter that resembles a digit on a faded slip. */
const PREFIX_ALPHABET = 'CFHJKLMNPRTVWX';
const PREFIX_LENGTH = 4;
/** Padding keeps one number from being a substring of another in a search. */
const MIN_DIGIT_COUNT = 4;
const COUNTER_KEY = 'recordNumberCounter';

type Counter = { prefix: string; lastSequence: number };

function derivePrefix(uuid: string): string {
  const radix = PREFIX_ALPHABET.length;
  const randomValue = parseInt(uuid.slice(0, 8), 16);
  return Array.from({ length: PREFIX_LENGTH }, (_, index) =>
    PREFIX_ALPHABET.charAt(Math.floor(randomValue / radix ** index) % radix),
  ).join('');
}

/** Gives each item the next record number. The first call chooses this installation's prefix. */
export async function assignRecordNumbers<Item>(
  transaction: SqlExecutor,
  items: readonly Item[],
  createUuid: () => string,
): Promise<(Item & { recordNumber: string })[]> {
  const counter = await readValue<Counter>(transaction, COUNTER_KEY);
  const { prefix, lastSequence } = counter ?? {
    prefix: await chooseUnusedPrefix(transaction, createUuid),
    lastSequence: 0,
  };
  await writeValue(transaction, COUNTER_KEY, { prefix, lastSequence: lastSequence + items.length });
  return items.map((item, index) => ({
    ...item,
    recordNumber: `${prefix}-${String(lastSequence + index + 1).padStart(MIN_DIGIT_COUNT, '0')}`,
  }));
}

/** A prefix that restored records already carry is lengthened until it is unused. */
async function chooseUnusedPrefix(executor: SqlExecutor, createUuid: () => string): Promise<string> {
  let prefix = derivePrefix(createUuid());
  const sql = 'SELECT 1 FROM measurements WHERE recordNumber LIKE ? LIMIT 1';
  while ((await executor.executeSql(sql, [`${prefix}-%`])).length > 0) prefix += derivePrefix(createUuid()).charAt(0);
  return prefix;
}

/** Moves the counter past those `recordNumbers` that carry this installation's prefix. */
export async function reserveRecordNumbers(transaction: SqlExecutor, recordNumbers: readonly string[]): Promise<void> {
  const counter = await readValue<Counter>(transaction, COUNTER_KEY);
  if (!counter) return;
  const pattern = new RegExp(`^${counter.prefix}-(\\d{1,9})$`);
  const lastSequence = Math.max(...recordNumbers.map((recordNumber) => Number(pattern.exec(recordNumber)?.[1] ?? 0)));
  if (lastSequence > counter.lastSequence) await writeValue(transaction, COUNTER_KEY, { ...counter, lastSequence });
}
