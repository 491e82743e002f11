import type { ReactElement } from 'react';
import { DeadlineCard } from '../../components/deadlines/DeadlineCard';
import { AddDeadlineSheet } from '../../components/deadlines/DeadlineSheets';
import { SyncedList } from '../../components/sync/SyncedList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { VehicleFrame } from '../../components/vehicle/VehicleFrame';
import { soonestFirst } from '../../domain/deadlines/deadlineDates';
import { useSheet } from '../../hooks/useSheet';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';

export function DeadlinesScreen({ vehicleId }: { vehicleId: string }): ReactElement {
  const t = useWording();
  const reminders = useVehicle(vehicleId, (vehicle) => vehicle.reminders);
  const [sheet, add] = useSheet();
  return (
    <VehicleFrame
      vehicleId={vehicleId}
      footer={<Button icon="plus" label={t.deadlines.add} onPress={add} />}
    >
      <SyncedList
        data={[...reminders].sort(soonestFirst)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DeadlineCard vehicleId={vehicleId} deadline={item} />}
        ListEmptyComponent={
          <EmptyState icon="calendar" title={t.deadlines.empty} hint={t.deadlines.emptyHint} />
        }
      />
      <AddDeadlineSheet vehicleIds={[vehicleId]} {...sheet} />
    </VehicleFrame>
  );
}
