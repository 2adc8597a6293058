import type { FileReader, FileStore, FileWriter } from '../../src/ports/FileStore';

export class MemoryFileStore implements FileStore {
  /** File contents by path. */
  readonly files = new Map<string, Uint8Array>();
  /** The result of `getAvailableBytes`. Writes do not change it. */
  availableBytes = 64 * 1024 ** 3;

  async readFile(path: string): Promise<Uint8Array> {
    return new Uint8Array(this.getBytes(path));
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    this.files.set(path, new Uint8Array(bytes));
  }

  async openReader(path: string): Promise<FileReader> {
    const bytes = this.getBytes(path);
    return {
      sizeBytes: bytes.length,
      readRange: async (offset, byteCount) => new Uint8Array(bytes.subarray(offset, offset + byteCount)),
      closeFile: async () => {},
    };
  }

  async openWriter(path: string): Promise<FileWriter> {
    let buffer = new Uint8Array(0);
    let sizeBytes = 0;
    this.files.set(path, buffer);
    return {
      appendChunk: async (chunk) => {
        if (sizeBytes + chunk.length > buffer.length) {
          const largerBuffer = new Uint8Array(2 * (sizeBytes + chunk.length));
          largerBuffer.set(buffer);
          buffer = largerBuffer;
        }
        buffer.set(chunk, sizeBytes);
        sizeBytes += chunk.length;
        this.files.set(path, buffer.subarray(0, sizeBytes));
      },
      closeFile: async () => {},
    };
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  async listFiles(directory: string): Promise<string[]> {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  async getDisplayUri(path: string): Promise<string> {
    return `memory:///${path}`;
  }

  async getAvailableBytes(): Promise<number> {
    return this.availableBytes;
  }

  private getBytes(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`ENOENT: path=${path} does not exist`);
    return bytes;
  }
}
