import type { Actor } from '../../../src/domain/account/profile';
import type { Alert } from '../../../src/domain/alerts/alert';
import { noticeKeyOf, dueFrom } from '../../../src/domain/reminders/reminderDates';
import { pendingInvitesOf } from '../../../src/domain/sharing/access';
import type { Vehicle } from '../../../src/domain/vehicle/vehicle';
import type { Queryable } from '../database/pool';
import type { Revision } from '../vehicles/saveVehicles';
import { MAIL_DELAY_MS, queueNews, type PlannedNews } from './outbox';

export const topicOfAlert = (alert: Alert): string => `${alert.id}/${alert.episodeAt}`;

/** Puts what is new in these vehicles in the outbox, in the transaction that changed them. */
export function announceChanges(
  db: Queryable,
  revisions: readonly Revision[],
  actor: Actor,
  now: number,
): Promise<void> {
  const keyOf = ({ recipient, topic }: PlannedNews): string => `${recipient} ${topic}`;
  const news = revisions.flatMap(({ before, after }) => {
    const known = new Set(before && worthTelling(before, actor, now).map(keyOf));
    return worthTelling(after, actor, now).filter((item) => !known.has(keyOf(item)));
  });
  return queueNews(db, news);
}

function worthTelling(vehicle: Vehicle, actor: Actor, now: number): PlannedNews[] {
  const vehicleId = vehicle.id;
  const news = pendingInvitesOf(vehicle).map(({ id, email }): PlannedNews => {
    return {
      kind: 'invite',
      recipient: email,
      vehicleId,
      topic: id,
      ownDoing: false,
      notBefore: now,
    };
  });

  const tellMembers = (
    causedBy: string | null,
    what: Pick<PlannedNews, 'kind' | 'topic' | 'onDate'>,
  ): void => {
    for (const { userId, email } of vehicle.members) {
      const ownDoing = userId === causedBy;
      news.push({
        ...what,
        recipient: email!,
        vehicleId,
        ownDoing,
        notBefore: now + MAIL_DELAY_MS,
      });
    }
  };
  for (const alert of vehicle.alerts.filter(({ severity }) => severity === 'critical')) {
    tellMembers(actor.id, { kind: 'alert', topic: topicOfAlert(alert) });
  }
  for (const reminder of vehicle.reminders.filter(({ doneAt }) => doneAt === null)) {
    const topic = noticeKeyOf(reminder);
    tellMembers(reminder.createdBy, { kind: 'deadline', topic, onDate: dueFrom(reminder) });
  }
  return news;
}
