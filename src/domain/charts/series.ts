import { DAY_MS, MINUTE_MS, utcOffsetMinutesAt } from '../common/time';

export interface Dated {
  takenAt: number;
}

/** One value, or the mean of a stretch of them with its extremes. */
export interface Point {
  at: number;
  value: number;
  low: number;
  high: number;
}

export interface SeriesFigures {
  minimum: number;
  average: number;
  maximum: number;
}

/** Cuts items, oldest first, into the hours or days of a clock, by default this device's. */
export function inStretches<Item extends Dated>(
  items: readonly Item[],
  lengthMs: number,
  utcOffsetMinutes = utcOffsetMinutesAt(items.at(-1)?.takenAt ?? 0),
): Item[][] {
  const offsetMs = utcOffsetMinutes * MINUTE_MS;
  const stretches: Item[][] = [];
  for (let first = 0, next = 0; first < items.length; first = next) {
    const endsAt =
      (Math.floor((items[first]!.takenAt + offsetMs) / lengthMs) + 1) * lengthMs - offsetMs;
    while (next < items.length && items[next]!.takenAt < endsAt) next++;
    stretches.push(items.slice(first, next));
  }
  return stretches;
}

/** Takes at least one item. */
export function pointOf<Item extends Dated>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
): Point {
  let low = Infinity;
  let high = -Infinity;
  let sum = 0;
  for (const item of items) {
    const value = valueOf(item);
    if (value < low) low = value;
    if (value > high) high = value;
    sum += value;
  }
  return {
    at: (items[0]!.takenAt + items.at(-1)!.takenAt) / 2,
    value: sum / items.length,
    low,
    high,
  };
}

/** A point for each stretch. The ends are the first and last item, so that their labels are true. */
export function lineOf<Item extends Dated>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
  lengthMs: number,
): Point[] {
  const points = inStretches(items, lengthMs).map((stretch) => pointOf(stretch, valueOf));
  if (items.length < 2) return points;
  const end = (place: 0 | -1): Point => {
    const item = items.at(place)!;
    return { ...points.at(place)!, at: item.takenAt, value: valueOf(item) };
  };
  return [end(0), ...points.slice(1, -1), end(-1)];
}

export function extremesOf(points: readonly Point[]): Omit<SeriesFigures, 'average'> {
  return {
    minimum: Math.min(...points.map(({ low }) => low)),
    maximum: Math.max(...points.map(({ high }) => high)),
  };
}

/** Each day counts once in the average, so that one long drive does not outweigh a parked week. */
export function figuresOf<Item extends Dated>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
): SeriesFigures {
  const days = inStretches(items, DAY_MS).map((day) => pointOf(day, valueOf));
  return {
    ...extremesOf(days),
    average: days.reduce((sum, { value }) => sum + value, 0) / days.length,
  };
}

/** The place of the first item from that moment on, or the length if there is none. */
export function placeFrom(items: readonly Dated[], moment: number): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (items[middle]!.takenAt < moment) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function placeNearest(items: readonly Dated[], moment: number): number {
  const next = placeFrom(items, moment);
  const distanceOf = (place: number): number =>
    Math.abs((items[place]?.takenAt ?? Infinity) - moment);
  return distanceOf(next - 1) < distanceOf(next) ? next - 1 : next;
}
