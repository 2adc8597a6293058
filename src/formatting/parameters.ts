import type { PressureUnit, TestParameters } from '../domain/model';
import { formatParameter } from './pressure';

export function formatTestParameters(
  { targetPa, holdMinutes, allowedDropPa }: TestParameters,
  unit: PressureUnit,
): string {
  return `${formatParameter(targetPa, unit)} for ${holdMinutes} min, allowed drop ${formatParameter(allowedDropPa, unit)}`;
}
