import { FAULT_HOLD_MS } from '../alerts/alertRules';
import type { AlternatorFault, AlternatorStatus } from '../records/reading';
import type { VoltageLimits } from '../records/voltageLimits';
import type { Frame } from './frame';

export function isAlternatorFault(status: AlternatorStatus | undefined): status is AlternatorFault {
  return status === 'low' || status === 'over';
}

/** What one frame says. A dead alternator stays under 13 V, so the sensor's byte counts too. */
export function classifyAlternator(frame: Frame, limits: VoltageLimits): AlternatorStatus {
  const engineRuns = frame.voltageMv > limits.runningMv || frame.alternator !== 0;
  if (!engineRuns) return 'unknown';
  if (frame.voltageMv < limits.chargingMinMv) return 'low';
  return frame.voltageMv > limits.chargingMaxMv ? 'over' : 'ok';
}

export interface HeldStatus {
  status: AlternatorStatus;
  /** A fault that has not yet held for long enough. */
  suspect: { fault: AlternatorFault; since: number } | null;
}

/** Follows the frames at once, except into a fault. A connection's first frame has no `held`. */
export function holdStatus(
  held: HeldStatus | null,
  shown: AlternatorStatus,
  at: number,
): HeldStatus {
  if (!held || !isAlternatorFault(shown) || shown === held.status) {
    return { status: shown, suspect: null };
  }
  const since = held.suspect?.fault === shown ? held.suspect.since : at;
  if (at - since >= FAULT_HOLD_MS) return { status: shown, suspect: null };
  return { status: held.status, suspect: { fault: shown, since } };
}
