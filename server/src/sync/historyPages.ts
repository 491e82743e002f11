import type { Actor } from '../../../src/domain/records/profile';
import type { ReadingColumns } from '../../../src/domain/records/readingColumns';
import type { HistoryPage, HistoryRequest } from '../../../src/protocol/syncMessages';
import { rowsOf, type Queryable } from '../database/pool';

type PageRow = Omit<HistoryPage, 'columns'> &
  Omit<ReadingColumns, 'stepMs'> & { takenAt: number[] };

const column = (value: string): string => `to_json(coalesce(array_agg(${value}), '{}'))`;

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
         else (select coalesce(min(version) - 1, history_version) from readings
               where vehicle_id = v.id and taken_at >= from_ms($4) and version > "fromVersion")
       end as "skipTo"
     from rows from (json_to_recordset($1) as ("vehicleId" uuid, "fromVersion" int))
       with ordinality
     join vehicles v on v.id = "vehicleId"
     where owner_id = $2 or exists (select from invites where vehicle_id = v.id and email = $3)
     order by ordinality`,
    [JSON.stringify(requests), actor.id, actor.email, since, budget],
  );

  // Versions count readings, so a range of versions bounds a page before it is read. `skipTo`
  // passes over those that are too old to be sent.
  const planned = ranges.flatMap(({ skipTo, newest, ...request }) => {
    if (budget <= 0) return [];
    const toVersion = Math.min(newest, skipTo + budget);
    budget -= Math.max(0, toVersion - skipTo);
    return { ...request, toVersion };
  });

  const rows = await rowsOf<PageRow>(
    db,
    `select * from json_to_recordset($1) as page ("vehicleId" uuid, "fromVersion" int, "toVersion" int),
     lateral (
       select ${column('to_ms(taken_at)')} as "takenAt", ${column('voltage_mv')} as "voltageMv",
         ${column('soc_pct')} as "socPct", ${column('health_pct')} as "healthPct",
         ${column('remaining_months')} as "remainingMonths", ${column('alternator')} as alternator,
         ${column('temp_c')} as "tempC", ${column('coalesce(crank_min_mv, 0)')} as "crankMinMv"
       from (
         select * from readings where vehicle_id = "vehicleId" and taken_at >= from_ms($2)
           and version > "fromVersion" and version <= "toVersion" order by taken_at
       ) ordered
     ) columns`,
    [JSON.stringify(planned), since],
  );
  return rows.map(({ vehicleId, fromVersion, toVersion, takenAt, ...values }) => {
    const stepMs = takenAt.map((at, row) => at - (takenAt[row - 1] ?? 0));
    return { vehicleId, fromVersion, toVersion, columns: { stepMs, ...values } };
  });
}
