import type { SetupDraft } from '../domain/setupDraft';
import type { SqlExecutor } from '../ports/SqlExecutor';
import { readValue, writeValue } from './keyValueRepository';

export type StoredSetup = {
  /** Null unless the user has edited the draft. */
  editedDraft: SetupDraft | null;
  /** True if `editedDraft` repeats the points of the last test that did not pass. */
  isRetest: boolean;
  lastDraft: SetupDraft | null;
};

export async function readSetup(executor: SqlExecutor): Promise<StoredSetup> {
  return (await readValue<StoredSetup>(executor, 'setup')) ?? { editedDraft: null, isRetest: false, lastDraft: null };
}

export function writeSetup(executor: SqlExecutor, setup: StoredSetup): Promise<void> {
  return writeValue(executor, 'setup', setup);
}
