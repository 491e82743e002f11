import { isOpenAlert, type Alert } from '../records/alert';

export const RECENT_ALERTS = 4;
export const ALERT_PAGE_SIZE = 50;

/**
 * Splits a vehicle's alerts, newest first, into those that travel with it and those fetched in
 * pages. Each type's last acknowledged one stays, since it decides whether a fault alerts again.
 */
export function archiveAlerts(alerts: readonly Alert[]): { current: Alert[]; archived: Alert[] } {
  const stays = (alert: Alert, place: number): boolean =>
    place < RECENT_ALERTS ||
    isOpenAlert(alert) ||
    alert === alerts.find((other) => other.type === alert.type && other.ackAt !== null);
  return {
    current: alerts.filter(stays),
    archived: alerts.filter((alert, place) => !stays(alert, place)),
  };
}
