import type { IsoDate } from '../model';
import { foldText } from '../textFolding';
import { acceptInput, rejectInput, type ParseResult } from './parseResult';

const MAX_DATE_LENGTH = 40;
const FORMAT_MESSAGE = 'Type the date as year-month-day, such as 2027-03-31';
const MONTH_NAMES = 'January February March April May June July August September October November December'.split(' ');

type DateFields = [year: string, month: string, day: string];

/** Null if the calendar has no such day. `monthText` is a number or the start of an English month name. */
function buildIsoDate([yearText, monthText, dayText]: DateFields): IsoDate | null {
  const monthIndex = /^\d/.test(monthText)
    ? Number(monthText) - 1
    : MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(monthText));
  const date = new Date(Date.UTC(Number(yearText), monthIndex, Number(dayText)));
  const isValid = date.getUTCMonth() === monthIndex && date.getUTCDate() === Number(dayText);
  return isValid ? date.toISOString().slice(0, 10) : null;
}

function splitDateFields(foldedText: string): string[] {
  return foldedText
    .replace(/^((?:19|20)\d\d)([01]\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)\b( of\b)?/, '$1')
    .replace(/[a-z]+/g, ' $& ')
    .split(/[-/., 年月日년월일]+/)
    .filter((field) => field !== '');
}

function describeDate(date: IsoDate): string {
  return `${date} for ${Number(date.slice(8))} ${MONTH_NAMES[Number(date.slice(5, 7)) - 1]}`;
}

/** Reads a day with its year first or last. Empty text gives null. */
export function parseDate(text: string): ParseResult<IsoDate | null> {
  if (text.trim().length > MAX_DATE_LENGTH) return rejectInput(FORMAT_MESSAGE);
  const foldedText = foldText(text);
  if (foldedText === '') return acceptInput(null);

  const fields = splitDateFields(foldedText);
  if (fields.length !== 3 || !fields.every((field) => /^(\d\d?|(19|2\d)\d\d|[a-z]{3,})$/.test(field))) {
    return rejectInput(FORMAT_MESSAGE);
  }
  const [first, second, third] = fields as DateFields;
  const interpretations: DateFields[] = [];
  if (/^\d{4}$/.test(first)) interpretations.push([first, second, third]);
  else if (/^\d{4}$/.test(third)) interpretations.push([third, second, first], [third, first, second]);
  else return rejectInput('Type the year with four digits, such as 2027-03-31');

  const [date, alternativeDate = date] = interpretations.flatMap((dateFields) => buildIsoDate(dateFields) ?? []);
  if (!date || !alternativeDate)
    return rejectInput(`The calendar has no day “${text.trim()}”. Check the day and month`);

  // The locales that write dates with points all put the day before the month.
  if (date === alternativeDate || /^\d+\. ?\d+\./.test(foldedText)) return acceptInput(date);
  return rejectInput(
    `“${text.trim()}” is ambiguous: day or month could come first. Type ${describeDate(date)} or ${describeDate(alternativeDate)}`,
  );
}
