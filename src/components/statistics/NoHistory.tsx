import type { ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import { useAccountStore } from '../../store/clientStore';
import { EmptyState } from '../ui/EmptyState';

/** Why a vehicle that has been read has nothing to chart. */
export function NoHistory({ complete }: { complete: boolean }): ReactElement {
  const { statistics } = useWording();
  const online = useAccountStore(({ link }) => link === 'online');
  if (complete) {
    return (
      <EmptyState icon="chart" title={statistics.emptyPeriod} hint={statistics.emptyPeriodHint} />
    );
  }
  if (online) return <EmptyState title={statistics.downloading} />;
  return (
    <EmptyState
      icon="offline"
      title={statistics.notDownloaded}
      hint={statistics.notDownloadedHint}
    />
  );
}
