import { may } from '../../../src/domain/access/rights';
import { notificationKeyOf } from '../../../src/domain/deadlines/deadlineDates';
import { sortedByName } from '../../../src/domain/fleet/nameOrder';
import { isOpenDeadline } from '../../../src/domain/records/deadline';
import { wantsTopic, type Profile } from '../../../src/domain/records/profile';
import type { Vehicle } from '../../../src/domain/records/vehicle';
import { findProfile } from '../accounts/accountRepository';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/pool';
import { loadVehicles } from '../vehicles/loadVehicles';
import { isToldByOnlyPhone } from '../watch/phoneRepository';
import { isStillAbout } from './announcedAlerts';
import { alertLetter, deadlineLetter, inviteLetter, watchLetter, withWayOut } from './letters';
import type { Letter } from './mailer';
import type { News } from './outbox';
import { unsubscribeUrlOf } from './unsubscribeLink';

/** One mail for rows of one recipient and kind, or null if none of it is still true and wanted. */
export async function composeMail(
  context: ServerContext,
  rows: readonly News[],
): Promise<Letter | null> {
  const { pool, now } = context;
  const { recipient, kind } = rows[0]!;
  const vehicles = sortedByName(
    await loadVehicles(
      pool,
      rows.map((row) => row.vehicleId),
    ),
  );
  const profile = await findProfile(pool, recipient);
  if (kind === 'invite') return composeInvite(pool, recipient, profile, vehicles);
  const toggle = kind === 'deadline' ? 'deadlineMail' : 'alertMail';
  if (!profile || !wantsTopic(profile, toggle)) return null;

  const phoneTells = await isToldByOnlyPhone(pool, profile.id, now());
  const topics = new Map<string, string[]>();
  for (const { vehicleId, topic } of rows.filter(({ ownDoing }) => !(ownDoing && phoneTells))) {
    topics.set(vehicleId, [...(topics.get(vehicleId) ?? []), topic]);
  }
  const concerned = vehicles
    .filter((vehicle) => topics.has(vehicle.id) && may(profile, 'beNotified', vehicle))
    .map((vehicle) => ({ vehicle, topics: topics.get(vehicle.id)! }));
  const letter = composeNews(kind, profile, concerned);
  const url = unsubscribeUrlOf(context, profile, toggle);
  return letter && withWayOut(letter, profile.language, toggle, url);
}

function composeNews(
  kind: Exclude<News['kind'], 'invite'>,
  profile: Profile,
  concerned: readonly { vehicle: Vehicle; topics: string[] }[],
): Letter | null {
  const { language } = profile;
  if (kind === 'watch') return concerned.length > 0 ? watchLetter(language, concerned) : null;
  if (kind === 'alert') {
    const items = concerned.flatMap(({ vehicle, topics }) =>
      vehicle.alerts
        .filter((alert) => topics.some((topic) => isStillAbout(topic, alert)))
        .filter((alert) => wantsTopic(profile, alert.type))
        .map((alert) => ({ vehicle, alert })),
    );
    return items.length > 0 ? alertLetter(language, items) : null;
  }
  const items = concerned.flatMap(({ vehicle, topics }) =>
    vehicle.reminders
      .filter(
        (deadline) => isOpenDeadline(deadline) && topics.includes(notificationKeyOf(deadline)),
      )
      .map((deadline) => ({ vehicle, deadline })),
  );
  return items.length > 0 ? deadlineLetter(language, items) : null;
}

async function composeInvite(
  db: Queryable,
  recipient: string,
  invitee: Profile | undefined,
  vehicles: readonly Vehicle[],
): Promise<Letter | null> {
  const items = vehicles.flatMap(({ name, members, invites }) =>
    invites
      .filter(({ email }) => email === recipient)
      .map(({ manages }) => ({ name, owner: members[0]!, manages })),
  );
  if (!items[0]) return null;
  const reader = invitee ?? (await findProfile(db, items[0].owner.email!));
  return inviteLetter(reader?.language ?? 'en', items);
}
