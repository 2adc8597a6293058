import { AppError } from '../../domain/AppError';
import { verifyArchive } from '../../storage/backup/archiveReader';
import { readTaskArchive, type BackupTask } from './backupTask';
import type { SentArchive } from './sendArchive';

/**
 * Reads the file back from its destination and rejects unless it is this archive and passes every check of a restore.
 * Resolves to false if the user cancels the read.
 */
export async function verifySentArchive(task: BackupTask, { destination, manifest }: SentArchive): Promise<boolean> {
  const onProgress = task.createProgressCallback('Checking the saved file');
  try {
    await onProgress(null);
    // Otherwise a read that writes nothing would leave the local copy to be verified.
    await task.fileStore.deleteFile(task.archivePath);
    if (!(await destination.readBackFile?.(task.archivePath))) return false;
    await readTaskArchive(task, onProgress, async (archive) => {
      if (JSON.stringify(archive.manifest) !== JSON.stringify(manifest)) {
        throw new AppError({
          code: 'archiveMismatch',
          message: `The manifest of backupId=${archive.manifest.backupId} differs from that of ${manifest.backupId}`,
          userMessage: 'That file is not the archive that was just saved, so no record was deleted. Try again.',
        });
      }
      await verifyArchive(archive, onProgress);
    });
    return true;
  } catch (cause) {
    if (cause instanceof AppError && ['cancelled', 'archiveMismatch'].includes(cause.code)) throw cause;
    throw new AppError({
      code: 'archiveUnverified',
      message: `Verification of backupId=${manifest.backupId} failed: ${String(cause)}`,
      userMessage:
        'The saved file could not be read back whole, so no record was deleted. Try again with another folder or drive.',
      cause,
    });
  }
}
