import { standingFaultsOf } from '../domain/alerts/alternatorFaults';
import { localMomentOf } from '../domain/common/calendarDate';
import { standingOf } from '../domain/fleet/fleetFilter';
import { chargeForecastAt, forecastOf, parkedDrawOf } from '../domain/forecast/forecast';
import { parkingPlanAt } from '../domain/forecast/parked';
import { currentReading } from '../domain/records/battery';
import type { ParkingPlan } from '../domain/records/batteryCare';
import type { Vehicle } from '../domain/records/vehicle';
import { adviceOf, rechargeDeadlineOf } from '../domain/verdict/advice';
import { expectedDrainOf } from '../domain/verdict/expectedDrain';
import { parkingOutlookOf } from '../domain/verdict/parkingOutlook';
import { stateAt } from '../domain/verdict/presentState';
import { findingsOf, VERDICT_OF, type Finding } from '../domain/verdict/verdict';
import { nearDayText, timeAgoText } from './timeText';
import type { Wording } from './wording';

/** Why a vehicle has its verdict: every finding, with its own figures. */
export function reasonText(wording: Wording, vehicle: Vehicle, now: number): string {
  return findingsText(wording, findingsOf(vehicle, now), vehicle, now);
}

/** What to do about the whole situation. */
export function adviceText(wording: Wording, vehicle: Vehicle, now: number): string {
  const { next, rechargeBefore } = wording.verdict;
  return adviceOf(vehicle, now)
    .map((advice) =>
      advice === 'rechargeBefore'
        ? rechargeBefore(nearDayText(wording, rechargeDeadlineOf(vehicle, now)!, now))
        : next[advice],
    )
    .join(' ');
}

/** The one line that a fleet card has room for: what is wrong or, if nothing is, what lies ahead. */
export function outlookText(
  wording: Wording,
  finding: Finding,
  vehicle: Vehicle,
  now: number,
): string {
  const plan = parkingPlanAt(vehicle.battery, now);
  const allWell = standingOf(VERDICT_OF[finding]) !== 'attention';
  if (allWell && plan) {
    const { answer } = parkingOutlookOf(vehicle, plan, plan.from);
    return `${parkingPlanText(wording, plan, now)} · ${wording.parking.answer[answer]}`;
  }
  if (allWell && stateAt(vehicle, now) === 'onCharger') return wording.battery.state.onCharger;

  const looksAhead = (finding === 'healthy' || finding === 'partlyCharged') && forecastOf(vehicle);
  const topic = looksAhead ? 'draining' : finding;
  const told = findingsOf(vehicle, now).includes('stale') ? [topic, 'stale' as const] : [topic];
  const text = findingsText(wording, [...new Set(told)], vehicle, now);
  return parkedDrawOf(vehicle)?.high ? `${text} ${wording.forecast.highDrain}.` : text;
}

export function parkingPlanText(wording: Wording, plan: ParkingPlan, now: number): string {
  const day = nearDayText(wording, localMomentOf(plan.until, 12).getTime(), now);
  return wording.parking[plan.lookInDays ? 'chargedUntil' : 'parkedUntil'](day);
}

function findingsText(
  wording: Wording,
  findings: Finding[],
  vehicle: Vehicle,
  now: number,
): string {
  const { format, verdict } = wording;
  const reading = currentReading(vehicle.battery);
  const { takenAt = now, socPct = 0, healthPct = 0, voltageMv = 0 } = reading ?? {};
  const forecast = expectedDrainOf(vehicle);
  const facts = {
    charge: format.percent(socPct),
    health: format.percent(healthPct),
    volts: format.volts(voltageMv, 1),
    months: reading?.remainingMonths ?? 0,
    guessed: standingFaultsOf(vehicle).every(({ basis }) => basis === 'voltage'),
    readAgo: timeAgoText(wording, takenAt, now),
    lowOn: nearDayText(wording, forecast?.toLow?.likely ?? takenAt, now),
    chargeByNow: forecast && format.percent(chargeForecastAt(forecast, forecast.rate.likely, now)),
  };
  // The words for an old reading already say where the charge has gone.
  const isSaid = (finding: Finding): boolean =>
    findings.includes('stale') && (finding === 'draining' || finding === 'likelyDrained');
  const misleads = (finding: Finding): boolean =>
    finding === 'partlyCharged' && VERDICT_OF[findings[0]!] === 'mayNotStart';
  return findings
    .filter((finding) => !isSaid(finding) && !misleads(finding))
    .map((finding) => verdict.reason[finding](facts))
    .join(' ');
}
