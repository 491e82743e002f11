import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import { calendarDateOf, localMomentOf, plusDays } from '../common/calendarDate';
import type { CustomRepeat, Deadline, DeadlineFields } from '../records/deadline';

export type RepeatFields = Pick<DeadlineFields, 'repeat' | 'customRepeat'>;

export function repeatOf({ repeat, customRepeat }: RepeatFields): CustomRepeat | null {
  if (customRepeat) return customRepeat;
  if (repeat === 'none') return null;
  return { every: 1, unit: repeat === 'monthly' ? 'months' : 'years', from: 'due' };
}

/** The inverse of `repeatOf`. It says Monthly or Yearly wherever that is the same. */
export function repeatFieldsOf(rule: CustomRepeat | null): Required<RepeatFields> {
  return rule?.every === 1 && rule.from === 'due' && rule.unit !== 'weeks'
    ? { repeat: rule.unit === 'months' ? 'monthly' : 'yearly', customRepeat: null }
    : { repeat: 'none', customRepeat: rule };
}

export function dayOfMonthOf(date: string): number {
  return localMomentOf(date).getDate();
}

/** When the successor of a deadline that is done on that day is due. Null if it does not repeat. */
export function nextOccurrence(
  deadline: Deadline,
  doneOn: string,
): Pick<Deadline, 'dueDate' | 'anchorDay'> | null {
  const rule = repeatOf(deadline);
  if (!rule) return null;
  const start = rule.from === 'due' ? deadline.dueDate : doneOn;
  if (rule.unit === 'weeks') {
    const dueDate = plusDays(start, 7 * rule.every);
    return { dueDate, anchorDay: dayOfMonthOf(dueDate) };
  }
  const anchorDay = rule.from === 'due' ? deadline.anchorDay : dayOfMonthOf(doneOn);
  const month = addMonths(localMomentOf(start), rule.every * (rule.unit === 'years' ? 12 : 1));
  const dueDate = calendarDateOf(setDate(month, Math.min(anchorDay, getDaysInMonth(month))));
  return { dueDate, anchorDay };
}
