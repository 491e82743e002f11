import { CLOCK_TOLERANCE_MS } from '../common/time';
import {
  isAlternatorAlert,
  isOpenAlert,
  isSameEpisode,
  type Alert,
  type AlertType,
} from '../records/alert';
import type { Vehicle } from '../records/vehicle';
import { ALERT_RULES, FAULT_HOLD_MS } from './alertRules';

function changeOpenAlert(
  vehicle: Vehicle,
  type: AlertType,
  change: (open: Alert) => Alert,
): Vehicle {
  const alerts = vehicle.alerts.map((alert) =>
    alert.type === type && isOpenAlert(alert) ? change(alert) : alert,
  );
  return { ...vehicle, alerts };
}

/** Goes by type and time, not by id: two offline phones each made their own alert of one fault. */
export function acknowledgeEpisode(
  vehicle: Vehicle,
  { type, seenAt }: { type: AlertType; seenAt: number },
  userId: string,
  at: number,
): Vehicle {
  return changeOpenAlert(vehicle, type, (open) =>
    isSameEpisode(open, Math.min(seenAt, at + CLOCK_TOLERANCE_MS)) &&
    // It can arrive so late that the fault has been seen again after its quiet time.
    open.lastSeenAt - at < ALERT_RULES[type].quietMs
      ? { ...open, state: 'acknowledged', ackBy: userId, ackAt: at }
      : open,
  );
}

/** A replaced battery takes its own faults with it. The alternator's stay. */
export function closeBatteryAlerts(vehicle: Vehicle, userId: string, at: number): Vehicle {
  const alerts = vehicle.alerts.map((alert): Alert => {
    if (isAlternatorAlert(alert) || alert.lastSeenAt > at) return alert;
    const recovered = { ...alert, recoveredAt: alert.recoveredAt ?? at };
    return isOpenAlert(alert)
      ? { ...recovered, state: 'acknowledged', ackBy: userId, ackAt: at }
      : recovered;
  });
  return { ...vehicle, alerts };
}

export function closeBriefDip(vehicle: Vehicle, type: AlertType): Vehicle {
  return changeOpenAlert(vehicle, type, (open) => {
    if (open.recoveredAt === null || open.recoveredAt - open.episodeAt > FAULT_HOLD_MS) return open;
    const { createdAt } = open;
    if (createdAt === open.episodeAt) return { ...open, briefDip: true, state: 'acknowledged' };
    // It was real before the dip, and nobody acknowledged that, so it goes back to that episode.
    return { ...open, episodeAt: createdAt, episodeAfter: createdAt - 1 };
  });
}
