import { SLOTS } from '../../domain/limits';
import type { Point, PressureUnit, Session, Settings, TestParameters } from '../../domain/model';
import type { SetupDraft } from '../../domain/setupDraft';
import { formatTypedPressure } from '../../domain/units';

const INITIAL_TARGET_PA = 500_000;

export function formatParameterFields(
  { targetPa, holdMinutes, allowedDropPa }: TestParameters,
  unit: PressureUnit,
): Pick<SetupDraft, 'unit' | 'target' | 'holdMinutes' | 'allowedDrop'> {
  return {
    unit,
    target: formatTypedPressure(targetPa, unit),
    holdMinutes: String(holdMinutes),
    allowedDrop: formatTypedPressure(allowedDropPa, unit),
  };
}

/** `lastDraft` must be in the unit of `settings`. */
export function buildNewDraft(settings: Settings, lastDraft: SetupDraft | null): SetupDraft {
  const { defaultHoldMinutes: holdMinutes, defaultAllowedDropPa: allowedDropPa, unit } = settings;
  const fields = formatParameterFields({ targetPa: INITIAL_TARGET_PA, holdMinutes, allowedDropPa }, unit);
  return {
    ...fields,
    target: lastDraft?.target ?? fields.target,
    site: '',
    meterNumber: '',
    presetName: null,
    points: SLOTS.map(() => ({ isSelected: true, label: '', meterNumber: '' })),
  };
}

export function buildRepeatedDraft(lastDraft: SetupDraft): SetupDraft {
  const points = lastDraft.points.map(({ isSelected }) => ({ isSelected, label: '', meterNumber: '' }));
  return { ...lastDraft, meterNumber: '', points };
}

export function buildRetestDraft(session: Session, points: readonly Point[], unit: PressureUnit): SetupDraft {
  return {
    ...formatParameterFields(session, unit),
    site: session.site,
    meterNumber: session.meterNumber ?? '',
    presetName: session.presetName,
    points: SLOTS.map((slot) => {
      const point = points.find((candidate) => candidate.slot === slot);
      return { isSelected: point !== undefined, label: point?.label ?? '', meterNumber: point?.meterNumber ?? '' };
    }),
  };
}
