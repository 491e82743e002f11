import { newestEpisodeFirst } from '../../../src/domain/records/alert';
import type { Vehicle } from '../../../src/domain/records/vehicle';
import { rowsOf, type Queryable } from '../database/pool';
import { CHILD_TABLES } from './saveChildren';

const SELECT_WHOLE_VEHICLES = `
  select v.id, v.name, v.type, v.make, v.model, v.year, false as "startStop",
    v.capacity_ah as "capacityAh", v.plate, v.system_volts as "systemVolts",
    v.expected_serial as "expectedSerial", v.owner_id as "ownerId",
    to_ms(v.created_at) as "createdAt", to_ms(v.updated_at) as "updatedAt",
    v.edited_at as "editedAt", v.battery, v.history_version as "historyVersion",
    ${CHILD_TABLES.map(({ select }) => select).join()}
  from vehicles v where v.id = any($1)`;

/** Whole vehicles, whoever owns them: the caller checks access. */
export async function loadVehicles(db: Queryable, ids: readonly string[]): Promise<Vehicle[]> {
  if (ids.length === 0) return [];
  const vehicles = await rowsOf<Vehicle>(db, SELECT_WHOLE_VEHICLES, [ids]);
  for (const { alerts } of vehicles) alerts.sort(newestEpisodeFirst);
  return vehicles;
}
