import { RASTER_FONT_SIZE_DOTS, RASTER_LINE_HEIGHT_DOTS, type TextRasterizer } from '../../src/ports/TextRasterizer';
import { createCanvasContext } from './canvas';

const FONT = `${RASTER_FONT_SIZE_DOTS}px sans-serif`;

function splitText(text: string, granularity: 'word' | 'grapheme'): string[] {
  return Array.from(new Intl.Segmenter(undefined, { granularity }).segment(text), ({ segment }) => segment);
}

/** Breaks between words, and inside a word only if it is wider than `widthDots`. */
function wrapText(text: string, widthDots: number): string[] {
  const context = Object.assign(createCanvasContext(1, 1), { font: FONT });
  const isTooWide = (candidate: string): boolean => context.measureText(candidate.trimEnd()).width > widthDots;
  const segments = splitText(text, 'word').flatMap((word) => (isTooWide(word) ? splitText(word, 'grapheme') : [word]));
  const lines = [''];
  for (const segment of segments) {
    if (isTooWide(lines.at(-1) + segment)) lines.push(segment);
    else lines[lines.length - 1] += segment;
  }
  return lines;
}

export function createCanvasTextRasterizer(): TextRasterizer {
  return {
    async rasterizeText(text, widthDots) {
      const lines = wrapText(text, widthDots);
      const height = lines.length * RASTER_LINE_HEIGHT_DOTS;
      const context = Object.assign(createCanvasContext(widthDots, height), { font: FONT, textBaseline: 'middle' });
      lines.forEach((line, index) => context.fillText(line, 0, (index + 0.5) * RASTER_LINE_HEIGHT_DOTS));
      return { width: widthDots, height, data: context.getImageData(0, 0, widthDots, height).data };
    },
  };
}
