import { AppError } from '../../domain/AppError';
import type { Dependencies } from '../../ports/Dependencies';
import type { FileStore } from '../../ports/FileStore';
import { openArchive, type Archive, type ProgressCallback } from '../../storage/backup/archiveReader';
import type { Database } from '../../storage/database';

/** Stays free, so that the database and the system can still write while an archive occupies the disk. */
const RESERVED_BYTES = 20_000_000;

/** What one running backup, restore or archive operation works with. */
export type BackupTask = Pick<Dependencies, 'clock' | 'createUuid' | 'fileStore' | 'fileTransfer'> & {
  database: Database;
  /** The temporary ZIP file. It is deleted when the task ends. */
  archivePath: string;
  /** Returns the callback that publishes the progress of the step `label`, and that rejects after a cancellation. */
  createProgressCallback(label: string): ProgressCallback;
};

export async function getUsableBytes(fileStore: FileStore): Promise<number> {
  return (await fileStore.getAvailableBytes()) - RESERVED_BYTES;
}

export async function assertFreeSpace(fileStore: FileStore, requiredBytes: number): Promise<void> {
  const usableBytes = await getUsableBytes(fileStore);
  if (requiredBytes <= usableBytes) return;
  const missingMegabytes = Math.ceil((requiredBytes - usableBytes) / 1e6);
  throw new AppError({
    code: 'diskFull',
    message: `requiredBytes=${requiredBytes} exceeds usableBytes=${usableBytes}`,
    userMessage: `The tablet has too little free space for this. Free ${missingMegabytes} MB, then try again.`,
  });
}

/** Opens the task's temporary file for the duration of `operation`. */
export async function readTaskArchive<Result>(
  { fileStore, archivePath }: BackupTask,
  onProgress: ProgressCallback,
  operation: (archive: Archive) => Promise<Result>,
): Promise<Result> {
  const file = await fileStore.openReader(archivePath);
  try {
    return await operation(await openArchive(file, onProgress));
  } finally {
    // A failure to close a file that was only read must not hide the result.
    await file.closeFile().catch(() => {});
  }
}
