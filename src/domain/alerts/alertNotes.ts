import { Refusal } from '../common/refusal';
import { isSameEpisode, type Alert, type AlertType } from '../records/alert';
import type { Authorship } from '../records/profile';
import type { Vehicle } from '../records/vehicle';

const NOTES_PER_ALERT = 10;

/** Sets the author's own note, or removes it if the text is empty. It finds its alert by time. */
export function noteAlert(
  vehicle: Vehicle,
  { type, seenAt, text }: { type: AlertType; seenAt: number; text: string },
  { actor, at }: Authorship,
): Vehicle {
  const noted = vehicle.alerts.find(
    (alert) => alert.type === type && (isSameEpisode(alert, seenAt) || alert.createdAt <= seenAt),
  );
  if (!noted) throw new Refusal('notFound', 'This alert is too old to take a note');
  if (noted.notes.some((note) => note.by === actor.id && note.at > at)) return vehicle;

  const notes = noted.notes.filter(({ by }) => by !== actor.id);
  if (text) notes.push({ text, by: actor.id, at });
  if (notes.length > NOTES_PER_ALERT) {
    throw new Refusal('limitReached', `An alert has at most ${NOTES_PER_ALERT} notes`);
  }
  notes.sort((a, b) => a.at - b.at);
  return {
    ...vehicle,
    alerts: vehicle.alerts.map((alert) => (alert === noted ? { ...alert, notes } : alert)),
  };
}

/** What is left of an alert once this account is deleted: its words stay, and its name goes. */
export function alertWithout(userId: string, alert: Alert): Alert {
  return {
    ...alert,
    ackBy: alert.ackBy === userId ? null : alert.ackBy,
    notes: alert.notes.map((note) => (note.by === userId ? { ...note, by: null } : note)),
  };
}
