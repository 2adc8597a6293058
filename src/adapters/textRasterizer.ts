import { RASTER_FONT_SIZE_DOTS, RASTER_LINE_HEIGHT_DOTS, type TextRasterizer } from '../ports/TextRasterizer';
import { getRecorderPlatform } from './recorderPlatform';

const BYTES_PER_PIXEL = 4;

export function createTextRasterizer(): TextRasterizer {
  return {
    async rasterizeText(text, width) {
      const data = await getRecorderPlatform().rasterizeText(
        text,
        width,
        RASTER_FONT_SIZE_DOTS,
        RASTER_LINE_HEIGHT_DOTS,
      );
      return { width, height: data.length / (width * BYTES_PER_PIXEL), data };
    },
  };
}
