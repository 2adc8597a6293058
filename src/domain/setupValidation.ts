import { getGaugeSerial, isCalibrationOverdue } from './gauge';
import { parseAllowedDrop, parseHoldMinutes, parseTarget, parseText, type ParseResult } from './input';
import { DEFAULT_FULL_SCALE_PA, LOW_BATTERY_PERCENT } from './limits';
import type { Gauge, IsoDate, Point, PressureUnit, TestParameters } from './model';
import type { PointDraft, SetupDraft } from './setupDraft';
import { formatTypedPressure } from './units';

/** An allowed drop of fewer resolution steps cannot be told from the gauge's own flicker. */
const MIN_DROP_RESOLUTION_STEPS = 3;

type FieldErrors<Field extends string> = Partial<Record<Field, string>>;
type SelectedSlot = { slot: number; gauge: Gauge; pointDraft: PointDraft };

export type SetupValidation = {
  errors: FieldErrors<'site' | 'meterNumber' | 'target' | 'holdMinutes' | 'allowedDrop' | 'points'>;
  /** By slot. Only a selected slot with an invalid field has an entry. */
  pointErrors: Record<number, FieldErrors<'label' | 'meterNumber'>>;
  /** Advice that does not block Start. */
  warnings: string[];
  /** Set once the three test parameters are valid, whatever the other fields hold. */
  parameters: TestParameters | null;
  /** Set once everything is valid. */
  setup:
    (TestParameters & { site: string; meterNumber: string | null; presetName: string | null; points: Point[] }) | null;
};

/** Returns the parsed value, or null after storing the message in `errors[field]`. */
function readField<Field extends string, Value>(
  errors: FieldErrors<Field>,
  field: Field,
  result: ParseResult<Value>,
): Value | null {
  if (result.ok) return result.value;
  errors[field] = result.userMessage;
  return null;
}

function getParameterWarnings(parameters: TestParameters, selectedSlots: SelectedSlot[], unit: PressureUnit): string[] {
  const warnings: string[] = [];
  const minDropPa = MIN_DROP_RESOLUTION_STEPS * Math.max(0, ...selectedSlots.map(({ gauge }) => gauge.resolutionPa));
  if (parameters.allowedDropPa < minDropPa) {
    const minDrop = `${formatTypedPressure(minDropPa, unit)} ${unit}`;
    warnings.push(`An allowed drop below ${minDrop} is too fine for the gauge: a tight pipe may fail`);
  }
  if (parameters.allowedDropPa * 10 >= parameters.targetPa * 9) {
    warnings.push('The allowed drop is 90% of the target or more: a leaking pipe may pass');
  }
  return warnings;
}

function getGaugeWarnings({ slot, gauge }: SelectedSlot, today: IsoDate): string[] {
  const warnings: string[] = [];
  const gaugeName = `Slot ${slot} (${getGaugeSerial(gauge)})`;
  if (gauge.batteryPercent !== null && gauge.batteryPercent <= LOW_BATTERY_PERCENT) {
    warnings.push(`${gaugeName}: low battery, ${gauge.batteryPercent}% left`);
  }
  if (isCalibrationOverdue(gauge.calibrationDueDate, today)) {
    warnings.push(`${gaugeName}: calibration overdue, was due ${gauge.calibrationDueDate}`);
  }
  return warnings;
}

export function validateSetup(draft: SetupDraft, connectedGauges: readonly Gauge[], today: IsoDate): SetupValidation {
  const errors: SetupValidation['errors'] = {};
  const pointErrors: SetupValidation['pointErrors'] = {};

  const selectedSlots = draft.points.flatMap((pointDraft, slotIndex): SelectedSlot[] => {
    const slot = slotIndex + 1;
    const gauge = connectedGauges.find((candidate) => candidate.slot === slot);
    return gauge && pointDraft.isSelected ? [{ slot, gauge, pointDraft }] : [];
  });
  let fullScalePa = DEFAULT_FULL_SCALE_PA;
  if (selectedSlots.length > 0) fullScalePa = Math.min(...selectedSlots.map(({ gauge }) => gauge.fullScalePa));
  else if (connectedGauges.length > 0) errors.points = 'Select at least one gauge';
  else errors.points = 'No gauge is connected. Connect one in Devices';

  const points = selectedSlots.map(({ slot, gauge, pointDraft }): Point => {
    const slotErrors: FieldErrors<'label' | 'meterNumber'> = {};
    const label = readField(slotErrors, 'label', parseText('label', pointDraft.label)) || null;
    const meterNumber = readField(slotErrors, 'meterNumber', parseText('meterNumber', pointDraft.meterNumber)) || null;
    if (Object.keys(slotErrors).length > 0) pointErrors[slot] = slotErrors;
    const { id: gaugeId, resolutionPa, calibrationDueDate } = gauge;
    return { slot, gaugeId, gaugeSerial: getGaugeSerial(gauge), resolutionPa, calibrationDueDate, label, meterNumber };
  });

  const site = readField(errors, 'site', parseText('site', draft.site));
  const meterNumber = readField(errors, 'meterNumber', parseText('meterNumber', draft.meterNumber)) || null;
  const targetPa = readField(errors, 'target', parseTarget(draft.target, draft.unit, fullScalePa));
  const holdMinutes = readField(errors, 'holdMinutes', parseHoldMinutes(draft.holdMinutes));
  const allowedDropPa = readField(errors, 'allowedDrop', parseAllowedDrop(draft.allowedDrop, draft.unit));

  const parameters =
    targetPa !== null && holdMinutes !== null && allowedDropPa !== null
      ? { targetPa, holdMinutes, allowedDropPa }
      : null;
  const hasErrors = Object.keys(errors).length > 0 || Object.keys(pointErrors).length > 0;
  return {
    errors,
    pointErrors,
    warnings: [
      ...(parameters ? getParameterWarnings(parameters, selectedSlots, draft.unit) : []),
      ...selectedSlots.flatMap((selectedSlot) => getGaugeWarnings(selectedSlot, today)),
    ],
    parameters,
    setup:
      parameters && site && !hasErrors
        ? { ...parameters, site, meterNumber, presetName: draft.presetName, points }
        : null,
  };
}

/** Rewrites the draft's pressures in `unit` without changing their values. Invalid text is kept, and stays invalid. */
export function convertDraftUnit(draft: SetupDraft, unit: PressureUnit): SetupDraft {
  if (draft.unit === unit) return draft;
  const convertText = (text: string) => {
    // The allowed drop has the widest range, so its parser also converts a target that is out of range.
    const result = parseAllowedDrop(text, draft.unit);
    if (result.ok) return formatTypedPressure(result.value, unit);
    return parseAllowedDrop(text, unit).ok ? `${text.trim()} ${draft.unit}` : text;
  };
  return { ...draft, unit, target: convertText(draft.target), allowedDrop: convertText(draft.allowedDrop) };
}
