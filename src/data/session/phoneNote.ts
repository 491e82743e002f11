import type { z } from 'zod';
import type { KeyValueStore } from '../../services/storage/keyValueStore';
import { KEY_PREFIX, parseStored } from '../storage/accountStorage';

/** A small value that belongs to no account, kept for the next launch if there is room. */
export class PhoneNote<Value> {
  constructor(
    private readonly storage: KeyValueStore,
    private readonly name: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  async read(): Promise<Value | null> {
    return parseStored(this.schema, await this.storage.getItem(KEY_PREFIX + this.name));
  }

  /** Null removes it. */
  async write(value: Value | null): Promise<void> {
    const key = KEY_PREFIX + this.name;
    const written = value
      ? this.storage.setItem(key, JSON.stringify(value))
      : this.storage.multiRemove([key]);
    // A full disk must stop neither a sign-in nor a sign-out.
    await written.catch(() => undefined);
  }
}
