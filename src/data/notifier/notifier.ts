import { z } from 'zod';
import { alertNews } from '../../domain/notifications/alertNews';
import { planNotifications } from '../../domain/notifications/planNotifications';
import { alertMessages, plannedMessage } from '../../i18n/notificationText';
import type { ScheduledNotification } from '../../services/notifications/notificationCenter';
import { oneAtATime } from '../oneAtATime';
import type { AccountContext } from '../openAccount';
import type { PhoneProfile } from './phoneProfile';

const MEMORY_KEY = 'notified';

/** Changes come in bursts: pages of a sync, frames of a stream. */
const REVIEW_DELAY_MS = 750;

/** What this phone has told its user, so that nothing is told twice. */
const memorySchema = z.object({
  episodes: z.record(z.string(), z.number()),
  deadlines: z.record(z.string(), z.number()),
});
type Memory = z.infer<typeof memorySchema>;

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
    return this.inTurn(() => (this.closed ? undefined : this.reviewNow()));
  }

  /** Takes back everything that was scheduled or shown. */
  close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.timer);
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    return this.inTurn(async () => {
      await this.holdExactly([]);
      await this.context.services.notifications.dismiss(() => true);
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
    const { announcements, replica, services, stores } = this.context;
    const { notifications, push, now } = services;
    const remembered = this.memory ?? (await replica.storage.read(MEMORY_KEY, memorySchema));
    const { vehicles, profile, hasSynced } = stores.account.getState();
    if (!hasSynced) return;

    const wording = this.context.wording();
    const { news, known } = alertNews(
      vehicles.values(),
      profile,
      remembered?.episodes ?? {},
      replica.now(),
    );
    const memory: Memory = (this.memory = {
      episodes: known,
      deadlines: remembered?.deadlines ?? {},
    });
    if (news.length > 0) await this.phoneProfile.askForNotifications();
    const permission = await notifications.permission();
    if (permission !== stores.notifications.getState().permission) {
      stores.notifications.setState({ permission });
    }

    for (const { title, body, target } of alertMessages(wording, news, {
      summarise: !remembered,
    })) {
      announcements.emit(`${title}. ${body}`);
      if (permission === 'granted') {
        await push.send(stores.notifications.getState().pushToken, title, body, target);
      }
    }

    if (permission === 'granted') {
      const plan = planNotifications(vehicles.values(), profile, memory.deadlines, now());
      await this.holdExactly(
        plan.notifications.map((notification) => ({
          id: notification.id,
          at: notification.at,
          ...plannedMessage(wording, notification),
        })),
      );
      await notifications.dismiss(
        ({ vehicleId }) => vehicleId !== undefined && !vehicles.has(vehicleId),
      );
      memory.deadlines = plan.scheduled;
    }
    if (JSON.stringify(memory) !== JSON.stringify(remembered)) {
      await replica.storage.writeIfRoom([[MEMORY_KEY, memory]]);
    }
  }

  private async holdExactly(wanted: readonly ScheduledNotification[]): Promise<void> {
    const { notifications } = this.context.services;
    const held = await notifications.scheduled();
    const isAmong = (
      others: readonly ScheduledNotification[],
      one: ScheduledNotification,
    ): boolean =>
      others.some(
        ({ id, at, title, body }) =>
          id === one.id && at === one.at && title === one.title && body === one.body,
      );
    for (const outdated of held.filter((one) => !isAmong(wanted, one))) {
      await notifications.cancel(outdated.id);
    }
    for (const missing of wanted.filter((one) => !isAmong(held, one))) {
      await notifications.schedule(missing);
    }
  }
}
