import type { ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import { account, device, useNotificationStore } from '../../store/clientStore';
import { toastIfFails } from '../../store/toastStore';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function PermissionBanner(): ReactElement | null {
  const t = useWording();
  const permission = useNotificationStore((state) => state.permission);
  if (permission === 'granted') return null;
  return (
    <Banner icon="bell" title={t.settings.notificationsOff}>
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
