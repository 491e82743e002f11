import type { ReactElement } from 'react';
import type { Teammate } from '../../domain/sharing/people';
import { useAction } from '../../hooks/useAction';
import { useSheet } from '../../hooks/useSheet';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { grantAccess, withdrawAccess } from '../../store/sharingActions';
import { showToast } from '../../store/toastStore';
import { FailureBanner } from '../ui/Banner';
import { ConfirmRow } from '../ui/ConfirmSheet';
import { FoldingCard, type FoldProps } from '../ui/FoldingCard';
import { ActionRow } from '../ui/Row';
import { Text } from '../ui/Text';
import { InviteSheet } from './InviteSheet';

interface TeammateCardProps extends FoldProps {
  teammate: Teammate;
  onChangeVehicles: () => void;
}

export function TeammateCard({
  teammate,
  onChangeVehicles,
  ...fold
}: TeammateCardProps): ReactElement {
  const t = useWording();
  const { email, displayName, role, vehicleIds, pendingIds, changeable } = teammate;
  const [handing, handOver] = useSheet();
  const resend = useAction(async () => {
    const mailed = await grantAccess(email, { role, vehicleIds: pendingIds });
    showToast(mailed ? t.sharing.invited(email) : t.sharing.alreadyMember(email));
  });
  const who = displayName || email;
  const pending =
    pendingIds.length < vehicleIds.length
      ? t.people.somePending(pendingIds.length)
      : t.people.pending;
  const summary = detailLine([
    t.sharing.role[role],
    role === 'manager' ? t.people.allVehicles : t.common.vehicles(vehicleIds.length),
    pendingIds.length > 0 && pending,
  ]);

  return (
    <FoldingCard
      {...fold}
      icon={pendingIds.length > 0 ? 'mail' : role === 'manager' ? 'key' : 'person'}
      title={who}
      summary={summary}
    >
      {displayName !== '' && <Text tone="second">{email}</Text>}
      <FailureBanner failure={resend.failure} />
      {changeable ? (
        <>
          {pendingIds.length > 0 && (
            <ActionRow icon="send" label={t.people.resend} onPress={resend.run} />
          )}
          {role === 'viewer' && (
            <ActionRow icon="select" label={t.people.changeVehicles} onPress={onChangeVehicles} />
          )}
          <ActionRow icon="invite" label={t.people.handOver} onPress={handOver} />
          <ConfirmRow
            danger
            icon="uninvite"
            label={t.people.removeFromAll}
            title={t.sharing.removeFrom(who, vehicleIds.length)}
            effect={t.people.removeEffect}
            onConfirm={() =>
              withdrawAccess(email, teammate).then(() => showToast(t.sharing.removed(who)))
            }
          />
          <InviteSheet {...handing} role={role} vehicleIds={vehicleIds} inPlaceOf={email} />
        </>
      ) : (
        <Text tone="second">{t.people.ownerChanges}</Text>
      )}
    </FoldingCard>
  );
}
