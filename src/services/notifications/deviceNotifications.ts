import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import { notificationTargetSchema } from '../../domain/notifications/notificationTarget';
import type { NotificationCenter, NotificationPermission } from './notificationCenter';

export const CHANNEL_ID = 'vehicles';

// The moment rides along, since each platform reports a trigger in a shape of its own.
const payloadSchema = z.object({ target: notificationTargetSchema, at: z.number().default(0) });

const payloadOf = (
  request: Notifications.NotificationRequest,
): z.infer<typeof payloadSchema> | undefined => payloadSchema.safeParse(request.content.data).data;

function permissionFrom({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undecided' : 'denied';
}

/** Android shows neither its prompt nor a notification before the channel exists. */
export async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Cranklight',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createDeviceNotifications(): NotificationCenter {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: async () => permissionFrom(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await ensureChannel();
      return permissionFrom(await Notifications.requestPermissionsAsync());
    },

    async scheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => {
        const payload = payloadOf(request);
        const { title, body } = request.content;
        return payload
          ? { ...payload, id: request.identifier, title: title ?? '', body: body ?? '' }
          : [];
      });
    },

    async schedule({ id, at, title, body, target }) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { target, at } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async dismiss(matches) {
      for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
        const payload = payloadOf(request);
        if (payload && matches(payload.target)) {
          await Notifications.dismissNotificationAsync(request.identifier);
        }
      }
    },

    onTap(listener) {
      const follow = (response: Notifications.NotificationResponse | null): void => {
        const payload = response && payloadOf(response.notification.request);
        if (!payload) return;
        Notifications.clearLastNotificationResponse();
        listener(payload.target);
      };
      follow(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(follow);
      return () => subscription.remove();
    },
  };
}
