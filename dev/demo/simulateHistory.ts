import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/common/time';
import type { Reading } from '../../src/domain/records/reading';
import type { SeededRandom } from '../../test/support/seededRandom';

/** How a made-up vehicle was used. Days count back from today. */
export interface BatteryStory {
  days: number;
  systemVolts: 12 | 24;
  healthPct: number;
  drainPctPerDay: number;
  drivenEveryDays: number;
  parkedDays?: number;
  unreadDays?: number;
  /** The alternator has been weak for this long. */
  failingDays?: number;
  replacedDaysAgo?: number;
}

/** What a phone would have recorded: a look at the parked vehicle, and each drive from its start. */
export function simulateHistory(story: BatteryStory, random: SeededRandom, now: number): Reading[] {
  const { parkedDays = 0, unreadDays = 0, failingDays = 0, replacedDaysAgo = Infinity } = story;
  const batteries = story.systemVolts / 12;
  const readings: Reading[] = [];
  let soc = 92;

  for (let day = story.days - 1; day >= unreadDays; day--) {
    const startAt = now - day * DAY_MS - random.between(2, 4) * HOUR_MS;
    const healthPct = Math.min(
      100,
      Math.round(day > replacedDaysAgo ? 44 : story.healthPct + day / 30),
    );
    const tempC = Math.round(9 + day / 20 + random.noise(2));
    const add = (minute: number, millivolts: number, rest: Partial<Reading> = {}): void =>
      void readings.push({
        takenAt: Math.round(startAt + minute * MINUTE_MS),
        voltageMv: Math.round(batteries * (millivolts + random.noise(12))),
        socPct: Math.round(Math.min(100, soc + random.noise(0.4))),
        healthPct,
        remainingMonths: Math.max(1, Math.round((healthPct - 28) * 0.6)),
        alternator: 'unknown',
        tempC,
        crankMinMv: null,
        ...rest,
      });
    const restingMv = (): number => 11_750 + 10 * soc;

    soc = Math.max(4, soc - story.drainPctPerDay);
    const drives = day >= parkedDays && (day - parkedDays) % story.drivenEveryDays === 0;
    if (drives || (day - unreadDays) % 2 === 0) add(0, restingMv());
    if (!drives) continue;

    const failing = day < failingDays;
    const slots = random.whole(2, 7);
    for (let slot = 1; slot <= slots; slot++) {
      soc += slot === 1 ? -2 : failing ? -0.8 : (99 - soc) * 0.14;
      const crankMinMv =
        slot === 1 ? Math.round(batteries * (8300 + 18 * healthPct + random.noise(70))) : null;
      add(6 * slot, failing ? 12_850 : 14_200 + random.noise(90), {
        alternator: failing ? 'low' : 'ok',
        crankMinMv,
      });
    }
    add(6 * slots + 6, restingMv());
  }
  return readings;
}
