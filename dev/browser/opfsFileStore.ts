import type { FileStore } from '../../src/ports/FileStore';

/** The browser adapters exchange whole files as Blobs, which stay on disk. */
export interface BlobFileStore extends FileStore {
  readBlob(path: string): Promise<Blob>;
  writeBlob(path: string, blob: Blob): Promise<void>;
  /** Succeeds if `directory` does not exist. */
  deleteDirectory(directory: string): Promise<void>;
}

async function openDirectory(directory: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(directory, { create: true });
}

function splitPath(path: string): { directory: string; fileName: string } {
  const separatorIndex = path.indexOf('/');
  return { directory: path.slice(0, separatorIndex), fileName: path.slice(separatorIndex + 1) };
}

async function openFile(path: string, options?: FileSystemGetFileOptions): Promise<FileSystemFileHandle> {
  const { directory, fileName } = splitPath(path);
  return (await openDirectory(directory)).getFileHandle(fileName, options);
}

const readBlob = async (path: string): Promise<Blob> => (await openFile(path)).getFile();
const readBytes = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());

async function openWritable(path: string): Promise<FileSystemWritableFileStream> {
  return (await openFile(path, { create: true })).createWritable();
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await blob.stream().pipeTo(await openWritable(path));
}

function ignoreNotFound(error: DOMException): void {
  if (error.name !== 'NotFoundError') throw error;
}

/** Stores files in the origin private file system. */
export function createOpfsFileStore(): BlobFileStore {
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
    async openWriter(path) {
      const writable = await openWritable(path);
      return {
        appendChunk: (chunk) => writable.write(chunk as Uint8Array<ArrayBuffer>),
        closeFile: () => writable.close(),
      };
    },
    async deleteFile(path) {
      const { directory, fileName } = splitPath(path);
      await (await openDirectory(directory)).removeEntry(fileName).catch(ignoreNotFound);
    },
    async deleteDirectory(directory) {
      await (await navigator.storage.getDirectory()).removeEntry(directory, { recursive: true }).catch(ignoreNotFound);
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
