import { fromByteArray } from 'base64-js';
import { encodeRecordsCsv, encodeSamplesCsv } from '../../documents/csv';
import { getRecordsCsvName, getReportBaseName, getSamplesCsvName } from '../../documents/fileNames';
import { renderReportHtml } from '../../documents/report';
import type { SessionDetail } from '../../domain/model';
import type { Dependencies } from '../../ports/Dependencies';
import { TEMPORARY_DIRECTORY } from '../../ports/FileStore';
import type { DestinationKind, OutgoingFile } from '../../ports/FileTransfer';
import { deleteFiles } from '../../storage/fileCleanup';
import { toStorageError } from '../../storage/storageErrors';
import type { RecordService } from '../records/RecordService';
import type { SettingsService } from '../settings/SettingsService';
import type { TaskService } from '../tasks/TaskService';
import { toDestinationError, toRenderError } from './exportErrors';
import type { ExportService } from './ExportService';
import { createRecordNotFoundError, findRecords } from './findRecords';

type ExportDependencies = Pick<Dependencies, 'createUuid' | 'fileStore' | 'fileTransfer' | 'reportRenderer'> & {
  settings: SettingsService;
  records: RecordService;
  tasks: TaskService;
};

type FileDescription = Omit<OutgoingFile, 'path'>;
/** Builds one document at the FileStore `path`. It calls `reportProgress` between slow steps. */
type DocumentWriter = (path: string, reportProgress: () => Promise<void>) => Promise<FileDescription>;

export function createExportService(dependencies: ExportDependencies): ExportService {
  const { createUuid, fileStore, fileTransfer, reportRenderer, settings, records, tasks } = dependencies;

  const getUnit = () => settings.store.getState().settings.unit;

  /** Each document is written, sent and deleted before the next one is built. */
  function exportDocuments(
    label: string,
    kind: DestinationKind,
    listWriters: () => Promise<DocumentWriter[]>,
  ): Promise<string[] | null> {
    return tasks.runTask(label, async (context) => {
      const destination = await fileTransfer
        .pickDestination(kind)
        .catch((error: unknown) => Promise.reject(toDestinationError(error)));
      if (!destination) return null;
      const writers = await listWriters();
      const fileNames: string[] = [];
      for (const [index, writeDocument] of writers.entries()) {
        const progress =
          writers.length === 1
            ? { label, fraction: null }
            : { label: `${label} ${index + 1} of ${writers.length}`, fraction: index / writers.length };
        const reportProgress = () => context.reportProgress(progress);
        const path = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
        try {
          await reportProgress();
          const description = await writeDocument(path, reportProgress);
          await reportProgress();
          await destination
            .sendFile({ path, ...description })
            .catch((error: unknown) => Promise.reject(toDestinationError(error)));
          fileNames.push(description.fileName);
        } catch (error) {
          throw toStorageError(error);
        } finally {
          await deleteFiles(fileStore, [path]);
        }
      }
      return fileNames;
    });
  }

  async function loadDetail(sessionId: string, measurementIds: readonly string[]): Promise<SessionDetail> {
    const detail = await records.getSessionDetail(sessionId);
    if (!detail) throw createRecordNotFoundError(measurementIds);
    return detail;
  }

  async function readPhotoSource(path: string): Promise<string | null> {
    const bytes = await fileStore.readFile(path).catch(() => null);
    return bytes?.length ? `data:image/jpeg;base64,${fromByteArray(bytes)}` : null;
  }

  async function writeReport(
    detail: SessionDetail,
    path: string,
    reportProgress: () => Promise<void>,
  ): Promise<FileDescription> {
    const photoSources: (string | null)[] = [];
    for (const photo of detail.photos) {
      photoSources.push(await readPhotoSource(photo.path));
      await reportProgress();
    }
    const { extension, mimeType } = await reportRenderer
      .renderReport(renderReportHtml(detail, { unit: getUnit(), photoSources }), path)
      .catch((error: unknown) => Promise.reject(toRenderError(error)));
    return { fileName: `${getReportBaseName(detail)}.${extension}`, mimeType };
  }

  async function writeCsv(path: string, fileName: string, bytes: Uint8Array): Promise<FileDescription> {
    await fileStore.writeFile(path, bytes);
    return { fileName, mimeType: 'text/csv' };
  }

  return {
    destinationKinds: fileTransfer.destinationKinds,
    exportReports: (measurementIds, kind) =>
      exportDocuments('Creating report', kind, async () => {
        const summaries = await findRecords(records, measurementIds);
        return [...new Set(summaries.map(({ session }) => session.id))].map(
          (sessionId) => async (path, reportProgress) =>
            writeReport(await loadDetail(sessionId, measurementIds), path, reportProgress),
        );
      }),
    exportRecordsCsv: (measurementIds, kind) =>
      exportDocuments('Exporting records', kind, async () => {
        const summaries = await findRecords(records, measurementIds);
        return [(path) => writeCsv(path, getRecordsCsvName(summaries), encodeRecordsCsv(summaries, getUnit()))];
      }),
    exportSamplesCsv: (measurementId, kind) =>
      exportDocuments('Exporting samples', kind, async () => {
        const [summary] = await findRecords(records, [measurementId]);
        const { measurements } = await loadDetail(summary.session.id, [measurementId]);
        const measurement = measurements.find(({ id }) => id === measurementId);
        if (!measurement) throw createRecordNotFoundError([measurementId]);
        return [(path) => writeCsv(path, getSamplesCsvName(summary), encodeSamplesCsv(measurement, getUnit()))];
      }),
  };
}
