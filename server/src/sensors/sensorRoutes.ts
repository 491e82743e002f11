import { pairSensor, unpairSensor } from '../../../src/domain/sensor/pairing';
import type { ServerContext } from '../context';
import { inTransaction } from '../database/pool';
import { DONE, type Handlers } from '../http/handlers';
import { checkOutVehicles } from '../vehicles/checkOutVehicles';
import { lockSerial } from './sensorRepository';

export function sensorRoutes({
  pool,
  now,
}: ServerContext): Handlers<'pairSensor' | 'unpairSensor'> {
  return {
    pairSensor: ({ actor, body }) =>
      inTransaction(pool, async (db) => {
        const holderIds = await lockSerial(db, body.serial);
        const { vehicles, save } = await checkOutVehicles(
          db,
          [body.vehicleId, ...holderIds],
          actor.id,
        );
        const target = vehicles.get(body.vehicleId);
        const holder = [...vehicles.values()].find(({ sensor }) => sensor?.id === body.serial);
        await save(pairSensor({ target, holder }, body, actor, now()));
        return DONE;
      }),

    unpairSensor: ({ actor, params }) =>
      inTransaction(pool, async (db) => {
        const { vehicles, save } = await checkOutVehicles(db, [params.id], actor.id);
        await save([unpairSensor(vehicles.get(params.id), actor, now())]);
        return DONE;
      }),
  };
}
