import { DAY_MS, MINUTE_MS } from '../../../src/domain/common/time';
import type { Reading } from '../../../src/domain/records/reading';
import { sampleReading } from '../../support/samples';
import { seededRandom } from '../../support/seededRandom';

/** Made-up histories, by vehicle name, of the ways of use that a chart has to suit. */
export function usagePatterns(now = Date.now()): Record<string, Reading[]> {
  const random = seededRandom(14);
  const over = (count: number, stepDays: number) =>
    Array.from({ length: count }, (_, place) => 0.1 + (count - 1 - place) * stepDays);
  const read = (daysAgo: number, soc: number, values: Partial<Reading> = {}) =>
    sampleReading(Math.round(now - daysAgo * DAY_MS), {
      socPct: Math.round(soc),
      voltageMv: Math.round(11_750 + 10 * soc + random.noise(12)),
      healthPct: Math.round(68 + daysAgo / 25),
      ...values,
    });
  function drive(daysAgo: number): Reading[] {
    const soc = 80 - 7 * Math.cos(daysAgo / 58) + random.noise(2);
    return [0, 1, 2, 3].map((step) =>
      read(daysAgo - (step * 10 * MINUTE_MS) / DAY_MS, soc + 2 * step, {
        ...(step > 0 && { alternator: 'ok', voltageMv: Math.round(14_150 + random.noise(110)) }),
        ...(step === 1 && { crankMinMv: Math.round(9400 + daysAgo + random.noise(90)) }),
      }),
    );
  }
  return {
    Commuter: over(24, 3.5).map((day) => read(day, 74 + day / 6 + random.noise(3))),
    'Daily van': over(1400, 0.5).flatMap(drive),
    Camper: over(7, 13).map((day) => read(day + 2, 56 + day / 1.9)),
    'New car': [read(0.01, 85)],
  };
}
