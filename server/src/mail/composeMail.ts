import { notificationKeyOf } from '../../../src/domain/deadlines/deadlineDates';
import { wantsTopic, type Profile } from '../../../src/domain/records/profile';
import type { Vehicle } from '../../../src/domain/records/vehicle';
import { findProfile } from '../accounts/accountRepository';
import { countSessions } from '../auth/sessions';
import type { Queryable } from '../database/pool';
import { loadVehicles } from '../vehicles/loadVehicles';
import { topicOfAlert } from './announceChanges';
import { alertLetter, deadlineLetter, inviteLetter } from './letters';
import type { Letter } from './mailer';
import type { News } from './outbox';

/** One mail for rows of one recipient and kind, or null if none of it is still true and wanted. */
export async function composeMail(db: Queryable, rows: readonly News[]): Promise<Letter | null> {
  const { recipient, kind } = rows[0]!;
  const vehicles = await loadVehicles(
    db,
    rows.map((row) => row.vehicleId),
  );
  vehicles.sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
  const profile = await findProfile(db, recipient);
  if (kind === 'invite') return composeInvite(db, recipient, profile, vehicles);
  if (!profile || !wantsTopic(profile, kind === 'alert' ? 'alertMail' : 'deadlineMail')) {
    return null;
  }

  const hasOtherPhone = (await countSessions(db, profile.id)) > 1;
  const topics = new Set(
    rows.flatMap((row) => (row.ownDoing && !hasOtherPhone ? [] : row.vehicleId + row.topic)),
  );
  const stillShared = vehicles.filter(({ members }) =>
    members.some(({ userId }) => userId === profile.id),
  );

  if (kind === 'alert') {
    const items = stillShared.flatMap(({ id, name, alerts }) =>
      alerts
        .filter((alert) => topics.has(id + topicOfAlert(alert)))
        .filter((alert) => !alert.briefDip && wantsTopic(profile, alert.type))
        .map((alert) => ({ name, alert })),
    );
    return items.length > 0 ? alertLetter(profile.language, items) : null;
  }
  const items = stillShared.flatMap(({ id, name, reminders }) =>
    reminders
      .filter(
        (deadline) => deadline.doneAt === null && topics.has(id + notificationKeyOf(deadline)),
      )
      .map((deadline) => ({ name, deadline })),
  );
  return items.length > 0 ? deadlineLetter(profile.language, items) : null;
}

async function composeInvite(
  db: Queryable,
  recipient: string,
  invitee: Profile | undefined,
  vehicles: readonly Vehicle[],
): Promise<Letter | null> {
  const shared = vehicles.filter(({ invites }) => invites.some(({ email }) => email === recipient));
  if (!shared[0]) return null;
  const items = shared.map(({ name, members }) => ({ name, owner: members[0]! }));
  const reader = invitee ?? (await findProfile(db, items[0]!.owner.email!));
  return inviteLetter(reader?.language ?? 'en', items);
}
