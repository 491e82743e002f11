import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useAccountStore } from '../../store/clientStore';

/** Shows its children while the vehicle exists, and goes home once it is deleted or unshared. */
export function VehicleGuard({
  vehicleId,
  children,
}: {
  vehicleId: string;
  children: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const exists = useAccountStore(({ vehicles }) => vehicles.has(vehicleId));
  useEffect(() => {
    if (!exists && focused) navigation.dispatch(StackActions.popToTop());
  }, [exists, focused, navigation]);
  return exists ? children : null;
}
