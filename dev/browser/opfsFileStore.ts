import type { FileStore, FileWriter } from '../../src/ports/FileStore';

/** The browser adapters exchange whole files as Blobs, which stay on disk. */
export interface BlobFileStore extends FileStore {
  readBlob(path: string): Promise<Blob>;
  writeBlob(path: string, blob: Blob): Promise<void>;
  /** Succeeds if `directory` does not exist. */
  deleteDirectory(directory: string): Promise<void>;
}

/** Each write is a round trip to the browser process, so chunks are collected up to this size. */
const WRITE_BUFFER_BYTES = 2 ** 20;

function createBufferedWriter(writable: FileSystemWritableFileStream): FileWriter {
  let chunks: Uint8Array<ArrayBuffer>[] = [];
  let bufferedBytes = 0;

  function flushChunks(): Promise<void> {
    const blob = new Blob(chunks);
    chunks = [];
    bufferedBytes = 0;
    return writable.write(blob);
  }

  return {
    async appendChunk(chunk) {
      chunks.push(chunk.slice());
      bufferedBytes += chunk.length;
      if (bufferedBytes >= WRITE_BUFFER_BYTES) await flushChunks();
    },
    closeFile: () => flushChunks().then(() => writable.close()),
  };
}

function splitPath(path: string): { directory: string; fileName: string } {
  const separatorIndex = path.indexOf('/');
  return { directory: path.slice(0, separatorIndex), fileName: path.slice(separatorIndex + 1) };
}

async function readBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

function ignoreNotFound(error: DOMException): void {
  if (error.name !== 'NotFoundError') throw error;
}

/** Stores files in the origin private file system. */
export function createOpfsFileStore(): BlobFileStore {
  const directoryHandles = new Map<string, FileSystemDirectoryHandle>();

  async function openDirectory(directory: string): Promise<FileSystemDirectoryHandle> {
    if (!directoryHandles.has(directory)) {
      const root = await navigator.storage.getDirectory();
      directoryHandles.set(directory, await root.getDirectoryHandle(directory, { create: true }));
    }
    return directoryHandles.get(directory)!;
  }

  async function openFile(path: string, options?: FileSystemGetFileOptions): Promise<FileSystemFileHandle> {
    const { directory, fileName } = splitPath(path);
    return (await openDirectory(directory)).getFileHandle(fileName, options);
  }

  async function openWritable(path: string): Promise<FileSystemWritableFileStream> {
    return (await openFile(path, { create: true })).createWritable();
  }

  async function readBlob(path: string): Promise<Blob> {
    return (await openFile(path)).getFile();
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    const writable = await openWritable(path);
    await writable.write(blob);
    await writable.close();
  }

  return {
    readBlob,
    writeBlob,
    readFile: async (path) => readBytes(await readBlob(path)),
    writeFile: (path, bytes) => writeBlob(path, new Blob([bytes as Uint8Array<ArrayBuffer>])),
    async openReader(path) {
      const blob = await readBlob(path);
      return {
        sizeBytes: blob.size,
        readRange: (offset, byteCount) => readBytes(blob.slice(offset, offset + byteCount)),
        closeFile: async () => {},
      };
    },
    openWriter: async (path) => createBufferedWriter(await openWritable(path)),
    async deleteFile(path) {
      const { directory, fileName } = splitPath(path);
      await (await openDirectory(directory)).removeEntry(fileName).catch(ignoreNotFound);
    },
    async deleteDirectory(directory) {
      await (await navigator.storage.getDirectory()).removeEntry(directory, { recursive: true }).catch(ignoreNotFound);
      directoryHandles.delete(directory);
    },
    async listFiles(directory) {
      const fileNames = await Array.fromAsync((await openDirectory(directory)).keys());
      return fileNames.map((fileName) => `${directory}/${fileName}`);
    },
    getDisplayUri: async (path) => URL.createObjectURL(await readBlob(path)),
    async getAvailableBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
