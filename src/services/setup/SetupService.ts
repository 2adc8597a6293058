import type { StoreApi } from 'zustand/vanilla';
import type { GeoLocation, Preset } from '../../domain/model';
import type { PointDraft, SetupDraft } from '../../domain/setupDraft';
import type { CapturedImage } from '../../ports/Camera';
import type { PixelRegion } from '../../ports/TextRecognizer';

type LocationStatus = { type: 'searching' } | { type: 'found'; location: GeoLocation } | { type: 'unavailable' };

export type SetupState = {
  /** Persisted as it changes, and always in the unit of Settings. */
  draft: SetupDraft;
  /** True from the first edit of `draft` until its test is saved or discarded, or the draft is discarded. */
  isDraftEdited: boolean;
  locationStatus: LocationStatus;
  /** The Setup of the test last started, in the unit of Settings. */
  lastDraft: SetupDraft | null;
};

export interface SetupService {
  readonly store: StoreApi<SetupState>;
  /** Keeps an edited draft; otherwise fills in the defaults and the last target. Requests a new location. */
  prepareNewTest(): void;
  /** Fills in `lastDraft` without meter numbers and labels. Requests a new location. */
  prepareRepeatedTest(): void;
  updateDraft(
    changes: Partial<Pick<SetupDraft, 'site' | 'meterNumber' | 'target' | 'holdMinutes' | 'allowedDrop'>>,
  ): void;
  updatePoint(slot: number, changes: Partial<PointDraft>): void;
  applyPreset(preset: Preset): void;
  discardDraft(): void;
  requestLocation(): void;
  /** Returns the meter number candidates inside `region`, likeliest first. */
  recognizeMeterNumbers(image: CapturedImage, region: PixelRegion): Promise<string[]>;
}
