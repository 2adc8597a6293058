import { getLocalDateTime } from '../domain/localDate';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "2027-01-07 14:05" */
export function formatDateTime(epochMs: number, utcOffsetMinutes: number): string {
  return getLocalDateTime(epochMs, utcOffsetMinutes).slice(0, 16).replace('T', ' ');
}

/** "+05:30" */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const minutes = Math.abs(utcOffsetMinutes);
  return `${utcOffsetMinutes < 0 ? '-' : '+'}${padTwoDigits(Math.floor(minutes / 60))}:${padTwoDigits(minutes % 60)}`;
}

/** "2027-01-07T14:05:09+05:30" */
export function formatIsoDateTime(epochMs: number, utcOffsetMinutes: number): string {
  return getLocalDateTime(epochMs, utcOffsetMinutes) + formatUtcOffset(utcOffsetMinutes);
}

/** Minutes and seconds: "1:05". Rounds to the nearest second, so that jitter in a 1 Hz update skips no value. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.max(Math.round(durationMs / 1000), 0);
  return `${Math.floor(seconds / 60)}:${padTwoDigits(seconds % 60)}`;
}
