import { MINUTE_MS } from '../common/time';
import { isAlternatorAlert, isOpenAlert, isWithdrawn, worstOf, type Alert } from '../records/alert';
import { hasSmartAlternator, type BatterySummary } from '../records/battery';
import type { Vehicle } from '../records/vehicle';
import { limitsOf } from '../records/voltageLimits';
import { ALERT_OF_FAULT } from './alertRules';

/** A fault that is over this soon after it was last seen ended by itself, and not in a workshop. */
const SAME_DRIVE_MS = 10 * MINUTE_MS;

/** The alternator's and the charger's faults that nothing has cleared, acknowledged or not. */
export function standingFaultsOf({ alerts, battery }: Vehicle): Alert[] {
  return Object.values(ALERT_OF_FAULT).flatMap((type) => {
    const last = alerts.find((alert) => alert.type === type && !isWithdrawn(alert));
    if (!last || (last.basis === 'charger' && last.recoveredAt !== null)) return [];
    return last.lastSeenAt > (battery.clearedAt[type] ?? 0) ? last : [];
  });
}

/** Takes back the alternator alerts that were no fault, and a status that no alert now bears out. */
export function withdrawAlerts(
  vehicle: Vehicle,
  reason: NonNullable<Alert['withdrawnFor']>,
  at: number,
  wasWrong: (alert: Alert) => boolean,
): Vehicle {
  const alerts = vehicle.alerts.map((alert): Alert => {
    if (!isAlternatorAlert(alert) || isWithdrawn(alert) || !wasWrong(alert)) return alert;
    const recoveredAt = alert.recoveredAt ?? Math.max(at, alert.lastSeenAt);
    return { ...alert, state: 'acknowledged', withdrawnFor: reason, recoveredAt };
  });
  const [fault] = standingFaultsOf({ ...vehicle, alerts });
  const { lastAlternator: last } = vehicle.battery;
  const stillOk =
    last?.status === 'ok' && (reason === 'smartAlternator' || last.at > at) ? last : null;
  const lastAlternator: BatterySummary['lastAlternator'] =
    fault && fault.basis !== 'charger'
      ? { status: fault.type === 'alternatorLow' ? 'low' : 'over', at: fault.lastSeenAt }
      : stillOk;
  return { ...vehicle, alerts, battery: { ...vehicle.battery, lastAlternator } };
}

/** From now on a high voltage alone is no engine, and what rested on that guess is withdrawn. */
export function learnEngine(
  vehicle: Vehicle,
  learnt: NonNullable<BatterySummary['engineKnown']>,
): Vehicle {
  const known = vehicle.battery.engineKnown;
  const isGuess = ({ basis }: Alert): boolean => basis === 'voltage';
  const wasReported = known?.from === 'sensor';
  const { battery, ...revised } =
    wasReported && !vehicle.alerts.some((alert) => isGuess(alert) && !isWithdrawn(alert))
      ? vehicle
      : withdrawAlerts(vehicle, 'engineOff', learnt.at - 1, isGuess);
  const keepsKnown = wasReported && (learnt.from === 'answer' || known.at <= learnt.at);
  return { ...revised, battery: { ...battery, engineKnown: keepsKnown ? known : learnt } };
}

function couldBePause(vehicle: Vehicle, alert: Alert): boolean {
  return alert.type === 'alternatorLow' && worstOf(alert) >= limitsOf(vehicle).pausingMinMv;
}

/** A low spell that stayed above 12.2 V and ended by itself is how a smart alternator behaves. */
export function suggestsSmartAlternator(vehicle: Vehicle, alert: Alert): boolean {
  return (
    isOpenAlert(alert) &&
    couldBePause(vehicle, alert) &&
    (alert.recoveredAt ?? Infinity) - alert.lastSeenAt <= SAME_DRIVE_MS &&
    !hasSmartAlternator(vehicle.battery)
  );
}

export function setSmartAlternator(vehicle: Vehicle, fitted: boolean, at: number): Vehicle {
  if (at < (vehicle.battery.smartAlternator?.at ?? 0)) return vehicle;
  const { battery, ...revised } = fitted
    ? withdrawAlerts(vehicle, 'smartAlternator', at, (alert) => couldBePause(vehicle, alert))
    : vehicle;
  return { ...revised, battery: { ...battery, smartAlternator: { fitted, at } } };
}
