import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { VERDICTS } from '../../../domain/model';
import { listGaugeSerials, type IndexedRecord, type RecordFilter } from '../../../domain/recordQuery';
import { VERDICT_LABELS } from '../../../formatting/labels';
import type { Action } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Column } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { useOverlays } from '../../dialogs/overlays';
import { useDialogs } from '../../dialogs/useDialogs';
import { useLayout } from '../../layout';
import { SPACING } from '../../theme';
import { DateRangeDialog } from './DateRangeDialog';
import type { DateRange } from './RangeCalendar';

function describeDateRange({ fromDate, toDate }: DateRange): string {
  if (fromDate === null) return toDate === null ? 'All dates' : `Until ${toDate}`;
  if (toDate === null) return `From ${fromDate}`;
  return fromDate === toDate ? fromDate : `${fromDate} to ${toDate}`;
}

type FilterBarProps = {
  records: readonly IndexedRecord[];
  filter: RecordFilter;
  onChange: (filter: RecordFilter) => void;
};

export const FilterBar = memo(function FilterBar({ records, filter, onChange }: FilterBarProps): ReactNode {
  const overlays = useOverlays();
  const dialogs = useDialogs();
  const { isCompact } = useLayout();

  function createFilterAction(label: string, isActive: boolean, onPress: () => unknown): Action {
    return {
      label,
      icon: isCompact ? undefined : 'chevron-down',
      variant: isActive ? 'selected' : 'secondary',
      onPress,
    };
  }

  function createOption<Field extends keyof RecordFilter>(
    field: Field,
    value: RecordFilter[Field],
    label: string,
  ): Action {
    const variant = filter[field] === value ? 'selected' : 'secondary';
    return { label, variant, onPress: () => onChange({ ...filter, [field]: value }) };
  }

  async function chooseDates(): Promise<void> {
    const range = await overlays.showDialog<DateRange>((closeDialog) => (
      <DateRangeDialog range={filter} onClose={closeDialog} />
    ));
    if (range) onChange({ ...filter, ...range });
  }

  const chooseVerdict = (): Promise<void> =>
    dialogs.showMenu('Verdict', [
      createOption('verdict', null, 'All verdicts'),
      ...VERDICTS.map((verdict) => createOption('verdict', verdict, VERDICT_LABELS[verdict])),
    ]);

  const chooseGauge = (): Promise<void> =>
    dialogs.showMenu('Gauge', [
      createOption('gaugeSerial', null, 'All gauges'),
      ...listGaugeSerials(records).map((serial) => createOption('gaugeSerial', serial, serial)),
    ]);

  const { verdict, gaugeSerial } = filter;
  const actions = [
    createFilterAction(describeDateRange(filter), filter.fromDate !== null || filter.toDate !== null, chooseDates),
    createFilterAction(verdict ? VERDICT_LABELS[verdict] : 'All verdicts', verdict !== null, chooseVerdict),
    createFilterAction(gaugeSerial ?? 'All gauges', gaugeSerial !== null, chooseGauge),
  ];

  return (
    <Column style={styles.bar}>
      <TextField
        label="Search"
        placeholder="Site, meter or record no."
        enterKeyHint="search"
        value={filter.text}
        onChangeText={(text) => onChange({ ...filter, text })}
        accessory={<ButtonRow isInline actions={actions} />}
      />
    </Column>
  );
});

const styles = StyleSheet.create({ bar: { paddingHorizontal: SPACING.medium, paddingTop: SPACING.small } });
