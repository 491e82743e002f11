import { may, requireRight } from '../access/rights';
import { Refusal } from '../common/refusal';
import type { Actor } from '../records/profile';
import type { SensorKind } from '../records/sensor';
import type { Vehicle } from '../records/vehicle';

export const SENSOR_TAKEN_REFUSAL = 'Sensor registered to another account';

export interface PairRequest {
  serial: string;
  kind: SensorKind;
  firmware?: string;
  /** Takes the sensor from another of the account's vehicles. */
  move?: boolean;
}

/** The vehicles that a pairing changes. `holder` is the one that has the sensor now. */
export function pairSensor(
  { target, holder }: { target: Vehicle | undefined; holder: Vehicle | undefined },
  { serial, kind, firmware = '', move }: PairRequest,
  actor: Actor,
  now: number,
): Vehicle[] {
  const vehicle = requireRight(actor, 'pairSensor', target);
  const keepsSystem = holder?.id === vehicle.id || vehicle.editedAt.systemVolts !== undefined;
  const paired: Vehicle = {
    ...withoutSensor(vehicle, now),
    sensor: { id: serial, kind, firmware, pairedAt: now },
    expectedSerial: null,
    systemVolts: keepsSystem ? vehicle.systemVolts : null,
  };
  if (!holder || holder.id === vehicle.id) return [paired];
  if (!may(actor, 'pairSensor', holder)) throw new Refusal('sensorTaken', SENSOR_TAKEN_REFUSAL);
  if (!move) throw new Refusal('sensorOnOwnVehicle', 'Sensor paired with another of your vehicles');
  return [withoutSensor(holder, now), paired];
}

export function unpairSensor(vehicle: Vehicle | undefined, actor: Actor, now: number): Vehicle {
  return withoutSensor(requireRight(actor, 'pairSensor', vehicle), now);
}

export function withoutSensor(vehicle: Vehicle, now: number): Vehicle {
  if (!vehicle.sensor) return vehicle;
  return { ...vehicle, sensor: null, battery: { ...vehicle.battery, sensorLeftAt: now } };
}

export const sensorMoved = (): Refusal =>
  new Refusal('sensorMoved', 'The sensor had left this vehicle by then');

/** A phone that has not heard of a sensor's move still reads it as the old vehicle's. */
export function wasPairedAt(
  { sensor, battery }: Vehicle,
  serial: string | undefined,
  at: number,
): boolean {
  return !serial || serial === sensor?.id || at <= (battery.sensorLeftAt ?? Infinity);
}
