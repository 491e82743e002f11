import { medianOf } from '../common/lists';
import { batteryFittedAt } from '../records/battery';
import { temperatureOf } from '../records/reading';
import type { Vehicle } from '../records/vehicle';
import { systemVoltsOf } from '../records/voltageLimits';

const LIKE_TEMPERATURE_C = 5;
/** Of three starts the middle one counts, so a single odd start changes nothing. */
const STARTS_COMPARED = 3;
const WEAKER_BY_MV_PER_12_V = 500;

export interface CrankTrend {
  /** Recent starts against earlier ones. Below zero is weaker. */
  changeMv: number;
  weaker: boolean;
}

/**
 * Compares a battery only with itself, at a like temperature. No fixed voltage would do: healthy
 * vehicles dip anywhere down to about 7 V. Null until enough starts were seen live.
 */
export function crankTrendOf(vehicle: Vehicle): CrankTrend | null {
  const cranks = vehicle.battery.cranks.filter(
    (crank) =>
      crank.at >= batteryFittedAt(vehicle.battery) &&
      !crank.heardLater &&
      temperatureOf(crank) !== null,
  );
  const alike = cranks
    .filter(({ tempC }) => Math.abs(tempC - cranks.at(-1)!.tempC) <= LIKE_TEMPERATURE_C)
    .map(({ minMv }) => minMv);
  if (alike.length < 2 * STARTS_COMPARED) return null;

  const baseline = medianOf(alike.slice(0, Math.floor(alike.length / 2)));
  const changeMv = medianOf(alike.slice(-STARTS_COMPARED)) - baseline;
  return { changeMv, weaker: -changeMv >= (WEAKER_BY_MV_PER_12_V * systemVoltsOf(vehicle)) / 12 };
}
