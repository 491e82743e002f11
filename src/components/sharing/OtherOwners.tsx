import { useEffect, useState, type ReactElement } from 'react';
import type { SharedFleet } from '../../domain/sharing/people';
import { useAction } from '../../hooks/useAction';
import { useSheet } from '../../hooks/useSheet';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { useAccountStore } from '../../store/clientStore';
import {
  fetchBlockedOwners,
  leaveFleet,
  unblockOwner,
  type BlockedOwner,
} from '../../store/sharingActions';
import { showToast, toastIfFails } from '../../store/toastStore';
import { FailureBanner } from '../ui/Banner';
import { Button, IconButton } from '../ui/Button';
import { Card, CardHead } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Row } from '../ui/Row';

export function SharedFleetsCard({
  fleets,
}: {
  fleets: readonly SharedFleet[];
}): ReactElement | null {
  const t = useWording();
  if (fleets.length === 0) return null;
  return (
    <Card>
      <CardHead icon="people" title={t.people.sharedWithYou} />
      {fleets.map((fleet) => (
        <SharedFleetRow key={fleet.ownerId} fleet={fleet} />
      ))}
    </Card>
  );
}

function SharedFleetRow({ fleet }: { fleet: SharedFleet }): ReactElement {
  const t = useWording();
  const [sheet, ask] = useSheet();
  const who = fleet.ownerName || t.sharing.unnamed;
  return (
    <Row
      label={who}
      detail={detailLine([t.sharing.role[fleet.role], t.common.vehicles(fleet.vehicleCount)])}
    >
      <IconButton kind="quiet" icon="leave" label={t.people.leaveFleetOf(who)} onPress={ask} />
      <ConfirmSheet
        {...sheet}
        danger
        title={`${t.people.leaveFleetOf(who)}?`}
        effect={t.people.leaveFleetEffect}
        confirmLabel={t.people.leaveFleet}
        onConfirm={() => leaveFleet(fleet.ownerId)}
      />
    </Row>
  );
}

/** Only the server knows them, so offline the card stays away, under the screen's own banner. */
export function BlockedOwnersCard(): ReactElement | null {
  const t = useWording();
  const online = useAccountStore(({ link }) => link === 'online');
  const [blocked, setBlocked] = useState<BlockedOwner[]>([]);
  useEffect(() => {
    if (online) toastIfFails(fetchBlockedOwners().then(setBlocked));
  }, [online]);
  const unblock = useAction(async (owner: BlockedOwner) => {
    await unblockOwner(owner.ownerId);
    setBlocked(blocked.filter((other) => other !== owner));
    showToast(t.people.unblocked(owner.ownerName || t.invitation.someone));
  });

  if (blocked.length === 0) return null;
  return (
    <Card>
      <CardHead icon="block" title={t.people.blocked} />
      <FailureBanner failure={unblock.failure} />
      {blocked.map((owner) => (
        <Row key={owner.ownerId} label={owner.ownerName || t.sharing.unnamed}>
          <Button kind="quiet" label={t.people.unblock} onPress={() => unblock.run(owner)} />
        </Row>
      ))}
    </Card>
  );
}
