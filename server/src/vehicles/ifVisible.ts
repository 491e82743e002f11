import type { Pool } from 'pg';
import { requireRight } from '../../../src/domain/access/rights';
import type { Actor } from '../../../src/domain/records/profile';
import type { Vehicle } from '../../../src/domain/records/vehicle';
import { inSnapshot, type Queryable } from '../database/pool';
import { loadVehicles } from './loadVehicles';

/** Reads in the snapshot in which the actor was found to see the vehicle. */
export function ifVisible<Result>(
  pool: Pool,
  actor: Actor,
  vehicleId: string,
  read: (db: Queryable, vehicle: Vehicle) => Promise<Result>,
): Promise<Result> {
  return inSnapshot(pool, async (db) => {
    const [vehicle] = await loadVehicles(db, [vehicleId]);
    return read(db, requireRight(actor, 'see', vehicle));
  });
}
