import { useState, type ReactElement } from 'react';
import { findDeadline, openSuccessorOf } from '../../domain/deadlines/successors';
import type { VehicleDeadline } from '../../domain/fleet/acrossFleet';
import { isOpenDeadline, type DeadlineFields } from '../../domain/records/deadline';
import { useRight } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { useAccountStore } from '../../store/clientStore';
import { changeDeadline, deleteDeadlines } from '../../store/deadlineActions';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Confirmation } from '../ui/ConfirmSheet';
import { Sheet, SheetBody, type SheetControl } from '../ui/Sheet';
import { DeadlineForm } from './DeadlineForm';

/** `entry` is the deadline as it was when the sheet opened. */
type EditDeadlineProps = SheetControl & { entry: VehicleDeadline };

export function EditDeadlineSheet(props: EditDeadlineProps): ReactElement {
  return (
    <Sheet title={useWording().deadlines.edit} open={props.open} onClose={props.onClose}>
      <EditOrDelete key={props.entry.deadline.id} {...props} />
    </Sheet>
  );
}

function EditOrDelete({ entry, onClose }: EditDeadlineProps): ReactElement {
  const { deadlines: t, common, format } = useWording();
  const { id, title } = entry.deadline;
  const vehicle = useAccountStore(({ vehicles }) => vehicles.get(entry.vehicle.id));
  const mayDelete = useRight('changeAnyDeadline', entry.vehicle.id);
  const [deleting, setDeleting] = useState(false);

  if (deleting) {
    return (
      <Confirmation
        danger
        effect={t.deleteQuestion(title)}
        confirmLabel={common.delete}
        onConfirm={() => deleteDeadlines([entry]).then(onClose)}
        onCancel={() => setDeleting(false)}
      />
    );
  }

  const named = vehicle && findDeadline(vehicle, id);
  const doneMeanwhile = isOpenDeadline(entry.deadline) && named?.doneAt !== null;
  const successor = vehicle && doneMeanwhile ? openSuccessorOf(vehicle, id) : undefined;
  const meant = successor ?? named;
  if (!meant) {
    return (
      <SheetBody buttons={[<Button key="close" label={common.close} onPress={onClose} />]}>
        <Banner title={vehicle ? t.gone.deleted(title) : t.gone.vehicle(entry.vehicle.name)} />
      </SheetBody>
    );
  }

  const save = async (_: DeadlineFields, edit: Partial<DeadlineFields>): Promise<void> => {
    if (Object.keys(edit).length > 0) await changeDeadline({ ...entry, deadline: meant }, edit);
    onClose();
  };
  const effect = successor ? t.gone.savesToNext(format.date(successor.dueDate)) : t.newDateReopens;
  return (
    <DeadlineForm
      draft={`deadline/${id}`}
      fields={entry.deadline}
      notice={doneMeanwhile && <Banner icon="check" title={t.gone.done(title)} detail={effect} />}
      dateHint={isOpenDeadline(entry.deadline) ? undefined : t.newDateReopens}
      save={save}
      onCancel={onClose}
    >
      {mayDelete && (
        <Button kind="danger" icon="trash" label={t.delete} onPress={() => setDeleting(true)} />
      )}
    </DeadlineForm>
  );
}
