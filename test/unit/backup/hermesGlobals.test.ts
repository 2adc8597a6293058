/** Runs the ZIP layer on the globals that React Native and Expo give Hermes. The engine itself is still V8. */
import { randomBytes } from 'node:crypto';
import { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';
import { unzipFiles, zipFiles } from '../../integration/backup/zipFiles';

const ABSENT_GLOBALS = ['WebAssembly', 'Worker', 'CompressionStream', 'DecompressionStream', 'crypto'];
/** React Native has these, but its Blob cannot be built from bytes. */
const UNUSABLE_GLOBALS = ['Blob', 'Response'];
const NodeTransformStream = TransformStream;

const replacements = {
  ...Object.fromEntries([...ABSENT_GLOBALS, ...UNUSABLE_GLOBALS].map((name) => [name, undefined])),
  AbortController: jest.requireActual('abort-controller').AbortController,
  AbortSignal: jest.requireActual('abort-controller').AbortSignal,
  navigator: { product: 'ReactNative' },
};
for (const [name, value] of Object.entries(replacements)) Object.defineProperty(globalThis, name, { value });
jest.requireActual('expo/virtual/streams.js');

// zip.js captures the globals when it loads.
const { readZipEntries } = jest.requireActual<typeof import('../../../src/storage/backup/zipReader')>(
  '../../../src/storage/backup/zipReader',
);
const { writeZipFile } = jest.requireActual<typeof import('../../../src/storage/backup/zipWriter')>(
  '../../../src/storage/backup/zipWriter',
);

const PATH = 'temporary/test.zip';
/** Both span several of zip.js's 256 KiB chunks, and the photo holds a whole ZIP file with all its signatures. */
const FILES = [
  {
    name: 'reports/東京.html',
    bytes: Buffer.from(JSON.stringify(Array.from({ length: 90_000 }, (_, index) => index))),
  },
  {
    name: 'photos/a.jpg',
    bytes: Buffer.concat([randomBytes(600_000), zipFiles([{ name: 'a', bytes: Buffer.from('a') }])]),
  },
];

async function readFiles(zipBytes: Uint8Array) {
  const fileStore = new MemoryFileStore();
  await fileStore.writeFile(PATH, zipBytes);
  const files = [];
  for await (const entry of readZipEntries(await fileStore.openReader(PATH))) {
    files.push({ name: entry.name, bytes: Buffer.from(await entry.readBytes()) });
  }
  return files;
}

const encodeFiles = (files: typeof FILES) => files.map(({ name, bytes }) => [name, bytes.toString('base64')]);

test("a stored archive is written, and read back through Expo's streams", async () => {
  expect(TransformStream).not.toBe(NodeTransformStream);
  const fileStore = new MemoryFileStore();
  await writeZipFile(fileStore, { path: PATH, modifiedAt: Date.UTC(2027, 0) }, async (addEntry) => {
    for (const { name, bytes } of FILES) await addEntry(name, bytes);
  });
  const zipBytes = await fileStore.readFile(PATH);
  expect(encodeFiles(unzipFiles(zipBytes))).toEqual(encodeFiles(FILES));
  expect(encodeFiles(await readFiles(zipBytes))).toEqual(encodeFiles(FILES));
});

test('a DEFLATE archive inflates without WebAssembly, workers or DecompressionStream', async () => {
  expect(encodeFiles(await readFiles(zipFiles(FILES)))).toEqual(encodeFiles(FILES));
});

test('a flipped bit in DEFLATE data is reported as damage', async () => {
  const zipBytes = zipFiles(FILES);
  zipBytes[zipBytes.length - 100_000]! ^= 1;
  await expect(readFiles(zipBytes)).rejects.toMatchObject({ code: 'backupDamaged' });
});
