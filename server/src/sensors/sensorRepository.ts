import type { Pool } from 'pg';
import { withoutSensor } from '../../../src/domain/sensor/pairing';
import { inTransaction, rowsOf, type Queryable } from '../database/pool';
import { checkOutVehicles } from '../vehicles/checkOutVehicles';

/** The vehicle that has this sensor, if any. Nobody else can pair it until the transaction ends. */
export async function lockSerial(db: Queryable, serial: string): Promise<string[]> {
  await db.query(`select pg_advisory_xact_lock(hashtext('sensor'), hashtext($1))`, [serial]);
  const sql = 'select vehicle_id as id from sensors where serial = $1';
  return (await rowsOf<{ id: string }>(db, sql, [serial])).map(({ id }) => id);
}

/** Frees a sensor whose owner cannot be reached. Their vehicle keeps its history. */
export function releaseSensor(pool: Pool, serial: string): Promise<void> {
  return inTransaction(pool, async (db) => {
    const checkedOut = await checkOutVehicles(db, await lockSerial(db, serial.toUpperCase()), null);
    const [holder] = checkedOut.vehicles.values();
    if (holder?.sensor?.id !== serial.toUpperCase()) {
      throw new Error(`No vehicle has the sensor ${serial}.`);
    }
    await checkedOut.save([withoutSensor(holder, Date.now())]);
  });
}
