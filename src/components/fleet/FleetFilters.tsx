import type { ReactElement, ReactNode } from 'react';
import { STANDINGS } from '../../domain/fleet/fleetFilter';
import type { FleetList } from '../../hooks/useFleetList';
import { useSheet } from '../../hooks/useSheet';
import { useWording } from '../../hooks/useWording';
import { IconButton } from '../ui/Button';
import { Inline, Stack } from '../ui/Layout';
import { Pill } from '../ui/Pill';
import { FilterTile, Tiles } from '../ui/Tile';
import { SortSheet } from './SortSheet';
import { VehicleSearchField } from './VehicleSearch';

const STANDING_TONES = { attention: 'low', ready: 'good', noRecentReading: 'third' } as const;

/** The totals, the search, and a pill for each choice in force. `children` are further pills. */
export function FleetFilters({
  list,
  children,
}: {
  list: FleetList;
  children: ReactNode;
}): ReactElement {
  const t = useWording();
  const { filter, changeFilter, totals, order, setOrder } = list;
  const [sheet, openSheet] = useSheet();
  const pill = (key: string, label: string, clear: () => void): ReactElement => (
    <Pill
      key={key}
      chosen
      icon="close"
      label={label}
      aria-label={t.common.clear(label)}
      onPress={clear}
    />
  );
  const pills = [
    filter.type && pill('type', t.vehicleType[filter.type], () => changeFilter({ type: null })),
    filter.group !== null &&
      pill('group', filter.group || t.groups.none, () => changeFilter({ group: null })),
    order !== 'urgency' && pill('order', t.fleet.order[order], () => setOrder('urgency')),
  ].filter(Boolean);

  return (
    <Stack gap="tight">
      <Tiles>
        {STANDINGS.map((standing) => (
          <FilterTile
            key={standing}
            figure={t.format.count(totals[standing])}
            label={t.fleet.standing[standing]}
            tone={STANDING_TONES[standing]}
            chosen={filter.standing === standing}
            onPress={() =>
              changeFilter({ standing: filter.standing === standing ? null : standing })
            }
          />
        ))}
      </Tiles>
      <Inline gap="tight">
        <Stack fill>
          <VehicleSearchField
            search={filter.search}
            onChange={(search) => changeFilter({ search })}
          />
        </Stack>
        <IconButton icon="filter" label={t.fleet.sortAndFilter} onPress={openSheet} />
      </Inline>
      {(pills.length > 0 || children) && (
        <Inline wrap>
          {children}
          {pills}
        </Inline>
      )}
      <SortSheet {...sheet} list={list} />
    </Stack>
  );
}
