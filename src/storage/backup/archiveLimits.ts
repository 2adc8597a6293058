import { createTooLargeError } from './backupErrors';

/** Applies to the ZIP file and to the sum of its entries. It fits a FAT32 drive and needs no ZIP64 fields. */
export const MAX_ARCHIVE_BYTES = 4_000_000_000;
/** An entry is held in memory whole. A photo or a five-point one-hour Session is under 3 MB. */
export const MAX_ENTRY_BYTES = 32_000_000;
/** A full store has 4,204 entries, and macOS adds a metadata entry for each. */
const MAX_ENTRY_COUNT = 20_000;
/** DEFLATE shrinks samples and reports a few times, and a decompression bomb about a thousand times. */
const MAX_COMPRESSION_RATIO = 100;

export function assertEntryCount(entryCount: number): void {
  if (entryCount <= MAX_ENTRY_COUNT) return;
  throw createTooLargeError(`entryCount=${entryCount}`, `it holds more than ${MAX_ENTRY_COUNT} files`);
}

/** Returns a function that takes each entry in turn and throws once the archive exceeds a size limit. */
export function createSizeChecker(zipSizeBytes: number): (name: string, sizeBytes: number) => void {
  const maxExpandedBytes = Math.max(MAX_ENTRY_BYTES, zipSizeBytes * MAX_COMPRESSION_RATIO);
  let totalBytes = 0;
  return (name, sizeBytes) => {
    totalBytes += sizeBytes;
    if (sizeBytes > MAX_ENTRY_BYTES) {
      const reason = `a file inside it is over ${MAX_ENTRY_BYTES / 1e6} MB`;
      throw createTooLargeError(`sizeBytes=${sizeBytes} of entry ${name}`, reason);
    }
    if (totalBytes > MAX_ARCHIVE_BYTES) {
      throw createTooLargeError(`totalBytes=${totalBytes}`, `it unpacks to over ${MAX_ARCHIVE_BYTES / 1e9} GB`);
    }
    if (totalBytes > maxExpandedBytes) {
      const reason = `it unpacks to over ${MAX_COMPRESSION_RATIO} times its size`;
      throw createTooLargeError(`totalBytes=${totalBytes} for zipSizeBytes=${zipSizeBytes}`, reason);
    }
  };
}
