import { expect, test } from 'vitest';
import { RESTING_FRAME } from '../../../../test/fakes/frames';
import {
  crank,
  frameOf,
  passTime,
  SOUND_CHECK,
  SOUND_VEHICLE,
  type SimulatedVehicle,
} from '../../../../test/fakes/simulatedVehicle';
import { seededRandom } from '../../../../test/support/seededRandom';
import { STORY_START, VehicleStory } from '../../../../test/support/vehicleStory';
import { MINUTE_MS } from '../../common/time';
import type { CheckFigures } from '../../records/batteryCare';
import { judgeFrame, type Judgement } from '../../sensor/judgeFrame';
import { checkResultOf, type Conclusion } from '../checkResult';
import { advanceCheck, beginCheck, type CheckRun, type CheckStage } from '../guidedCheck';

/** A check on a simulated vehicle whose driver does as told, two seconds later. */
function checked(given: Partial<SimulatedVehicle>) {
  const { noise } = seededRandom(1);
  const story = new VehicleStory().write(0, 'battery.engineOff', {});
  let vehicle = { ...SOUND_VEHICLE, runSeconds: 60, ...given };
  let judged: Judgement | null = null;
  let run: CheckRun | undefined;
  const stages = new Set<CheckStage>();

  let at = 0;
  while (run?.stage !== 'done' && at < 10 * MINUTE_MS) {
    judged = judgeFrame(judged, frameOf(vehicle, noise), story.vehicle, STORY_START + (at += 2000));
    story.write(at, 'readings.latest', judged.reading);
    run = run
      ? advanceCheck(run, judged.reading, story.vehicle)
      : beginCheck(story.vehicle, judged.reading);

    if (run.stage === 'switchOff' || run.stage === 'unplug') {
      vehicle = { ...vehicle, running: false, charger: false };
    }
    if (run.stage === 'start' && !stages.has('start')) vehicle = crank(vehicle, noise);
    vehicle = passTime({ ...vehicle, loads: run.stage === 'load' }, 2);
    stages.add(run.stage);
  }
  return { conclusion: checkResultOf(run!.figures).conclusion, first: [...stages][0], at };
}

test.each<[Partial<SimulatedVehicle>, CheckStage, Conclusion]>([
  [{}, 'rest', 'sound'],
  [{ systemVolts: 24 }, 'rest', 'sound'],
  [{ tempC: -12 }, 'rest', 'sound'],
  [{ running: true }, 'switchOff', 'sound'],
  [{ charger: true }, 'unplug', 'sound'],
  [{ charger: true, socPct: 100, surfaceMv: 800 }, 'unplug', 'sound'],
  [{ socPct: 55 }, 'rest', 'needsCharge'],
  [{ healthPct: 35 }, 'rest', 'worn'],
  [{ socPct: 5 }, 'rest', 'tooWeak'],
  [{ alternator: 'dead' }, 'rest', 'undercharges'],
  [{ alternator: 'overcharging', systemVolts: 24 }, 'rest', 'overcharges'],
])('%o begins with %s, and ends as %s in about two minutes', (vehicle, first, conclusion) => {
  const result = checked(vehicle);
  expect(result).toMatchObject({ first, conclusion });
  expect(result.at).toBeLessThan(2.25 * MINUTE_MS);
});

test.each<[Partial<CheckFigures>, Conclusion]>([
  [{ loadMv: 12_700 }, 'weakUnderLoad'],
  [{ idleMv: null, loadMv: null }, 'noStart'],
  [{ restMv: null, crankMv: null }, 'incomplete'],
  [{ smartAlternator: true, idleMv: 12_600, loadMv: 12_500 }, 'paused'],
])('the figures %o conclude %s', (figures, conclusion) => {
  expect(checkResultOf({ ...SOUND_CHECK, ...figures }).conclusion).toBe(conclusion);
});

test('a check that begins at a start keeps its crank', () => {
  const story = new VehicleStory();
  let judged: Judgement | null = null;
  for (const [at, crankMinMv] of [
    [0, null],
    [1000, 7000],
  ] as const) {
    judged = judgeFrame(judged, { ...RESTING_FRAME, crankMinMv }, story.vehicle, STORY_START + at);
    story.write(at, 'readings.latest', judged.reading);
  }
  expect(beginCheck(story.vehicle, judged!.reading)).toMatchObject({
    stage: 'start',
    figures: { crankMv: 7000 },
  });
});
