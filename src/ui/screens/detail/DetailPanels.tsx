import type { ReactNode } from 'react';
import type { Edit, MeasurementWithSamples, Session } from '../../../domain/model';
import { getMeterNumber } from '../../../domain/recordQuery';
import { formatCalibrationDue } from '../../../formatting/calibration';
import { getCurveEnd } from '../../../formatting/curve';
import { formatEditField, formatLocation, formatTemperatures, STATE_LABELS } from '../../../formatting/labels';
import { formatDateTime } from '../../../formatting/time';
import { AppText } from '../../components/AppText';
import { Figure, OutcomeFigures, OutcomeRemarks } from '../../components/Figure';
import { Panel } from '../../components/Panel';
import { ParameterFigures } from '../../components/ParameterFigures';
import { PressureCurve } from '../../components/PressureCurve';
import { SlotHeading } from '../../components/SlotHeading';
import { Column, Grid } from '../../components/Stack';
import { VerdictChip } from '../../components/Status';
import { useUnit } from '../../hooks/useUnit';

type RecordProps = { session: Session; measurement: MeasurementWithSamples };

export function OutcomePanel({ session, measurement }: RecordProps): ReactNode {
  const { startPa, samples, totalGapMs } = measurement;
  return (
    <Panel>
      <SlotHeading
        slot={measurement.slot}
        title={measurement.label ?? `Point ${measurement.slot}`}
        subtitle={STATE_LABELS[measurement.state]}
      >
        <VerdictChip verdict={measurement.verdict} />
      </SlotHeading>
      <OutcomeFigures outcome={measurement} parameters={session} unit={useUnit()} variant="title" />
      <OutcomeRemarks outcome={measurement} parameters={session} />
      {startPa === null ? (
        <AppText color="mutedText">There is no curve, because the hold never started.</AppText>
      ) : (
        <Column>
          <PressureCurve
            hasAxes
            minHeight={290}
            startPa={startPa}
            samples={samples}
            end={getCurveEnd(measurement)}
            parameters={session}
          />
          <AppText color="mutedText">{`Dashed line: the lowest allowed pressure.${totalGapMs > 0 ? ' Shaded: no readings.' : ''}`}</AppText>
        </Column>
      )}
    </Panel>
  );
}

export function FieldsPanel({ session, measurement }: RecordProps): ReactNode {
  const fields = {
    'Date and time': formatDateTime(measurement.measuredAt, session.utcOffsetMinutes),
    'Meter number': getMeterNumber(session, measurement) ?? 'None',
    Gauge: measurement.gaugeSerial,
    'Calibration due': formatCalibrationDue(session, measurement),
    Temperature: formatTemperatures(measurement),
    Technician: session.technicianName,
    Company: session.companyName,
    Contact: session.contactLine,
  };
  return (
    <Panel>
      <Figure label="Site" value={session.site} variant="title" />
      <Grid
        columnCount={2}
        cells={Object.entries(fields).flatMap(([label, value]) =>
          value ? [<Figure key={label} label={label} value={value} />] : [],
        )}
      />
      <ParameterFigures session={session} />
      <Figure label="Location" value={formatLocation(session.location)} />
      <Figure label="Notes" value={session.notes || 'None'} variant="input" />
    </Panel>
  );
}

function quoteValue(value: string): string {
  return value === '' ? 'empty' : `“${value}”`;
}

export function EditHistoryPanel({ edits }: { edits: readonly Edit[] }): ReactNode {
  return (
    <Panel title="Edit history">
      {edits.map((edit) => (
        <Figure
          key={edit.id}
          variant="body"
          label={`${formatDateTime(edit.editedAt, edit.utcOffsetMinutes)} · ${formatEditField(edit)}`}
          value={`Was ${quoteValue(edit.oldValue)}, changed to ${quoteValue(edit.newValue)}`}
        />
      ))}
    </Panel>
  );
}
