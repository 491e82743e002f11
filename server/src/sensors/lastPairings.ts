import { rowsOf, type Queryable } from '../database/pool';

/** Notes where a locked sensor now is, and tells whether it was last on another vehicle. */
export async function notePairing(
  db: Queryable,
  { serial, vehicleId }: { serial: string; vehicleId: string },
): Promise<boolean> {
  const elsewhere = await rowsOf(
    db,
    `with noted as (
       insert into last_pairings values (md5($1), md5($2))
       on conflict (serial_hash) do update set vehicle_hash = excluded.vehicle_hash
     )
     select from last_pairings where serial_hash = md5($1) and vehicle_hash <> md5($2)`,
    [serial, vehicleId],
  );
  return elsewhere.length > 0;
}
