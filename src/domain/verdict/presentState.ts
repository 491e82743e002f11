import { MINUTE_MS } from '../common/time';
import { activityOf, START_WITHIN_MS } from '../readings/activity';
import { SAME_VISIT_MS } from '../readings/followActivity';
import { currentReading, type ActivityState } from '../records/battery';
import type { Vehicle } from '../records/vehicle';
import { READING_STALE_MS } from './vitals';

const FULL_PCT = 99;
/** Above this a battery takes charge about half as fast. */
const TAPERS_AT_PCT = 80;
const MEASURABLE = { risePct: 2, spanMs: MINUTE_MS };

/** How long after its last reading a vehicle is likely still doing the same. */
const LASTS_MS: Record<ActivityState, number> = {
  starting: START_WITHIN_MS,
  running: SAME_VISIT_MS,
  parked: READING_STALE_MS,
  onCharger: READING_STALE_MS,
};

export interface ChargeProgress {
  since: number;
  fromPct: number;
  socPct: number;
  full: boolean;
  /** Null once it is full, and until the rise can be measured. */
  fullAt: number | null;
}

/** What the vehicle is doing, or null if its last reading is too old to say. */
export function stateAt({ battery }: Pick<Vehicle, 'battery'>, now: number): ActivityState | null {
  const { state } = activityOf(battery);
  return now - (currentReading(battery)?.takenAt ?? 0) < LASTS_MS[state] ? state : null;
}

/** Null unless the last reading found it on a charger. */
export function chargeProgressOf({ battery }: Pick<Vehicle, 'battery'>): ChargeProgress | null {
  const reading = currentReading(battery);
  const { state, since, fromPct } = activityOf(battery);
  if (!reading || state !== 'onCharger') return null;

  const { socPct, takenAt } = reading;
  const full = socPct >= FULL_PCT;
  const spanMs = takenAt - since;
  const measurable = !full && socPct - fromPct >= MEASURABLE.risePct && spanMs >= MEASURABLE.spanMs;
  const shareLeft = (effortTo(100) - effortTo(socPct)) / (effortTo(socPct) - effortTo(fromPct));
  return {
    since,
    fromPct,
    socPct,
    full,
    fullAt: measurable ? roundUp(takenAt + spanMs * shareLeft) : null,
  };
}

const effortTo = (socPct: number): number => socPct + Math.max(0, socPct - TAPERS_AT_PCT);

/** To five minutes, so that the estimate neither looks exact nor moves with each frame. */
const roundUp = (moment: number): number => Math.ceil(moment / (5 * MINUTE_MS)) * 5 * MINUTE_MS;
