import { normalizeTypography } from '../textFolding';
import { acceptInput, rejectInput, type ParseResult } from './parseResult';

const MAX_QUANTITY_LENGTH = 40;
const NOT_A_NUMBER_MESSAGE = 'Enter a number, such as 5 or 2.5';

/** Splits "2,5 bar" into its number and its lower-case suffix. `numberText` is empty if `text` has no such form. */
export function splitQuantity(text: string): { numberText: string; suffix: string } {
  // Compatibility normalization would turn 10³ into 103.
  const isReadable = text.trim().length <= MAX_QUANTITY_LENGTH && !/[²³¹\u2070-\u2089]/.test(text);
  const normalizedText = isReadable
    ? normalizeTypography(text)
        .replace(/[。\u066b]/g, '.')
        .replace(/、/g, ',')
    : '';
  const [, numberText = '', suffix = ''] = /^\+?(-?[\d.,' ]+)(\D*)$/.exec(normalizedText) ?? [];
  return { numberText: numberText.trim(), suffix: suffix.toLowerCase() };
}

/**
 * True if the one separator in `text` can be either a decimal mark or a thousands separator. The keypad types a
 * point, so a point is a decimal mark whenever the other interpretation exceeds `maxValue`.
 */
export function isAmbiguousDecimal(text: string, maxValue: number): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(text) && (text.includes(',') || Number(text.replace('.', '')) <= maxValue);
}

function describeAmbiguity(text: string): string {
  const integerText = text.replace(/[.,]/, '');
  const decimalText = text.endsWith('0') ? text.replace(/[.,]?0+$/, '') : `${text}0`;
  const separatorName = text.includes(',') ? 'comma' : 'point';
  return `“${text}” is ambiguous: the ${separatorName} could mark thousands or decimals. Type ${integerText} or ${decimalText}`;
}

/** Reads a number with either decimal mark and optional thousands groups. The caller checks the range. */
export function parseDecimal(numberText: string, maxValue: number): ParseResult<number> {
  const digits = numberText.replace(/^- ?/, '');
  if (isAmbiguousDecimal(digits, maxValue)) return rejectInput(describeAmbiguity(digits));

  let ungroupedDigits = digits;
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(digits)) {
    const groupSeparator = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/.exec(digits)?.[1];
    if (!groupSeparator) return rejectInput(NOT_A_NUMBER_MESSAGE);
    ungroupedDigits = digits.split(groupSeparator).join('');
  }
  const magnitude = Number(ungroupedDigits.replace(',', '.'));
  return acceptInput(numberText.startsWith('-') && magnitude > 0 ? -magnitude : magnitude);
}
