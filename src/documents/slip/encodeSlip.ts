import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import type { PaperWidthMm } from '../../domain/model';
import type { RgbaImage, TextRasterizer } from '../../ports/TextRasterizer';
import type { SlipBlock } from './content';
import { layOutField, layOutText, type TextRun } from './textLayout';

const COLUMN_COUNTS: Record<PaperWidthMm, number> = { 58: 32, 80: 48 };
/** At most 1,736 bytes per `GS v 0` command, which fits the buffer of a low-cost printer. */
const BAND_HEIGHT_DOTS = 24;
const BYTES_PER_PIXEL = 4;
/** Portable printers have no cutter: this feed moves the last line past the tear bar. */
const FEED_LINE_COUNT = 4;

function splitIntoBands({ width, height, data }: RgbaImage): RgbaImage[] {
  const bytesPerRow = width * BYTES_PER_PIXEL;
  const bands: RgbaImage[] = [];
  for (let top = 0; top < height; top += BAND_HEIGHT_DOTS) {
    const bottom = Math.min(top + BAND_HEIGHT_DOTS, height);
    bands.push({ width, height: bottom - top, data: data.subarray(top * bytesPerRow, bottom * bytesPerRow) });
  }
  return bands;
}

/** Returns one complete ESC/POS job. Rejects if `textRasterizer` does. */
export async function encodeSlip(
  blocks: readonly SlipBlock[],
  paperWidthMm: PaperWidthMm,
  textRasterizer: TextRasterizer,
): Promise<Uint8Array> {
  const columnCount = COLUMN_COUNTS[paperWidthMm];
  const encoder = new ReceiptPrinterEncoder({
    columns: columnCount,
    newline: '\n',
    imageMode: 'raster',
    feedAfterBlock: false,
  }).initialize();

  async function writeRuns(runs: TextRun[]): Promise<void> {
    for (const { type, text } of runs) {
      if (type === 'text') {
        encoder.line(text);
      } else {
        const image = await textRasterizer.rasterizeText(text, encoder.printableWidth);
        for (const band of splitIntoBands(image)) encoder.image(band, band.width, band.height);
      }
    }
  }

  /** The padding makes an inverted banner a bar across the paper. */
  function writeBanner(text: string, isInverted: boolean): void {
    const characterCount = columnCount / 2;
    const paddedText = text.padStart(Math.floor((characterCount + text.length) / 2)).padEnd(characterCount);
    encoder.size(2, 2).bold(true).invert(isInverted).text(paddedText);
    encoder.invert(false).bold(false).size(1, 1).newline();
  }

  for (const block of blocks) {
    switch (block.type) {
      case 'text':
        encoder.bold(block.isBold ?? false);
        await writeRuns(layOutText(block.text, columnCount));
        encoder.bold(false);
        break;
      case 'fields':
        await writeRuns(block.fields.flatMap(({ label, value }) => layOutField(label, value, columnCount)));
        break;
      case 'banner':
        writeBanner(block.text, block.isInverted);
        break;
      case 'rule':
        encoder.rule();
    }
  }
  return encoder.newline(FEED_LINE_COUNT).encode();
}
