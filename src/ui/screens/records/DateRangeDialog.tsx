import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { parseDate } from '../../../domain/input';
import { ButtonRow } from '../../components/ButtonRow';
import { Grid, SplitView } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { Dialog } from '../../dialogs/Dialog';
import { useToday } from '../../hooks/useToday';
import { useLayout } from '../../layout';
import { RangeCalendar, type DateRange } from './RangeCalendar';

function getRangeTexts({ fromDate, toDate }: DateRange): Record<keyof DateRange, string> {
  return { fromDate: fromDate ?? '', toDate: toDate ?? '' };
}

type DateRangeDialogProps = { range: DateRange; onClose: (range?: DateRange) => void };

/** Dates are typed or, where there is room for 64 dp days, picked from a calendar. */
export function DateRangeDialog({ range, onClose }: DateRangeDialogProps): ReactNode {
  const { isCompact, isWide } = useLayout();
  const today = useToday();
  const [texts, setTexts] = useState(getRangeTexts(range));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const from = parseDate(texts.fromDate);
  const to = parseDate(texts.toDate);
  const fromDate = from.ok ? from.value : null;
  const toDate = to.ok ? to.value : null;
  const orderError = fromDate && toDate && toDate < fromDate ? 'The last day is before the first day.' : undefined;
  const fields = [
    { name: 'fromDate', label: 'First day', error: from.ok ? undefined : from.userMessage },
    { name: 'toDate', label: 'Last day', error: to.ok ? orderError : to.userMessage },
  ] as const;

  function applyRange(): void {
    if (fields.some(({ error }) => error)) setIsSubmitted(true);
    else onClose({ fromDate, toDate });
  }

  function applyLastDays(dayCount: number): void {
    onClose({
      fromDate: dayjs(today)
        .subtract(dayCount - 1, 'day')
        .format('YYYY-MM-DD'),
      toDate: today,
    });
  }

  const controls = (
    <>
      <Grid
        columnCount={isCompact || isWide ? 1 : 2}
        cells={fields.map(({ name, label, error }) => (
          <TextField
            key={name}
            label={label}
            placeholder="YYYY-MM-DD"
            keyboardType="numbers-and-punctuation"
            value={texts[name]}
            error={isSubmitted ? error : undefined}
            onChangeText={(text) => setTexts({ ...texts, [name]: text })}
          />
        ))}
      />
      <ButtonRow
        actions={[
          { label: 'Today', onPress: () => applyLastDays(1) },
          { label: 'Last 7 days', onPress: () => applyLastDays(7) },
          { label: 'Last 30 days', onPress: () => applyLastDays(30) },
          { label: 'All dates', onPress: () => onClose({ fromDate: null, toDate: null }) },
        ]}
      />
    </>
  );
  const calendar = (
    <RangeCalendar fromDate={fromDate} toDate={toDate} onChange={(picked) => setTexts(getRangeTexts(picked))} />
  );

  return (
    <Dialog
      title="Date range"
      maxWidth={isWide ? 880 : 560}
      onDismiss={onClose}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Apply', variant: 'primary', onPress: applyRange },
      ]}
    >
      {isCompact ? controls : <SplitView startWeight={1.4} start={calendar} end={controls} />}
    </Dialog>
  );
}
