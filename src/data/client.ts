import { SECOND_MS } from '../domain/common/time';
import type { ClientServices } from '../services/services';
import { createContext, type ClientContext } from './clientContext';
import { oneAtATime } from './oneAtATime';
import { Preferences } from './preferences';
import { Session } from './session/session';
import { BackgroundChecks } from './watch/backgroundChecks';

/** With no push vendor, this is how an open app hears of other phones' changes. */
const POLL_EVERY_MS = 20 * SECOND_MS;

/** The whole app but its screens. Any number can live in one process. */
export interface Client<Services extends ClientServices = ClientServices> extends ClientContext {
  services: Services;
  preferences: Preferences;
  session: Session;
  background: BackgroundChecks;
  /** Opens what the phone has stored, unless it is open. It makes no request, and never rejects. */
  open(): Promise<void>;
  /** Opens, syncs, reads what is near, and polls from then on. */
  enterForeground(): Promise<void>;
  /** Lets go of the sensor, so that the next phone can connect, and syncs a last time. */
  enterBackground(): Promise<void>;
}

export function createClient<Services extends ClientServices>(
  services: Services,
): Client<Services> {
  const context = createContext(services);
  const { account: state, notifications } = context.stores;
  const preferences = new Preferences(services, context.stores.preferences);
  const session = new Session(context);
  const inTurn = oneAtATime();
  let stopPolling: (() => void) | undefined;

  const reachServer = (): void => void (session.account?.sync.now() ?? session.probeLink());

  const open = (): Promise<void> =>
    inTurn(async () => {
      if (!['starting', 'unreadable'].includes(state.getState().phase)) return;
      preferences.followPhone();
      await preferences.load();
      await session.resume();
    }).catch(() => state.setState({ phase: 'unreadable' }));

  async function enterForeground(): Promise<void> {
    if (state.getState().inForeground) return;
    state.setState({ inForeground: true });
    // Android does not restart an app when the phone's language is changed.
    preferences.followPhone();
    const poll = setInterval(reachServer, POLL_EVERY_MS);
    const stopListening = services.network.onChange(reachServer);
    stopPolling = () => {
      clearInterval(poll);
      stopListening();
    };
    await open();
    await (session.account?.refresh() ?? session.sendSignOuts());
  }

  async function enterBackground(): Promise<void> {
    state.setState({ inForeground: false });
    stopPolling?.();
    const synced = session.account?.sync.now();
    // Android reports its own permission prompts as the background too.
    const prompting =
      notifications.getState().prompt === 'showing' || !(await services.sensorLink.isPermitted());
    if (!prompting) session.account?.sensors.turns.stop();
    await synced;
    await session.account?.notifier.review();
  }

  const background = new BackgroundChecks(context, session, open);
  return {
    ...context,
    services,
    preferences,
    session,
    background,
    open,
    enterForeground,
    enterBackground,
  };
}
