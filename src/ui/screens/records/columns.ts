import type { FlexStyle } from 'react-native';
import type { SortColumn } from '../../../domain/recordQuery';
import { SPACING } from '../../theme';

function createColumnStyle(flexBasis: number, flexGrow: number): FlexStyle {
  return { flexBasis, flexGrow, flexShrink: 0, minWidth: flexBasis, paddingHorizontal: SPACING.tiny };
}

/** The columns of the Records table, in order. */
export const COLUMNS: Record<SortColumn, { label: string; style: FlexStyle }> = {
  date: { label: 'Date', style: createColumnStyle(106, 1) },
  site: { label: 'Site', style: createColumnStyle(84, 8) },
  meterNumber: { label: 'Meter no.', style: createColumnStyle(90, 3) },
  gauge: { label: 'Gauge', style: createColumnStyle(110, 1) },
  endPressure: { label: 'End pressure', style: createColumnStyle(100, 1.6) },
  drop: { label: 'Drop', style: createColumnStyle(76, 1.2) },
  verdict: { label: 'Verdict', style: createColumnStyle(130, 0.6) },
};

export const SORT_COLUMNS = Object.keys(COLUMNS) as SortColumn[];
