import type { CapturedImage } from './Camera';

export type PixelRegion = { x: number; y: number; width: number; height: number };

export interface TextRecognizer {
  /** Returns the text lines inside `region`, which has integer coordinates within `image`. Consumes `image`. */
  recognizeLines(image: CapturedImage, region: PixelRegion): Promise<string[]>;
}
