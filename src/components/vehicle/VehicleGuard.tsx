import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useWording } from '../../hooks/useWording';
import { useAccountStore } from '../../store/clientStore';
import { SyncBanners } from '../sync/SyncBanners';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenBody } from '../ui/Screen';

/** Shows its children while the vehicle exists. If someone else takes it away, it says so. */
export function VehicleGuard({
  vehicleId,
  children,
}: {
  vehicleId: string;
  children: ReactNode;
}): ReactNode {
  const t = useWording();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const exists = useAccountStore(({ vehicles }) => vehicles.has(vehicleId));
  const [loss, setLoss] = useState<{ name: string; ownDoing: boolean }>();
  useEffect(
    () =>
      useAccountStore.subscribe(({ vehicles, unsent }, before) => {
        const lost = !vehicles.has(vehicleId) && before.vehicles.get(vehicleId);
        if (!lost) return;
        const ownDoing = unsent.some(
          ({ write }) => write.type === 'vehicle.delete' && write.vehicleId === vehicleId,
        );
        setLoss({ name: lost.name, ownDoing });
      }),
    [vehicleId],
  );
  useEffect(() => {
    if (loss?.ownDoing && focused) navigation.dispatch(StackActions.popToTop());
  }, [loss, focused, navigation]);

  if (exists) return children;
  if (loss?.ownDoing) return null;
  const goHome = (): void => navigation.dispatch(StackActions.popToTop());
  return (
    <Screen title={loss?.name ?? t.fleet.title} onBack={goHome} haze="third">
      <ScreenBody>
        <SyncBanners />
        <EmptyState icon="unlink" title={t.sharing.gone} hint={t.sharing.goneHint}>
          <Button label={t.sharing.toVehicles} onPress={goHome} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
