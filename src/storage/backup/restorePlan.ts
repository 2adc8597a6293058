import { MAX_PHOTO_COUNT } from '../../domain/limits';
import type { Dependencies } from '../../ports/Dependencies';
import { PHOTO_DIRECTORY } from '../../ports/FileStore';
import type { Database } from '../database';
import { readPhotoPaths, readSessionIds, readSessionPhotos } from '../recordRepository';
import { getPhotoEntryName, getSessionEntryName, type Configuration } from './archiveFormat';
import { verifyArchive, type Archive, type ProgressCallback } from './archiveReader';
import { createDamagedEntryError } from './backupErrors';

/** Until the commit, SQLite holds new rows in its write-ahead log as well as in the database file. */
const DATABASE_COPY_COUNT = 2;

export type RestorePlan = {
  configuration: Configuration;
  addedRecordCount: number;
  /** Maps the entry name of each photo that the tablet lacks to an unused FileStore path. */
  photoPaths: ReadonlyMap<string, string>;
  requiredBytes: number;
};

/** Verifies the whole archive and works out what a restore would add. Writes nothing. */
export async function planRestore(
  { database, fileStore, createUuid }: Pick<Dependencies, 'fileStore' | 'createUuid'> & { database: Database },
  archive: Archive,
  onProgress: ProgressCallback,
): Promise<RestorePlan> {
  const filePaths = new Set(await fileStore.listFiles(PHOTO_DIRECTORY));
  const usedPaths = new Set([...filePaths, ...(await database.runRead(readPhotoPaths))]);
  const entrySizes = new Map(archive.manifest.files.map(({ name, sizeBytes }) => [name, sizeBytes]));
  const photoPaths = new Map<string, string>();
  let addedRecordCount = 0;
  let requiredBytes = 0;

  /** A path in use is never written, so that neither a failure nor its cleanup can harm an existing photo. */
  function choosePhotoPath(photoId: string): string {
    const path = `${PHOTO_DIRECTORY}/${photoId.toLowerCase()}.jpg`;
    return usedPaths.has(path) ? choosePhotoPath(createUuid()) : path;
  }

  const configuration = await verifyArchive(archive, onProgress, ({ session, measurements, photos }) =>
    database.runRead(async (executor) => {
      const measurementIds = measurements.map(({ id }) => id);
      const entryName = getSessionEntryName(session.id);
      const localSessionIds = [...(await readSessionIds(executor, measurementIds)).values()];
      if (localSessionIds.some((id) => id !== session.id))
        throw createDamagedEntryError(entryName, 'holds invalid data');
      const addedCount = measurements.length - localSessionIds.length;
      addedRecordCount += addedCount;
      if (addedCount > 0) requiredBytes += DATABASE_COPY_COUNT * (entrySizes.get(entryName) ?? 0);

      const localPhotos = await readSessionPhotos(executor, session.id);
      const lostPhotos = photos.filter(({ id }) =>
        localPhotos.some((local) => local.id === id && !filePaths.has(local.path)),
      );
      const newPhotos = photos.filter(({ id }) => !localPhotos.some((local) => local.id === id));
      for (const { id } of [...lostPhotos, ...newPhotos.slice(0, MAX_PHOTO_COUNT - localPhotos.length)]) {
        const path = choosePhotoPath(id);
        usedPaths.add(path);
        photoPaths.set(getPhotoEntryName(id), path);
        requiredBytes += entrySizes.get(getPhotoEntryName(id)) ?? 0;
      }
    }),
  );
  return { configuration, addedRecordCount, photoPaths, requiredBytes };
}
