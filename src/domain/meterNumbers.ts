import { foldText } from './textFolding';

const MIN_CANDIDATE_LENGTH = 4;
const MAX_CANDIDATE_LENGTH = 20;
const MAX_CANDIDATE_COUNT = 8;
/** A longer group without a digit is a word, not a maker's code within a number. */
const MAX_LETTER_GROUP_LENGTH = 3;
/** Lower than the score of any candidate with a digit. */
const WORD_SCORE = -100;

const CAPTION_PATTERN = /^(NO|NR|SN|SERIAL|NUMBER)$/;
/** What else a nameplate prints in figures: ratings, pipe sizes, standards and years. */
const RATING_PATTERN = /^((\d+X)?\d{1,5}(V|A|HZ|KWH|IMP|BAR|MBAR|KPA|MPA|MM)|\d*M3|(DN|PN|EN|IEC|ISO)\d{1,5})$/;
const YEAR_PATTERN = /^(19|20)\d\d$/;

type ScoredCandidate = { text: string; score: number };

function hasDigit(group: string | undefined): boolean {
  return group !== undefined && /\d/.test(group);
}

/** Splits a line into phrases at punctuation, and each phrase into its groups at spaces and hyphens. */
function splitPhrases(line: string): string[][] {
  return foldText(line)
    .toUpperCase()
    .replace(/\b(S\/N|SN|NO|NR|SERIAL|NUMBER)\b[.: ]*/g, 'NO ')
    .split(/[^A-Z0-9 -]/)
    .map((phrase) => phrase.match(/[A-Z0-9]+/g) ?? []);
}

function isJoinable(group: string): boolean {
  return hasDigit(group) || (group.length <= MAX_LETTER_GROUP_LENGTH && !CAPTION_PATTERN.test(group));
}

/** True if more digits follow on one side of a candidate, directly or after a maker's code. */
function continuesNumber(adjacentGroup: string | undefined, followingGroup: string | undefined): boolean {
  return adjacentGroup !== undefined && isJoinable(adjacentGroup) && [adjacentGroup, followingGroup].some(hasDigit);
}

/** Scores the groups from `startIndex` up to `endIndex`. A meter number is long, mostly digits, and stands alone. */
function scoreCandidate(phrase: string[], startIndex: number, endIndex: number): number {
  const groups = phrase.slice(startIndex, endIndex);
  const text = groups.join('');
  const digitCount = text.replace(/\D/g, '').length;
  if (digitCount === 0) return WORD_SCORE;

  const isFragment =
    continuesNumber(phrase[startIndex - 1], phrase[startIndex - 2]) ||
    continuesNumber(phrase[endIndex], phrase[endIndex + 1]);
  const hasCaption = CAPTION_PATTERN.test(phrase[startIndex - 1] ?? '');
  const isRating = YEAR_PATTERN.test(text) || groups.some((group) => RATING_PATTERN.test(group));
  const outerLetterGroupCount = [groups[0], groups[groups.length - 1]].filter((group) => !hasDigit(group)).length;
  return (
    Math.min(digitCount, 10) -
    Math.max(text.length - 14, 0) -
    (text.length - digitCount) / 4 -
    (groups.length - 1) / 2 -
    outerLetterGroupCount -
    (isFragment ? 2 : 0) -
    (isRating ? 8 : 0) +
    (hasCaption ? 4 : 0)
  );
}

function listCandidates(phrase: string[]): ScoredCandidate[] {
  return phrase.flatMap((firstGroup, startIndex) => {
    const candidates: ScoredCandidate[] = [];
    let text = firstGroup;
    for (let endIndex = startIndex + 1; text.length <= MAX_CANDIDATE_LENGTH; endIndex++) {
      if (text.length >= MIN_CANDIDATE_LENGTH && (text === firstGroup || hasDigit(text))) {
        candidates.push({ text, score: scoreCandidate(phrase, startIndex, endIndex) });
      }
      const nextGroup = phrase[endIndex];
      if (!nextGroup || !isJoinable(firstGroup) || !isJoinable(nextGroup)) break;
      text += nextGroup;
    }
    return candidates;
  });
}

/** Upper-case alphanumeric strings of 4 to 20 characters, likeliest first. A number printed in groups is joined. */
export function findMeterNumberCandidates(lines: readonly string[]): string[] {
  const candidates = lines.flatMap(splitPhrases).flatMap(listCandidates);
  candidates.sort((left, right) => right.score - left.score);
  return [...new Set(candidates.map(({ text }) => text))].slice(0, MAX_CANDIDATE_COUNT);
}
