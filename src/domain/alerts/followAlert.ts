import { derivedId } from '../common/fields';
import { isOpenAlert, type Alert, type AlertType } from '../records/alert';
import { readingIdOf, type Reading } from '../records/reading';
import type { Vehicle } from '../records/vehicle';
import { ALERT_RULES } from './alertRules';

/** One alert type of one vehicle while readings run through it. It works on its own copies. */
export interface AlertTrail {
  vehicleId: string;
  type: AlertType;
  /** The one that counts comes first: the open alert, or else the last one seen. */
  alerts: Alert[];
  clearedAt: number;
  /** The times of the readings that began an episode. */
  episodeStarts: number[];
}

/** Runs readings, late ones too, through the rules of one alert type. */
export function followAlert(
  vehicle: Vehicle,
  type: AlertType,
  readings: readonly Reading[],
): AlertTrail {
  const rule = ALERT_RULES[type];
  const trail: AlertTrail = {
    vehicleId: vehicle.id,
    type,
    alerts: vehicle.alerts
      .filter((alert) => alert.type === type)
      .map((alert) => ({ ...alert }))
      .sort(
        (a, b) => Number(isOpenAlert(b)) - Number(isOpenAlert(a)) || b.lastSeenAt - a.lastSeenAt,
      ),
    clearedAt: vehicle.battery.clearedAt[type] ?? 0,
    episodeStarts: [],
  };
  for (const reading of readings) {
    if (rule.showsFault(reading)) noteFault(trail, reading.takenAt, rule.measure(reading));
    else if (rule.showsRecovery(reading)) noteRecovery(trail, reading.takenAt);
  }
  return trail;
}

function noteFault(trail: AlertTrail, at: number, value: number): void {
  const current = trail.alerts[0];
  if (!current || beginsEpisode(trail, current, at)) {
    beginEpisode(trail, at, value);
  } else if (at > current.lastSeenAt) {
    current.lastSeenAt = at;
    current.value = value;
  } else if (isOpenAlert(current) && !acknowledgedSince(trail, at)) {
    current.createdAt = Math.min(current.createdAt, at);
  }
}

function beginsEpisode(trail: AlertTrail, current: Alert, at: number): boolean {
  const relapsed = current.recoveredAt !== null && at > current.recoveredAt;
  if (isOpenAlert(current)) return relapsed;
  if (acknowledgedSince(trail, at)) return false;
  // A dip that closed itself vouches only for its own few seconds.
  if (current.ackAt === null) return relapsed || at < current.episodeAt;
  return relapsed || at - current.ackAt >= ALERT_RULES[trail.type].quietMs;
}

function acknowledgedSince(trail: AlertTrail, at: number): boolean {
  return trail.alerts.some((alert) => alert.ackAt !== null && alert.ackAt >= at);
}

function beginEpisode(trail: AlertTrail, at: number, value: number): void {
  const { vehicleId, type, clearedAt } = trail;
  const current = trail.alerts[0];
  const earlier = [clearedAt, current?.lastSeenAt ?? 0, current?.recoveredAt ?? 0];
  const reopened = current && isOpenAlert(current) ? trail.alerts.shift() : undefined;
  trail.alerts.unshift({
    id: reopened?.id ?? derivedId(vehicleId, type, at),
    createdAt: reopened?.createdAt ?? at,
    readingId: readingIdOf(vehicleId, at),
    type,
    severity: ALERT_RULES[type].severity,
    value,
    state: 'open',
    ackBy: null,
    ackAt: null,
    episodeAt: at,
    episodeAfter: Math.max(0, ...earlier.filter((moment) => moment < at)),
    lastSeenAt: at,
    recoveredAt: clearedAt > at ? clearedAt : null,
    briefDip: false,
  });
  trail.episodeStarts.push(at);
}

function noteRecovery(trail: AlertTrail, at: number): void {
  trail.clearedAt = Math.max(trail.clearedAt, at);
  const current = trail.alerts[0];
  if (!current) return;
  if (at > current.lastSeenAt) {
    current.recoveredAt = Math.min(current.recoveredAt ?? at, at);
  } else if (at > current.episodeAfter && at < current.lastSeenAt) {
    splitEpisodeAt(current, at);
  }
}

/** A late upload shows a recovery before the fault was last seen, which makes that a relapse. */
function splitEpisodeAt(alert: Alert, at: number): void {
  alert.episodeAfter = at;
  const acknowledgedEarlier = alert.ackAt !== null && alert.ackAt < at;
  if (!isOpenAlert(alert) && !acknowledgedEarlier) return;
  const episodeAt = alert.episodeAt > at ? alert.episodeAt : alert.lastSeenAt;
  Object.assign(alert, { state: 'open', ackBy: null, ackAt: null, episodeAt });
}
