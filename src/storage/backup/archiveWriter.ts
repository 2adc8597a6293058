import type { SessionDetail } from '../../domain/model';
import type { FileStore } from '../../ports/FileStore';
import {
  CONFIGURATION_ENTRY_NAME,
  FORMAT_NAME,
  FORMAT_VERSION,
  getPhotoEntryName,
  getSessionEntryName,
  MANIFEST_ENTRY_NAME,
  type ArchivedSession,
  type Configuration,
  type Manifest,
} from './archiveFormat';
import { writeZipFile } from './zipWriter';

export type ArchiveWriter = {
  /** Adds the records, samples and edits of `detail`, and its photo files. Awaits `onPhotoAdded` after each photo. */
  addSession(detail: SessionDetail, onPhotoAdded: () => Promise<void>): Promise<void>;
  /** Adds a rendered document. A restore verifies it but does not parse it. */
  addFile(name: string, bytes: Uint8Array): Promise<void>;
};

type ArchiveHeader = { path: string; backupId: string; createdAt: number; configuration: Configuration };

const encodeJson = (value: ArchivedSession | Configuration | Manifest) =>
  new TextEncoder().encode(JSON.stringify(value));

/** Writes the configuration, whatever `writeContent` adds, and last the manifest that lists all of it. */
export function writeArchive<Content extends object>(
  fileStore: FileStore,
  { path, backupId, createdAt, configuration }: ArchiveHeader,
  writeContent: (writer: ArchiveWriter) => Promise<Content>,
): Promise<Content & { manifest: Manifest }> {
  return writeZipFile(fileStore, { path, modifiedAt: createdAt }, async (addEntry) => {
    const manifest: Manifest = {
      format: FORMAT_NAME,
      formatVersion: FORMAT_VERSION,
      backupId,
      createdAt,
      recordCount: 0,
      files: [],
    };

    async function addFile(name: string, bytes: Uint8Array): Promise<void> {
      manifest.files.push(await addEntry(name, bytes));
    }

    await addFile(CONFIGURATION_ENTRY_NAME, encodeJson(configuration));
    const content = await writeContent({
      addFile,
      async addSession(detail, onPhotoAdded) {
        const photos = detail.photos.map(({ path: _path, ...photo }) => photo);
        await addFile(getSessionEntryName(detail.session.id), encodeJson({ ...detail, photos }));
        manifest.recordCount += detail.measurements.length;
        for (const photo of detail.photos) {
          await addFile(getPhotoEntryName(photo.id), await fileStore.readFile(photo.path));
          await onPhotoAdded();
        }
      },
    });
    await addEntry(MANIFEST_ENTRY_NAME, encodeJson(manifest));
    return { ...content, manifest };
  });
}
