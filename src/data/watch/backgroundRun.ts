import { z } from 'zod';

export const backgroundRunSchema = z.object({
  /** By the server's clock. */
  at: z.number(),
  synced: z.boolean(),
  sensorsRead: z.number(),
});
export type BackgroundRun = z.infer<typeof backgroundRunSchema>;
