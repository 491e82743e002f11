import { may, requireRight } from '../access/rights';
import { Refusal } from '../common/refusal';
import { SENSOR_TAKEN_REFUSAL } from '../common/refusalMessages';
import { isSystemStated } from '../readings/systemVolts';
import type { Actor } from '../records/profile';
import type { SensorKind } from '../records/sensor';
import type { Vehicle } from '../records/vehicle';

export interface PairRequest {
  serial: string;
  kind: SensorKind;
  firmware?: string;
  /** Takes the sensor from another of the account's vehicles. */
  move?: boolean;
}

interface PairScene {
  target: Vehicle | undefined;
  /** The vehicle that has the sensor now. */
  holder: Vehicle | undefined;
  /** Its last pairing was with another vehicle, which may be long gone. */
  usedElsewhere?: boolean;
}

/** The vehicles that a pairing changes. */
export function pairSensor(
  { target, holder, usedElsewhere }: PairScene,
  { serial, kind, firmware = '', move }: PairRequest,
  actor: Actor,
  now: number,
): Vehicle[] {
  const vehicle = requireRight(actor, 'pairSensor', target);
  const stays = holder?.id === vehicle.id;
  const keepsSystem = stays || isSystemStated(vehicle);
  const { battery } = stays ? vehicle : withoutSensor(vehicle, now);
  const paired: Vehicle = {
    ...vehicle,
    battery: !stays && (holder || usedElsewhere) ? { ...battery, foreignCrankMv: null } : battery,
    sensor: { id: serial, kind, firmware, pairedAt: now },
    expectedSerial: null,
    systemVolts: keepsSystem ? vehicle.systemVolts : null,
  };
  if (!holder || stays) return [paired];
  // Taking it out of its fleet is for the owner.
  const right = holder.ownerId === vehicle.ownerId ? 'pairSensor' : 'deleteVehicle';
  if (!may(actor, right, holder)) throw new Refusal('sensorTaken', SENSOR_TAKEN_REFUSAL);
  if (!move) throw new Refusal('sensorOnOwnVehicle', 'Sensor paired with another of your vehicles');
  return [withoutSensor(holder, now), paired];
}

export function unpairSensor(vehicle: Vehicle | undefined, actor: Actor, now: number): Vehicle {
  return withoutSensor(requireRight(actor, 'pairSensor', vehicle), now);
}

export function withoutSensor(vehicle: Vehicle, now: number): Vehicle {
  if (!vehicle.sensor) return vehicle;
  // The next sensor may never report the engine.
  const { engineKnown, foreignCrankMv, ...battery } = vehicle.battery;
  const answered = engineKnown?.from === 'answer' && { engineKnown };
  return { ...vehicle, sensor: null, battery: { ...battery, ...answered, sensorLeftAt: now } };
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
