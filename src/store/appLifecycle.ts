import { SECOND_MS } from '../domain/common/time';
import type { Services } from '../services/services';
import { useAccountStore } from './accountStore';
import { tickClock } from './clockStore';
import { accountIfOpen } from './currentAccount';
import { device, provideDevice } from './device';
import { useNotificationStore } from './notificationStore';
import { reviewNotifications } from './notifier';
import { loadPreferences } from './preferenceStore';
import { sensorTurns } from './sensorActions';
import { probeLink, refreshAccount, resumeAccount } from './sessionActions';
import { syncNow } from './syncActions';
import { toastIfFails } from './toastStore';

/** With no push vendor, this is how an open app hears of other phones' changes. */
const POLL_EVERY_MS = 20 * SECOND_MS;

let poll: ReturnType<typeof setInterval> | undefined;

const reachServer = (): void => void (accountIfOpen() ? syncNow() : probeLink());

function startPolling(): void {
  tickClock();
  poll = setInterval(() => {
    tickClock();
    reachServer();
  }, POLL_EVERY_MS);
}

function stopPolling(): void {
  clearInterval(poll);
  poll = undefined;
}

export async function openStoredData(): Promise<void> {
  try {
    await loadPreferences();
    await resumeAccount();
  } catch {
    useAccountStore.setState({ phase: 'unreadable' });
  }
}

/** Returns the function that stops it again. */
export function startApp(services: Services): () => void {
  provideDevice(services);
  startPolling();
  void openStoredData();
  const stopListening = services.network.onChange(reachServer);
  return () => {
    stopListening();
    stopPolling();
  };
}

export function enterForeground(): void {
  if (poll !== undefined) return;
  startPolling();
  reviewNotifications();
  if (useAccountStore.getState().phase === 'unreadable') void openStoredData();
  else toastIfFails(accountIfOpen() ? refreshAccount() : probeLink());
}

/** Lets go of the sensor, so that the next phone can connect. */
export async function enterBackground(): Promise<void> {
  stopPolling();
  void syncNow();
  // Android reports its own permission prompts as the background too.
  if (useNotificationStore.getState().prompt === 'showing') return;
  if (await device().sensorLink.isPermitted()) sensorTurns.stop();
}
