import { isAlternatorAlert, type Alert } from '../records/alert';
import type { Vehicle } from '../records/vehicle';
import { limitsOf } from '../records/voltageLimits';
import { standingFaultsOf, withdrawAlerts } from './alternatorFaults';

const isUnreviewed = (alert: Alert): boolean => alert.basis === null && isAlternatorAlert(alert);

/**
 * Release 1.0 stored alternator alerts without their basis, and took any voltage above 13 V for an
 * engine. Their values tell which of them proved an engine, and which cannot have been a fault.
 */
export function reviewOldAlerts(stored: Vehicle): Vehicle {
  const old = stored.alerts.filter(isUnreviewed);
  if (old.length === 0) return stored;
  const { runningMv, flatMv } = limitsOf(stored);

  const provesEngine = ({ type, value }: Alert): boolean =>
    type === 'alternatorLow' && value <= runningMv;
  const proof = old.findLast(provesEngine);
  const overcharge = standingFaultsOf(stored).find(({ type }) => type === 'alternatorOver');
  const mistakes = {
    engineOff: ({ type, value, episodeAt }: Alert) =>
      type === 'alternatorLow' &&
      value > runningMv &&
      episodeAt > (overcharge?.episodeAt ?? Infinity),
    wrongSystem: ({ type, value }: Alert) => type === 'alternatorOver' && value < flatMv,
  };

  let vehicle: Vehicle = {
    ...stored,
    alerts: stored.alerts.map((alert) =>
      isUnreviewed(alert) ? { ...alert, basis: provesEngine(alert) ? 'engine' : 'voltage' } : alert,
    ),
    battery: proof
      ? { ...stored.battery, engineKnown: { from: 'sensor', at: proof.createdAt } }
      : stored.battery,
  };
  for (const reason of ['engineOff', 'wrongSystem'] as const) {
    if (old.some(mistakes[reason])) vehicle = withdrawAlerts(vehicle, reason, 0, mistakes[reason]);
  }
  return vehicle;
}
