import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js/index-native.js';
import type { FileStore } from '../../ports/FileStore';
import { createSizeChecker } from './archiveLimits';

export type EntryDigest = { name: string; sizeBytes: number; crc32: number };
export type AddEntry = (name: string, bytes: Uint8Array) => Promise<EntryDigest>;

/** Streams the entries that `writeEntries` adds to `path`. They are stored uncompressed: JPEG does not shrink. */
export async function writeZipFile<Result>(
  fileStore: FileStore,
  { path, modifiedAt }: { path: string; modifiedAt: number },
  writeEntries: (addEntry: AddEntry) => Promise<Result>,
): Promise<Result> {
  const file = await fileStore.openWriter(path);
  try {
    const checkSize = createSizeChecker();
    const zipWriter = new ZipWriter(new WritableStream<Uint8Array>({ write: (chunk) => file.appendChunk(chunk) }), {
      level: 0,
      lastModDate: new Date(modifiedAt),
      // zip.js retains each entry's extra fields until it closes the archive.
      extendedTimestamp: false,
      // Streaming unzip tools cannot find the end of a stored entry whose size follows it in a data descriptor.
      dataDescriptor: false,
      useWebWorkers: false,
      useCompressionStream: false,
    });
    const result = await writeEntries(async (name, bytes) => {
      checkSize(name, bytes.length);
      const { crc32 } = await zipWriter.add(name, new Uint8ArrayReader(bytes));
      return { name, sizeBytes: bytes.length, crc32: crc32 ?? 0 };
    });
    await zipWriter.close();
    return result;
  } finally {
    await file.closeFile();
  }
}
