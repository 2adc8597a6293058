import type { Edit, EditableField, GeoLocation, MeasurementOutcome, MeasurementState, Verdict } from '../domain/model';

export const VERDICT_LABELS: Record<Verdict, string> = { pass: 'Pass', fail: 'Fail', incomplete: 'Incomplete' };

export const STATE_LABELS: Record<MeasurementState, string> = {
  stabilizing: 'Stabilizing',
  holding: 'Holding',
  done: 'Done',
  aborted: 'Stopped',
  linkLost: 'Link lost',
};

const EDIT_FIELD_LABELS: Record<EditableField, string> = {
  site: 'Site',
  meterNumber: 'Meter number',
  notes: 'Notes',
  label: 'Point label',
};

/** Unlike `toFixed` alone, never gives "-0.0". */
function formatFixed(value: number, decimalCount: number): string {
  return Number(value.toFixed(decimalCount)).toFixed(decimalCount);
}

/** "52.52001, 13.40495 ±8 m". Five decimals resolve about a metre. */
export function formatLocation(location: GeoLocation | null): string {
  if (!location) return 'No location';
  const coordinates = `${formatFixed(location.latitude, 5)}, ${formatFixed(location.longitude, 5)}`;
  return location.accuracyMeters === null ? coordinates : `${coordinates} ±${Math.ceil(location.accuracyMeters)} m`;
}

/** "21.5 °C to 21.0 °C", or null if the gauge reported no temperature. */
export function formatTemperatures(
  outcome: Pick<MeasurementOutcome, 'startTemperatureCelsius' | 'endTemperatureCelsius'>,
): string | null {
  const [start, end] = [outcome.startTemperatureCelsius, outcome.endTemperatureCelsius].map((celsius) =>
    celsius === null ? null : `${formatFixed(celsius, 1)} °C`,
  );
  if (start && end) return `${start} to ${end}`;
  if (start) return `${start} at start`;
  return end ? `${end} at end` : null;
}

/** `noun` is a singular whose plural adds an s. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatEditField({ field, measurementId }: Pick<Edit, 'field' | 'measurementId'>): string {
  return field === 'meterNumber' && measurementId !== null ? 'Point meter number' : EDIT_FIELD_LABELS[field];
}
