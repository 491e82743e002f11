import type { Actor } from '../account/profile';
import { Refusal } from '../common/refusal';
import type { Reading } from '../readings/reading';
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
    ...withoutSensor(vehicle, now),
    sensor: { id: serial, kind, firmware, pairedAt: now },
    expectedSerial: null,
    systemVolts: keepsSystem ? vehicle.systemVolts : null,
  };
  if (!holder || holder.id === vehicle.id) return [paired];
  if (holder.ownerId !== actor.id) throw new Refusal('sensorTaken', SENSOR_TAKEN_REFUSAL);
  if (!move) throw new Refusal('sensorOnOwnVehicle', 'Sensor paired with another of your vehicles');
  return [withoutSensor(holder, now), paired];
}

export function unpairSensor(vehicle: Vehicle | undefined, actor: Actor, now: number): Vehicle {
  return withoutSensor(requireOwner(vehicle, actor), now);
}

export function withoutSensor(vehicle: Vehicle, now: number): Vehicle {
  if (!vehicle.sensor) return vehicle;
  return { ...vehicle, sensor: null, battery: { ...vehicle.battery, sensorLeftAt: now } };
}

/** A phone that has not heard of a sensor's move still reads it as the old vehicle's. */
export function readWhilePaired(
  vehicle: Vehicle,
  sensorId: string | undefined,
  readings: Reading[],
): Reading[] {
  if (!sensorId || sensorId === vehicle.sensor?.id) return readings;
  const own = readings.filter(
    ({ takenAt }) => takenAt <= (vehicle.battery.sensorLeftAt ?? Infinity),
  );
  if (own.length > 0) return own;
  throw new Refusal('sensorMoved', 'The sensor had left this vehicle by then');
}
