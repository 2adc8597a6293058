import type { Gauge } from '../../domain/model';
import type { GaugesState } from './GaugeService';

/** The gauges that deliver readings at present, ordered by slot. */
export function getConnectedGauges({ slots }: Pick<GaugesState, 'slots'>): Gauge[] {
  return slots.flatMap((status) => (status && status.pressurePa !== null ? [status.gauge] : []));
}
