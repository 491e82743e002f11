import type { NotificationTarget } from '../../domain/notifications/notificationTarget';

export type NotificationPermission = 'granted' | 'denied' | 'undecided';

export interface ScheduledNotification {
  /** Scheduling the same id again replaces it. */
  id: string;
  at: number;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** The phone's local notifications. */
export interface NotificationCenter {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  scheduled(): Promise<ScheduledNotification[]>;
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Takes notifications that were already shown out of the tray. */
  dismiss(matches: (target: NotificationTarget) => boolean): Promise<void>;
  /** Also reports the tap that started the app, once. */
  onTap(listener: (target: NotificationTarget) => void): () => void;
}
