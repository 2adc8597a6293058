import type { StoreApi } from 'zustand/vanilla';
import type { SessionDetail } from '../../domain/model';
import type { IndexedRecord } from '../../domain/recordQuery';

export type RecordsState = {
  recordCount: number;
  isLoaded: boolean;
  /** Every saved record, newest first. Its identity changes with each save, edit, delete and restore. */
  records: readonly IndexedRecord[];
};

/** The edit form as typed. The first three fields belong to the Session, the others to one Measurement. */
export type RecordTexts = { site: string; meterNumber: string; notes: string; label: string; pointMeterNumber: string };

export interface RecordService {
  readonly store: StoreApi<RecordsState>;
  /** Fills `records` and sets `isLoaded`, once. Start-up reads only `recordCount`, so that Home never waits for the list. */
  loadRecords(): Promise<void>;
  /** Reads the state from the database again, after another service has changed the records. */
  reloadRecords(): Promise<void>;
  /** Null if the Session has no records. */
  getSessionDetail(sessionId: string): Promise<SessionDetail | null>;
  getPhotoUri(path: string): Promise<string>;
  /** Writes the fields that differ, each with an Edit. */
  editRecord(measurementId: string, texts: RecordTexts): Promise<void>;
  deleteRecords(measurementIds: readonly string[]): Promise<void>;
}
