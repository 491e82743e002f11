import { z } from 'zod';
import { vehicleSchema } from '../../domain/records/vehicle';

export const cachedVehicleSchema = z.object({
  vehicle: vehicleSchema,
  /** A shared vehicle's members and invites, as their numbers in `StoredPeople`. */
  people: z.array(z.number()).optional(),
  /** Writes that it already holds, in case the app dies before they leave the queue. */
  includes: z.array(z.string()),
  /** The `SCHEMA_DIGEST` of the app that stored it. */
  schema: z.string().optional(),
});
export type CachedVehicle = z.infer<typeof cachedVehicleSchema>;

/** Of the schema above. Its test fails, and gives the new value, whenever that changes. */
export const SCHEMA_DIGEST = 'ef0d2de1';

/** The first screen waits for every vehicle, so one that has passed this very schema is not checked again. */
export const storedVehicleSchema = z.union([
  z.custom<CachedVehicle>((entry) => (entry as CachedVehicle | null)?.schema === SCHEMA_DIGEST),
  cachedVehicleSchema,
]);
