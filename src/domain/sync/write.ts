import { z } from 'zod';
import { profileEditSchema, type ProfileEdit } from '../account/profile';
import { alertTypeSchema, type AlertType } from '../alerts/alert';
import { idSchema, instantSchema, isoInstantSchema, serialSchema } from '../common/fields';
import { LIMITS } from '../common/limits';
import { readingColumnsSchema, type ReadingColumns } from '../readings/columns';
import { readingSchema, type Reading } from '../readings/reading';
import { reminderFieldsSchema, type ReminderFields } from '../reminders/reminder';
import {
  vehicleFieldsSchema,
  type NewVehicleFields,
  type VehicleFields,
} from '../vehicle/vehicleFields';

type NoData = Record<string, never>;

/** Every change that a phone can make to a vehicle offline, and what it carries. */
export interface WriteData {
  'vehicle.create': NewVehicleFields;
  'vehicle.edit': Partial<VehicleFields>;
  'vehicle.delete': NoData;
  /** Readings for history. */
  'readings.add': ReadingColumns;
  /** The newest values: judged and shown, but not kept in history. */
  'readings.latest': Reading;
  /** `seenAt` is the alert's `lastSeenAt` as it stood on the screen. */
  'alert.acknowledge': { type: AlertType; seenAt: number };
  'alert.closeDip': { type: AlertType };
  'battery.noCharging': NoData;
  'battery.replace': NoData;
  'reminder.create': { id: string } & ReminderFields;
  'reminder.edit': { id: string } & Partial<ReminderFields>;
  'reminder.complete': { id: string };
  'reminder.delete': { id: string };
  'invite.accept': NoData;
}

export type VehicleChange = {
  [Type in keyof WriteData]: { type: Type; vehicleId: string; data: WriteData[Type] };
}[keyof WriteData];

type ProfileChange = { type: 'profile.edit'; vehicleId?: undefined; data: ProfileEdit };

export type Change = VehicleChange | ProfileChange;

type WriteStamp = {
  id: string;
  /** ISO 8601, by the phone's clock. */
  updatedAt: string;
  /** What the phone's last sync before this write measured, in case its clock is set in between. */
  clock?: { skewMs: number; syncedAt: number };
  /** The sensor that a write's readings came from. */
  sensorId?: string;
};

/** A change with the id and time that make it safe to send twice. */
export type Write = Change & WriteStamp;
export type VehicleWrite = VehicleChange & WriteStamp;
export type WriteType = Write['type'];

type DataSchemas = { [Type in WriteType]: z.ZodType<Extract<Write, { type: Type }>['data']> };

export function writeDataSchemas(currentYear: number): DataSchemas {
  const vehicleEdit = vehicleFieldsSchema(currentYear).partial();
  const noData = z.object({});
  const reminderId = z.object({ id: idSchema });
  return {
    'vehicle.create': vehicleEdit.required({ name: true, type: true }),
    'vehicle.edit': vehicleEdit,
    'vehicle.delete': noData,
    'readings.add': readingColumnsSchema.refine(
      ({ stepMs }) => stepMs.length >= 1 && stepMs.length <= LIMITS.readingsPerWrite,
      `Expected 1 to ${LIMITS.readingsPerWrite} readings`,
    ),
    'readings.latest': readingSchema,
    'alert.acknowledge': z.object({ type: alertTypeSchema, seenAt: instantSchema }),
    'alert.closeDip': z.object({ type: z.enum(['alternatorLow', 'alternatorOver']) }),
    'battery.noCharging': noData,
    'battery.replace': noData,
    'reminder.create': reminderFieldsSchema.extend(reminderId.shape),
    'reminder.edit': reminderFieldsSchema.partial().extend(reminderId.shape),
    'reminder.complete': reminderId,
    'reminder.delete': reminderId,
    'invite.accept': noData,
    'profile.edit': profileEditSchema,
  };
}

function buildWriteSchema(currentYear: number): z.ZodType<Write> {
  const [first, ...others] = Object.entries(writeDataSchemas(currentYear)).map(([type, data]) =>
    z.object({
      id: idSchema,
      type: z.literal(type),
      ...(type !== 'profile.edit' && { vehicleId: idSchema }),
      updatedAt: isoInstantSchema,
      clock: z.object({ skewMs: z.int(), syncedAt: instantSchema }).optional(),
      ...(type.startsWith('readings.') && { sensorId: serialSchema.optional() }),
      data,
    }),
  );
  // DataSchemas ties each type to its data, which Object.entries forgets.
  return z.discriminatedUnion('type', [first!, ...others]) as z.ZodType as z.ZodType<Write>;
}

const schemaOfYear: Record<number, z.ZodType<Write>> = {};

/** Built once a year, since that is how often the newest model year moves. */
export function writeSchema(currentYear: number): z.ZodType<Write> {
  return (schemaOfYear[currentYear] ??= buildWriteSchema(currentYear));
}

export function vehicleIdsIn(changes: readonly Change[]): string[] {
  return [...new Set(changes.flatMap((change) => change.vehicleId ?? []))];
}
