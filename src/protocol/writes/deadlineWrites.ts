import { z } from 'zod';
import { calendarDateSchema, idSchema } from '../../domain/common/fields';
import {
  createDeadline,
  deleteDeadline,
  editDeadline,
} from '../../domain/deadlines/changeDeadlines';
import { completeDeadline, reopenDeadline } from '../../domain/deadlines/completeDeadlines';
import {
  deadlineFieldsSchema,
  deadlineSeenSchema,
  type DeadlineFields,
} from '../../domain/records/deadline';
import { writeRule } from './writeRule';

const protocolOfRepeat = ({ customRepeat }: Partial<DeadlineFields>): number =>
  customRepeat ? 2 : 1;

/** On the wire, a deadline is a `reminder`. */
export const DEADLINE_WRITES = {
  'reminder.create': writeRule({
    right: 'addDeadlines',
    data: () => deadlineFieldsSchema.extend({ id: idSchema }),
    needs: protocolOfRepeat,
    apply: createDeadline,
  }),
  'reminder.edit': writeRule({
    right: 'addDeadlines',
    data: () => deadlineFieldsSchema.partial().extend(deadlineSeenSchema.shape),
    needs: protocolOfRepeat,
    apply: editDeadline,
  }),
  'reminder.complete': writeRule({
    right: 'addDeadlines',
    data: () => z.object({ id: idSchema, doneOn: calendarDateSchema.optional() }),
    apply: completeDeadline,
  }),
  'reminder.reopen': writeRule({
    right: 'addDeadlines',
    data: () => z.object({ id: idSchema }),
    needs: () => 2,
    apply: reopenDeadline,
  }),
  'reminder.delete': writeRule({
    right: 'changeAnyDeadline',
    data: () => deadlineSeenSchema,
    apply: deleteDeadline,
  }),
};
