import { expect, test } from 'vitest';
import { sampleDeadline } from '../../../../test/support/samples';
import { inEachTimeZone } from '../../../../test/support/timeZones';
import { VehicleStory } from '../../../../test/support/vehicleStory';
import { createFormats } from '../../../i18n/formats';
import { calendarDateOf, daysFromTo, localMomentOf, plusDays } from '../../common/calendarDate';
import type { DeadlineFields } from '../../records/deadline';
import { deadlineStateOn } from '../deadlineDates';

const withDeadline = (fields: Partial<DeadlineFields>) =>
  new VehicleStory().write(0, 'reminder.create', sampleDeadline(fields));

function nextDates(story: VehicleStory, count: number) {
  return Array.from({ length: count }, () => {
    story.write(1, 'reminder.complete', { id: story.vehicle.reminders.at(-1)!.id });
    return story.vehicle.reminders.at(-1)!.dueDate;
  });
}

inEachTimeZone((clockChanges) => {
  test.each(clockChanges)(
    'a deadline turns due and overdue at local midnight, across %s',
    (change) => {
      const [firstDay, dueDate] = [plusDays(change, -5), plusDays(change, 5)];
      expect(localMomentOf(firstDay).getTimezoneOffset()).not.toBe(
        localMomentOf(dueDate).getTimezoneOffset(),
      );
      expect(daysFromTo(firstDay, dueDate)).toBe(10);

      const [deadline] = withDeadline({ dueDate, notifyDaysBefore: 10 }).vehicle.reminders;
      const around = (date: string) =>
        [-1, 0].map((ms) =>
          deadlineStateOn(calendarDateOf(localMomentOf(date).getTime() + ms), deadline),
        );
      expect(around(firstDay)).toEqual(['pending', 'due']);
      expect(around(plusDays(dueDate, 1))).toEqual(['due', 'overdue']);
    },
  );

  test('a due date reads the same', () => {
    expect(createFormats('en-GB').date('2027-01-31')).toBe('31 Jan 2027');
  });

  test('monthly from 31 Jan gives 28 Feb, 31 Mar, 30 Apr', () => {
    expect(nextDates(withDeadline({ dueDate: '2027-01-31', repeat: 'monthly' }), 3)).toEqual([
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  test.each([
    [6, 'weeks', 'due', ['2027-03-14', '2027-04-25']],
    [3, 'months', 'due', ['2027-04-30', '2027-07-31']],
    [2, 'years', 'due', ['2029-01-31', '2031-01-31']],
    [6, 'weeks', 'done', ['2027-03-24', '2027-10-12']],
    [6, 'months', 'done', ['2027-08-10', '2028-02-29']],
  ] as const)('every %i %s from the day it is %s gives %j', (every, unit, from, expected) => {
    const story = withDeadline({ dueDate: '2027-01-31', customRepeat: { every, unit, from } });
    const last = () => story.vehicle.reminders.at(-1)!;
    const dates = ['2027-02-10', '2027-08-31'].map((doneOn) => {
      story.write(1, 'reminder.complete', { id: last().id, doneOn });
      return last().dueDate;
    });
    expect(dates).toEqual(expected);
  });

  test('yearly from 29 Feb 2028 is back on 29 Feb in 2032', () => {
    expect(nextDates(withDeadline({ dueDate: '2028-02-29', repeat: 'yearly' }), 4)).toEqual([
      '2029-02-28',
      '2030-02-28',
      '2031-02-28',
      '2032-02-29',
    ]);
  });
});

test('the later of a plain and a custom repeat wins whole, in either order of arrival', () => {
  const customRepeat = { every: 6, unit: 'weeks', from: 'due' } as const;
  const story = withDeadline({ repeat: 'yearly' });
  const { id } = story.vehicle.reminders[0];
  story
    .write(2, 'reminder.edit', { id, customRepeat })
    .write(1, 'reminder.edit', { id, repeat: 'monthly' });
  expect(story.vehicle.reminders).toMatchObject([{ repeat: 'none', customRepeat }]);
  story.write(3, 'reminder.edit', { id, repeat: 'monthly' });
  expect(story.vehicle.reminders).toMatchObject([{ repeat: 'monthly', customRepeat: null }]);
});

test('moving a deadline moves the day that it repeats on, and editing its title does not', () => {
  const story = withDeadline({ dueDate: '2027-01-31', repeat: 'monthly' });
  const editLast = (edit: Partial<DeadlineFields>) =>
    story.write(2, 'reminder.edit', { id: story.vehicle.reminders.at(-1)!.id, ...edit });
  nextDates(story, 1);
  expect(nextDates(editLast({ title: 'Tyres' }), 1)).toEqual(['2027-03-31']);
  expect(nextDates(editLast({ dueDate: '2027-03-15' }), 1)).toEqual(['2027-04-15']);
});

test.each([
  ['yearly', 2],
  ['none', 1],
] as const)('two phones that complete a deadline with repeat %s leave %i', (repeat, count) => {
  const story = withDeadline({ repeat });
  const { id } = story.vehicle.reminders[0];
  const { reminders } = story
    .write(1, 'reminder.complete', { id })
    .write(2, 'reminder.complete', { id }).vehicle;
  expect(reminders.map((deadline) => deadlineStateOn('2027-01-01', deadline))).toEqual(
    ['done', 'pending'].slice(0, count),
  );
});
