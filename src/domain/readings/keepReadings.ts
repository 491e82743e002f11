import isEqual from 'fast-deep-equal';
import { MINUTE_MS, type TimeSpan } from '../common/time';
import { isAlternatorAlert, worstOf } from '../records/alert';
import type { JudgedReading, Reading } from '../records/reading';
import type { Vehicle } from '../records/vehicle';
import { observeReadings, type Observation } from './observeReadings';

export const HISTORY_SLOT_MS = 5 * MINUTE_MS;

/** An alert's worst voltage is kept to within this, so that noise does not fill the queue. */
const WORST_TO_MV = 20;

const slotOf = (takenAt: number): number => Math.floor(takenAt / HISTORY_SLOT_MS);

/** The cranking list and `Alert.readingId` need these, whatever the 5-minute rule says. */
function isLandmark(reading: Reading, { episodeStarts }: Observation): boolean {
  return reading.crankMinMv !== null || episodeStarts.has(reading.takenAt);
}

/**
 * Applies readings and picks those that history keeps: every landmark and, with `fillSlots`, one
 * for each 5-minute slot that is still empty. `storedAt` holds the times already kept around them.
 */
export function keepReadings(
  before: Vehicle,
  incoming: readonly JudgedReading[],
  { storedAt, fillSlots }: { storedAt: readonly number[]; fillSlots: boolean },
): { vehicle: Vehicle; kept: Reading[] } {
  const observation = observeReadings(before, incoming);
  const takenTimes = new Set(storedAt);
  const takenSlots = new Set(storedAt.map(slotOf));
  let { lastKeptAt } = before.battery;

  const kept = observation.readings.filter((reading) => {
    const { takenAt } = reading;
    const fillsSlot = fillSlots && !takenSlots.has(slotOf(takenAt));
    if (takenTimes.has(takenAt) || !(fillsSlot || isLandmark(reading, observation))) return false;
    takenTimes.add(takenAt);
    takenSlots.add(slotOf(takenAt));
    lastKeptAt = Math.max(lastKeptAt ?? 0, takenAt);
    return true;
  });

  const { vehicle } = observation;
  const historyVersion = vehicle.historyVersion + kept.length;
  return {
    vehicle: { ...vehicle, historyVersion, battery: { ...vehicle.battery, lastKeptAt } },
    kept,
  };
}

/** The stretch of history that can hold these readings' slots, or null if they are past its end. */
export function overlapWithHistory(
  { battery }: Vehicle,
  firstAt: number,
  lastAt: number,
): TimeSpan | null {
  if (battery.lastKeptAt === null || slotOf(firstAt) > slotOf(battery.lastKeptAt)) return null;
  return { from: slotOf(firstAt) * HISTORY_SLOT_MS, to: (slotOf(lastAt) + 1) * HISTORY_SLOT_MS };
}

/**
 * How a phone queues a live reading. `history` saves it. `turningPoint` does not, but changed
 * something that the server must hear of. `passing` gives way to the next frame.
 */
export type ReadingWeight = 'history' | 'turningPoint' | 'passing';

export function weighReading(before: Vehicle, reading: JudgedReading): ReadingWeight {
  const observation = observeReadings(before, [reading]);
  const { lastKeptAt, lastAlternator } = before.battery;
  const slotPassedSince = (moment: number | null | undefined): boolean =>
    Math.abs(reading.takenAt - (moment ?? -Infinity)) >= HISTORY_SLOT_MS;
  if (slotPassedSince(lastKeptAt) || isLandmark(reading, observation)) return 'history';

  const turns =
    (reading.alternator !== 'unknown' && slotPassedSince(lastAlternator?.at)) ||
    !isEqual(situationOf(before), situationOf(observation.vehicle));
  return turns ? 'turningPoint' : 'passing';
}

/** All that a later reading could not make up for, if the one that changed it were dropped. */
function situationOf({ alerts, battery, systemVolts }: Vehicle): unknown[] {
  const { activity, lastAlternator, engineKnown, flatSince, foreignCrankMv, parking } = battery;
  return [
    alerts.map((alert) => [
      alert.recoveredAt === null,
      Math.round(worstOf(alert) / (isAlternatorAlert(alert) ? WORST_TO_MV : 1)),
    ]),
    [activity?.state, activity?.restsHigh, lastAlternator?.status, engineKnown?.from],
    [systemVolts, flatSince, foreignCrankMv, parking?.peakPct],
  ];
}
