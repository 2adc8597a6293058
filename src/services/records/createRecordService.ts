import { createStore } from 'zustand/vanilla';
import type { RecordSummary } from '../../domain/model';
import { indexRecord, type IndexedRecord } from '../../domain/recordQuery';
import type { Dependencies } from '../../ports/Dependencies';
import type { Database } from '../../storage/database';
import { deleteFiles } from '../../storage/fileCleanup';
import {
  countRecords,
  deleteMeasurements,
  readRecordSummaries,
  readSessionDetail,
} from '../../storage/recordRepository';
import type { RecordService, RecordsState } from './RecordService';
import { writeRecordEdits } from './writeRecordEdits';

type RecordDependencies = Pick<Dependencies, 'clock' | 'createUuid' | 'fileStore'> & { database: Database };

/** What the session service calls in addition to the screens' methods. */
export interface InternalRecordService extends RecordService {
  /** Adds records that have just been committed to the store. */
  publishSavedRecords(summaries: readonly RecordSummary[]): void;
}

function sortNewestFirst(records: IndexedRecord[]): IndexedRecord[] {
  return records.sort(
    (left, right) => right.session.startedAt - left.session.startedAt || left.measurement.slot - right.measurement.slot,
  );
}

export async function createRecordService(dependencies: RecordDependencies): Promise<InternalRecordService> {
  const { database, fileStore } = dependencies;
  const initialRecordCount = await database.runRead(countRecords);
  const store = createStore<RecordsState>(() => ({ recordCount: initialRecordCount, isLoaded: false, records: [] }));

  function publishAllRecords(summaries: readonly RecordSummary[]): void {
    const records = sortNewestFirst(summaries.map((summary) => indexRecord(summary)));
    store.setState({ recordCount: records.length, isLoaded: true, records });
  }

  return {
    store,

    loadRecords: () =>
      database.runRead(async (executor) => {
        if (!store.getState().isLoaded) publishAllRecords(await readRecordSummaries(executor));
      }),

    reloadRecords: async () => publishAllRecords(await database.runRead(readRecordSummaries)),

    publishSavedRecords(summaries) {
      store.setState(({ recordCount, isLoaded, records }) => ({
        recordCount: recordCount + summaries.length,
        records: isLoaded ? sortNewestFirst([...summaries.map((summary) => indexRecord(summary)), ...records]) : [],
      }));
    },

    getSessionDetail: (sessionId) => database.runRead((executor) => readSessionDetail(executor, sessionId)),

    getPhotoUri: (path) => fileStore.getDisplayUri(path),

    async editRecord(measurementId, texts) {
      const editedRecord = await database.runTransaction((transaction) =>
        writeRecordEdits(transaction, dependencies, measurementId, texts),
      );
      const { session } = editedRecord;
      const records = store.getState().records.map((record) => {
        if (record.session.id !== session.id) return record;
        const { measurement } = record.measurement.id === measurementId ? editedRecord : record;
        return indexRecord({ session, measurement });
      });
      store.setState({ records });
    },

    async deleteRecords(measurementIds) {
      const { photoPaths, recordCount } = await database.runTransaction(async (transaction) => ({
        photoPaths: await deleteMeasurements(transaction, measurementIds),
        recordCount: await countRecords(transaction),
      }));
      const deletedIds = new Set(measurementIds);
      const records = store.getState().records.filter((record) => !deletedIds.has(record.measurement.id));
      store.setState({ recordCount, records });
      await deleteFiles(fileStore, photoPaths);
    },
  };
}
