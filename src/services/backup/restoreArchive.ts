import { shallow } from 'zustand/vanilla/shallow';
import { AppError } from '../../domain/AppError';
import { MAX_RECORD_COUNT } from '../../domain/limits';
import { formatCount } from '../../formatting/labels';
import { applyRestore } from '../../storage/backup/applyRestore';
import { MAX_ARCHIVE_BYTES } from '../../storage/backup/archiveLimits';
import { createTooLargeError } from '../../storage/backup/backupErrors';
import { planRestore } from '../../storage/backup/restorePlan';
import { countRecords } from '../../storage/recordRepository';
import { readSettings } from '../../storage/settingsRepository';
import type { RestoreSummary } from './BackupService';
import { assertFreeSpace, getUsableBytes, readTaskArchive, type BackupTask } from './backupTask';

/** Copies the user's file to the task's temporary file. Resolves to false if the user picks none. */
async function importArchive({ archivePath, fileStore, fileTransfer }: BackupTask): Promise<boolean> {
  const maxBytes = Math.min(MAX_ARCHIVE_BYTES, await getUsableBytes(fileStore));
  const result = await fileTransfer.importFile(archivePath, maxBytes);
  if (result !== 'tooLarge') return result === 'imported';
  if (maxBytes === MAX_ARCHIVE_BYTES) {
    throw createTooLargeError(`A file over maxBytes=${maxBytes}`, `it is over ${MAX_ARCHIVE_BYTES / 1e9} GB`);
  }
  throw new AppError({
    code: 'diskFull',
    message: `The file exceeds the usable space of maxBytes=${maxBytes}`,
    userMessage:
      'The tablet has too little free space for this file. A restore needs about twice its size. Free some space, then try again.',
  });
}

function assertRestoreCapacity(recordCount: number, addedCount: number): void {
  const excessCount = recordCount + addedCount - MAX_RECORD_COUNT;
  if (excessCount <= 0) return;
  throw new AppError({
    code: 'storageFull',
    message: `recordCount=${recordCount} + addedCount=${addedCount} exceeds MAX_RECORD_COUNT=${MAX_RECORD_COUNT}`,
    // Deleting a record that the backup holds makes no room, because the restore would add it again.
    userMessage:
      `This backup adds ${formatCount(addedCount, 'record')}, and the tablet holds at most ${MAX_RECORD_COUNT}. ` +
      `First archive and delete ${formatCount(excessCount, 'record')} that this backup does not hold.`,
  });
}

/** Resolves to null if the user picks no file. */
export async function restoreArchive(
  task: BackupTask,
  confirmSettingsReplacement: () => Promise<boolean>,
): Promise<RestoreSummary | null> {
  const { database, fileStore, createProgressCallback } = task;
  if (!(await importArchive(task))) return null;
  const onCheckProgress = createProgressCallback('Checking the backup');

  return readTaskArchive(task, onCheckProgress, async (openedArchive) => {
    const archive = { ...openedArchive, areDocumentsOptional: true };
    const plan = await planRestore(task, archive, onCheckProgress);
    assertRestoreCapacity(await database.runRead(countRecords), plan.addedRecordCount);
    await assertFreeSpace(fileStore, plan.requiredBytes);
    const areSettingsEqual = shallow(plan.configuration.settings, await database.runRead(readSettings));
    const shouldReplaceSettings = !areSettingsEqual && (await confirmSettingsReplacement());
    const counts = await applyRestore(task, {
      archive,
      plan,
      shouldReplaceSettings,
      onPhotoProgress: createProgressCallback('Restoring photos'),
      onRecordProgress: createProgressCallback('Restoring records'),
    });
    return {
      ...counts,
      unchangedRecordCount: archive.manifest.recordCount - counts.addedRecordCount - counts.updatedRecordCount,
      areSettingsReplaced: shouldReplaceSettings,
    };
  });
}
