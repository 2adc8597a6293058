export type PhotoOrigin = 'camera' | 'gallery';

export interface PhotoSource {
  /** Writes an upright JPEG with a long edge of at most PHOTO_LONG_EDGE_PX to the FileStore `path`. */
  acquirePhoto(origin: PhotoOrigin, path: string): Promise<'stored' | 'cancelled' | 'permissionDenied'>;
}
