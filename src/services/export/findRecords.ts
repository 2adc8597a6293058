import { AppError } from '../../domain/AppError';
import type { RecordSummary } from '../../domain/model';
import type { RecordService } from '../records/RecordService';

export function createRecordNotFoundError(measurementIds: readonly string[]): AppError {
  return new AppError({
    code: 'recordNotFound',
    message: `no record matches measurementIds=[${measurementIds.join(', ')}]`,
    userMessage: 'The chosen records are no longer on this tablet. Choose others in Records.',
  });
}

/** Returns the summaries in the order given, without unknown ids, and rejects if none is left. It reads no samples. */
export async function findRecords(
  records: RecordService,
  measurementIds: readonly string[],
): Promise<[RecordSummary, ...RecordSummary[]]> {
  await records.loadRecords();
  const summariesById = new Map(records.store.getState().records.map((record) => [record.measurement.id, record]));
  const [firstSummary, ...otherSummaries] = [...new Set(measurementIds)].flatMap((id) => summariesById.get(id) ?? []);
  if (!firstSummary) throw createRecordNotFoundError(measurementIds);
  return [firstSummary, ...otherSummaries];
}
