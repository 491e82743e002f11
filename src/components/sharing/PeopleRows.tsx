import type { ReactElement } from 'react';
import type { Member } from '../../domain/records/member';
import { useAction } from '../../hooks/useAction';
import { useSheet } from '../../hooks/useSheet';
import { useRight } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { useAccountStore } from '../../store/clientStore';
import { dismissMember, stopSharing } from '../../store/sharingActions';
import { FailureBanner } from '../ui/Banner';
import { IconButton } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Row } from '../ui/Row';

export function MemberRow({
  vehicleId,
  member,
}: {
  vehicleId: string;
  member: Member;
}): ReactElement {
  const t = useWording();
  const mayShare = useRight('share', vehicleId);
  const isSelf = useAccountStore(({ profile }) => profile.id === member.userId);
  const [sheet, ask] = useSheet();
  const { userId, displayName, email, role } = member;
  const who = isSelf ? t.sharing.you : displayName || email || t.sharing.unnamed;
  return (
    <Row
      icon="person"
      label={who}
      detail={detailLine([t.sharing.role[role], email !== who && email])}
    >
      {mayShare && !isSelf && (
        <IconButton kind="quiet" icon="uninvite" label={t.sharing.removeOne(who)} onPress={ask} />
      )}
      <ConfirmSheet
        {...sheet}
        danger
        title={`${t.sharing.removeOne(who)}?`}
        effect={t.sharing.removeEffect}
        confirmLabel={t.sharing.remove}
        onConfirm={() => dismissMember(vehicleId, userId)}
      />
    </Row>
  );
}

export function PendingInviteRow({
  vehicleId,
  email,
}: {
  vehicleId: string;
  email: string;
}): ReactElement {
  const t = useWording();
  const revoke = useAction(() => stopSharing([vehicleId], email));
  return (
    <>
      <Row icon="mail" label={email} detail={t.sharing.pendingHint}>
        <IconButton
          kind="quiet"
          icon="close"
          label={t.sharing.revokeOne(email)}
          busy={revoke.busy}
          onPress={revoke.run}
        />
      </Row>
      <FailureBanner failure={revoke.failure} />
    </>
  );
}
