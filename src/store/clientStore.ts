import { create, useStore, type StoreApi } from 'zustand';
import type { Client } from '../data/client';
import type { OpenAccount } from '../data/openAccount';
import type { Wording } from '../i18n/wording';
import type { Services } from '../services/services';

export { failureOf } from '../data/failureOf';
export { LANGUAGE_CHOICES, THEME_CHOICES } from '../data/preferenceChoices';
export { wordingOf } from '../data/preferences';
export type { AccountState } from '../data/clientContext';
export type { YardOutcome } from '../data/sensor/readYard';

const shown = create<{ client?: Client<Services> }>(() => ({}));

/** Makes this the client that the screens show. Call it before any of them is drawn. */
export function showClient(client: Client<Services>): void {
  shown.setState({ client });
}

export const client = (): Client<Services> => shown.getState().client!;

/** The services that the entry point handed in. */
export const device = (): Services => client().services;

/** Throws a Refusal while nobody is signed in. */
export const account = (): OpenAccount => client().session.requireAccount();

export const currentWording = (): Wording => client().wording();

type Mirror<State> = (<Part>(select: (state: State) => Part) => Part) &
  Pick<StoreApi<State>, 'getState' | 'subscribe'>;

/** One of the client's stores as a hook. Screens read it, and only the client writes it. */
function mirrorOf<State>(storeIn: (stores: Client['stores']) => StoreApi<State>): Mirror<State> {
  const store = (): StoreApi<State> => storeIn(client().stores);
  const useMirror: Mirror<State> = (select) => useStore(store(), select);
  useMirror.getState = () => store().getState();
  useMirror.subscribe = (listener) => store().subscribe(listener);
  return useMirror;
}

export const useAccountStore = mirrorOf((stores) => stores.account);
export const usePreferenceStore = mirrorOf((stores) => stores.preferences);
export const useNotificationStore = mirrorOf((stores) => stores.notifications);
export const useLiveStore = mirrorOf((stores) => stores.live);
export const useYardStore = mirrorOf((stores) => stores.yard);
export const useWatchStore = mirrorOf((stores) => stores.watch);
