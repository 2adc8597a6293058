import { useEffect, useState, type ReactNode } from 'react';
import type { SessionDetail } from '../../../domain/model';
import type { Action } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Panel } from '../../components/Panel';
import { PhotoGrid } from '../../components/PhotoGrid';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { SplitView } from '../../components/Stack';
import { useOverlays } from '../../dialogs/overlays';
import { getUserMessage } from '../../errors';
import { useFileExport } from '../../hooks/useFileExport';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes';
import { EditHistoryPanel, FieldsPanel, OutcomePanel } from './DetailPanels';
import { EditRecordDialog } from './EditRecordDialog';

export function RecordDetailScreen({ navigation, route }: ScreenProps<'RecordDetail'>): ReactNode {
  const { sessionId, measurementId } = route.params;
  const services = useServices();
  const overlays = useOverlays();
  const exportFiles = useFileExport();
  const { printAction, reportAction, csvAction, deleteAction } = useRecordActions([measurementId], navigation.goBack);
  const [query, setQuery] = useState<{ detail: SessionDetail | null; failureMessage?: string } | null>(null);
  // `records` changes identity with every edit, which reloads the detail.
  const { records } = useRecords();

  useEffect(() => {
    services.records.getSessionDetail(sessionId).then(
      (detail) => setQuery({ detail }),
      (error: unknown) => setQuery({ detail: null, failureMessage: getUserMessage(error) }),
    );
  }, [services, sessionId, records]);

  const detail = query?.detail;
  const measurement = detail?.measurements.find(({ id }) => id === measurementId);
  if (!detail || !measurement) {
    return (
      <Screen title="Record">
        {query ? (
          <EmptyState
            icon="alert"
            title="The record cannot be shown"
            message={query.failureMessage ?? 'It has been deleted. Go back to Records.'}
          />
        ) : (
          <Spinner label="Loading…" />
        )}
      </Screen>
    );
  }

  const editAction: Action = {
    label: 'Edit',
    icon: 'pencil-outline',
    onPress: () =>
      overlays.showDialog((closeDialog) => (
        <EditRecordDialog detail={detail} measurement={measurement} onClose={closeDialog} />
      )),
  };
  const samplesAction: Action = {
    ...csvAction,
    onPress: () => exportFiles(csvAction.label, (kind) => services.export.exportSamplesCsv(measurementId, kind)),
  };
  const { session, photos } = detail;
  const edits = detail.edits.filter((edit) => edit.measurementId === null || edit.measurementId === measurementId);

  return (
    <Screen
      title={`Record ${measurement.recordNumber}`}
      primaryAction={printAction}
      secondaryActions={[editAction, reportAction, samplesAction, deleteAction]}
    >
      <SplitView
        startWeight={1.25}
        start={
          <>
            <OutcomePanel session={session} measurement={measurement} />
            {photos.length > 0 && (
              <Panel aria-label="Photos">
                <PhotoGrid photos={photos} />
              </Panel>
            )}
          </>
        }
        end={
          <>
            <FieldsPanel session={session} measurement={measurement} />
            {edits.length > 0 && <EditHistoryPanel edits={edits} />}
          </>
        }
      />
    </Screen>
  );
}
