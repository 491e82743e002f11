import { z } from 'zod';
import { FORMAT_KEY, type AccountStorage } from './accountStorage';

type StoredObject = Record<string, unknown>;

export interface Migration {
  keys: RegExp;
  /** After a kill it runs again, on values that it has upgraded too, and must leave those sound. */
  upgrade(value: StoredObject): StoredObject;
}

/** The first takes format 1 to 2. A record that only gains a field needs none: give it a default. */
const MIGRATIONS: readonly Migration[] = [
  // Format 1 dropped the fields that it did not know, so the server must send everything again.
  { keys: /^position$/, upgrade: (position) => ({ ...position, cursor: null }) },
];

/** Brings an account's values up to this release's format, one atomic key at a time. */
export async function migrateStorage(
  storage: AccountStorage,
  allKeys: readonly string[],
  migrations = MIGRATIONS,
): Promise<void> {
  let format = (await storage.read(FORMAT_KEY, z.int())) ?? 1;
  for (const { keys, upgrade } of migrations.slice(format - 1)) {
    for (const key of allKeys.filter((stored) => keys.test(stored))) {
      // What is damaged stays for its reader to report.
      const value = await storage.read(key, z.looseObject({}));
      if (value) await storage.write([[key, upgrade(value)]]);
    }
    // On a full disk the app still opens, and the next launch repeats the step.
    await storage.writeIfRoom([[FORMAT_KEY, ++format]]);
  }
}
