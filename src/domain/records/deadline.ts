import { z } from 'zod';
import { calendarDateSchema, editTimesSchema, textSchema } from '../common/fields';

export const REPEATS = ['none', 'monthly', 'yearly'] as const;

export const USUAL_LEAD_DAYS = 7;

/** What the deadline form holds. */
export const deadlineFieldsSchema = z.object({
  title: textSchema(1, 60),
  dueDate: calendarDateSchema,
  notifyDaysBefore: z.int().min(0).max(30),
  repeat: z.enum(REPEATS),
  notes: textSchema(0, 500),
});
export type DeadlineFields = z.infer<typeof deadlineFieldsSchema>;

export type NewDeadline = { id: string } & DeadlineFields;
export type DeadlineEdit = { id: string } & Partial<DeadlineFields>;

export const deadlineSchema = deadlineFieldsSchema.extend({
  id: z.string(),
  /** The day of the month that a repeat returns to after a shorter month. */
  anchorDay: z.number(),
  createdAt: z.number(),
  createdBy: z.string().nullable(),
  doneAt: z.number().nullable(),
  editedAt: editTimesSchema,
});
export type Deadline = z.infer<typeof deadlineSchema>;
