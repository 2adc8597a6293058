import type { Destination, FileTransfer } from '../../src/ports/FileTransfer';
import { chooseFile } from './chooseFile';
import type { BlobFileStore } from './opfsFileStore';

/** A page cannot see a download finish, and the app deletes what it has sent, so downloads read from a copy here. */
export const DOWNLOAD_DIRECTORY = 'downloads';

/** Chromium silently drops every download after the tenth within one second. */
const DOWNLOAD_INTERVAL_MS = 120;

type DownloadDependencies = {
  fileStore: BlobFileStore;
  /** Asks the user to pick the downloaded `fileName`. Resolves to null if the user cancels. */
  requestDownloadedFile: (fileName: string) => Promise<File | null>;
};

export function createDownloadTransfer({ fileStore, requestDownloadedFile }: DownloadDependencies): FileTransfer {
  function createDestination(): Destination {
    let lastFileName = '';
    return {
      async sendFile({ path, fileName, mimeType }) {
        const copyPath = `${DOWNLOAD_DIRECTORY}/${crypto.randomUUID()}`;
        await fileStore.writeBlob(copyPath, await fileStore.readBlob(path));
        const href = URL.createObjectURL(new Blob([await fileStore.readBlob(copyPath)], { type: mimeType }));
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
        lastFileName = fileName;
        await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
      },
      async readBackFile(path) {
        const file = await requestDownloadedFile(lastFileName);
        if (file) await fileStore.writeBlob(path, file);
        return file !== null;
      },
    };
  }

  return {
    destinationKinds: ['directory'],
    pickDestination: async () => createDestination(),
    async importFile(path, maxBytes) {
      const file = await chooseFile();
      if (!file) return 'cancelled';
      if (file.size > maxBytes) return 'tooLarge';
      await fileStore.writeBlob(path, file);
      return 'imported';
    },
  };
}
