import { useMemo, useState, type ReactElement } from 'react';
import { DeadlineList } from '../../components/deadlines/DeadlineList';
import { AddDeadlineSheet } from '../../components/deadlines/DeadlineSheets';
import { LeftOutBanner } from '../../components/sharing/LeftOutBanner';
import { LoadOlder } from '../../components/sync/LoadOlder';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { VehicleFrame } from '../../components/vehicle/VehicleFrame';
import { doneAmong, RECENT_DONE } from '../../domain/deadlines/archiveDeadlines';
import type { Deadline } from '../../domain/records/deadline';
import { useAction } from '../../hooks/useAction';
import { useFleetSnapshot } from '../../hooks/useFleetSnapshot';
import { useSheet } from '../../hooks/useSheet';
import { useRight } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { fetchDoneDeadlines } from '../../store/deadlineActions';

interface DeadlinesScreenProps {
  vehicleId: string;
  notifiedId?: string;
}

export function DeadlinesScreen({ vehicleId, notifiedId }: DeadlinesScreenProps): ReactElement {
  const t = useWording();
  const vehicle = useFleetSnapshot().vehicles.get(vehicleId);
  const maySee = useRight('seeDeadlines', vehicleId);
  const [sheet, add] = useSheet();
  const [older, setOlder] = useState({ deadlines: [] as Deadline[], more: true });
  const loadOlder = useAction(async () => {
    const { reminders, more } = await fetchDoneDeadlines(
      vehicleId,
      RECENT_DONE + older.deadlines.length,
    );
    setOlder({ deadlines: [...older.deadlines, ...reminders], more });
  });

  // One that is with the vehicle is followed there, or its fetched copy would outlast its deletion.
  const isArchived = ({ id }: Deadline): boolean =>
    !vehicle?.reminders.some((held) => held.id === id);
  if (!older.deadlines.every(isArchived)) {
    setOlder({ ...older, deadlines: older.deadlines.filter(isArchived) });
  }

  const entries = useMemo(() => {
    if (!vehicle) return [];
    const byId = new Map([...older.deadlines, ...vehicle.reminders].map((one) => [one.id, one]));
    return [...byId.values()].map((deadline) => ({ vehicle, deadline }));
  }, [vehicle, older.deadlines]);
  const mayHaveOlder = older.more && doneAmong(vehicle?.reminders ?? []).length >= RECENT_DONE;

  return (
    <VehicleFrame
      vehicleId={vehicleId}
      footer={<Button icon="plus" label={t.deadlines.add} onPress={add} />}
    >
      <DeadlineList
        entries={entries}
        notifiedId={notifiedId}
        header={<LeftOutBanner what="deadlines" vehicleId={vehicleId} />}
        empty={
          maySee ? (
            <EmptyState icon="calendar" title={t.deadlines.empty} hint={t.deadlines.emptyHint} />
          ) : null
        }
        afterDone={mayHaveOlder ? <LoadOlder label={t.deadlines.older} action={loadOlder} /> : null}
      />
      <AddDeadlineSheet vehicleIds={[vehicleId]} {...sheet} />
    </VehicleFrame>
  );
}
