/** An upright image; the sizes are in pixels. */
export type CapturedImage = { uri: string; width: number; height: number };

export type CameraStatus =
  | { type: 'ready'; captureImage: () => Promise<CapturedImage> }
  | { type: 'permissionDenied' }
  | { type: 'unavailable' };

/**
 * Props of the preview component that an entry point hands to `App`. The preview requests the permission on mount and
 * fills its parent with the centred image, scaled to cover it. `onStatusChange` has a stable identity.
 */
export type CameraPreviewProps = { isTorchOn: boolean; onStatusChange: (status: CameraStatus) => void };
