import type { VehicleFields } from './vehicleFields';

export type SystemVolts = 12 | 24;

export interface VoltageLimits {
  /** Above this the engine runs. */
  runningMv: number;
  chargingMinMv: number;
  chargingMaxMv: number;
}

/** Until a reading settles it, trucks and buses count as 24 V. */
export function systemVoltsOf(vehicle: Pick<VehicleFields, 'type' | 'systemVolts'>): SystemVolts {
  return vehicle.systemVolts ?? (vehicle.type === 'truck' || vehicle.type === 'bus' ? 24 : 12);
}

/** The system that a voltage proves, or null where it could be either. */
export function systemShownBy(voltageMv: number): SystemVolts | null {
  if (voltageMv >= 10_000 && voltageMv <= 16_000) return 12;
  if (voltageMv >= 21_000 && voltageMv <= 32_000) return 24;
  return null;
}

export function voltageLimits(systemVolts: SystemVolts): VoltageLimits {
  const batteries = systemVolts / 12;
  return {
    runningMv: 13_000 * batteries,
    chargingMinMv: 13_200 * batteries,
    chargingMaxMv: 14_800 * batteries,
  };
}
