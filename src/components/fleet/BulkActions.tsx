import { useState, type ReactElement } from 'react';
import { may } from '../../domain/access/rights';
import type { Vehicle } from '../../domain/records/vehicle';
import { useWording } from '../../hooks/useWording';
import { useAccountStore } from '../../store/clientStore';
import { showToast } from '../../store/toastStore';
import { AddDeadlineSheet } from '../deadlines/DeadlineSheets';
import { InviteSheet } from '../sharing/InviteSheet';
import { RemoveViewerSheet } from '../sharing/RemoveViewerSheet';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Layout';
import type { SheetControl } from '../ui/Sheet';

type BulkAction = 'invite' | 'remove' | 'deadline';

interface BulkActionsProps {
  chosen: readonly Vehicle[];
  /** What the filters leave in the list. */
  listed: readonly Vehicle[];
  onChoose: (ids: ReadonlySet<string>) => void;
}

export function BulkActions({ chosen, listed, onChoose }: BulkActionsProps): ReactElement {
  const t = useWording();
  const profile = useAccountStore((state) => state.profile);
  const [action, setAction] = useState<BulkAction | null>(null);
  const sheetOf = (name: BulkAction): SheetControl => ({
    open: action === name,
    onClose: () => setAction(null),
  });

  const owned = chosen.filter((vehicle) => may(profile, 'share', vehicle));
  const idsOf = (vehicles: readonly Vehicle[]): string[] => vehicles.map(({ id }) => id);
  const withListed = new Set(idsOf([...chosen, ...listed]));
  const allChosen = withListed.size === chosen.length;

  function begin(name: BulkAction): void {
    if (chosen.length === 0) showToast(t.fleet.selectFirst);
    else if (name !== 'deadline' && owned.length === 0) showToast(t.fleet.selectOwnFirst);
    else setAction(name);
  }
  return (
    <>
      <Columns gap="tight">
        <Button
          kind="secondary"
          label={allChosen ? t.fleet.selectNone : t.fleet.selectAll(listed.length)}
          onPress={() => onChoose(allChosen ? new Set() : withListed)}
        />
        <Button kind="secondary" label={t.sharing.removeMember} onPress={() => begin('remove')} />
        <Button label={t.sharing.invite} onPress={() => begin('invite')} />
        <Button label={t.deadlines.add} onPress={() => begin('deadline')} />
      </Columns>
      <InviteSheet vehicleIds={idsOf(owned)} {...sheetOf('invite')} />
      <RemoveViewerSheet vehicles={owned} {...sheetOf('remove')} />
      <AddDeadlineSheet vehicleIds={idsOf(chosen)} {...sheetOf('deadline')} />
    </>
  );
}
