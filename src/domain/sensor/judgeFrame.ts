import { ALERT_OF_FAULT, FAULT_HOLD_MS } from '../alerts/alertRules';
import { standingFaultsOf } from '../alerts/alternatorFaults';
import { reviewOldAlerts } from '../alerts/reviewAlerts';
import { beginsVisit, isCrank, isNewCrank } from '../readings/cranks';
import type { AlertType } from '../records/alert';
import {
  hasSign,
  READING_SIGNS,
  type AlternatorFault,
  type JudgedReading,
  type ReadingSign,
} from '../records/reading';
import type { Vehicle } from '../records/vehicle';
import {
  chargingBand,
  systemShownBy,
  systemVoltsOf,
  voltageLimits,
} from '../records/voltageLimits';
import { holdStatus, isAlternatorFault, type HeldStatus } from './alternator';
import { engineCameOn, engineRuns, statusWhileRunning } from './engineSigns';
import type { Frame } from './frame';
import { otherSystemSince } from './otherSystem';
import { steadyPercent, type SteadyPercent } from './steadyPercent';

/** A fault that only a connection's first frame vouches for. If ok follows soon, it was a dip. */
export interface FirstFault {
  fault: AlternatorFault;
  at: number;
}

/** What a frame means, and the holds that the connection's next frame goes on from. */
export interface Judgement {
  reading: JudgedReading;
  connectedAt: number;
  alternator: HeldStatus;
  charge: SteadyPercent;
  health: SteadyPercent;
  otherSystemSince: number | null;
  firstFault: FirstFault | null;
  /** This frame shows that the first frame's fault was a brief dip. */
  endedDip: AlternatorFault | null;
}

/** Something has shown that has not yet held for long enough to count. */
export function isChecking({ alternator, otherSystemSince }: Judgement): boolean {
  return alternator.shown !== alternator.status || otherSystemSince !== null;
}

/** Letting go now could leave a false alert standing, or a running engine unjudged. */
export function needsMoreFrames({ firstFault, otherSystemSince, reading }: Judgement): boolean {
  const unjudged = reading.alternator === 'unknown' && hasSign(reading, 'engineByte');
  return firstFault !== null || otherSystemSince !== null || unjudged;
}

/**
 * Turns a connection's next good frame into a reading, telling a glitch from a fault. What the
 * vehicle is doing comes from its summary, which has taken every frame before this one. `previous`
 * is null for the first, and `earlierFault` is what the connection before did not see the end of.
 */
export function judgeFrame(
  previous: Judgement | null,
  frame: Frame,
  vehicle: Vehicle,
  at: number,
  earlierFault: FirstFault | null = null,
): Judgement {
  const reviewed = reviewOldAlerts(vehicle);
  const { battery } = reviewed;
  const connectedAt = previous?.connectedAt ?? at;
  const otherSince = otherSystemSince(previous, frame, vehicle, at);
  const otherSystem = otherSince !== null && at - otherSince >= FAULT_HOLD_MS;
  const inDoubt = otherSince !== null && !otherSystem;
  const limits = voltageLimits(
    (otherSystem ? null : vehicle.systemVolts) ?? systemShownBy(frame) ?? systemVoltsOf(vehicle),
  );
  const scene = { frame, at, connectedAt, battery, limits };

  const cranked =
    isCrank(frame.crankMinMv, limits) &&
    (isNewCrank(battery, frame.crankMinMv, at) || engineCameOn(scene));
  // The first frame repeats the last start, which may be days old.
  const startSeen = cranked && previous !== null;
  const running = engineRuns(scene, startSeen);

  const unproven = previous ? previous.firstFault : earlierFault;
  const pending = unproven && at - unproven.at <= FAULT_HOLD_MS ? unproven : null;
  const tooHigh = frame.voltageMv > chargingBand(limits, frame).maxMv;
  const withEngineOff = tooHigh ? 'over' : 'unknown';
  const shown = running
    ? statusWhileRunning(scene, cranked, provenFaultsOf(reviewed, pending))
    : withEngineOff;
  const alternator = holdStatus(previous?.alternator ?? null, inDoubt ? 'unknown' : shown, at);
  const status = running ? alternator.status : 'unknown';
  const opens = !previous && isAlternatorFault(status) && status !== battery.lastAlternator?.status;

  const charge = steadyPercent(previous?.charge, frame.socPct, at);
  const health = steadyPercent(previous?.health, frame.healthPct, at);
  // A sign travels only where the reading alone would be misread.
  const shows: Record<ReadingSign, boolean> = {
    engineByte:
      frame.alternator !== 0 && (status === 'unknown' || battery.engineKnown?.from !== 'sensor'),
    startSeen,
    startMissed: cranked && !startSeen && !beginsVisit(at, battery.latest),
    chargerOver: !running && alternator.status === 'over',
    otherSystem,
    engineGuessed: running && frame.alternator === 0,
  };
  const signs = READING_SIGNS.filter((sign) => shows[sign]);

  return {
    reading: {
      takenAt: at,
      voltageMv: frame.voltageMv,
      socPct: charge.value,
      healthPct: health.value,
      remainingMonths: frame.remainingMonths,
      alternator: status,
      tempC: frame.tempC,
      crankMinMv: cranked ? frame.crankMinMv : null,
      ...(signs.length > 0 && { signs }),
    },
    connectedAt,
    alternator,
    charge,
    health,
    otherSystemSince: inDoubt ? otherSince : null,
    firstFault: opens ? { fault: status, at } : status === 'ok' ? null : pending,
    endedDip: status === 'ok' ? (pending?.fault ?? null) : null,
  };
}

function provenFaultsOf(vehicle: Vehicle, pending: FirstFault | null): AlertType[] {
  const unproven = pending && ALERT_OF_FAULT[pending.fault];
  return standingFaultsOf(vehicle).flatMap(({ type, basis }) =>
    basis === 'charger' || type === unproven ? [] : type,
  );
}
