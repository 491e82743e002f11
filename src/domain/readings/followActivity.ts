import { MINUTE_MS } from '../common/time';
import { recordDrain, type Sighting } from '../forecast/drainRecord';
import { batteryFittedAt, type Activity, type BatterySummary } from '../records/battery';
import { hasSign, type JudgedReading } from '../records/reading';
import { voltageLimits, type SystemVolts, type VoltageLimits } from '../records/voltageLimits';
import { activityOf, nextActivity, START_WITHIN_MS } from './activity';

/** Readings closer together than this belong to one visit. */
export const SAME_VISIT_MS = 10 * MINUTE_MS;

/** One newer reading, and what it did to the vehicle's state. */
interface Step {
  reading: JudgedReading;
  previousAt: number;
  before: Activity;
  after: Activity;
}

/** Takes a summary through readings, oldest first. A late one never replaces newer values. */
export function followActivity(
  stored: BatterySummary,
  readings: readonly JudgedReading[],
  systemVolts: SystemVolts,
): BatterySummary {
  const battery = { ...stored };
  const limits = voltageLimits(systemVolts);
  const engineKnown = battery.engineKnown !== undefined;
  const fittedAt = batteryFittedAt(battery);
  const sightings: Sighting[] = [];

  for (const reading of readings) {
    const { takenAt: at, socPct, alternator: status } = reading;
    const previous = battery.latest;
    const previousAt = previous?.takenAt ?? -1;
    const before = activityOf(battery);
    // What came before a late reading is not known, so it is judged as the first after a long rest.
    const from = at > previousAt ? before : { ...before, state: 'parked' as const, fadingSince: 0 };
    const after = nextActivity(from, reading, { previous, limits, engineKnown });

    if (status !== 'unknown' && at >= (battery.lastAlternator?.at ?? 0)) {
      battery.lastAlternator = { status, at };
    }
    if (at >= fittedAt) {
      const isRaised = reading.voltageMv > limits.runningMv && !after.restsHigh;
      const charging = after.state !== 'parked' || isRaised;
      sightings.push({ at, socPct, afterCharge: reading.crankMinMv !== null, charging });
    }
    if (at <= previousAt) continue;

    const step = { reading, previousAt, before, after };
    followStart(battery, step, limits);
    followVoltage(battery, reading, limits);
    followParking(battery, step);
    battery.latest = reading;
    battery.activity = after;
  }

  battery.drain = recordDrain(battery.drain, sightings);
  return battery;
}

function followStart(
  battery: BatterySummary,
  { reading, before, after }: Step,
  { failedCrankMv }: VoltageLimits,
): void {
  if (after.state === 'running' || (reading.crankMinMv ?? 0) >= failedCrankMv) {
    if (battery.failedStartAt && after.state !== 'starting') delete battery.failedStartAt;
    return;
  }
  // After a long silence nobody knows whether the engine ran.
  const gaveUp = before.state === 'starting' && after.state !== 'starting';
  if (!gaveUp || reading.takenAt - before.since > 3 * START_WITHIN_MS) return;
  const sagged = (battery.cranks.at(-1)?.minMv ?? Infinity) < failedCrankMv;
  battery[sagged ? 'failedStartAt' : 'noChargingAt'] = reading.takenAt;
}

function followVoltage(
  battery: BatterySummary,
  reading: JudgedReading,
  { flatMv, stepMv }: VoltageLimits,
): void {
  if (reading.voltageMv >= flatMv + stepMv) {
    if (battery.flatSince) delete battery.flatSince;
  } else if (reading.voltageMv < flatMv) {
    battery.flatSince ??= reading.takenAt;
  }
}

/** A drive ends the plan, but not the drive that brought the vehicle there. */
function followParking(battery: BatterySummary, step: Step): void {
  const { reading, previousAt, before, after } = step;
  const { parking } = battery;
  if (!parking || reading.takenAt < parking.from) return;

  const sameVisit = reading.takenAt - previousAt < SAME_VISIT_MS;
  const setOff = after.state === 'running' && !(before.state === 'running' && sameVisit);
  const wasDriven =
    reading.crankMinMv !== null &&
    !hasSign(reading, 'startSeen') &&
    previousAt > parking.from - SAME_VISIT_MS;
  const chargerTookOver = after.state === 'onCharger' && before.state !== 'onCharger';

  if (setOff || wasDriven) delete battery.parking;
  else if (chargerTookOver || reading.socPct > parking.peakPct) {
    battery.parking = { ...parking, peakPct: reading.socPct };
  }
}
