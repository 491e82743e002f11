import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from './tokenStore';

const TOKEN_KEY = 'sessionToken';

// A session belongs to one phone, and must not follow a backup onto another.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY, options),
  save: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
};
