import { useMemo, type ReactElement } from 'react';
import { DeadlineCard } from '../../components/deadlines/DeadlineCard';
import { SyncedList } from '../../components/sync/SyncedList';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { comingDeadlinesAcross } from '../../domain/fleet/acrossFleet';
import { useFleetSnapshot } from '../../hooks/useFleetSnapshot';
import { useWording } from '../../hooks/useWording';

export function FleetDeadlinesScreen(): ReactElement {
  const t = useWording();
  const { vehicles } = useFleetSnapshot();
  const coming = useMemo(() => comingDeadlinesAcross(vehicles.values()), [vehicles]);
  return (
    <Screen title={t.deadlines.tab} inTabs>
      <SyncedList
        data={coming}
        keyExtractor={({ vehicle, deadline }) => vehicle.id + deadline.id}
        renderItem={({ item: { vehicle, deadline } }) => (
          <DeadlineCard vehicleId={vehicle.id} vehicleName={vehicle.name} deadline={deadline} />
        )}
        ListEmptyComponent={
          <EmptyState icon="calendar" title={t.deadlines.empty} hint={t.deadlines.fleetEmptyHint} />
        }
      />
    </Screen>
  );
}
