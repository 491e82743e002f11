import { useMemo, type ReactElement } from 'react';
import { AlertCard } from '../../components/alerts/AlertCard';
import { SyncedList } from '../../components/sync/SyncedList';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { openAlertsAcross } from '../../domain/fleet/acrossFleet';
import { useFleetSnapshot } from '../../hooks/useFleetSnapshot';
import { useWording } from '../../hooks/useWording';

export function FleetAlertsScreen(): ReactElement {
  const t = useWording();
  const { vehicles } = useFleetSnapshot();
  const open = useMemo(() => openAlertsAcross(vehicles.values()), [vehicles]);
  return (
    <Screen title={t.alerts.tab} haze={open.length > 0 ? 'low' : 'good'} inTabs>
      <SyncedList
        data={open}
        keyExtractor={({ alert }) => alert.id}
        renderItem={({ item: { vehicle, alert } }) => (
          <AlertCard vehicleId={vehicle.id} vehicleName={vehicle.name} alert={alert} />
        )}
        ListEmptyComponent={
          <EmptyState icon="ready" tone="good" title={t.alerts.noneOpen} hint={t.alerts.noneHint} />
        }
      />
    </Screen>
  );
}
