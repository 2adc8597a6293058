import { encodeRecordsCsv } from '../../documents/csv';
import { formatDateRange, getReportBaseName } from '../../documents/fileNames';
import { renderReportHtml } from '../../documents/report';
import type { PressureUnit, RecordSummary } from '../../domain/model';
import { PHOTO_DIRECTORY } from '../../ports/FileStore';
import type { Destination, DestinationKind } from '../../ports/FileTransfer';
import type { SqlExecutor } from '../../ports/SqlExecutor';
import {
  CSV_ENTRY_NAME,
  getPhotoEntryName,
  INDEX_ENTRY_NAME,
  REPORT_ENTRY_PREFIX,
  type Manifest,
} from '../../storage/backup/archiveFormat';
import { writeArchive, type ArchiveWriter } from '../../storage/backup/archiveWriter';
import { readConfiguration, readSessionRevisions, sumContentBytes } from '../../storage/backup/backupRepository';
import { markRecordsBackedUp, readSessionDetail } from '../../storage/recordRepository';
import { toDestinationError } from '../export/exportErrors';
import { assertFreeSpace, type BackupTask } from './backupTask';
import { renderIndexPage, type IndexRow } from './indexPage';

/** An upper estimate for one record's fields, report, index row and CSV row. */
const DOCUMENT_BYTES_PER_RECORD = 50_000;

export type SentArchive = {
  destination: Destination;
  fileName: string;
  manifest: Manifest;
  records: readonly RecordSummary[];
  missingPhotoCount: number;
  /** The revision of each Session before any of it was read. */
  sessionRevisions: ReadonlyMap<string, number>;
};

/** Adds one Session at a time, so that only its samples and one photo are in memory. */
async function addRecords(
  { database, fileStore, createProgressCallback }: BackupTask,
  writer: ArchiveWriter,
  records: readonly RecordSummary[],
  unit: PressureUnit,
): Promise<{ rows: IndexRow[]; missingPhotoCount: number }> {
  const onProgress = createProgressCallback('Packing records and photos');
  const recordsById = new Map(records.map((record) => [record.measurement.id, record]));
  const sessionIds = [...new Set(records.map(({ session }) => session.id))];
  const filePaths = new Set(await fileStore.listFiles(PHOTO_DIRECTORY));
  const reportNameCounts = new Map<string, number>();
  const rows: IndexRow[] = [];
  let missingPhotoCount = 0;

  /** Records of two installations can share a number, and Windows and macOS compare names without case. */
  function chooseReportName(baseName: string): string {
    const nameCount = (reportNameCounts.get(baseName.toLowerCase()) ?? 0) + 1;
    reportNameCounts.set(baseName.toLowerCase(), nameCount);
    return `${REPORT_ENTRY_PREFIX}${baseName}${nameCount > 1 ? ` (${nameCount})` : ''}.html`;
  }

  for (const [index, sessionId] of sessionIds.entries()) {
    const reportProgress = () => onProgress(index / sessionIds.length);
    await reportProgress();
    const detail = await database.runRead((executor) => readSessionDetail(executor, sessionId));
    const measurements = detail?.measurements.filter(({ id }) => recordsById.has(id));
    if (!detail || !measurements?.length) continue;
    const photos = detail.photos.filter(({ path }) => filePaths.has(path));
    const edits = detail.edits.filter(({ measurementId }) => measurementId === null || recordsById.has(measurementId));
    missingPhotoCount += detail.photos.length - photos.length;
    await writer.addSession({ session: detail.session, measurements, photos, edits }, reportProgress);

    // A report always shows all of a test's saved points, so that it cannot omit a failed one.
    const photoSources = detail.photos.map((photo) =>
      photos.includes(photo) ? `../${getPhotoEntryName(photo.id)}` : null,
    );
    const reportName = chooseReportName(getReportBaseName(detail));
    await writer.addFile(reportName, new TextEncoder().encode(renderReportHtml(detail, { unit, photoSources })));
    for (const { id } of measurements) {
      // The summaries are in memory already, whereas `detail` would be retained until the end.
      const { session, measurement } = recordsById.get(id)!;
      rows.push({ session, measurement, reportName });
    }
  }
  return { rows, missingPhotoCount };
}

/** Writes `records` to the task's temporary file and sends it. Resolves to null if the user picks no destination. */
export async function sendArchive(
  task: BackupTask,
  {
    records,
    kind,
    fileNamePrefix,
  }: { records: readonly RecordSummary[]; kind: DestinationKind; fileNamePrefix: string },
): Promise<SentArchive | null> {
  const { archivePath: path, clock, database, fileStore, fileTransfer } = task;
  const rejectAsDestinationError = (error: unknown) => Promise.reject(toDestinationError(error));
  const measurementIds = records.map(({ measurement }) => measurement.id);
  const contentBytes = await database.runRead((executor) => sumContentBytes(executor, measurementIds));
  await assertFreeSpace(fileStore, contentBytes + records.length * DOCUMENT_BYTES_PER_RECORD);
  const destination = await fileTransfer.pickDestination(kind).catch(rejectAsDestinationError);
  if (!destination) return null;

  const createdAt = clock.getWallTimeMs();
  const sessionRevisions = await database.runRead(readSessionRevisions);
  const configuration = await database.runRead(readConfiguration);
  const { unit } = configuration.settings;
  const header = { path, backupId: task.createUuid(), createdAt, configuration };
  const { manifest, rows, missingPhotoCount } = await writeArchive(fileStore, header, async (writer) => {
    const content = await addRecords(task, writer, records, unit);
    const onProgress = task.createProgressCallback('Writing the record list');
    await onProgress(null);
    const indexPage = renderIndexPage(content.rows, { unit, createdAt, utcOffsetMinutes: clock.getUtcOffsetMinutes() });
    await writer.addFile(INDEX_ENTRY_NAME, new TextEncoder().encode(indexPage));
    await onProgress(null);
    await writer.addFile(CSV_ENTRY_NAME, encodeRecordsCsv(content.rows, unit));
    return content;
  });

  const fileName = `${fileNamePrefix}_${formatDateRange(rows)}.zip`;
  await task.createProgressCallback('Saving the file')(null);
  await destination.sendFile({ path, fileName, mimeType: 'application/zip' }).catch(rejectAsDestinationError);
  return { destination, fileName, manifest, records: rows, missingPhotoCount, sessionRevisions };
}

/** Marks the records that have not changed since `archive` was begun as backed up, and returns their ids. */
export async function markArchivedRecords(transaction: SqlExecutor, archive: SentArchive): Promise<string[]> {
  const revisions = await readSessionRevisions(transaction);
  const measurementIds = archive.records
    .filter(({ session }) => revisions.get(session.id) === archive.sessionRevisions.get(session.id))
    .map(({ measurement }) => measurement.id);
  await markRecordsBackedUp(transaction, measurementIds);
  return measurementIds;
}
