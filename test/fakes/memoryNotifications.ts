import type {
  NotificationCenter,
  NotificationPermission,
  ScheduledNotification,
} from '../../src/services/notifications/notificationCenter';
import type { PushGateway } from '../../src/services/notifications/pushGateway';

type Shown = Pick<ScheduledNotification, 'title' | 'body' | 'target'>;

/** A phone's notifications, for a client without a screen. */
export class MemoryNotifications implements NotificationCenter, PushGateway {
  /** Everything that was ever shown, the oldest first. */
  readonly shown: Shown[] = [];
  tray: Shown[] = [];
  private readonly pending = new Map<string, ScheduledNotification>();

  constructor(public granted: NotificationPermission = 'granted') {}

  permission: NotificationCenter['permission'] = async () => this.granted;
  requestPermission = this.permission;
  scheduled: NotificationCenter['scheduled'] = async () => [...this.pending.values()];
  schedule: NotificationCenter['schedule'] = async (one) => void this.pending.set(one.id, one);
  cancel: NotificationCenter['cancel'] = async (id) => void this.pending.delete(id);
  onTap: NotificationCenter['onTap'] = () => () => undefined;
  register: PushGateway['register'] = async () => null;

  /** Shows what has come due by then, as the system would. */
  deliverUntil(now: number): void {
    for (const { id, at, title, body, target } of this.pending.values()) {
      if (at <= now && this.pending.delete(id)) void this.send(null, title, body, target);
    }
  }

  dismiss: NotificationCenter['dismiss'] = async (matches) => {
    this.tray = this.tray.filter(({ target }) => !matches(target));
  };

  send: PushGateway['send'] = async (_token, title, body, target = { tab: 'status' }) => {
    this.shown.push({ title, body, target });
    this.tray.push({ title, body, target });
  };
}
