import type { ReactElement } from 'react';
import { roleOfMember } from '../../domain/access/rights';
import type { Invite, Member } from '../../domain/records/member';
import { useAction } from '../../hooks/useAction';
import { useSheet } from '../../hooks/useSheet';
import { useRight } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { useAccountStore } from '../../store/clientStore';
import { dismissMember, grantAccess, withdrawAccess } from '../../store/sharingActions';
import { showToast } from '../../store/toastStore';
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
  const role = roleOfMember(member);
  const mayRemove = useRight(role === 'viewer' ? 'share' : 'nameManagers', vehicleId);
  const isSelf = useAccountStore(({ profile }) => profile.id === member.userId);
  const [sheet, ask] = useSheet();
  const { userId, displayName, email } = member;
  const who = isSelf ? t.sharing.you : displayName || email || t.sharing.unnamed;
  return (
    <Row
      icon="person"
      label={who}
      detail={detailLine([t.sharing.role[role], email !== who && email])}
    >
      {mayRemove && !isSelf && (
        <IconButton kind="quiet" icon="uninvite" label={t.sharing.removeOne(who)} onPress={ask} />
      )}
      <ConfirmSheet
        {...sheet}
        danger
        title={`${t.sharing.removeOne(who)}?`}
        {...(role === 'manager'
          ? {
              effect: t.people.removeEffect,
              confirmLabel: t.people.removeFromAll,
              onConfirm: () => withdrawAccess(email!, { role, vehicleIds: [] }),
            }
          : {
              effect: t.sharing.removeEffect,
              confirmLabel: t.sharing.remove,
              onConfirm: () => dismissMember(vehicleId, userId),
            })}
      />
    </Row>
  );
}

export function PendingInviteRow({
  vehicleId,
  invite,
}: {
  vehicleId: string;
  invite: Invite;
}): ReactElement {
  const t = useWording();
  const { email } = invite;
  const access = { role: roleOfMember(invite), vehicleIds: [vehicleId] };
  const mayRevoke = useRight(invite.manages ? 'nameManagers' : 'share', vehicleId);
  const revoke = useAction(async () => {
    await withdrawAccess(email, access);
    showToast(t.sharing.revoked(email), {
      label: t.common.undo,
      run: () => grantAccess(email, access),
    });
  });
  return (
    <>
      <Row
        icon="mail"
        label={email}
        detail={detailLine([t.sharing.role[access.role], t.sharing.pendingHint])}
      >
        {mayRevoke && (
          <IconButton
            kind="quiet"
            icon="close"
            label={t.sharing.revokeOne(email)}
            busy={revoke.busy}
            onPress={revoke.run}
          />
        )}
      </Row>
      <FailureBanner failure={revoke.failure} />
    </>
  );
}
