import { FAULT_HOLD_MS } from '../alerts/alertRules';
import { MINUTE_MS } from '../common/time';
import { isNewCrank } from '../readings/cranks';
import type { AlternatorFault, Reading } from '../records/reading';
import type { Vehicle } from '../records/vehicle';
import { systemShownBy, systemVoltsOf, voltageLimits } from '../records/voltageLimits';
import { classifyAlternator, holdStatus, isAlternatorFault, type HeldStatus } from './alternator';
import type { Frame } from './frame';

const CHARGING_DUE_MS = MINUTE_MS;

/** What a frame means, and what the connection's next frame needs to know. */
export interface Judgement extends HeldStatus {
  reading: Reading;
  /** The voltage would be low with the engine running, but is likelier a battery at rest. */
  surfaceCharge: boolean;
  /** This frame shows that the first frame's fault was a brief dip. */
  endedDip: AlternatorFault | null;
  /** This frame completes a minute without charging after a start. */
  missedCharging: boolean;
  firstFault: { fault: AlternatorFault; at: number } | null;
  crankedSinceOk: boolean;
  unchargedSince: number | null;
}

/**
 * Judges a connection's next good frame. `previous` is null for its first, and `earlierFault` is
 * the first frame's fault that the connection before did not see the end of.
 */
export function judgeFrame(
  previous: Judgement | null,
  frame: Frame,
  vehicle: Vehicle,
  at: number,
  earlierFault: Judgement['firstFault'],
): Judgement {
  const { seq, ...values } = frame;
  const { battery } = vehicle;
  const limits = voltageLimits(
    vehicle.systemVolts ?? systemShownBy(frame.voltageMv) ?? systemVoltsOf(vehicle),
  );

  const newCrank = frame.crankMinMv !== 0 && isNewCrank(battery.cranks, frame.crankMinMv, at);
  // The first frame repeats the last start, which may be days old.
  const crankedNow = newCrank && previous !== null;
  const cranked = crankedNow || previous?.crankedSinceOk === true;

  const shown = classifyAlternator(frame, limits);
  const surfaceCharge =
    shown === 'low' &&
    frame.alternator === 0 &&
    battery.lastAlternator?.status === 'ok' &&
    !cranked;
  const held = holdStatus(previous, surfaceCharge ? 'unknown' : shown, at);
  const charging = held.status === 'ok';

  const faultNow = isAlternatorFault(held.status) ? { fault: held.status, at } : null;
  const firstFault = previous ? previous.firstFault : (faultNow ?? earlierFault);
  const dipEnded = charging && firstFault !== null && at - firstFault.at <= FAULT_HOLD_MS;

  const startedAt = crankedNow ? at : (previous?.unchargedSince ?? null);
  const unchargedSince = frame.voltageMv <= limits.runningMv ? startedAt : null;
  const missedCharging = unchargedSince !== null && at - unchargedSince >= CHARGING_DUE_MS;

  return {
    ...held,
    reading: {
      ...values,
      takenAt: at,
      alternator: held.status,
      crankMinMv: newCrank ? frame.crankMinMv : null,
    },
    surfaceCharge,
    endedDip: dipEnded ? firstFault.fault : null,
    missedCharging,
    firstFault: charging ? null : firstFault,
    crankedSinceOk: cranked && shown !== 'ok',
    unchargedSince: missedCharging ? null : unchargedSince,
  };
}
