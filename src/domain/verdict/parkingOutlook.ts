import { DEEP_DISCHARGE_PCT, LOW_CHARGE_PCT, WEAK_HEALTH_PCT } from '../alerts/alertRules';
import { localMomentOf } from '../common/calendarDate';
import { SELF_DISCHARGE_PCT } from '../forecast/drainRate';
import { chargeForecastAt, forecastOf, type DrainCourse } from '../forecast/forecast';
import { wasLaidUp } from '../forecast/parked';
import { currentReading } from '../records/battery';
import type { ParkingChoice } from '../records/batteryCare';
import type { DrainRate } from '../records/drain';
import type { Vehicle } from '../records/vehicle';
import type { VehicleType } from '../records/vehicleFields';
import { findingsOf } from './verdict';
import { isStale } from './vitals';

const TYPICAL_CAPACITY_AH: Record<VehicleType, number> = {
  car: 65,
  camper: 95,
  truck: 170,
  bus: 200,
};
const TYPICAL_DRAW_MA = { low: 15, likely: 30, high: 50 };
/** What a vehicle in use that was never read is taken to hold. */
const TYPICAL_CHARGE_PCT = 80;

export type ParkingAnswer = 'shouldStart' | 'risky' | 'willNot';
export type ParkingStep =
  'read' | 'testBattery' | 'chargeFully' | 'maintain' | 'switchOff' | 'checkCharger';

export interface ParkingOutlook {
  answer: ParkingAnswer;
  /** The expected charge on the day of return. */
  lowPct: number;
  highPct: number;
  /** It rests on a typical drain, since this vehicle's own is not known yet. */
  estimated: boolean;
  /** What to do before leaving. */
  steps: ParkingStep[];
}

/** Where the charge goes if the vehicle stands from `parkedAt`. There is always an answer. */
export function parkedCourseOf(vehicle: Vehicle, parkedAt: number): DrainCourse {
  const reading = currentReading(vehicle.battery);
  const readAt = reading?.takenAt ?? 0;
  return {
    from: {
      socPct: reading?.socPct ?? TYPICAL_CHARGE_PCT,
      takenAt: reading && wasLaidUp(vehicle.battery) ? readAt : Math.max(readAt, parkedAt),
    },
    rate: forecastOf(vehicle)?.rate ?? typicalRateOf(vehicle),
  };
}

export function parkingOutlookOf(
  vehicle: Vehicle,
  { until, lookInDays }: ParkingChoice,
  parkedAt: number,
): ParkingOutlook {
  const reading = currentReading(vehicle.battery);
  const course = parkedCourseOf(vehicle, parkedAt);
  const returnAt = Math.max(course.from.takenAt, localMomentOf(until, 12).getTime());
  const chargeAt = (perDay: number, socPct = course.from.socPct): number =>
    chargeForecastAt({ ...course, from: { ...course.from, socPct } }, perDay, returnAt);

  const findings = findingsOf(vehicle, parkedAt);
  const keptUp = lookInDays !== null && !findings.includes('chargerOff');
  const lowPct = keptUp ? 90 : Math.floor(chargeAt(course.rate.high));
  const highPct = keptUp ? 100 : Math.ceil(chargeAt(course.rate.low));
  const unsound =
    (reading?.healthPct ?? 100) < WEAK_HEALTH_PCT ||
    findings.some((finding) => finding === 'failedStart' || finding === 'flatVoltage');
  const runsLow = lowPct < LOW_CHARGE_PCT;
  const runsFlat = highPct < LOW_CHARGE_PCT && chargeAt(course.rate.likely) < DEEP_DISCHARGE_PCT;

  const needed: Record<ParkingStep, boolean> = {
    read: isStale(reading?.takenAt ?? 0, parkedAt),
    testBattery: unsound,
    chargeFully: runsLow && course.from.socPct < 95,
    maintain: runsLow && chargeAt(course.rate.high, 100) < LOW_CHARGE_PCT,
    switchOff: !keptUp,
    checkCharger: keptUp,
  };
  return {
    answer: runsFlat ? 'willNot' : runsLow || unsound ? 'risky' : 'shouldStart',
    lowPct,
    highPct,
    estimated: !keptUp && forecastOf(vehicle) === null,
    steps: (Object.keys(needed) as ParkingStep[]).filter((step) => needed[step]),
  };
}

function typicalRateOf({ capacityAh, type }: Vehicle): DrainRate {
  const perDay = (milliamps: number): number =>
    SELF_DISCHARGE_PCT + (100 * 24 * milliamps) / 1000 / (capacityAh ?? TYPICAL_CAPACITY_AH[type]);
  const { low, likely, high } = TYPICAL_DRAW_MA;
  return { low: perDay(low), likely: perDay(likely), high: perDay(high) };
}
