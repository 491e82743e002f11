import { z } from 'zod';

export const catalogEntrySchema = z.object({
  id: z.string(),
  make: z.string(),
  /** Matches the whole model name, with `*` as wildcard. */
  modelPattern: z.string(),
  yearFrom: z.number(),
  yearTo: z.number(),
  batteryCode: z.string(),
  kitFits: z.boolean(),
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;
