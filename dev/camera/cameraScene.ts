import { getImageRegion } from '../../src/domain/framingBox';
import { createCanvasContext } from '../browser/canvas';

/** At `zoom` 1 the picture fits inside the framing box. `centerX` and `centerY` (0 to 1) select its centred point. */
export type CameraScene = { picture: ImageBitmap; zoom: number; centerX: number; centerY: number };

export function createCameraScene(picture: ImageBitmap): CameraScene {
  return { picture, zoom: 1, centerX: 0.5, centerY: 0.5 };
}

export function drawMeterLabel(): ImageBitmap {
  const context = createCanvasContext(1200, 600);
  const housing = context.createLinearGradient(0, 0, 0, 600);
  housing.addColorStop(0, '#d5dbdf');
  housing.addColorStop(1, '#b3bcc2');
  context.fillStyle = housing;
  context.fillRect(0, 0, 1200, 600);
  context.fillStyle = '#fbfaf5';
  context.roundRect(150, 150, 900, 300, 28);
  context.fill();
  Object.assign(context, { fillStyle: '#15181a', font: '130px Arial, sans-serif', textAlign: 'center' });
  context.fillText('A1234567', 600, 347);
  return context.canvas.transferToImageBitmap();
}

/** Fills the canvas of `context` with `scene`, as seen by a preview of `viewSize` with the same aspect ratio. */
export function drawCameraFrame(
  context: CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D,
  viewSize: { width: number; height: number },
  { picture, zoom, centerX, centerY }: CameraScene,
): void {
  const { canvas } = context;
  const box = getImageRegion(viewSize, { width: canvas.width, height: canvas.height });
  const scale = zoom * Math.min(box.width / picture.width, box.height / picture.height);
  context.fillStyle = '#c4cbd0';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.setTransform(scale, 0, 0, scale, box.x + box.width / 2, box.y + box.height / 2);
  context.drawImage(picture, -centerX * picture.width, -centerY * picture.height);
}
