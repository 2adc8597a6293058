import type { MeasurementOutcome, PressureUnit } from '../domain/model';
import { formatTypedPressure, getDecimalCount, PASCALS_PER_UNIT } from '../domain/units';

/** Every unit shows at least this step, so that none loses resolution against kPa with one decimal. */
const DISPLAY_STEP_PA = 100;
const MISSING_VALUE = '-';

/** Rounds half away from zero. Scaling the integer first keeps ties exact, so that the metric units all round alike. */
function roundPressure(pressurePa: number, unit: PressureUnit, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return (Math.sign(pressurePa) * Math.round((Math.abs(pressurePa) * scale) / PASCALS_PER_UNIT[unit])) / scale;
}

function formatValue(pressurePa: number | null, unit: PressureUnit, decimalCount: number, suffix: string): string {
  if (pressurePa === null) return MISSING_VALUE;
  return roundPressure(pressurePa, unit, decimalCount).toFixed(decimalCount) + suffix;
}

/** A measured pressure without its unit: "497.0". */
export function formatPressureValue(pressurePa: number | null, unit: PressureUnit): string {
  return formatValue(pressurePa, unit, getDecimalCount(DISPLAY_STEP_PA, unit), '');
}

/** A measured pressure: "497.0 kPa". */
export function formatPressure(pressurePa: number | null, unit: PressureUnit): string {
  return formatValue(pressurePa, unit, getDecimalCount(DISPLAY_STEP_PA, unit), ` ${unit}`);
}

/** A pressure that the user typed: "2.5 kPa". */
export function formatParameter(pressurePa: number, unit: PressureUnit): string {
  return `${formatTypedPressure(pressurePa, unit)} ${unit}`;
}

type OutcomePressures = Pick<MeasurementOutcome, 'startPa' | 'endPa' | 'dropPa'>;

/**
 * The fewest decimals at which the rounded drop lies on the same side of the displayed limit as the exact drop, and
 * equals the rounded start minus the rounded end, which a reader may calculate.
 */
function getOutcomeDecimalCount(pressures: OutcomePressures, allowedDropPa: number, unit: PressureUnit): number {
  const { startPa, endPa, dropPa } = pressures;
  let decimalCount = getDecimalCount(DISPLAY_STEP_PA, unit);
  if (startPa === null || endPa === null || dropPa === null) return decimalCount;

  const maxDecimalCount = getDecimalCount(1, unit);
  const displayedLimit = Number(formatTypedPressure(allowedDropPa, unit));
  const matchesVerdict = (drop: number) => (dropPa > allowedDropPa ? drop > displayedLimit : drop <= displayedLimit);
  for (; decimalCount < maxDecimalCount; decimalCount++) {
    const difference = roundPressure(startPa, unit, decimalCount) - roundPressure(endPa, unit, decimalCount);
    const drop = roundPressure(dropPa, unit, decimalCount);
    if (matchesVerdict(drop) && drop === Number(difference.toFixed(decimalCount))) break;
  }
  return decimalCount;
}

/** All three have the same decimals: as many as it takes for the figures to agree with each other and the verdict. */
export function formatOutcomePressures(
  pressures: OutcomePressures,
  allowedDropPa: number,
  unit: PressureUnit,
): { start: string; end: string; drop: string } {
  const { startPa, endPa, dropPa } = pressures;
  const decimalCount = getOutcomeDecimalCount(pressures, allowedDropPa, unit);
  const formatField = (pressurePa: number | null) => formatValue(pressurePa, unit, decimalCount, ` ${unit}`);
  return { start: formatField(startPa), end: formatField(endPa), drop: formatField(dropPa) };
}

/** 0.006 gives "0.6%". */
export function formatShare(share: number): string {
  return `${(Math.round(share * 1000) / 10).toFixed(1)}%`;
}
