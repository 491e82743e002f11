import { DAY_MS, type TimeSpan } from '../../../src/domain/common/time';
import type { Reading } from '../../../src/domain/records/reading';
import { unpackReadings } from '../../../src/domain/records/readingColumns';
import type { Ledger } from '../../../src/protocol/settleWrites';
import { rowsOf, type Queryable } from '../database/pool';
import {
  BLOCK_READINGS,
  decodeReadings,
  encodeReadings,
  READING_BYTES,
  timesIn,
} from './packedReadings';

const ERASED_AT_ONCE = 2000;

export const dayOf = (at: number): number => Math.floor(at / DAY_MS);

/** Appends to each vehicle's last block, and begins new ones as they fill. */
export async function insertReadings(db: Queryable, kept: Ledger['kept']): Promise<void> {
  const blocks = new Map<string, Omit<Ledger['kept'][number], 'lastVersion'> & { block: number }>();
  for (const { vehicleId, lastVersion, readings } of kept) {
    for (let row = 0; row < readings.length;) {
      const place = lastVersion - readings.length + row;
      const block = Math.floor(place / BLOCK_READINGS);
      const added = readings.slice(row, (row += BLOCK_READINGS - (place % BLOCK_READINGS)));
      const earlier = blocks.get(vehicleId + block)?.readings ?? [];
      blocks.set(vehicleId + block, { vehicleId, block, readings: earlier.concat(added) });
    }
  }
  if (blocks.size === 0) return;

  let end = 1;
  const parts = Array.from(blocks.values(), ({ readings, ...block }) => {
    const days = readings.map(({ takenAt }) => dayOf(takenAt));
    const bytes = readings.length * READING_BYTES;
    return {
      ...block,
      first: Math.min(...days),
      last: Math.max(...days),
      bytes,
      start: (end += bytes) - bytes,
    };
  });
  await rowsOf(
    db,
    `insert into reading_blocks as held
     select "vehicleId", block, first, last, substr($2::bytea, start, bytes)
     from json_to_recordset($1) as given ("vehicleId" uuid, block int, first int, last int, start int, bytes int)
     on conflict (vehicle_id, block) do update set packed = held.packed || excluded.packed,
       first_day = least(held.first_day, excluded.first_day),
       last_day = greatest(held.last_day, excluded.last_day)`,
    [
      JSON.stringify(parts),
      Buffer.concat(Array.from(blocks.values(), ({ readings }) => encodeReadings(readings))),
    ],
  );
}

/** For each vehicle, the times of at least the readings that it has within the given spans. */
export async function loadStoredTimes(
  db: Queryable,
  spans: readonly (TimeSpan & { vehicleId: string })[],
): Promise<Map<string, number[]>> {
  if (spans.length === 0) return new Map();
  const days = spans.map(({ vehicleId, from, to }) => ({
    vehicleId,
    first: dayOf(from),
    last: dayOf(to),
  }));
  const rows = await rowsOf<{ vehicleId: string; packed: Buffer }>(
    db,
    `select "vehicleId", string_agg(packed, '') as packed from (
       select distinct on ("vehicleId", block) "vehicleId", packed
       from json_to_recordset($1) as given ("vehicleId" uuid, first int, last int),
         lateral (select * from reading_blocks
                  where vehicle_id = "vehicleId" and last_day >= first and first_day <= last offset 0) found
     ) blocks group by "vehicleId"`,
    [JSON.stringify(days)],
  );
  return new Map(rows.map(({ vehicleId, packed }) => [vehicleId, timesIn(packed)]));
}

/** The first `limit` readings from a time on. Unlike a page of the view, it unpacks only nearby blocks. */
export async function loadReadingsFrom(
  db: Queryable,
  vehicleId: string,
  from: number,
  limit: number,
): Promise<Reading[]> {
  const [found] = await rowsOf<{ packed: Buffer }>(
    db,
    `with enough as (
       select last_day from reading_blocks where vehicle_id = $1 and last_day > $2 and first_day > $2
       order by last_day offset $3 limit 1)
     select coalesce(string_agg(packed, ''), '') as packed from reading_blocks
     where vehicle_id = $1 and last_day >= $2 and first_day <= coalesce((table enough), first_day)`,
    [vehicleId, dayOf(from), Math.ceil(limit / BLOCK_READINGS)],
  );
  return unpackReadings(decodeReadings(found!.packed, from)).slice(0, limit);
}

/** Deletes the readings of deleted vehicles, in steps that each commit and hold up nobody. */
export async function eraseReadings(db: Queryable, signal: AbortSignal): Promise<void> {
  for (let found = true; found && !signal.aborted;) {
    const worked = await rowsOf(
      db,
      `with next as (select vehicle_id from erasures limit 1 for update skip locked),
       erased as (
         delete from reading_blocks where ctid = any(array(
           select ctid from reading_blocks where vehicle_id = (table next) limit $1))
         returning 1),
       finished as (delete from erasures where vehicle_id = (table next) and (select count(*) from erased) < $1)
       table next`,
      [ERASED_AT_ONCE],
    );
    found = worked.length > 0;
  }
}
