import { useState, type ReactElement } from 'react';
import { AlertCard } from '../../components/alerts/AlertCard';
import { LoadOlder } from '../../components/sync/LoadOlder';
import { SyncedList } from '../../components/sync/SyncedList';
import { EmptyState } from '../../components/ui/EmptyState';
import { Segments } from '../../components/ui/Segments';
import { VehicleFrame } from '../../components/vehicle/VehicleFrame';
import { RECENT_ALERTS } from '../../domain/alerts/archiveAlerts';
import { LAST_INSTANT } from '../../domain/common/fields';
import { isOpenAlert, newestEpisodeFirst, type Alert } from '../../domain/records/alert';
import { useAction } from '../../hooks/useAction';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { fetchOlderAlerts } from '../../store/batteryActions';

export function AlertsScreen({ vehicleId }: { vehicleId: string }): ReactElement {
  const t = useWording();
  const [filter, setFilter] = useState<'open' | 'all'>('open');
  const recent = useVehicle(vehicleId, ({ alerts }) => alerts);
  const [older, setOlder] = useState({ alerts: [] as Alert[], more: true });
  const loadOlder = useAction(async () => {
    const page = await fetchOlderAlerts(vehicleId, older.alerts.at(-1)?.episodeAt ?? LAST_INSTANT);
    setOlder({ alerts: [...older.alerts, ...page.alerts], more: page.more });
  });

  // Pages overlap by a moment, since one reading can begin several alerts.
  const all = [...new Map([...older.alerts, ...recent].map((alert) => [alert.id, alert])).values()];
  const mayHaveOlder = filter === 'all' && older.more && recent.length >= RECENT_ALERTS;

  return (
    <VehicleFrame vehicleId={vehicleId}>
      <SyncedList
        header={
          <Segments
            label={t.alerts.filter}
            options={['open', 'all'] as const}
            textOf={(option) => t.alerts[option]}
            value={filter}
            onChange={setFilter}
          />
        }
        data={(filter === 'open' ? all.filter(isOpenAlert) : all).sort(newestEpisodeFirst)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AlertCard vehicleId={vehicleId} alert={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="ready"
            tone="good"
            title={filter === 'open' ? t.alerts.noneOpen : t.alerts.none}
            hint={t.alerts.noneHint}
          />
        }
        ListFooterComponent={
          mayHaveOlder ? <LoadOlder label={t.alerts.older} action={loadOlder} /> : null
        }
      />
    </VehicleFrame>
  );
}
