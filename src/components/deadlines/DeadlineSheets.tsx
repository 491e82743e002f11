import type { ReactElement } from 'react';
import { plusDays } from '../../domain/common/calendarDate';
import { USUAL_LEAD_DAYS } from '../../domain/records/deadline';
import { useWording } from '../../hooks/useWording';
import { useClockStore } from '../../store/clockStore';
import { addDeadline } from '../../store/deadlineActions';
import { Sheet, type SheetControl } from '../ui/Sheet';
import { DeadlineForm } from './DeadlineForm';

export function AddDeadlineSheet({
  vehicleIds,
  ...sheet
}: SheetControl & { vehicleIds: readonly string[] }): ReactElement {
  const t = useWording();
  const today = useClockStore((clock) => clock.today);
  const many = vehicleIds.length > 1;

  return (
    <Sheet
      title={
        many ? `${t.deadlines.add} · ${t.common.vehicles(vehicleIds.length)}` : t.deadlines.add
      }
      {...sheet}
    >
      <DeadlineForm
        draft={`deadline/new/${many ? 'many' : vehicleIds[0]}`}
        fields={{
          title: '',
          dueDate: plusDays(today, 30),
          notifyDaysBefore: USUAL_LEAD_DAYS,
          repeat: 'none',
          notes: '',
        }}
        save={(fields) => addDeadline(vehicleIds, fields).then(sheet.onClose)}
        onCancel={sheet.onClose}
      />
    </Sheet>
  );
}
