import { z } from 'zod';

export const ALERT_TYPES = [
  'lowCharge',
  'deepDischarge',
  'weakBattery',
  'alternatorLow',
  'alternatorOver',
] as const;
export const alertTypeSchema = z.enum(ALERT_TYPES);
export type AlertType = z.infer<typeof alertTypeSchema>;

export const NOTE_LENGTH = 200;

const noteSchema = z.object({
  text: z.string(),
  /** Null once that account is deleted. */
  by: z.string().nullable(),
  at: z.number(),
});

export const alertSchema = z.object({
  id: z.string(),
  /** The reading that opened it, or last opened it again. History always keeps it. */
  readingId: z.string(),
  type: alertTypeSchema,
  severity: z.enum(['warning', 'critical']),
  /** Millivolts for an alternator alert, otherwise percent. */
  value: z.number(),
  /** Null on an alert from before it was kept. Read it through `worstOf`. */
  worst: z.number().nullable().default(null),
  createdAt: z.number(),
  state: z.enum(['open', 'acknowledged']),
  ackBy: z.string().nullable(),
  ackAt: z.number().nullable(),
  /** When the current episode began. A relapse starts a new one, and lists sort by it. */
  episodeAt: z.number(),
  /** The last moment known to lie before this episode. A fault seen after it is this one. */
  episodeAfter: z.number(),
  /** The newest reading that showed the fault. */
  lastSeenAt: z.number(),
  recoveredAt: z.number().nullable(),
  /** It closed itself: a connection's first frame caught a dip that ended within 30 s. */
  briefDip: z.boolean(),
  /**
   * What an alternator alert rests on: an `engine` that the sensor reported, an engine guessed from
   * the `voltage` alone, or a `charger`. Null on other alerts, and on one not yet reviewed.
   */
  basis: z.enum(['engine', 'voltage', 'charger']).nullable().default(null),
  /** What showed later that it never was a fault. */
  withdrawnFor: z.enum(['engineOff', 'smartAlternator', 'wrongSystem']).nullable().default(null),
  /** One for each person, oldest first. */
  notes: z.array(noteSchema).default([]),
});
export type Alert = z.infer<typeof alertSchema>;

/** Whether a fault that some phone saw at `seenAt` is this alert's current episode. */
export function isSameEpisode(alert: Alert, seenAt: number): boolean {
  return seenAt > alert.episodeAfter;
}

export function isAlternatorAlert({ type }: Pick<Alert, 'type'>): boolean {
  return type === 'alternatorLow' || type === 'alternatorOver';
}

export function isOpenAlert(alert: Alert): boolean {
  return alert.state === 'open';
}

/** It turned out to be no fault. */
export function isWithdrawn({ briefDip, withdrawnFor }: Alert): boolean {
  return briefDip || withdrawnFor !== null;
}

export function worstOf({ worst, value }: Alert): number {
  return worst ?? value;
}

export function newestEpisodeFirst(a: Alert, b: Alert): number {
  return b.episodeAt - a.episodeAt || (a.type < b.type ? -1 : 1);
}
