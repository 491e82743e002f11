import { z } from 'zod';
import { idSchema, instantSchema, isoInstantSchema, serialSchema } from '../domain/common/fields';
import type { ProfileEdit } from '../domain/records/profile';
import { BATTERY_WRITES } from './writes/batteryWrites';
import { DEADLINE_WRITES } from './writes/deadlineWrites';
import { PROFILE_WRITE } from './writes/profileWrite';
import { READING_WRITES } from './writes/readingWrites';
import { VEHICLE_WRITES } from './writes/vehicleWrites';
import type { WriteShape } from './writes/writeRule';

/** Every change that a phone can make to a vehicle offline. */
export const WRITE_RULES = {
  ...VEHICLE_WRITES,
  ...READING_WRITES,
  ...BATTERY_WRITES,
  ...DEADLINE_WRITES,
};

export type WriteData = {
  [Type in keyof typeof WRITE_RULES]: z.output<ReturnType<(typeof WRITE_RULES)[Type]['data']>>;
};

export type VehicleChange = {
  [Type in keyof WriteData]: { type: Type; vehicleId: string; data: WriteData[Type] };
}[keyof WriteData];
type ProfileChange = { type: 'profile.edit'; vehicleId?: undefined; data: ProfileEdit };
export type Change = VehicleChange | ProfileChange;

const stampSchema = z.object({
  id: idSchema,
  /** By the phone's clock. */
  updatedAt: isoInstantSchema,
  /** What the phone knew of its clock, in case that is set before the write is sent. */
  clock: z
    .object({
      skewMs: z.int(),
      syncedAt: instantSchema,
      /** How far it had jumped ahead since that sync. Unknown after a relaunch. */
      jumpedMs: z.int().optional(),
    })
    .optional(),
  /** The sensor whose frames the write came from. */
  sensorId: serialSchema.optional(),
});
type WriteStamp = z.infer<typeof stampSchema>;

/** A change with the id and time that make it safe to send twice. */
export type Write = Change & WriteStamp;
export type VehicleWrite = VehicleChange & WriteStamp;
export type WriteType = Write['type'];
export type ReadingsWrite = Extract<VehicleWrite, { type: `readings.${string}` }>;

export const WRITE_SHAPES: Record<WriteType, WriteShape<unknown>> = {
  ...WRITE_RULES,
  'profile.edit': PROFILE_WRITE,
};

function buildWriteSchema(currentYear: number): z.ZodType<Write> {
  const [first, ...others] = Object.entries(WRITE_SHAPES).map(([type, { data }]) =>
    stampSchema.extend({
      type: z.literal(type),
      ...(type !== 'profile.edit' && { vehicleId: idSchema }),
      data: data(currentYear),
    }),
  );
  // WRITE_RULES ties each type to its data, which Object.entries forgets.
  return z.discriminatedUnion('type', [first!, ...others]) as z.ZodType as z.ZodType<Write>;
}

const schemaOfYear: Record<number, z.ZodType<Write>> = {};

/** Built once a year, since that is how often the newest model year moves. */
export function writeSchema(currentYear: number): z.ZodType<Write> {
  return (schemaOfYear[currentYear] ??= buildWriteSchema(currentYear));
}

/** The first protocol whose servers understand all of this change. */
export function protocolNeededBy({ type, data }: Change): number {
  return WRITE_SHAPES[type].needs?.(data) ?? 1;
}

export function isReadingsWrite(write: { type: string }): write is ReadingsWrite {
  return write.type.startsWith('readings.');
}

export function vehicleIdsIn(changes: readonly Change[]): string[] {
  return [...new Set(changes.flatMap((change) => change.vehicleId ?? []))];
}
