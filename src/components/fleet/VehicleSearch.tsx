import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { vehicleMatcher } from '../../domain/fleet/vehicleSearch';
import type { Vehicle } from '../../domain/records/vehicle';
import { useWording } from '../../hooks/useWording';
import { SyncedList } from '../sync/SyncedList';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SearchInput } from '../ui/Input';
import type { ScreenListProps } from '../ui/ScreenList';

export function VehicleSearchField({
  search,
  onChange,
}: {
  search: string;
  onChange: (search: string) => void;
}): ReactElement {
  const t = useWording();
  return (
    <SearchInput
      aria-label={t.fleet.search}
      placeholder={t.fleet.searchHint}
      value={search}
      onChangeText={onChange}
    />
  );
}

export function NoMatch({ onShowAll }: { onShowAll: () => void }): ReactElement {
  const t = useWording();
  return (
    <EmptyState icon="search" title={t.fleet.noMatch} hint={t.fleet.noMatchHint}>
      <Button kind="secondary" label={t.fleet.showAll} onPress={onShowAll} />
    </EmptyState>
  );
}

/** A list of things that each belong to a vehicle, under a search for that vehicle. */
export function VehicleSearchList<Item extends { vehicle: Vehicle }>({
  data,
  header,
  ListEmptyComponent,
  ...list
}: ScreenListProps<Item> & { data: readonly Item[] }): ReactElement {
  const [search, setSearch] = useState('');
  const applied = useDeferredValue(search);
  const found = useMemo(() => {
    const isFound = vehicleMatcher(applied);
    return data.filter(({ vehicle }) => isFound(vehicle));
  }, [data, applied]);
  const searchable = data.length > 0;
  return (
    <SyncedList
      {...list}
      data={found}
      header={
        <>
          {header}
          {searchable && <VehicleSearchField search={search} onChange={setSearch} />}
        </>
      }
      ListEmptyComponent={
        searchable ? <NoMatch onShowAll={() => setSearch('')} /> : ListEmptyComponent
      }
    />
  );
}
