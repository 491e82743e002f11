import { SECOND_MS } from '../../domain/common/time';
import type { ClientContext } from '../clientContext';
import type { OpenAccount } from '../openAccount';
import type { Session } from '../session/session';
import { unlessAborted } from '../unlessAborted';
import { backgroundRunSchema } from './backgroundRun';

const LAST_RUN_KEY = 'backgroundRun';

/**
 * When each step must be over, from the start of a run. iOS allows about 30 s in all. The last visit
 * has 15 s, so that a brief dip in charging can still take its own alert back.
 */
const ENDS_AFTER_SECONDS = { lastCall: 6, reading: 21, syncing: 23.5, run: 24.5 };

type Steps = Record<keyof typeof ENDS_AFTER_SECONDS, AbortController>;

/** What the app does when the system wakes it, and whether the system should. */
export class BackgroundChecks {
  constructor(
    private readonly context: ClientContext,
    private readonly session: Session,
    private readonly open: () => Promise<void>,
  ) {
    const { detach, stores } = context;
    stores.account.subscribe(({ phase, inForeground }, before) => {
      if (phase !== before.phase || (inForeground && !before.inForeground)) detach(this.schedule());
    });
    stores.preferences.subscribe(({ checksInBackground }, before) => {
      if (checksInBackground !== before.checksInBackground) detach(this.schedule());
    });
  }

  /** Syncs, reads what is in range, and notifies. It never prompts. True if all of that worked. */
  async run(expired: AbortSignal): Promise<boolean> {
    const timers: ReturnType<typeof setTimeout>[] = [];
    const endingAfter = (seconds: number): AbortController => {
      const step = new AbortController();
      timers.push(setTimeout(() => step.abort(), seconds * SECOND_MS));
      expired.addEventListener('abort', () => step.abort());
      return step;
    };
    const steps = {
      lastCall: endingAfter(ENDS_AFTER_SECONDS.lastCall),
      reading: endingAfter(ENDS_AFTER_SECONDS.reading),
      syncing: endingAfter(ENDS_AFTER_SECONDS.syncing),
      run: endingAfter(ENDS_AFTER_SECONDS.run),
    };
    try {
      return (await unlessAborted(steps.run.signal, this.check(steps))) ?? false;
    } finally {
      timers.forEach(clearTimeout);
    }
  }

  private async check({ lastCall, reading, syncing }: Steps): Promise<boolean> {
    const { stores } = this.context;
    await this.open();
    const { account } = this.session;
    if (!account) return false;
    // An open app does all of this by itself.
    if (stores.account.getState().inForeground) return true;
    const { notifier, phoneProfile, replica, yard } = account;

    // Reading does not wait for a slow link, nor what other phones have found for a slow sensor.
    const firstSync = syncAndNotify(account);
    const sensorsRead = await yard.readUnasked(reading, { lastCall: lastCall.signal });
    const lastSync = sensorsRead > 0 ? syncAndNotify(account) : firstSync;
    const synced = (await unlessAborted(syncing.signal, lastSync)) ?? false;
    await notifier.review();

    const lastBackgroundRun = { at: replica.now(), synced, sensorsRead };
    if (this.session.account !== account) return false;
    stores.watch.setState({ lastBackgroundRun });
    await replica.storage.writeIfRoom([[LAST_RUN_KEY, lastBackgroundRun]]);
    await unlessAborted(syncing.signal, phoneProfile.report());
    return synced;
  }

  private async schedule(): Promise<void> {
    const { services, stores } = this.context;
    // A locked keychain is no sign-out, and must not end the checks.
    if (['starting', 'unreadable'].includes(stores.account.getState().phase)) return;
    const storage = this.session.account?.replica.storage;
    const wanted = storage !== undefined && stores.preferences.getState().checksInBackground;
    const [backgroundAllowed, lastRun] = await Promise.all([
      services.scheduler.isAllowed(),
      storage?.read(LAST_RUN_KEY, backgroundRunSchema),
      services.scheduler.setScheduled(wanted),
    ]);
    stores.watch.setState({ backgroundAllowed, lastBackgroundRun: lastRun ?? null });
  }
}

/** True if the sync got through. */
function syncAndNotify({ sync, notifier }: OpenAccount): Promise<boolean> {
  return sync
    .run()
    .then(() => notifier.review())
    .then(
      () => true,
      () => false,
    );
}
