import type { z } from 'zod';
import { vehicleSchema } from '../domain/records/vehicle';

/** The lists that a reply leaves out of a vehicle while the phone has them as they are. */
export const VEHICLE_PARTS = {
  people: ['members', 'invites'],
  deadlines: ['reminders'],
  alerts: ['alerts'],
} as const;
export type VehiclePart = keyof typeof VEHICLE_PARTS;

export const sentVehicleSchema = vehicleSchema.partial({
  members: true,
  invites: true,
  reminders: true,
  alerts: true,
});
export type SentVehicle = z.infer<typeof sentVehicleSchema>;
