import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { InvitationCards } from '../../components/sharing/InvitationCards';
import { InviteSheet } from '../../components/sharing/InviteSheet';
import { BlockedOwnersCard, SharedFleetsCard } from '../../components/sharing/OtherOwners';
import { TeammateCard } from '../../components/sharing/TeammateCard';
import { TeammateVehicles } from '../../components/sharing/TeammateVehicles';
import { SyncedList } from '../../components/sync/SyncedList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { may } from '../../domain/access/rights';
import {
  fleetsSharedWith,
  teammateKeyOf,
  teammatesOn,
  type Teammate,
} from '../../domain/sharing/people';
import { useSheet } from '../../hooks/useSheet';
import { useWording } from '../../hooks/useWording';
import type { RouteProps } from '../../navigation/routes';
import { useAccountStore } from '../../store/clientStore';

export function PeopleScreen({ navigation }: RouteProps<'People'>): ReactElement {
  const t = useWording();
  const vehicles = useAccountStore((state) => state.vehicles);
  const profile = useAccountStore((state) => state.profile);
  const { teammates, fleets, ownsAny } = useMemo(
    () => ({
      teammates: teammatesOn(vehicles.values(), profile),
      fleets: fleetsSharedWith(vehicles.values(), profile),
      ownsAny: [...vehicles.values()].some((vehicle) => may(profile, 'nameManagers', vehicle)),
    }),
    [vehicles, profile],
  );
  const [openKey, setOpenKey] = useState<string | null>(null);
  const [changing, setChanging] = useState<Teammate | null>(null);
  const [sheet, addManager] = useSheet();
  usePreventRemove(changing !== null, () => setChanging(null));

  if (changing) return <TeammateVehicles teammate={changing} onClose={() => setChanging(null)} />;
  return (
    <Screen
      title={t.people.title}
      onBack={navigation.goBack}
      footer={ownsAny && <Button icon="invite" label={t.people.addManager} onPress={addManager} />}
    >
      <SyncedList
        header={
          <>
            <InvitationCards />
            <SharedFleetsCard fleets={fleets} />
          </>
        }
        data={teammates}
        rowHeight={72}
        keyExtractor={teammateKeyOf}
        renderItem={({ item }) => {
          const open = openKey === teammateKeyOf(item);
          return (
            <TeammateCard
              teammate={item}
              open={open}
              onToggle={() => setOpenKey(open ? null : teammateKeyOf(item))}
              onChangeVehicles={() => setChanging(item)}
            />
          );
        }}
        ListEmptyComponent={
          fleets.length === 0 ? (
            <EmptyState icon="people" title={t.people.none} hint={t.people.noneHint} />
          ) : null
        }
        ListFooterComponent={<BlockedOwnersCard />}
      />
      <InviteSheet {...sheet} role="manager" vehicleIds={[]} />
    </Screen>
  );
}
