import { expect, test } from 'vitest';
import { STORY_OWNER, VehicleStory } from '../../../../test/support/vehicleStory';
import { DAY_MS, HOUR_MS } from '../../common/time';
import type { Profile } from '../../records/profile';
import { inviteViewer } from '../../sharing/invites';
import { alertNews } from '../alertNews';

/** Returns what one phone notifies of, each time that it is shown a vehicle. */
function phoneOf(profile: Profile = STORY_OWNER) {
  let knownBefore = {};
  return ({ vehicle }: Pick<VehicleStory, 'vehicle'>) => {
    const { news, known } = alertNews(
      [vehicle],
      profile,
      knownBefore,
      vehicle.battery.latest!.takenAt,
    );
    knownBefore = known;
    return news.map(({ alert }) => alert.type);
  };
}

test('an episode notifies once: not for a new value or a recovery, but for a relapse', () => {
  const [story, notified] = [new VehicleStory(), phoneOf()];
  const steps = [45, 40, 70, 45, 44].map(
    (socPct, step) => notified(story.read(2 * step * HOUR_MS, { socPct })).length,
  );
  expect(steps).toEqual([1, 0, 0, 1, 0]);
  expect(
    notified(story.acknowledge(9 * HOUR_MS, 'lowCharge').read(2 * DAY_MS, { socPct: 44 })),
  ).toEqual(['lowCharge']);
});

test.each([
  ['relapses every other hour', [45, 70, 45, 70, 45, 70, 45, 70, 45], [0, 6]],
  ['relapses at once, and stays', [45, 70, 45, 44, 44, 44, 44, 44, 44], [0, 6]],
  ['relapses at once, and recovers', [45, 70, 45, 70, 70, 70, 70, 70, 70], [0]],
])('an open alert that %s notifies at most once in 6 hours', (_, charges, hours) => {
  const [story, notified] = [new VehicleStory(), phoneOf()];
  const toldAt = charges.flatMap((socPct, hour) =>
    notified(story.read(hour * HOUR_MS, { socPct })).map(() => hour),
  );
  expect(toldAt).toEqual(hours);
});

test('a new alert after an acknowledged one does not wait for those hours', () => {
  const [story, notified] = [new VehicleStory(), phoneOf()];
  notified(story.read(0, { socPct: 49 }));
  story.acknowledge(1000, 'lowCharge').read(HOUR_MS, { socPct: 60 });
  expect(notified(story.read(2 * HOUR_MS, { socPct: 49 }))).toEqual(['lowCharge']);
});

test('below 20 % only the critical alert notifies', () => {
  expect(phoneOf()(new VehicleStory().read(0, { socPct: 19 }))).toEqual(['deepDischarge']);
});

test("a fault that this phone read is no news when it comes back as another phone's alert", () => {
  const [offline, server, notified] = [new VehicleStory(), new VehicleStory(), phoneOf()];
  server.vehicle = offline.vehicle;
  expect(notified(offline.read(0, { socPct: 45 }))).toEqual(['lowCharge']);
  expect(notified(server.read(HOUR_MS, { socPct: 44 }).read(0, { socPct: 45 }))).toEqual([]);
});

test('a toggle silences the notification, and so does an invite that is still pending', () => {
  const story = new VehicleStory().read(0, { socPct: 45, healthPct: 30 });
  expect(phoneOf({ ...STORY_OWNER, notifyPrefs: { lowCharge: false } })(story)).toEqual([
    'weakBattery',
  ]);

  const invitee = { ...STORY_OWNER, id: 'invitee', email: 'invitee@example.com' };
  expect(
    phoneOf(invitee)({ vehicle: inviteViewer(story.vehicle, STORY_OWNER, invitee.email) }),
  ).toEqual([]);
});
