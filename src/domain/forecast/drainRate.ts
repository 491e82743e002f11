import { DAY_MS } from '../common/time';
import type { DrainRate, ParkedSample } from '../records/drain';

/** The chance that is left outside the range, on each side. */
const RANGE_TAIL = 0.03;

/** Most sensors are good to a point. Allowing for a worse one widens the range on scattered data. */
const SENSOR_NOISES = [
  { noisePct: 1, odds: 0.9 },
  { noisePct: 2.2, odds: 0.1 },
];
/** A stretch that scatters this much weighs nothing, and more samples only add to it. */
const HOPELESS_SCATTER = 60;
const UNSEEN_CHARGE_ODDS = 0.15;
/** A charge adds anything up to about this much. */
const CHARGE_SPREAD_PCT = 25;
/** A rise of this much is as likely to be noise as a charge. */
export const SMALLEST_CHARGE_PCT = 3;

const SHORTEST_LONE_GAP_MS = 2 * DAY_MS;
/** From 0.05 to 40 points a day, in steps of 4 %. */
const rateAtStep = (step: number): number => 0.05 * 1.04 ** step;
const CANDIDATE_RATES = Array.from({ length: 172 }, (_, step) => rateAtStep(step));

/** A lead battery loses about this much a day by itself, so slower rates are ever less likely. */
export const SELF_DISCHARGE_PCT = 0.2;

/**
 * Weighs each candidate rate by how well it explains the samples, over every way in which unseen
 * charges could lie between them. So a doubtful rise widens the range and spoils nothing.
 */
export function estimateDrainRate(samples: readonly ParkedSample[]): DrainRate | null {
  if (countParkedGaps(samples) < 2) return null;

  let total = 0;
  const cumulative = weightsOfRates(samples).map((weight) => (total += weight));
  if (total === 0) return null;

  const quantile = (share: number): number => {
    const step = cumulative.findIndex((sum) => sum / total >= share);
    const below = (cumulative[step - 1] ?? 0) / total;
    const intoStep = (share - below) / (cumulative[step]! / total - below);
    return Number(rateAtStep(step - 0.5 + intoStep).toPrecision(3));
  };
  return { likely: quantile(0.5), low: quantile(RANGE_TAIL), high: quantile(1 - RANGE_TAIL) };
}

/**
 * The gaps between samples in which the vehicle plausibly stood. A short fall between two rises is
 * not one: a daily car's charge goes up and down with its trips. Seen starts rule that out.
 */
function countParkedGaps(samples: readonly ParkedSample[]): number {
  const stoodBefore = samples.map(
    ({ socPct, afterCharge }, place) =>
      place > 0 && !afterCharge && socPct < samples[place - 1]!.socPct + SMALLEST_CHARGE_PCT,
  );
  return samples.filter(({ at }, place) => {
    if (!stoodBefore[place]) return false;
    const from = samples[place - 1]!;
    const isLong = at - from.at >= SHORTEST_LONE_GAP_MS;
    return isLong || from.afterCharge || stoodBefore[place - 1] || stoodBefore[place + 1];
  }).length;
}

/** Tries every fourth rate first. Those between are tried too, unless their neighbours weigh little. */
function weightsOfRates(samples: readonly ParkedSample[]): number[] {
  const days = samples.map(({ at }) => (at - samples[0]!.at) / DAY_MS);
  const weigh = (rate: number): number => weightOfRate(rate, samples, days);
  const coarse = CANDIDATE_RATES.filter((_, step) => step % 4 === 0).map(weigh);
  const little = Math.max(...coarse) * 1e-3;
  return CANDIDATE_RATES.map((rate, step) => {
    const below = coarse[Math.floor(step / 4)]!;
    const above = coarse[Math.ceil(step / 4)] ?? below;
    const share = (step % 4) / 4;
    if (share === 0) return below;
    return Math.max(below, above) < little ? below ** (1 - share) * above ** share : weigh(rate);
  });
}

function weightOfRate(rate: number, samples: readonly ParkedSample[], days: number[]): number {
  // With the true rate added back, the charge is level, and steps up only where it was charged.
  const levels = samples.map(({ socPct }, place) => socPct + rate * days[place]!);
  const stepWeights = samples.map(({ afterCharge }, place) =>
    place === 0 || afterCharge ? 1 : unseenChargeWeight(levels[place]! - levels[place - 1]!),
  );
  const fit = SENSOR_NOISES.reduce(
    (sum, { noisePct, odds }) =>
      sum + odds * staircaseWeight(levels, stepWeights, samples, noisePct),
    0,
  );
  return fit * Math.min(1, rate / SELF_DISCHARGE_PCT) ** 2;
}

function staircaseWeight(
  levels: readonly number[],
  stepWeights: readonly number[],
  samples: readonly ParkedSample[],
  noisePct: number,
): number {
  // upTo[n] sums the ways to split the first n samples into level stretches.
  const upTo = [1, ...levels].fill(0, 1);
  const peakDensity = 1 / (noisePct * Math.sqrt(2 * Math.PI));

  for (let first = 0; first < samples.length; first++) {
    let weight = upTo[first]! * stepWeights[first]!;
    let sum = 0;
    let squares = 0;
    for (let last = first; last < samples.length; last++) {
      if (last > first && samples[last]!.afterCharge) break;
      sum += levels[last]!;
      squares += levels[last]! * levels[last]!;
      // How well these noisy values fit one unknown level.
      const count = last - first + 1;
      const scatter = (squares - (sum * sum) / count) / (2 * noisePct * noisePct);
      if (scatter > HOPELESS_SCATTER) break;
      upTo[last + 1]! += (weight * Math.exp(-scatter)) / Math.sqrt(count);
      weight *= peakDensity;
    }
  }
  return upTo[samples.length]!;
}

function unseenChargeWeight(risePct: number): number {
  const isRealRise = 1 / (1 + Math.exp(1.5 * (SMALLEST_CHARGE_PCT - risePct)));
  return (UNSEEN_CHARGE_ODDS * isRealRise) / CHARGE_SPREAD_PCT;
}
