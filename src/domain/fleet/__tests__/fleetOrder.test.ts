import { expect, test } from 'vitest';
import { STORY_START, VehicleStory } from '../../../../test/support/vehicleStory';
import { countStandings, filterFleet, NO_FILTER, rankFleet, type FleetFilter } from '../fleetOrder';

const stories = [
  new VehicleStory({ name: 'Van 10' }).read(0),
  new VehicleStory({ name: 'Van 2', plate: 'M-AB 123' }).read(0),
  new VehicleStory({ name: 'Unread', type: 'bus' }),
  new VehicleStory({ name: 'Low' }).read(0, { socPct: 40 }),
  new VehicleStory({ name: 'Kühler' }).read(0, { alternator: 'low' }),
  new VehicleStory({ name: 'Flat' }).read(0, { socPct: 10 }),
];
const ranked = rankFleet(
  stories.map(({ vehicle }) => vehicle),
  STORY_START,
);
const listed = (filter: Partial<FleetFilter>) =>
  filterFleet(ranked, { ...NO_FILTER, ...filter }).map(({ vehicle }) => vehicle.name);

test('the worst come first, and like ones by name and number', () => {
  expect(listed({})).toEqual(['Flat', 'Kühler', 'Low', 'Unread', 'Van 2', 'Van 10']);
  expect(countStandings(ranked)).toEqual({ attention: 3, ready: 2, noRecentReading: 1 });
});

test.each([
  [{ search: 'KUHL' }, ['Kühler']],
  [{ search: 'mab123' }, ['Van 2']],
  [{ search: stories[3].vehicle.sensor!.id.toLowerCase() }, ['Low']],
  [{ type: 'bus' }, ['Unread']],
  [{ standing: 'ready', search: 'van 1' }, ['Van 10']],
] as const)('%o lists %j', (filter, names) => {
  expect(listed(filter)).toEqual(names);
});
