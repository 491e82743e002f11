import { expect, test } from 'vitest';
import { sampleDeadline } from '../../../../test/support/samples';
import { inEachTimeZone } from '../../../../test/support/timeZones';
import { STORY_OWNER, STORY_START, VehicleStory } from '../../../../test/support/vehicleStory';
import { calendarDateOf, plusDays } from '../../common/calendarDate';
import { DAY_MS } from '../../common/time';
import { agendaOf } from '../agenda';
import { MOST_SCHEDULED, planNotifications } from '../planNotifications';

const dueOn = (dueDate: string) =>
  new VehicleStory().write(0, 'reminder.create', sampleDeadline({ dueDate }));

function plan(stories: VehicleStory[], at = 0, scheduled = {}, profile = STORY_OWNER) {
  return planNotifications(
    stories.flatMap(({ vehicle }) => agendaOf(vehicle, profile)),
    scheduled,
    STORY_START + at,
  );
}
const dayOfEach = ({ notifications }: ReturnType<typeof plan>) =>
  Object.fromEntries(
    notifications.map(({ items, at }) => [items[0].kind, (at - STORY_START) / DAY_MS]),
  );

function draining() {
  const story = new VehicleStory();
  for (const day of [0, 3, 6, 9, 12]) story.read(day * DAY_MS, { socPct: 98 - 2 * day });
  return story;
}

inEachTimeZone((clockChanges) => {
  test.each(clockChanges)('a deadline notifies at nine in the morning, on %s too', (change) => {
    const [{ at }] = plan([dueOn(plusDays(change, 7))]).notifications;
    expect([calendarDateOf(at), new Date(at).getHours()]).toEqual([change, 9]);
  });
});

test('a deadline whose moment has passed is scheduled seconds ahead, once', () => {
  const stories = [dueOn('2027-01-03')];
  const first = plan(stories);
  expect(first.notifications).toMatchObject([{ at: STORY_START + 5000 }]);
  expect(plan(stories, 2000, first.scheduled).notifications).toEqual(first.notifications);

  const later = plan(stories, 6000, first.scheduled);
  expect([later.notifications, plan(stories, DAY_MS, later.scheduled).notifications]).toEqual([
    [],
    [],
  ]);
});

test('the recharge warning comes ahead of the forecast, and both warnings move with a reading', () => {
  const story = draining();
  const before = dayOfEach(plan([story], 12 * DAY_MS));
  expect(before.recharge).toBeGreaterThan(18);
  expect(before.recharge).toBeLessThan(22);
  expect(Math.floor(before.unread)).toBe(19);

  const after = dayOfEach(
    plan([story.read(13 * DAY_MS, { socPct: 100, alternator: 'ok' })], 13 * DAY_MS),
  );
  expect(after.recharge).toBeGreaterThan(before.recharge + 10);
  expect(after.unread).toBeCloseTo(before.unread + 1);
});

test('a half-empty car that is driven daily is told to recharge once a week', () => {
  const rechargeOn = (day: number) => [
    {
      kind: 'recharge',
      key: `van/recharge/low/${day}`,
      at: STORY_START + day * DAY_MS + 1,
      vehicleId: 'van',
    },
  ];
  let scheduled = {};
  const days = [0, 1, 2, 3, 4, 5, 6, 7, 8].filter((day) => {
    const planned = planNotifications(rechargeOn(day), scheduled, STORY_START + day * DAY_MS);
    scheduled = planned.scheduled;
    return planned.notifications.length > 0;
  });
  expect(days).toEqual([0, 7]);
});

test('a phone that hears of a recharge warning late still tells it, while there is time', () => {
  const { recharge } = dayOfEach(plan([draining()], 12 * DAY_MS));
  const toldAfter = (days: number) =>
    dayOfEach(plan([draining()], (recharge + days) * DAY_MS)).recharge;
  expect([toldAfter(1), toldAfter(4)]).toEqual([expect.closeTo(recharge + 1), undefined]);
});

test('each warning has its own toggle', () => {
  const profile = { ...STORY_OWNER, notifyPrefs: { noRecentReading: false } };
  expect(Object.keys(dayOfEach(plan([draining()], 12 * DAY_MS, {}, profile)))).toEqual([
    'recharge',
  ]);
});

test('a fleet gets one notification of a kind a day', () => {
  const fleet = Array.from({ length: 300 }, () => dueOn('2027-06-01').read(0));
  expect(plan(fleet).notifications.map(({ items }) => [items[0].kind, items.length])).toEqual([
    ['unread', 300],
    ['deadline', 300],
  ]);
});

test('warnings and deadlines share the limit, and the soonest get it', () => {
  const deadlines = Array.from({ length: 100 }, (_, day) => dueOn(plusDays('2027-06-01', -day)));
  const { notifications } = plan([...deadlines, draining()], 12 * DAY_MS);
  expect(notifications).toHaveLength(MOST_SCHEDULED);
  expect(notifications.filter(({ items }) => items[0].kind !== 'deadline')).toHaveLength(2);
  expect(notifications.at(-1)?.items[0].vehicleId).toBe(deadlines[42].vehicle.id);
});
