import { expect, test } from 'vitest';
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
  [DEAD, { socPct: 45 }, ['alternatorLow', 'lowCharge'], ['testAlternator', 'chargeOnly']],
  [DEAD, { socPct: 15 }, ['deepDischarge', 'alternatorLow'], ['testAlternator', 'chargeNow']],
  [DEAD, { socPct: 100, voltageMv: 13_800 }, ['alternatorLow'], ['testAlternator']],
])('after %o, %o is %j with the advice %j', (drive, later, findings, advice) => {
  const { vehicle } = new VehicleStory().drive(0, drive).read(DAY_MS, later);
  const now = STORY_START + DAY_MS;
  expect([findingsOf(vehicle, now), adviceOf(vehicle, now)]).toEqual([findings, advice]);
});
