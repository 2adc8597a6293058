/**
 * A formula sign, ASCII or full-width, wherever a cell can begin. Excel with `;` as its list separator ignores the
 * quotes of a comma-separated file, so a cell can also begin after a semicolon, a tab or a line break.
 */
const FORMULA_START = /(^|[;\t\r\n])(?=(?:[^\S\t\r\n]|")*[=+\-@＝＋－＠−])/g;

/** Month names in English and German, full or abbreviated. */
const MONTH_NAME =
  'jan(?:uary?)?|feb(?:ruary?)?|mar(?:ch)?|märz?|mrz|apr(?:il)?|ma[iy]|jun[ei]?|jul[iy]?|aug(?:ust)?|' +
  'sep(?:t(?:ember)?)?|o[ck]t(?:ober)?|nov(?:ember)?|de[cz](?:ember)?';
const WEEKDAY_NAME = '(?:mon|tue|tues|wed|wednes|thu|thurs|fri|sat|satur|sun)(?:day)?(?![a-z])';
/** The parts of a number, date or time: an exponent or ISO `T`, AM or PM, a name, a digit, a separator or a unit. */
const VALUE_TOKEN = new RegExp(
  `\\d\\.?\\s?[et](?=\\s?[+-]?\\d)|\\d\\s?[ap]m$|\\d\\s[ap]$|${MONTH_NAME}|${WEEKDAY_NAME}|[\\d\\s.,:/()'%$€£¥+\\-年月日時分秒]`,
  'gi',
);
const CONSTANT = /^(?:true|false|wahr|falsch|#n\/a|#[a-z/0]+[!?])$/i;
/** Excel shows an integer of up to 11 digits unchanged, and a longer one with an exponent. */
const LOSSLESS_INTEGER = /^[1-9]\d{0,10}$/;

function isConvertedOnImport(text: string): boolean {
  if (LOSSLESS_INTEGER.test(text)) return false;
  const normalizedText = text.normalize('NFKC').trim();
  return CONSTANT.test(normalizedText) || (/\d/.test(normalizedText) && normalizedText.replace(VALUE_TOKEN, '') === '');
}

/** Inserts an apostrophe wherever a spreadsheet would run `text` as a formula or convert it to a number or a date. */
export function escapeSpreadsheetText(text: string): string {
  const escapedText = text.replace(FORMULA_START, "$1'");
  return !escapedText.startsWith("'") && isConvertedOnImport(text) ? `'${escapedText}` : escapedText;
}
