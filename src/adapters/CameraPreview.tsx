import { Camera, CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps, CapturedImage } from '../ports/Camera';

export function CameraPreview({ isTorchOn, onStatusChange }: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const [isPermissionGranted, setIsPermissionGranted] = useState(false);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setIsPermissionGranted(true) : onStatusChange({ type: 'permissionDenied' })),
      () => onStatusChange({ type: 'unavailable' }),
    );
  }, [onStatusChange]);

  async function captureImage(): Promise<CapturedImage> {
    if (!cameraRef.current) throw new Error('captureImage was called after CameraPreview unmounted');
    const { uri, width, height } = await cameraRef.current.takePictureAsync();
    return { uri, width, height };
  }

  if (!isPermissionGranted) return null;
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      // iOS then keeps the last orientation when the tablet is tilted flat above a meter, instead of using portrait.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onStatusChange({ type: 'ready', captureImage })}
      onMountError={() => onStatusChange({ type: 'unavailable' })}
    />
  );
}
