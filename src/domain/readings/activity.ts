import { DAY_MS, MINUTE_MS } from '../common/time';
import { SURFACE_CHARGE_MS } from '../forecast/drainRecord';
import type { Activity, ActivityState, BatterySummary } from '../records/battery';
import { hasSign, type JudgedReading, type Reading } from '../records/reading';
import type { VoltageLimits } from '../records/voltageLimits';

/** How long after a crank the engine must have shown itself. */
export const START_WITHIN_MS = MINUTE_MS;
/** By then surface charge has fallen under any charger's float voltage. */
const FIRST_FADE_MS = 3 * MINUTE_MS;
/** More than a gauge wobbles. */
const REAL_FALL_PCT = 3;
/** Two readings on a charger that lie further apart belong to two charges. */
const LONGEST_CHARGE_MS = 2 * DAY_MS;

export function activityOf({ activity, latest, lastAlternator }: BatterySummary): Activity {
  return (
    activity ?? {
      state: latest && latest.alternator !== 'unknown' ? 'running' : 'parked',
      since: latest?.takenAt ?? 0,
      fromPct: latest?.socPct ?? 0,
      engineAt: lastAlternator?.at ?? 0,
      fadingSince: lastAlternator?.at ?? 0,
      peakMv: latest?.voltageMv ?? 0,
      restsHigh: false,
    }
  );
}

export interface ActivityScene {
  previous: Reading | null;
  limits: VoltageLimits;
  /** Until the engine is known, a charger cannot be told from it. */
  engineKnown: boolean;
}

/**
 * The state machine that says what a vehicle is doing:
 *
 *     any state  a sign of the engine                          running
 *     any state  a crank seen live                             starting
 *     starting   a minute without a sign of the engine         parked or onCharger
 *     otherwise  a voltage that only a charger can explain     onCharger, or else parked
 */
export function nextActivity(
  activity: Activity,
  reading: JudgedReading,
  scene: ActivityScene,
): Activity {
  const { takenAt: at, socPct } = reading;
  const engineRuns = reading.alternator !== 'unknown' || hasSign(reading, 'engineByte');
  const cranks = hasSign(reading, 'startSeen');
  const next = { ...activity };

  if (engineRuns || cranks) {
    next.state = engineRuns ? 'running' : 'starting';
    next.engineAt = next.fadingSince = at;
  } else if (activity.state !== 'starting' || at - activity.since >= START_WITHIN_MS) {
    // A charger leaves surface charge too, and a drive that nobody saw may have just ended.
    if (reading.crankMinMv !== null || wasUnplugged(activity, reading, scene)) {
      next.fadingSince = Math.max(next.fadingSince, at - FIRST_FADE_MS);
    }
    next.restsHigh = restsHigh(next, reading, scene.limits);
    next.state = stateWithEngineOff(next, reading, scene);
  }

  const wasDriven = reading.crankMinMv !== null && next.state !== 'starting';
  const silentMs = at - (scene.previous?.takenAt ?? 0);
  const chargesAnew =
    next.state === 'onCharger' &&
    reading.voltageMv > scene.limits.restingMaxMv &&
    silentMs > LONGEST_CHARGE_MS;
  if (next.state !== activity.state || wasDriven || chargesAnew) {
    next.since = at;
    next.fromPct = socPct;
  }
  const goesOn = next.since < at && silentMs < SURFACE_CHARGE_MS;
  next.peakMv = Math.max(reading.voltageMv, goesOn ? activity.peakMv : 0);
  return next;
}

function stateWithEngineOff(
  activity: Activity,
  reading: Reading,
  scene: ActivityScene,
): ActivityState {
  const { takenAt, voltageMv } = reading;
  const { previous, limits, engineKnown } = scene;
  const restingMv = activity.restsHigh ? limits.restingMaxMv : limits.runningMv;
  if (!engineKnown || voltageMv <= restingMv) return 'parked';

  const fadeMs = voltageMv > limits.restingMaxMv ? FIRST_FADE_MS : SURFACE_CHARGE_MS;
  if (takenAt - activity.fadingSince >= fadeMs) return 'onCharger';
  const wasDriven = reading.crankMinMv !== null || activity.state === 'running';
  if (wasDriven || wasUnplugged(activity, reading, scene)) return 'parked';
  // Surface charge only ever falls.
  const rose = previous !== null && voltageMv - previous.voltageMv >= 2 * limits.stepMv;
  return rose || activity.state === 'onCharger' ? 'onCharger' : 'parked';
}

function wasUnplugged(
  { state, peakMv }: Activity,
  { takenAt, voltageMv }: Reading,
  { previous, limits }: ActivityScene,
): boolean {
  const justNow = previous !== null && takenAt - previous.takenAt < SURFACE_CHARGE_MS;
  return (
    state === 'onCharger' &&
    justNow &&
    voltageMv <= Math.min(limits.restingMaxMv, peakMv - 2 * limits.stepMv)
  );
}

/** No charger lets the charge fall, and no half-full lithium battery rests well under 13 V. */
function restsHigh(activity: Activity, reading: Reading, limits: VoltageLimits): boolean {
  const { voltageMv, socPct } = reading;
  if (activity.restsHigh) return socPct < 50 || voltageMv > limits.runningMv - limits.stepMv;
  return (
    activity.state === 'onCharger' &&
    voltageMv > limits.runningMv &&
    voltageMv <= limits.restingMaxMv &&
    socPct <= activity.fromPct - REAL_FALL_PCT
  );
}
