import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { usePalette } from '../../hooks/usePalette';
import { syncNow } from '../../store/syncActions';
import { ScreenList, type ScreenListProps } from '../ui/ScreenList';
import { SyncBanners } from './SyncBanners';

/** A list of the account's data: pulling it down syncs, and it says when that fails. */
export function SyncedList<Item>({ header, ...list }: ScreenListProps<Item>): ReactElement {
  const { middling, card } = usePalette();
  const { busy, run } = useAction(syncNow);
  return (
    <ScreenList
      refreshControl={
        <RefreshControl
          refreshing={busy}
          onRefresh={run}
          tintColor={middling}
          colors={[middling]}
          progressBackgroundColor={card}
        />
      }
      header={
        <>
          <SyncBanners />
          {header}
        </>
      }
      {...list}
    />
  );
}
