import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Gauge } from '../../domain/model';
import { getConnectedGauges } from '../../services/gauges/connectedGauges';
import { useServices } from './useServices';

/** The gauges that are sending readings. A reading does not change the result's identity. */
export function useConnectedGauges(): Gauge[] {
  return useStore(useServices().gauges.store, useShallow(getConnectedGauges));
}
