import type { ClipStore, KeyValueStorage, TokenStore } from '~/services/storage/types';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly valuesByKey = new Map<string, string>();
  isFull = false;

  getString(key: string): string | undefined {
    return this.valuesByKey.get(key);
  }

  setString(key: string, value: string): void {
    if (this.isFull) throw new Error(`No space left for the key ${key}`);
    this.valuesByKey.set(key, value);
  }

  removeKey(key: string): void {
    this.valuesByKey.delete(key);
  }

  listKeys(): string[] {
    return [...this.valuesByKey.keys()];
  }

  clearAll(): void {
    this.valuesByKey.clear();
  }
}

export class FakeClipStore implements ClipStore {
  readonly bytesByFileName = new Map<string, Uint8Array>();
  isFull = false;

  writeClip(fileName: string, bytes: Uint8Array): void {
    if (this.isFull) throw new Error(`No space left for the clip ${fileName}`);
    this.bytesByFileName.set(fileName, bytes);
  }

  deleteClip(fileName: string): void {
    this.bytesByFileName.delete(fileName);
  }

  listClips(): string[] {
    return [...this.bytesByFileName.keys()];
  }

  getClipUri(fileName: string): string {
    return `file:///clips/${fileName}`;
  }
}

export class FakeTokenStore implements TokenStore {
  token: string | null = null;

  async readToken(): Promise<string | null> {
    return this.token;
  }

  async writeToken(token: string): Promise<void> {
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    this.token = null;
  }
}
