import { medianOf } from '../common/lists';
import { SECOND_MS } from '../common/time';
import { activityOf } from '../readings/activity';
import { hasSmartAlternator, type ActivityState } from '../records/battery';
import type { CheckFigures } from '../records/batteryCare';
import type { Reading } from '../records/reading';
import type { Vehicle } from '../records/vehicle';
import { systemVoltsOf } from '../records/voltageLimits';

/** `switchOff` and `unplug` wait for what stands in the way of measuring at rest. */
export type CheckStage = 'switchOff' | 'unplug' | 'rest' | 'start' | 'idle' | 'load' | 'done';

/** The engine's steps outlast the 30 s after which a fault becomes an alert. */
const LASTS_MS: Partial<Record<CheckStage, number>> = {
  rest: 15 * SECOND_MS,
  idle: 35 * SECOND_MS,
  load: 45 * SECOND_MS,
};
/** A step's figure is the median of its last seconds, when the voltage has settled. */
const SETTLED_MS = 10 * SECOND_MS;

const STAGE_AT_OUTSET = {
  parked: 'rest',
  starting: 'start',
  running: 'switchOff',
  onCharger: 'unplug',
} as const;

export interface CheckRun {
  stage: CheckStage;
  /** The readings of this stage. */
  samples: readonly Reading[];
  figures: CheckFigures;
}

export function beginCheck(vehicle: Vehicle, reading: Reading): CheckRun {
  const { socPct, healthPct, remainingMonths, tempC } = reading;
  const { state } = activityOf(vehicle.battery);
  return {
    stage: STAGE_AT_OUTSET[state],
    samples: [reading],
    figures: {
      systemVolts: systemVoltsOf(vehicle),
      smartAlternator: hasSmartAlternator(vehicle.battery),
      socPct,
      healthPct,
      remainingMonths,
      tempC,
      restMv: null,
      crankMv: state === 'starting' ? reading.crankMinMv : null,
      idleMv: null,
      loadMv: null,
    },
  };
}

/** Takes the check on by one live reading. `vehicle` has already taken that reading. */
export function advanceCheck(before: CheckRun, reading: Reading, vehicle: Vehicle): CheckRun {
  const { state, engineAt } = activityOf(vehicle.battery);
  // After a lost link the step is measured afresh.
  const unbroken = reading.takenAt - (before.samples.at(-1)?.takenAt ?? 0) <= SETTLED_MS;
  const run = { ...before, samples: unbroken ? [...before.samples, reading] : [reading] };
  const stalled =
    vehicle.battery.engineKnown?.from === 'sensor' && reading.takenAt - engineAt >= SETTLED_MS / 2;

  switch (run.stage) {
    case 'switchOff':
    case 'unplug':
      return beginCheck(vehicle, reading);
    case 'rest':
      if (state === 'onCharger') return beginCheck(vehicle, reading);
      if (state === 'parked' && progressOf(run) < 1) return run;
      return awaitStart(moveTo(before, 'start', { restMv: settledMv(before) }), reading, state);
    case 'start':
      return awaitStart(run, reading, state);
    case 'idle':
      if (progressOf(run) < 1) return run;
      return stalled
        ? moveTo(run, 'start', { crankMv: null })
        : moveTo(run, 'load', { idleMv: settledMv(run) });
    case 'load':
      if (progressOf(run) < 1) return run;
      return moveTo(run, 'done', { loadMv: stalled ? null : settledMv(run) });
    case 'done':
      return before;
  }
}

/** Also for what only the person can tell: that the engine runs, or that it will not start. */
export function moveTo(
  run: CheckRun,
  stage: CheckStage,
  measured: Partial<CheckFigures> = {},
): CheckRun {
  return { stage, samples: [], figures: { ...run.figures, ...measured } };
}

/** How much of a timed step has passed, from 0 to 1. A step that waits stays at 0. */
export function progressOf({ stage, samples }: CheckRun): number {
  const passedMs = (samples.at(-1)?.takenAt ?? 0) - (samples[0]?.takenAt ?? 0);
  return Math.min(1, passedMs / (LASTS_MS[stage] ?? Infinity));
}

function awaitStart(run: CheckRun, reading: Reading, state: ActivityState): CheckRun {
  const crankMv = reading.crankMinMv ?? run.figures.crankMv;
  if (state === 'running') return moveTo(run, 'idle', { crankMv });
  return moveTo(run, crankMv !== null && state !== 'starting' ? 'done' : 'start', { crankMv });
}

function settledMv({ samples }: CheckRun): number {
  const settled = samples.filter(({ takenAt }) => samples.at(-1)!.takenAt - takenAt <= SETTLED_MS);
  return Math.round(medianOf(settled.map(({ voltageMv }) => voltageMv)));
}
