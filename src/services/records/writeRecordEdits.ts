import { AppError } from '../../domain/AppError';
import type { Edit, EditableField, RecordSummary } from '../../domain/model';
import type { Dependencies } from '../../ports/Dependencies';
import type { SqlExecutor } from '../../ports/SqlExecutor';
import {
  insertEdits,
  readRecordSummary,
  readSessionEdits,
  updateMeasurementTexts,
  updateSessionTexts,
} from '../../storage/recordRepository';
import { requireText } from '../../domain/input';
import type { RecordTexts } from './RecordService';

type Change = Pick<Edit, 'measurementId' | 'field' | 'oldValue' | 'newValue'>;

/** Returns `entity` with the typed texts normalized, and the fields in which it then differs. */
function applyTexts<Field extends EditableField, Entity extends Record<Field, string | null>>(
  entity: Entity,
  measurementId: string | null,
  typedTexts: Record<Field, string>,
): [Entity, Change[]] {
  let editedEntity = entity;
  const changes: Change[] = [];
  for (const field of Object.keys(typedTexts) as Field[]) {
    const oldValue = entity[field] ?? '';
    const newValue = typedTexts[field] === oldValue ? oldValue : requireText(field, typedTexts[field]);
    if (newValue === oldValue) continue;
    changes.push({ measurementId, field, oldValue, newValue });
    editedEntity = { ...editedEntity, [field]: newValue === '' && field !== 'notes' ? null : newValue };
  }
  return [editedEntity, changes];
}

/** Writes the fields of `texts` that differ from the stored record, each with an Edit, and returns the new record. */
export async function writeRecordEdits(
  transaction: SqlExecutor,
  { clock, createUuid }: Pick<Dependencies, 'clock' | 'createUuid'>,
  measurementId: string,
  { site, meterNumber, notes, label, pointMeterNumber }: RecordTexts,
): Promise<RecordSummary> {
  const record = await readRecordSummary(transaction, measurementId);
  if (!record) {
    const message = `measurementId=${measurementId} does not exist`;
    throw new AppError({ code: 'recordNotFound', message, userMessage: 'This record has been deleted.' });
  }
  const [session, sessionChanges] = applyTexts(record.session, null, { site, meterNumber, notes });
  const pointTexts = { label, meterNumber: pointMeterNumber };
  const [measurement, pointChanges] = applyTexts(record.measurement, measurementId, pointTexts);
  if (sessionChanges.length > 0) await updateSessionTexts(transaction, session);
  if (pointChanges.length > 0) await updateMeasurementTexts(transaction, measurement);

  // The history and the restore merge both order by `editedAt`, so it must increase even if the wall clock goes back.
  const lastEditedAt = (await readSessionEdits(transaction, session.id)).at(-1)?.editedAt ?? -Infinity;
  const editedAt = Math.max(Math.round(clock.getWallTimeMs()), lastEditedAt + 1);
  const sharedFields = { sessionId: session.id, editedAt, utcOffsetMinutes: clock.getUtcOffsetMinutes() };
  const edits = [...sessionChanges, ...pointChanges].map((change) => ({
    ...change,
    ...sharedFields,
    id: createUuid(),
  }));
  await insertEdits(transaction, edits);
  return { session, measurement };
}
