import isEqual from 'fast-deep-equal';
import type { z } from 'zod';
import { vehicleSchema, type Vehicle } from '../domain/records/vehicle';

/** The lists that a reply leaves out of a vehicle while the phone has them as they are. */
const LISTS_OF = {
  people: ['members', 'invites'],
  deadlines: ['reminders'],
  alerts: ['alerts'],
} as const;
export type VehiclePart = keyof typeof LISTS_OF;
export const VEHICLE_PARTS = Object.keys(LISTS_OF) as VehiclePart[];

export const sentVehicleSchema = vehicleSchema.partial({
  members: true,
  invites: true,
  reminders: true,
  alerts: true,
});
export type SentVehicle = z.infer<typeof sentVehicleSchema>;

export function changedParts(before: Vehicle | undefined, after: Vehicle): VehiclePart[] {
  return VEHICLE_PARTS.filter((part) =>
    LISTS_OF[part].some((list) => !isEqual(before?.[list], after[list])),
  );
}

export function withOnlyParts(vehicle: Vehicle, parts: readonly VehiclePart[]): SentVehicle {
  const leftOut = VEHICLE_PARTS.flatMap((part) => (parts.includes(part) ? [] : LISTS_OF[part]));
  return { ...vehicle, ...Object.fromEntries(leftOut.map((list) => [list, undefined])) };
}
