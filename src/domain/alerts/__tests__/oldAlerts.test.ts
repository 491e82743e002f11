import { expect, test } from 'vitest';
import { RESTING_FRAME } from '../../../../test/fakes/frames';
import { STORY_START, VehicleStory } from '../../../../test/support/vehicleStory';
import { DAY_MS, MINUTE_MS } from '../../common/time';
import type { Reading } from '../../records/reading';
import { vehicleSchema, type Vehicle } from '../../records/vehicle';
import type { VehicleFields } from '../../records/vehicleFields';
import type { Frame } from '../../sensor/frame';
import { judgeFrame } from '../../sensor/judgeFrame';
import { findingsOf } from '../../verdict/verdict';

/** What release 1.0 stored after these readings, and then one frame under today's rules. */
function nextReading(
  fields: Partial<VehicleFields>,
  old: Partial<Reading>[],
  frame: Partial<Frame>,
  since: Partial<Vehicle> = {},
) {
  const story = new VehicleStory(fields);
  old.forEach((values, minute) => story.read(minute * MINUTE_MS, values));
  const {
    alerts,
    battery: { activity, ...battery },
  } = story.vehicle;
  story.vehicle = vehicleSchema.parse({
    ...story.vehicle,
    editedAt: {},
    ...since,
    battery,
    alerts: alerts.map(({ basis, worst, ...alert }) => alert),
  });

  const { reading } = judgeFrame(
    null,
    { ...RESTING_FRAME, ...frame },
    story.vehicle,
    STORY_START + DAY_MS,
  );
  return findingsOf(story.write(DAY_MS, 'readings.latest', reading).vehicle, reading.takenAt);
}

test('a dead alternator is not cleared by a charger', () => {
  expect(
    nextReading({}, [{ voltageMv: 12_300, alternator: 'low' }], { voltageMv: 13_800 }),
  ).toEqual(['alternatorLow']);
});

test('the surface charge after an overcharge loses its alert', () => {
  const old = [
    { voltageMv: 30_400, alternator: 'over' },
    { voltageMv: 26_200, alternator: 'low' },
  ] as const;
  expect(nextReading({}, [...old], { voltageMv: 25_400 })).toEqual(['alternatorOver']);
});

test.each([{}, { systemVolts: 24 }] as const)(
  'a flat truck that passed for 12 V, then %o, is sound',
  (since) => {
    const flat = { voltageMv: 15_600, socPct: 0, alternator: 'over' } as const;
    expect(
      nextReading({ type: 'truck', systemVolts: 12 }, [flat], { voltageMv: 25_400 }, since),
    ).toEqual(['healthy']);
  },
);

test('13.1 V from a phone that has not heard "The engine is off" raises nothing', () => {
  const story = new VehicleStory().write(0, 'battery.engineOff', {});
  expect(story.read(DAY_MS, { voltageMv: 13_100, alternator: 'low' }).openTypes).toEqual([]);
});
