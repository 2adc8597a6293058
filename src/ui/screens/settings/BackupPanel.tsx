import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '../../../formatting/labels';
import { formatDateTime } from '../../../formatting/time';
import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { Panel } from '../../components/Panel';
import { Status } from '../../components/Status';
import { useDialogs } from '../../dialogs/useDialogs';
import { useFileExport } from '../../hooks/useFileExport';
import { useServices } from '../../hooks/useServices';

export function BackupPanel({ onRestored }: { onRestored: () => void }): ReactNode {
  const { backup } = useServices();
  const dialogs = useDialogs();
  const exportFiles = useFileExport();
  const lastBackupAt = useStore(backup.store, (state) => state.lastBackupAt);

  function createBackup(): Promise<void> {
    return exportFiles('Back up', async (kind) => {
      const summary = await backup.createBackup(kind, () =>
        dialogs.requestConfirmation({
          title: 'Did you send the backup?',
          message: 'The app cannot see what became of a shared file. The records count as backed up only if you did.',
          confirmLabel: 'Yes, it was sent',
          cancelLabel: 'No',
          isDestructive: false,
        }),
      );
      if (summary?.missingPhotoCount) {
        await dialogs.showMessage(
          'Photos missing',
          `The backup holds every record, but lacks ${formatCount(summary.missingPhotoCount, 'photo')} that this tablet no longer has. Restoring an earlier backup brings back those that it holds.`,
        );
      }
      return summary && [summary.fileName];
    });
  }

  async function restoreBackup(): Promise<void> {
    const summary = await backup.restoreBackup(() =>
      dialogs.requestConfirmation({
        title: 'Replace the settings too?',
        message: "The backup's settings differ from this tablet's. Its records are restored either way.",
        confirmLabel: 'Replace settings',
        cancelLabel: 'Keep my settings',
        isDestructive: false,
      }),
    );
    if (!summary) return;
    onRestored();
    const { addedRecordCount, updatedRecordCount, unchangedRecordCount, areSettingsReplaced } = summary;
    await dialogs.showMessage(
      'Restore finished',
      `${formatCount(addedRecordCount, 'record')} added, ${updatedRecordCount} updated, ${unchangedRecordCount} already here.${areSettingsReplaced ? ' The settings were replaced.' : ''}`,
    );
  }

  return (
    <Panel title="Backup">
      {lastBackupAt === null ? (
        <Status icon="alert" color="warning" variant="strong" label="No backup yet" />
      ) : (
        <Status
          icon="check-circle"
          color="success"
          variant="strong"
          label={`Last backup ${formatDateTime(lastBackupAt, dayjs(lastBackupAt).utcOffset())}`}
        />
      )}
      <AppText color="mutedText">
        One ZIP file holds every record, photo and setting. Its reports open on any computer.
      </AppText>
      <ButtonRow
        actions={[
          { label: 'Back up', icon: 'tray-arrow-up', onPress: createBackup },
          { label: 'Restore', icon: 'backup-restore', onPress: restoreBackup },
        ]}
      />
    </Panel>
  );
}
