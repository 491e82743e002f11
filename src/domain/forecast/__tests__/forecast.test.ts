import { describe, expect, test } from 'vitest';
import { STORY_START, VehicleStory } from '../../../../test/support/vehicleStory';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../common/time';
import { crankTrendOf } from '../crankTrend';
import { withFittedDrain } from '../drainRecord';
import { forecastOf, parkedDrawOf } from '../forecast';

/** One parked reading every third day. */
function parked(charges: number[], story = new VehicleStory({ capacityAh: 60 })) {
  charges.forEach((socPct, place) => story.read(3 * place * DAY_MS, { socPct }));
  return story;
}
const rateOf = ({ vehicle }: VehicleStory) => forecastOf(vehicle)?.rate.likely;
const dayOf = (moment: number) => (moment - STORY_START) / DAY_MS;

describe('the drain forecast', () => {
  test('gives the loss a day, and ranges around the days of 50 % and 20 %', () => {
    const { rate, toLow, toDeep } = forecastOf(parked([94, 88, 82, 76, 70]).vehicle)!;
    expect(rate.likely).toBeCloseTo(2, 1);
    for (const [range, day] of [
      [toLow!, 22],
      [toDeep!, 37],
    ] as const) {
      expect(dayOf(range.likely)).toBeCloseTo(day, 0);
      expect(dayOf(range.earliest)).toBeLessThan(day - 1);
      expect(dayOf(range.latest)).toBeGreaterThan(day + 1);
    }
  });

  test.each([[[]], [[90]], [[90, 80]], [[90, 90, 89, 90]], [[90, 79, 88]]])(
    'says nothing on %j',
    (charges) => {
      expect(forecastOf(parked(charges).vehicle)).toBeNull();
    },
  );

  test('says nothing on many readings of one afternoon', () => {
    const story = new VehicleStory();
    for (let slot = 0; slot < 50; slot++) {
      story.read(slot * 5 * MINUTE_MS, { socPct: 90 - Math.floor(slot / 10) });
    }
    expect(rateOf(story)).toBeUndefined();
  });

  test("takes a daily car's ups and downs for no drain", () => {
    const story = new VehicleStory({ capacityAh: 70 });
    [90, 79, 88, 78, 91, 80].forEach((socPct, day) => story.read(day * DAY_MS, { socPct }));
    expect([forecastOf(story.vehicle), parkedDrawOf(story.vehicle)]).toEqual([null, null]);
  });

  test.each([
    ['nights', 1, 10, 12],
    ['weekends', 7, 60, 2],
  ])("learns a daily car's drain from its %s", (_, everyDays, hours, perDay) => {
    const story = new VehicleStory();
    for (let stay = 0; stay < 5; stay++) {
      const homeAt = stay * everyDays * DAY_MS;
      story
        .read(homeAt, { socPct: 99, alternator: 'ok', voltageMv: 14_200 })
        .read(homeAt + 3 * HOUR_MS, { socPct: 95 })
        .read(homeAt + (3 + hours) * HOUR_MS, { socPct: 90 });
    }
    expect(rateOf(story)! / perDay).toBeCloseTo(1, 0.5);
  });

  test('is fitted by the server, and until then by whoever asks, but never by a write', () => {
    const { vehicle } = parked([94, 88, 82, 76]);
    expect(vehicle.battery.drain).toMatchObject({ rate: null, fitted: false });
    expect(withFittedDrain(vehicle).battery.drain).toMatchObject({
      rate: { likely: forecastOf(vehicle)!.rate.likely },
      fitted: true,
    });
  });

  test('is not spoiled by a drive that nobody saw', () => {
    expect(rateOf(parked([90, 84, 78, 92, 86, 80]))).toBeCloseTo(2, 1);
  });

  test('is not spoiled by a small charge that was seen, nor by its surface charge', () => {
    const story = parked([90, 84, 78]).read(7 * DAY_MS, { socPct: 78, voltageMv: 13_100 });
    story
      .read(7 * DAY_MS + HOUR_MS, { socPct: 99 })
      .read(9 * DAY_MS, { socPct: 74 })
      .read(12 * DAY_MS, { socPct: 68 });
    expect(rateOf(story)).toBeCloseTo(2, 1);
  });

  test('is the same when readings arrive late', () => {
    const story = new VehicleStory();
    for (const day of [12, 0, 9, 3, 6]) story.read(day * DAY_MS, { socPct: 94 - 2 * day });
    expect(rateOf(story)).toBe(rateOf(parked([94, 88, 82, 76, 70])));
  });

  test('flags a drain above about 50 mA, by the capacity', () => {
    const drawAt = (capacityAh: number | null) =>
      parkedDrawOf(parked([94, 88, 82, 76], new VehicleStory({ capacityAh })).vehicle);
    expect(drawAt(45)).toEqual({ milliamps: expect.closeTo(37.5, 0), high: false });
    expect(drawAt(90)).toEqual({ milliamps: expect.closeTo(75, -0.5), high: true });
    expect(drawAt(null)).toBeNull();
  });
});

describe('the cranking trend', () => {
  function started(...starts: [millivolts: number, tempC: number][]) {
    const story = new VehicleStory();
    starts
      .flatMap((start) => [start, start, start])
      .forEach(([millivolts, tempC], day) =>
        story.start(day * DAY_MS, { crankMinMv: millivolts + day, tempC }),
      );
    return story;
  }

  test('finds a vehicle that always dips to 7.3 V steady', () => {
    expect(crankTrendOf(started([7300, 15], [7300, 15]).vehicle)?.weaker).toBe(false);
  });

  test('finds starts weaker that are still well above 9.6 V', () => {
    expect(crankTrendOf(started([10_900, 15], [10_200, 13]).vehicle)).toEqual({
      changeMv: -697,
      weaker: true,
    });
  });

  test('compares only starts at a like temperature', () => {
    expect(crankTrendOf(started([10_500, 25], [9200, -5]).vehicle)).toBeNull();
    expect(crankTrendOf(started([9250, -3], [10_500, 25], [9200, -5]).vehicle)?.weaker).toBe(false);
  });

  test('leaves out starts that were only heard of later, whose temperature nobody knows', () => {
    const story = started([10_900, 15]);
    for (const day of [5, 6, 7]) story.read(day * DAY_MS, { crankMinMv: 9000 + day, tempC: 15 });
    expect(crankTrendOf(story.vehicle)).toBeNull();
  });

  test('takes no notice of one odd start', () => {
    const story = started([10_000, 15], [10_000, 15]).start(9 * DAY_MS, {
      crankMinMv: 8000,
      tempC: 15,
    });
    expect(crankTrendOf(story.vehicle)?.weaker).toBe(false);
  });

  test('starts afresh with a new battery, as the forecast does, late uploads or not', () => {
    const cranked = started([10_900, 15], [10_200, 15]).write(20 * DAY_MS, 'battery.replace', {});
    expect(crankTrendOf(cranked.vehicle)).toBeNull();

    const drained = parked([94, 88, 82, 76]).write(20 * DAY_MS, 'battery.replace', {});
    for (const day of [12, 15, 18, 21]) drained.read(day * DAY_MS, { socPct: 94 - 2 * day });
    expect(rateOf(drained)).toBeUndefined();
    expect(drained.history).toHaveLength(8);
  });
});
