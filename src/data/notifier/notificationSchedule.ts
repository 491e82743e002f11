import type { FleetChanges, FleetDigest } from '../../domain/notifications/fleetDigest';
import {
  planNotifications,
  type PlannedNotification,
  type ScheduledMoments,
} from '../../domain/notifications/planNotifications';
import type { Vehicle } from '../../domain/records/vehicle';
import { MOST_SUBJECTS, plannedMessage } from '../../i18n/notificationText';
import type { Wording } from '../../i18n/wording';
import type { ClientContext } from '../clientContext';

/** The notifications that the system holds for later. It is asked only for what has changed. */
export class NotificationSchedule {
  private plan: PlannedNotification[] | undefined;
  private wording: Wording | undefined;
  /** By id, each one's content as it was handed over. */
  private held: Map<string, string> | undefined;

  constructor(
    private readonly context: ClientContext,
    public moments: ScheduledMoments,
  ) {}

  async follow(
    digest: FleetDigest,
    vehicles: ReadonlyMap<string, Vehicle>,
    { ids, agendaChanged }: FleetChanges,
  ): Promise<void> {
    const { notifications, now } = this.context.services;
    const held = (this.held ??= await this.takeOver());
    const wording = this.context.wording();
    const outdated =
      agendaChanged || wording !== this.wording || (this.plan?.[0]?.at ?? Infinity) <= now();
    let reworded = this.plan?.filter(({ items }) =>
      items.slice(0, MOST_SUBJECTS).some(({ vehicleId }) => ids.has(vehicleId)),
    );
    if (!reworded || outdated) {
      // Android delivers late to save power, so one whose time has come is left to arrive.
      for (const { id, at } of this.plan ?? []) if (at <= now()) held.delete(id);
      const planned = planNotifications(digest.agenda(), this.moments, now());
      this.plan = reworded = planned.notifications;
      this.moments = planned.scheduled;
      for (const id of [...held.keys()].filter(
        (one) => !planned.notifications.some(({ id }) => id === one),
      )) {
        await notifications.cancel(id);
        held.delete(id);
      }
    }

    for (const planned of reworded) {
      const { id, at } = planned;
      const notification = { id, at, ...plannedMessage(wording, planned, vehicles) };
      const content = JSON.stringify(notification);
      if (content !== held.get(id)) await notifications.schedule(notification);
      held.set(id, content);
    }
    this.wording = wording;
  }

  /** Some change was not followed, so the next call goes through everything. */
  fallBehind(): void {
    this.plan = undefined;
  }

  /** A vehicle that the account has lost leaves no trace. */
  forgetAllBut(vehicles: ReadonlyMap<string, Vehicle>): void {
    const kept = Object.entries(this.moments).filter(([key]) => vehicles.has(key.split('/')[0]!));
    this.moments = Object.fromEntries(kept);
  }

  /**
   * A force-stop on Android clears the alarms and leaves their list. So nothing in it counts as
   * held, and whatever is still in it after its time was never shown.
   */
  private async takeOver(): Promise<Map<string, string>> {
    const { notifications, now } = this.context.services;
    const listed = await notifications.scheduled();
    const missed = new Set(listed.map(({ at }) => at).filter((at) => at <= now()));
    this.moments = Object.fromEntries(
      Object.entries(this.moments).filter(([, at]) => !missed.has(at)),
    );
    return new Map(listed.map(({ id }) => [id, '']));
  }
}
