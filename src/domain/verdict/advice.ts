import { standingFaultsOf } from '../alerts/alternatorFaults';
import { checkResultOf, checksOf } from '../check/checkResult';
import { DAY_MS } from '../common/time';
import { parkedDrawOf } from '../forecast/forecast';
import { parkingPlanAt } from '../forecast/parked';
import type { Vehicle } from '../records/vehicle';
import { expectedDrainOf } from './expectedDrain';
import { chargeProgressOf, stateAt } from './presentState';
import { findingsOf, NEARLY_FULL_PCT, type Finding } from './verdict';
import { needsNewChip } from './vitals';

export type Advice =
  | 'testAlternator'
  | 'testRegulator'
  | 'testIfRunning'
  | 'unplugCharger'
  | 'checkCharger'
  | 'keepCharging'
  | 'keepDriving'
  | 'chargeNow'
  | 'chargeOnly'
  | 'chargeOrDrive'
  | 'topUp'
  | 'rechargeBefore'
  | 'readWithCharger'
  | 'testBattery'
  | 'replace'
  | 'planReplacement'
  | 'testAtService'
  | 'traceDrain'
  | 'pair'
  | 'pairChip'
  | 'readFirst'
  | 'readAgain'
  | 'nothing';

type Has = (...findings: Finding[]) => boolean;

/** What to do, most urgent first: at most one step each for the charging, the charge and the wear. */
export function adviceOf(vehicle: Vehicle, now: number): Advice[] {
  const findings = findingsOf(vehicle, now);
  const has: Has = (...some) => some.some((finding) => findings.includes(finding));
  const steps = [
    chargingAdvice(vehicle, has),
    chargeAdvice(vehicle, has, now),
    wearAdvice(has),
  ].filter((step) => step !== null);
  if (steps.length > 0) return steps;
  return [parkedDrawOf(vehicle)?.high ? 'traceDrain' : 'nothing'];
}

/** The moment to recharge by, while that is still a day or more away. */
export function rechargeDeadlineOf(vehicle: Vehicle, now: number): number | null {
  const lowAt = expectedDrainOf(vehicle)?.toLow?.earliest ?? now;
  return lowAt - now >= DAY_MS ? lowAt : null;
}

function chargingAdvice(vehicle: Vehicle, has: Has): Advice | null {
  const proven = standingFaultsOf(vehicle).filter(({ basis }) => basis !== 'voltage');
  if (has('chargerOver')) return 'unplugCharger';
  if (proven.length > 0) return has('alternatorOver') ? 'testRegulator' : 'testAlternator';
  const [check] = checksOf(vehicle.battery);
  if (check && checkResultOf(check).conclusion === 'weakUnderLoad') return 'testAlternator';
  return has('alternatorLow', 'alternatorOver', 'noCharging') ? 'testIfRunning' : null;
}

function chargeAdvice(vehicle: Vehicle, has: Has, now: number): Advice | null {
  if (has('noSensor')) return 'pair';
  if (has('neverRead')) return needsNewChip(vehicle) ? 'pairChip' : 'readFirst';
  if (has('likelyDrained')) return 'readWithCharger';
  if (has('chargerOver')) return null;

  const state = stateAt(vehicle, now);
  const plan = parkingPlanAt(vehicle.battery, now);
  const urgent = has('deepDischarge', 'failedStart', 'flatVoltage', 'wornAndStrained');
  const short = urgent || has('lowCharge', 'draining', 'partlyCharged');
  const drivingCharges = !has('alternatorLow', 'alternatorOver', 'noCharging');

  if (has('chargerOff')) return 'checkCharger';
  // A flat voltage shows that the percentage is wrong.
  if (urgent && !has('flatVoltage') && vehicle.battery.latest!.socPct >= NEARLY_FULL_PCT) {
    return null;
  }
  if (state === 'onCharger') return chargeProgressOf(vehicle)?.full ? null : 'keepCharging';
  if (plan?.lookInDays) return short ? 'checkCharger' : null;
  if (short && state === 'running' && drivingCharges) return 'keepDriving';
  if (urgent) return 'chargeNow';
  if (!drivingCharges) return short ? 'chargeOnly' : null;
  if (has('stale') && !short && !plan) return 'readAgain';
  if (rechargeDeadlineOf(vehicle, now) !== null) return 'rechargeBefore';
  if (has('lowCharge', 'draining')) return 'chargeOrDrive';
  return short ? 'topUp' : null;
}

function wearAdvice(has: Has): Advice | null {
  if (has('wornAndStrained')) return 'replace';
  if (has('worn', 'nearEndOfLife')) return 'planReplacement';
  if (has('failedStart', 'flatVoltage')) return 'testBattery';
  return has('ageing') ? 'testAtService' : null;
}
