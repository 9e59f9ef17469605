import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '~/services/storage/types';

/** Names the file on disk; changing it makes stored data unreachable. */
const STORAGE_ID = 'asayomi';

export function createKeyValueStorage(): KeyValueStorage {
  // By default MMKV discards every key after a checksum error, which a power loss can cause.
  const mmkv = createMMKV({ id: STORAGE_ID, recoveryStrategy: 'recover-on-error' });
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: (key) => mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
    clearAll() {
      mmkv.clearAll();
      mmkv.trim();
    },
  };
}
