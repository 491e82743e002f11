import { z } from 'zod';
import { serialSchema, textSchema } from '../common/fields';
import { START_STOP_REFUSAL } from '../common/refusalMessages';

export const VEHICLE_TYPES = ['car', 'truck', 'camper', 'bus'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const FIRST_MODEL_YEAR = 1950;
export const LONGEST_MODEL_NAME = 60;

export const systemVoltsSchema = z.literal([12, 24]);

export function modelYearSchema(currentYear: number): z.ZodInt {
  return z
    .int()
    .min(FIRST_MODEL_YEAR)
    .max(currentYear + 1);
}

export const storedFieldsSchema = z.object({
  name: textSchema(1, 40),
  type: z.enum(VEHICLE_TYPES),
  make: textSchema(0, LONGEST_MODEL_NAME),
  model: textSchema(0, LONGEST_MODEL_NAME),
  year: z.int().nullable(),
  startStop: z.boolean().refine((fitted): boolean => !fitted, START_STOP_REFUSAL),
  capacityAh: z.int().min(10).max(250).nullable(),
  plate: textSchema(0, 20),
  /** Such as a depot. Empty for none. */
  group: textSchema(0, 40),
  /** Null until a reading or the owner settles it. */
  systemVolts: systemVoltsSchema.nullable(),
  /** An imported serial, which pairs only once it is heard over Bluetooth. */
  expectedSerial: serialSchema.nullable(),
});

/** What the owner can set on a vehicle. */
export type VehicleFields = z.infer<typeof storedFieldsSchema>;

/** The rules for the form, the import and the server alike. */
export function vehicleFieldsSchema(currentYear: number): typeof storedFieldsSchema {
  return storedFieldsSchema.extend({ year: modelYearSchema(currentYear).nullable() });
}

export type NewVehicleFields = Pick<VehicleFields, 'name' | 'type'> & Partial<VehicleFields>;

export const BLANK_VEHICLE_FIELDS: Omit<VehicleFields, 'name' | 'type'> = {
  make: '',
  model: '',
  year: null,
  startStop: false,
  capacityAh: null,
  plate: '',
  group: '',
  systemVolts: null,
  expectedSerial: null,
};
