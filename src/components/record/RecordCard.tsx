import type { ReactElement } from 'react';
import { useSheet } from '../../hooks/useSheet';
import { useRight, useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { batteryRecordLines } from '../../i18n/recordText';
import { useClockStore } from '../../store/clockStore';
import { Card, CardHead } from '../ui/Card';
import { Stack } from '../ui/Layout';
import { ActionRow } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { RecordForm } from './RecordForm';

/** The battery's own record, and the way to a new one. */
export function RecordCard({ vehicleId }: { vehicleId: string }): ReactElement | null {
  const t = useWording();
  const today = useClockStore((clock) => clock.today);
  const mayEdit = useRight('editVehicle', vehicleId);
  const details = useVehicle(vehicleId, (vehicle) =>
    batteryRecordLines(t, vehicle, today).join('\n'),
  );
  const [editSheet, edit] = useSheet();
  const [replaceSheet, replace] = useSheet();
  if (!mayEdit && !details) return null;

  return (
    <Card>
      <CardHead icon="battery" title={t.record.title} detail={details || t.record.blank} />
      {mayEdit && (
        <Stack gap="tight">
          <ActionRow icon="edit" label={t.record.edit} onPress={edit} />
          <ActionRow icon="replace" label={t.battery.replaced} onPress={replace} />
        </Stack>
      )}
      <Sheet title={t.record.title} {...editSheet}>
        <RecordForm vehicleId={vehicleId} onClose={editSheet.onClose} />
      </Sheet>
      <Sheet title={t.battery.replacedQuestion} {...replaceSheet}>
        <RecordForm vehicleId={vehicleId} replacing onClose={replaceSheet.onClose} />
      </Sheet>
    </Card>
  );
}
