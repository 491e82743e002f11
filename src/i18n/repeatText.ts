import type { RepeatFields } from '../domain/deadlines/repeats';
import type { Wording } from './wording';

export function repeatText({ deadlines }: Wording, { repeat, customRepeat }: RepeatFields): string {
  if (!customRepeat) return deadlines.repeat[repeat];
  const { every, unit, from } = customRepeat;
  const span = deadlines.span[unit](every);
  if (from === 'done') return deadlines.afterDone(span);
  return every === 1 && unit === 'weeks' ? deadlines.weekly : deadlines.every(span);
}
