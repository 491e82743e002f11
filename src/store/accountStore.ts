import { create } from 'zustand';
import type { ReplicaState } from '../data/sync/replica';
import { createProfile } from '../domain/account/changeProfile';
import type { Write } from '../protocol/write';

export interface AccountState extends ReplicaState {
  /** `unreadable` means that the phone's storage or keychain could not be opened just now. */
  phase: 'starting' | 'unreadable' | 'signedOut' | 'expired' | 'signedIn';
  /** What the last request showed. */
  link: 'online' | 'offline' | 'serverError';
}

export const NO_ACCOUNT: ReplicaState = {
  profile: createProfile('', '', 0),
  vehicles: new Map(),
  histories: new Map(),
  historyBehind: [],
  skewMs: 0,
  unsent: [],
  refused: [],
  hasSynced: false,
};

export const useAccountStore = create<AccountState>(() => ({
  ...NO_ACCOUNT,
  phase: 'starting',
  link: 'online',
}));

/** A live stream always has a frame on its way, which is worth a word only without a link. */
export function hasPending(
  { unsent, link }: AccountState,
  matches: (write: Write) => boolean,
): boolean {
  return unsent.some(({ write, passing }) => (!passing || link !== 'online') && matches(write));
}
