import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useWording } from '../../hooks/useWording';
import { useAccountStore } from '../../store/clientStore';
import { syncNow } from '../../store/syncActions';
import { showToast } from '../../store/toastStore';
import { IconButton } from '../ui/Button';

/** Does what pulling the list down does. */
export function SyncButton(): ReactElement {
  const t = useWording();
  const sync = useAction(async () => {
    await syncNow();
    const { link, outdated } = useAccountStore.getState();
    const result = { app: t.update.title, server: t.update.serverTitle, none: t.sync.upToDate };
    showToast(link === 'online' ? result[outdated ?? 'none'] : t.failure[link]);
  });
  return <IconButton icon="sync" label={t.sync.now} busy={sync.busy} onPress={sync.run} />;
}
