// This build inflates in JavaScript. The package root uses WebAssembly except under Metro's `react-native` condition,
// so naming the build makes tests and the browser run the code that a tablet runs.
import {
  ERR_ENCRYPTED_CENTRAL_DIRECTORY,
  ERR_EOCDR_NOT_FOUND,
  ERR_SPLIT_ZIP_FILE,
  ERR_UNSAFE_FILENAME,
  ERR_UNSUPPORTED_COMPRESSION,
  Reader,
  ZipReader,
  type FileEntry,
} from '@zip.js/zip.js/index-native.js';
import { AppError } from '../../domain/AppError';
import type { FileReader } from '../../ports/FileStore';
import { assertEntryCount, createSizeChecker, MAX_ENTRY_BYTES } from './archiveLimits';
import { createBackupError, createDamagedEntryError } from './backupErrors';
import { END_RECORD_BYTES, LOCAL_HEADER_SIGNATURE, type EntryDigest } from './zipWriter';

export type ZipEntry = EntryDigest & {
  /** Rejects unless the content matches `sizeBytes` and `crc32`. */
  readBytes(): Promise<Uint8Array>;
  /** For an entry that `readBytes` has accepted. It skips the CRC, which is most of the time of a read. */
  rereadBytes(): Promise<Uint8Array>;
};

class RangeReader extends Reader<FileReader> {
  private readonly file: FileReader;

  constructor(file: FileReader) {
    super(file);
    this.file = file;
    this.size = file.sizeBytes;
  }

  override async readUint8Array(offset: number, requestedByteCount: number): Promise<Uint8Array> {
    const byteCount = Math.min(requestedByteCount, this.size - offset);
    if (offset < 0 || byteCount <= 0) return new Uint8Array();
    // zip.js reads the central directory in one call, at whatever length the file declares.
    if (byteCount > MAX_ENTRY_BYTES) {
      throw createBackupError('backupDamaged', `byteCount=${byteCount} exceeds MAX_ENTRY_BYTES=${MAX_ENTRY_BYTES}`);
    }
    try {
      return await this.file.readRange(offset, byteCount);
    } catch (cause) {
      const message = `readRange failed for offset=${offset}, byteCount=${byteCount}`;
      throw new AppError({ code: 'readFailed', message, userMessage: 'The file could not be read. Try again.', cause });
    }
  }
}

async function readEntryBytes(entry: FileEntry, options: { checkCrc32: boolean }): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.uncompressedSize);
  let offset = 0;
  const output = new WritableStream<Uint8Array>({
    write(chunk) {
      // Throws RangeError, and so stops the inflation, as soon as the content exceeds the declared size.
      bytes.set(chunk, offset);
      offset += chunk.length;
    },
  });
  try {
    await entry.getData(output, options);
    return bytes;
  } catch (error) {
    if (error instanceof AppError) throw error;
    if ((error as Error).message === ERR_UNSUPPORTED_COMPRESSION) {
      throw createBackupError('backupUnsupported', `Unsupported compressionMethod=${entry.compressionMethod}`, error);
    }
    throw createDamagedEntryError(entry.filename, 'cannot be read', error);
  }
}

async function classifyDirectoryError(error: Error, reader: RangeReader): Promise<AppError> {
  const { message } = error;
  if (message === ERR_UNSAFE_FILENAME) return createBackupError('backupUnsafe', message, error);
  if (message === ERR_SPLIT_ZIP_FILE) return createBackupError('backupUnsupported', message, error);
  if (message === ERR_ENCRYPTED_CENTRAL_DIRECTORY) return createBackupError('backupEncrypted', message, error);
  const header = await reader.readUint8Array(0, LOCAL_HEADER_SIGNATURE.length);
  const hasZipHeader = header.every((byte, index) => byte === LOCAL_HEADER_SIGNATURE[index]);
  if (!hasZipHeader) return createBackupError('backupForeign', message, error);
  const isTruncated = message === ERR_EOCDR_NOT_FOUND || reader.size < END_RECORD_BYTES;
  return createBackupError(isTruncated ? 'backupTruncated' : 'backupDamaged', message, error);
}

/** Yields the files of a ZIP archive, with `/` as the separator, and retains none of them. Throws only AppError. */
export async function* readZipEntries(file: FileReader): AsyncGenerator<ZipEntry> {
  const reader = new RangeReader(file);
  const checkSize = createSizeChecker(file.sizeBytes);
  const zipReader = new ZipReader(reader, {
    // This check retains 3 kB per entry read. The size limits already bound what overlapping entries can expand to.
    checkOverlappingEntry: false,
    normalizeFilename: (name) => name.replace(/\\/g, '/'),
    useWebWorkers: false,
    useCompressionStream: false,
  });
  let entryCount = 0;
  // zip.js reveals the entry count only to this callback, and ignores what the callback throws.
  const storeEntryCount = (_index: number, total: number) => void (entryCount = total);
  try {
    for await (const entry of zipReader.getEntriesGenerator({ onprogress: storeEntryCount })) {
      assertEntryCount(entryCount);
      const { filename: name, uncompressedSize: sizeBytes } = entry;
      checkSize(name, sizeBytes);
      if (entry.encrypted) throw createBackupError('backupEncrypted', `Entry ${name} is encrypted`);
      if (entry.directory) continue;
      yield {
        name,
        sizeBytes,
        crc32: entry.crc32 ?? 0,
        readBytes: () => readEntryBytes(entry, { checkCrc32: true }),
        rereadBytes: () => readEntryBytes(entry, { checkCrc32: false }),
      };
    }
  } catch (error) {
    throw error instanceof AppError ? error : await classifyDirectoryError(error as Error, reader);
  }
}
