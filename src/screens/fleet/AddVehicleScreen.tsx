import type { ReactElement } from 'react';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { useVehicleForm, VehicleForm } from '../../components/vehicle/VehicleForm';
import { BLANK_VEHICLE_FIELDS } from '../../domain/records/vehicleFields';
import { useWording } from '../../hooks/useWording';
import type { RouteProps } from '../../navigation/routes';
import { addVehicle } from '../../store/vehicleActions';

export function AddVehicleScreen({ navigation }: RouteProps<'AddVehicle'>): ReactElement {
  const t = useWording();
  const form = useVehicleForm(
    'vehicle/new',
    { ...BLANK_VEHICLE_FIELDS, name: '', type: 'car' },
    async (fields) => {
      navigation.replace('Vehicle', { vehicleId: await addVehicle(fields) });
    },
  );
  return (
    <Screen
      title={t.fleet.add}
      onBack={navigation.goBack}
      footer={<SubmitFooter label={t.common.save} action={form.submit} />}
    >
      <ScreenBody>
        <VehicleForm form={form} />
      </ScreenBody>
    </Screen>
  );
}
