import CodepageEncoder from '@point-of-sale/codepage-encoder';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** A `text` run is one line in the printer's font. A `raster` run is drawn as a bitmap and wrapped by the rasterizer. */
export type TextRun = { type: 'text' | 'raster'; text: string };

/** CP437 also maps symbols to control bytes (`←` is ESC), so only the bytes 20-7e and 80-ff count. */
const PRINTABLE_CODE_POINTS: ReadonlySet<number | undefined> = new Set(
  CodepageEncoder.getCodepoints('cp437', true).filter((_, byte) => byte >= 0x20 && byte !== 0x7f),
);

function isPrintable(text: string): boolean {
  return Array.from(text).every((character) => PRINTABLE_CODE_POINTS.has(character.codePointAt(0)));
}

/** Tablet keyboards insert typographic quotes and dashes unasked; their ASCII forms avoid a slow raster line. */
function splitParagraphs(text: string): string[] {
  return text
    .split(/[\n\v\f\r\u0085\u2028\u2029]/)
    .map((paragraph) =>
      paragraph
        .replace(/[\u0000-\u0008\u000e-\u001f\u007f-\u009f]/g, '')
        .replace(/\s+/g, ' ')
        .replace(/[\u2018\u2019]/g, "'")
        .replace(/[\u201c-\u201e]/g, '"')
        .replace(/[\u2010-\u2014\u2212]/g, '-')
        .normalize('NFC')
        .trim(),
    )
    .filter((paragraph) => paragraph !== '');
}

/** Each line keeps its trailing space, so that the lines concatenate to `paragraph`. */
function wrapParagraph(paragraph: string, columnCount: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of paragraph.match(/[^ ]+ ?/g) ?? []) {
    const segments = word.trimEnd().length > columnCount ? splitGraphemes(word) : [word];
    for (const segment of segments) {
      if (line !== '' && segment !== ' ' && line.length + segment.trimEnd().length > columnCount) {
        lines.push(line);
        line = '';
      }
      line += segment;
    }
  }
  return [...lines, line];
}

/** Adjacent raster lines merge, because only the rasterizer knows the widths and the direction of their glyphs. */
function layOutParagraph(paragraph: string, columnCount: number): TextRun[] {
  const runs: TextRun[] = [];
  for (const text of wrapParagraph(paragraph, columnCount)) {
    const previousRun = runs[runs.length - 1];
    if (isPrintable(text)) runs.push({ type: 'text', text });
    else if (previousRun?.type === 'raster') previousRun.text += text;
    else runs.push({ type: 'raster', text });
  }
  return runs.map((run) => ({ ...run, text: run.text.trimEnd() }));
}

/** No `text` run exceeds `columnCount` or holds a character that encodes to a control byte. */
export function layOutText(text: string, columnCount: number): TextRun[] {
  return splitParagraphs(text).flatMap((paragraph) => layOutParagraph(paragraph, columnCount));
}

/** Right-aligns `value` beside `label` if both fit in one text line; otherwise `value` follows below. */
export function layOutField(label: string, value: string, columnCount: number): TextRun[] {
  const runs = layOutText(value, columnCount);
  const [firstRun] = runs;
  if (runs.length === 1 && firstRun?.type === 'text' && label.length + firstRun.text.length < columnCount) {
    return [{ type: 'text', text: label + firstRun.text.padStart(columnCount - label.length) }];
  }
  return [{ type: 'text', text: `${label}:` }, ...runs];
}
