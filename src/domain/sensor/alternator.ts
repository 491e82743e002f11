import { FAULT_HOLD_MS } from '../alerts/alertRules';
import type { AlternatorFault, AlternatorStatus } from '../records/reading';
import type { VoltageBand } from '../records/voltageLimits';
import { GLITCH_MS } from './steadyPercent';

export function isAlternatorFault(status: AlternatorStatus | undefined): status is AlternatorFault {
  return status === 'low' || status === 'over';
}

export function statusIn({ minMv, maxMv }: VoltageBand, voltageMv: number): 'ok' | AlternatorFault {
  if (voltageMv < minMv) return 'low';
  return voltageMv > maxMv ? 'over' : 'ok';
}

/** A stretch of time outside the healthy band, on either side or both. */
interface Spell {
  since: number;
  side: AlternatorFault;
  sideSince: number;
  lastAt: number;
}

export interface HeldStatus {
  /** What counts. */
  status: AlternatorStatus;
  /** What the last frame alone showed. While the two differ, a fault is being checked. */
  shown: AlternatorStatus;
  spell: Spell | null;
}

/** Follows the frames at once, except into a fault. A connection's first frame has no `held`. */
export function holdStatus(
  held: HeldStatus | null,
  shown: AlternatorStatus,
  at: number,
): HeldStatus {
  if (!isAlternatorFault(shown)) return { status: shown, shown, spell: held?.spell ?? null };

  const going = held?.spell && goesOn(held.spell, held.shown, shown, at) ? held.spell : null;
  const spell = {
    since: going?.since ?? at,
    side: shown,
    sideSince: going?.side === shown ? going.sideSince : at,
    lastAt: at,
  };
  if (!held) return { status: shown, shown, spell };
  // An overcharge turns into a low voltage for a moment when the engine stops.
  const isGlitch = held.status === 'over' && at - spell.sideSince < GLITCH_MS;
  const counts = at - spell.since >= FAULT_HOLD_MS && !isGlitch;
  return { status: counts ? shown : held.status, shown, spell };
}

/**
 * A swinging regulator passes through the healthy band, and its troughs look like a stopped engine
 * to a sensor that goes by the voltage. Neither ends its spell.
 */
function goesOn(
  spell: Spell,
  before: AlternatorStatus,
  side: AlternatorFault,
  at: number,
): boolean {
  const pauseMs = at - spell.lastAt;
  if (isAlternatorFault(before) || (side !== spell.side && pauseMs <= GLITCH_MS)) return true;
  return before === 'unknown' && side === 'over' && pauseMs <= FAULT_HOLD_MS;
}
