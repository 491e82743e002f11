import { create } from 'zustand';
import type { NotificationPermission } from '../services/notifications/notificationCenter';

interface NotificationState {
  permission: NotificationPermission;
  /** The system's permission prompt, in this launch. */
  prompt: 'notShown' | 'showing' | 'shown';
  pushToken: string | null;
}

export const useNotificationStore = create<NotificationState>(() => ({
  permission: 'undecided',
  prompt: 'notShown',
  pushToken: null,
}));
