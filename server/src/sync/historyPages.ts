import type { Actor } from '../../../src/domain/records/profile';
import type { HistoryPage, HistoryRequest } from '../../../src/protocol/syncMessages';
import { rowsOf, type Queryable } from '../database/pool';
import { BLOCK_READINGS as BLOCK, decodeReadings, READING_BYTES } from '../readings/packedReadings';
import { dayOf } from '../readings/readingRepository';

/** Pages for the requests that the account may see, in order, until `budget` readings are spent. */
export async function loadHistoryPages(
  db: Queryable,
  actor: Actor,
  requests: readonly HistoryRequest[],
  { since, budget }: { since: number; budget: number },
): Promise<HistoryPage[]> {
  if (requests.length === 0) return [];
  const ranges = await rowsOf<HistoryRequest & { skipTo: number; newest: number }>(
    db,
    `select "vehicleId", "fromVersion", history_version as newest,
       case when history_version - "fromVersion" <= $5 then "fromVersion"
         else (select greatest("fromVersion", coalesce(min(block * ${BLOCK}), history_version))
               from reading_blocks
               where vehicle_id = v.id and last_day >= $4 and block >= "fromVersion" / ${BLOCK})
       end as "skipTo"
     from rows from (json_to_recordset($1) as ("vehicleId" uuid, "fromVersion" int)) with ordinality
     join vehicles v on v.id = "vehicleId"
     where owner_id = $2 or exists (select from invites where vehicle_id = v.id and email = $3)
     order by ordinality`,
    [JSON.stringify(requests), actor.id, actor.email, dayOf(since), budget],
  );

  // Versions count readings, so a range of versions bounds a page before it is read. `skipTo`
  // passes over those that are too old to be sent.
  const planned = ranges.flatMap(({ skipTo, newest, ...request }) => {
    if (budget <= 0) return [];
    const toVersion = Math.min(newest, skipTo + budget);
    budget -= Math.max(0, toVersion - skipTo);
    return { ...request, toVersion };
  });

  const rows = await rowsOf<Omit<HistoryPage, 'columns'> & { packed: Buffer }>(
    db,
    `select *, (
       select coalesce(string_agg(substr(packed, ("fromVersion" - block * ${BLOCK}) * ${READING_BYTES} + 1,
         greatest(0, "toVersion" - "fromVersion") * ${READING_BYTES}), ''), '')
       from reading_blocks
       where vehicle_id = "vehicleId" and last_day >= $2
         and block between "fromVersion" / ${BLOCK} and ("toVersion" - 1) / ${BLOCK}
     ) as packed
     from json_to_recordset($1) as page ("vehicleId" uuid, "fromVersion" int, "toVersion" int)`,
    [JSON.stringify(planned), dayOf(since)],
  );
  return rows.map(({ packed, ...page }) => ({
    ...page,
    columns: decodeReadings(packed, since),
  }));
}
