/** Reads and writes ZIP files without zip.js or the app's writer, so that both are checked against a second implementation. */
import { crc32, deflateRawSync } from 'node:zlib';

export type ZipFile = {
  /** A Buffer is written as it is, without the UTF-8 flag. */
  name: string | Buffer;
  bytes: Buffer;
  /** These replace the header values. */
  declaredSize?: number;
  flags?: number;
  method?: number;
};

const UTF8_FLAG = 0x800;
const DEFLATE_METHOD = 8;

/** Each field is a little-endian `[byteCount, value]`. */
function packFields(...fields: [number, number][]) {
  return Buffer.concat(
    fields.map(([byteCount, value]) => {
      const field = Buffer.alloc(byteCount);
      field.writeUIntLE(value, 0, byteCount);
      return field;
    }),
  );
}

/** Compresses every file with DEFLATE. */
export function zipFiles(files: ZipFile[]) {
  const localRecords: Buffer[] = [];
  const centralRecords: Buffer[] = [];
  let offset = 0;
  for (const { name, bytes, declaredSize = bytes.length, flags = 0, method = DEFLATE_METHOD } of files) {
    const rawName = Buffer.from(name);
    const data = bytes.length > 0 ? deflateRawSync(bytes) : bytes;
    const sharedHeader = Buffer.concat([
      packFields([2, 20], [2, flags | (typeof name === 'string' ? UTF8_FLAG : 0)], [2, bytes.length > 0 ? method : 0]),
      packFields([4, 0x5e27_0000], [4, crc32(bytes)], [4, data.length], [4, declaredSize], [2, rawName.length], [2, 0]),
    ]);
    const localRecord = Buffer.concat([packFields([4, 0x04034b50]), sharedHeader, rawName, data]);
    localRecords.push(localRecord);
    centralRecords.push(
      packFields([4, 0x02014b50], [2, 20]),
      sharedHeader,
      Buffer.alloc(10),
      packFields([4, offset]),
      rawName,
    );
    offset += localRecord.length;
  }
  const directory = Buffer.concat(centralRecords);
  const counts = packFields([4, 0x06054b50], [4, 0], [2, files.length], [2, files.length]);
  return Buffer.concat([...localRecords, directory, counts, packFields([4, directory.length], [4, offset], [2, 0])]);
}

/** Reads the stored entries of an archive that the app wrote, from their local headers. */
export function unzipFiles(zipBytes: Uint8Array) {
  const zip = Buffer.from(zipBytes);
  const files: { name: string; bytes: Buffer }[] = [];
  for (let offset = 0; zip.readUInt32LE(offset) === 0x04034b50;) {
    const nameEnd = offset + 30 + zip.readUInt16LE(offset + 26);
    const dataOffset = nameEnd + zip.readUInt16LE(offset + 28);
    const bytes = zip.subarray(dataOffset, dataOffset + zip.readUInt32LE(offset + 18));
    files.push({ name: zip.toString('utf8', offset + 30, nameEnd), bytes });
    offset = dataOffset + bytes.length;
  }
  return files;
}

export function readZipText(zipBytes: Uint8Array, namePrefix: string) {
  return unzipFiles(zipBytes)
    .find(({ name }) => name.startsWith(namePrefix))!
    .bytes.toString();
}

/** Changes the first JSON entry whose name starts with `namePrefix`, and corrects the manifest's checksums. */
export function editJsonEntry(zipBytes: Uint8Array, namePrefix: string, editJson: (json: any) => unknown) {
  const files = unzipFiles(zipBytes);
  function rewriteFile(prefix: string, edit: typeof editJson) {
    const file = files.find(({ name }) => name.startsWith(prefix))!;
    const json = JSON.parse(file.bytes.toString());
    edit(json);
    file.bytes = Buffer.from(JSON.stringify(json));
    return file;
  }
  const { name, bytes } = rewriteFile(namePrefix, editJson);
  rewriteFile('manifest.json', (manifest) => {
    const digest = manifest.files?.find((file: ZipFile) => file.name === name) ?? {};
    Object.assign(digest, { sizeBytes: bytes.length, crc32: crc32(bytes) });
  });
  return zipFiles(files);
}
