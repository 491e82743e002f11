import type { NotificationTarget } from '../../domain/notifications/notificationTarget';

export interface PushGateway {
  /** The device's token, or null without permission or a token. Never prompts, never hangs. */
  register(): Promise<string | null>;
  /** Shows the notification on this phone, with or without a token. */
  send(
    token: string | null,
    title: string,
    body: string,
    target?: NotificationTarget,
  ): Promise<void>;
}
