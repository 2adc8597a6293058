import type { FlexStyle } from 'react-native';
import type { SortColumn } from '../../../domain/recordQuery';
import { SPACING } from '../../theme';

function createColumnStyle(flexBasis: number, flexGrow: number): FlexStyle {
  return { flexBasis, flexGrow, flexShrink: 0, minWidth: flexBasis, paddingHorizontal: SPACING.tiny };
}

const SITE = { width: 84, weight: 8 };
const METER = { width: 90, weight: 3 };

/** The columns of the Records table, in order. */
export const COLUMNS: Record<SortColumn, { label: string; style: FlexStyle }> = {
  date: { label: 'Date', style: createColumnStyle(106, 1) },
  site: { label: 'Site', style: createColumnStyle(SITE.width, SITE.weight) },
  meterNumber: { label: 'Meter no.', style: createColumnStyle(METER.width, METER.weight) },
  gauge: { label: 'Gauge', style: createColumnStyle(110, 1) },
  endPressure: { label: 'End pressure', style: createColumnStyle(100, 1.6) },
  drop: { label: 'Drop', style: createColumnStyle(76, 1.2) },
  verdict: { label: 'Verdict', style: createColumnStyle(130, 0.6) },
};

/** Spans `site` and `meterNumber`, which are too narrow side by side in portrait. */
export const SITE_AND_METER_STYLE = createColumnStyle(SITE.width + METER.width, SITE.weight + METER.weight);

export const SORT_COLUMNS = Object.keys(COLUMNS) as SortColumn[];
