import type { Clock } from '../ports/Clock';
import { PHOTO_DIRECTORY, TEMPORARY_DIRECTORY, type FileStore } from '../ports/FileStore';
import type { Database } from './database';
import { readJournalHeader } from './journalRepository';
import { readPhotoPaths } from './recordRepository';

/** Listing thousands of files blocks the JavaScript thread, so the cleanup waits until Home is on screen. */
const CLEANUP_DELAY_MS = 500;

type CleanupDependencies = { clock: Clock; database: Database; fileStore: FileStore };

/** Never rejects: a file that stays behind is deleted by `deleteOrphanedFiles` after the next start. */
export async function deleteFiles(fileStore: FileStore, paths: readonly string[]): Promise<void> {
  for (const path of paths) await fileStore.deleteFile(path).catch(() => {});
}

/**
 * Deletes all temporary files, and the photos to which neither a record nor the journal refers. Nothing else may write
 * files meanwhile. If a query fails, it rejects before any photo is deleted.
 */
async function deleteOrphanedFiles(database: Database, fileStore: FileStore): Promise<void> {
  await deleteFiles(fileStore, await fileStore.listFiles(TEMPORARY_DIRECTORY));
  const referencedPaths = await database.runRead(async (executor) => {
    const unsavedPhotos = (await readJournalHeader(executor))?.photos ?? [];
    return new Set([...(await readPhotoPaths(executor)), ...unsavedPhotos.map((photo) => photo.path)]);
  });
  const orphanedPaths = (await fileStore.listFiles(PHOTO_DIRECTORY)).filter((path) => !referencedPaths.has(path));
  await deleteFiles(fileStore, orphanedPaths);
}

/** Deletes the orphaned files once. The returned function starts that early if necessary, and resolves when it is over. */
export function scheduleFileCleanup({ clock, database, fileStore }: CleanupDependencies): () => Promise<void> {
  let cleanup: Promise<void> | undefined;
  // After a failure the files stay until the next start.
  const finishFileCleanup = (): Promise<void> => (cleanup ??= deleteOrphanedFiles(database, fileStore).catch(() => {}));
  clock.setTimeout(() => void finishFileCleanup(), CLEANUP_DELAY_MS);
  return finishFileCleanup;
}
