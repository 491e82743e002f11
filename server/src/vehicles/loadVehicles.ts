import { z } from 'zod';
import { newestEpisodeFirst } from '../../../src/domain/records/alert';
import { batterySummarySchema } from '../../../src/domain/records/battery';
import type { Vehicle } from '../../../src/domain/records/vehicle';
import type { VehiclePart } from '../../../src/protocol/vehicleParts';
import { rowsOf, type Queryable } from '../database/pool';
import { CHILD_TABLES } from './saveChildren';

// The subquery hides the ids from the planner, which would otherwise plan anew for each short list.
const SELECT_WHOLE_VEHICLES = `
  select v.id, v.name, v.type, v.make, v.model, v.year, false as "startStop",
    v.capacity_ah as "capacityAh", v.plate, v.group_name as "group", v.system_volts as "systemVolts",
    v.expected_serial as "expectedSerial", v.owner_id as "ownerId",
    to_ms(v.created_at) as "createdAt", to_ms(v.updated_at) as "updatedAt",
    v.edited_at as "editedAt", v.battery, v.history_version as "historyVersion",
    json_build_object('people', people_stamp, 'deadlines', deadlines_stamp, 'alerts', alerts_stamp) as stamps,
    v.bytes,
    ${CHILD_TABLES.map(({ select }) => select).join()}
  from vehicles v where v.id = any((select $1::uuid[])::uuid[])`;

/** Fills in the fields that an earlier release did not store. */
const storedSummary = z.compile(batterySummarySchema);

/** The owner's stamp at the last change of each part. */
export type PartStamps = Record<VehiclePart, number>;

export async function loadStampedVehicles(
  db: Queryable,
  ids: readonly string[],
): Promise<{ vehicle: Vehicle; stamps: PartStamps; bytes: number }[]> {
  if (ids.length === 0) return [];
  const rows = await rowsOf<Vehicle & { stamps: PartStamps; bytes: number }>(
    db,
    SELECT_WHOLE_VEHICLES,
    [ids],
  );
  return rows.map(({ stamps, bytes, ...vehicle }) => {
    vehicle.alerts.sort(newestEpisodeFirst);
    vehicle.battery = storedSummary.parse(vehicle.battery);
    return { vehicle, stamps, bytes };
  });
}

/** Whole vehicles, whoever owns them: the caller checks access. */
export async function loadVehicles(db: Queryable, ids: readonly string[]): Promise<Vehicle[]> {
  return (await loadStampedVehicles(db, ids)).map(({ vehicle }) => vehicle);
}
