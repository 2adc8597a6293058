import { requireNativeModule } from 'expo';

/** The functions of the local Expo module in modules/recorder-platform. */
type RecorderPlatform = {
  /** Resolves to RGBA rows, top row first. The sizes are in pixels. */
  rasterizeText(text: string, width: number, fontSize: number, lineHeight: number): Promise<Uint8Array>;
  /** Exists on iOS only. On Android the manifest excludes every file. */
  excludeFromCloudBackup?(directoryUri: string): Promise<void>;
};

export function getRecorderPlatform(): RecorderPlatform {
  return requireNativeModule<RecorderPlatform>('RecorderPlatform');
}
