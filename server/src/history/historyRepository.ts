import type { DayFigures } from '../../../src/domain/charts/dayFigures';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/common/time';
import { rowsOf, type Queryable } from '../database/pool';

/** What `dayFiguresOf` gives, summed where the readings are: ten years can be a million of them. */
export function loadDayFigures(
  db: Queryable,
  vehicleId: string,
  utcOffsetMinutes: number,
): Promise<DayFigures[]> {
  return rowsOf(
    db,
    `select to_ms(max(taken_at)) as "takenAt", min(soc_pct) as "minSocPct",
       round(avg(soc_pct))::int as "meanSocPct", max(soc_pct) as "maxSocPct",
       round(avg(health_pct))::int as "meanHealthPct", count(crank_min_mv) as starts,
       min(crank_min_mv) as "crankMinMv"
     from readings where vehicle_id = $1
     group by (to_ms(taken_at) + $2) / $3 order by "takenAt"`,
    [vehicleId, utcOffsetMinutes * MINUTE_MS, DAY_MS],
  );
}
