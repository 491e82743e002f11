import {
  DEEP_DISCHARGE_PCT,
  FAULT_HOLD_MS,
  LOW_CHARGE_PCT,
  WEAK_HEALTH_PCT,
} from '../alerts/alertRules';
import { standingFaultsOf } from '../alerts/alternatorFaults';
import { DAY_MS } from '../common/time';
import { crankTrendOf } from '../forecast/crankTrend';
import { isChargerOff, parkingPlanAt, wasLaidUp } from '../forecast/parked';
import { activityOf } from '../readings/activity';
import { batteryFittedAt, currentReading } from '../records/battery';
import { temperatureOf, type Reading } from '../records/reading';
import { knownSerialOf, type Vehicle } from '../records/vehicle';
import { limitsOf } from '../records/voltageLimits';
import { expectedDrainOf } from './expectedDrain';
import { isStale, needsReplacing } from './vitals';

/** How long before the forecast's earliest date people are told to recharge. */
export const RECHARGE_LEAD_MS = 3 * DAY_MS;
export const WELL_CHARGED_PCT = 75;
export const NEARLY_FULL_PCT = 95;
const AGEING_HEALTH_PCT = 55;

/** Worst first. */
export const VERDICTS = [
  'mayNotStart',
  'checkCharging',
  'rechargeSoon',
  'noRecentReading',
  'ready',
] as const;
export type Verdict = (typeof VERDICTS)[number];

/** In the order in which findings are told. */
export const VERDICT_OF = {
  deepDischarge: 'mayNotStart',
  failedStart: 'mayNotStart',
  likelyDrained: 'mayNotStart',
  wornAndStrained: 'mayNotStart',
  flatVoltage: 'mayNotStart',
  alternatorOver: 'checkCharging',
  alternatorLow: 'checkCharging',
  chargerOver: 'checkCharging',
  noCharging: 'checkCharging',
  chargerOff: 'rechargeSoon',
  lowCharge: 'rechargeSoon',
  draining: 'rechargeSoon',
  noSensor: 'noRecentReading',
  neverRead: 'noRecentReading',
  stale: 'noRecentReading',
  partlyCharged: 'ready',
  worn: 'ready',
  nearEndOfLife: 'ready',
  ageing: 'ready',
  healthy: 'ready',
} as const satisfies Record<string, Verdict>;

/** A reason behind a verdict. */
export type Finding = keyof typeof VERDICT_OF;
const FINDINGS = Object.keys(VERDICT_OF) as Finding[];

export function verdictOf(vehicle: Vehicle, now: number): Verdict {
  return VERDICT_OF[findingOf(vehicle, now)];
}

export function findingOf(vehicle: Vehicle, now: number): Finding {
  return findingsOf(vehicle, now)[0]!;
}

/** Worst first. A measured fault stands until a reading clears it; good news lasts only a week. */
export function findingsOf(vehicle: Vehicle, now: number): Finding[] {
  const reading = currentReading(vehicle.battery);
  const faults = chargingFindings(vehicle);
  const found = reading
    ? [
        chargeFinding(vehicle, reading, now),
        startFinding(vehicle, reading, faults),
        wearFinding(vehicle, reading),
        isStale(reading.takenAt, now) ? 'stale' : null,
      ]
    : [knownSerialOf(vehicle) ? 'neverRead' : 'noSensor'];
  const all = [...found, ...faults].filter(Boolean);
  return all.length > 0 ? FINDINGS.filter((finding) => all.includes(finding)) : ['healthy'];
}

function chargingFindings(vehicle: Vehicle): Finding[] {
  const { noChargingAt, lastAlternator } = vehicle.battery;
  const faults = standingFaultsOf(vehicle).map(({ type, basis }): Finding => {
    if (basis === 'charger') return 'chargerOver';
    return type === 'alternatorLow' ? type : 'alternatorOver';
  });
  const uncharged = noChargingAt !== null && noChargingAt > (lastAlternator?.at ?? 0);
  return uncharged && !faults.includes('alternatorLow') ? [...faults, 'noCharging'] : faults;
}

function chargeFinding(
  vehicle: Vehicle,
  { socPct, takenAt }: Reading,
  now: number,
): Finding | null {
  const { battery } = vehicle;
  const plan = parkingPlanAt(battery, now);
  const stale = isStale(takenAt, now);
  const drains =
    activityOf(battery).state !== 'onCharger' && (!stale || plan || wasLaidUp(battery));
  const forecast = drains ? expectedDrainOf(vehicle) : null;

  if (socPct < DEEP_DISCHARGE_PCT) return 'deepDischarge';
  if (forecast?.toDeep && forecast.toDeep.likely < now) return 'likelyDrained';
  if (plan && isChargerOff(plan, battery)) return 'chargerOff';
  if (socPct < LOW_CHARGE_PCT) return 'lowCharge';
  if (forecast && (forecast.toLow?.earliest ?? 0) - RECHARGE_LEAD_MS <= now) {
    return 'draining';
  }
  return socPct < WELL_CHARGED_PCT && !stale ? 'partlyCharged' : null;
}

/** A flat voltage is news only where neither the charge nor the alternator explains it. */
function startFinding(vehicle: Vehicle, reading: Reading, faults: Finding[]): Finding | null {
  const { failedStartAt = -1, flatSince = Infinity } = vehicle.battery;
  if (failedStartAt >= batteryFittedAt(vehicle.battery)) return 'failedStart';
  const staysFlat =
    reading.voltageMv < limitsOf(vehicle).flatMv && reading.takenAt - flatSince >= FAULT_HOLD_MS;
  const explained = reading.socPct < DEEP_DISCHARGE_PCT || faults.includes('alternatorLow');
  return staysFlat && !explained ? 'flatVoltage' : null;
}

function wearFinding(vehicle: Vehicle, reading: Reading): Finding | null {
  if (reading.healthPct >= WEAK_HEALTH_PCT) {
    if (needsReplacing(vehicle)) return 'nearEndOfLife';
    return reading.healthPct < AGEING_HEALTH_PCT ? 'ageing' : null;
  }
  const strained =
    reading.socPct < LOW_CHARGE_PCT ||
    (temperatureOf(reading) ?? Infinity) <= 0 ||
    crankTrendOf(vehicle)?.weaker;
  return strained ? 'wornAndStrained' : 'worn';
}
