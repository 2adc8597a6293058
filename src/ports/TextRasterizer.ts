export type RgbaImage = { width: number; height: number; data: Uint8Array | Uint8ClampedArray };

/** Matches the printer's own 12 × 24 font, with room for accents and descenders. */
export const RASTER_FONT_SIZE_DOTS = 24;
export const RASTER_LINE_HEIGHT_DOTS = 32;

export interface TextRasterizer {
  /**
   * Draws `text` black on opaque white with the system fonts, wrapped at `widthDots`. The image is `widthDots` wide and
   * RASTER_LINE_HEIGHT_DOTS high per line. `text` holds no line break.
   */
  rasterizeText(text: string, widthDots: number): Promise<RgbaImage>;
}
