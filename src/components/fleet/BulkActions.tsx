import { useState, type ReactElement } from 'react';
import { may, type Right } from '../../domain/access/rights';
import type { Vehicle } from '../../domain/records/vehicle';
import { useWording } from '../../hooks/useWording';
import { useAccountStore } from '../../store/clientStore';
import { showToast } from '../../store/toastStore';
import { AddDeadlineSheet } from '../deadlines/DeadlineSheets';
import { InviteSheet } from '../sharing/InviteSheet';
import { RemoveViewerSheet } from '../sharing/RemoveViewerSheet';
import { ActionBar } from '../ui/ActionBar';
import type { SheetControl } from '../ui/Sheet';
import { GroupSheet } from './GroupSheet';

const RIGHT_FOR = {
  invite: 'share',
  remove: 'share',
  deadline: 'addDeadlines',
  group: 'editVehicle',
} as const satisfies Record<string, Right>;

type BulkAction = keyof typeof RIGHT_FOR;

/** Each action applies to those of the chosen vehicles that the user has the right for. */
export function BulkActions({ chosen }: { chosen: readonly Vehicle[] }): ReactElement {
  const t = useWording();
  const profile = useAccountStore((state) => state.profile);
  const [action, setAction] = useState<BulkAction | null>(null);
  const sheetOf = (name: BulkAction): SheetControl => ({
    open: action === name,
    onClose: () => setAction(null),
  });
  const vehiclesFor = (name: BulkAction): Vehicle[] =>
    chosen.filter((vehicle) => may(profile, RIGHT_FOR[name], vehicle));
  const idsFor = (name: BulkAction): string[] => vehiclesFor(name).map(({ id }) => id);

  const begin = (name: BulkAction) => () => {
    if (chosen.length === 0) showToast(t.fleet.selectFirst);
    else if (vehiclesFor(name).length === 0) showToast(t.fleet.selectOwnFirst);
    else setAction(name);
  };
  return (
    <>
      <ActionBar
        actions={[
          { icon: 'calendar', label: t.deadlines.add, onPress: begin('deadline') },
          { icon: 'group', label: t.groups.set, onPress: begin('group') },
          { icon: 'invite', label: t.sharing.invite, onPress: begin('invite') },
          { icon: 'uninvite', label: t.sharing.removeMember, onPress: begin('remove') },
        ]}
      />
      <AddDeadlineSheet vehicleIds={idsFor('deadline')} {...sheetOf('deadline')} />
      <GroupSheet vehicles={vehiclesFor('group')} {...sheetOf('group')} />
      <InviteSheet vehicleIds={idsFor('invite')} {...sheetOf('invite')} />
      <RemoveViewerSheet vehicles={vehiclesFor('remove')} {...sheetOf('remove')} />
    </>
  );
}
