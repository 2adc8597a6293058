import { formatCount } from '../../formatting/labels';
import type { Action } from '../components/Button';
import { useOverlays } from '../dialogs/overlays';
import { useDialogs } from '../dialogs/useDialogs';
import { useFileExport } from './useFileExport';
import { usePrintRecords } from './usePrintRecords';
import { useServices } from './useServices';

type ActionName = 'printAction' | 'reportAction' | 'csvAction' | 'archiveAction' | 'deleteAction';

function describeBackupState(unsavedCount: number, recordCount: number): string {
  if (recordCount === 1) return unsavedCount === 0 ? 'It is in a backup.' : '1 record is in no backup.';
  if (unsavedCount === 0) return 'All of them are in a backup.';
  return `${formatCount(unsavedCount, 'record')} ${unsavedCount === 1 ? 'is' : 'are'} in no backup.`;
}

/** What can be done with saved records, for Records and Record detail alike. */
export function useRecordActions(measurementIds: readonly string[], onDeleted: () => void): Record<ActionName, Action> {
  const services = useServices();
  const overlays = useOverlays();
  const dialogs = useDialogs();
  const printRecords = usePrintRecords();
  const exportFiles = useFileExport();
  const countText = formatCount(measurementIds.length, 'record');

  async function deleteRecords(): Promise<void> {
    const unsavedCount = await services.backup.countRecordsWithoutBackup(measurementIds);
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete ${countText}?`,
      message: `${describeBackupState(unsavedCount, measurementIds.length)} The readings, and the photos that no other record uses, will be removed from this tablet for good.`,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await services.records.deleteRecords(measurementIds);
    overlays.showNotice({ tone: 'success', title: `${countText} deleted` });
    onDeleted();
  }

  async function archiveRecords(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Archive and delete ${countText}?`,
      message:
        'Choose where to keep the archive. The app writes it, reads it back, and deletes the records from this tablet only if it is complete. Restore, in Settings, brings them back.',
      confirmLabel: 'Archive and delete',
      isDestructive: false,
    });
    const summary = isConfirmed && (await services.backup.archiveAndDeleteRecords(measurementIds));
    if (!summary) return;
    const { fileName, missingPhotoCount } = summary;
    const missingText = ` lacks ${formatCount(missingPhotoCount, 'photo')} that this tablet no longer had.`;
    overlays.showNotice({
      tone: missingPhotoCount > 0 ? 'warning' : 'success',
      title: `${countText} archived and deleted`,
      message: missingPhotoCount > 0 ? fileName + missingText : fileName,
    });
    onDeleted();
  }

  return {
    printAction: { label: 'Print', icon: 'printer', onPress: () => printRecords(measurementIds) },
    reportAction: {
      label: 'PDF report',
      icon: 'file-document-outline',
      onPress: () => exportFiles('PDF report', (kind) => services.export.exportReports(measurementIds, kind)),
    },
    csvAction: {
      label: 'Export CSV',
      icon: 'table-arrow-right',
      onPress: () => exportFiles('Export CSV', (kind) => services.export.exportRecordsCsv(measurementIds, kind)),
    },
    archiveAction: { label: 'Archive and delete', icon: 'archive-arrow-down-outline', onPress: archiveRecords },
    deleteAction: { label: 'Delete', icon: 'delete-outline', variant: 'danger', onPress: deleteRecords },
  };
}
