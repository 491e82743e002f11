import { expect, test } from 'vitest';
import { STORY_START, VehicleStory } from '../../../../test/support/vehicleStory';
import { DAY_MS, HOUR_MS } from '../../common/time';
import { findingOf, verdictOf } from '../verdict';

const verdictAt = ({ vehicle }: VehicleStory, at: number) => verdictOf(vehicle, STORY_START + at);

test.each([
  [{}, 'ready'],
  [{ socPct: 50 }, 'ready'],
  [{ healthPct: 30 }, 'ready'],
  [{ socPct: 49 }, 'rechargeSoon'],
  [{ socPct: 19, alternator: 'low' }, 'mayNotStart'],
  [{ socPct: 45, healthPct: 30 }, 'mayNotStart'],
  [{ tempC: -5, healthPct: 30 }, 'mayNotStart'],
  [{ socPct: 45, alternator: 'low' }, 'checkCharging'],
  [{ alternator: 'over' }, 'checkCharging'],
] as const)('a fresh reading of %o is %s', (values, verdict) => {
  expect(verdictAt(new VehicleStory().read(0, values), HOUR_MS)).toBe(verdict);
});

test('it never says ready on old data, or on none', () => {
  const story = new VehicleStory();
  expect(verdictAt(story, 0)).toBe('noRecentReading');
  expect(verdictAt(story.read(0), 7 * DAY_MS - 1)).toBe('ready');
  expect(verdictAt(story, 7 * DAY_MS)).toBe('noRecentReading');
});

test('a measured fault outlasts an acknowledgement, the engine stopping, and time', () => {
  const story = new VehicleStory()
    .read(0, { alternator: 'low' })
    .acknowledge(1, 'alternatorLow')
    .read(HOUR_MS);
  expect(verdictAt(story, 60 * DAY_MS)).toBe('checkCharging');
});

test('the forecast moves the verdict between readings', () => {
  const story = new VehicleStory();
  [100, 90, 80, 70].forEach((socPct, day) => story.read(day * DAY_MS, { socPct }));
  story.read(4 * DAY_MS, { socPct: 88, alternator: 'ok' });
  expect([4, 6, 10.95, 11].map((day) => verdictAt(story, day * DAY_MS))).toEqual([
    'ready',
    'rechargeSoon',
    'mayNotStart',
    'noRecentReading',
  ]);
});

test('a camper laid up at 85 % in October may not start in January, and a car in use is only unread', () => {
  const story = new VehicleStory();
  for (const day of [0, 4, 8, 12]) story.read(day * DAY_MS, { socPct: 97 - day });
  expect([30, 50, 100].map((day) => verdictAt(story, day * DAY_MS))).toEqual([
    'noRecentReading',
    'rechargeSoon',
    'mayNotStart',
  ]);
  expect(verdictAt(story.read(13 * DAY_MS, { alternator: 'ok' }), 100 * DAY_MS)).toBe(
    'noRecentReading',
  );
});

test('a start without charging stands until charging is seen', () => {
  const story = new VehicleStory()
    .read(0, { alternator: 'ok' })
    .write(HOUR_MS, 'battery.noCharging', {});
  expect(findingOf(story.read(2 * HOUR_MS).vehicle, STORY_START + DAY_MS)).toBe('noCharging');
  expect(verdictAt(story.read(3 * HOUR_MS, { alternator: 'ok' }), DAY_MS)).toBe('ready');
});
