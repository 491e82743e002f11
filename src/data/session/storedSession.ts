import type { Profile } from '../../domain/records/profile';
import type { Services } from '../../services/services';
import { AccountStorage, FORMAT_KEY, QUEUE_FOLDER } from '../storage/accountStorage';
import { PhoneNote } from '../storage/phoneNote';

type Stores = Pick<Services, 'storage' | 'tokenStore'>;

const markerIn = ({ storage }: Stores): PhoneNote<'session'> => new PhoneNote(storage, 'session');

export interface StoredSession {
  token: string;
  /** As it was at sign-in. The cache has the current one. */
  profile: Profile;
}

export async function storeSession(
  stores: Stores,
  { token, profile }: StoredSession,
): Promise<void> {
  await stores.tokenStore.save(token);
  await markerIn(stores).write({ profile });
}

/** Also finishes a wipe that was cut short. Rejects while the keychain is locked. */
export async function resumeSession(stores: Stores): Promise<StoredSession | null> {
  const marker = await markerIn(stores).read();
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
  await markerIn(stores).writeIfRoom(marker);
  await wipe(stores, marker);
}

async function wipe(stores: Stores, marker: { wiping: string; keepQueue: boolean }): Promise<void> {
  await stores.tokenStore.clear();
  const account = new AccountStorage(stores.storage, marker.wiping);
  const keys = await account.keys();
  const isOfQueue = (key: string): boolean => key.startsWith(QUEUE_FOLDER) || key === FORMAT_KEY;
  await account.remove(keys.filter((key) => !(marker.keepQueue && isOfQueue(key))));
  await markerIn(stores).write(null);
}
