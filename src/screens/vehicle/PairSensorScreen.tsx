import { useState, type ReactElement } from 'react';
import { PairControls } from '../../components/sensor/PairControls';
import { SensorChoices } from '../../components/sensor/SensorChoices';
import { FailureBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card, CardHead } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import type { NearbySensor } from '../../domain/records/sensor';
import { useSensorScan } from '../../hooks/useSensorScan';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import type { RouteProps } from '../../navigation/routes';

export function PairSensorScreen({ route, navigation }: RouteProps<'PairSensor'>): ReactElement {
  const { vehicleId } = route.params;
  const t = useWording();
  const name = useVehicle(vehicleId, (vehicle) => vehicle.name);
  const { sensors, scanning, failure, scanAgain } = useSensorScan();
  const [tapped, setTapped] = useState<NearbySensor>();
  const retry = <Button label={t.common.retry} onPress={scanAgain} />;

  function scanState(): ReactElement {
    if (scanning) return <EmptyState title={t.sensor.scanning} />;
    if (failure) return retry;
    if (sensors.length > 0) {
      return <Button kind="quiet" label={t.sensor.scanAgain} onPress={scanAgain} />;
    }
    return (
      <EmptyState icon="bluetoothOff" title={t.sensor.noneFound} hint={t.sensor.noneFoundHint}>
        {retry}
      </EmptyState>
    );
  }

  const chosen = sensors.find(({ serial }) => serial === tapped?.serial || sensors.length === 1);
  return (
    <Screen
      title={t.sensor.pair}
      subtitle={name}
      onBack={navigation.goBack}
      footer={
        chosen && (
          <PairControls
            key={chosen.serial}
            vehicleId={vehicleId}
            sensor={chosen}
            onUse={() => setTapped(chosen)}
            onPaired={() => navigation.isFocused() && navigation.goBack()}
          />
        )
      }
    >
      <ScreenBody>
        <FailureBanner failure={failure} />
        {sensors.length > 0 && (
          <Card>
            <CardHead icon="radar" title={t.sensor.nearby} detail={t.sensor.scanHint} />
            <SensorChoices sensors={sensors} chosenSerial={chosen?.serial} onChoose={setTapped} />
          </Card>
        )}
        {scanState()}
      </ScreenBody>
    </Screen>
  );
}
