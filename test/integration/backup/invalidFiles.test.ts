import * as fc from 'fast-check';
import { createTestApp, type TestApp } from '../../support/testApp';
import { createRestoredApp, createSourceBackup, readAppData, restoreFile, type SourceBackup } from './backupScenarios';
import { editJsonEntry, unzipFiles, zipFiles, type ZipFile } from './zipFiles';

let source: SourceBackup;
let app: TestApp;

beforeAll(async () => {
  source = await createSourceBackup();
});

beforeEach(async () => {
  app = await createTestApp();
});

/** Also expects that the restore asked nothing, began no write and left no file. */
async function expectRefusal(bytes: Uint8Array, code: string, expectedText: string | RegExp) {
  const operationNames = new Set<string>();
  const confirmSettingsReplacement = jest.fn();
  app.beforeOperation = (name) => void operationNames.add(name);
  await expect(restoreFile(app, bytes, confirmSettingsReplacement)).rejects.toMatchObject({
    code,
    userMessage: expect.stringMatching(expectedText),
  });
  expect([...operationNames].filter((name) => /^(BEGIN|INSERT|UPDATE|writeFile|openWriter)/.test(name))).toEqual([]);
  expect(confirmSettingsReplacement).not.toHaveBeenCalled();
  expect(app.dependencies.fileStore.files.size).toBe(0);
}

/** Zips the backup again with `changes` applied to the entries under `namePrefix`. Null removes them. */
function replaceEntries(namePrefix: string, changes: Partial<ZipFile> | null) {
  return zipFiles(
    unzipFiles(source.bytes).flatMap((file): ZipFile[] => {
      if (!file.name.startsWith(namePrefix)) return [file];
      return changes ? [{ ...file, ...changes }] : [];
    }),
  );
}

const addEntries = (...files: ZipFile[]) => zipFiles([...unzipFiles(source.bytes), ...files]);
const TEXT_BYTES = Buffer.from('Date,Site,Verdict\n2027-01-07,Mill Road 4,Pass\n');

test.each([
  ['a CSV that a spreadsheet saved again', () => replaceEntries('records.csv', { bytes: TEXT_BYTES })],
  ['a removed report', () => replaceEntries('reports/', null)],
])('%s does not keep the records from being restored', async (_description, buildFile) => {
  expect(await readAppData(await createRestoredApp(buildFile()))).toEqual(source.data);
});

test('a file cut off anywhere is reported as incomplete', async () => {
  for (const end of [0, 3, 21, 22, 1_000, -200, -22, -3]) {
    await expectRefusal(source.bytes.subarray(0, end), 'backupTruncated', 'incomplete');
  }
});

test('a flipped bit is refused, or lies in a header field that does not affect the data', async () => {
  const offsets = fc.noBias(fc.nat({ max: 999_999 })).map((value) => Math.floor((value / 1e6) * source.bytes.length));
  const directoryOffsets = fc.integer({ min: source.bytes.length - 900, max: source.bytes.length - 1 });
  const property = fc.asyncProperty(fc.oneof(offsets, directoryOffsets), fc.nat(7), async (offset, bitIndex) => {
    const emptyApp = await createTestApp();
    const emptyData = await readAppData(emptyApp);
    const bytes = source.bytes.slice();
    bytes[offset]! ^= 1 << bitIndex;
    const code = await restoreFile(emptyApp, bytes).then(
      () => 'restored',
      (error) => error.code,
    );
    expect(code).toMatch(/^(restored|backup)/);
    expect(await readAppData(emptyApp)).toEqual(code === 'restored' ? source.data : emptyData);
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});

test.each<[string, () => Uint8Array, string, string | RegExp]>([
  ['a CSV file', () => TEXT_BYTES, 'backupForeign', 'not a backup'],
  ['another ZIP file', () => zipFiles([{ name: 'a.csv', bytes: TEXT_BYTES }]), 'backupForeign', 'not a backup'],
  [
    'a foreign manifest',
    () => zipFiles([{ name: 'manifest.json', bytes: Buffer.from('{"formatVersion":2}') }]),
    'backupForeign',
    'not a backup',
  ],
  [
    'a newer format',
    () => editJsonEntry(source.bytes, 'manifest', (json) => Object.assign(json, { formatVersion: 2, files: null })),
    'backupNewer',
    'newer version',
  ],
  ['an encrypted file', () => replaceEntries('', { flags: 1 }), 'backupEncrypted', 'password'],
  ['LZMA compression', () => replaceEntries('', { method: 14 }), 'backupUnsupported', 'compressed in a way'],
  ['a lost manifest', () => replaceEntries('manifest', null), 'backupDamaged', '"manifest.json" is missing'],
  ['a lost photo', () => replaceEntries('photos/', null), 'backupDamaged', /"photos.*jpg" is missing/],
  ['a lost test', () => replaceEntries('data/sessions/', null), 'backupDamaged', /"data.*json" is missing/],
  ['a replaced photo', () => replaceEntries('photos/', { bytes: TEXT_BYTES }), 'backupDamaged', /"photos.*was changed/],
  [
    'two backups in one file',
    () => addEntries(...unzipFiles(source.bytes).map(({ name, bytes }) => ({ name: `old/${name}`, bytes }))),
    'backupAmbiguous',
    'more than one backup',
  ],
])('%s is refused with its cause', (_description, createFile, code, expectedText) =>
  expectRefusal(createFile(), code, expectedText),
);

test('a verdict changed in an editor, at the same length, is refused', async () => {
  const name = `data/sessions/${source.olderTest.session.id}`;
  const text = unzipFiles(source.bytes)
    .find((file) => file.name.startsWith(name))!
    .bytes.toString();
  const bytes = Buffer.from(text.replace('"verdict":"fail"', '"verdict":"pass"'));
  await expectRefusal(replaceEntries(name, { bytes }), 'backupDamaged', 'was changed');
});

test.each<[string, string, (json: any) => unknown]>([
  ['a photo id that is a path', 'data/sessions', (json) => (json.photos[0].id = '../../database')],
  ['a photo without an entry', 'data/sessions', (json) => (json.photos[0].id = 'absent')],
  [
    'a record id used twice',
    'data/sessions',
    (json) => (json.measurements[0].id = source.olderTest.measurements[0]!.id),
  ],
  [
    'a record of another test',
    'data/sessions',
    (json) => (json.measurements[0].sessionId = source.olderTest.session.id),
  ],
  [
    'an edit of another test',
    'data/sessions',
    (json) => json.edits.push({ ...source.olderTest.edits[1], id: 'new', sessionId: json.session.id }),
  ],
  ['a test without records', 'data/sessions', (json) => (json.measurements = [])],
  ['an unknown verdict', 'data/sessions', (json) => (json.measurements[0].verdict = 'good')],
  ['a sample that is text', 'data/sessions', (json) => (json.measurements[0].samples = [[0, '1']])],
  ['a time outside the range of Date', 'data/sessions', (json) => (json.session.startedAt = 1e300)],
  ['an unknown unit', 'data/settings', (json) => (json.settings.unit = 'atm')],
  ['a wrong record count', 'manifest', (json) => (json.recordCount = 2)],
])('%s is refused although the checksums match', (_description, namePrefix, editJson) =>
  expectRefusal(editJsonEntry(source.bytes, namePrefix, editJson), 'backupDamaged', 'holds invalid data'),
);

test('a record that the tablet holds under another test is refused', async () => {
  const restoredApp = await createRestoredApp(source.bytes);
  await restoredApp.executeSql(`UPDATE measurements SET sessionId = '${source.olderTest.session.id}'`);
  await expect(restoreFile(restoredApp, source.bytes)).rejects.toMatchObject({ code: 'backupDamaged' });
});

test.each(['../photos/a.jpg', 'photos/../../a', '..\\a', '/data/a', 'C:\\a'])('the entry name %s is refused', (name) =>
  expectRefusal(addEntries({ name, bytes: TEXT_BYTES }), 'backupUnsafe', 'outside the backup'),
);

describe('size limits', () => {
  test.each<[string, number, number]>([
    ['over 32 MB', 1, 32_000_001],
    ['over 100 times its size', 2, 30_000_000],
    ['more than 20000 files', 20_000, 0],
  ])(
    '"%s" is refused from the central directory, without reading an entry',
    async (expectedText, fileCount, declaredSize) => {
      const bytes = addEntries(
        ...Array.from({ length: fileCount }, (_, index) => ({
          name: `${index}`,
          bytes: Buffer.alloc(0),
          declaredSize,
        })),
      );
      // Reading the manifest would now report damage instead.
      bytes.fill(0, 0, bytes.indexOf('manifest.json') + 40);
      await expectRefusal(bytes, 'backupTooLarge', expectedText);
    },
  );

  test('an entry that inflates past its declared size is refused', () =>
    expectRefusal(
      replaceEntries('manifest', { bytes: Buffer.alloc(5_000_000), declaredSize: 100 }),
      'backupDamaged',
      'cannot be read',
    ));

  test('a file over 4 GB is refused before it is copied', async () => {
    const importFile = jest.spyOn(app.dependencies.fileTransfer, 'importFile').mockResolvedValue('tooLarge');
    await expectRefusal(source.bytes, 'backupTooLarge', 'over 4 GB');
    expect(importFile).toHaveBeenCalledWith(expect.any(String), 4e9);
  });
});
