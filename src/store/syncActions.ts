import type { ProfileEdit } from '../domain/records/profile';
import type { Change, Write } from '../protocol/write';
import { account, client, type AccountState } from './clientStore';
import { tickClock } from './clockStore';

/** Never rejects: what went wrong shows in the banner. */
export async function syncNow(): Promise<void> {
  await client().session.account?.sync.now();
}

/** Resolves once the changes are safe on the phone, link or no link. */
export async function saveChanges(changes: readonly Change[]): Promise<void> {
  await account().sync.save(changes);
  tickClock();
}

export function changeProfile(data: ProfileEdit): Promise<void> {
  return saveChanges([{ type: 'profile.edit', data }]);
}

/** A live stream always has a frame on its way, which is worth a word only without a link. */
export function hasPending(
  { unsent, link }: AccountState,
  matches: (write: Write) => boolean,
): boolean {
  return unsent.some(({ write, passing }) => (!passing || link !== 'online') && matches(write));
}
