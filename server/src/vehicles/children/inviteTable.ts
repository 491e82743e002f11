import { listOf, removalFrom, type ChildTable } from './childTable';

/** An accepted invite is a membership, so this table gives both lists. */
export const INVITE_TABLE: ChildTable = {
  select: `
    json_strip_nulls(${listOf(`
      select id as "userId", display_name as "displayName", email, 'owner' as role, null as manages
      from accounts where id = v.owner_id
      union all
      (select a.id, display_name, email, 'viewer', nullif(manages, false)
       from invites join accounts a using (email)
       where vehicle_id = v.id and state = 'accepted' order by a.id)`)}) as members,
    json_strip_nulls(${listOf(`
      select id, email, 'viewer' as role, nullif(manages, false) as manages, state
      from invites where vehicle_id = v.id order by email`)}) as invites`,
  rowsIn: ({ invites }) => invites,
  remove: removalFrom('invites'),
  insert: `
    insert into invites (vehicle_id, id, owner_id, email, state, manages, listed)
    select "vehicleId", id, (select owner_id from vehicles where vehicles.id = "vehicleId"), email,
      state, coalesce(manages, false), state = 'accepted'
    from json_to_recordset($1)
      as given ("vehicleId" uuid, id uuid, email text, state text, manages boolean)`,
};
