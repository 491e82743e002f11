import { chargeForecastAt, forecastOf, parkedDrawOf } from '../domain/forecast/forecast';
import type { Vehicle } from '../domain/vehicle/vehicle';
import type { Finding } from '../domain/verdict/verdict';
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
  const { takenAt = now, socPct = 0, healthPct = 0 } = vehicle.battery.latest ?? {};
  const forecast = forecastOf(vehicle);
  return verdict.reason[finding]({
    charge: format.percent(socPct),
    health: format.percent(healthPct),
    readAgo: timeAgoText(wording, takenAt, now),
    lowOn: nearDayText(wording, forecast?.toLow?.likely ?? takenAt, now),
    chargeByNow: forecast && format.percent(chargeForecastAt(forecast, forecast.rate.likely, now)),
  });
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
