import type { PressureUnit } from './model';
import { isAmbiguousDecimal } from './parsing/decimal';

/** The highest pressure that can be typed: 700 bar, about 10,000 psi. */
export const MAX_PRESSURE_PA = 70_000_000;

export const PASCALS_PER_UNIT: Record<PressureUnit, number> = {
  kPa: 1_000,
  MPa: 1_000_000,
  bar: 100_000,
  mbar: 100,
  psi: 6_894.757293168362,
};

/** The fewest decimals at which `unit` resolves a step of `stepPa`. */
export function getDecimalCount(stepPa: number, unit: PressureUnit): number {
  let decimalCount = 0;
  while (stepPa * 10 ** decimalCount < PASCALS_PER_UNIT[unit]) decimalCount++;
  return decimalCount;
}

export function convertToPascals(value: number, unit: PressureUnit): number {
  return Math.round(value * PASCALS_PER_UNIT[unit]);
}

export function convertFromPascals(pressurePa: number, unit: PressureUnit): number {
  return pressurePa / PASCALS_PER_UNIT[unit];
}

/** The shortest decimal that parses back to `pressurePa`. One that resembles a thousands group gets a trailing zero. */
export function formatTypedPressure(pressurePa: number, unit: PressureUnit): string {
  const value = convertFromPascals(pressurePa, unit);
  const maxDecimalCount = getDecimalCount(1, unit);
  let decimalCount = 0;
  while (decimalCount < maxDecimalCount && convertToPascals(Number(value.toFixed(decimalCount)), unit) !== pressurePa) {
    decimalCount++;
  }
  const text = value.toFixed(decimalCount);
  return isAmbiguousDecimal(text, convertFromPascals(MAX_PRESSURE_PA, unit)) ? `${text}0` : text;
}
