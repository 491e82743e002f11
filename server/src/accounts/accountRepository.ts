import { randomUUID } from 'node:crypto';
import { createProfile } from '../../../src/domain/account/changeProfile';
import type { Profile } from '../../../src/domain/records/profile';
import { rowsOf, type Queryable } from '../database/pool';

const EDITABLE = `display_name, temperature_unit, language, utc_offset_minutes, notify_prefs,
  push_tokens, edited_at`;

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
  ];
}

export async function findProfile(db: Queryable, email: string): Promise<Profile | undefined> {
  const [profile] = await rowsOf<Profile>(
    db,
    `select id, email, display_name as "displayName", temperature_unit as "temperatureUnit",
       language, utc_offset_minutes as "utcOffsetMinutes", notify_prefs as "notifyPrefs",
       push_tokens as "pushTokens", edited_at as "editedAt", to_ms(created_at) as "createdAt"
     from accounts where email = $1`,
    [email],
  );
  return profile;
}

export async function ensureProfile(db: Queryable, email: string, now: number): Promise<Profile> {
  const fresh = createProfile(randomUUID(), email, now);
  await db.query(
    `insert into accounts (${EDITABLE}, id, email, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, from_ms($10)) on conflict (email) do nothing`,
    [...editableValues(fresh), fresh.id, email, now],
  );
  return (await findProfile(db, email))!;
}

export async function saveProfile(db: Queryable, profile: Profile): Promise<void> {
  await db.query(
    `update accounts set (${EDITABLE}) = ($1, $2, $3, $4, $5, $6, $7),
       profile_version = profile_version + 1
     where id = $8`,
    [...editableValues(profile), profile.id],
  );
}

/** Its sessions, receipts and vehicles go with it. */
export async function deleteAccountRow(db: Queryable, accountId: string): Promise<void> {
  await db.query('delete from accounts where id = $1', [accountId]);
}
