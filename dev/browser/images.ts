import { AppError } from '../../src/domain/AppError';
import { PHOTO_LONG_EDGE_PX } from '../../src/domain/limits';
import { createCanvasContext } from './canvas';
import { chooseFile } from './chooseFile';

/** Resolves to the chosen image with its EXIF orientation applied, or to null if the user cancels. */
export async function chooseImage(): Promise<ImageBitmap | null> {
  const file = await chooseFile('image/*');
  if (!file) return null;
  return createImageBitmap(file).catch((cause: unknown) => {
    throw new AppError({
      code: 'unreadableImage',
      message: `Cannot decode fileName=${file.name} of type=${file.type}`,
      userMessage: 'This file is not a picture that the browser can read. Choose a JPEG or PNG file.',
      cause,
    });
  });
}

export function encodePhoto(image: ImageBitmap): Promise<Blob> {
  const scale = Math.min(1, PHOTO_LONG_EDGE_PX / Math.max(image.width, image.height));
  const context = createCanvasContext(image.width * scale, image.height * scale);
  context.drawImage(image, 0, 0, context.canvas.width, context.canvas.height);
  return context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}
