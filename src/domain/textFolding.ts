/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const UNDECOMPOSABLE_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');
const NON_ASCII_PATTERN = /[^ -~]/;

/** Maps what keyboards vary to ASCII (character width, Arabic digits, dashes, quotes) and collapses white space. */
export function normalizeTypography(text: string): string {
  const normalizedText = NON_ASCII_PATTERN.test(text)
    ? text
        .normalize('NFKC')
        .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
        .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060]/g, '')
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .replace(/[‘’]/g, "'")
        .replace(/[“”„]/g, '"')
    : text;
  return normalizedText.replace(/\s+/g, ' ').trim();
}

/** The form in which texts are compared: without case, accents or character width. */
export function foldText(text: string): string {
  const lowerCaseText = normalizeTypography(text).toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(UNDECOMPOSABLE_LETTER_PATTERN, (letter) => BASE_LETTERS[letter]!)
    .normalize('NFC');
}

/** A key whose code unit order is the natural order: each number is prefixed with its digit count. */
export function getNaturalSortKey(foldedText: string): string {
  return foldedText.replace(/0*(\d+)/g, (_, digits: string) => String(digits.length).padStart(2, '0') + digits);
}
