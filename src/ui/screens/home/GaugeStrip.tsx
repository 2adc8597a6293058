import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { SLOTS } from '../../../domain/limits';
import { AppText } from '../../components/AppText';
import { LivePressure } from '../../components/LivePressure';
import { Panel } from '../../components/Panel';
import { SlotHeading } from '../../components/SlotHeading';
import { Grid } from '../../components/Stack';
import { useServices } from '../../hooks/useServices';
import { useLayout } from '../../layout';

function SlotReadout({ slot }: { slot: number }): ReactNode {
  const isAssigned = useStore(useServices().gauges.store, (state) => Boolean(state.slots[slot - 1]));
  const variant = useLayout().isLarge ? 'title' : 'strong';
  const title = isAssigned ? (
    <LivePressure slot={slot} variant={variant} />
  ) : (
    <AppText color="mutedText">No gauge</AppText>
  );
  return (
    <Panel isGrowing>
      <SlotHeading slot={slot} title={title} />
    </Panel>
  );
}

/** The live pressures, by which a crew pumps up the next test. */
export function GaugeStrip(): ReactNode {
  return (
    <View>
      <Grid
        columnCount={SLOTS.length}
        cells={SLOTS.map((slot) => (
          <SlotReadout key={slot} slot={slot} />
        ))}
      />
    </View>
  );
}
