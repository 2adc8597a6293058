export const SLOTS = [1, 2, 3, 4, 5] as const;
export const MAX_RECORD_COUNT = 600;
/** From this record count on, Home says how many records still fit. */
export const RECORD_COUNT_WARNING_THRESHOLD = 550;
export const MAX_PHOTO_COUNT = 5;
export const PHOTO_LONG_EDGE_PX = 1600;
export const MAX_HOLD_MINUTES = 60;
export const DEFAULT_FULL_SCALE_PA = 1_000_000;
export const LOW_BATTERY_PERCENT = 20;

/** Maximum text lengths, in grapheme clusters. */
export const MAX_TEXT_LENGTHS = {
  site: 60,
  notes: 500,
  meterNumber: 30,
  label: 40,
  presetName: 30,
  labelSerial: 20,
  companyName: 60,
  contactLine: 80,
  technicianName: 40,
} as const;
export type TextFieldName = keyof typeof MAX_TEXT_LENGTHS;
