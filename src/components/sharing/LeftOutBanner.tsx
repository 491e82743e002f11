import type { ReactElement } from 'react';
import { roleOf } from '../../domain/access/rights';
import { useWording } from '../../hooks/useWording';
import type { Wording } from '../../i18n/wording';
import { useAccountStore } from '../../store/clientStore';
import { Banner } from '../ui/Banner';
import { AcceptButton } from './InvitationCards';

interface LeftOutProps {
  what: keyof Wording['invitation']['leftOut'];
  /** Without one, it is about the whole list. */
  vehicleId?: string;
}

/** Says what a screen leaves out because an invite is still pending, and offers to accept it. */
export function LeftOutBanner({ what, vehicleId }: LeftOutProps): ReactElement | null {
  const { invitation: t } = useWording();
  const invitation = useAccountStore(({ invitations, vehicles, profile }) => {
    const vehicle = vehicles.get(vehicleId ?? '');
    if (!vehicle) return invitations[0];
    return (
      roleOf(vehicle, profile) === 'invited' &&
      invitations.find(({ ownerId }) => ownerId === vehicle.ownerId)
    );
  });
  if (!invitation) return null;
  return (
    <Banner
      icon="mail"
      title={t.leftOut[what]}
      detail={t.shared(invitation.ownerName || t.someone, invitation.vehicleCount)}
    >
      <AcceptButton kind="secondary" invitation={invitation} />
    </Banner>
  );
}
