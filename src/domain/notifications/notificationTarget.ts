import { z } from 'zod';
import { alertTypeSchema } from '../records/alert';

const subjectSchema = z.union([
  z.object({ vehicleId: z.string(), key: z.string() }),
  z.object({ vehicleId: z.string(), type: alertTypeSchema, episodeAt: z.number() }),
]);
/** An item of a vehicle's agenda, or an episode of one of its alerts. */
export type NotificationSubject = z.infer<typeof subjectSchema>;

/** Where a tap on a notification leads. Without a vehicle it leads to the whole fleet's list. */
export const notificationTargetSchema = z.object({
  vehicleId: z.string().optional(),
  tab: z.enum(['status', 'statistics', 'alerts', 'deadlines']),
  deadlineId: z.string().optional(),
  /** What it tells of, so that it can leave the tray once that is over. */
  about: z.array(subjectSchema).optional(),
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;
