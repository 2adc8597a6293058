/** An in-memory subset of expo-file-system. It tests the adapters' logic, not the library's behaviour on a device. */
export const disk = { files: new Map<string, Buffer>(), isAppendIgnored: false };

const joinUri = (segments) => segments.map((segment) => (segment.uri ?? segment).replace(/\/$/, '')).join('/');

export const FileMode = { ReadOnly: 'r' };
export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

export class File {
  static pickFileAsync = jest.fn();
  constructor(...segments) {
    this.uri = joinUri(segments);
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri).length;
  }
  get parentDirectory() {
    return new Directory(this.uri.replace(/[^/]*$/, ''));
  }
  delete() {
    disk.files.delete(this.uri);
  }
  write(bytes, { append }) {
    const previousChunks = append && !disk.isAppendIgnored ? [disk.files.get(this.uri)] : [];
    disk.files.set(this.uri, Buffer.concat([...previousChunks, bytes]));
  }
  open() {
    let offset = 0;
    return { readBytes: (byteCount) => disk.files.get(this.uri).subarray(offset, (offset += byteCount)), close() {} };
  }
  async copy(target, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error(`${target.uri} already exists`);
    disk.files.set(target.uri, disk.files.get(this.uri));
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn();
  exists = true;
  constructor(...segments) {
    this.uri = `${joinUri(segments)}/`;
  }
  create() {}
  delete() {
    for (const uri of disk.files.keys()) if (uri.startsWith(this.uri)) disk.files.delete(uri);
  }
  /** Like an Android document provider, returns a URI that does not contain the name. */
  createFile() {
    const file = new File(this, `document-${disk.files.size}`);
    disk.files.set(file.uri, Buffer.alloc(0));
    return file;
  }
}
