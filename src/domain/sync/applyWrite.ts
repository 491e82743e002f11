import type { Actor } from '../account/profile';
import { acknowledgeEpisode, closeBatteryAlerts, closeBriefDip } from '../alerts/closeAlert';
import { Refusal } from '../common/refusal';
import type { TimeSpan } from '../common/time';
import { replaceBattery } from '../readings/battery';
import { unpackReadings } from '../readings/columns';
import { keepReadings, overlapWithHistory } from '../readings/keepReadings';
import type { Reading } from '../readings/reading';
import {
  completeReminder,
  createReminder,
  deleteReminder,
  editReminder,
} from '../reminders/changeReminders';
import { readWhilePaired } from '../sensor/pairing';
import { requireAccess, requireOwner } from '../sharing/access';
import { acceptInvite } from '../sharing/invites';
import { createVehicle, editVehicle } from '../vehicle/changeVehicle';
import type { Vehicle } from '../vehicle/vehicle';
import { correctedTimeOf, shiftOf, type ClockView } from './clock';
import type { VehicleWrite } from './write';

export interface WriteContext extends ClockView {
  actor: Actor;
  /** The times that history holds around the write's readings. A phone does not know them. */
  storedAt?: readonly number[];
}

export interface WriteOutcome {
  /** Null once it is deleted. */
  vehicle: Vehicle | null;
  /** The readings that history gains, oldest first. */
  kept: Reading[];
}

export type ReadingsWrite = Extract<VehicleWrite, { type: `readings.${string}` }>;

/**
 * The one rule book: what a write does to a vehicle, or a thrown Refusal. The server runs it for
 * the truth, and the phone to show the writes that it has queued.
 */
export function applyWrite(
  found: Vehicle | null,
  write: VehicleWrite,
  context: WriteContext,
): WriteOutcome {
  const { actor, storedAt = [] } = context;
  const at = correctedTimeOf(write, context);
  if (!found && write.type === 'vehicle.create') {
    return { vehicle: createVehicle(write.vehicleId, write.data, actor, at), kept: [] };
  }

  // Whoever writes to a vehicle has opened it, which is what accepts an invite.
  const vehicle = acceptInvite(requireAccess(found, actor), actor);
  if (isReadingsWrite(write)) {
    const fillSlots = write.type === 'readings.add';
    const readings = readWhilePaired(vehicle, write.sensorId, readingsIn(write, context));
    return keepReadings(vehicle, readings, { storedAt, fillSlots });
  }
  return { vehicle: changed(vehicle, write, actor, at), kept: [] };
}

export function isReadingsWrite(write: { type: string }): write is ReadingsWrite {
  return write.type.startsWith('readings.');
}

/** The stretch of history whose times `storedAt` must hold for this write, if any. */
export function historyOverlapOf(
  vehicle: Vehicle,
  write: VehicleWrite,
  clock: ClockView,
): TimeSpan | null {
  if (!isReadingsWrite(write)) return null;
  const firstAt = write.type === 'readings.add' ? write.data.stepMs[0]! : write.data.takenAt;
  return overlapWithHistory(
    vehicle,
    firstAt + shiftOf(write, clock),
    correctedTimeOf(write, clock),
  );
}

/** The write's readings by the server's clock. */
export function readingsIn(write: ReadingsWrite, clock: ClockView): Reading[] {
  const readings = write.type === 'readings.add' ? unpackReadings(write.data) : [write.data];
  const shift = shiftOf(write, clock);
  if (shift === 0) return readings;
  return readings.map((reading) => ({ ...reading, takenAt: Math.max(0, reading.takenAt + shift) }));
}

function changed(
  vehicle: Vehicle,
  write: Exclude<VehicleWrite, ReadingsWrite>,
  actor: Actor,
  at: number,
): Vehicle | null {
  const { battery } = vehicle;
  switch (write.type) {
    case 'vehicle.create':
      requireOwner(vehicle, actor);
      throw new Refusal('alreadyExists', 'A vehicle with this id exists');
    case 'vehicle.edit':
      return editVehicle(requireOwner(vehicle, actor), write.data, at);
    case 'vehicle.delete':
      requireOwner(vehicle, actor);
      return null;
    case 'alert.acknowledge':
      return acknowledgeEpisode(vehicle, write.data, actor.id, at);
    case 'alert.closeDip':
      return closeBriefDip(vehicle, write.data.type);
    case 'battery.noCharging':
      return {
        ...vehicle,
        battery: { ...battery, noChargingAt: Math.max(battery.noChargingAt ?? 0, at) },
      };
    case 'battery.replace':
      return {
        ...closeBatteryAlerts(requireOwner(vehicle, actor), actor.id, at),
        battery: replaceBattery(battery, at),
      };
    case 'reminder.create':
      return createReminder(vehicle, write.data, actor, at);
    case 'reminder.edit':
      return editReminder(vehicle, write.data, actor, at);
    case 'reminder.complete':
      return completeReminder(vehicle, write.data.id, actor, at);
    case 'reminder.delete':
      return deleteReminder(vehicle, write.data.id, actor);
    case 'invite.accept':
      return vehicle;
  }
}
