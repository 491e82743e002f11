import type { QueuedWrite } from '../data/storage/writeQueue';
import { SECOND_MS } from '../domain/common/time';
import type { EndpointInput, EndpointName } from '../protocol/endpoints';
import type { Change } from '../protocol/write';
import { useAccountStore } from './accountStore';
import { tickClock } from './clockStore';
import { accountIfOpen, currentAccount } from './currentAccount';
import { failureOf } from './failure';

const STREAM_SYNC_EVERY_MS = 2 * SECOND_MS;

/** Never rejects: what went wrong shows in the banner, and the queue waits for the next try. */
export async function syncNow(): Promise<void> {
  const account = accountIfOpen();
  if (!account) return;
  const noteFailure = (error: unknown): void => {
    if (account !== accountIfOpen()) return;
    useAccountStore.setState({ link: failureOf(error) === 'offline' ? 'offline' : 'serverError' });
  };
  try {
    await account.syncer.sync();
    useAccountStore.setState({ link: 'online' });
    account.syncer.fillHistory().catch(noteFailure);
  } catch (error) {
    noteFailure(error);
  }
}

let streamTimer: ReturnType<typeof setTimeout> | undefined;

/** For live frames, which come too often to sync each. */
export function syncSoon(): void {
  streamTimer ??= setTimeout(() => {
    streamTimer = undefined;
    void syncNow();
  }, STREAM_SYNC_EVERY_MS);
}

/** Resolves once the changes are safe on the phone, link or no link. */
export async function saveChanges(changes: readonly Change[]): Promise<void> {
  await currentAccount().replica.submit(changes);
  tickClock();
  void syncNow();
}

/** For a change that only the server can decide. The queue goes first: it may hold the vehicle. */
export async function changeOnServer<Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name>,
): Promise<void> {
  const { api, syncer, replica } = currentAccount();
  if (replica.state().unsent.length > 0) await syncer.sync();
  await api(name, input);
  await syncNow();
}

export function dismissRefusals(shown: readonly QueuedWrite[]): Promise<void> {
  return currentAccount().replica.dismissRefusals(shown);
}
