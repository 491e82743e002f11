import type { ReactElement } from 'react';
import { InviteSheet } from '../../components/sharing/InviteSheet';
import { MemberRow, PendingInviteRow } from '../../components/sharing/PeopleRows';
import { SyncBanners } from '../../components/sync/SyncBanners';
import { Button } from '../../components/ui/Button';
import { Card, CardHead } from '../../components/ui/Card';
import { ConfirmRow } from '../../components/ui/ConfirmSheet';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { pendingInvitesOf } from '../../domain/records/vehicle';
import { useSheet } from '../../hooks/useSheet';
import { useRight, useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import type { RouteProps } from '../../navigation/routes';
import { useAccountStore } from '../../store/clientStore';
import { dismissMember } from '../../store/sharingActions';

export function SharingScreen({ route, navigation }: RouteProps<'Sharing'>): ReactElement {
  const { vehicleId } = route.params;
  const t = useWording();
  const ownId = useAccountStore(({ profile }) => profile.id);
  const mayLeave = useRight('leave', vehicleId);
  const mayShare = useRight('share', vehicleId);
  const { name, members } = useVehicle(vehicleId, (vehicle) => ({
    name: vehicle.name,
    members: vehicle.members,
  }));
  const pending = useVehicle(vehicleId, pendingInvitesOf);
  const [sheet, invite] = useSheet();

  return (
    <Screen
      title={t.sharing.title}
      subtitle={name}
      onBack={navigation.goBack}
      footer={mayShare && <Button icon="invite" label={t.sharing.inviteTitle} onPress={invite} />}
    >
      <ScreenBody>
        <SyncBanners />
        <Card>
          <CardHead icon="people" title={t.sharing.members} detail={t.sharing.viewerRights} />
          {members.map((member) => (
            <MemberRow key={member.userId} vehicleId={vehicleId} member={member} />
          ))}
        </Card>
        {mayShare && pending.length > 0 && (
          <Card>
            <CardHead icon="clock" title={t.sharing.pending} />
            {pending.map(({ email }) => (
              <PendingInviteRow key={email} vehicleId={vehicleId} email={email} />
            ))}
          </Card>
        )}
        {mayLeave && (
          <ConfirmRow
            danger
            icon="leave"
            label={t.sharing.leave}
            effect={t.sharing.leaveEffect}
            onConfirm={() => dismissMember(vehicleId, ownId)}
          />
        )}
      </ScreenBody>
      <InviteSheet vehicleIds={[vehicleId]} {...sheet} />
    </Screen>
  );
}
