/** Each file's content by its URI: bytes, or for a database what `sqlite.ts` keeps. Directories are implied. */
export const files = new Map();

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };
export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };
export const filesIn = (uri) => [...files.keys()].filter((path) => path.startsWith(`${uri}/`));

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get exists() {
    return filesIn(this.uri).length > 0;
  }
  create() {}
  delete() {
    for (const path of filesIn(this.uri)) files.delete(path);
  }
}

export class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri).length;
  }
  create() {
    files.set(this.uri, Buffer.alloc(0));
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error('No such file');
  }
  rename(name) {
    const uri = this.uri.replace(/[^/]+$/, name);
    if (files.has(uri)) throw new Error('The file exists');
    files.set(uri, files.get(this.uri));
    this.delete();
    this.uri = uri;
  }
  open() {
    const { uri } = this;
    return {
      offset: 0,
      readBytes(length) {
        return new Uint8Array(files.get(uri).subarray(this.offset, this.offset + length));
      },
      writeBytes: (bytes) => void files.set(uri, Buffer.concat([files.get(uri), bytes])),
      close() {},
    };
  }
}
