import type { CheckFigures } from '../../src/domain/records/batteryCare';
import { ALTERNATOR_STATUSES } from '../../src/domain/records/reading';
import { chargingBand, voltageLimits } from '../../src/domain/records/voltageLimits';
import { statusIn } from '../../src/domain/sensor/alternator';
import type { Frame } from '../../src/domain/sensor/frame';

/** A made-up vehicle with a lead battery. It is plain data, and each function returns a new one. */
export interface SimulatedVehicle {
  systemVolts: 12 | 24;
  socPct: number;
  healthPct: number;
  tempC: number;
  drainPctPerDay: number;
  alternator: 'sound' | 'smart' | 'weak' | 'dead' | 'overcharging' | 'erratic';
  running: boolean;
  /** Since the engine last started. */
  runSeconds: number;
  charger: boolean;
  /** Headlights and blower. */
  loads: boolean;
  /** What is left of the last charge on the plates, for each 12 V. */
  surfaceMv: number;
  crankMinMv: number;
}

type Noise = (deviation: number) => number;

export const SOUND_VEHICLE: SimulatedVehicle = {
  systemVolts: 12,
  socPct: 85,
  healthPct: 90,
  tempC: 20,
  drainPctPerDay: 0.8,
  alternator: 'sound',
  running: false,
  runSeconds: 0,
  charger: false,
  loads: false,
  surfaceMv: 0,
  crankMinMv: 0,
};

/** What a guided check measures on it. */
export const SOUND_CHECK: CheckFigures = {
  systemVolts: 12,
  smartAlternator: false,
  socPct: 85,
  healthPct: 90,
  remainingMonths: 36,
  tempC: 20,
  restMv: 12_600,
  crankMv: 10_100,
  idleMv: 14_200,
  loadMv: 13_900,
};

const LOADS_PCT_PER_HOUR = 16;
const IGNITION_PCT_PER_HOUR = 10;
/** Most of the surface charge goes in a minute, and this rest over hours. */
const LASTING_SURFACE_MV = 400;

const restingMv = ({ socPct }: SimulatedVehicle): number => 11_750 + 10 * socPct;

/** Turns the key. The engine catches unless the battery sags too far. */
export function crank(vehicle: SimulatedVehicle, noise: Noise): SimulatedVehicle {
  const { socPct, healthPct, tempC, systemVolts } = vehicle;
  const sagMv =
    8300 + 18 * healthPct + 20 * (tempC - 10) - 70 * Math.max(0, 50 - socPct) + noise(70);
  return {
    ...vehicle,
    socPct: Math.max(0, socPct - 0.4),
    running: sagMv >= 7500,
    runSeconds: 0,
    surfaceMv: 0,
    crankMinMv: Math.round((sagMv * systemVolts) / 12),
  };
}

export function passTime(vehicle: SimulatedVehicle, seconds: number): SimulatedVehicle {
  const { socPct, surfaceMv, running, loads } = vehicle;
  const hours = seconds / 3600;
  const later = { ...vehicle, runSeconds: vehicle.runSeconds + seconds };

  if (vehicle.charger || (running && !['weak', 'dead'].includes(vehicle.alternator))) {
    later.socPct = 100 - (100 - socPct) * Math.exp(-hours * (running ? 1.2 : 0.25));
    later.surfaceMv = Math.max(0, Math.min(14_000, sourceMv(later)) - restingMv(later));
  } else {
    const perHour =
      vehicle.drainPctPerDay / 24 +
      (loads ? LOADS_PCT_PER_HOUR : 0) +
      (running ? IGNITION_PCT_PER_HOUR : 0);
    const lasting = Math.min(surfaceMv, LASTING_SURFACE_MV);
    later.socPct = Math.max(0, socPct - perHour * hours);
    later.surfaceMv =
      lasting * Math.exp(-2 * hours) + (surfaceMv - lasting) * Math.exp(-seconds / 20);
  }
  return later;
}

/** What the alternator or the charger holds the battery at, for each 12 V. 0 if neither does. */
function sourceMv(vehicle: SimulatedVehicle): number {
  const { runSeconds, tempC, socPct, loads } = vehicle;
  if (!vehicle.running) return vehicle.charger ? (socPct < 99 ? 13_500 + 9 * socPct : 13_600) : 0;

  if (vehicle.alternator === 'erratic') return runSeconds % 20 < 10 ? 16_200 : 12_400;

  const regulatedMv = (tempC <= 5 ? 14_700 - 25 * tempC : 14_400 - 10 * tempC) - (loads ? 300 : 0);
  const targetMv = {
    sound: regulatedMv,
    smart: runSeconds % 120 < 50 ? regulatedMv : 12_500,
    weak: 12_850,
    dead: 0,
    overcharging: regulatedMv + 1400,
  }[vehicle.alternator];
  // A regulator takes up its load over the first seconds.
  return Math.min(targetMv, 12_000 + 900 * runSeconds);
}

/** What a sensor that reports the engine sends. */
export function frameOf(vehicle: SimulatedVehicle, noise: Noise): Frame {
  const { running, loads, healthPct } = vehicle;
  const ownMv = restingMv(vehicle) + (running ? -350 : vehicle.surfaceMv) - (loads ? 300 : 0);
  const millivolts = Math.max(ownMv, sourceMv(vehicle)) + noise(running ? 25 : 3);
  return {
    voltageMv: Math.round((millivolts * vehicle.systemVolts) / 12),
    socPct: Math.round(vehicle.socPct),
    healthPct,
    remainingMonths: Math.max(1, Math.round((healthPct - 30) * 0.6)),
    alternator: running ? alternatorByteAt(millivolts) : 0,
    tempC: vehicle.tempC,
    crankMinMv: vehicle.crankMinMv,
    seq: 0,
  };
}

/** The firmware's own verdict on a running engine's voltage, for each 12 V. */
export function alternatorByteAt(millivolts: number): number {
  return ALTERNATOR_STATUSES.indexOf(statusIn(chargingBand(voltageLimits(12), null), millivolts));
}
