import { createStore, delMany, get, keys, promisifyRequest, set, setMany } from 'idb-keyval';
import type { KeyValueStore } from '../../src/services/storage/keyValueStore';
import type { TokenStore } from '../../src/services/token/tokenStore';
import { PHONE_NUMBER } from './addresses';

const database = createStore(`cranklight-phone-${PHONE_NUMBER}`, 'values');
// It opens while the app's script runs.
void database('readonly', () => undefined);

/** IndexedDB, since in a browser AsyncStorage is one small localStorage that all phones would share. */
export const browserStorage: KeyValueStore = {
  getAllKeys: () => keys<string>(database),
  getItem: async (key) => (await get<string>(key, database)) ?? null,
  setItem: (key, value) => set(key, value, database),
  // One query, as in AsyncStorage, and not one for each key.
  multiGet: (wanted) =>
    database('readonly', async (store) => {
      const sorted = [...wanted].sort();
      const range = IDBKeyRange.bound(sorted[0] ?? '', sorted.at(-1) ?? '');
      const [found, values] = await Promise.all([
        promisifyRequest(store.getAllKeys(range)),
        promisifyRequest<string[]>(store.getAll(range)),
      ]);
      const valueOf = new Map(found.map((key, place) => [key, values[place]]));
      return wanted.map((key) => [key, valueOf.get(key) ?? null] as const);
    }),
  multiSet: (entries) => setMany(entries, database),
  multiRemove: (unwanted) => delMany([...unwanted], database),
};

const TOKEN_KEY = `workbench/token-${PHONE_NUMBER}`;

export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  save: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

// Tests and the benchmark fill a phone's queue through this.
Object.assign(globalThis, { phoneStorage: browserStorage });
