import { randomLcg, randomNormal } from 'd3-random';

export interface SeededRandom {
  between(low: number, high: number): number;
  /** Both ends included. */
  whole(low: number, high: number): number;
  chance(probability: number): boolean;
  noise(deviation: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

export function seededRandom(seed: number): SeededRandom {
  // Scattered first, since neighbouring seeds would start with nearly the same number.
  const next = randomLcg(Math.abs(Math.sin(seed + 1)));
  const normal = randomNormal.source(next)();
  const between = (low: number, high: number): number => low + next() * (high - low);
  const whole = (low: number, high: number): number => Math.floor(between(low, high + 1));
  return {
    between,
    whole,
    chance: (probability) => next() < probability,
    noise: (deviation) => normal() * deviation,
    pick: (items) => items[whole(0, items.length - 1)]!,
  };
}
