import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Clock } from '../ports/Clock';
import type { FileTransfer, OutgoingFile } from '../ports/FileTransfer';
import { deleteIfPresent, getDataFile, prepareDataFile } from './dataDirectory';
import { createDirectoryDestination } from './directoryDestination';

/** The codes with which the directory picker rejects on Android and on iOS. */
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** The receiving app may read after the sheet has closed, so a file stays here until the next share or start-up. */
function getSharingDirectory(): Directory {
  return new Directory(Paths.cache, 'sharing');
}

async function shareFile({ path, fileName, mimeType }: OutgoingFile): Promise<void> {
  const directory = getSharingDirectory();
  directory.create({ idempotent: true });
  // The sheet shows the name on disk. The constructor would leave `[` unescaped, which java.net.URI rejects.
  const sharedFile = new File(directory.uri + encodeURIComponent(fileName));
  await getDataFile(path).copy(sharedFile, { overwrite: true });
  await shareAsync(sharedFile.uri, { mimeType });
}

export function createFileTransfer({ clock }: { clock: Clock }): FileTransfer {
  deleteIfPresent(getSharingDirectory());
  return {
    destinationKinds: ['directory', 'share'],
    async pickDestination(kind) {
      if (kind === 'share') {
        deleteIfPresent(getSharingDirectory());
        return { sendFile: shareFile };
      }
      try {
        return createDirectoryDestination(await Directory.pickDirectoryAsync(), clock);
      } catch (error) {
        if (PICKER_CANCELLED_CODES.includes((error as { code: string }).code)) return null;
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
