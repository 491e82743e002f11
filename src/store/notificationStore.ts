import { create } from 'zustand';
import type { NotificationPermission } from '../services/notifications/notificationCenter';

interface NotificationState {
  permission: NotificationPermission;
  asked: boolean;
  pushToken: string | null;
}

export const useNotificationStore = create<NotificationState>(() => ({
  permission: 'undecided',
  asked: false,
  pushToken: null,
}));
