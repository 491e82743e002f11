import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useWording } from '../../hooks/useWording';
import { useAccountStore } from '../../store/accountStore';
import { dismissRefusals } from '../../store/syncActions';
import { toastIfFails } from '../../store/toastStore';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

const MOST_REFUSALS_SHOWN = 5;

/** The offline banner, and the writes that the server refused. */
export function SyncBanners(): ReactElement {
  const t = useWording();
  const link = useAccountStore((state) => state.link);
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

  return (
    <>
      {link !== 'online' && (
        <Banner icon="offline" tone="third" title={t.sync.savedData} detail={t.sync[link]} />
      )}
      {lines.length > 0 && (
        <Banner tone="critical" title={t.sync.refused} detail={lines.join('\n')}>
          <Button
            kind="secondary"
            label={t.common.ok}
            onPress={() => toastIfFails(dismissRefusals(refused))}
          />
        </Banner>
      )}
    </>
  );
}
