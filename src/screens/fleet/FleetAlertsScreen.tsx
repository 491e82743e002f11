import { useMemo, type ReactElement } from 'react';
import { AlertCard } from '../../components/alerts/AlertCard';
import { VehicleSearchList } from '../../components/fleet/VehicleSearch';
import { LeftOutBanner } from '../../components/sharing/LeftOutBanner';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { openAlertsAcross } from '../../domain/fleet/acrossFleet';
import { useCountedVehicles } from '../../hooks/useCountedVehicles';
import { useWording } from '../../hooks/useWording';

export function FleetAlertsScreen(): ReactElement {
  const t = useWording();
  const { counted } = useCountedVehicles();
  const open = useMemo(() => openAlertsAcross(counted), [counted]);
  return (
    <Screen title={t.alerts.tab} haze={open.length > 0 ? 'low' : 'good'} inTabs>
      <VehicleSearchList
        header={<LeftOutBanner what="warnings" />}
        rowHeight={80}
        data={open}
        keyExtractor={({ alert }) => alert.id}
        renderItem={({ item: { vehicle, alert } }) => (
          <AlertCard vehicleId={vehicle.id} showVehicle alert={alert} />
        )}
        ListEmptyComponent={
          <EmptyState icon="ready" tone="good" title={t.alerts.noneOpen} hint={t.alerts.noneHint} />
        }
      />
    </Screen>
  );
}
