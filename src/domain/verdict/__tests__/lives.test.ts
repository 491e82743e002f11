import { expect, test } from 'vitest';
import {
  crank,
  frameOf,
  passTime,
  SOUND_VEHICLE,
  type SimulatedVehicle,
} from '../../../../test/fakes/simulatedVehicle';
import { seededRandom, type SeededRandom } from '../../../../test/support/seededRandom';
import { STORY_START, VehicleStory } from '../../../../test/support/vehicleStory';
import { ALERT_OF_FAULT } from '../../alerts/alertRules';
import { isAlternatorAlert } from '../../records/alert';
import { VEHICLE_TYPES } from '../../records/vehicleFields';
import { isAlternatorFault } from '../../sensor/alternator';
import { judgeFrame, type Judgement } from '../../sensor/judgeFrame';
import { verdictOf } from '../verdict';

const LIVES = 2000;
const FAULTS = ['weak', 'dead', 'overcharging', 'erratic'] as const;

/** A simulated vehicle that is driven, charged and left, and read at random moments. */
class Life {
  readonly story: VehicleStory;
  vehicle: SimulatedVehicle;
  /** A phone has watched the broken alternator run for long enough to know. */
  faultSeen = false;
  private at = 0;

  constructor(
    readonly random: SeededRandom,
    private readonly afterFrame: (life: Life) => void,
  ) {
    const systemVolts = random.pick([12, 12, 24] as const);
    this.story = new VehicleStory({ type: random.pick(VEHICLE_TYPES) });
    this.vehicle = { ...SOUND_VEHICLE, systemVolts, socPct: random.whole(60, 100) };
    if (random.chance(0.2)) {
      this.vehicle.alternator = 'smart';
      this.story.write(0, 'battery.smartAlternator', { fitted: true });
    }
  }

  get verdict() {
    return verdictOf(this.story.vehicle, STORY_START + this.at);
  }

  wait(seconds: number) {
    this.vehicle = passTime(this.vehicle, seconds);
    this.at += Math.round(1000 * seconds);
  }

  doSomething() {
    const { vehicle, random } = this;
    if (vehicle.running) {
      Object.assign(vehicle, random.pick([{ running: false, loads: false }, { loads: true }]));
    } else if (random.chance(0.4)) vehicle.charger = !vehicle.charger;
    else this.vehicle = crank({ ...vehicle, charger: false }, random.noise);
  }

  /** Like the app, it does not let go while a first frame's fault could still be a dip. */
  visit() {
    const { random, story } = this;
    this.vehicle.tempC = random.whole(-20, 35);
    this.doSomething();
    this.wait(random.pick(this.vehicle.running ? [0.5, 20, 900] : [1, 60, 3600, 200_000]));

    const frameSeconds = random.pick([0.5, 2, 4, 4]);
    let judged: Judgement | null = null;
    let watchedSeconds = 0;
    for (let frames = random.pick([1, 3, 18]); frames > 0 || judged?.firstFault; frames--) {
      judged = judgeFrame(
        judged,
        frameOf(this.vehicle, random.noise),
        story.vehicle,
        STORY_START + this.at,
      );
      story.write(this.at, 'readings.latest', judged.reading);
      if (judged.endedDip) {
        story.write(this.at, 'alert.closeDip', { type: ALERT_OF_FAULT[judged.endedDip] });
      }

      const runsBroken =
        this.vehicle.running && FAULTS.some((fault) => fault === this.vehicle.alternator);
      watchedSeconds = runsBroken ? watchedSeconds + frameSeconds : 0;
      this.faultSeen ||=
        watchedSeconds > 45 ||
        (runsBroken && isAlternatorFault(judged.reading.alternator) && !judged.firstFault);
      if (!judged.firstFault) this.afterFrame(this);
      if (!judged.firstFault && random.chance(0.05)) this.doSomething();
      this.wait(frameSeconds);
    }
  }
}

test(`in ${LIVES} healthy lives, no alternator alert stands once the sensor has reported the engine`, () => {
  const wrong = new Set<number>();
  let reported = 0;
  for (let seed = 0; seed < LIVES; seed++) {
    const life = new Life(seededRandom(seed), ({ story }) => {
      if (
        story.vehicle.battery.engineKnown &&
        story.openTypes.some((type) => isAlternatorAlert({ type }))
      ) {
        wrong.add(seed);
      }
    });
    for (let visits = 0; visits < 6; visits++) life.visit();
    if (life.story.vehicle.battery.engineKnown) reported++;
  }
  expect([...wrong]).toEqual([]);
  expect(reported).toBeGreaterThan(0.9 * LIVES);
});

test(`in ${LIVES} lives with a fault, none is Ready between its being seen and its repair`, () => {
  const wrong = new Set<number>();
  let seen = 0;
  for (let seed = 0; seed < LIVES; seed++) {
    const life = new Life(seededRandom(seed), ({ faultSeen, verdict }) => {
      if (faultSeen && verdict === 'ready') wrong.add(seed);
    });
    life.visit();
    // Until the battery runs down, a smart alternator that gives too little looks like one that pauses.
    life.vehicle.alternator =
      life.vehicle.alternator === 'smart' ? 'overcharging' : life.random.pick(FAULTS);
    for (let visits = 0; visits < 4; visits++) life.visit();
    if (life.faultSeen) seen++;
  }
  expect([...wrong]).toEqual([]);
  expect(seen).toBeGreaterThan(0.7 * LIVES);
});
