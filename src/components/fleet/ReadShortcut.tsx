import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRight } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { account } from '../../store/clientStore';
import { Button } from '../ui/Button';
import { useReadable } from '../vehicle/ReadControl';

/** Opens the vehicle with its reading under way, or its pairing if it has no sensor yet. */
export function ReadShortcut({ vehicleId }: { vehicleId: string }): ReactElement | null {
  const t = useWording();
  const navigation = useNavigation();
  const mayPair = useRight('pairSensor', vehicleId);
  const readable = useReadable(vehicleId);
  if (!readable && !mayPair) return null;

  function begin(): void {
    navigation.navigate('Vehicle', { vehicleId });
    if (readable) void account().live.start(vehicleId);
    else navigation.navigate('PairSensor', { vehicleId });
  }
  return (
    <Button icon="bluetooth" label={readable ? t.battery.readNow : t.sensor.pair} onPress={begin} />
  );
}
