import { dueFrom, notificationKeyOf } from '../../../src/domain/deadlines/deadlineDates';
import type { Alert } from '../../../src/domain/records/alert';
import type { Member } from '../../../src/domain/records/member';
import type { Actor } from '../../../src/domain/records/profile';
import { pendingInvitesOf } from '../../../src/domain/records/vehicle';
import type { Queryable } from '../database/pool';
import type { Revision } from '../vehicles/children/childTable';
import { claimAlertNews } from './announcedAlerts';
import { MAIL_DELAY_MS, queueNews, type PlannedNews } from './outbox';

type Tidings = Omit<PlannedNews, 'vehicleId' | 'notBefore'>;

export const topicOfAlert = (alert: Alert): string => `${alert.id}/${alert.episodeAt}`;

/** Puts what is new in these vehicles in the outbox, in the transaction that changed them. */
export async function announceChanges(
  db: Queryable,
  revisions: readonly Revision[],
  actor: Actor,
  now: number,
): Promise<void> {
  const alertIds = await claimAlertNews(db, revisions, now);
  const news = revisions.flatMap((revision) =>
    [
      ...newInvites(revision),
      ...newEpisodes(revision, alertIds, actor),
      ...newDeadlines(revision),
    ].map((tidings) => ({
      ...tidings,
      vehicleId: revision.after.id,
      notBefore: tidings.kind === 'invite' ? now : now + MAIL_DELAY_MS,
    })),
  );
  return queueNews(db, news);
}

function toMember(
  { userId, email }: Member,
  causedBy: string | null,
): Pick<Tidings, 'recipient' | 'ownDoing'> {
  return { recipient: email!, ownDoing: userId === causedBy };
}

function newInvites({ before, after }: Revision): Tidings[] {
  return pendingInvitesOf(after)
    .filter(({ id }) => !before?.invites.some((known) => known.id === id))
    .map(({ id, email }) => ({ kind: 'invite', topic: id, recipient: email, ownDoing: false }));
}

function newEpisodes({ after }: Revision, alertIds: ReadonlySet<string>, reader: Actor): Tidings[] {
  return after.alerts
    .filter(({ id }) => alertIds.has(id))
    .flatMap((alert) =>
      after.members.map((member) => ({
        kind: 'alert',
        topic: topicOfAlert(alert),
        ...toMember(member, reader.id),
      })),
    );
}

/** A deadline that is new or moved, for everyone; every open one, for a new member. */
function newDeadlines({ before, after }: Revision): Tidings[] {
  const known = new Set(before?.reminders.map(notificationKeyOf));
  const newcomers = after.members.filter(
    ({ userId }) => !before?.members.some((member) => member.userId === userId),
  );
  return after.reminders
    .filter(({ doneAt }) => doneAt === null)
    .flatMap((deadline) => {
      const topic = notificationKeyOf(deadline);
      return (known.has(topic) ? newcomers : after.members).map((member) => ({
        kind: 'deadline',
        topic,
        onDate: dueFrom(deadline),
        ...toMember(member, deadline.createdBy),
      }));
    });
}
