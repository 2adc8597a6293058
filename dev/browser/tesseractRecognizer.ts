import { createWorker, OEM, PSM, type Line, type Worker } from 'tesseract.js';
import type { TextRecognizer } from '../../src/ports/TextRecognizer';
import { createCanvasContext } from './canvas';

const THRESHOLDING_METHODS = { otsu: '0', sauvola: '2' };

/**
 * The wide pass reads small print, with a local threshold against glare. That threshold hollows out large glyphs, so the
 * narrow pass reads a number that fills the box.
 */
const PASSES = [
  { widthPx: 2000, thresholdingMethod: THRESHOLDING_METHODS.sauvola },
  { widthPx: 500, thresholdingMethod: THRESHOLDING_METHODS.otsu },
];

async function startWorker(): Promise<Worker> {
  const vendorUrl = `${location.origin}/vendor`;
  const worker = await createWorker(
    'eng',
    OEM.LSTM_ONLY,
    {
      workerPath: `${vendorUrl}/worker.min.js`,
      corePath: `${vendorUrl}/tesseract-core-simd-lstm.wasm.js`,
      langPath: vendorUrl,
      cacheMethod: 'none',
    },
    // A meter number is no English word.
    { load_system_dawg: '0', load_freq_dawg: '0' },
  );
  await worker.setParameters({
    // Without its punctuation, a rating such as "3x230/400V" would read as one long number.
    tessedit_char_whitelist: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789 -:.,/+()x',
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    thresholding_kfactor: '0.15',
    user_defined_dpi: '300',
  });
  return worker;
}

async function runPass(worker: Worker, crop: ImageBitmap, pass: (typeof PASSES)[number]): Promise<Line[]> {
  const { widthPx, thresholdingMethod } = pass;
  await worker.setParameters({ thresholding_method: thresholdingMethod });
  const context = createCanvasContext(widthPx, (widthPx * crop.height) / crop.width);
  context.drawImage(crop, 0, 0, context.canvas.width, context.canvas.height);
  // `debug` diverts Tesseract's diagnostics from console.error, which would open Expo's error overlay.
  const { data } = await worker.recognize(await context.canvas.convertToBlob(), {}, { blocks: true, debug: true });
  return (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap((paragraph) => paragraph.lines);
}

/** Returns the lines of both passes, most confident first. */
export function createTesseractRecognizer(): TextRecognizer {
  let worker: Promise<Worker> | undefined;
  return {
    async recognizeLines(image, { x, y, width, height }) {
      worker ??= startWorker();
      const crop = await createImageBitmap(await (await fetch(image.uri)).blob(), x, y, width, height);
      URL.revokeObjectURL(image.uri);
      const lines: Line[] = [];
      for (const pass of PASSES) lines.push(...(await runPass(await worker, crop, pass)));
      return lines.sort((left, right) => right.confidence - left.confidence).map(({ text }) => text.trim());
    },
  };
}
