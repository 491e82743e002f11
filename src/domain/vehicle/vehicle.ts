import { z } from 'zod';
import { alertSchema } from '../alerts/alert';
import { editTimesSchema } from '../common/fields';
import { batterySummarySchema } from '../readings/battery';
import { reminderSchema } from '../reminders/reminder';
import { sensorSchema } from '../sensor/sensor';
import { inviteSchema, memberSchema } from '../sharing/member';
import { storedFieldsSchema } from './vehicleFields';

/** A vehicle with all that belongs to it but its history. It is changed, sent and cached whole. */
export const vehicleSchema = storedFieldsSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  createdAt: z.number(),
  updatedAt: z.number(),
  editedAt: editTimesSchema,
  sensor: sensorSchema.nullable(),
  /** The owner first. */
  members: z.array(memberSchema),
  invites: z.array(inviteSchema),
  reminders: z.array(reminderSchema),
  /** Open and recent alerts, newest first. Older ones are fetched in pages. */
  alerts: z.array(alertSchema),
  battery: batterySummarySchema,
  /** How many readings history has kept. Each reading's version is its place in that count. */
  historyVersion: z.number(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

/** The paired sensor's serial, or else the one that an import expects. */
export function knownSerialOf(vehicle: Vehicle): string | null {
  return vehicle.sensor?.id ?? vehicle.expectedSerial;
}
