import type { IsoDate } from './model';

/** `YYYY-MM-DDTHH:mm:ss` at `utcOffsetMinutes`, independent of the device's present time zone. */
export function getLocalDateTime(epochMs: number, utcOffsetMinutes: number): string {
  return new Date(epochMs + utcOffsetMinutes * 60_000).toISOString().slice(0, 19);
}

export function getLocalDate(epochMs: number, utcOffsetMinutes: number): IsoDate {
  return getLocalDateTime(epochMs, utcOffsetMinutes).slice(0, 10);
}
