import { useState, type ReactElement } from 'react';
import { plusDays } from '../../domain/common/calendarDate';
import { USUAL_LEAD_DAYS, type Deadline, type DeadlineFields } from '../../domain/records/deadline';
import { useRight } from '../../hooks/useVehicle';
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

  async function save(fields: DeadlineFields): Promise<void> {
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
          notifyDaysBefore: USUAL_LEAD_DAYS,
          repeat: 'none',
          notes: '',
        }}
        save={save}
        onCancel={sheet.onClose}
      />
    </Sheet>
  );
}

type EditDeadlineProps = SheetControl & { vehicleId: string; deadline: Deadline };

export function EditDeadlineSheet(props: EditDeadlineProps): ReactElement {
  return (
    <Sheet title={useWording().deadlines.edit} open={props.open} onClose={props.onClose}>
      <EditOrDelete {...props} />
    </Sheet>
  );
}

function EditOrDelete({ vehicleId, deadline, onClose }: EditDeadlineProps): ReactElement {
  const t = useWording();
  const mayDelete = useRight('changeAnyDeadline', vehicleId);
  const [deleting, setDeleting] = useState(false);

  if (deleting) {
    return (
      <Confirmation
        danger
        effect={t.deadlines.deleteQuestion(deadline.title)}
        confirmLabel={t.common.delete}
        onConfirm={() => deleteDeadline(vehicleId, deadline.id)}
        onCancel={() => setDeleting(false)}
      />
    );
  }
  return (
    <DeadlineForm
      draft={`deadline/${deadline.id}`}
      fields={deadline}
      save={(_, edited) => changeDeadline(vehicleId, deadline.id, edited).then(onClose)}
      onCancel={onClose}
    >
      {mayDelete && (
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
