import { z } from 'zod';
import { idSchema } from '../../domain/common/fields';
import {
  completeDeadline,
  createDeadline,
  deleteDeadline,
  editDeadline,
} from '../../domain/deadlines/changeDeadlines';
import { deadlineFieldsSchema } from '../../domain/records/deadline';
import { writeRule } from './writeRule';

/** On the wire, a deadline is a `reminder`. */
export const DEADLINE_WRITES = {
  'reminder.create': writeRule({
    right: 'addDeadlines',
    data: () => deadlineFieldsSchema.extend({ id: idSchema }),
    apply: createDeadline,
  }),
  'reminder.edit': writeRule({
    right: 'addDeadlines',
    data: () => deadlineFieldsSchema.partial().extend({ id: idSchema }),
    apply: editDeadline,
  }),
  'reminder.complete': writeRule({
    right: 'addDeadlines',
    data: () => z.object({ id: idSchema }),
    apply: completeDeadline,
  }),
  'reminder.delete': writeRule({
    right: 'changeAnyDeadline',
    data: () => z.object({ id: idSchema }),
    apply: deleteDeadline,
  }),
};
