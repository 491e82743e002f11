import { followAlert } from '../alerts/followAlert';
import { recordDrain } from '../forecast/drainRecord';
import { ALERT_TYPES, newestEpisodeFirst } from '../records/alert';
import { batteryFittedAt, type BatterySummary, type Crank } from '../records/battery';
import type { Reading } from '../records/reading';
import type { Vehicle } from '../records/vehicle';
import { systemShownBy, systemVoltsOf, voltageLimits } from '../records/voltageLimits';
import { isNewCrank, thinCranks } from './cranks';

export interface Observation {
  vehicle: Vehicle;
  /** The same readings, with `crankMinMv` left only where the crank is new. */
  readings: Reading[];
  /** The times of those that began an alert's episode. */
  episodeStarts: ReadonlySet<number>;
}

/** What readings, oldest first, do to a vehicle's alerts and summary. History is not its concern. */
export function observeReadings(vehicle: Vehicle, incoming: readonly Reading[]): Observation {
  const { battery } = vehicle;
  const { readings, cranks } = siftCranks(battery.cranks, incoming);
  const trails = ALERT_TYPES.map((type) => followAlert(vehicle, type, readings));
  const systemVolts = readings.reduce(
    (settled, reading) => settled ?? systemShownBy(reading.voltageMv),
    vehicle.systemVolts,
  );
  const fittedAt = batteryFittedAt(battery);

  const observed: BatterySummary = {
    ...battery,
    ...newestValues(battery, readings),
    clearedAt: Object.fromEntries(trails.map((trail) => [trail.type, trail.clearedAt])),
    cranks,
    drain: recordDrain(
      battery.drain,
      readings.filter((reading) => reading.takenAt >= fittedAt),
      voltageLimits(systemVoltsOf({ type: vehicle.type, systemVolts })),
    ),
  };
  const alerts = trails.flatMap((trail) => trail.alerts).sort(newestEpisodeFirst);
  return {
    vehicle: { ...vehicle, systemVolts, alerts, battery: observed },
    readings,
    episodeStarts: new Set(trails.flatMap((trail) => trail.episodeStarts)),
  };
}

function siftCranks(
  known: readonly Crank[],
  incoming: readonly Reading[],
): { readings: Reading[]; cranks: Crank[] } {
  const cranks = [...known];
  const readings = incoming.map((reading) => {
    const { takenAt: at, crankMinMv: minMv, tempC } = reading;
    if (minMv === null) return reading;
    if (minMv === 0 || !isNewCrank(cranks, minMv, at)) return { ...reading, crankMinMv: null };
    cranks.splice(cranks.findLastIndex((crank) => crank.at <= at) + 1, 0, { at, minMv, tempC });
    return reading;
  });
  return { readings, cranks: thinCranks(cranks) };
}

/** A late upload never replaces newer values. */
function newestValues(
  { latest, lastAlternator }: BatterySummary,
  readings: readonly Reading[],
): Pick<BatterySummary, 'latest' | 'lastAlternator'> {
  for (const reading of readings) {
    const { takenAt: at, alternator: status } = reading;
    if (at >= (latest?.takenAt ?? 0)) latest = reading;
    if (status !== 'unknown' && at >= (lastAlternator?.at ?? 0)) lastAlternator = { status, at };
  }
  return { latest, lastAlternator };
}
