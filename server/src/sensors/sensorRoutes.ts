import type { ServerContext } from '../context';
import { inTransaction } from '../database/pool';
import { DONE, type Handlers } from '../http/handlers';
import { changeOnline } from '../vehicles/changeOnline';
import { lockSerial } from './sensorRepository';

export function sensorRoutes({
  pool,
  now,
}: ServerContext): Handlers<'pairSensor' | 'unpairSensor'> {
  return {
    pairSensor: (call) =>
      inTransaction(pool, async (db) => {
        const holderIds = await lockSerial(db, call.body.serial);
        await changeOnline(db, 'pairSensor', call, [call.body.vehicleId, ...holderIds], now());
        return DONE;
      }),

    unpairSensor: (call) =>
      inTransaction(pool, async (db) => {
        await changeOnline(db, 'unpairSensor', call, [call.params.id], now());
        return DONE;
      }),
  };
}
