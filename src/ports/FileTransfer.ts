export type DestinationKind = 'directory' | 'share';

/** `path` is a FileStore path; `fileName` is the name that the user sees. */
export type OutgoingFile = { path: string; fileName: string; mimeType: string };

export interface Destination {
  /** Copies `file` out of the app. It never replaces a file that the destination already holds. */
  sendFile(file: OutgoingFile): Promise<void>;
  /**
   * Copies the file last sent back from the destination to the FileStore `path`, or returns false if the user cancels.
   * Absent on the share sheet.
   */
  readBackFile?(path: string): Promise<boolean>;
}

export interface FileTransfer {
  /** The kinds that this platform offers. It always includes `directory`. */
  readonly destinationKinds: readonly DestinationKind[];
  /** Null if the user cancels. */
  pickDestination(kind: DestinationKind): Promise<Destination | null>;
  /** Copies a file of the user's choice to the FileStore `path`, unless it is larger than `maxBytes`. */
  importFile(path: string, maxBytes: number): Promise<'imported' | 'cancelled' | 'tooLarge'>;
}
