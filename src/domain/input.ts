/** The rules of each typed field, shared by forms and services. */
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { AppError } from './AppError';
import { MAX_HOLD_MINUTES, MAX_TEXT_LENGTHS, type TextFieldName } from './limits';
import { PRESSURE_UNITS, type PressureUnit } from './model';
import { parseDecimal, splitQuantity } from './parsing/decimal';
import { acceptInput, rejectInput, type ParseResult } from './parsing/parseResult';
import { convertFromPascals, convertToPascals, formatTypedPressure, MAX_PRESSURE_PA } from './units';

export { parseDate } from './parsing/date';
export type { ParseResult };

/** Bounds the stored size of a text, since one grapheme cluster can hold any number of combining marks. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

const REQUIRED_TEXT_MESSAGES: Partial<Record<TextFieldName, string>> = {
  site: 'Enter a site name',
  presetName: 'Enter a name for the preset',
};

/** Counts grapheme clusters: characters as the user sees them. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Returns the trimmed NFC text without control characters, or '' if nothing is visible. Only notes keep line breaks. */
export function parseText(field: TextFieldName, text: string): ParseResult<string> {
  const maxLength = MAX_TEXT_LENGTHS[field];
  const tooLongMessage = `Too long: use at most ${maxLength} characters`;
  if (text.trim().length > maxLength * MAX_CODE_UNITS_PER_CHARACTER) return rejectInput(tooLongMessage);

  const value = text
    .replace(/\r\n|[\n-\r\u0085\u2028\u2029]/g, field === 'notes' ? '\n' : ' ')
    .replace(/\t/g, ' ')
    .replace(/[^\n -~\u00a0-\uffff]/g, '')
    .normalize('NFC')
    .trim();
  if (/^[\s\u00ad\u200b-\u200f\u2060]*$/.test(value)) {
    const requiredMessage = REQUIRED_TEXT_MESSAGES[field];
    return requiredMessage ? rejectInput(requiredMessage) : acceptInput('');
  }
  return countCharacters(value) > maxLength ? rejectInput(tooLongMessage) : acceptInput(value);
}

/** Returns the parsed value of the field `fieldName`, or throws an AppError with code `invalidInput`. */
export function requireValue<Value>(fieldName: string, result: ParseResult<Value>): Value {
  if (result.ok) return result.value;
  const { userMessage } = result;
  throw new AppError({
    code: 'invalidInput',
    message: `Invalid text for field=${fieldName}: ${userMessage}`,
    userMessage,
  });
}

export function requireText(field: TextFieldName, text: string): string {
  return requireValue(field, parseText(field, text));
}

type PressureRules = { name: string; isZeroAllowed: boolean; fullScalePa?: number };

/** Returns pascals. A unit typed after the number takes precedence over `fieldUnit`. */
function parsePressure(text: string, fieldUnit: PressureUnit, rules: PressureRules): ParseResult<number> {
  const { name, isZeroAllowed, fullScalePa } = rules;
  if (text.trim() === '') return rejectInput(`Enter the ${name}`);

  const { numberText, suffix } = splitQuantity(text);
  const unit = suffix === '' ? fieldUnit : PRESSURE_UNITS.find((candidate) => candidate.toLowerCase() === suffix);
  if (!unit) return rejectInput(`“${suffix}” is not a unit of this app. Enter the number in ${fieldUnit}`);

  const maxValue = convertFromPascals(MAX_PRESSURE_PA, unit);
  const number = parseDecimal(numberText, maxValue);
  if (!number.ok) return number;
  if (number.value < 0 || (number.value === 0 && !isZeroAllowed)) {
    return rejectInput(`The ${name} must be ${isZeroAllowed ? 'at least' : 'greater than'} 0`);
  }

  const pressurePa = convertToPascals(number.value, unit);
  if (fullScalePa !== undefined && pressurePa > fullScalePa) {
    const fullScale = `${formatTypedPressure(fullScalePa, unit)} ${unit}`;
    return rejectInput(`Above the gauge's full scale of ${fullScale}. Lower it, or change the full scale in Devices`);
  }
  if (pressurePa > MAX_PRESSURE_PA) return rejectInput(`The ${name} can be at most ${Math.floor(maxValue)} ${unit}`);

  const storedText = formatTypedPressure(pressurePa, unit);
  if (Number(storedText) === number.value) return acceptInput(pressurePa);
  return rejectInput(`Too many decimals. The nearest value is ${formatTypedPressure(pressurePa || 1, unit)} ${unit}`);
}

export function parseTarget(text: string, unit: PressureUnit, fullScalePa: number): ParseResult<number> {
  return parsePressure(text, unit, { name: 'target pressure', isZeroAllowed: false, fullScalePa });
}

export function parseAllowedDrop(text: string, unit: PressureUnit): ParseResult<number> {
  return parsePressure(text, unit, { name: 'allowed drop', isZeroAllowed: true });
}

export function parseFullScale(text: string, unit: PressureUnit): ParseResult<number> {
  return parsePressure(text, unit, { name: 'full scale', isZeroAllowed: false });
}

export function parseHoldMinutes(text: string): ParseResult<number> {
  const { numberText, suffix } = splitQuantity(text);
  const number = parseDecimal(numberText, MAX_HOLD_MINUTES);
  const isValid =
    number.ok &&
    /^(m|mins?\.?|minutes?|分)?$/.test(suffix) &&
    Number.isInteger(number.value) &&
    number.value >= 1 &&
    number.value <= MAX_HOLD_MINUTES;
  return isValid ? number : rejectInput(`Enter whole minutes from 1 to ${MAX_HOLD_MINUTES}`);
}
