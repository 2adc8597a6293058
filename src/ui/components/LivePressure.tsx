import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { formatPressure } from '../../formatting/pressure';
import { useServices } from '../hooks/useServices';
import { useUnit } from '../hooks/useUnit';
import type { TextVariant } from '../theme';
import { AppText } from './AppText';

/** The latest reading of a slot. A reading renders only this text again. */
export function LivePressure({ slot, variant }: { slot: number; variant: TextVariant }): ReactNode {
  const pressurePa = useStore(useServices().gauges.store, (state) => state.slots[slot - 1]?.pressurePa ?? null);
  const unit = useUnit();
  return (
    <AppText variant={variant} color={pressurePa === null ? 'mutedText' : 'text'}>
      {pressurePa === null ? 'No reading' : formatPressure(pressurePa, unit)}
    </AppText>
  );
}
