import { File, FileMode, type Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Clock } from '../ports/Clock';
import type { Destination } from '../ports/FileTransfer';
import { deleteIfPresent, getDataFile, prepareDataFile } from './dataDirectory';

/** `File.write` blocks the JavaScript thread. A USB drive at 10 MB/s takes about 100 ms for one chunk. */
const CHUNK_SIZE_BYTES = 1024 * 1024;

/** Returns the first of "name.ext", "name (2).ext", "name (3).ext", … that the file:// `directory` does not hold. */
function findUnusedFile(directory: Directory, fileName: string): File {
  let file = new File(directory, fileName);
  for (let copyNumber = 2; file.exists; copyNumber++) {
    file = new File(directory, fileName.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`));
  }
  return file;
}

/**
 * Fills the Android content:// file `target`. The library's other routes are unsuitable: `copy` deletes such a target
 * first, `copy` to its directory queries every sibling and returns no URI, and garbage collection can close a handle.
 */
async function copyInChunks(source: File, target: File, clock: Clock): Promise<void> {
  const sizeBytes = source.size;
  const handle = source.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_SIZE_BYTES) {
      target.write(handle.readBytes(CHUNK_SIZE_BYTES), { append: offset > 0 });
      await new Promise<void>((resolve) => clock.setTimeout(resolve, 0));
    }
  } finally {
    handle.close();
  }
  // A document provider may ignore the append mode.
  if (target.size !== sizeBytes) throw new Error(`${target.uri} has size=${target.size}, expected ${sizeBytes}`);
}

export function createDirectoryDestination(directory: Directory, clock: Clock): Destination {
  const isAndroid = Platform.OS === 'android';
  let lastSentFile: File | undefined;
  return {
    async sendFile({ path, fileName, mimeType }) {
      const source = getDataFile(path);
      // Android's document provider numbers a duplicate name itself.
      const target = isAndroid ? directory.createFile(fileName, mimeType) : findUnusedFile(directory, fileName);
      try {
        await (isAndroid ? copyInChunks(source, target, clock) : source.copy(target));
      } catch (error) {
        deleteIfPresent(target);
        throw error;
      }
      lastSentFile = target;
    },
    async readBackFile(path) {
      if (!lastSentFile) throw new Error(`readBackFile was called before sendFile, with path=${path}`);
      await lastSentFile.copy(prepareDataFile(path), { overwrite: true });
      return true;
    },
  };
}
