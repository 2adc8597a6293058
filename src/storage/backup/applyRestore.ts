import type { Photo } from '../../domain/model';
import type { FileStore } from '../../ports/FileStore';
import type { SqlExecutor } from '../../ports/SqlExecutor';
import type { Database } from '../database';
import { deleteFiles } from '../fileCleanup';
import {
  insertEdits,
  insertMeasurements,
  insertPhotos,
  insertSessionDetail,
  markRecordsBackedUp,
  readSessionDetail,
  updateMeasurementTexts,
  updateSessionTexts,
} from '../recordRepository';
import { getPhotoEntryName, type ArchivedSession } from './archiveFormat';
import { readListedEntries, readSessions, type Archive, type ProgressCallback } from './archiveReader';
import { createBackupError } from './backupErrors';
import { mergeConfiguration, updatePhotoPath } from './backupRepository';
import { mergeSession } from './merge';
import type { RestorePlan } from './restorePlan';

type RestoreCounts = { addedRecordCount: number; updatedRecordCount: number };

type RestoreRequest = {
  archive: Archive;
  plan: RestorePlan;
  shouldReplaceSettings: boolean;
  onPhotoProgress: ProgressCallback;
  onRecordProgress: ProgressCallback;
};

async function writeMergedSession(
  transaction: SqlExecutor,
  incoming: ArchivedSession,
  { photoPaths }: RestorePlan,
): Promise<RestoreCounts> {
  const writtenPhotos = incoming.photos.flatMap((photo): Photo[] => {
    const path = photoPaths.get(getPhotoEntryName(photo.id));
    return path === undefined ? [] : [{ ...photo, path }];
  });
  const local = await readSessionDetail(transaction, incoming.session.id);
  if (!local) {
    if (writtenPhotos.length < incoming.photos.length) {
      throw createBackupError('recordsChanged', `sessionId=${incoming.session.id} was deleted after planRestore`);
    }
    const measurementIds = incoming.measurements.map(({ id }) => id);
    await insertSessionDetail(transaction, { ...incoming, photos: writtenPhotos });
    await markRecordsBackedUp(transaction, measurementIds);
    return { addedRecordCount: measurementIds.length, updatedRecordCount: 0 };
  }
  const merge = mergeSession(local, incoming);
  await insertMeasurements(transaction, merge.addedMeasurements);
  await insertEdits(transaction, merge.addedEdits);
  if (merge.addedEdits.some((edit) => edit.measurementId === null))
    await updateSessionTexts(transaction, merge.session);
  for (const measurement of merge.updatedMeasurements) await updateMeasurementTexts(transaction, measurement);
  for (const photo of writtenPhotos) {
    if (local.photos.some(({ id }) => id === photo.id)) await updatePhotoPath(transaction, photo);
    else await insertPhotos(transaction, [photo]);
  }
  await markRecordsBackedUp(transaction, merge.backedUpMeasurementIds);
  return { addedRecordCount: merge.addedMeasurements.length, updatedRecordCount: merge.updatedMeasurements.length };
}

/**
 * Writes the photo files, then every row in one transaction. A rejection leaves the tablet as it was; after a crash,
 * start-up deletes the files to which no row refers.
 */
export async function applyRestore(
  { database, fileStore }: { database: Database; fileStore: FileStore },
  { archive, plan, shouldReplaceSettings, onPhotoProgress, onRecordProgress }: RestoreRequest,
): Promise<RestoreCounts> {
  const writtenPaths: string[] = [];
  try {
    for await (const { name, rereadBytes } of readListedEntries(archive, onPhotoProgress)) {
      const path = plan.photoPaths.get(name);
      if (path === undefined) continue;
      writtenPaths.push(path);
      await fileStore.writeFile(path, await rereadBytes());
    }
    return await database.runTransaction(async (transaction) => {
      const totals: RestoreCounts = { addedRecordCount: 0, updatedRecordCount: 0 };
      await mergeConfiguration(transaction, plan.configuration, shouldReplaceSettings);
      for await (const archivedSession of readSessions(archive, onRecordProgress)) {
        const counts = await writeMergedSession(transaction, archivedSession, plan);
        totals.addedRecordCount += counts.addedRecordCount;
        totals.updatedRecordCount += counts.updatedRecordCount;
      }
      return totals;
    });
  } catch (error) {
    await deleteFiles(fileStore, writtenPaths);
    throw error;
  }
}
