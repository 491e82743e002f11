import { z } from 'zod';
import { DAY_MS } from '../common/time';

export const parkedSampleSchema = z.object({
  at: z.number(),
  socPct: z.number(),
  /** A drive or a charge is known to lie between the sample before and this one. */
  afterCharge: z.boolean(),
});
export type ParkedSample = z.infer<typeof parkedSampleSchema>;

/** Points of charge lost in a parked day: the likeliest figure and a 95 % range. */
export const drainRateSchema = z.object({ likely: z.number(), low: z.number(), high: z.number() });
export type DrainRate = z.infer<typeof drainRateSchema>;

const SENSOR_NOISE_PCT = 1.1;
const UNSEEN_CHARGE_ODDS = 0.15;
/** A charge adds anything up to about this much. */
const CHARGE_SPREAD_PCT = 25;
/** A rise of this much is as likely to be noise as a charge. */
const SMALLEST_CHARGE_PCT = 3;

/** From 0.05 to 40 points a day, in steps of 3 %. */
const rateAtStep = (step: number): number => 0.05 * 1.03 ** step;
const CANDIDATE_RATES = Array.from({ length: 227 }, (_, step) => rateAtStep(step));

/**
 * Weighs each candidate rate by how well it explains the samples, over every way in which unseen
 * charges could lie between them. So a doubtful rise widens the range and spoils nothing.
 */
export function estimateDrainRate(samples: readonly ParkedSample[]): DrainRate | null {
  if (samples.slice(1).filter((sample) => !sample.afterCharge).length < 2) return null;

  let total = 0;
  const cumulative = CANDIDATE_RATES.map((rate) => (total += likelihoodOf(rate, samples)));
  if (total === 0) return null;

  const quantile = (share: number): number => {
    const step = cumulative.findIndex((sum) => sum >= share * total);
    const below = cumulative[step - 1] ?? 0;
    const intoStep = (share * total - below) / (cumulative[step]! - below);
    return Number(rateAtStep(step - 0.5 + intoStep).toPrecision(3));
  };
  return { likely: quantile(0.5), low: quantile(0.025), high: quantile(0.975) };
}

function likelihoodOf(rate: number, samples: readonly ParkedSample[]): number {
  // With the true rate added back, the charge is level, and steps up only where it was charged.
  const levels = samples.map(({ at, socPct }) => socPct + (rate * (at - samples[0]!.at)) / DAY_MS);
  // upTo[n] sums the ways to split the first n samples into level stretches.
  const upTo = [1, ...samples.map(() => 0)];

  for (let first = 0; first < samples.length; first++) {
    let before = upTo[first]!;
    if (first > 0 && !samples[first]!.afterCharge) {
      before *= unseenChargeWeight(levels[first]! - levels[first - 1]!);
    }
    let sum = 0;
    let squares = 0;
    for (let last = first; last < samples.length; last++) {
      if (last > first && samples[last]!.afterCharge) break;
      sum += levels[last]!;
      squares += levels[last]! ** 2;
      const count = last - first + 1;
      upTo[last + 1]! += before * levelStretchWeight(count, squares - sum ** 2 / count);
    }
  }
  return upTo[samples.length]!;
}

/** How well `count` noisy values with this sum of squared deviations fit one unknown level. */
function levelStretchWeight(count: number, scatter: number): number {
  const variance = SENSOR_NOISE_PCT ** 2;
  const exponent = scatter / variance + (count - 1) * Math.log(2 * Math.PI * variance);
  return Math.exp(-exponent / 2) / Math.sqrt(count);
}

function unseenChargeWeight(risePct: number): number {
  const isRealRise = 1 / (1 + Math.exp(1.5 * (SMALLEST_CHARGE_PCT - risePct)));
  return (UNSEEN_CHARGE_ODDS * isRealRise) / CHARGE_SPREAD_PCT;
}
