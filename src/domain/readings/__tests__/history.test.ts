import { expect, test } from 'vitest';
import { STORY_START, VehicleStory } from '../../../../test/support/vehicleStory';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../common/time';
import { readingIdOf } from '../../records/reading';
import { REMEMBERED_CRANKS } from '../cranks';

const minutesKept = ({ history }: VehicleStory) =>
  history.map(({ takenAt }) => (takenAt - STORY_START) / MINUTE_MS);

test('across phones, history keeps one reading in each 5-minute slot', () => {
  const story = new VehicleStory();
  for (const minute of [1, 4, 11, 5, 9, 0]) story.read(minute * MINUTE_MS);
  expect(minutesKept(story)).toEqual([1, 11, 5]);
  expect(story.vehicle.historyVersion).toBe(3);
});

test('it also keeps a new crank, and the reading that an alert points to', () => {
  const story = new VehicleStory()
    .read(0)
    .read(MINUTE_MS, { crankMinMv: 9800 })
    .read(2 * MINUTE_MS, { socPct: 49 })
    .read(3 * MINUTE_MS, { socPct: 48 });
  expect(minutesKept(story)).toEqual([0, 1, 2]);
  expect(story.vehicle.alerts[0].readingId).toBe(
    readingIdOf(story.vehicle.id, story.history[2].takenAt),
  );
  expect(story.vehicle.battery.latest?.socPct).toBe(48);
});

test('a repeated crank value is one crank, whichever phone uploads first', () => {
  const story = new VehicleStory();
  for (const [hour, crankMinMv] of [
    [2, 9800],
    [3, 9800],
    [1, 9800],
    [4, 9650],
    [5, 9800],
  ]) {
    story.read(hour * HOUR_MS, { crankMinMv });
  }
  expect(story.history.map(({ crankMinMv }) => crankMinMv)).toEqual([9800, null, null, 9650, 9800]);
});

test('a late upload fills history and never replaces newer values', () => {
  const story = new VehicleStory()
    .read(HOUR_MS, { socPct: 90, alternator: 'ok' })
    .read(0, { socPct: 60, alternator: 'low' });
  expect(story.history).toHaveLength(2);
  expect(story.vehicle.battery).toMatchObject({
    latest: { socPct: 90 },
    lastAlternator: { status: 'ok' },
  });
});

test('a vehicle remembers a bounded number of cranks, from its first to its last', () => {
  const story = new VehicleStory();
  for (let day = 0; day < 200; day++) story.read(day * DAY_MS, { crankMinMv: 9000 + day });
  const remembered = story.vehicle.battery.cranks.map(({ minMv }) => minMv);
  expect(remembered).toHaveLength(REMEMBERED_CRANKS);
  expect([remembered[0], ...remembered.slice(-3)]).toEqual([9000, 9197, 9198, 9199]);
});
