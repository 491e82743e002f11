import { describe, expect, test } from 'vitest';
import { sampleDeadline } from '../../../../test/support/samples';
import { VehicleStory } from '../../../../test/support/vehicleStory';
import { isOpenDeadline, type DeadlineFields } from '../../records/deadline';

/** A yearly deadline for 31 Jan 2027, which is done 10 ms into the story. */
function completed(fields: Partial<DeadlineFields> = {}) {
  const deadline = sampleDeadline({ dueDate: '2027-01-31', repeat: 'yearly', ...fields });
  const { id } = deadline;
  const story = new VehicleStory().write(0, 'reminder.create', deadline);
  story.write(10, 'reminder.complete', { id });
  const open = () => story.vehicle.reminders.filter(isOpenDeadline);
  return { story, id, open };
}

describe('from a phone that had not seen it done', () => {
  test.each([
    ['says so', 20, true],
    ['was made before that', 5, undefined],
  ])('an edit or a deletion that %s applies to the successor', (_, at, seenOpen) => {
    const { story, id, open } = completed();
    story.write(at, 'reminder.edit', { id, seenOpen, title: 'MOT' });
    expect(story.vehicle.reminders.map(({ title }) => title)).toEqual(['Inspection', 'MOT']);
    story.write(at, 'reminder.delete', { id, seenOpen });
    expect(open()).toEqual([]);
  });

  test('an edit finds the successor past those that no longer travel with the vehicle', () => {
    const { story, id, open } = completed();
    for (const at of [11, 12, 13]) story.write(at, 'reminder.complete', { id: open()[0].id });
    story.vehicle = { ...story.vehicle, reminders: open() };
    story.write(20, 'reminder.edit', { id, seenOpen: true, notes: 'Gate 4' });
    expect(open()).toMatchObject([{ dueDate: '2031-01-31', notes: 'Gate 4' }]);
  });

  test('a new date leaves a single deadline done', () => {
    const { story, id, open } = completed({ repeat: 'none' });
    story.write(20, 'reminder.edit', { id, seenOpen: true, dueDate: '2027-02-05' });
    expect(open()).toEqual([]);
  });
});

test('editing or deleting one that was seen done leaves its successor alone', () => {
  const { story, id, open } = completed();
  story.write(5, 'reminder.edit', { id, seenOpen: false, notes: 'Paid' });
  story.write(20, 'reminder.delete', { id });
  expect(story.vehicle.reminders).toEqual(open());
  expect(open()).toMatchObject([{ dueDate: '2028-01-31', notes: '' }]);
});

test.each(['none', 'yearly'] as const)(
  'a new date reopens a done deadline, repeat %s',
  (repeat) => {
    const { story, id, open } = completed({ repeat });
    story.write(20, 'reminder.edit', { id, seenOpen: false, dueDate: '2027-03-01' });
    expect(open()).toMatchObject([{ id, dueDate: '2027-03-01', repeat }]);
  },
);

describe('reopening', () => {
  test('takes back an untouched successor, however many phones do it', () => {
    const { story, id } = completed();
    story.write(20, 'reminder.reopen', { id }).write(21, 'reminder.reopen', { id });
    expect(story.vehicle.reminders).toMatchObject([{ id, doneAt: null, repeat: 'yearly' }]);
  });

  test('leaves the repeat to a successor that was edited, and never overwrites it', () => {
    const { story, id, open } = completed();
    story.write(20, 'reminder.edit', { id: open()[0].id, notes: 'Booked' });
    story.write(30, 'reminder.reopen', { id });
    expect(open().map(({ repeat }) => repeat)).toEqual(['none', 'yearly']);

    story
      .write(40, 'reminder.edit', { id, repeat: 'monthly' })
      .write(50, 'reminder.complete', { id });
    expect(open()).toMatchObject([
      { dueDate: '2028-01-31', notes: 'Booked' },
      { dueDate: '2027-02-28', notes: '' },
    ]);
  });
});

test('a repeat goes on past the limit of deadlines, which counts only open ones', () => {
  const { story, open } = completed({ repeat: 'monthly' });
  for (let month = 1; month < 600; month++) {
    story.write(20, 'reminder.complete', { id: open()[0].id });
  }
  story.write(30, 'reminder.create', sampleDeadline());
  expect(open().map(({ dueDate }) => dueDate)).toEqual(['2077-01-31', '2090-01-31']);
});
