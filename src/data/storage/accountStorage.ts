import type { z } from 'zod';
import type { KeyValueStore } from '../../services/storage/keyValueStore';

/** Names the layout of the keys. What they hold is versioned in `migrations.ts`. */
export const KEY_PREFIX = 'v1/';

export const FORMAT_KEY = 'format';
export const QUEUE_FOLDER = 'queue/';

export class StorageFull extends Error {
  constructor(options: ErrorOptions) {
    super('The phone could not store this', options);
  }
}

/** The stored value with its schema's defaults, or null if it is missing or damaged. */
export function parseStored<Value>(schema: z.ZodType<Value>, text: string | null): Value | null {
  try {
    return schema.safeParse(JSON.parse(text ?? 'null')).data ?? null;
  } catch {
    return null;
  }
}

/** One account's corner of the phone's storage. */
export class AccountStorage {
  private readonly prefix: string;

  constructor(
    private readonly store: KeyValueStore,
    accountId: string,
  ) {
    this.prefix = `${KEY_PREFIX}${accountId}/`;
  }

  async keys(): Promise<string[]> {
    const all = await this.store.getAllKeys();
    return all
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  async read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    return parseStored(schema, await this.store.getItem(this.prefix + key));
  }

  /** The sound values among `keys`, by key, and the keys of the damaged ones. */
  async readMany<Value>(
    keys: readonly string[],
    schema: z.ZodType<Value>,
  ): Promise<{ sound: Map<string, Value>; damaged: string[] }> {
    const sound = new Map<string, Value>();
    const texts =
      keys.length > 0 ? await this.store.multiGet(keys.map((key) => this.prefix + key)) : [];
    for (const [key, text] of texts) {
      const value = parseStored(schema, text);
      if (value !== null) sound.set(key.slice(this.prefix.length), value);
    }
    return { sound, damaged: keys.filter((key) => !sound.has(key)) };
  }

  /** Resolves with the number of characters written. */
  async write(entries: readonly (readonly [key: string, value: unknown])[]): Promise<number> {
    if (entries.length === 0) return 0;
    const texts = entries.map(([key, value]): [string, string] => [
      this.prefix + key,
      JSON.stringify(value),
    ]);
    try {
      await this.store.multiSet(texts);
    } catch (cause) {
      throw new StorageFull({ cause });
    }
    return texts.reduce((sum, [, text]) => sum + text.length, 0);
  }

  /** For what the server can send again. False if there was no room. */
  writeIfRoom(entries: Parameters<AccountStorage['write']>[0]): Promise<boolean> {
    return this.write(entries).then(
      () => true,
      () => false,
    );
  }

  async remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await this.store.multiRemove(keys.map((key) => this.prefix + key));
  }
}
