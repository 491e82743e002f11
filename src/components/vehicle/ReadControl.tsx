import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRight, useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { account, client, useLiveStore } from '../../store/clientStore';
import { Banner, FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Whether this person can read it now. An expected sensor pairs as it is read. */
export function useReadable(vehicleId: string): boolean {
  const mayPair = useRight('pairSensor', vehicleId);
  return useVehicle(
    vehicleId,
    ({ sensor, expectedSerial }) => sensor !== null || (mayPair && expectedSerial !== null),
  );
}

/** The screen's main action, and whatever stands in its way. */
export function ReadControl({ vehicleId }: { vehicleId: string }): ReactElement | null {
  const t = useWording();
  const navigation = useNavigation();
  const mayPair = useRight('pairSensor', vehicleId);
  const readable = useReadable(vehicleId);
  const phase = useLiveStore((live) => live.phase);
  const failure = useLiveStore((live) => live.failure);

  if (!readable) {
    const pair = (): void => navigation.navigate('PairSensor', { vehicleId });
    return mayPair ? <Button icon="bluetooth" label={t.sensor.pair} onPress={pair} /> : null;
  }
  const connecting = phase === 'connecting';
  return (
    <>
      {phase === 'idle' ? (
        <Button
          icon="bluetooth"
          label={t.battery.readNow}
          onPress={() => account().live.start(vehicleId)}
        />
      ) : (
        <Button
          kind="secondary"
          busy={connecting}
          label={connecting ? t.battery.connecting : t.battery.stop}
          onPress={() => client().session.account?.live.stop()}
        />
      )}
      <FailureBanner failure={failure} />
      {phase === 'unreadable' && <Banner title={t.battery.unreadable} />}
    </>
  );
}
