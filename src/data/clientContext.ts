import { createStore, type StoreApi } from 'zustand/vanilla';
import { createProfile } from '../domain/account/changeProfile';
import type { Failure } from '../domain/common/failure';
import type { Wording } from '../i18n/wording';
import { createListeners, type Listeners } from '../lib/listeners';
import type { ClientServices } from '../services/services';
import { failureOf } from './failureOf';
import { NOT_ASKED, type NotificationState } from './notifier/phoneProfile';
import { FACTORY_PREFERENCES, wordingOf, type PreferenceState } from './preferences';
import { NOT_CONNECTED, type LiveState } from './sensor/liveReading';
import { ROUND_BEGUN, type YardState } from './sensor/yardRounds';
import type { ReplicaState } from './sync/replica';
import { NO_WATCH, type WatchState } from './watch/watchState';

export interface AccountState extends ReplicaState {
  /** `unreadable` means that the phone's storage or keychain could not be opened just now. */
  phase: 'starting' | 'unreadable' | 'signedOut' | 'expired' | 'signedIn';
  /** What the last request showed. */
  link: 'online' | 'offline' | 'serverError' | 'updateApp';
  /** Only then does the client poll, read and notify unasked. */
  inForeground: boolean;
}

export const NO_ACCOUNT: ReplicaState = {
  profile: createProfile('', '', 0),
  vehicles: new Map(),
  histories: new Map(),
  historyBehind: [],
  invitations: [],
  skewMs: 0,
  unsent: [],
  refused: [],
  damaged: [],
  outdated: null,
  hasSynced: false,
};

/** What all parts of one client share. */
export interface ClientContext {
  services: ClientServices;
  stores: {
    account: StoreApi<AccountState>;
    preferences: StoreApi<PreferenceState>;
    notifications: StoreApi<NotificationState>;
    live: StoreApi<LiveState>;
    yard: StoreApi<YardState>;
    watch: StoreApi<WatchState>;
  };
  wording(): Wording;
  /** Failures of work that nobody waits for. */
  failures: Listeners<Failure>;
  /** Lets work go on unawaited, and tells `failures` if it fails. */
  detach(work: Promise<unknown>): void;
  /** News for a screen reader to speak. */
  announcements: Listeners<string>;
}

export function createContext(services: ClientServices): ClientContext {
  const failures = createListeners<Failure>();
  const preferences = createStore(() => FACTORY_PREFERENCES);
  return {
    services,
    stores: {
      account: createStore<AccountState>(() => ({
        ...NO_ACCOUNT,
        phase: 'starting',
        link: 'online',
        inForeground: false,
      })),
      preferences,
      notifications: createStore(() => NOT_ASKED),
      live: createStore(() => NOT_CONNECTED),
      yard: createStore(() => ROUND_BEGUN),
      watch: createStore(() => NO_WATCH),
    },
    wording: () => wordingOf(preferences.getState()),
    failures,
    detach: (work) =>
      void work.catch((error: unknown) => {
        const failure = failureOf(error);
        // The Welcome screen says that.
        if (failure !== 'signedOut') failures.emit(failure);
      }),
    announcements: createListeners(),
  };
}
