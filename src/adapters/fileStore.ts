import { Directory, FileMode, Paths } from 'expo-file-system';
import type { FileStore } from '../ports/FileStore';
import { deleteIfPresent, getDataDirectory, getDataFile, prepareDataFile } from './dataDirectory';

export function createFileStore(): FileStore {
  return {
    readFile: async (path) => getDataFile(path).bytes(),
    writeFile: async (path, bytes) => prepareDataFile(path).write(bytes),
    async openReader(path) {
      const file = getDataFile(path);
      const handle = file.open(FileMode.ReadOnly);
      return {
        sizeBytes: file.size,
        async readRange(offset, byteCount) {
          handle.offset = offset;
          return handle.readBytes(byteCount);
        },
        closeFile: async () => handle.close(),
      };
    },
    async openWriter(path) {
      const file = prepareDataFile(path);
      // On iOS, opening a handle does not create the file.
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return { appendChunk: async (chunk) => handle.writeBytes(chunk), closeFile: async () => handle.close() };
    },
    deleteFile: async (path) => deleteIfPresent(getDataFile(path)),
    async listFiles(directoryName) {
      const directory = new Directory(getDataDirectory(), directoryName);
      return directory.exists ? directory.list().map((file) => `${directoryName}/${file.name}`) : [];
    },
    getDisplayUri: async (path) => getDataFile(path).uri,
    getAvailableBytes: async () => Paths.availableDiskSpace,
  };
}
