import { randomUUID } from 'node:crypto';
import { createProfile } from '../../../src/domain/account/changeProfile';
import type { Profile } from '../../../src/domain/records/profile';
import { rowsOf, type Queryable } from '../database/pool';
import { moveMornings } from '../mail/outbox';

const EDITABLE = `display_name, temperature_unit, language, utc_offset_minutes, notify_prefs,
  push_tokens, edited_at, time_zone, language_chosen`;

function editableValues(profile: Profile): unknown[] {
  const { displayName, temperatureUnit, language, utcOffsetMinutes, notifyPrefs } = profile;
  return [
    displayName,
    temperatureUnit,
    language,
    utcOffsetMinutes,
    notifyPrefs,
    profile.pushTokens,
    profile.editedAt,
    profile.timeZone,
    profile.languageChosen,
  ];
}

export async function findProfile(db: Queryable, email: string): Promise<Profile | undefined> {
  const [profile] = await rowsOf<Profile>(
    db,
    `select id, email, display_name as "displayName", temperature_unit as "temperatureUnit",
       language, utc_offset_minutes as "utcOffsetMinutes", notify_prefs as "notifyPrefs",
       push_tokens as "pushTokens", edited_at as "editedAt", to_ms(created_at) as "createdAt",
       time_zone as "timeZone", language_chosen as "languageChosen"
     from accounts where email = $1`,
    [email],
  );
  return profile;
}

export async function ensureProfile(db: Queryable, email: string, now: number): Promise<Profile> {
  const fresh = createProfile(randomUUID(), email, now);
  await db.query(
    `insert into accounts (${EDITABLE}, id, email, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, from_ms($12)) on conflict (email) do nothing`,
    [...editableValues(fresh), fresh.id, email, now],
  );
  return (await findProfile(db, email))!;
}

export async function saveProfile(db: Queryable, profile: Profile): Promise<void> {
  await moveMornings(db, profile);
  await db.query(
    `update accounts set (${EDITABLE}) = ($1, $2, $3, $4, $5, $6, $7, $8, $9),
       profile_version = profile_version + 1
     where id = $10`,
    [...editableValues(profile), profile.id],
  );
}

/** For a change that comes from no phone. It does nothing if the account is gone. */
export async function changeProfile(
  db: Queryable,
  accountId: string,
  change: (profile: Profile) => Profile,
): Promise<void> {
  const sql = 'select email from accounts where id = $1 for no key update';
  const [account] = await rowsOf<{ email: string }>(db, sql, [accountId]);
  const profile = account && (await findProfile(db, account.email));
  if (profile) await saveProfile(db, change(profile));
}

export async function forgetPushTokens(
  db: Queryable,
  accountId: string,
  tokens: readonly string[],
): Promise<void> {
  for (const token of tokens) {
    await db.query(
      `update accounts set push_tokens = array_remove(push_tokens, $2),
         profile_version = profile_version + 1
       where id = $1`,
      [accountId, token],
    );
  }
}

/** Its sessions, receipts and vehicles go with it. */
export async function deleteAccountRow(db: Queryable, accountId: string): Promise<void> {
  await db.query('delete from accounts where id = $1', [accountId]);
}
