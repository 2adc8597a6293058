import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { getLiveStatus, type LiveStatus } from '../../../domain/measurement/liveStatus';
import type { MeasurementProgress } from '../../../domain/measurement/progress';
import type { MeasurementState } from '../../../domain/model';
import { getLiveSamples } from '../../../formatting/curve';
import { STATE_LABELS } from '../../../formatting/labels';
import { getLiveMessage } from '../../../formatting/liveMessage';
import { formatOutcomePressures, formatParameter, formatPressureValue } from '../../../formatting/pressure';
import { formatDuration } from '../../../formatting/time';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { PressureCurve } from '../../components/PressureCurve';
import { ProgressBar } from '../../components/ProgressBar';
import { SlotHeading } from '../../components/SlotHeading';
import { Column, Row } from '../../components/Stack';
import { LinkStatus, Status, VerdictChip, type StatusProps } from '../../components/Status';
import { useDialogs } from '../../dialogs/useDialogs';
import { useServices } from '../../hooks/useServices';
import { useUnit } from '../../hooks/useUnit';
import { useLayout } from '../../layout';
import { SPACING, TOUCH_SIZE, usePalette } from '../../theme';
import { LostSharePie } from './LostSharePie';

const STATE_STYLES: Record<MeasurementState, Omit<StatusProps, 'label'>> = {
  stabilizing: { icon: 'waves', color: 'warning' },
  holding: { icon: 'timer-sand', color: 'info' },
  linkLost: { icon: 'link-variant-off', color: 'danger' },
  done: { icon: 'flag-checkered', color: 'text' },
  aborted: { icon: 'stop-circle-outline', color: 'text' },
};

type PartProps = { progress: MeasurementProgress; status: LiveStatus };

function Readout({ progress, status }: PartProps): ReactNode {
  const unit = useUnit();
  const { width, panelColumnCount } = useLayout();
  const variant = width / panelColumnCount >= 380 ? 'readout' : 'figure';
  return (
    <Row isWrapping style={styles.spread}>
      <Row style={styles.baseline}>
        <AppText variant={variant} color={status.isStale ? 'outline' : 'text'}>
          {formatPressureValue(status.currentPa, unit)}
        </AppText>
        <AppText variant="control" color="mutedText">
          {unit}
        </AppText>
      </Row>
      {progress.startPa !== null && <LostSharePie lostShare={status.lostShare} />}
    </Row>
  );
}

function DropMeter({ progress, status }: PartProps): ReactNode {
  const unit = useUnit();
  const { allowedDropPa } = progress.config;
  const pressures = { startPa: progress.startPa, endPa: status.currentPa, dropPa: status.dropPa };
  return (
    <Column gap="tiny">
      <Row isWrapping style={styles.spread}>
        <Status
          variant="strong"
          icon={status.isDropExceeded ? 'alert' : 'arrow-down'}
          color={status.isDropExceeded ? 'danger' : 'text'}
          label={`Drop ${formatOutcomePressures(pressures, allowedDropPa, unit).drop}`}
        />
        <AppText color={status.isDropExceeded ? 'danger' : 'mutedText'}>
          {`${status.isDropExceeded ? 'Over' : 'Limit'} ${formatParameter(allowedDropPa, unit)}`}
        </AppText>
      </Row>
      <ProgressBar
        label="Share of the allowed drop used"
        fraction={status.allowedDropShare}
        color={status.isDropExceeded ? 'danger' : 'info'}
      />
    </Column>
  );
}

function formatTimes({ progress, status }: PartProps): string {
  const elapsedText = `${formatDuration(status.holdElapsedMs ?? progress.elapsedMs)} elapsed`;
  if (progress.outcome || status.remainingMs === null) return elapsedText;
  return `${elapsedText} · ${formatDuration(status.remainingMs)} left`;
}

/** One point of the running test. A reading renders only its own panel again. */
export function LivePanel({ pointIndex }: { pointIndex: number }): ReactNode {
  const { session, gauges } = useServices();
  const dialogs = useDialogs();
  const palette = usePalette();
  const unit = useUnit();
  const activePoint = useStore(session.store, (state) => state.points[pointIndex]);
  const linkState = useStore(
    gauges.store,
    (state) => activePoint && state.slots[activePoint.point.slot - 1]?.linkState,
  );
  if (!activePoint) return null;

  const { point, progress } = activePoint;
  const { startPa, outcome, state } = progress;
  const status = getLiveStatus(progress);
  const ageText =
    status.isStale && !outcome ? `Last reading ${Math.floor((status.readingAgeMs ?? 0) / 1000)} s ago` : null;
  const message = ageText ?? getLiveMessage(progress, unit);

  async function stopPoint(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Stop point ${point.slot}?`,
      message: 'It will end as Incomplete, and its hold time so far is lost. The other points go on.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep testing',
    });
    if (isConfirmed) session.stopPoint(point.slot);
  }

  const needsAttention = status.isDropExceeded || state === 'linkLost';
  return (
    <Panel
      isGrowing
      aria-label={`Slot ${point.slot}`}
      style={[styles.panel, needsAttention && { borderColor: palette.danger }]}
    >
      <SlotHeading slot={point.slot} title={point.label ?? point.gaugeSerial}>
        <LinkStatus linkState={state === 'linkLost' && !outcome ? 'lost' : (linkState ?? 'lost')} />
      </SlotHeading>
      <Readout progress={progress} status={status} />
      <Column gap="tiny" isGrowing>
        {startPa !== null && <DropMeter progress={progress} status={status} />}
        {startPa !== null && (
          <PressureCurve
            startPa={startPa}
            samples={getLiveSamples(progress)}
            end={null}
            parameters={progress.config}
            minHeight={32}
          />
        )}
        {message !== null && <AppText color={state === 'linkLost' ? 'danger' : 'warning'}>{message}</AppText>}
        {status.canAcceptPressure && (
          <Button label="Hold at this pressure" onPress={() => session.acceptPressure(point.slot)} />
        )}
      </Column>
      <Row style={styles.footer}>
        <Column isFlexible>
          <Status {...STATE_STYLES[state]} variant="control" label={STATE_LABELS[state]} />
          <AppText>{formatTimes({ progress, status })}</AppText>
        </Column>
        {outcome ? (
          <VerdictChip verdict={outcome.verdict} />
        ) : (
          <Button label="Stop" style={styles.stopButton} variant="danger" onPress={stopPoint} />
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.tiny, paddingVertical: SPACING.small, borderWidth: 2 },
  spread: { justifyContent: 'space-between', rowGap: 0 },
  baseline: { alignItems: 'baseline' },
  footer: { minHeight: TOUCH_SIZE },
  stopButton: { minWidth: '26%' },
});
