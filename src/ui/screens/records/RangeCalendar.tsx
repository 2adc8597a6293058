import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';
import type { IsoDate } from '../../../domain/model';
import type { RecordFilter } from '../../../domain/recordQuery';
import { Icon } from '../../components/Icon';
import { CORNER_RADIUS, SPACING, TOUCH_SIZE, TYPE_SCALE, usePalette } from '../../theme';

export type DateRange = Pick<RecordFilter, 'fromDate' | 'toDate'>;

const WEEKDAYS_HEIGHT = 28;
const ARROWS = { IconPrev: <Icon name="chevron-left" size={36} />, IconNext: <Icon name="chevron-right" size={36} /> };

function toIsoDate(date: DateType): IsoDate | null {
  return date ? dayjs(date).format('YYYY-MM-DD') : null;
}

export function RangeCalendar({
  fromDate,
  toDate,
  onChange,
}: DateRange & { onChange: (range: DateRange) => void }): ReactNode {
  const palette = usePalette();
  const target = {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
  } as const;
  const selector = { ...target, paddingHorizontal: SPACING.small };
  const label = { ...TYPE_SCALE.control, color: palette.text };
  return (
    <DateTimePicker
      mode="range"
      startDate={fromDate ?? undefined}
      endDate={toDate ?? undefined}
      onChange={({ startDate, endDate }) => onChange({ fromDate: toIsoDate(startDate), toDate: toIsoDate(endDate) })}
      firstDayOfWeek={1}
      weekdaysHeight={WEEKDAYS_HEIGHT}
      containerHeight={6 * TOUCH_SIZE + WEEKDAYS_HEIGHT}
      components={ARROWS}
      styles={{
        day: target,
        month: target,
        year: target,
        button_prev: target,
        button_next: target,
        month_selector: selector,
        year_selector: selector,
        day_label: label,
        month_label: label,
        year_label: label,
        month_selector_label: label,
        year_selector_label: label,
        weekday_label: { ...TYPE_SCALE.body, color: palette.mutedText },
        today: { borderWidth: 2, borderColor: palette.outline },
        range_fill: { backgroundColor: palette.selection },
        selected: { backgroundColor: palette.accent },
        selected_label: { color: palette.onAccent },
        range_middle: { backgroundColor: palette.selection },
        range_middle_label: { color: palette.text },
      }}
    />
  );
}
