import { z } from 'zod';
import { calendarDateSchema, editTimesSchema, idSchema, textSchema } from '../common/fields';

export const REPEATS = ['none', 'monthly', 'yearly'] as const;

export const REPEAT_UNITS = ['weeks', 'months', 'years'] as const;
export const REPEAT_STARTS = ['due', 'done'] as const;

export const USUAL_LEAD_DAYS = 7;

export const customRepeatSchema = z.object({
  every: z.int().min(1).max(99),
  unit: z.enum(REPEAT_UNITS),
  /** Whether the next one is counted from the due date, or from the day that this one is done. */
  from: z.enum(REPEAT_STARTS),
});
export type CustomRepeat = z.infer<typeof customRepeatSchema>;

export const LONGEST_TITLE = 60;

/** What the deadline form holds. */
export const deadlineFieldsSchema = z.object({
  title: textSchema(1, LONGEST_TITLE),
  dueDate: calendarDateSchema,
  notifyDaysBefore: z.int().min(0).max(30),
  repeat: z.enum(REPEATS),
  /** Any other rhythm. `repeat` is then `none`. */
  customRepeat: customRepeatSchema.nullish(),
  notes: textSchema(0, 500),
});
export type DeadlineFields = z.infer<typeof deadlineFieldsSchema>;

export type NewDeadline = { id: string } & DeadlineFields;

/** How an edit or a deletion names its deadline. */
export const deadlineSeenSchema = z.object({
  id: idSchema,
  /** It was open on that phone. If it has been done since, the write is meant for its successor. */
  seenOpen: z.boolean().optional(),
});
export type DeadlineSeen = z.infer<typeof deadlineSeenSchema>;
export type DeadlineEdit = DeadlineSeen & Partial<DeadlineFields>;

export const deadlineSchema = deadlineFieldsSchema.extend({
  id: z.string(),
  /** The day of the month that a repeat returns to after a shorter month. */
  anchorDay: z.number(),
  createdAt: z.number(),
  createdBy: z.string().nullable(),
  doneAt: z.number().nullable(),
  editedAt: editTimesSchema,
  /** How often it was reopened beside a successor that stayed. The next one needs another id. */
  forks: z.number().optional(),
});
export type Deadline = z.infer<typeof deadlineSchema>;

export function isOpenDeadline({ doneAt }: Deadline): boolean {
  return doneAt === null;
}
