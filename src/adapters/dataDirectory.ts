import { Directory, File, Paths } from 'expo-file-system';

/** Holds the database and every FileStore path. iOS moves it on update, so its URI is never persisted. */
export function getDataDirectory(): Directory {
  return new Directory(Paths.document, 'data');
}

export function getDataFile(path: string): File {
  return new File(getDataDirectory(), path);
}

/** Creates the parent directory of the FileStore `path` and returns the file, which may or may not exist. */
export function prepareDataFile(path: string): File {
  const file = getDataFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
