import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMeterNumber, type IndexedRecord, type SortColumn } from '../../../domain/recordQuery';
import { formatOutcomePressures } from '../../../formatting/pressure';
import { isBelowTarget } from '../../../formatting/remarks';
import { formatDateTime } from '../../../formatting/time';
import { AppText } from '../../components/AppText';
import { Checkbox } from '../../components/Checkbox';
import { Status, VERDICT_STATUSES } from '../../components/Status';
import { Touchable } from '../../components/Touchable';
import { useUnit } from '../../hooks/useUnit';
import { useLayout } from '../../layout';
import { useAppNavigation } from '../../routes';
import { SPACING, usePalette } from '../../theme';
import { COLUMNS, SITE_AND_METER_STYLE } from './columns';

type RecordRowProps = { record: IndexedRecord; isChecked: boolean; onToggle: (measurementId: string) => void };

/** A table row on a tablet, a card on a phone. */
const RecordCells = memo(function RecordCells({ record }: Pick<RecordRowProps, 'record'>): ReactNode {
  const { session, measurement } = record;
  const navigation = useAppNavigation();
  const { isCompact, isWide } = useLayout();
  const { end, drop } = formatOutcomePressures(measurement, session.allowedDropPa, useUnit());
  const dateText = formatDateTime(measurement.measuredAt, session.utcOffsetMinutes);
  const meterNumber = getMeterNumber(session, measurement);
  const openRecord = (): void =>
    navigation.navigate('RecordDetail', { sessionId: session.id, measurementId: measurement.id });

  const site = (
    <View style={!isCompact && (isWide ? COLUMNS.site.style : SITE_AND_METER_STYLE)}>
      <AppText variant="strong">{session.site}</AppText>
      {measurement.label !== null && <AppText color="mutedText">{measurement.label}</AppText>}
      {!isWide && meterNumber !== null && <AppText>{`Meter ${meterNumber}`}</AppText>}
    </View>
  );
  const verdict = (
    <View style={!isCompact && COLUMNS.verdict.style}>
      <Status {...VERDICT_STATUSES[measurement.verdict]} variant="strong" />
      {isBelowTarget(measurement, session) && <AppText color="warning">Below target</AppText>}
    </View>
  );

  if (isCompact) {
    return (
      <Touchable onPress={openRecord} style={styles.card}>
        <View style={styles.cardHeading}>
          <AppText>{dateText}</AppText>
          {verdict}
        </View>
        {site}
        <AppText color="mutedText">{measurement.gaugeSerial}</AppText>
        <AppText>{`End ${end} · Drop ${drop}`}</AppText>
      </Touchable>
    );
  }

  const renderCell = (column: SortColumn, text: string): ReactNode => (
    <AppText style={COLUMNS[column].style}>{text}</AppText>
  );
  return (
    <Touchable onPress={openRecord} style={styles.cells}>
      {renderCell('date', dateText.replace(' ', '\n'))}
      {site}
      {isWide && renderCell('meterNumber', meterNumber ?? '-')}
      {renderCell('gauge', measurement.gaugeSerial)}
      {renderCell('endPressure', end)}
      {renderCell('drop', drop)}
      {verdict}
    </Touchable>
  );
});

export const RecordRow = memo(function RecordRow({ record, isChecked, onToggle }: RecordRowProps): ReactNode {
  const palette = usePalette();
  const { id, recordNumber } = record.measurement;
  const colors = { backgroundColor: isChecked ? palette.selection : palette.surface, borderColor: palette.divider };
  return (
    <View role="group" aria-label={`Record ${recordNumber}`} style={[styles.row, colors]}>
      <Checkbox isChecked={isChecked} onChange={() => onToggle(id)} hiddenLabel={`Select ${recordNumber}`} />
      <RecordCells record={record} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  cells: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.small },
  card: { flex: 1, paddingVertical: SPACING.small, paddingRight: SPACING.medium },
  cardHeading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
