import type { PressureUnit } from './model';

export type PointDraft = { isSelected: boolean; label: string; meterNumber: string };

/** The Setup form as typed. */
export type SetupDraft = {
  site: string;
  meterNumber: string;
  /** The unit of `target` and `allowedDrop`. */
  unit: PressureUnit;
  target: string;
  holdMinutes: string;
  allowedDrop: string;
  /** The applied preset. Changing a test parameter resets it to null. */
  presetName: string | null;
  /** Five entries, by slot index. A selected slot is tested only if its gauge is connected at Start. */
  points: readonly PointDraft[];
};
