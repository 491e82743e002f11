import { changedFields } from '../domain/common/fieldEdits';
import type { ProfileEdit } from '../domain/records/profile';
import { useAccountStore } from './accountStore';
import { device } from './device';
import { useNotificationStore } from './notificationStore';
import { currentWording } from './preferenceStore';
import { saveChanges } from './syncActions';

export function changeProfile(data: ProfileEdit): Promise<void> {
  return saveChanges([{ type: 'profile.edit', data }]);
}

/** Keeps the profile's language, time zone and push tokens in step with this phone. */
export async function describePhoneInProfile(): Promise<void> {
  const pushToken = await device().push.register();
  useNotificationStore.setState({ pushToken });
  const { profile, link } = useAccountStore.getState();
  const edit: ProfileEdit = {
    ...changedFields<ProfileEdit>(profile, {
      language: currentWording().language,
      utcOffsetMinutes: -new Date(device().now()).getTimezoneOffset(),
    }),
    ...(pushToken && !profile.pushTokens.includes(pushToken) && { pushToken }),
  };
  if (link === 'online' && Object.keys(edit).length > 0) await changeProfile(edit);
}

/** Call where notifications first matter. Unless the user `insists`, it asks once a launch at most. */
export async function askForNotifications({ insists = false } = {}): Promise<void> {
  const { notifications } = device();
  const { getState, setState } = useNotificationStore;
  if ((await notifications.permission()) !== 'undecided') return;
  if (getState().prompt !== 'notShown' && !insists) return;

  setState({ prompt: 'showing' });
  const answer = notifications.requestPermission().finally(() => setState({ prompt: 'shown' }));
  setState({ permission: await answer });
  await describePhoneInProfile();
}
