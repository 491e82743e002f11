import { describe, expect, test } from 'vitest';
import { STORY_OWNER, STORY_START, VehicleStory } from '../../../../test/support/vehicleStory';
import { DAY_MS, HOUR_MS } from '../../common/time';
import { archiveAlerts, RECENT_ALERTS } from '../archiveAlerts';

/** One step an hour: a charge, or an acknowledgement. */
function charges(...steps: (number | 'ack')[]) {
  const story = new VehicleStory();
  steps.forEach((step, hour) =>
    step === 'ack'
      ? story.acknowledge(hour * HOUR_MS, 'lowCharge')
      : story.read(hour * HOUR_MS, { socPct: step }),
  );
  return story;
}

test.each([
  [{ socPct: 50, healthPct: 40 }, []],
  [{ socPct: 49 }, ['lowCharge warning']],
  [{ socPct: 20 }, ['lowCharge warning']],
  [{ socPct: 19 }, ['deepDischarge critical', 'lowCharge warning']],
  [{ healthPct: 39 }, ['weakBattery warning']],
  [{ alternator: 'low' }, ['alternatorLow critical']],
  [{ alternator: 'over' }, ['alternatorOver critical']],
] as const)('%o opens %j', (values, expected) => {
  const { alerts } = new VehicleStory().read(0, values).vehicle;
  expect(alerts.map(({ type, severity }) => `${type} ${severity}`)).toEqual(expected);
});

test('an open alert takes the newest value, and is not doubled', () => {
  expect(charges(49, 45, 47).vehicle.alerts).toMatchObject([{ value: 47, episodeAt: STORY_START }]);
});

describe('once acknowledged', () => {
  test('49, acknowledge, 50, 49, 51, 49 is one alert', () => {
    expect(charges(49, 'ack', 50, 49, 51, 49, 54, 49).vehicle.alerts).toMatchObject([
      { state: 'acknowledged', ackBy: STORY_OWNER.id },
    ]);
  });

  test.each([60, 55])('49, acknowledge, %i, 49 is two', (recovered) => {
    expect(charges(49, 'ack', recovered, 49).vehicle.alerts).toMatchObject([
      { state: 'open' },
      { state: 'acknowledged' },
    ]);
  });

  test.each([
    ['lowCharge', { socPct: 49 }, DAY_MS],
    ['weakBattery', { healthPct: 30 }, 30 * DAY_MS],
  ] as const)('%s stays quiet for its time, then alerts again', (type, fault, quietMs) => {
    const story = new VehicleStory().read(0, fault).acknowledge(0, type);
    expect(story.read(quietMs - 1, fault).openTypes).toEqual([]);
    expect(story.read(quietMs, fault).openTypes).toEqual([type]);
  });

  test('an unknown alternator is no recovery, and ok is', () => {
    const story = new VehicleStory().read(0, { alternator: 'low' }).acknowledge(1, 'alternatorLow');
    expect(story.read(HOUR_MS).read(2 * HOUR_MS, { alternator: 'low' }).openTypes).toEqual([]);
    story.read(3 * HOUR_MS, { alternator: 'ok' }).read(4 * HOUR_MS, { alternator: 'low' });
    expect(story.openTypes).toEqual(['alternatorLow']);
  });
});

describe('episodes', () => {
  test('an open alert whose cause has gone stays listed, as recovered', () => {
    expect(charges(49, 60).vehicle.alerts).toMatchObject([
      { state: 'open', recoveredAt: STORY_START + HOUR_MS },
    ]);
  });

  test('a relapse moves to the top, and an acknowledgement of the earlier episode misses it', () => {
    const story = charges(49)
      .read(HOUR_MS, { healthPct: 30 })
      .read(2 * HOUR_MS, { socPct: 48, healthPct: 30 });
    story.acknowledge(3 * HOUR_MS, 'lowCharge', 0);
    expect(story.vehicle.alerts).toMatchObject([
      { type: 'lowCharge', state: 'open', recoveredAt: null },
      { type: 'weakBattery' },
    ]);
  });

  test('that holds too when the relapse is uploaded before the earlier episode', () => {
    const story = new VehicleStory().read(5 * HOUR_MS, { socPct: 40 });
    story
      .read(0, { socPct: 49 })
      .acknowledge(HOUR_MS, 'lowCharge', 0)
      .read(2 * HOUR_MS, { socPct: 80 });
    expect(story.vehicle.alerts).toMatchObject([{ state: 'open', value: 40 }]);
  });

  test("two offline phones end with one alert, and either's acknowledgement lands on it", () => {
    for (const seenAt of [0, HOUR_MS]) {
      const story = new VehicleStory().read(HOUR_MS, { socPct: 44 }).read(0, { socPct: 45 });
      expect(story.acknowledge(seenAt + 1, 'lowCharge', seenAt).vehicle.alerts).toMatchObject([
        { state: 'acknowledged', value: 44 },
      ]);
    }
  });

  test('a brief dip does not close the real episode before it', () => {
    const story = new VehicleStory()
      .read(0, { alternator: 'low' })
      .read(HOUR_MS, { alternator: 'ok' });
    story.read(DAY_MS, { alternator: 'low' }).read(DAY_MS + 5000, { alternator: 'ok' });
    story.write(DAY_MS + 5000, 'alert.closeDip', { type: 'alternatorLow' });
    expect(story.vehicle.alerts).toMatchObject([
      { state: 'open', briefDip: false, episodeAt: STORY_START },
    ]);
  });

  test.each([
    ['a recharge', HOUR_MS, 95],
    ['a day', 2 * DAY_MS, 45],
  ])(
    'an acknowledgement uploaded late does not close the fault as seen again after %s',
    (_, seenAgainAt, between) => {
      const story = charges(45).read(seenAgainAt, { socPct: 30 });
      story.acknowledge(1, 'lowCharge', 0).read(HOUR_MS / 2, { socPct: between });
      expect(story.vehicle.alerts).toMatchObject([{ state: 'open', value: 30, recoveredAt: null }]);
    },
  );
});

describe('a fault in a late upload', () => {
  test('opens an alert, marked recovered if a newer reading shows recovery', () => {
    const late = (newerCharge: number) =>
      new VehicleStory().read(HOUR_MS, { socPct: newerCharge }).read(0, { socPct: 30 }).vehicle
        .alerts;
    expect(late(90)).toMatchObject([{ state: 'open', recoveredAt: STORY_START + HOUR_MS }]);
    expect(late(52)).toMatchObject([{ state: 'open', recoveredAt: null }]);
  });

  test('opens none if one of its type was acknowledged since', () => {
    expect(charges(90, 90, 45, 'ack').read(HOUR_MS / 2, { socPct: 30 }).openTypes).toEqual([]);
  });
});

test("a new battery closes the old one's alerts, and alerts at once if it is low itself", () => {
  const story = new VehicleStory().read(0, { socPct: 10, healthPct: 30, alternator: 'low' });
  expect(story.write(1, 'battery.replace', {}).openTypes).toEqual(['alternatorLow']);
  expect(story.read(HOUR_MS, { socPct: 45 }).openTypes).toEqual(['lowCharge', 'alternatorLow']);
});

test('old alerts are archived, but never one that is open or still keeps a fault quiet', () => {
  const story = new VehicleStory()
    .read(0, { healthPct: 30, alternator: 'over' })
    .acknowledge(1, 'weakBattery');
  for (let day = 1; day <= 15; day++) {
    story.read(day * DAY_MS, { socPct: 40, healthPct: 30 }).acknowledge(day * DAY_MS, 'lowCharge');
  }
  const { current, archived } = archiveAlerts(story.vehicle.alerts);
  expect(archived).toHaveLength(15 - RECENT_ALERTS);
  expect(current.slice(RECENT_ALERTS).map(({ type }) => type)).toEqual([
    'alternatorOver',
    'weakBattery',
  ]);
});
