import * as Notifications from 'expo-notifications';
import { CHANNEL_ID, ensureChannel } from './deviceNotifications';
import type { PushGateway } from './pushGateway';

const TOKEN_TIMEOUT_MS = 5000;

export const devicePushGateway: PushGateway = {
  async register() {
    if (!(await Notifications.getPermissionsAsync()).granted) return null;
    // With no push vendor, this rejects on Android and may never answer on iOS.
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), TOKEN_TIMEOUT_MS);
      void Notifications.getDevicePushTokenAsync()
        .then(
          ({ data }) => resolve(String(data)),
          () => resolve(null),
        )
        .finally(() => clearTimeout(timer));
    });
  },

  async send(_token, title, body, target) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { target } },
      trigger: { channelId: CHANNEL_ID },
    });
  },
};
