/** The merge rules of a restore. Pure functions: `local` is on the tablet and `incoming` is in the backup. */
import { DEFAULT_FULL_SCALE_PA } from '../../domain/limits';
import type { Edit, EditableField, Gauge, Measurement, Preset, Session } from '../../domain/model';
import type { ArchivedGauge } from './archiveFormat';

type SessionVersion = { session: Session; measurements: readonly Measurement[]; edits: readonly Edit[] };

type SessionMerge<Incoming extends Measurement> = {
  /** The local Session with the merged texts. */
  session: Session;
  /** The local Measurements that gain an Edit, with the merged texts. */
  updatedMeasurements: Measurement[];
  addedMeasurements: Incoming[];
  addedEdits: Edit[];
  /** The records that the backup holds exactly as they are after the merge. */
  backedUpMeasurementIds: string[];
};

function excludeById<Item extends { id: string }>(items: readonly Item[], excluded: readonly { id: string }[]): Item[] {
  const excludedIds = new Set(excluded.map(({ id }) => id));
  return items.filter(({ id }) => !excludedIds.has(id));
}

/** An Edit of the Session shows on each of its records. */
const hasRecordEdit = (edits: readonly Edit[], measurementId: string) =>
  edits.some((edit) => edit.measurementId === null || edit.measurementId === measurementId);

const getLatestEditTime = (edits: readonly Edit[], measurementId: string | null, field: EditableField) =>
  edits
    .filter((edit) => edit.measurementId === measurementId && edit.field === field)
    .reduce((latestTime, edit) => Math.max(latestTime, edit.editedAt), -Infinity);

/**
 * Merges two versions of one Session. Measured values stay local. Only the Edits that the other side lacks compete
 * for a text field, so the wall clock decides only where both sides edited it; a tie keeps the local text.
 */
export function mergeSession<Incoming extends Measurement>(
  local: SessionVersion,
  incoming: Omit<SessionVersion, 'measurements'> & { measurements: readonly Incoming[] },
): SessionMerge<Incoming> {
  const addedEdits = excludeById(incoming.edits, local.edits);
  const localOnlyEdits = excludeById(local.edits, incoming.edits);

  function mergeTexts<Entity, Field extends EditableField & keyof Entity>(
    localEntity: Entity,
    incomingEntity: Entity,
    measurementId: string | null,
    fields: Field[],
  ): Entity {
    const merged = { ...localEntity };
    for (const field of fields) {
      const isIncomingLater =
        getLatestEditTime(addedEdits, measurementId, field) > getLatestEditTime(localOnlyEdits, measurementId, field);
      if (isIncomingLater) merged[field] = incomingEntity[field];
    }
    return merged;
  }

  return {
    session: mergeTexts(local.session, incoming.session, null, ['site', 'meterNumber', 'notes']),
    updatedMeasurements: local.measurements
      .filter(({ id }) => hasRecordEdit(addedEdits, id))
      .map((measurement) => {
        const counterpart = incoming.measurements.find(({ id }) => id === measurement.id) ?? measurement;
        return mergeTexts(measurement, counterpart, measurement.id, ['label', 'meterNumber']);
      }),
    addedMeasurements: excludeById(incoming.measurements, local.measurements),
    addedEdits,
    backedUpMeasurementIds: incoming.measurements
      .map(({ id }) => id)
      .filter((id) => !hasRecordEdit(localOnlyEdits, id)),
  };
}

/** Appends each incoming preset whose id and name are both unused. */
export function mergePresets(localPresets: readonly Preset[], incomingPresets: readonly Preset[]): Preset[] {
  const localNames = new Set(localPresets.map(({ name }) => name.toLowerCase()));
  const addedPresets = excludeById(incomingPresets, localPresets).filter(
    ({ name }) => !localNames.has(name.toLowerCase()),
  );
  return [...localPresets, ...addedPresets];
}

/** Returns the gauges to write: unknown ones without a slot, and known ones with their unset details filled in. */
export function mergeGauges(localGauges: readonly Gauge[], incomingGauges: readonly ArchivedGauge[]): Gauge[] {
  const addedGauges = excludeById(incomingGauges, localGauges).map((gauge) => ({
    ...gauge,
    slot: null,
    lastSeenAt: null,
    batteryPercent: null,
  }));
  const updatedGauges = localGauges.flatMap((local) => {
    const counterparts = incomingGauges.filter((incoming) => isSameGauge(local, incoming));
    return counterparts.length > 0 ? [counterparts.reduce(fillGaugeDetails, local)] : [];
  });
  return [...addedGauges, ...updatedGauges];
}

/** iOS gives a peripheral a different id on each tablet, so a reported serial identifies a gauge too. */
function isSameGauge(local: Gauge, incoming: ArchivedGauge): boolean {
  const hasSameSerial = local.isSerialReported && incoming.isSerialReported && local.serial === incoming.serial;
  return local.id === incoming.id || (hasSameSerial && local.modelName === incoming.modelName);
}

function fillGaugeDetails(local: Gauge, incoming: ArchivedGauge): Gauge {
  return {
    ...local,
    labelSerial: local.labelSerial ?? incoming.labelSerial,
    fullScalePa: local.fullScalePa === DEFAULT_FULL_SCALE_PA ? incoming.fullScalePa : local.fullScalePa,
    calibrationDueDate: local.calibrationDueDate ?? incoming.calibrationDueDate,
  };
}
