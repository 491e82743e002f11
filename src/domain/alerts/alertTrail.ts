import { derivedId } from '../common/fields';
import { isOpenAlert, worstOf, type Alert, type AlertType } from '../records/alert';
import { readingIdOf } from '../records/reading';
import type { VoltageLimits } from '../records/voltageLimits';
import { ALERT_RULES } from './alertRules';

/** One alert type of one vehicle while readings run through it. It works on its own copies. */
export interface AlertTrail {
  vehicleId: string;
  type: AlertType;
  limits: VoltageLimits;
  /** The one that counts comes first: the open alert, or else the last one seen. */
  alerts: Alert[];
  clearedAt: number;
  /** The times of the readings that began an episode. */
  episodeStarts: number[];
}

interface Fault extends Pick<Alert, 'value' | 'basis'> {
  at: number;
}

export function noteFault(trail: AlertTrail, fault: Fault): void {
  const { at, value, basis } = fault;
  const { isOwnValue, worseOf } = ALERT_RULES[trail.type];
  const current = trail.alerts[0];
  if (!current || beginsEpisode(trail, current, at)) return beginEpisode(trail, fault);

  const isNewest = at > current.lastSeenAt;
  if (!isNewest && (!isOpenAlert(current) || acknowledgedSince(trail, at))) return;
  if (isOwnValue(value, trail.limits)) {
    current.worst = worseOf(worstOf(current), value);
    if (isNewest) current.value = value;
  }
  if (current.basis !== 'engine' && isNewest) current.basis = basis;
  current.lastSeenAt = Math.max(current.lastSeenAt, at);
  current.createdAt = Math.min(current.createdAt, at);
}

function beginsEpisode(trail: AlertTrail, current: Alert, at: number): boolean {
  const relapsed = current.recoveredAt !== null && at > current.recoveredAt;
  if (isOpenAlert(current)) return relapsed;
  if (acknowledgedSince(trail, at)) return false;
  // One that was withdrawn vouches only for its own stretch of time.
  if (current.ackAt === null) return relapsed || at < current.episodeAt;
  return relapsed || at - current.ackAt >= ALERT_RULES[trail.type].quietMs;
}

function acknowledgedSince(trail: AlertTrail, at: number): boolean {
  return trail.alerts.some((alert) => alert.ackAt !== null && alert.ackAt >= at);
}

function beginEpisode(trail: AlertTrail, { at, value, basis }: Fault): void {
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
    worst: reopened ? ALERT_RULES[type].worseOf(worstOf(reopened), value) : value,
    basis,
    withdrawnFor: null,
    notes: reopened?.notes ?? [],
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

export function noteRecovery(trail: AlertTrail, at: number): void {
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
