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
    const { news, known } = alertNews([vehicle], profile, knownBefore);
    knownBefore = known;
    return news.map(({ alert }) => alert.type);
  };
}

test('an episode notifies once: not for a new value or a recovery, but for a relapse', () => {
  const [story, notified] = [new VehicleStory(), phoneOf()];
  const steps = [45, 40, 70, 45, 44].map(
    (socPct, hour) => notified(story.read(hour * HOUR_MS, { socPct })).length,
  );
  expect(steps).toEqual([1, 0, 0, 1, 0]);
  expect(
    notified(story.acknowledge(5 * HOUR_MS, 'lowCharge').read(2 * DAY_MS, { socPct: 44 })),
  ).toEqual(['lowCharge']);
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
