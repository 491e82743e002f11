import { learnEngine } from '../alerts/alternatorFaults';
import { followAlert } from '../alerts/followAlert';
import { reviewOldAlerts } from '../alerts/reviewAlerts';
import { CLOCK_TOLERANCE_MS } from '../common/time';
import { ALERT_TYPES, newestEpisodeFirst } from '../records/alert';
import { hasSign, type JudgedReading, type Reading } from '../records/reading';
import type { Vehicle } from '../records/vehicle';
import { limitsOf, systemVoltsOf } from '../records/voltageLimits';
import { activityOf, nextActivity } from './activity';
import { lastSeenStartAt, siftCranks } from './cranks';
import { followActivity } from './followActivity';
import { settleSystem } from './systemVolts';

export interface Observation {
  vehicle: Vehicle;
  /** The same readings, with `crankMinMv` left only where the crank is new. */
  readings: Reading[];
  /** The times of those that began an alert's episode. */
  episodeStarts: ReadonlySet<number>;
}

/** What readings, oldest first, do to a vehicle's alerts and summary. History is not its concern. */
export function observeReadings(stored: Vehicle, incoming: readonly JudgedReading[]): Observation {
  const vehicle = incoming.reduce(learnFrom, reviewOldAlerts(stored));
  const { battery: sifted, readings } = siftCranks(vehicle.battery, corrected(vehicle, incoming), {
    limits: limitsOf(vehicle),
    pairedAt: (vehicle.sensor?.pairedAt ?? 0) - CLOCK_TOLERANCE_MS,
  });
  const trails = ALERT_TYPES.map((type) => followAlert(vehicle, type, readings));

  const battery = followActivity(sifted, readings, systemVoltsOf(vehicle));
  battery.latest &&= withoutSigns(battery.latest);
  battery.clearedAt = Object.fromEntries(trails.map((trail) => [trail.type, trail.clearedAt]));
  const alerts = trails.flatMap((trail) => trail.alerts).sort(newestEpisodeFirst);

  return {
    vehicle: { ...vehicle, alerts, battery },
    readings: readings.map(withoutSigns),
    episodeStarts: new Set(trails.flatMap((trail) => trail.episodeStarts)),
  };
}

/** "The engine is off": what was taken for the engine was a charger, or the battery itself. */
export function answerEngineOff(stored: Vehicle, at: number): Vehicle {
  const vehicle = learnEngine(reviewOldAlerts(stored), { from: 'answer', at });
  const { battery } = vehicle;
  if (!battery.latest || battery.engineKnown?.from === 'sensor') return vehicle;

  const latest: Reading = { ...battery.latest, alternator: 'unknown' };
  const activity = nextActivity({ ...activityOf(battery), engineAt: 0, fadingSince: 0 }, latest, {
    previous: null,
    limits: limitsOf(vehicle),
    engineKnown: true,
  });
  return { ...vehicle, battery: { ...battery, latest, activity, noChargingAt: null } };
}

function withoutSigns(reading: JudgedReading): Reading {
  if (reading.signs === undefined) return reading;
  const { signs, ...values } = reading;
  return values;
}

function learnFrom(vehicle: Vehicle, reading: JudgedReading): Vehicle {
  const settled = settleSystem(vehicle, reading);
  // History gets the same reading next, without its signs.
  if (hasSign(reading, 'engineGuessed') && settled.battery.engineKnown?.from === 'sensor') {
    return { ...settled, battery: { ...settled.battery, wrongGuessAt: reading.takenAt } };
  }
  // The app of release 1.0 sends no signs, but only the byte shows an engine under 13 V.
  const impliesByte =
    reading.alternator === 'low' && reading.voltageMv <= limitsOf(settled).runningMv;
  return hasSign(reading, 'engineByte') || impliesByte
    ? learnEngine(settled, { from: 'sensor', at: reading.takenAt })
    : settled;
}

/**
 * A phone that has heard neither "The engine is off" nor that the sensor reports the engine still
 * takes 13.1 V for a weak alternator, and a charger for a sound one.
 */
function corrected(vehicle: Vehicle, readings: readonly JudgedReading[]): readonly JudgedReading[] {
  const { engineKnown, wrongGuessAt } = vehicle.battery;
  if (!engineKnown) return readings;
  const startedAt = lastSeenStartAt(vehicle.battery);
  const defiesAnswer = (reading: JudgedReading): boolean =>
    engineKnown.from === 'answer' &&
    reading.alternator === 'low' &&
    reading.voltageMv > limitsOf(vehicle).runningMv &&
    (startedAt < engineKnown.at || reading.takenAt < startedAt);
  return readings.map((reading) =>
    reading.takenAt === wrongGuessAt || defiesAnswer(reading)
      ? { ...reading, alternator: 'unknown' }
      : reading,
  );
}
