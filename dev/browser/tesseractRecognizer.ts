import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import type { TextRecognizer } from '../../src/ports/TextRecognizer';
import { createCanvasContext } from './canvas';

const CROP_WIDTH_PX = 1600;

async function startWorker(): Promise<Worker> {
  const vendorUrl = `${location.origin}/vendor`;
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${vendorUrl}/worker.min.js`,
    corePath: `${vendorUrl}/tesseract-core-simd-lstm.wasm.js`,
    langPath: vendorUrl,
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_char_whitelist: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789 -:',
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
  });
  return worker;
}

export function createTesseractRecognizer(): TextRecognizer {
  let worker: Promise<Worker> | undefined;
  return {
    async recognizeLines(image, { x, y, width, height }) {
      worker ??= startWorker();
      const crop = await createImageBitmap(await (await fetch(image.uri)).blob(), x, y, width, height);
      const context = createCanvasContext(CROP_WIDTH_PX, (CROP_WIDTH_PX * height) / width);
      context.drawImage(crop, 0, 0, context.canvas.width, context.canvas.height);
      const { data } = await (await worker).recognize(await context.canvas.convertToBlob());
      return data.text.split('\n').filter((line) => line.trim() !== '');
    },
  };
}
