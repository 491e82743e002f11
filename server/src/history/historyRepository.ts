import type { DayFigures } from '../../../src/domain/charts/dayFigures';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/common/time';
import { ALTERNATOR_STATUSES, type Reading } from '../../../src/domain/records/reading';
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

export function loadReadingsFrom(
  db: Queryable,
  vehicleId: string,
  from: number,
  limit: number,
): Promise<Reading[]> {
  return rowsOf(
    db,
    `select to_ms(taken_at) as "takenAt", voltage_mv as "voltageMv", soc_pct as "socPct",
       health_pct as "healthPct", remaining_months as "remainingMonths", temp_c as "tempC",
       ($4::text[])[alternator + 1] as alternator, crank_min_mv as "crankMinMv"
     from readings where vehicle_id = $1 and taken_at >= from_ms($2)
     order by taken_at limit $3`,
    [vehicleId, from, limit, ALTERNATOR_STATUSES],
  );
}
