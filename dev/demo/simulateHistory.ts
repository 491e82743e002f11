import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/common/time';
import type { Reading } from '../../src/domain/records/reading';
import { chargingBand, voltageLimits } from '../../src/domain/records/voltageLimits';
import { statusIn } from '../../src/domain/sensor/alternator';
import {
  crank,
  frameOf,
  passTime,
  SOUND_VEHICLE,
  type SimulatedVehicle,
} from '../../test/fakes/simulatedVehicle';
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
  /** It was put on a charger after its last reading at rest. */
  onCharger?: boolean;
}

/** What a phone would have recorded: a look at the parked vehicle, and each drive from its start. */
export function simulateHistory(story: BatteryStory, random: SeededRandom, now: number): Reading[] {
  const { systemVolts, drainPctPerDay } = story;
  const { parkedDays = 0, unreadDays = 0, failingDays = 0, replacedDaysAgo = Infinity } = story;
  const readings: Reading[] = [];
  let vehicle: SimulatedVehicle = { ...SOUND_VEHICLE, systemVolts, drainPctPerDay, socPct: 92 };
  let time = now - story.days * DAY_MS;

  function wait(ms: number): void {
    vehicle = passTime(vehicle, ms / 1000);
    time += ms;
  }

  function readAfter(minutes: number, crankMinMv: number | null = null): void {
    wait(minutes * MINUTE_MS);
    const { seq, ...frame } = frameOf(vehicle, random.noise);
    const status = statusIn(chargingBand(voltageLimits(systemVolts), frame), frame.voltageMv);
    readings.push({
      ...frame,
      takenAt: Math.round(time),
      alternator: vehicle.running ? status : 'unknown',
      crankMinMv,
    });
  }

  for (let day = story.days - 1; day >= unreadDays; day--) {
    wait(now - day * DAY_MS - random.between(2, 4) * HOUR_MS - time);
    vehicle.healthPct = Math.min(
      100,
      Math.round(day > replacedDaysAgo ? 44 : story.healthPct + day / 30),
    );
    vehicle.tempC = Math.round(9 + day / 20 + random.noise(2));
    vehicle.alternator = day < failingDays ? 'weak' : 'sound';

    const drives = day >= parkedDays && (day - parkedDays) % story.drivenEveryDays === 0;
    if (drives || (day - unreadDays) % 2 === 0) readAfter(0);
    if (!drives) continue;

    // A flat one gets a jump start.
    vehicle = { ...crank(vehicle, random.noise), running: true };
    readAfter(6, vehicle.crankMinMv);
    for (let slots = random.whole(1, 6); slots > 0; slots--) readAfter(6);
    vehicle.running = false;
    readAfter(45);
  }

  vehicle.charger = story.onCharger ?? false;
  while (vehicle.charger && time + 20 * MINUTE_MS < now) readAfter(20);
  return readings;
}
