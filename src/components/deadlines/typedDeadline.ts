import { z } from 'zod';
import { repeatFieldsOf } from '../../domain/deadlines/repeats';
import {
  customRepeatSchema,
  deadlineFieldsSchema,
  REPEATS,
  type DeadlineFields,
} from '../../domain/records/deadline';
import { typedNumber } from '../form/typedNumber';

export const REPEAT_CHOICES = [...REPEATS, 'custom'] as const;

const typedEvery = typedNumber(customRepeatSchema.shape.every);

/** The form holds a custom repeat as three fields, which count only while Custom is chosen. */
export const typedDeadlineSchema = deadlineFieldsSchema
  .omit({ customRepeat: true })
  .extend({
    ...customRepeatSchema.shape,
    notifyDaysBefore: typedNumber(deadlineFieldsSchema.shape.notifyDaysBefore),
    repeat: z.enum(REPEAT_CHOICES),
    every: z.string(),
  })
  .refine(({ repeat, every }) => repeat !== 'custom' || typedEvery.safeParse(every).success, {
    path: ['every'],
  });
export type TypedDeadline = z.input<typeof typedDeadlineSchema>;
type ParsedDeadline = z.output<typeof typedDeadlineSchema>;

export function typedDeadlineOf(fields: DeadlineFields): TypedDeadline {
  const { title, dueDate, notifyDaysBefore, repeat, customRepeat, notes } = fields;
  const { every = 6, unit = 'months', from = 'due' } = customRepeat ?? {};
  return {
    title,
    dueDate,
    notes,
    unit,
    from,
    notifyDaysBefore: String(notifyDaysBefore),
    repeat: customRepeat ? 'custom' : repeat,
    every: String(every),
  };
}

/** All the fields of the deadline, and those that the user changed. */
export function fieldsOfTyped(
  { repeat, every, unit, from, ...plain }: ParsedDeadline,
  edited: Partial<ParsedDeadline>,
): [DeadlineFields, Partial<DeadlineFields>] {
  const rhythm =
    repeat === 'custom'
      ? repeatFieldsOf({ every: typedEvery.parse(every), unit, from })
      : { repeat, customRepeat: null };
  const changed = Object.entries(plain).filter(([name]) => name in edited);
  const rhythmChanged = Object.keys(edited).length > changed.length;
  return [
    { ...plain, ...rhythm },
    { ...Object.fromEntries(changed), ...(rhythmChanged && rhythm) },
  ];
}
