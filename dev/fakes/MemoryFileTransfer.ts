import type { FileStore } from '../../src/ports/FileStore';
import type { Destination, DestinationKind, FileTransfer, OutgoingFile } from '../../src/ports/FileTransfer';

export class MemoryFileTransfer implements FileTransfer {
  readonly destinationKinds: readonly DestinationKind[] = ['directory', 'share'];
  /** The files that left the app, oldest first. */
  readonly sentFiles: { fileName: string; mimeType: string; bytes: Uint8Array }[] = [];
  /** The contents of the file that the user picks in `importFile`. Null cancels the picker. */
  fileToImport: Uint8Array | null = null;
  /** Makes `pickDestination` resolve to null. */
  isPickerCancelled = false;
  /** Applied to the bytes that `readBackFile` returns, to simulate a faulty drive. A null result cancels. */
  transformReadBack: (bytes: Uint8Array) => Uint8Array | null = (bytes) => bytes;
  private readonly fileStore: FileStore;

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  async pickDestination(kind: DestinationKind): Promise<Destination | null> {
    if (this.isPickerCancelled) return null;
    const sendFile = async ({ path, fileName, mimeType }: OutgoingFile): Promise<void> => {
      this.sentFiles.push({ fileName, mimeType, bytes: await this.fileStore.readFile(path) });
    };
    const readBackFile = async (path: string): Promise<boolean> => {
      const sentFile = this.sentFiles.at(-1);
      if (!sentFile) throw new Error('readBackFile was called before sendFile');
      const bytes = this.transformReadBack(sentFile.bytes.slice());
      if (bytes) await this.fileStore.writeFile(path, bytes);
      return bytes !== null;
    };
    return kind === 'directory' ? { sendFile, readBackFile } : { sendFile };
  }

  async importFile(path: string, maxBytes: number): Promise<'imported' | 'cancelled' | 'tooLarge'> {
    if (!this.fileToImport) return 'cancelled';
    if (this.fileToImport.length > maxBytes) return 'tooLarge';
    await this.fileStore.writeFile(path, this.fileToImport);
    return 'imported';
  }
}
