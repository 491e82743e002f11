import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRight, useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { markBatteryReplaced } from '../../store/batteryActions';
import { account } from '../../store/clientStore';
import { Card, CardHead } from '../ui/Card';
import { ConfirmRow } from '../ui/ConfirmSheet';
import { Stack } from '../ui/Layout';
import { ActionRow } from '../ui/Row';

/** The vehicle's sensor, and what can be done with the vehicle besides reading it. */
export function VehicleActionsCard({ vehicleId }: { vehicleId: string }): ReactElement {
  const t = useWording();
  const navigation = useNavigation();
  const mayEdit = useRight('editVehicle', vehicleId);
  const mayPair = useRight('pairSensor', vehicleId);
  const { serial, detail, paired, wasRead } = useVehicle(
    vehicleId,
    ({ sensor, expectedSerial, battery }) => ({
      serial: sensor?.id ?? expectedSerial,
      detail: sensor
        ? detailLine([
            t.sensor.title,
            t.sensor.kind[sensor.kind],
            sensor.firmware && t.sensor.firmware(sensor.firmware),
          ])
        : t.sensor.expected,
      paired: sensor !== null,
      wasRead: battery.latest !== null,
    }),
  );
  const open = (screen: 'Sharing' | 'Compatibility' | 'PairSensor') => () =>
    navigation.navigate(screen, { vehicleId });

  return (
    <Card>
      {serial !== null && <CardHead icon="bluetooth" title={serial} detail={detail} />}
      <Stack gap="tight">
        <ActionRow icon="people" label={t.sharing.title} onPress={open('Sharing')} />
        <ActionRow icon="fits" label={t.compatibility.title} onPress={open('Compatibility')} />
        {mayEdit && wasRead && (
          <ConfirmRow
            icon="replace"
            label={t.battery.replaced}
            title={t.battery.replacedQuestion}
            effect={t.battery.replacedEffect}
            onConfirm={() => markBatteryReplaced(vehicleId)}
          />
        )}
        {mayPair && paired && (
          <ConfirmRow
            icon="unlink"
            label={t.sensor.unpair}
            effect={t.sensor.unpairEffect}
            onConfirm={() => account().sensors.unpair(vehicleId)}
          />
        )}
        {mayPair && !paired && serial !== null && (
          <ActionRow icon="bluetooth" label={t.sensor.pair} onPress={open('PairSensor')} />
        )}
      </Stack>
    </Card>
  );
}
