import { DAY_MS, HOUR_MS } from '../common/time';
import type { DrainRecord, ParkedSample } from '../records/drain';
import type { Reading } from '../records/reading';
import type { VoltageLimits } from '../records/voltageLimits';
import { estimateDrainRate } from './drainRate';

/** A charge leaves the voltage, and so the sensor's percentage, too high for some hours. */
const SURFACE_CHARGE_MS = 4 * HOUR_MS;
const SAMPLE_SPACING_MS = 18 * HOUR_MS;
const SAMPLE_LIFE_MS = 90 * DAY_MS;
const MOST_SAMPLES = 12;
/** An empty battery stops falling, which says nothing about the drain. */
const EMPTY_PCT = 3;

type Sighting = ParkedSample & { charging?: boolean };

export function recordDrain(
  record: DrainRecord,
  readings: readonly Reading[],
  limits: VoltageLimits,
): DrainRecord {
  const sightings: Sighting[] = [...record.samples];
  if (record.chargedAt !== null) {
    sightings.push({ at: record.chargedAt, socPct: 0, afterCharge: false, charging: true });
  }
  for (const { takenAt, socPct, alternator, voltageMv, crankMinMv } of readings) {
    const charging = alternator !== 'unknown' || voltageMv > limits.runningMv;
    sightings.push({ at: takenAt, socPct, afterCharge: crankMinMv !== null, charging });
  }

  const { samples, chargedAt } = pickSamples(sightings.sort((a, b) => a.at - b.at));
  const unchanged = JSON.stringify(samples) === JSON.stringify(record.samples);
  return unchanged
    ? { ...record, chargedAt }
    : { samples, chargedAt, rate: estimateDrainRate(samples) };
}

export function drainSince(record: DrainRecord, since: number): DrainRecord {
  const samples = record.samples.filter((sample) => sample.at >= since);
  return { ...record, samples, rate: estimateDrainRate(samples) };
}

function pickSamples(sightings: readonly Sighting[]): Omit<DrainRecord, 'rate'> {
  const samples: ParkedSample[] = [];
  let chargedAt: number | null = null;
  let afterCharge = false;

  for (const { at, socPct, charging, afterCharge: started } of sightings) {
    if (charging) chargedAt = at;
    if (charging || started) afterCharge = true;

    const last = samples[samples.length - 1];
    const unsettled = chargedAt !== null && at - chargedAt < SURFACE_CHARGE_MS;
    const tooSoon = !afterCharge && last !== undefined && at - last.at < SAMPLE_SPACING_MS;
    if (unsettled || tooSoon || socPct <= EMPTY_PCT) continue;

    // A lone sample between two charges shows no slope, so it gives up its place.
    if (afterCharge && last?.afterCharge) samples.pop();
    samples.push({ at, socPct, afterCharge });
    afterCharge = false;
  }

  const oldestAt = (samples.at(-1)?.at ?? 0) - SAMPLE_LIFE_MS;
  return { samples: samples.filter(({ at }) => at >= oldestAt).slice(-MOST_SAMPLES), chargedAt };
}
