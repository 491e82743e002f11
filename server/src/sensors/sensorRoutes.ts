import type { ServerContext } from '../context';
import { inTransaction } from '../database/pool';
import { DONE, type Handlers } from '../http/handlers';
import { changeOnline } from '../vehicles/changeOnline';
import { notePairing } from './lastPairings';
import { lockSerial } from './sensorRepository';

export function sensorRoutes({
  pool,
  now,
}: ServerContext): Handlers<'pairSensor' | 'unpairSensor'> {
  return {
    pairSensor: (call) =>
      inTransaction(pool, async (db) => {
        const holderIds = await lockSerial(db, call.body.serial);
        const usedElsewhere = await notePairing(db, call.body);
        const ids = [call.body.vehicleId, ...holderIds];
        await changeOnline(db, 'pairSensor', { ...call, usedElsewhere }, ids, now());
        return DONE;
      }),

    unpairSensor: (call) =>
      inTransaction(pool, async (db) => {
        await changeOnline(db, 'unpairSensor', call, [call.params.id], now());
        return DONE;
      }),
  };
}
