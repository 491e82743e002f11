import { DAY_MS } from '../domain/common/time';
import { chargeForecastAt, forecastOf, parkedDrawOf } from '../domain/forecast/forecast';
import { currentReading } from '../domain/records/battery';
import type { Vehicle } from '../domain/records/vehicle';
import { isStale, type Finding } from '../domain/verdict/verdict';
import { nearDayText, timeAgoText } from './timeText';
import type { Wording } from './wording';

/** Why a vehicle has its verdict, with its own figures. */
export function findingText(
  wording: Wording,
  finding: Finding,
  vehicle: Vehicle,
  now: number,
): string {
  const { format, verdict } = wording;
  const { takenAt = now, socPct = 0, healthPct = 0 } = currentReading(vehicle.battery) ?? {};
  const forecast = forecastOf(vehicle);
  const facts = {
    charge: format.percent(socPct),
    health: format.percent(healthPct),
    readAgo: timeAgoText(wording, takenAt, now),
    lowOn: nearDayText(wording, forecast?.toLow?.likely ?? takenAt, now),
    chargeByNow: forecast && format.percent(chargeForecastAt(forecast, forecast.rate.likely, now)),
  };
  const isOld = isStale(takenAt, now) && finding !== 'likelyDrained';
  const findings = new Set([finding, isOld ? 'stale' : finding]);
  return [...findings].map((each) => verdict.reason[each](facts)).join(' ');
}

/** What to do about a verdict. While there is still time, that is the day to recharge by. */
export function nextStepText(
  wording: Wording,
  finding: Finding,
  vehicle: Vehicle,
  now: number,
): string {
  const lowAt = forecastOf(vehicle)?.toLow?.earliest ?? now;
  const inTime = (finding === 'healthy' || finding === 'draining') && lowAt - now >= DAY_MS;
  return inTime
    ? wording.verdict.rechargeBefore(nearDayText(wording, lowAt, now))
    : wording.verdict.next[finding];
}

/** The one line that a fleet card has room for: what is wrong or, if nothing is, the forecast. */
export function outlookText(
  wording: Wording,
  finding: Finding,
  vehicle: Vehicle,
  now: number,
): string {
  const topic = finding === 'healthy' && forecastOf(vehicle) ? 'draining' : finding;
  const text = findingText(wording, topic, vehicle, now);
  return parkedDrawOf(vehicle)?.high ? `${text} ${wording.forecast.highDrain}.` : text;
}
