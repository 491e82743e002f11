import { useState, type ReactElement } from 'react';
import { plusDays } from '../../domain/common/calendarDate';
import {
  USUAL_NOTICE_DAYS,
  type Reminder,
  type ReminderFields,
} from '../../domain/reminders/reminder';
import { useIsOwner } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { useClockStore } from '../../store/clockStore';
import { addDeadline, changeDeadline, deleteDeadline } from '../../store/deadlineActions';
import { showToast } from '../../store/toastStore';
import { Button } from '../ui/Button';
import { Confirmation } from '../ui/ConfirmSheet';
import { Sheet, type SheetControl } from '../ui/Sheet';
import { DeadlineForm } from './DeadlineForm';

export function AddDeadlineSheet({
  vehicleIds,
  ...sheet
}: SheetControl & { vehicleIds: readonly string[] }): ReactElement {
  const t = useWording();
  const today = useClockStore((clock) => clock.today);
  const many = vehicleIds.length > 1;

  async function save(fields: ReminderFields): Promise<void> {
    await addDeadline(vehicleIds, fields);
    if (many) showToast(t.deadlines.addedTo(vehicleIds.length));
    sheet.onClose();
  }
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
          notifyDaysBefore: USUAL_NOTICE_DAYS,
          repeat: 'none',
          notes: '',
        }}
        save={save}
        onCancel={sheet.onClose}
      />
    </Sheet>
  );
}

type EditDeadlineProps = SheetControl & { vehicleId: string; reminder: Reminder };

export function EditDeadlineSheet(props: EditDeadlineProps): ReactElement {
  return (
    <Sheet title={useWording().deadlines.edit} open={props.open} onClose={props.onClose}>
      <EditOrDelete {...props} />
    </Sheet>
  );
}

function EditOrDelete({ vehicleId, reminder, onClose }: EditDeadlineProps): ReactElement {
  const t = useWording();
  const isOwner = useIsOwner(vehicleId);
  const [deleting, setDeleting] = useState(false);

  if (deleting) {
    return (
      <Confirmation
        danger
        effect={t.deadlines.deleteQuestion(reminder.title)}
        confirmLabel={t.common.delete}
        onConfirm={() => deleteDeadline(vehicleId, reminder.id)}
        onCancel={() => setDeleting(false)}
      />
    );
  }
  return (
    <DeadlineForm
      draft={`deadline/${reminder.id}`}
      fields={reminder}
      save={(_, edited) => changeDeadline(vehicleId, reminder.id, edited).then(onClose)}
      onCancel={onClose}
    >
      {isOwner && (
        <Button
          kind="danger"
          icon="trash"
          label={t.deadlines.delete}
          onPress={() => setDeleting(true)}
        />
      )}
    </DeadlineForm>
  );
}
