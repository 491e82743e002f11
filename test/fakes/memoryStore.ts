import type { KeyValueStore } from '../../src/services/storage/keyValueStore';
import type { TokenStore } from '../../src/services/token/tokenStore';

/** A phone's storage. Like the real one, it writes several keys one after the other. */
export class MemoryStore implements KeyValueStore {
  /** Refuses whatever would take more room. */
  full = false;
  /** The app dies after this many more changes of a key: every later one fails. */
  changesLeft = Infinity;

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.multiSet([[key, value]]);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    for (const [key, value] of entries) {
      this.spendChange();
      if (this.full && value.length > (this.values.get(key)?.length ?? 0)) {
        throw new Error('database or disk is full');
      }
      this.values.set(key, value);
    }
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.spendChange();
      this.values.delete(key);
    }
  }

  get killed(): boolean {
    return this.changesLeft < 0;
  }

  private spendChange(): void {
    if (--this.changesLeft < 0) throw new Error('The app was killed');
  }
}

export function memoryTokenStore(): TokenStore {
  let stored: string | null = null;
  return {
    read: async () => stored,
    save: async (token) => void (stored = token),
    clear: async () => void (stored = null),
  };
}
