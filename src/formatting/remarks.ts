import { getMinHoldPressurePa } from '../domain/measurement/progress';
import type { IncompleteReason, MeasurementOutcome, TestParameters } from '../domain/model';
import { formatCount } from './labels';

/** A rise of up to this many times `noisePa` is the gauge's own flicker. */
const MAX_RISE_NOISE_FACTOR = 4;

export const INCOMPLETE_REASON_LABELS: Record<IncompleteReason, string> = {
  stopped: 'Stopped before the hold ended',
  linkLost: 'Link lost at the end of the hold',
  pressureRecovered: 'Pressure fell by more than the allowed drop, then recovered',
  interrupted: 'Interrupted: the app was closed during the test',
};

export function isBelowTarget(
  { startPa }: Pick<MeasurementOutcome, 'startPa'>,
  { targetPa }: Pick<TestParameters, 'targetPa'>,
): boolean {
  return startPa !== null && startPa < getMinHoldPressurePa(targetPa);
}

/** What must accompany the verdict wherever it appears in full. The texts are ASCII, so a slip prints them as text. */
export function getRemarks(outcome: MeasurementOutcome, parameters: Pick<TestParameters, 'targetPa'>): string[] {
  const { incompleteReason, dropPa, noisePa, totalGapMs, restartCount } = outcome;
  const remarks: string[] = [];
  if (incompleteReason) remarks.push(INCOMPLETE_REASON_LABELS[incompleteReason]);
  if (isBelowTarget(outcome, parameters)) remarks.push('Below target');
  if (dropPa !== null && -dropPa > MAX_RISE_NOISE_FACTOR * noisePa) remarks.push('Pressure rose');
  if (totalGapMs > 0) remarks.push(`Gaps in readings: ${Math.round(totalGapMs / 1000)} s`);
  if (restartCount > 0) remarks.push(`Hold restarted ${formatCount(restartCount, 'time')}`);
  return remarks;
}
