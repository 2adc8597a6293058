/**
 * Writes uncompressed ZIP files as in sections 4.3.7, 4.3.12 and 4.3.16 of PKWARE's APPNOTE. It retains only each
 * entry's central directory header, whereas zip.js's writer retains 2.9 kB per entry, or 12 MB for a full store.
 */
import { buf as computeSignedCrc32 } from 'crc-32';
import { AppError } from '../../domain/AppError';
import type { FileStore } from '../../ports/FileStore';
import { MAX_ARCHIVE_BYTES, MAX_ENTRY_BYTES } from './archiveLimits';

export type EntryDigest = { name: string; sizeBytes: number; crc32: number };
type AddEntry = (name: string, bytes: Uint8Array) => Promise<EntryDigest>;

const encodeUint16 = (value: number) => [value & 0xff, (value >>> 8) & 0xff];
const encodeUint32 = (value: number) => [...encodeUint16(value), ...encodeUint16(value >>> 16)];

export const LOCAL_HEADER_SIGNATURE = encodeUint32(0x04034b50);
const CENTRAL_HEADER_SIGNATURE = encodeUint32(0x02014b50);
const END_RECORD_SIGNATURE = encodeUint32(0x06054b50);
export const END_RECORD_BYTES = 22;
const VERSION_NEEDED = 20;
/** Names Unix as the host, because Info-ZIP converts the names of MS-DOS entries from a legacy code page. */
const VERSION_MADE_BY = 0x0300 | VERSION_NEEDED;
const REGULAR_FILE_ATTRIBUTES = 0o100644 << 16;
const UTF8_NAME_FLAG = 0x0800;
const STORED_METHOD = 0;

/** The format holds local time from 1980 to 2107, in steps of two seconds. */
function toDosDateTime(date: Date): number {
  const yearOffset = Math.min(Math.max(date.getFullYear() - 1980, 0), 127);
  const dosDate = (yearOffset << 9) | ((date.getMonth() + 1) << 5) | date.getDate();
  return (dosDate << 16) | (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1);
}

function encodeHeaders({ name, sizeBytes, crc32 }: EntryDigest, dosDateTime: number, offset: number) {
  const nameBytes = new TextEncoder().encode(name);
  const sharedFields = [
    ...[VERSION_NEEDED, UTF8_NAME_FLAG, STORED_METHOD].flatMap(encodeUint16),
    ...[dosDateTime, crc32, sizeBytes, sizeBytes].flatMap(encodeUint32),
    ...[nameBytes.length, /* extra field length */ 0].flatMap(encodeUint16),
  ];
  return {
    localHeader: new Uint8Array([...LOCAL_HEADER_SIGNATURE, ...sharedFields, ...nameBytes]),
    centralHeader: new Uint8Array([
      ...CENTRAL_HEADER_SIGNATURE,
      ...encodeUint16(VERSION_MADE_BY),
      ...sharedFields,
      ...[/* comment length */ 0, /* disk number */ 0, /* internal attributes */ 0].flatMap(encodeUint16),
      ...[REGULAR_FILE_ATTRIBUTES, offset].flatMap(encodeUint32),
      ...nameBytes,
    ]),
  };
}

function encodeEndRecord(entryCount: number, directoryBytes: number, directoryOffset: number): Uint8Array {
  return new Uint8Array([
    ...END_RECORD_SIGNATURE,
    ...[/* disk numbers */ 0, 0, entryCount, entryCount].flatMap(encodeUint16),
    ...[directoryBytes, directoryOffset].flatMap(encodeUint32),
    ...encodeUint16(/* comment length */ 0),
  ]);
}

/** Copies `bytes` to `offset` in `buffer`, or in a larger copy of it, and returns the buffer used. */
function appendBytes(buffer: Uint8Array, offset: number, bytes: Uint8Array): Uint8Array {
  const endOffset = offset + bytes.length;
  const target = endOffset <= buffer.length ? buffer : appendBytes(new Uint8Array(2 * endOffset), 0, buffer);
  target.set(bytes, offset);
  return target;
}

/** Streams the entries that `writeEntries` adds to `path`. Rejects rather than exceed the limits of a restore. */
export async function writeZipFile<Result>(
  fileStore: FileStore,
  { path, modifiedAt }: { path: string; modifiedAt: number },
  writeEntries: (addEntry: AddEntry) => Promise<Result>,
): Promise<Result> {
  const dosDateTime = toDosDateTime(new Date(modifiedAt));
  let directory: Uint8Array = new Uint8Array();
  let directoryBytes = 0;
  let entryCount = 0;
  let offset = 0;
  const file = await fileStore.openWriter(path);

  async function addEntry(name: string, bytes: Uint8Array): Promise<EntryDigest> {
    const digest = { name, sizeBytes: bytes.length, crc32: computeSignedCrc32(bytes) >>> 0 };
    const { localHeader, centralHeader } = encodeHeaders(digest, dosDateTime, offset);
    entryCount += 1;
    directory = appendBytes(directory, directoryBytes, centralHeader);
    directoryBytes += centralHeader.length;
    offset += localHeader.length + bytes.length;
    if (bytes.length > MAX_ENTRY_BYTES || offset + directoryBytes + END_RECORD_BYTES > MAX_ARCHIVE_BYTES) {
      throw new AppError({
        code: 'backupTooLarge',
        message: `Entry ${name} with sizeBytes=${bytes.length}, ending at offset=${offset}, exceeds an archive limit`,
        userMessage: 'These records are too large for one file. Use "Archive and delete" on fewer records at a time.',
      });
    }
    await file.appendChunk(localHeader);
    await file.appendChunk(bytes);
    return digest;
  }

  try {
    const result = await writeEntries(addEntry);
    await file.appendChunk(directory.slice(0, directoryBytes));
    await file.appendChunk(encodeEndRecord(entryCount, directoryBytes, offset));
    return result;
  } finally {
    await file.closeFile();
  }
}
