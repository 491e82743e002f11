import { expect, test } from 'vitest';
import { sampleReading } from '../../../../test/support/samples';
import { STORY_START, VehicleStory } from '../../../../test/support/vehicleStory';
import { DAY_MS } from '../../common/time';
import type { Reading } from '../../records/reading';
import { adviceOf, type Advice } from '../advice';
import { findingsOf, type Finding } from '../verdict';

const DEAD = { alternator: 'low', voltageMv: 12_200 } as const;
const DRIVING = { alternator: 'ok', voltageMv: 14_200 } as const;

test.each<[Partial<Reading>, Partial<Reading>, Finding[], Advice[]]>([
  [DRIVING, {}, ['healthy'], ['nothing']],
  [DRIVING, { socPct: 45 }, ['lowCharge'], ['chargeOrDrive']],
  [DRIVING, { socPct: 45, ...DRIVING }, ['lowCharge'], ['keepDriving']],
  [DRIVING, { socPct: 15, voltageMv: 13_800 }, ['deepDischarge'], ['keepCharging']],
  [DRIVING, { socPct: 58 }, ['partlyCharged'], ['topUp']],
  [DRIVING, { remainingMonths: 3 }, ['nearEndOfLife'], ['planReplacement']],
  [DRIVING, { remainingMonths: 255, tempC: -127 }, ['healthy'], ['nothing']],
  [DRIVING, { socPct: 100, healthPct: 35, tempC: -2 }, ['wornAndStrained'], ['replace']],
  [DEAD, { socPct: 45 }, ['alternatorLow', 'lowCharge'], ['testAlternator', 'chargeOnly']],
  [DEAD, { socPct: 15 }, ['deepDischarge', 'alternatorLow'], ['testAlternator', 'chargeNow']],
  [DEAD, { socPct: 100, voltageMv: 13_800 }, ['alternatorLow'], ['testAlternator']],
])('after %o, %o is %j with the advice %j', (drive, later, findings, advice) => {
  const { vehicle } = new VehicleStory().drive(0, drive).read(DAY_MS, later);
  const now = STORY_START + DAY_MS;
  expect([findingsOf(vehicle, now), adviceOf(vehicle, now)]).toEqual([findings, advice]);
});

test('a truck that is stated to be 24 V is flat at 15.6 V', () => {
  const story = new VehicleStory({ type: 'truck', systemVolts: 24 });
  const { vehicle } = story.read(0, { voltageMv: 15_600 }).read(DAY_MS, { voltageMv: 15_600 });
  expect(findingsOf(vehicle, STORY_START + DAY_MS)).toEqual(['flatVoltage']);
});

test('a phone that takes a charger for the engine clears no fault that the sensor reported', () => {
  const guess = { alternator: 'ok', voltageMv: 13_800 } as const;
  const { vehicle } = new VehicleStory()
    .drive(0, DEAD)
    .write(DAY_MS, 'readings.latest', {
      ...sampleReading(STORY_START + DAY_MS, guess),
      signs: ['engineGuessed'],
    })
    .read(DAY_MS, guess);
  expect(findingsOf(vehicle, STORY_START + DAY_MS)).toEqual(['alternatorLow']);
});
