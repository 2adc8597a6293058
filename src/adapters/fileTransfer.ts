import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Destination, FileTransfer, OutgoingFile } from '../ports/FileTransfer';
import { deleteIfPresent, getDataFile, prepareDataFile } from './dataDirectory';
import { writeUnderUniqueName } from './uniqueFileName';

const PICKER_CANCELLED_CODE = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
const ANDROID_FILE_EXISTS_CODE = 'ERR_DESTINATION_ALREADY_EXISTS';

function hasErrorCode(error: unknown, code: string): boolean {
  return (error as { code?: unknown }).code === code;
}

/** Both destinations name the copy after its source, so a file passes through here under its user-visible name. */
function getStagingDirectory(): Directory {
  return new Directory(Paths.cache, 'outgoing');
}

function prepareStagedFile(fileName: string): File {
  const directory = getStagingDirectory();
  deleteIfPresent(directory);
  directory.create();
  // The File constructor leaves characters such as `[` unescaped, which java.net.URI rejects.
  return new File(directory.uri + encodeURIComponent(fileName));
}

async function shareFile({ path, fileName, mimeType }: OutgoingFile): Promise<void> {
  const stagedFile = prepareStagedFile(fileName);
  await getDataFile(path).copy(stagedFile);
  // The receiving app may read after the sheet has closed, so the file stays until the next transfer or start-up.
  await shareAsync(stagedFile.uri, { mimeType });
}

/** Returns false if `directory` already holds `fileName`. */
async function copyToDirectory(path: string, directory: Directory, fileName: string): Promise<boolean> {
  if (Platform.OS === 'ios' && new File(directory, fileName).exists) return false;
  // Moving avoids a second copy of a large backup. `move` updates `file.uri`.
  const file = getDataFile(path);
  await file.move(prepareStagedFile(fileName));
  try {
    // The target must be the directory: copying onto a content:// file deletes that file and then fails.
    await file.copy(directory);
    return true;
  } catch (error) {
    if (hasErrorCode(error, ANDROID_FILE_EXISTS_CODE)) return false;
    throw error;
  } finally {
    await file.move(getDataFile(path));
  }
}

function createDirectoryDestination(directory: Directory): Destination {
  // `copy` returns no URI, and a content:// URI cannot be derived from a name: the copy is the entry that is new.
  let previousUris = new Set<string>();
  return {
    async sendFile({ path, fileName }) {
      previousUris = new Set(directory.list().map((entry) => entry.uri));
      await writeUnderUniqueName(fileName, (uniqueName) => copyToDirectory(path, directory, uniqueName));
    },
    async readBackFile(path) {
      const newEntries = directory.list().filter((entry) => !previousUris.has(entry.uri));
      const [sentFile] = newEntries;
      if (!sentFile || newEntries.length > 1) {
        throw new Error(`Expected 1 new entry in directory=${directory.uri}, found ${newEntries.length}`);
      }
      await sentFile.copy(prepareDataFile(path), { overwrite: true });
      return true;
    },
  };
}

export function createFileTransfer(): FileTransfer {
  deleteIfPresent(getStagingDirectory());
  return {
    destinationKinds: ['directory', 'share'],
    async pickDestination(kind) {
      if (kind === 'share') return { sendFile: shareFile };
      try {
        return createDirectoryDestination(await Directory.pickDirectoryAsync());
      } catch (error) {
        if (hasErrorCode(error, PICKER_CANCELLED_CODE)) return null;
        throw error;
      }
    },
    async importFile(path, maxBytes) {
      const { result: pickedFile } = await File.pickFileAsync();
      if (!pickedFile) return 'cancelled';
      try {
        if (pickedFile.size > maxBytes) return 'tooLarge';
        await pickedFile.copy(prepareDataFile(path), { overwrite: true });
        return 'imported';
      } finally {
        // The iOS picker returns a private copy. The Android picker returns the user's own file.
        if (Platform.OS === 'ios') deleteIfPresent(pickedFile);
      }
    },
  };
}
