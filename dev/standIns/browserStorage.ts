import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { KeyValueStore } from '../../src/services/storage/keyValueStore';
import type { TokenStore } from '../../src/services/token/tokenStore';
import { PHONE_NUMBER } from './addresses';

const database = createStore(`cranklight-phone-${PHONE_NUMBER}`, 'values');

/** IndexedDB, since in a browser AsyncStorage is one small localStorage that all phones would share. */
export const browserStorage: KeyValueStore = {
  getAllKeys: () => keys<string>(database),
  getItem: async (key) => (await get<string>(key, database)) ?? null,
  setItem: (key, value) => set(key, value, database),
  async multiGet(wanted) {
    const values = await getMany<string>([...wanted], database);
    return wanted.map((key, place) => [key, values[place] ?? null]);
  },
  multiSet: (entries) => setMany(entries, database),
  multiRemove: (unwanted) => delMany([...unwanted], database),
};

const TOKEN_KEY = `workbench/token-${PHONE_NUMBER}`;

export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  save: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};
