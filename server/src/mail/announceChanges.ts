import { HOUR_MS } from '../../../src/domain/common/time';
import { dueFrom, notificationKeyOf } from '../../../src/domain/deadlines/deadlineDates';
import { isOpenDeadline } from '../../../src/domain/records/deadline';
import type { Member } from '../../../src/domain/records/member';
import type { Actor } from '../../../src/domain/records/profile';
import type { Queryable } from '../database/pool';
import type { Revision } from '../vehicles/children/childTable';
import { claimAlertNews, topicOfAlert } from './announcedAlerts';
import { MAIL_DELAY_MS, queueNews, type PlannedNews } from './outbox';

type Tidings = Omit<PlannedNews, 'vehicleId' | 'notBefore'>;

/** A deadline that is reopened this soon was marked done by mistake, and is no news. */
const UNDO_MS = HOUR_MS;

/** Puts what is new in these vehicles in the outbox, in the transaction that changed them. */
export async function announceChanges(
  db: Queryable,
  revisions: readonly Revision[],
  actor: Actor,
  now: number,
): Promise<void> {
  const alertIds = await claimAlertNews(db, revisions, now);
  const news = revisions.flatMap((revision) =>
    [...newEpisodes(revision, alertIds, actor), ...newDeadlines(revision, actor, now)].map(
      (tidings) => ({
        ...tidings,
        vehicleId: revision.after.id,
        notBefore: now + MAIL_DELAY_MS,
      }),
    ),
  );
  return queueNews(db, news);
}

function toMember(
  { userId, email }: Member,
  actor: Actor,
): Pick<Tidings, 'recipient' | 'ownDoing'> {
  return { recipient: email!, ownDoing: userId === actor.id };
}

function newEpisodes({ after }: Revision, alertIds: ReadonlySet<string>, reader: Actor): Tidings[] {
  return after.alerts
    .filter(({ id }) => alertIds.has(id))
    .flatMap((alert) =>
      after.members.map((member) => ({
        kind: 'alert',
        topic: topicOfAlert(alert),
        ...toMember(member, reader),
      })),
    );
}

/** A deadline that is new, moved or reopened, for everyone; every open one, for a new member. */
function newDeadlines({ before, after }: Revision, actor: Actor, now: number): Tidings[] {
  if (before?.reminders === after.reminders && before.members === after.members) return [];
  const known = new Map(
    before?.reminders
      .filter(({ doneAt }) => doneAt === null || doneAt > now - UNDO_MS)
      .map((deadline) => [notificationKeyOf(deadline), deadline]),
  );
  const knownIds = new Set(before?.members.map(({ userId }) => userId));
  return after.reminders.filter(isOpenDeadline).flatMap((deadline) => {
    const topic = notificationKeyOf(deadline);
    const was = known.get(topic);
    const unchanged = was?.doneAt === null && was.notifyDaysBefore === deadline.notifyDaysBefore;
    return after.members
      .filter(({ userId }) => !unchanged || !knownIds.has(userId))
      .map((member) => ({
        kind: 'deadline',
        topic,
        onDate: dueFrom(deadline),
        again: was && knownIds.has(member.userId),
        ...toMember(member, actor),
      }));
  });
}
