/** An in-memory expo-file-system that throws where the native one does. */
export const files = new Map<string, Uint8Array>();
const directories = new Set<string>();

export function resetFileSystem() {
  files.clear();
  directories.clear();
}

export const Paths = { document: 'file:///documents' };

export class Directory {
  uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }
  get exists() {
    return directories.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    directories.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return [...files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }
}

export class File {
  uri: string;

  constructor(parent: Directory | string, fileName?: string) {
    this.uri = typeof parent === 'string' ? parent : `${parent.uri}/${fileName}`;
  }
  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
  get exists() {
    return files.has(this.uri);
  }
  write(bytes: Uint8Array) {
    const directoryUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
    if (!directories.has(directoryUri)) throw new Error(`${directoryUri} does not exist`);
    files.set(this.uri, bytes);
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}
