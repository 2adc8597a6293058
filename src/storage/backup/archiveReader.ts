import type { z } from 'zod';
import type { FileReader } from '../../ports/FileStore';
import {
  archivedSessionSchema,
  CONFIGURATION_ENTRY_NAME,
  configurationSchema,
  CSV_ENTRY_NAME,
  FORMAT_VERSION,
  getPhotoEntryName,
  getSessionEntryName,
  INDEX_ENTRY_NAME,
  MANIFEST_ENTRY_NAME,
  manifestHeaderSchema,
  manifestSchema,
  REPORT_ENTRY_PREFIX,
  SESSION_ENTRY_PREFIX,
  type ArchivedSession,
  type Configuration,
  type Manifest,
} from './archiveFormat';
import { createBackupError, createDamagedEntryError } from './backupErrors';
import { readZipEntries, type ZipEntry } from './zipReader';
import type { EntryDigest } from './zipWriter';

export type Archive = {
  file: FileReader;
  /** The directory that re-zipping put around the content, with its final `/`, or the empty string. */
  rootPrefix: string;
  manifest: Manifest;
  /** Accepts an index, CSV or report that was edited or removed before re-zipping. They only repeat the data. */
  areDocumentsOptional?: boolean;
};

/** Awaited once per entry. `fraction` is null while the entry count is unknown. A rejection ends the operation. */
export type ProgressCallback = (fraction: number | null) => Promise<void>;

/** Returns undefined, which no schema accepts, if `bytes` is not JSON. */
function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

function parseEntry<Value>(schema: z.ZodType<Value>, name: string, json: unknown): Value {
  const result = schema.safeParse(json);
  if (!result.success) throw createDamagedEntryError(name, 'holds invalid data', result.error);
  return result.data;
}

/** Finds and parses the manifest. Checks the size limits on the central directory before it inflates anything. */
export async function openArchive(file: FileReader, onProgress: ProgressCallback): Promise<Archive> {
  const manifestEntries: ZipEntry[] = [];
  let hasBackupLayout = false;
  for await (const entry of readZipEntries(file)) {
    await onProgress(null);
    if (`/${entry.name}`.endsWith(`/${MANIFEST_ENTRY_NAME}`)) manifestEntries.push(entry);
    hasBackupLayout ||= `/${entry.name}`.includes(`/${SESSION_ENTRY_PREFIX}`);
  }

  let archive: Archive | null = null;
  for (const { name, readBytes } of manifestEntries) {
    await onProgress(null);
    const json = decodeJson(await readBytes());
    const formatVersion = manifestHeaderSchema.safeParse(json).data?.formatVersion;
    if (formatVersion === undefined) continue;
    if (archive) throw createBackupError('backupAmbiguous', `Entry ${name} is a second manifest`);
    if (formatVersion > FORMAT_VERSION) {
      throw createBackupError('backupNewer', `formatVersion=${formatVersion} exceeds FORMAT_VERSION=${FORMAT_VERSION}`);
    }
    const manifest = parseEntry(manifestSchema, MANIFEST_ENTRY_NAME, json);
    archive = { file, rootPrefix: name.slice(0, -MANIFEST_ENTRY_NAME.length), manifest };
  }
  if (archive) return archive;
  throw hasBackupLayout
    ? createDamagedEntryError(MANIFEST_ENTRY_NAME, 'is missing or was changed')
    : createBackupError('backupForeign', 'No entry is a manifest of this format');
}

/** Report names hold the site, which ZIP tools re-encode or normalize, so a report is identified by content alone. */
function getEntryKey({ name, sizeBytes, crc32 }: EntryDigest): string {
  return `${sizeBytes}:${crc32}:${name.startsWith(REPORT_ENTRY_PREFIX) ? REPORT_ENTRY_PREFIX : name}`;
}

function isDocument(name: string): boolean {
  return name === INDEX_ENTRY_NAME || name === CSV_ENTRY_NAME || name.startsWith(REPORT_ENTRY_PREFIX);
}

/** Yields each entry that the manifest lists, once, under its listed name. Throws at the end if one is absent. */
export async function* readListedEntries(archive: Archive, onProgress: ProgressCallback): AsyncGenerator<ZipEntry> {
  const { file, rootPrefix, manifest } = archive;
  const pendingNames = new Map(manifest.files.map((digest) => [getEntryKey(digest), digest.name]));
  for await (const entry of readZipEntries(file)) {
    await onProgress(1 - pendingNames.size / manifest.files.length);
    if (!entry.name.startsWith(rootPrefix)) continue;
    const key = getEntryKey({ ...entry, name: entry.name.slice(rootPrefix.length) });
    const name = pendingNames.get(key);
    if (name === undefined) continue;
    pendingNames.delete(key);
    yield { ...entry, name };
  }
  const missingName = [...pendingNames.values()].find((name) => !(archive.areDocumentsOptional && isDocument(name)));
  if (missingName !== undefined) throw createDamagedEntryError(missingName, 'is missing or was changed');
}

/** Yields the Sessions one at a time, so that only one Session's samples are in memory. */
export async function* readSessions(archive: Archive, onProgress: ProgressCallback): AsyncGenerator<ArchivedSession> {
  for await (const { name, readBytes } of readListedEntries(archive, onProgress)) {
    if (name.startsWith(SESSION_ENTRY_PREFIX)) yield parseSession(name, await readBytes());
  }
}

function parseSession(name: string, bytes: Uint8Array): ArchivedSession {
  return parseEntry(archivedSessionSchema, name, decodeJson(bytes));
}

/** Reads every listed entry and checks checksums, schemas and references. Passes each Session to `onSession`. */
export async function verifyArchive(
  archive: Archive,
  onProgress: ProgressCallback,
  onSession?: (archivedSession: ArchivedSession) => Promise<void>,
): Promise<Configuration> {
  const { files, recordCount } = archive.manifest;
  const unreferencedNames = new Set(files.map(({ name }) => name));
  if (unreferencedNames.size < files.length) throw createDamagedEntryError(MANIFEST_ENTRY_NAME, 'holds invalid data');
  const measurementIds = new Set<string>();
  const editIds = new Set<string>();
  let configuration: Configuration | null = null;

  for await (const { name, readBytes } of readListedEntries(archive, onProgress)) {
    const bytes = await readBytes();
    if (name === CONFIGURATION_ENTRY_NAME) configuration = parseEntry(configurationSchema, name, decodeJson(bytes));
    if (!name.startsWith(SESSION_ENTRY_PREFIX)) continue;
    const archivedSession = parseSession(name, bytes);
    const { session, measurements, photos, edits } = archivedSession;
    const isConsistent =
      name === getSessionEntryName(session.id) &&
      addUniqueIds(measurementIds, measurements) &&
      addUniqueIds(editIds, edits) &&
      photos.every(({ id }) => unreferencedNames.delete(getPhotoEntryName(id)));
    if (!isConsistent) throw createDamagedEntryError(name, 'holds invalid data');
    await onSession?.(archivedSession);
  }
  if (!configuration || measurementIds.size !== recordCount) {
    throw createDamagedEntryError(MANIFEST_ENTRY_NAME, 'holds invalid data');
  }
  return configuration;
}

/** Returns false if `ids` already held the id of one of `items`. */
function addUniqueIds(ids: Set<string>, items: readonly { id: string }[]): boolean {
  const expectedSize = ids.size + items.length;
  for (const { id } of items) ids.add(id);
  return ids.size === expectedSize;
}
