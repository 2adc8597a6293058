import { assertRecordCapacity } from '../domain/capacity';
import { MAX_PHOTO_COUNT } from '../domain/limits';
import type {
  Edit,
  Measurement,
  MeasurementWithSamples,
  Photo,
  RecordSummary,
  Sample,
  Session,
  SessionDetail,
} from '../domain/model';
import type { SqlExecutor } from '../ports/SqlExecutor';
import { reserveRecordNumbers } from './recordNumbers';
import {
  EDIT_COLUMNS,
  fromSessionRow,
  MEASUREMENT_COLUMNS,
  PHOTO_COLUMNS,
  SESSION_COLUMNS,
  toSessionRow,
  type SessionRow,
} from './recordRows';
import { IN_JSON_ARRAY, insertRows, selectNumber, selectRows } from './sql';

const SELECT_MEASUREMENTS = `SELECT ${MEASUREMENT_COLUMNS.join()} FROM measurements`;

export function countRecords(executor: SqlExecutor): Promise<number> {
  return selectNumber(executor, 'SELECT COUNT(*) FROM measurements');
}

/** Returns all records, unordered. The records of one Session share its object. */
export async function readRecordSummaries(executor: SqlExecutor): Promise<RecordSummary[]> {
  const sessionRows = await selectRows<SessionRow>(executor, 'SELECT * FROM sessions');
  const sessionsById = new Map(sessionRows.map((row) => [row.id, fromSessionRow(row)]));
  const measurements = await selectRows<Measurement>(executor, SELECT_MEASUREMENTS);
  return measurements.map((measurement) => ({ session: sessionsById.get(measurement.sessionId)!, measurement }));
}

async function readSession(executor: SqlExecutor, sessionId: string): Promise<Session | null> {
  const [row] = await selectRows<SessionRow>(executor, 'SELECT * FROM sessions WHERE id = ?', [sessionId]);
  return row ? fromSessionRow(row) : null;
}

export async function readRecordSummary(executor: SqlExecutor, measurementId: string): Promise<RecordSummary | null> {
  const [measurement] = await selectRows<Measurement>(executor, `${SELECT_MEASUREMENTS} WHERE id = ?`, [measurementId]);
  const session = measurement && (await readSession(executor, measurement.sessionId));
  return measurement && session ? { session, measurement } : null;
}

/** Maps each existing id in `measurementIds` to the id of its Session. */
export async function readSessionIds(
  executor: SqlExecutor,
  measurementIds: readonly string[],
): Promise<Map<string, string>> {
  const sql = `SELECT id, sessionId FROM measurements WHERE id ${IN_JSON_ARRAY}`;
  const rows = await selectRows<{ id: string; sessionId: string }>(executor, sql, [JSON.stringify(measurementIds)]);
  return new Map(rows.map((row) => [row.id, row.sessionId]));
}

export async function readSessionDetail(executor: SqlExecutor, sessionId: string): Promise<SessionDetail | null> {
  const session = await readSession(executor, sessionId);
  if (!session) return null;
  const measurementRows = await selectRows<Measurement & { json: string }>(
    executor,
    `SELECT ${MEASUREMENT_COLUMNS.join()}, json FROM measurements JOIN samples ON measurementId = id
     WHERE sessionId = ? ORDER BY slot`,
    [sessionId],
  );
  return {
    session,
    measurements: measurementRows.map(({ json, ...fields }) => ({ ...fields, samples: JSON.parse(json) as Sample[] })),
    photos: await readSessionPhotos(executor, sessionId),
    edits: await readSessionEdits(executor, sessionId),
  };
}

export function readSessionPhotos(executor: SqlExecutor, sessionId: string): Promise<Photo[]> {
  return selectRows(executor, 'SELECT * FROM photos WHERE sessionId = ? ORDER BY rowid', [sessionId]);
}

export function readSessionEdits(executor: SqlExecutor, sessionId: string): Promise<Edit[]> {
  return selectRows(executor, 'SELECT * FROM edits WHERE sessionId = ? ORDER BY editedAt, rowid', [sessionId]);
}

export async function readPhotoPaths(executor: SqlExecutor): Promise<string[]> {
  return (await selectRows<{ path: string }>(executor, 'SELECT path FROM photos')).map((row) => row.path);
}

/** Inserts a new Session with all its parts. Rejects with code `storageFull` past the record cap. */
export async function insertSessionDetail(transaction: SqlExecutor, detail: SessionDetail): Promise<void> {
  await insertRows(transaction, 'sessions', SESSION_COLUMNS, [toSessionRow(detail.session)]);
  await insertMeasurements(transaction, detail.measurements);
  await insertPhotos(transaction, detail.photos);
  await insertEdits(transaction, detail.edits);
}

/** The only function that adds records, so the cap holds on every path. Rejects with code `storageFull`. */
export async function insertMeasurements(
  transaction: SqlExecutor,
  measurements: readonly MeasurementWithSamples[],
): Promise<void> {
  assertRecordCapacity(await countRecords(transaction), measurements.length);
  const recordNumbers = measurements.map((measurement) => measurement.recordNumber);
  const sampleRows = measurements.map(({ id, samples }) => ({ measurementId: id, json: JSON.stringify(samples) }));
  await reserveRecordNumbers(transaction, recordNumbers);
  await insertRows(transaction, 'measurements', MEASUREMENT_COLUMNS, measurements);
  await insertRows(transaction, 'samples', ['measurementId', 'json'], sampleRows);
}

export function insertPhotos(transaction: SqlExecutor, photos: readonly Photo[]): Promise<void> {
  return insertRows(transaction, 'photos', PHOTO_COLUMNS, photos);
}

/** Adds `photo` to its saved Session. Returns false if that Session does not exist or has no room for a photo. */
export async function attachPhoto(transaction: SqlExecutor, photo: Photo): Promise<boolean> {
  if (!(await readSession(transaction, photo.sessionId))) return false;
  if ((await readSessionPhotos(transaction, photo.sessionId)).length >= MAX_PHOTO_COUNT) return false;
  await insertPhotos(transaction, [photo]);
  await clearBackupMarkers(transaction, photo.sessionId);
  return true;
}

/** Adds to the history only; `updateSessionTexts` and `updateMeasurementTexts` change the values. */
export function insertEdits(transaction: SqlExecutor, edits: readonly Edit[]): Promise<void> {
  return insertRows(transaction, 'edits', EDIT_COLUMNS, edits);
}

/** Also clears the backup marker of all the Session's records. */
export async function updateSessionTexts(
  transaction: SqlExecutor,
  { id, site, meterNumber, notes }: Pick<Session, 'id' | 'site' | 'meterNumber' | 'notes'>,
): Promise<void> {
  const sql = 'UPDATE sessions SET site = ?, meterNumber = ?, notes = ? WHERE id = ?';
  await transaction.executeSql(sql, [site, meterNumber, notes, id]);
  await clearBackupMarkers(transaction, id);
}

/** Also clears the record's backup marker. */
export async function updateMeasurementTexts(
  transaction: SqlExecutor,
  { id, label, meterNumber }: Pick<Measurement, 'id' | 'label' | 'meterNumber'>,
): Promise<void> {
  const sql = 'UPDATE measurements SET label = ?, meterNumber = ?, isBackedUp = 0 WHERE id = ?';
  await transaction.executeSql(sql, [label, meterNumber, id]);
}

/** Also deletes each Session left without records. Returns the paths of its photos, to delete after the commit. */
export async function deleteMeasurements(
  transaction: SqlExecutor,
  measurementIds: readonly string[],
): Promise<string[]> {
  const withoutRecords = 'NOT IN (SELECT sessionId FROM measurements)';
  await transaction.executeSql(`DELETE FROM measurements WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(measurementIds)]);
  const rows = await selectRows<{ path: string }>(
    transaction,
    `SELECT path FROM photos WHERE sessionId ${withoutRecords}`,
  );
  await transaction.executeSql(`DELETE FROM sessions WHERE id ${withoutRecords}`);
  return rows.map((row) => row.path);
}

export async function markRecordsBackedUp(executor: SqlExecutor, measurementIds: readonly string[]): Promise<void> {
  const sql = `UPDATE measurements SET isBackedUp = 1 WHERE id ${IN_JSON_ARRAY}`;
  await executor.executeSql(sql, [JSON.stringify(measurementIds)]);
}

async function clearBackupMarkers(executor: SqlExecutor, sessionId: string): Promise<void> {
  await executor.executeSql('UPDATE measurements SET isBackedUp = 0 WHERE sessionId = ?', [sessionId]);
}

export function countRecordsWithoutBackup(executor: SqlExecutor, measurementIds: readonly string[]): Promise<number> {
  const sql = `SELECT COUNT(*) FROM measurements WHERE NOT isBackedUp AND id ${IN_JSON_ARRAY}`;
  return selectNumber(executor, sql, [JSON.stringify(measurementIds)]);
}
