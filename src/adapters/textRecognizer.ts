import MlKitTextRecognition from '@react-native-ml-kit/text-recognition';
import { Platform } from 'react-native';
import type { TextRecognizer } from '../ports/TextRecognizer';
import { deleteIfPresent } from './dataDirectory';
import { convertToUprightJpeg } from './uprightJpeg';

async function recognizeWithMlKit(imageUri: string): Promise<string[]> {
  const { blocks } = await MlKitTextRecognition.recognize(imageUri);
  return blocks.flatMap((block) => block.lines.map((line) => line.text));
}

async function recognizeWithAppleVision(imageUri: string): Promise<string[]> {
  // Evaluating this package throws on Android, where it is not linked.
  const { extractTextFromImage } = await import('expo-text-extractor');
  return extractTextFromImage(imageUri);
}

/** ML Kit reports usage, so it is linked only on Android, where the app lacks the INTERNET permission. */
export function createTextRecognizer(): TextRecognizer {
  const recognizeFile = Platform.OS === 'ios' ? recognizeWithAppleVision : recognizeWithMlKit;
  return {
    async recognizeLines(image, { x, y, width, height }) {
      const regionFile = await convertToUprightJpeg(image.uri, (context) =>
        context.crop({ originX: x, originY: y, width, height }),
      );
      try {
        return await recognizeFile(regionFile.uri);
      } finally {
        deleteIfPresent(regionFile);
      }
    },
  };
}
