import { temperatureOf, type Reading } from './reading';
import type { VehicleFields } from './vehicleFields';

export type SystemVolts = NonNullable<VehicleFields['systemVolts']>;

const LIMITS_AT_12_V = {
  /** A start that sags under this and does not catch points at the battery. */
  failedCrankMv: 7500,
  /** No sound battery stays under this. */
  flatMv: 11_800,
  /** A smart alternator lets the voltage fall this far while it pauses. */
  pausingMinMv: 12_200,
  /** A lead battery at rest stays under this. Above it something charges, or just did. */
  runningMv: 13_000,
  chargingMinMv: 13_200,
  /** Surface charge is under this within minutes, and a lithium battery rests under it. */
  restingMaxMv: 13_450,
  chargingMaxMv: 14_800,
  /** Regulators rightly charge a cold battery higher. */
  coldChargingMaxMv: 15_500,
  /** A change that noise does not explain. */
  stepMv: 150,
};
export type VoltageLimits = typeof LIMITS_AT_12_V;

const LIMITS_AT_24_V = Object.fromEntries(
  Object.entries(LIMITS_AT_12_V).map(([name, millivolts]) => [name, 2 * millivolts]),
) as VoltageLimits;

const COLD_C = 5;

export interface VoltageBand {
  minMv: number;
  maxMv: number;
}

export function voltageLimits(systemVolts: SystemVolts): VoltageLimits {
  return systemVolts === 24 ? LIMITS_AT_24_V : LIMITS_AT_12_V;
}

/** The healthy voltage of a running engine, at this reading's temperature. */
export function chargingBand(
  limits: VoltageLimits,
  reading: Pick<Reading, 'tempC'> | null,
  smartAlternator = false,
): VoltageBand {
  const cold = reading !== null && (temperatureOf(reading) ?? Infinity) <= COLD_C;
  return {
    minMv: smartAlternator ? limits.pausingMinMv : limits.chargingMinMv,
    maxMv: cold ? limits.coldChargingMaxMv : limits.chargingMaxMv,
  };
}

/** Until a reading settles it, trucks and buses count as 24 V. */
export function systemVoltsOf(vehicle: Pick<VehicleFields, 'type' | 'systemVolts'>): SystemVolts {
  return vehicle.systemVolts ?? (vehicle.type === 'truck' || vehicle.type === 'bus' ? 24 : 12);
}

export function limitsOf(vehicle: Pick<VehicleFields, 'type' | 'systemVolts'>): VoltageLimits {
  return voltageLimits(systemVoltsOf(vehicle));
}

/** The system that a reading proves, or null. A flat 24 V battery can read like a sound 12 V one. */
export function systemShownBy({
  voltageMv,
  socPct,
}: Pick<Reading, 'voltageMv' | 'socPct'>): SystemVolts | null {
  if (voltageMv >= 10_000 && voltageMv <= 16_000 && socPct >= 20) return 12;
  if (voltageMv >= 21_000 && voltageMv <= 32_000) return 24;
  return null;
}
