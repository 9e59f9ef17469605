/** Synchronous string storage. `setString` throws when the value cannot be stored. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): string[];
  /** Removes every key and the file space that old values occupy. */
  clearAll(): void;
}

/** WAV files, addressed by file name because iOS moves the app's directory on update. */
export interface ClipStore {
  writeClip(fileName: string, bytes: Uint8Array): void;
  /** A missing file is ignored. */
  deleteClip(fileName: string): void;
  listClips(): string[];
  getClipUri(fileName: string): string;
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
