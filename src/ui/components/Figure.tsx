import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MeasurementOutcome, PressureUnit, TestParameters } from '../../domain/model';
import { formatOutcomePressures } from '../../formatting/pressure';
import { getRemarks } from '../../formatting/remarks';
import type { ColorName, TextVariant } from '../theme';
import { AppText } from './AppText';
import { Column, Row } from './Stack';
import { Status } from './Status';

type FigureProps = { label: string; value: string; color?: ColorName; variant?: TextVariant };

/** A value below its label. */
export function Figure({ label, value, color, variant = 'control' }: FigureProps): ReactNode {
  return (
    <Column style={styles.figure}>
      <AppText color="mutedText">{label}</AppText>
      <AppText variant={variant} color={color}>
        {value}
      </AppText>
    </Column>
  );
}

type OutcomeProps = { outcome: MeasurementOutcome; parameters: TestParameters };

export function OutcomeFigures(props: OutcomeProps & { unit: PressureUnit; variant?: TextVariant }): ReactNode {
  const { outcome, parameters, unit, variant } = props;
  const { start, end, drop } = formatOutcomePressures(outcome, parameters.allowedDropPa, unit);
  return (
    <Row isWrapping>
      <Figure label="Start" value={start} variant={variant} />
      <Figure label="End" value={end} variant={variant} />
      <Figure label="Drop" value={drop} variant={variant} color={outcome.verdict === 'fail' ? 'danger' : 'text'} />
    </Row>
  );
}

export function OutcomeRemarks({ outcome, parameters }: OutcomeProps): ReactNode {
  return getRemarks(outcome, parameters).map((remark) => (
    <Status key={remark} icon="information" color="warning" label={remark} />
  ));
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: 100, maxWidth: '100%' } });
