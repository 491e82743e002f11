import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Vehicle } from '../../domain/records/vehicle';
import { storedFieldsSchema } from '../../domain/records/vehicleFields';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWording } from '../../hooks/useWording';
import { assignGroups } from '../../store/groupActions';
import { showToast } from '../../store/toastStore';
import { ActionSheetBody } from '../ui/ActionSheetBody';
import { Sheet, type SheetControl } from '../ui/Sheet';
import { GroupField } from './GroupField';

type GroupSheetProps = SheetControl & { vehicles: readonly Vehicle[] };

export function GroupSheet(props: GroupSheetProps): ReactElement {
  const t = useWording();
  return (
    <Sheet
      title={`${t.groups.set} · ${t.common.vehicles(props.vehicles.length)}`}
      open={props.open}
      onClose={props.onClose}
    >
      <GroupForm {...props} />
    </Sheet>
  );
}

function GroupForm({ vehicles, onClose }: GroupSheetProps): ReactElement {
  const t = useWording();
  const form = useDraftForm({
    schema: storedFieldsSchema.pick({ group: true }),
    initial: { group: '' },
    async save({ group }) {
      const moved = vehicles.filter((vehicle) => vehicle.group !== group);
      if (moved.length === 0) showToast(t.groups.unchanged);
      else {
        await assignGroups(moved.map(({ id }) => ({ id, group })));
        showToast(group ? t.groups.moved(moved.length, group) : t.groups.takenOut(moved.length), {
          label: t.common.undo,
          run: () => assignGroups(moved),
        });
      }
      onClose();
    },
  });
  const typed = useWatch({ control: form.control, name: 'group' });
  const takesOut = typed.trim() === '' && vehicles.some(({ group }) => group !== '');
  return (
    <ActionSheetBody
      action={form.submit}
      danger={takesOut}
      label={takesOut ? t.groups.takeOut : t.common.save}
      onCancel={onClose}
    >
      <GroupField form={form} />
    </ActionSheetBody>
  );
}
