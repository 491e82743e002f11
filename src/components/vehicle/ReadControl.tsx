import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { needsNewChip } from '../../domain/verdict/vitals';
import { useRight, useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { account, useLiveStore } from '../../store/clientStore';
import { SaleBanner } from '../sharing/SaleBanner';
import { Banner, FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Whether this person can read it now. An expected sensor pairs as it is read. */
export function useReadable(vehicleId: string): boolean {
  const mayPair = useRight('pairSensor', vehicleId);
  return useVehicle(vehicleId, (vehicle) =>
    vehicle.sensor ? !needsNewChip(vehicle) : mayPair && vehicle.expectedSerial !== null,
  );
}

/** The screen's main action, under whatever stands in its way. */
export function ReadControl({ vehicleId }: { vehicleId: string }): ReactElement | null {
  const t = useWording();
  const navigation = useNavigation();
  const mayPair = useRight('pairSensor', vehicleId);
  const readable = useReadable(vehicleId);
  const pairLabel = useVehicle(vehicleId, needsNewChip) ? t.record.pairChip : t.sensor.pair;
  const phase = useLiveStore((live) => live.phase);

  if (!readable) {
    const pair = (): void => navigation.navigate('PairSensor', { vehicleId });
    return mayPair ? <Button icon="bluetooth" label={pairLabel} onPress={pair} /> : null;
  }

  const connecting = phase === 'connecting';
  return (
    <>
      <LiveProblems />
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
          onPress={() => account().live.stop()}
        />
      )}
    </>
  );
}

export function LiveProblems(): ReactElement {
  const t = useWording();
  const failure = useLiveStore((live) => live.failure);
  const unreadable = useLiveStore(({ phase }) => phase === 'unreadable');
  if (unreadable) return <Banner title={t.battery.unreadable} />;
  return (
    <>
      <FailureBanner failure={failure} />
      {failure === 'sensorTaken' && <SaleBanner />}
    </>
  );
}
