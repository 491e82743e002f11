import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useWording } from '../../hooks/useWording';
import { overrulingLines, refusalText } from '../../i18n/setbackText';
import { account, useAccountStore } from '../../store/clientStore';
import { toastIfFails } from '../../store/toastStore';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

const MOST_LINES = 5;

/** Whatever keeps this phone and the server apart, and the writes that did not get through. */
export function SyncBanners(): ReactElement {
  const t = useWording();
  const link = useAccountStore((state) => state.link);
  const outdated = useAccountStore((state) => state.outdated);
  const damaged = useAccountStore((state) => state.damaged.length);
  const setbacks = useAccountStore(useShallow((state) => state.refused));
  const refused = setbacks.filter((entry) => entry.refused);
  const overruled = setbacks.filter((entry) => entry.overruled);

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
      <LossBanner
        title={t.sync.damaged(damaged)}
        lines={damaged > 0 ? [t.sync.damagedHint] : []}
        onSeen={() => account().replica.dismissDamaged()}
      />
      <LossBanner
        title={t.sync.refused}
        lines={refused.map((entry) => refusalText(t, entry))}
        onSeen={() => account().replica.dismissRefusals(refused)}
      />
      <LossBanner
        tone="middling"
        title={t.sync.overruled}
        lines={overruled.flatMap((entry) => overrulingLines(t, entry))}
        onSeen={() => account().replica.dismissRefusals(overruled)}
      />
    </>
  );
}

interface LossBannerProps {
  title: string;
  lines: string[];
  tone?: 'middling' | 'critical';
  onSeen: () => Promise<void>;
}

function LossBanner({
  title,
  lines,
  tone = 'critical',
  onSeen,
}: LossBannerProps): ReactElement | null {
  const t = useWording();
  if (lines.length === 0) return null;
  const shown = [...new Set(lines)];
  const hidden = shown.splice(MOST_LINES).length;
  if (hidden > 0) shown.push(t.common.andMore(hidden));
  return (
    <Banner tone={tone} title={title} detail={shown.join('\n')}>
      <Button kind="secondary" label={t.common.ok} onPress={() => toastIfFails(onSeen())} />
    </Banner>
  );
}
