import { expect, test } from 'vitest';
import { STORY_START, VehicleStory } from '../../../../test/support/vehicleStory';
import { DAY_MS, HOUR_MS } from '../../common/time';
import { currentReading } from '../../records/battery';

const warrantyTitle = 'Warranty';
const dueDates = ({ vehicle }: VehicleStory) => vehicle.reminders.map(({ dueDate }) => dueDate);

test('a warranty adds one deadline, which follows it and leaves with its battery', () => {
  const story = new VehicleStory().write(0, 'battery.edit', {
    warrantyUntil: '2028-05-01',
    warrantyTitle,
  });
  expect(
    dueDates(story.write(1, 'battery.edit', { warrantyUntil: '2029-05-01', warrantyTitle })),
  ).toEqual(['2029-05-01']);
  story
    .write(DAY_MS, 'battery.replace', {})
    .write(2, 'battery.edit', { model: 'The old one', warrantyTitle });
  expect([dueDates(story), story.vehicle.battery.record?.model]).toEqual([[], '']);
});

test('a warranty that has ended adds none', () => {
  expect(
    dueDates(
      new VehicleStory().write(0, 'battery.edit', { warrantyUntil: '2026-05-01', warrantyTitle }),
    ),
  ).toEqual([]);
});

test.each([
  ['an hour later', HOUR_MS, undefined, 1],
  ['weeks later, not having heard of the first', 20 * DAY_MS, 0, 1],
  ['days later, knowing of the first', 3 * DAY_MS, STORY_START, 2],
])('a replacement recorded again %s', (_, at, follows, count) => {
  const story = new VehicleStory()
    .write(0, 'battery.replace', { follows: 0 })
    .write(at, 'battery.replace', { follows });
  expect(story.vehicle.battery.replacedAt).toHaveLength(count);
});

test('the earlier of two records of one replacement keeps its details, though it arrives last', () => {
  const { vehicle } = new VehicleStory()
    .write(2 * HOUR_MS, 'battery.replace', { follows: 0 })
    .write(0, 'battery.replace', { follows: 0 })
    .write(1, 'battery.edit', { model: 'AGM 70', warrantyTitle });
  expect(vehicle.battery).toMatchObject({ replacedAt: [STORY_START], record: { model: 'AGM 70' } });
});

test('a warranty that is extended after its deadline was done gets an open one again', () => {
  const story = new VehicleStory().write(0, 'battery.edit', {
    warrantyUntil: '2027-01-20',
    warrantyTitle,
  });
  story.write(1, 'reminder.complete', { id: story.vehicle.reminders[0].id });
  story.write(2, 'battery.edit', { warrantyUntil: '2029-01-20', warrantyTitle });
  expect(story.vehicle.reminders).toMatchObject([{ dueDate: '2029-01-20', doneAt: null }]);
});

test("a new battery does not show the old one's reading", () => {
  const story = new VehicleStory().read(0, { socPct: 15 }).write(DAY_MS, 'battery.replace', {});
  expect(currentReading(story.vehicle.battery)).toBeNull();
  expect(currentReading(story.read(2 * DAY_MS, { socPct: 99 }).vehicle.battery)?.socPct).toBe(99);
});
