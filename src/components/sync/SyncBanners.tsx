import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useWording } from '../../hooks/useWording';
import { account, useAccountStore } from '../../store/clientStore';
import { toastIfFails } from '../../store/toastStore';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

const MOST_REFUSALS_SHOWN = 5;

/** Whatever keeps this phone and the server apart, and the writes that did not get through. */
export function SyncBanners(): ReactElement {
  const t = useWording();
  const link = useAccountStore((state) => state.link);
  const outdated = useAccountStore((state) => state.outdated);
  const damaged = useAccountStore((state) => state.damaged.length);
  const refused = useAccountStore(useShallow((state) => state.refused));

  const lines = [
    ...new Set(
      refused.map(({ write, vehicleName, refused: reason }) => {
        const what = [vehicleName, t.writeName[write.type]].filter(Boolean).join(': ');
        return `${what}${'title' in write.data ? ` “${write.data.title}”` : ''}. ${t.failure[reason!]}`;
      }),
    ),
  ];
  const hidden = lines.splice(MOST_REFUSALS_SHOWN).length;
  if (hidden > 0) lines.push(t.common.andMore(hidden));

  const dismiss = (
    <Button
      kind="secondary"
      label={t.common.ok}
      onPress={() => toastIfFails(account().replica.dismissRefusals(refused))}
    />
  );
  return (
    <>
      {(link === 'offline' || link === 'serverError') && (
        <Banner icon="offline" tone="third" title={t.sync.savedData} detail={t.sync[link]} />
      )}
      {outdated === 'app' && (
        <Banner icon="download" title={t.update.title} detail={t.update.partly} />
      )}
      {outdated === 'server' && (
        <Banner icon="pending" title={t.update.serverTitle} detail={t.update.server} />
      )}
      {damaged > 0 && (
        <Banner tone="critical" title={t.sync.damaged(damaged)} detail={t.sync.damagedHint}>
          {dismiss}
        </Banner>
      )}
      {lines.length > 0 && (
        <Banner tone="critical" title={t.sync.refused} detail={lines.join('\n')}>
          {dismiss}
        </Banner>
      )}
    </>
  );
}
