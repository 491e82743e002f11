import { expect, test } from 'vitest';
import { STORY_START, VehicleStory } from '../../../../test/support/vehicleStory';
import { calendarDateOf } from '../../common/calendarDate';
import { DAY_MS, HOUR_MS } from '../../common/time';
import { batteryWarningsOf } from '../batteryWarnings';
import { parkingOutlookOf } from '../parkingOutlook';
import { findingOf } from '../verdict';

const choice = (days: number, lookInDays: number | null = null) => ({
  until: calendarDateOf(STORY_START + days * DAY_MS),
  lookInDays,
});
const warningDays = ({ vehicle }: VehicleStory) =>
  Object.fromEntries(
    batteryWarningsOf(vehicle)
      .reverse()
      .map(({ kind, at }) => [kind, (at - STORY_START) / DAY_MS]),
  );

test.each([
  [14, 'shouldStart'],
  [30, 'risky'],
  [90, 'willNot'],
])('without a measured drain, %i days are estimated as %s', (days, answer) => {
  const { vehicle } = new VehicleStory({ capacityAh: 60 }).read(0);
  expect(parkingOutlookOf(vehicle, choice(days), STORY_START)).toMatchObject({
    answer,
    estimated: true,
  });
});

test('a measured drain gives a range around the truth, and says what would help', () => {
  const story = new VehicleStory();
  for (const day of [0, 3, 6, 9, 12]) story.read(day * DAY_MS, { socPct: 94 - 2 * day });
  const outlook = parkingOutlookOf(story.vehicle, choice(27), STORY_START + 12 * DAY_MS);
  expect(outlook).toMatchObject({
    answer: 'risky',
    estimated: false,
    steps: ['chargeFully', 'switchOff'],
  });
  expect([outlook.lowPct < 39, outlook.highPct > 40]).toEqual([true, true]);
});

test('a plan rests the "no reading" reminder, and schedules the recharge warning', () => {
  const story = new VehicleStory({ capacityAh: 60 }).read(0);
  expect(warningDays(story)).toEqual({ unread: 7 });
  const { unread, recharge } = warningDays(story.write(1, 'battery.park', choice(40)));
  expect(unread).toBeGreaterThan(40);
  expect(recharge).toBeCloseTo(34 / 2.2 - 3, 1);
  expect(warningDays(story.write(9 * DAY_MS, 'battery.park', choice(50))).recharge).toBe(recharge);
});

test('a drive ends the plan, seen or only heard of, but not the drive that came before it', () => {
  const parked = () =>
    new VehicleStory().drive(0).write(1000, 'battery.park', choice(40)).drive(2000).read(DAY_MS);
  expect(parked().vehicle.battery.parking).toBeDefined();
  expect(parked().drive(2 * DAY_MS).vehicle.battery.parking).toBeUndefined();
  expect(parked().read(2 * DAY_MS, { crankMinMv: 9900 }).vehicle.battery.parking).toBeUndefined();
});

test('on a charger it asks for a look in, and notices when the charge falls', () => {
  const story = new VehicleStory().write(0, 'battery.park', choice(100, 14));
  story.read(DAY_MS, { socPct: 100, voltageMv: 13_600 });
  expect(warningDays(story)).toEqual({ lookIn: 15, unread: expect.any(Number) });
  const findingAfter = (day: number, socPct: number) =>
    findingOf(story.read(day * DAY_MS, { socPct }).vehicle, STORY_START + day * DAY_MS);
  expect([findingAfter(15, 98), findingAfter(29, 80)]).toEqual(['healthy', 'chargerOff']);
  expect(warningDays(story)).toMatchObject({ chargerOff: 29, recharge: expect.any(Number) });
  story.write(30 * DAY_MS, 'battery.park', choice(110, 14));
  expect(findingOf(story.vehicle, STORY_START + 30 * DAY_MS)).toBe('chargerOff');
});

test('a new battery that holds less than the old one does not say that the charger is off', () => {
  const story = new VehicleStory().write(0, 'battery.park', choice(100, 14));
  story.read(DAY_MS, { socPct: 100, voltageMv: 13_600 }).write(2 * DAY_MS, 'battery.replace', {});
  story.read(3 * DAY_MS, { socPct: 80, voltageMv: 13_600 });
  expect(findingOf(story.vehicle, STORY_START + 3 * DAY_MS)).toBe('healthy');
});

test('the reminder to look in repeats until the plan ends', () => {
  const { vehicle } = new VehicleStory().write(0, 'battery.park', choice(45, 14));
  expect(batteryWarningsOf(vehicle).map(({ at }) => (at - STORY_START) / DAY_MS)).toEqual([
    14, 28, 42,
  ]);
});

test("the verdict follows the plan's estimate, as the warning does", () => {
  const { vehicle } = new VehicleStory()
    .read(0, { socPct: 80 })
    .write(1, 'battery.park', choice(90));
  expect([1, 14, 74].map((day) => findingOf(vehicle, STORY_START + day * DAY_MS))).toEqual([
    'healthy',
    'draining',
    'likelyDrained',
  ]);
});

test('a charge a month after the last one is timed from its own start', () => {
  const story = new VehicleStory().drive(0).read(DAY_MS, { socPct: 45, voltageMv: 13_900 });
  story.read(31 * DAY_MS, { socPct: 50, voltageMv: 13_900 });
  story.read(31 * DAY_MS + HOUR_MS, { socPct: 60, voltageMv: 14_000 });
  expect(24 * (warningDays(story).full - 31)).toBeCloseTo(1 + 6);
});

test('a charge that gains 10 points an hour is full in 6 more from 60 %, since the last are slow', () => {
  const story = new VehicleStory().drive(0).read(DAY_MS, { socPct: 50, voltageMv: 13_900 });
  expect(warningDays(story).full).toBeUndefined();
  story.read(DAY_MS + HOUR_MS, { socPct: 60, voltageMv: 14_000 });
  expect(24 * warningDays(story).full).toBeCloseTo(24 + 1 + 6);
});

test('a plan with a charger withdraws the alert that took it for a weak alternator', () => {
  const story = new VehicleStory().read(0, { voltageMv: 13_100, alternator: 'low' });
  expect([story.openTypes, story.write(1, 'battery.park', choice(100, 14)).openTypes]).toEqual([
    ['alternatorLow'],
    [],
  ]);
});
