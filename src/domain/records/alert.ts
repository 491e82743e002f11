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

export const alertSchema = z.object({
  id: z.string(),
  /** The reading that opened it, or last opened it again. History always keeps it. */
  readingId: z.string(),
  type: alertTypeSchema,
  severity: z.enum(['warning', 'critical']),
  /** Millivolts for an alternator alert, otherwise percent. */
  value: z.number(),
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

export function newestEpisodeFirst(a: Alert, b: Alert): number {
  return b.episodeAt - a.episodeAt || (a.type < b.type ? -1 : 1);
}
