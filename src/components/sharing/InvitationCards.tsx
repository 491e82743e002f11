import type { ReactElement, ReactNode } from 'react';
import type { Invitation } from '../../domain/records/member';
import { useAction } from '../../hooks/useAction';
import { useSheet } from '../../hooks/useSheet';
import { useWording } from '../../hooks/useWording';
import { useAccountStore } from '../../store/clientStore';
import { acceptFleet, leaveFleet } from '../../store/sharingActions';
import { showToast } from '../../store/toastStore';
import { SubmitFooter } from '../form/SubmitFooter';
import { Button } from '../ui/Button';
import { Card, CardHead } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Columns } from '../ui/Layout';

/** A card for each owner whose invites wait for an answer. */
export function InvitationCards(): ReactNode {
  const invitations = useAccountStore((state) => state.invitations);
  return invitations.map((invitation) => (
    <InvitationCard key={invitation.ownerId} invitation={invitation} />
  ));
}

function InvitationCard({ invitation }: { invitation: Invitation }): ReactElement {
  const { invitation: t } = useWording();
  const { ownerId, ownerName, vehicleCount, manages } = invitation;
  const [declining, decline] = useSheet();
  const [blocking, block] = useSheet();
  const title = t.shared(ownerName || t.someone, vehicleCount);
  return (
    <Card chosen role="group" aria-label={title}>
      <CardHead
        icon="mail"
        iconTone="middling"
        title={title}
        detail={manages ? t.asManager : t.asViewer}
      />
      <AcceptButton invitation={invitation} />
      <Columns gap="tight" minWidth={100}>
        <Button kind="secondary" label={t.decline} onPress={decline} />
        <Button kind="secondary" label={t.block} onPress={block} />
      </Columns>
      <ConfirmSheet
        {...declining}
        title={`${t.decline}?`}
        effect={t.declineEffect}
        confirmLabel={t.decline}
        onConfirm={() => leaveFleet(ownerId, { only: 'pending' })}
      />
      <ConfirmSheet
        {...blocking}
        danger
        title={`${t.block}?`}
        effect={t.blockEffect}
        confirmLabel={t.block}
        onConfirm={() => leaveFleet(ownerId, { only: 'pending', block: true })}
      />
    </Card>
  );
}

export function AcceptButton({
  invitation,
  kind,
}: {
  invitation: Invitation;
  kind?: 'secondary';
}): ReactElement {
  const t = useWording();
  const accept = useAction(async () => {
    await acceptFleet(invitation.ownerId);
    showToast(t.invitation.accepted(invitation.vehicleCount));
  });
  return <SubmitFooter kind={kind} label={t.invitation.accept} action={accept} />;
}
