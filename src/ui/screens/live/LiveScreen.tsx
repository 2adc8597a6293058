import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '../../../formatting/labels';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BluetoothBanner } from '../../components/BluetoothBanner';
import { Figure } from '../../components/Figure';
import { Panel } from '../../components/Panel';
import { ParameterFigures } from '../../components/ParameterFigures';
import { RenderBoundary } from '../../components/RenderBoundary';
import { Screen } from '../../components/Screen';
import { Grid } from '../../components/Stack';
import { useDialogs } from '../../dialogs/useDialogs';
import { useServices } from '../../hooks/useServices';
import { useLayout } from '../../layout';
import type { ScreenProps } from '../../routes';
import { LivePanel } from './LivePanel';

export function LiveScreen({ navigation }: ScreenProps<'Live'>): ReactNode {
  const sessionService = useServices().session;
  const dialogs = useDialogs();
  const { panelColumnCount } = useLayout();
  const session = useStore(sessionService.store, (state) => state.session);
  const pointCount = useStore(sessionService.store, (state) => state.points.length);
  const storageWarning = useStore(sessionService.store, (state) => state.storageWarning);
  if (!session) return null;

  async function stopAllPoints(): Promise<void> {
    const runningCount = sessionService.store.getState().points.filter(({ progress }) => !progress.outcome).length;
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Stop the test?',
      message: `${formatCount(runningCount, 'point')} will end as Incomplete, and the hold time so far is lost: a hold cannot be resumed. The readings can still be saved.`,
      confirmLabel: 'Stop all',
      cancelLabel: 'Keep testing',
    });
    if (isConfirmed) sessionService.stopAllPoints();
  }

  const panels = Array.from({ length: pointCount }, (_, pointIndex) => (
    <RenderBoundary key={pointIndex} subject="This point">
      <LivePanel pointIndex={pointIndex} />
    </RenderBoundary>
  ));
  const summary = (
    <Panel isGrowing key="summary" aria-label="Test">
      <AppText variant="title">{session.site}</AppText>
      <ParameterFigures session={session} />
      {session.meterNumber !== null && <Figure label="Meter number" value={session.meterNumber} />}
    </Panel>
  );

  return (
    <Screen
      title="Live measurement"
      onBack={stopAllPoints}
      primaryAction={{ label: 'Stop all', icon: 'stop', variant: 'primaryDanger', onPress: stopAllPoints }}
      secondaryActions={[{ label: 'Devices', icon: 'bluetooth', onPress: () => navigation.navigate('Devices') }]}
    >
      <BluetoothBanner />
      {storageWarning !== null && <Banner tone="warning" title={storageWarning} />}
      <Grid isGrowing columnCount={Math.min(panelColumnCount, pointCount > 3 ? 3 : 2)} cells={[...panels, summary]} />
    </Screen>
  );
}
