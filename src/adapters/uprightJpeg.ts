import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type ImageRef } from 'expo-image-manipulator';
import { deleteIfPresent } from './dataDirectory';

const JPEG_QUALITY = 0.8;

/**
 * Applies the EXIF orientation and `addTransform` to the temporary file `sourceUri`, and deletes that file. Returns a
 * JPEG without the source's metadata in the cache directory, which the caller moves or deletes.
 */
export async function convertToUprightJpeg(
  sourceUri: string,
  addTransform: (context: ImageManipulatorContext, uprightSize: { width: number; height: number }) => void,
): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri);
  let uprightImage: ImageRef | undefined;
  let transformedImage: ImageRef | undefined;
  try {
    uprightImage = await context.renderAsync();
    addTransform(context, uprightImage);
    transformedImage = await context.renderAsync();
    const { uri } = await transformedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(uri);
  } finally {
    // A decoded 12-megapixel image holds 48 MB of native memory until it is released.
    transformedImage?.release();
    uprightImage?.release();
    context.release();
    deleteIfPresent(new File(sourceUri));
  }
}
