import type { StoreApi } from 'zustand/vanilla';
import { AppError } from '../../domain/AppError';
import { MAX_PHOTO_COUNT } from '../../domain/limits';
import type { Photo } from '../../domain/model';
import type { Dependencies } from '../../ports/Dependencies';
import { PHOTO_DIRECTORY } from '../../ports/FileStore';
import type { PhotoOrigin } from '../../ports/PhotoSource';
import type { Database } from '../../storage/database';
import { deleteFiles } from '../../storage/fileCleanup';
import { attachPhoto } from '../../storage/recordRepository';
import { toStorageError } from '../../storage/storageErrors';
import type { JournalWriter } from './journalWriter';
import type { SessionService, SessionState } from './SessionService';
import { requireFinishedSession } from './sessionState';

type PhotoDependencies = Pick<Dependencies, 'clock' | 'createUuid' | 'fileStore' | 'photoSource'> & {
  database: Database;
};

export function createSessionPhotos(
  { clock, createUuid, database, fileStore, photoSource }: PhotoDependencies,
  store: StoreApi<SessionState>,
  journal: JournalWriter,
): Pick<SessionService, 'addPhoto' | 'removePhoto'> {
  /** Null if the user cancels. */
  async function acquirePhoto(
    origin: PhotoOrigin,
    fields: Pick<Photo, 'id' | 'sessionId' | 'path'>,
  ): Promise<Photo | null> {
    const result = await photoSource.acquirePhoto(origin, fields.path);
    if (result === 'cancelled') return null;
    if (result === 'permissionDenied') {
      throw new AppError({
        code: 'permissionDenied',
        message: `Permission denied for origin=${origin}`,
        userMessage: `The app may not use the ${origin}. Allow it in the tablet's settings, then try again.`,
      });
    }
    const reader = await fileStore.openReader(fields.path);
    const { sizeBytes } = reader;
    await reader.closeFile();
    return { ...fields, takenAt: Math.round(clock.getWallTimeMs()), sizeBytes };
  }

  /** Save or Discard may have ended the test while the photo was being compressed. Resolves to false after Discard. */
  async function keepPhoto(photo: Photo): Promise<boolean> {
    const isAddedToResult = await journal.runExclusively(() => {
      const { session, photos } = store.getState();
      if (session?.id !== photo.sessionId) return false;
      assertPhotoCapacity(photos.length);
      store.setState({ photos: [...photos, photo] });
      return true;
    });
    if (!isAddedToResult) return database.runTransaction((transaction) => attachPhoto(transaction, photo));
    await journal.flushJournal();
    return true;
  }

  return {
    async addPhoto(origin) {
      const sessionId = requireFinishedSession(store.getState()).id;
      assertPhotoCapacity(store.getState().photos.length);
      const id = createUuid();
      const path = `${PHOTO_DIRECTORY}/${id}.jpg`;
      try {
        const photo = await acquirePhoto(origin, { id, sessionId, path });
        if (photo && !(await keepPhoto(photo))) await deleteFiles(fileStore, [path]);
      } catch (cause) {
        await deleteFiles(fileStore, [path]);
        throw toStorageError(cause, 'The photo could not be added. Try again, or choose another photo.');
      }
    },

    async removePhoto(photoId) {
      const removedPaths = await journal.runExclusively(() => {
        const { photos } = store.getState();
        store.setState({ photos: photos.filter((photo) => photo.id !== photoId) });
        return photos.filter((photo) => photo.id === photoId).map((photo) => photo.path);
      });
      // The file must outlive the stored header that refers to it.
      if (await journal.flushJournal()) await deleteFiles(fileStore, removedPaths);
    },
  };
}

function assertPhotoCapacity(photoCount: number): void {
  if (photoCount < MAX_PHOTO_COUNT) return;
  throw new AppError({
    code: 'photoLimit',
    message: `photoCount=${photoCount} has reached MAX_PHOTO_COUNT=${MAX_PHOTO_COUNT}`,
    userMessage: `A test holds up to ${MAX_PHOTO_COUNT} photos. Remove one first.`,
  });
}
