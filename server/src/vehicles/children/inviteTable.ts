import { listOf, type ChildTable } from './childTable';

export const INVITE_TABLE: ChildTable = {
  select: `${listOf(`
      select id as "userId", display_name as "displayName", email, 'owner' as role
      from accounts where id = v.owner_id
      union all
      (select a.id, display_name, email, 'viewer' from invites join accounts a using (email)
       where vehicle_id = v.id and state = 'accepted' order by a.id)`)} as members,
    ${listOf(`
      select id, email, 'viewer' as role, state from invites
      where vehicle_id = v.id order by email`)} as invites`,
  rowsIn: ({ invites, ownerId }) => invites.map((invite) => ({ ...invite, ownerId })),
  clear: 'delete from invites where vehicle_id = any($1)',
  insert: `
      insert into invites (vehicle_id, id, owner_id, email, state)
      select * from json_to_recordset($1)
        as given ("vehicleId" uuid, id uuid, "ownerId" uuid, email text, state text)`,
};
