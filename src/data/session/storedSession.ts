import { z } from 'zod';
import { profileSchema, type Profile } from '../../domain/records/profile';
import type { Services } from '../../services/services';
import {
  AccountStorage,
  FORMAT_KEY,
  KEY_PREFIX,
  parseStored,
  QUEUE_FOLDER,
} from '../storage/accountStorage';

const SESSION_KEY = `${KEY_PREFIX}session`;

const wipeSchema = z.object({ wiping: z.string(), keepQueue: z.boolean() });
const markerSchema = z.union([z.object({ profile: profileSchema }), wipeSchema]);

type Stores = Pick<Services, 'storage' | 'tokenStore'>;

export interface StoredSession {
  token: string;
  /** As it was at sign-in. The cache has the current one. */
  profile: Profile;
}

export async function storeSession(
  { storage, tokenStore }: Stores,
  { token, profile }: StoredSession,
): Promise<void> {
  await tokenStore.save(token);
  await storage.setItem(SESSION_KEY, JSON.stringify({ profile }));
}

/** Also finishes a wipe that was cut short. Rejects while the keychain is locked. */
export async function resumeSession(stores: Stores): Promise<StoredSession | null> {
  const marker = parseStored(markerSchema, await stores.storage.getItem(SESSION_KEY));
  if (!marker) {
    // iOS keeps the keychain when an app is deleted, and a new install starts signed out.
    await stores.tokenStore.clear();
  } else if ('wiping' in marker) {
    await wipe(stores, marker);
  } else {
    const token = await stores.tokenStore.read();
    if (token) return { token, profile: marker.profile };
    await endStoredSession(stores, marker.profile.id, { keepQueue: true });
  }
  return null;
}

/** With `keepQueue`, unsent writes wait for this account's next sign-in. */
export async function endStoredSession(
  stores: Stores,
  accountId: string,
  { keepQueue }: { keepQueue: boolean },
): Promise<void> {
  const marker = { wiping: accountId, keepQueue };
  // The marker only guards against a crash. A disk too full for it must not stop the wipe.
  await stores.storage.setItem(SESSION_KEY, JSON.stringify(marker)).catch(() => undefined);
  await wipe(stores, marker);
}

async function wipe(
  { storage, tokenStore }: Stores,
  marker: z.infer<typeof wipeSchema>,
): Promise<void> {
  await tokenStore.clear();
  const account = new AccountStorage(storage, marker.wiping);
  const keys = await account.keys();
  const isOfQueue = (key: string): boolean => key.startsWith(QUEUE_FOLDER) || key === FORMAT_KEY;
  await account.remove(keys.filter((key) => !(marker.keepQueue && isOfQueue(key))));
  await storage.multiRemove([SESSION_KEY]);
}
