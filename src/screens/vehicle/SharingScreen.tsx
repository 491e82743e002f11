import type { ReactElement } from 'react';
import { InviteSheet } from '../../components/sharing/InviteSheet';
import { LeftOutBanner } from '../../components/sharing/LeftOutBanner';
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
import { dismissMember, leaveFleet } from '../../store/sharingActions';

export function SharingScreen({ route, navigation }: RouteProps<'Sharing'>): ReactElement {
  const { vehicleId } = route.params;
  const t = useWording();
  const ownId = useAccountStore(({ profile }) => profile.id);
  const mayLeave = useRight('leaveVehicle', vehicleId);
  const mayShare = useRight('share', vehicleId);
  const { name, members } = useVehicle(vehicleId, (vehicle) => ({
    name: vehicle.name,
    members: vehicle.members,
  }));
  const pending = useVehicle(vehicleId, pendingInvitesOf);
  const [sheet, invite] = useSheet();
  const manages = members.some((member) => member.userId === ownId && member.manages);

  return (
    <Screen
      title={t.sharing.title}
      subtitle={name}
      onBack={navigation.goBack}
      footer={mayShare && <Button icon="invite" label={t.sharing.inviteTitle} onPress={invite} />}
    >
      <ScreenBody>
        <SyncBanners />
        <LeftOutBanner what="members" vehicleId={vehicleId} />
        <Card>
          <CardHead icon="people" title={t.sharing.members} detail={t.sharing.viewerRights} />
          {members.map((member) => (
            <MemberRow key={member.userId} vehicleId={vehicleId} member={member} />
          ))}
        </Card>
        {mayShare && pending.length > 0 && (
          <Card>
            <CardHead icon="clock" title={t.sharing.pending} />
            {pending.map((one) => (
              <PendingInviteRow key={one.email} vehicleId={vehicleId} invite={one} />
            ))}
          </Card>
        )}
        {mayLeave && (
          <ConfirmRow
            danger
            icon="leave"
            label={t.sharing.leave}
            effect={t.sharing.leaveEffect}
            onConfirm={() => dismissMember(vehicleId, ownId).then(() => navigation.popToTop())}
          />
        )}
        {manages && (
          <ConfirmRow
            danger
            icon="leave"
            label={t.people.leaveFleet}
            title={`${t.people.leaveFleetOf(members[0]!.displayName || t.sharing.unnamed)}?`}
            effect={t.people.leaveFleetEffect}
            onConfirm={() => leaveFleet(members[0]!.userId).then(() => navigation.popToTop())}
          />
        )}
      </ScreenBody>
      <InviteSheet vehicleIds={[vehicleId]} {...sheet} />
    </Screen>
  );
}
