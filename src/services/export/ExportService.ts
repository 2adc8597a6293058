import type { DestinationKind } from '../../ports/FileTransfer';

/** Each export runs as a task and resolves to the names of the files sent, or to null if the user cancels. */
export interface ExportService {
  readonly destinationKinds: readonly DestinationKind[];
  /** One document per Session, always with all of that Session's saved points. */
  exportReports(measurementIds: readonly string[], kind: DestinationKind): Promise<string[] | null>;
  exportRecordsCsv(measurementIds: readonly string[], kind: DestinationKind): Promise<string[] | null>;
  exportSamplesCsv(measurementId: string, kind: DestinationKind): Promise<string[] | null>;
}
