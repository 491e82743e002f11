import type { ReactElement } from 'react';
import {
  countStandings,
  STANDINGS,
  type FleetFilter,
  type RankedVehicle,
} from '../../domain/fleet/fleetOrder';
import { VEHICLE_TYPES } from '../../domain/records/vehicleFields';
import { useWording } from '../../hooks/useWording';
import { SearchInput } from '../ui/Input';
import { Columns, Stack } from '../ui/Layout';
import { Segments } from '../ui/Segments';
import { FilterTile } from '../ui/Tile';

const STANDING_TONES = { attention: 'low', ready: 'good', noRecentReading: 'third' } as const;

interface FleetFiltersProps {
  fleet: readonly RankedVehicle[];
  filter: FleetFilter;
  onChange: (filter: FleetFilter) => void;
}

export function FleetFilters({ fleet, filter, onChange }: FleetFiltersProps): ReactElement {
  const t = useWording();
  const totals = countStandings(fleet);
  const types = VEHICLE_TYPES.filter(
    (type) => type === filter.type || fleet.some(({ vehicle }) => vehicle.type === type),
  );
  return (
    <Stack gap="tight">
      <Columns gap="tight" minWidth={80}>
        {STANDINGS.map((standing) => (
          <FilterTile
            key={standing}
            figure={t.format.count(totals[standing])}
            label={t.fleet.standing[standing]}
            tone={STANDING_TONES[standing]}
            chosen={filter.standing === standing}
            onPress={() =>
              onChange({ ...filter, standing: filter.standing === standing ? null : standing })
            }
          />
        ))}
      </Columns>
      <SearchInput
        aria-label={t.fleet.search}
        placeholder={t.fleet.searchHint}
        value={filter.search}
        onChangeText={(search) => onChange({ ...filter, search })}
      />
      {types.length > 1 && (
        <Segments
          label={t.field.type}
          options={[null, ...types]}
          textOf={(type) => (type ? t.vehicleType[type] : t.fleet.allTypes)}
          value={filter.type}
          onChange={(type) => onChange({ ...filter, type })}
        />
      )}
    </Stack>
  );
}
