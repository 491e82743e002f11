import { createApiClient, type ApiClient } from '../data/api/apiClient';
import {
  endStoredSession,
  resumeSession,
  storeSession,
  type StoredSession,
} from '../data/storage/storedSession';
import { Replica } from '../data/sync/replica';
import { Syncer } from '../data/sync/syncer';
import { NO_ACCOUNT, useAccountStore } from './accountStore';
import { tickClock } from './clockStore';
import { accountIfOpen, currentAccount, setCurrentAccount } from './currentAccount';
import { device } from './device';
import { failureOf } from './failure';
import { formDrafts } from './formDrafts';
import { startNotifier, stopNotifier } from './notifier';
import { currentWording } from './preferenceStore';
import { describePhoneInProfile } from './profileActions';
import { readNearbyQuietly, sensorTurns } from './sensorActions';
import { syncNow } from './syncActions';
import { toastIfFails } from './toastStore';

const apiWith = (token?: string): ApiClient =>
  createApiClient(device().apiUrl, device().network, token);

export async function resumeAccount(): Promise<void> {
  const session = await resumeSession(device());
  if (session) await openAccount(session);
  else useAccountStore.setState({ phase: 'signedOut' });
}

/** Without a session there is no sync to tell whether the server is in reach. */
async function noteLinkFrom(request: Promise<unknown>): Promise<void> {
  const failure = await request.then(() => null, failureOf);
  useAccountStore.setState({ link: failure === 'offline' ? 'offline' : 'online' });
}

export function probeLink(): Promise<void> {
  return noteLinkFrom(apiWith()('health', {}));
}

export async function requestSignInCode(email: string): Promise<void> {
  const request = apiWith()('requestCode', {
    body: { email, language: currentWording().language },
  });
  await Promise.all([noteLinkFrom(request), request]);
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  const session = await apiWith()('verifyCode', { body: { email, code } });
  await storeSession(device(), session);
  await openAccount(session);
}

/** Does not wait for the server: with no link, the forgotten token expires unused. */
export async function signOut(): Promise<void> {
  currentAccount().api('signOut', {}).catch(failureOf);
  await closeAccount('signedOut');
}

export async function signOutOtherPhones(): Promise<void> {
  await currentAccount().api('signOutOthers', {});
}

export async function deleteAccount(): Promise<void> {
  await currentAccount().api('deleteAccount', {});
  await closeAccount('signedOut');
}

/** What happens each time that the app comes to the front. */
export async function refreshAccount(): Promise<void> {
  const synced = syncNow();
  // Reading waits for the link only while the phone does not know its vehicles yet.
  if (!useAccountStore.getState().hasSynced) await synced;
  await Promise.all([synced.then(describePhoneInProfile), readNearbyQuietly()]);
}

async function openAccount({ token, profile }: StoredSession): Promise<void> {
  const send = apiWith(token);
  const api: ApiClient = (name, input) =>
    send(name, input).catch((error: unknown) => {
      const expired = failureOf(error) === 'signedOut' && accountIfOpen()?.api === api;
      if (expired) toastIfFails(closeAccount('expired'));
      throw error;
    });
  const replica = await Replica.open(device(), profile);
  replica.onChange = () => {
    const { skewMs } = useAccountStore.getState();
    useAccountStore.setState(replica.state());
    if (useAccountStore.getState().skewMs !== skewMs) tickClock();
  };
  setCurrentAccount({ api, replica, syncer: new Syncer(replica, api, device().now) });

  replica.onChange();
  useAccountStore.setState({ phase: 'signedIn', link: 'online' });
  startNotifier(replica.storage);
  toastIfFails(refreshAccount());
}

async function closeAccount(phase: 'signedOut' | 'expired'): Promise<void> {
  const { replica } = currentAccount();
  setCurrentAccount(null);
  sensorTurns.stop();
  formDrafts.clear();
  try {
    await Promise.allSettled([replica.close(), stopNotifier()]);
    await endStoredSession(device(), replica.state().profile.id, {
      keepQueue: phase === 'expired',
    });
    device().files.forgetCopies();
  } finally {
    useAccountStore.setState({ ...NO_ACCOUNT, phase });
  }
}
