import type { StoreApi } from 'zustand/vanilla';
import type { MeasurementProgress } from '../../domain/measurement/progress';
import type { Photo, Point, Session } from '../../domain/model';
import type { PhotoOrigin } from '../../ports/PhotoSource';

export type ActivePoint = { point: Point; progress: MeasurementProgress };

export type SessionState = {
  /** `finished` lasts until Save or Discard, across restarts. */
  phase: 'idle' | 'running' | 'finished';
  /** Null while `phase` is `idle`. A reading never changes its identity. */
  session: Session | null;
  /** Ordered by slot. An entry keeps its identity until an event reaches it, which happens at least once a second. */
  points: readonly ActivePoint[];
  photos: readonly Photo[];
  /** True if start-up rebuilt this test from the journal. */
  isRecovered: boolean;
  /** Set while writes to the journal fail. The test continues in memory. */
  storageWarning: string | null;
};

export interface SessionService {
  readonly store: StoreApi<SessionState>;
  /** Starts the test that the Setup draft describes. Rejects with code `storageFull` or `invalidSetup`. */
  startSession(): Promise<void>;
  acceptPressure(slot: number): void;
  stopPoint(slot: number): void;
  stopAllPoints(): void;
  /** Takes the text as typed and persists it in the background. `saveSession` validates it. */
  updateNotes(notes: string): void;
  addPhoto(origin: PhotoOrigin): Promise<void>;
  removePhoto(photoId: string): Promise<void>;
  /** Saves in one transaction and returns the Measurement ids. Concurrent calls share one save. */
  saveSession(): Promise<string[]>;
  /** Saves, then fills Setup with the points that did not pass, including their labels and meter numbers. */
  saveAndPrepareRetest(): Promise<string[]>;
  discardSession(): Promise<void>;
}
