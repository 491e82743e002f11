import { expect, test } from 'vitest';
import { STORY_START, VehicleStory } from '../../../../test/support/vehicleStory';
import { DAY_MS } from '../../common/time';
import { countBatteries, dueBatteriesOf, monthsToReplace, orderLinesOf } from '../replacements';

test.each([
  [{ remainingMonths: 7 }, 0, 7],
  [{ remainingMonths: 7 }, 125, 3],
  [{ remainingMonths: 7 }, 900, 0],
  [{ remainingMonths: 20, healthPct: 39 }, 0, 6],
  [{ remainingMonths: 255, healthPct: 39 }, 0, 6],
  [{ remainingMonths: 255 }, 0, Infinity],
])('%o, read %i days ago, is due in %d months', (values, days, months) => {
  expect(
    monthsToReplace(new VehicleStory().read(0, values).vehicle, STORY_START + days * DAY_MS),
  ).toBe(months);
});

test('an order sums by code, then by capacity, then by model, and 24 V takes a pair', () => {
  const due = (fields: ConstructorParameters<typeof VehicleStory>[0], voltageMv = 12_600) =>
    new VehicleStory(fields).read(0, { remainingMonths: 12, voltageMv }).vehicle;
  const vehicles = [
    due({ name: 'A', make: 'Ford', capacityAh: 80 }),
    due({ name: 'B', make: 'Ford', capacityAh: 75 }),
    due({ name: 'C', capacityAh: 80 }),
    due({ name: 'D', capacityAh: 80, type: 'truck' }, 25_200),
    due({ name: 'E', make: 'Fiat' }),
    due({ name: 'F', make: 'Opel' }),
    new VehicleStory({ name: 'Sound' }).read(0, { remainingMonths: 13 }).vehicle,
    new VehicleStory({ name: 'Unread' }).vehicle,
  ];
  const lines = orderLinesOf(dueBatteriesOf(vehicles, STORY_START), ({ make }) =>
    make === 'Ford' ? 'L4' : null,
  );
  expect(
    lines.map((line) => [
      line.code,
      line.due.map(({ vehicle }) => vehicle.name).join(''),
      countBatteries(line.due),
    ]),
  ).toEqual([
    [null, 'CD', 3],
    ['L4', 'AB', 2],
    [null, 'E', 1],
    [null, 'F', 1],
  ]);
});
