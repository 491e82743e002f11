import type { ReactElement } from 'react';
import { wantsTopic, type NotifyTopic } from '../../domain/records/profile';
import { useWording } from '../../hooks/useWording';
import { account, device, useAccountStore, useNotificationStore } from '../../store/clientStore';
import { toastIfFails } from '../../store/toastStore';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** With `mailedAs`, it also says whether that mail makes up for the notifications. */
export function PermissionBanner({ mailedAs }: { mailedAs?: NotifyTopic }): ReactElement | null {
  const t = useWording();
  const permission = useNotificationStore((state) => state.permission);
  const detail = useAccountStore(
    ({ profile }) =>
      mailedAs &&
      (wantsTopic(profile, mailedAs)
        ? t.notifications.mailedInstead
        : t.notifications.notMailedEither),
  );
  if (permission === null || permission === 'granted') return null;
  return (
    <Banner icon="bell" title={t.settings.notificationsOff} detail={detail}>
      {permission === 'denied' ? (
        <Button kind="secondary" label={t.common.openSettings} onPress={device().openSettings} />
      ) : (
        <Button
          kind="secondary"
          label={t.settings.allow}
          onPress={() =>
            toastIfFails(account().phoneProfile.askForNotifications({ insists: true }))
          }
        />
      )}
    </Banner>
  );
}
