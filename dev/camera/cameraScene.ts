import { getImageRegion } from '../../src/domain/framingBox';
import { createCanvasContext } from '../browser/canvas';

/** At `zoom` 1 the picture fits inside the framing box. `centerX` and `centerY` (0 to 1) select its centred point. */
export type CameraScene = { picture: ImageBitmap; zoom: number; centerX: number; centerY: number };

const FRAME_LONG_EDGE_PX = 2400;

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

/** Sizes `canvas` to a camera frame with the aspect ratio of its layout box, and draws `scene` into it. */
export function drawCameraFrame(canvas: HTMLCanvasElement, { picture, zoom, centerX, centerY }: CameraScene): void {
  const viewSize = { width: canvas.clientWidth, height: canvas.clientHeight };
  if (viewSize.width === 0 || viewSize.height === 0) return;
  const frameScale = FRAME_LONG_EDGE_PX / Math.max(viewSize.width, viewSize.height);
  canvas.width = Math.round(viewSize.width * frameScale);
  canvas.height = Math.round(viewSize.height * frameScale);
  const box = getImageRegion(viewSize, { width: canvas.width, height: canvas.height });
  const scale = zoom * Math.min(box.width / picture.width, box.height / picture.height);
  const context = canvas.getContext('2d')!;
  context.fillStyle = '#c4cbd0';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.setTransform(scale, 0, 0, scale, box.x + box.width / 2, box.y + box.height / 2);
  context.drawImage(picture, -centerX * picture.width, -centerY * picture.height);
}
