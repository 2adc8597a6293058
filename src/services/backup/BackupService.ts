import type { StoreApi } from 'zustand/vanilla';
import type { DestinationKind } from '../../ports/FileTransfer';

export type BackupSummary = {
  fileName: string;
  recordCount: number;
  /** Photos that were left out because their files are no longer on the tablet. */
  missingPhotoCount: number;
};

export type RestoreSummary = {
  addedRecordCount: number;
  updatedRecordCount: number;
  unchangedRecordCount: number;
  areSettingsReplaced: boolean;
};

/** Each operation runs as a task and resolves to null if the user cancels. */
export interface BackupService {
  readonly store: StoreApi<{ lastBackupAt: number | null }>;
  /** The share sheet does not report whether it sent the file, so such a backup counts only if `confirmDelivery` agrees. */
  createBackup(kind: DestinationKind, confirmDelivery?: () => Promise<boolean>): Promise<BackupSummary | null>;
  /** Calls `confirmSettingsReplacement` after the file has passed its checks, and only if its settings differ. */
  restoreBackup(confirmSettingsReplacement: () => Promise<boolean>): Promise<RestoreSummary | null>;
  /** Writes the records to a directory, verifies the file read back from there, and only then deletes them. */
  archiveAndDeleteRecords(measurementIds: readonly string[]): Promise<BackupSummary | null>;
  /** Counts the records that no backup holds in their present form. */
  countRecordsWithoutBackup(measurementIds: readonly string[]): Promise<number>;
}
