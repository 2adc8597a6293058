import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/AppError';
import { TEMPORARY_DIRECTORY } from '../../ports/FileStore';
import { createBackupError } from '../../storage/backup/backupErrors';
import { readLastBackupTime, writeLastBackupTime } from '../../storage/backup/backupRepository';
import { deleteFiles } from '../../storage/fileCleanup';
import { countRecordsWithoutBackup } from '../../storage/recordRepository';
import { toStorageError } from '../../storage/storageErrors';
import { findRecords } from '../export/findRecords';
import type { GaugeService } from '../gauges/GaugeService';
import type { RecordService } from '../records/RecordService';
import type { SettingsService } from '../settings/SettingsService';
import type { TaskService } from '../tasks/TaskService';
import type { BackupService, BackupSummary } from './BackupService';
import type { BackupTask } from './backupTask';
import { restoreArchive } from './restoreArchive';
import { markArchivedRecords, sendArchive, type SentArchive } from './sendArchive';
import { verifySentArchive } from './verifySentArchive';

type BackupDependencies = Omit<BackupTask, 'archivePath' | 'createProgressCallback'> & {
  gauges: GaugeService;
  records: RecordService;
  settings: SettingsService;
  tasks: TaskService;
};

function summarizeArchive({ fileName, manifest, missingPhotoCount }: SentArchive): BackupSummary {
  return { fileName, recordCount: manifest.recordCount, missingPhotoCount };
}

export async function createBackupService(dependencies: BackupDependencies): Promise<BackupService> {
  const { createUuid, database, fileStore, gauges, records, settings, tasks } = dependencies;
  const initialBackupAt = await database.runRead(readLastBackupTime);
  const store = createStore(() => ({ lastBackupAt: initialBackupAt }));

  function runBackupTask<Result>(
    label: string,
    operation: (task: BackupTask) => Promise<Result>,
  ): Promise<Result | null> {
    return tasks.runTask(label, async ({ reportProgress }) => {
      const archivePath = `${TEMPORARY_DIRECTORY}/${createUuid()}.zip`;
      try {
        return await operation({
          ...dependencies,
          archivePath,
          createProgressCallback: (stepLabel) => (fraction) => reportProgress({ label: stepLabel, fraction }),
        });
      } catch (error) {
        throw toStorageError(error);
      } finally {
        await deleteFiles(fileStore, [archivePath]);
      }
    });
  }

  async function reloadServices(): Promise<void> {
    try {
      await Promise.all([records.reloadRecords(), settings.reloadSettings(), gauges.reloadGauges()]);
    } catch (cause) {
      throw new AppError({
        code: 'reloadFailed',
        message: `Reloading after a committed restore failed: ${String(cause)}`,
        userMessage: 'The backup was restored, but cannot be shown yet. Close the app and open it again.',
        cause,
      });
    }
  }

  return {
    store,

    createBackup: (kind, confirmDelivery) =>
      runBackupTask('Backing up', async (task) => {
        await records.loadRecords();
        const allRecords = records.store.getState().records;
        const archive = await sendArchive(task, { records: allRecords, kind, fileNamePrefix: 'pressure-backup' });
        if (!archive || (kind === 'share' && !(await confirmDelivery?.()))) return null;
        const lastBackupAt = archive.manifest.createdAt;
        await database.runTransaction(async (transaction) => {
          await markArchivedRecords(transaction, archive);
          await writeLastBackupTime(transaction, lastBackupAt);
        });
        store.setState({ lastBackupAt });
        return summarizeArchive(archive);
      }),

    restoreBackup: (confirmSettingsReplacement) =>
      runBackupTask('Opening the backup', async (task) => {
        const summary = await restoreArchive(task, confirmSettingsReplacement);
        if (summary) await reloadServices();
        return summary;
      }),

    archiveAndDeleteRecords: (measurementIds) =>
      runBackupTask('Archiving', async (task) => {
        const selection = await findRecords(records, measurementIds);
        const archive = await sendArchive(task, {
          records: selection,
          kind: 'directory',
          fileNamePrefix: 'pressure-archive',
        });
        if (!archive || !(await verifySentArchive(task, archive))) return null;
        const archivedIds = await database.runTransaction((transaction) => markArchivedRecords(transaction, archive));
        if (archivedIds.length < archive.records.length) {
          const message = `Only ${archivedIds.length} of recordCount=${archive.records.length} records are unchanged`;
          throw createBackupError('recordsChanged', message);
        }
        await records.deleteRecords(archivedIds);
        return summarizeArchive(archive);
      }),

    countRecordsWithoutBackup: (measurementIds) =>
      database.runRead((executor) => countRecordsWithoutBackup(executor, measurementIds)),
  };
}
