import { DEEP_DISCHARGE_PCT, LOW_CHARGE_PCT } from '../alerts/alertRules';
import { localMomentOf } from '../common/calendarDate';
import { chargeForecastAt, forecastOf } from '../forecast/forecast';
import { currentReading } from '../records/battery';
import type { ParkingChoice } from '../records/batteryCare';
import type { Vehicle } from '../records/vehicle';
import { parkedCourseOf } from './expectedDrain';
import { findingsOf, NEARLY_FULL_PCT } from './verdict';
import { isStale, isWorn } from './vitals';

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
    isWorn(vehicle) ||
    findings.some((finding) => finding === 'failedStart' || finding === 'flatVoltage');
  const runsLow = lowPct < LOW_CHARGE_PCT;
  const runsFlat = highPct < LOW_CHARGE_PCT && chargeAt(course.rate.likely) < DEEP_DISCHARGE_PCT;

  const needed: Record<ParkingStep, boolean> = {
    read: isStale(reading?.takenAt ?? 0, parkedAt),
    testBattery: unsound,
    chargeFully: runsLow && course.from.socPct < NEARLY_FULL_PCT,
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
