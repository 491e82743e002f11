import type { z } from 'zod';
import type { KeyValueStore } from '../../services/storage/keyValueStore';
import { KEY_PREFIX, parseStored, StorageFull } from './accountStorage';
import { PHONE_NOTE_SCHEMAS, type PhoneNotes } from './phoneNoteSchemas';

/** A small stored value that belongs to no account. */
export class PhoneNote<Name extends keyof PhoneNotes> {
  constructor(
    private readonly storage: KeyValueStore,
    private readonly name: Name,
  ) {}

  async read(): Promise<PhoneNotes[Name] | null> {
    const text = await this.storage.getItem(KEY_PREFIX + this.name);
    // Before any schema is touched, so that a first launch builds none.
    if (text === null) return null;
    const schema: z.ZodType = PHONE_NOTE_SCHEMAS[this.name];
    return parseStored(schema, text) as PhoneNotes[Name] | null;
  }

  /** Null removes it. Rejects with StorageFull. */
  write(value: PhoneNotes[Name] | null): Promise<void> {
    const key = KEY_PREFIX + this.name;
    return value
      ? this.storage
          .setItem(key, JSON.stringify(value))
          .catch((cause: unknown) => Promise.reject(new StorageFull({ cause })))
      : this.storage.multiRemove([key]);
  }

  /** For what a full disk must not stop, such as a sign-out. */
  writeIfRoom(value: PhoneNotes[Name] | null): Promise<void> {
    return this.write(value).catch(() => undefined);
  }
}
