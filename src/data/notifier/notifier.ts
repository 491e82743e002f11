import { z } from 'zod';
import { FleetDigest } from '../../domain/notifications/fleetDigest';
import { alertMessages } from '../../i18n/notificationText';
import { oneAtATime } from '../oneAtATime';
import type { AccountContext } from '../openAccount';
import { NotificationSchedule } from './notificationSchedule';
import type { PhoneProfile } from './phoneProfile';

const MEMORY_KEY = 'notified';

/** Changes come in bursts: pages of a sync, frames of a stream. */
const REVIEW_DELAY_MS = 750;

/** What this phone has told its user, so that nothing is told twice. */
const storedSchema = z.object({
  episodes: z.record(z.string(), z.number()),
  deadlines: z.record(z.string(), z.number()),
});

interface Memory {
  digest: FleetDigest;
  schedule: NotificationSchedule;
  isFirstSync: boolean;
}

/** Keeps the phone's notifications in step with the account's data. */
export class Notifier {
  /** Also held here, so that a full disk does not make the phone repeat itself. */
  private memory: Memory | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private closed = false;
  private readonly inTurn = oneAtATime();
  private readonly unsubscribers: (() => void)[];

  constructor(
    private readonly context: AccountContext,
    private readonly phoneProfile: PhoneProfile,
  ) {
    const { account, preferences, notifications } = context.stores;
    this.unsubscribers = [account, preferences, notifications].map((store) =>
      store.subscribe(() => this.reviewSoon()),
    );
  }

  /** In the foreground this follows every change by itself. */
  review(): Promise<void> {
    return this.inTurn(async () => {
      try {
        if (!this.closed) await this.reviewNow();
      } catch (error) {
        this.memory?.schedule.fallBehind();
        throw error;
      }
    });
  }

  /** Takes back everything that was scheduled or shown. */
  close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.timer);
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    return this.inTurn(async () => {
      const { notifications } = this.context.services;
      for (const { id } of await notifications.scheduled()) await notifications.cancel(id);
      await notifications.dismiss(() => true);
    });
  }

  private reviewSoon(): void {
    if (!this.context.stores.account.getState().inForeground) return;
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      this.context.detach(this.review());
    }, REVIEW_DELAY_MS);
  }

  private async reviewNow(): Promise<void> {
    const { replica, services, stores } = this.context;
    if (!stores.account.getState().hasSynced) return;
    const memory = (this.memory ??= await this.recall());
    const { digest, schedule, isFirstSync } = memory;
    const { vehicles, profile } = stores.account.getState();
    const changes = digest.update(vehicles, profile, replica.now());
    const momentsBefore = schedule.moments;
    memory.isFirstSync = false;

    if (changes.news.length > 0) await this.phoneProfile.askForNotifications();
    const allowed = await this.checkPermission();
    const messages = alertMessages(this.context.wording(), changes.news, {
      summarise: isFirstSync,
    });
    for (const { title, body, target } of messages) {
      this.context.announcements.emit(`${title}. ${body}`);
      const { pushToken } = stores.notifications.getState();
      if (allowed) await services.push.send(pushToken, title, body, target);
    }

    if (allowed) await schedule.follow(digest, vehicles, changes);
    else schedule.fallBehind();
    if (changes.ids.size > 0 || vehicles.size === 0) {
      await services.notifications.dismiss((target) => digest.hasOutlived(target));
    }
    if (isFirstSync || changes.episodesChanged || schedule.moments !== momentsBefore) {
      schedule.forgetAllBut(vehicles);
      const stored = { episodes: digest.knownEpisodes(), deadlines: schedule.moments };
      await replica.storage.writeIfRoom([[MEMORY_KEY, stored]]);
    }
  }

  private async checkPermission(): Promise<boolean> {
    const { services, stores } = this.context;
    const permission = await services.notifications.permission();
    if (permission !== stores.notifications.getState().permission) {
      stores.notifications.setState({ permission });
    }
    void this.phoneProfile.report();
    return permission === 'granted';
  }

  private async recall(): Promise<Memory> {
    const stored = await this.context.replica.storage.read(MEMORY_KEY, storedSchema);
    // The first release ended a deadline's key in its days of notice.
    const moments = Object.entries(stored?.deadlines ?? {}).map(([key, at]) => [
      key.replace(/(-\d\d)\/\d+$/, '$1'),
      at,
    ]);
    return {
      digest: new FleetDigest(stored?.episodes ?? {}),
      schedule: new NotificationSchedule(this.context, Object.fromEntries(moments)),
      isFirstSync: !stored,
    };
  }
}
