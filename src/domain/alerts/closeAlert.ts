import { FAULT_HOLD_MS } from '../sensor/alternator';
import { CLOCK_TOLERANCE_MS } from '../sync/clock';
import type { Vehicle } from '../vehicle/vehicle';
import { isOpenAlert, isSameEpisode, type Alert, type AlertType } from './alert';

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
    isSameEpisode(open, Math.min(seenAt, at + CLOCK_TOLERANCE_MS))
      ? { ...open, state: 'acknowledged', ackBy: userId, ackAt: at }
      : open,
  );
}

export function closeBriefDip(vehicle: Vehicle, type: AlertType): Vehicle {
  return changeOpenAlert(vehicle, type, (open) => {
    if (open.recoveredAt === null || open.recoveredAt - open.episodeAt > FAULT_HOLD_MS) return open;
    // An earlier episode that nobody acknowledged was real, and keeps the alert listed.
    const onlyEpisode = open.createdAt === open.episodeAt;
    return { ...open, briefDip: true, state: onlyEpisode ? 'acknowledged' : 'open' };
  });
}
