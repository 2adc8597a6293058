export const PHOTO_DIRECTORY = 'photos';
/** Holds exports and imports in progress. Start-up empties it. */
export const TEMPORARY_DIRECTORY = 'temporary';

export interface FileWriter {
  appendChunk(chunk: Uint8Array): Promise<void>;
  closeFile(): Promise<void>;
}

export interface FileReader {
  readonly sizeBytes: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readRange(offset: number, byteCount: number): Promise<Uint8Array>;
  closeFile(): Promise<void>;
}

/** The app's private files. A path is `directory/name`. Writing creates the directory and replaces the file. */
export interface FileStore {
  readFile(path: string): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  openReader(path: string): Promise<FileReader>;
  openWriter(path: string): Promise<FileWriter>;
  /** Succeeds if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns paths that include `directory`; none if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** A URI that `Image` can show. */
  getDisplayUri(path: string): Promise<string>;
  getAvailableBytes(): Promise<number>;
}
