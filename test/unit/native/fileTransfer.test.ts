import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createFileTransfer } from '../../../src/adapters/fileTransfer';
import { Directory, disk, File } from './expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystemMock'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: {} }));

const DATA_URI = 'file:///documents/data';
const DIRECTORY_URIS = { android: 'content://drive/tree', ios: 'file:///drive' };
/** More than two chunks, with a period that does not divide the chunk size. */
const CONTENT = Buffer.alloc(2_500_000, 'abcdefg');
const OUTGOING_FILE = { path: 'temporary/source', fileName: 'Backup [1].zip', mimeType: 'application/zip' };

function createTransfer(os) {
  Platform.OS = os;
  Object.assign(disk, { files: new Map([[`${DATA_URI}/${OUTGOING_FILE.path}`, CONTENT]]), isAppendIgnored: false });
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory(DIRECTORY_URIS[os]));
  return createFileTransfer({ clock: { setTimeout: (callback) => callback() } });
}
const listUris = (directoryUri) => [...disk.files.keys()].filter((uri) => uri.startsWith(directoryUri));

test.each(['android', 'ios'])('%s keeps files of the same name and reads back the last one', async (os) => {
  const destination = await createTransfer(os).pickDestination('directory');
  for (let index = 0; index < 3; index++) await destination.sendFile(OUTGOING_FILE);
  const sentUris = listUris(DIRECTORY_URIS[os]);
  expect(sentUris.map((uri) => disk.files.get(uri).equals(CONTENT))).toEqual([true, true, true]);

  disk.files.set(sentUris[2], Buffer.from('changed on the drive'));
  await destination.readBackFile('temporary/copy');
  expect(disk.files.get(`${DATA_URI}/temporary/copy`).toString()).toBe('changed on the drive');
});

test('iOS numbers a duplicate name before its last extension', async () => {
  const destination = await createTransfer('ios').pickDestination('directory');
  for (let index = 0; index < 2; index++) await destination.sendFile({ ...OUTGOING_FILE, fileName: 'St. Anne.pdf' });
  expect(listUris(DIRECTORY_URIS.ios)).toEqual(['file:///drive/St. Anne.pdf', 'file:///drive/St. Anne (2).pdf']);
});

test('a document provider that ignores the append mode causes an error and no partial file', async () => {
  const destination = await createTransfer('android').pickDestination('directory');
  disk.isAppendIgnored = true;
  await expect(destination.sendFile(OUTGOING_FILE)).rejects.toThrow('expected 2500000');
  expect(listUris(DIRECTORY_URIS.android)).toEqual([]);
});

test.each([
  ['android', 'ERR_PICKER_CANCELLED'],
  ['ios', 'ERR_FILE_PICKING_CANCELLED'],
])('%s distinguishes a cancelled directory picker from a failed one', async (os, code) => {
  const transfer = createTransfer(os);
  Directory.pickDirectoryAsync.mockRejectedValueOnce({ code }).mockRejectedValueOnce(new Error('No activity'));
  expect(await transfer.pickDestination('directory')).toBeNull();
  await expect(transfer.pickDestination('directory')).rejects.toThrow('No activity');
});

test('a shared copy has the user-visible name and stays until the next share', async () => {
  const transfer = createTransfer('android');
  await (await transfer.pickDestination('share')).sendFile(OUTGOING_FILE);
  const expectedUri = 'file:///cache/sharing/Backup%20%5B1%5D.zip';
  expect(shareAsync).toHaveBeenCalledWith(expectedUri, { mimeType: 'application/zip' });
  expect(listUris('file:///cache')).toEqual([expectedUri]);
  await transfer.pickDestination('share');
  expect(listUris('file:///cache')).toEqual([]);
});

test.each([
  { os: 'android', maxBytes: 3, expectedResult: 'imported', isPickedFileKept: true },
  { os: 'android', maxBytes: 2, expectedResult: 'tooLarge', isPickedFileKept: true },
  { os: 'ios', maxBytes: 3, expectedResult: 'imported', isPickedFileKept: false },
  { os: 'ios', maxBytes: 2, expectedResult: 'tooLarge', isPickedFileKept: false },
])('import deletes only a private copy: %j', async ({ os, maxBytes, expectedResult, isPickedFileKept }) => {
  const transfer = createTransfer(os);
  const pickedFile = new File(DIRECTORY_URIS[os], 'picked.zip');
  disk.files.set(pickedFile.uri, Buffer.from('zip'));
  File.pickFileAsync.mockResolvedValue({ result: pickedFile, canceled: false });
  expect(await transfer.importFile('temporary/import', maxBytes)).toBe(expectedResult);
  expect(disk.files.has(`${DATA_URI}/temporary/import`)).toBe(expectedResult === 'imported');
  expect(pickedFile.exists).toBe(isPickedFileKept);
});
