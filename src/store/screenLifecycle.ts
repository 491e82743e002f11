import { SECOND_MS } from '../domain/common/time';
import { client, currentWording } from './clientStore';
import { tickClock } from './clockStore';
import { formDrafts } from './formDrafts';
import { showToast, speak } from './toastStore';

const TICK_EVERY_MS = 20 * SECOND_MS;

/** Keeps what only screens need in step with the client. Returns the function that stops it. */
export function followClient(): () => void {
  const { announcements, failures, stores } = client();
  tickClock();
  const ticker = setInterval(tickClock, TICK_EVERY_MS);
  const unsubscribers = [
    () => clearInterval(ticker),
    failures.add((failure) => showToast(currentWording().failure[failure])),
    announcements.add(speak),
    stores.live.subscribe(({ phase }, before) => phase !== before.phase && tickClock()),
    stores.account.subscribe(({ skewMs, inForeground, phase }, before) => {
      const newPhase = phase !== before.phase;
      const cameToFront = inForeground && !before.inForeground;
      if (newPhase || skewMs !== before.skewMs || cameToFront) tickClock();
      if (newPhase) formDrafts.clear();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
