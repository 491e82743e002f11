import { expect, test } from 'vitest';
import { STORY_START, VehicleStory } from '../../../../test/support/vehicleStory';
import { filterFleet, NO_FILTER, type FleetFilter } from '../fleetFilter';
import { rankFleet, type FleetOrder } from '../fleetOrder';
import { groupsOf } from '../groups';

const vehicles = [
  new VehicleStory({ name: 'Van 10', group: 'North depot' }).read(0),
  new VehicleStory({ name: 'Van 2', plate: 'M-AB 123', group: 'Harbour' }).read(0),
  new VehicleStory({ name: 'Unread', type: 'bus' }),
  new VehicleStory({ name: 'low', group: 'north-depot' }).read(-1, { socPct: 40, healthPct: 50 }),
  new VehicleStory({ name: 'Ölwagen' }).read(-2, { alternator: 'low', socPct: 99, healthPct: 60 }),
  new VehicleStory({ name: 'Flat' }).read(0, { socPct: 10, healthPct: 99 }),
].map(({ vehicle }) => vehicle);

const filtered = (filter: Partial<FleetFilter>, order?: FleetOrder) =>
  filterFleet(rankFleet(vehicles, STORY_START, order), { ...NO_FILTER, ...filter });
const listed = (...choice: Parameters<typeof filtered>) =>
  filtered(...choice).listed.map(({ name }) => name);

test.each([
  ['urgency', ['Flat', 'Ölwagen', 'low', 'Unread', 'Van 2', 'Van 10']],
  ['name', ['Flat', 'low', 'Ölwagen', 'Unread', 'Van 2', 'Van 10']],
  ['charge', ['Flat', 'low', 'Van 2', 'Van 10', 'Ölwagen', 'Unread']],
  ['life', ['low', 'Ölwagen', 'Van 2', 'Van 10', 'Flat', 'Unread']],
  ['lastReading', ['Unread', 'Ölwagen', 'low', 'Flat', 'Van 2', 'Van 10']],
] as const)('by %s the order is %j', (order, names) => {
  expect(listed({}, order)).toEqual(names);
});

test.each([
  [{ search: 'OLW' }, ['Ölwagen']],
  [{ search: 'mab123' }, ['Van 2']],
  [{ search: vehicles[3].sensor!.id.toLowerCase() }, ['low']],
  [{ search: 'harb' }, ['Van 2']],
  [{ type: 'bus' }, ['Unread']],
  [{ group: 'North depot' }, ['low', 'Van 10']],
  [{ group: '' }, ['Flat', 'Ölwagen', 'Unread']],
  [{ standing: 'ready', search: 'van 1' }, ['Van 10']],
] as const)('%o lists %j', (filter, names) => {
  expect(listed(filter)).toEqual(names);
});

test.each([
  [{}, [3, 2, 1]],
  [{ standing: 'ready' }, [3, 2, 1]],
  [{ search: 'van' }, [0, 2, 0]],
  [{ type: 'bus' }, [0, 0, 1]],
  [{ group: 'North depot' }, [1, 1, 0]],
] as const)('with %o the totals are %j', (filter, totals) => {
  expect(Object.values(filtered(filter).totals)).toEqual(totals);
});

test('a group that was typed in two ways is offered once', () => {
  expect(groupsOf(vehicles)).toEqual(['Harbour', 'North depot']);
});
