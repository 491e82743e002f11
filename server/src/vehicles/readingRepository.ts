import type { TimeSpan } from '../../../src/domain/common/time';
import { packReadings } from '../../../src/domain/records/readingColumns';
import type { Ledger } from '../../../src/protocol/settleWrites';
import { rowsOf, type Queryable } from '../database/pool';

// pg quotes and escapes each element of an array, which whole numbers do not need.
const arrayLiteral = (numbers: number[]): string => `{${numbers.join()}}`;

export async function insertReadings(db: Queryable, kept: Ledger['kept']): Promise<void> {
  if (kept.length === 0) return;
  const readings = kept.flatMap((run) => run.readings);
  const columns = packReadings(readings);
  await db.query(
    `insert into readings (vehicle_id, taken_at, version, voltage_mv, crank_min_mv, soc_pct,
       health_pct, remaining_months, alternator, temp_c)
     select ($1::uuid[])[run], from_ms(ms), version, mv, nullif(crank, 0), soc, health, months,
       alternator, temp
     from unnest($2::int[], $3::bigint[], $4::int[], $5::int[], $6::int[], $7::int2[], $8::int2[],
       $9::int2[], $10::int2[], $11::int2[])
       as given (run, ms, version, mv, crank, soc, health, months, alternator, temp)`,
    [
      kept.map((run) => run.vehicleId),
      ...[
        kept.flatMap((run, place) => run.readings.map(() => place + 1)),
        readings.map((reading) => reading.takenAt),
        kept.flatMap((run) =>
          run.readings.map((_, row) => run.lastVersion - run.readings.length + row + 1),
        ),
        columns.voltageMv,
        columns.crankMinMv,
        columns.socPct,
        columns.healthPct,
        columns.remainingMonths,
        columns.alternator,
        columns.tempC,
      ].map(arrayLiteral),
    ],
  );
}

/** For each vehicle, the times of the readings that it has within the given spans. */
export async function loadStoredTimes(
  db: Queryable,
  spans: readonly (TimeSpan & { vehicleId: string })[],
): Promise<Map<string, number[]>> {
  if (spans.length === 0) return new Map();
  const rows = await rowsOf<{ vehicleId: string; times: number[] }>(
    db,
    `with merged as (
       select "vehicleId", unnest(range_agg(tstzrange(from_ms("from"), from_ms("to")))) as span
       from json_to_recordset($1) as given ("vehicleId" uuid, "from" bigint, "to" bigint)
       group by "vehicleId"
     )
     select "vehicleId", json_agg(to_ms(taken_at)) as times from merged join readings
       on vehicle_id = "vehicleId" and taken_at >= lower(span) and taken_at < upper(span)
     group by "vehicleId"`,
    [JSON.stringify(spans)],
  );
  return new Map(rows.map(({ vehicleId, times }) => [vehicleId, times]));
}
