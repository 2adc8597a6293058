import { Camera } from 'expo-camera';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PHOTO_LONG_EDGE_PX } from '../domain/limits';
import type { PhotoSource } from '../ports/PhotoSource';
import { prepareDataFile } from './dataDirectory';
import { convertToUprightJpeg } from './uprightJpeg';

export function createPhotoSource(): PhotoSource {
  return {
    async acquirePhoto(origin, path) {
      // The system gallery picker needs no permission.
      if (origin === 'camera' && !(await Camera.requestCameraPermissionsAsync()).granted) return 'permissionDenied';

      const launchPicker = origin === 'camera' ? launchCamera : launchImageLibrary;
      const { didCancel, assets, errorCode, errorMessage } = await launchPicker({ mediaType: 'photo' });
      if (didCancel) return 'cancelled';
      // Both pickers return a private copy, never the file in the gallery.
      const pickedUri = assets?.[0]?.uri;
      if (!pickedUri) throw new Error(`No image from origin=${origin}: errorCode=${errorCode}, ${errorMessage}`);

      const photoFile = await convertToUprightJpeg(pickedUri, (context, { width, height }) => {
        if (Math.max(width, height) <= PHOTO_LONG_EDGE_PX) return;
        context.resize(width >= height ? { width: PHOTO_LONG_EDGE_PX } : { height: PHOTO_LONG_EDGE_PX });
      });
      await photoFile.move(prepareDataFile(path), { overwrite: true });
      return 'stored';
    },
  };
}
