import { useState, type ReactElement } from 'react';
import type { Vehicle } from '../../domain/records/vehicle';
import { teammatesOn, type Teammate } from '../../domain/sharing/people';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { useAccountStore } from '../../store/clientStore';
import { withdrawAccess } from '../../store/sharingActions';
import { showToast } from '../../store/toastStore';
import { Button } from '../ui/Button';
import { Confirmation } from '../ui/ConfirmSheet';
import { ActionRow } from '../ui/Row';
import { Sheet, SheetBody, type SheetControl } from '../ui/Sheet';
import { Text } from '../ui/Text';

type RemoveViewerProps = SheetControl & { vehicles: readonly Vehicle[] };

/** Takes one person off many vehicles. */
export function RemoveViewerSheet(props: RemoveViewerProps): ReactElement {
  return (
    <Sheet title={useWording().sharing.removeMember} open={props.open} onClose={props.onClose}>
      <PickAndRemove {...props} />
    </Sheet>
  );
}

function PickAndRemove({ vehicles, onClose }: RemoveViewerProps): ReactElement {
  const t = useWording();
  const [picked, setPicked] = useState<Teammate | null>(null);
  const profile = useAccountStore((state) => state.profile);

  if (picked) {
    const remove = async (): Promise<void> => {
      await withdrawAccess(picked.email, picked);
      showToast(t.sharing.removed(picked.email));
      onClose();
    };
    const effect = t.sharing.removeFrom(picked.email, picked.vehicleIds.length);
    return (
      <Confirmation
        danger
        effect={effect}
        confirmLabel={t.sharing.remove}
        onConfirm={remove}
        onCancel={() => setPicked(null)}
      />
    );
  }

  const viewers = teammatesOn(vehicles, profile).filter(({ role }) => role === 'viewer');
  return (
    <SheetBody
      buttons={[<Button key="cancel" kind="secondary" label={t.common.cancel} onPress={onClose} />]}
    >
      {viewers.length === 0 && <Text tone="second">{t.sharing.nobody}</Text>}
      {viewers.map((viewer) => (
        <ActionRow
          key={viewer.email}
          icon="person"
          label={viewer.email}
          detail={detailLine([viewer.displayName, t.common.vehicles(viewer.vehicleIds.length)])}
          onPress={() => setPicked(viewer)}
        />
      ))}
    </SheetBody>
  );
}
