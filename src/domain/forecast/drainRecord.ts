import { DAY_MS, HOUR_MS } from '../common/time';
import type { DrainRate, DrainRecord, ParkedSample } from '../records/drain';
import type { Vehicle } from '../records/vehicle';
import { estimateDrainRate } from './drainRate';

/** A charge leaves the voltage, and so the sensor's percentage, too high for some hours. */
export const SURFACE_CHARGE_MS = 3 * HOUR_MS;
const SAMPLE_SPACING_MS = 18 * HOUR_MS;
/** Long enough for a night to count. */
const SHORTEST_STAY_MS = 6 * HOUR_MS;
const SAMPLE_LIFE_MS = 90 * DAY_MS;
const MOST_SAMPLES = 12;
/** An empty battery stops falling, which says nothing about the drain. */
const EMPTY_PCT = 3;

/** A reading as the drain record sees it. `charging` is any state but parked. */
export type Sighting = ParkedSample & { charging?: boolean };

/** Only picks the samples. Fitting them is slow, so it waits until someone asks for the rate. */
export function recordDrain(record: DrainRecord, added: readonly Sighting[]): DrainRecord {
  const sightings: Sighting[] = [...record.samples, ...added];
  if (record.chargedAt !== null) {
    sightings.push({ at: record.chargedAt, socPct: 0, afterCharge: false, charging: true });
  }
  const { samples, chargedAt } = pickSamples(sightings.sort((a, b) => a.at - b.at));
  const unchanged =
    samples.length === record.samples.length &&
    record.samples.every(
      ({ at, afterCharge }, place) =>
        at === samples[place]!.at && afterCharge === samples[place]!.afterCharge,
    );
  return unchanged
    ? { ...record, chargedAt, fitted: record.fitted ?? false }
    : { ...record, samples, chargedAt, fitted: false };
}

export function drainSince(record: DrainRecord, since: number): DrainRecord {
  return { ...record, samples: record.samples.filter(({ at }) => at >= since), fitted: false };
}

const rateOfSamples = new WeakMap<readonly ParkedSample[], DrainRate | null>();

/** The stored rate or, if queued readings have changed the samples, one fit for all who ask. */
export function drainRateOf({ samples, rate, fitted }: DrainRecord): DrainRate | null {
  if (fitted !== false) return rate;
  if (!rateOfSamples.has(samples)) rateOfSamples.set(samples, estimateDrainRate(samples));
  return rateOfSamples.get(samples) ?? null;
}

/** The server fits once before it stores a vehicle, so that no phone has to. */
export function withFittedDrain(vehicle: Vehicle): Vehicle {
  const { battery } = vehicle;
  if (battery.drain.fitted !== false) return vehicle;
  const drain = { ...battery.drain, rate: drainRateOf(battery.drain), fitted: true };
  return { ...vehicle, battery: { ...battery, drain } };
}

function pickSamples(sightings: readonly Sighting[]): Pick<DrainRecord, 'samples' | 'chargedAt'> {
  const samples: ParkedSample[] = [];
  let chargedAt: number | null = null;
  let afterCharge = false;

  for (const { at, socPct, charging, afterCharge: started } of sightings) {
    if (charging) chargedAt = at;
    if (charging || started) afterCharge = true;
    const last = samples[samples.length - 1];
    const unsettled = chargedAt !== null && at - chargedAt < SURFACE_CHARGE_MS;
    const tooSoon = !afterCharge && last !== undefined && at - last.at < SHORTEST_STAY_MS;
    if (unsettled || tooSoon || socPct <= EMPTY_PCT) continue;

    // A lone sample between two charges shows no slope, and the end of a night is no longer the
    // end once the stay goes on. Both give up their place.
    const sinceBefore = (last?.at ?? 0) - (samples[samples.length - 2]?.at ?? -Infinity);
    const givesWay = afterCharge
      ? last?.afterCharge
      : !last?.afterCharge && sinceBefore < SAMPLE_SPACING_MS;
    if (givesWay) samples.pop();
    samples.push({ at, socPct, afterCharge });
    afterCharge = false;
  }

  const oldestAt = (samples.at(-1)?.at ?? 0) - SAMPLE_LIFE_MS;
  return { samples: samples.filter(({ at }) => at >= oldestAt).slice(-MOST_SAMPLES), chargedAt };
}
