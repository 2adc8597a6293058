import { getLiveStatus } from '../domain/measurement/liveStatus';
import type { MeasurementProgress } from '../domain/measurement/progress';
import type { PressureUnit } from '../domain/model';
import { formatParameter, formatPressureValue } from './pressure';
import { INCOMPLETE_REASON_LABELS, isBelowTarget } from './remarks';

/** The one thing that a live panel most needs to say, or null if its figures say it all. */
export function getLiveMessage(progress: MeasurementProgress, unit: PressureUnit): string | null {
  const { outcome, config } = progress;
  if (outcome) return outcome.incompleteReason && INCOMPLETE_REASON_LABELS[outcome.incompleteReason];
  if (progress.state === 'linkLost') return 'Reconnecting to the gauge';

  const { currentPa, waitReason, remainingMs } = getLiveStatus(progress);
  if (currentPa === null) return 'Waiting for the first reading';
  if (waitReason === 'pressure') {
    return `Waiting for pressure: ${formatPressureValue(currentPa, unit)} of ${formatParameter(config.targetPa, unit)}`;
  }
  if (waitReason === 'falling') return 'Pressure is falling: the pipe may leak';
  if (remainingMs === 0) return 'Confirming the end pressure';
  // Stays throughout the new hold, because stabilizing again can take as little as one reading.
  if (progress.restartCount > 0) return 'Hold restarted: the pressure rose';
  if (waitReason === 'rising') return 'Pressure is still rising';
  if (waitReason === 'settling') return 'Waiting for steady readings';
  return isBelowTarget(progress, config) ? 'Below target' : null;
}
