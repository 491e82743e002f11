import { z } from 'zod';
import { editTimesSchema } from '../common/fields';
import { alertSchema } from './alert';
import { batterySummarySchema } from './battery';
import { deadlineSchema } from './deadline';
import { inviteSchema, memberSchema, type Invite } from './member';
import { sensorSchema } from './sensor';
import { storedFieldsSchema } from './vehicleFields';

/** A vehicle with all that belongs to it but its history. */
export const vehicleSchema = storedFieldsSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  group: z.string().default(''),
  createdAt: z.number(),
  updatedAt: z.number(),
  editedAt: editTimesSchema,
  sensor: sensorSchema.nullable(),
  /** The owner first. */
  members: z.array(memberSchema),
  invites: z.array(inviteSchema),
  reminders: z.array(deadlineSchema),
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

export const modelNameOf = ({ make, model }: Vehicle): string => `${make} ${model}`.trim();

export function pendingInvitesOf(vehicle: Vehicle): Invite[] {
  return vehicle.invites.filter((invite) => invite.state === 'pending');
}
