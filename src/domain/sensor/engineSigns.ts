import { SECOND_MS } from '../common/time';
import { activityOf } from '../readings/activity';
import { lastSeenStartAt } from '../readings/cranks';
import type { AlertType } from '../records/alert';
import { hasSmartAlternator, type BatterySummary } from '../records/battery';
import type { AlternatorStatus } from '../records/reading';
import { chargingBand, type VoltageLimits } from '../records/voltageLimits';
import { statusIn } from './alternator';
import type { Frame } from './frame';
import { GLITCH_MS } from './steadyPercent';

/** A sensor that goes by the voltage drops its byte in every dip, and those are over by then. */
const LONGEST_DIP_MS = 20 * SECOND_MS;

/** A frame, and what was known before it. */
export interface FrameScene {
  frame: Frame;
  at: number;
  connectedAt: number;
  battery: BatterySummary;
  limits: VoltageLimits;
}

/** The byte came on while the vehicle stood, so even a crank with the last one's value is new. */
export function engineCameOn({ frame, at, connectedAt, battery }: FrameScene): boolean {
  const { state, engineAt } = activityOf(battery);
  if (frame.alternator === 0 || at === connectedAt) return false;
  if (state === 'running' || state === 'starting') return false;
  return engineAt < connectedAt || at - engineAt >= LONGEST_DIP_MS;
}

/** The sensor's byte shows a running engine. The voltage does only while nothing better is known. */
export function engineRuns(scene: FrameScene, cranksNow: boolean): boolean {
  const { frame, at, connectedAt, battery, limits } = scene;
  const { engineKnown, lastAlternator, latest } = battery;
  if (frame.alternator !== 0) return true;
  if (engineKnown?.from === 'sensor' || frame.voltageMv <= limits.runningMv) return false;

  const crankedAt = cranksNow ? at : lastSeenStartAt(battery);
  const sawStart = crankedAt > Math.max(connectedAt, engineKnown?.at ?? 0);
  if (engineKnown && !sawStart) return false;
  if (frame.voltageMv >= limits.chargingMinMv || !lastAlternator) return true;

  // Just above 13 V is surface charge, unless it is all that this start has brought.
  const staysLow = latest?.alternator === 'low' && latest.takenAt >= connectedAt;
  return staysLow || (sawStart && crankedAt > lastAlternator.at);
}

/** What one frame says of a running engine's alternator. Unknown where it cannot clear a fault. */
export function statusWhileRunning(
  { frame, at, connectedAt, battery, limits }: FrameScene,
  cranked: boolean,
  provenFaults: readonly AlertType[],
): AlternatorStatus {
  const status = statusIn(
    chargingBand(limits, frame, hasSmartAlternator(battery)),
    frame.voltageMv,
  );
  if (status !== 'ok' || provenFaults.length === 0) return status;
  // A smart alternator's pause looks like a dead one.
  if (frame.voltageMv < limits.chargingMinMv) return 'unknown';
  if (!provenFaults.includes('alternatorOver')) return 'ok';

  // A bad regulator passes through the band as the engine starts, and between its swings.
  const { state, since } = activityOf(battery);
  const runsSince = state === 'running' && !cranked ? since : at;
  const sawItBegin = cranked || runsSince > connectedAt || runsSince === battery.cranks.at(-1)?.at;
  const climbs = sawItBegin && at - runsSince < GLITCH_MS;
  const swings = provenFaults.length > 1 && at - (battery.lastAlternator?.at ?? 0) < GLITCH_MS;
  return climbs || swings ? 'unknown' : 'ok';
}
