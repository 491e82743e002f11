import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { modelNameOf } from '../../domain/records/vehicle';
import { verdictOf } from '../../domain/verdict/verdict';
import { needsReplacing } from '../../domain/verdict/vitals';
import { useRight, useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { VERDICT_TONES } from '../../lib/tones';
import { useClockStore } from '../../store/clockStore';
import { IconButton } from '../ui/Button';
import { Screen, type ScreenProps } from '../ui/Screen';

type VehicleFrameProps = { vehicleId: string } & Pick<ScreenProps, 'footer' | 'children'>;

/** The header and haze that a vehicle's four tabs share. */
export function VehicleFrame({ vehicleId, ...screen }: VehicleFrameProps): ReactElement {
  const t = useWording();
  const navigation = useNavigation();
  const now = useClockStore((clock) => clock.now);
  const mayEdit = useRight('editVehicle', vehicleId);
  const head = useVehicle(vehicleId, (vehicle) => {
    const kind = modelNameOf(vehicle) || t.vehicleType[vehicle.type];
    return {
      title: vehicle.name,
      subtitle: detailLine([
        kind,
        vehicle.year,
        vehicle.plate,
        needsReplacing(vehicle) && t.battery.replaceSoon,
      ]),
      haze: VERDICT_TONES[verdictOf(vehicle, now)],
    };
  });
  const edit = (): void => navigation.navigate('EditVehicle', { vehicleId });
  return (
    <Screen
      {...head}
      {...screen}
      inTabs
      onBack={navigation.goBack}
      actions={mayEdit && <IconButton icon="edit" label={t.vehicleForm.edit} onPress={edit} />}
    />
  );
}
