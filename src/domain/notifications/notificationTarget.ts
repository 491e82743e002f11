import { z } from 'zod';

/** Where a tap on a notification leads. Without a vehicle it leads to the whole fleet's list. */
export const notificationTargetSchema = z.object({
  vehicleId: z.string().optional(),
  tab: z.enum(['status', 'statistics', 'alerts', 'deadlines']),
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;
