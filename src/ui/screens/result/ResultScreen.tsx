import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '../../../formatting/labels';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import type { Action } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { ParameterFigures } from '../../components/ParameterFigures';
import { RenderBoundary } from '../../components/RenderBoundary';
import { Screen } from '../../components/Screen';
import { Column, SplitView } from '../../components/Stack';
import { useOverlays } from '../../dialogs/overlays';
import { useDialogs } from '../../dialogs/useDialogs';
import { usePrintRecords } from '../../hooks/usePrintRecords';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes';
import { AttachmentsPanel } from './AttachmentsPanel';
import { PointResult } from './PointResult';

function describeSave(measurementIds: readonly string[]): string {
  return `${formatCount(measurementIds.length, 'record')} saved`;
}

export function ResultScreen({ navigation }: ScreenProps<'Result'>): ReactNode {
  const sessionService = useServices().session;
  const overlays = useOverlays();
  const dialogs = useDialogs();
  const printRecords = usePrintRecords();
  const session = useStore(sessionService.store, (state) => state.session);
  const points = useStore(sessionService.store, (state) => state.points);
  const isRecovered = useStore(sessionService.store, (state) => state.isRecovered);
  const storageWarning = useStore(sessionService.store, (state) => state.storageWarning);
  if (!session) return null;
  const passCount = points.filter(({ progress }) => progress.outcome?.verdict === 'pass').length;

  async function saveTest(): Promise<void> {
    overlays.showNotice({ tone: 'success', title: describeSave(await sessionService.saveSession()) });
  }

  async function saveAndPrint(): Promise<void> {
    const measurementIds = await sessionService.saveSession();
    await printRecords(measurementIds, describeSave(measurementIds));
  }

  async function saveAndRetest(): Promise<void> {
    overlays.showNotice({ tone: 'success', title: describeSave(await sessionService.saveAndPrepareRetest()) });
    navigation.navigate('Setup');
  }

  async function discardTest(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Discard this test?',
      message: `It is not saved. The results of ${formatCount(points.length, 'point')}, with any photos and notes, will be lost.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) await sessionService.discardSession();
  }

  const secondaryActions: Action[] = [
    { label: 'Save', icon: 'content-save-outline', onPress: saveTest },
    ...(passCount < points.length ? [{ label: 'Save & retest', icon: 'repeat', onPress: saveAndRetest } as const] : []),
    { label: 'Discard', icon: 'delete-outline', variant: 'danger', onPress: discardTest },
  ];

  return (
    <Screen
      title="Result"
      headerText={`${passCount} of ${points.length} passed`}
      onBack={discardTest}
      primaryAction={{ label: 'Save & print', icon: 'printer', onPress: saveAndPrint }}
      secondaryActions={secondaryActions}
    >
      {isRecovered && (
        <Banner
          tone="info"
          title="Test recovered"
          message="The app was closed before this test was saved. Save it or discard it."
        />
      )}
      {storageWarning !== null && <Banner tone="warning" title={storageWarning} />}
      <SplitView
        startWeight={1.9}
        start={
          <Column gap="small">
            {points.map(({ point, progress: { outcome } }) => (
              <RenderBoundary key={point.slot} subject="This point">
                {outcome && <PointResult session={session} point={point} outcome={outcome} />}
              </RenderBoundary>
            ))}
          </Column>
        }
        end={
          <>
            <Panel aria-label="Test">
              <AppText variant="title">{session.site}</AppText>
              <ParameterFigures session={session} />
            </Panel>
            <AttachmentsPanel notes={session.notes} />
          </>
        }
      />
    </Screen>
  );
}
