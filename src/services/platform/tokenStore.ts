import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { TokenStore } from '~/services/storage/types';

const TOKEN_KEY = 'sessionToken';
/** With the default accessibility, a background task cannot read the token on a locked iPhone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStore(): TokenStore {
  return {
    readToken: () => getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
    writeToken: (token) => setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
    deleteToken: () => deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
  };
}
