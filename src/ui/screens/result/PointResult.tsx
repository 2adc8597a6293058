import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MeasurementOutcome, Point, Session } from '../../../domain/model';
import { getMeterNumber } from '../../../domain/recordQuery';
import { formatTemperatures } from '../../../formatting/labels';
import { OutcomeFigures, OutcomeRemarks } from '../../components/Figure';
import { Panel } from '../../components/Panel';
import { SlotHeading } from '../../components/SlotHeading';
import { Column, Row } from '../../components/Stack';
import { Status, VerdictChip } from '../../components/Status';
import { useUnit } from '../../hooks/useUnit';
import { useLayout } from '../../layout';
import { SPACING } from '../../theme';

type PointResultProps = { session: Session; point: Point; outcome: MeasurementOutcome };

export function PointResult({ session, point, outcome }: PointResultProps): ReactNode {
  const isSingleRow = useLayout().width >= 1200;
  const meterNumber = getMeterNumber(session, point);
  const temperatureText = formatTemperatures(outcome);
  const figures = <OutcomeFigures outcome={outcome} parameters={session} unit={useUnit()} />;
  return (
    <Panel aria-label={`Slot ${point.slot}`} style={styles.panel}>
      <SlotHeading
        slot={point.slot}
        title={point.label ?? point.gaugeSerial}
        subtitle={point.label && point.gaugeSerial}
      >
        {isSingleRow && <Column style={styles.figures}>{figures}</Column>}
        <Column style={isSingleRow && styles.verdict}>
          <VerdictChip verdict={outcome.verdict} />
        </Column>
      </SlotHeading>
      {!isSingleRow && figures}
      <Row isWrapping gap="large" style={styles.remarks}>
        <OutcomeRemarks outcome={outcome} parameters={session} />
        {meterNumber !== null && <Status icon="counter" label={`Meter ${meterNumber}`} />}
        {temperatureText !== null && <Status icon="thermometer" label={`Temperature ${temperatureText}`} />}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.tiny, paddingBottom: SPACING.small },
  remarks: { rowGap: SPACING.tiny },
  figures: { width: 340 },
  verdict: { minWidth: 184 },
});
