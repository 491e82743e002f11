import type { Actor } from '../account/profile';
import { Refusal } from '../common/refusal';
import { requireOwner } from '../sharing/access';
import type { EndpointInput } from '../sync/endpoints';
import type { Vehicle } from '../vehicle/vehicle';

export const SENSOR_TAKEN_REFUSAL = 'Sensor registered to another account';

export type PairRequest = EndpointInput<'pairSensor'>['body'];

/** The vehicles that a pairing changes. `holder` is the one that has the sensor now. */
export function pairSensor(
  { target, holder }: { target: Vehicle | undefined; holder: Vehicle | undefined },
  { serial, kind, firmware = '', move }: PairRequest,
  actor: Actor,
  now: number,
): Vehicle[] {
  const vehicle = requireOwner(target, actor);
  const keepsSystem = holder?.id === vehicle.id || vehicle.editedAt.systemVolts !== undefined;
  const paired: Vehicle = {
    ...vehicle,
    sensor: { id: serial, kind, firmware, pairedAt: now },
    expectedSerial: null,
    systemVolts: keepsSystem ? vehicle.systemVolts : null,
  };
  if (!holder || holder.id === vehicle.id) return [paired];
  if (holder.ownerId !== actor.id) throw new Refusal('sensorTaken', SENSOR_TAKEN_REFUSAL);
  if (!move) throw new Refusal('sensorOnOwnVehicle', 'Sensor paired with another of your vehicles');
  return [unpairSensor(holder, actor), paired];
}

export function unpairSensor(vehicle: Vehicle | undefined, actor: Actor): Vehicle {
  return { ...requireOwner(vehicle, actor), sensor: null };
}
