import type { ReactElement } from 'react';
import { ChoiceField } from '../../components/form/Fields';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { IconButton } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { useVehicleForm, VehicleForm } from '../../components/vehicle/VehicleForm';
import { storedFieldsSchema } from '../../domain/records/vehicleFields';
import { useSheet } from '../../hooks/useSheet';
import { useRight, useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import type { RouteProps } from '../../navigation/routes';
import { changeVehicle, deleteVehicle } from '../../store/vehicleActions';

export function EditVehicleScreen({ route, navigation }: RouteProps<'EditVehicle'>): ReactElement {
  const { vehicleId } = route.params;
  const t = useWording();
  const fields = useVehicle(vehicleId, (vehicle) => storedFieldsSchema.parse(vehicle));
  const form = useVehicleForm(`vehicle/${vehicleId}`, fields, (_, edited) =>
    changeVehicle(vehicleId, edited).then(() => navigation.goBack()),
  );
  const mayDelete = useRight('deleteVehicle', vehicleId);
  const [sheet, askToDelete] = useSheet();
  return (
    <Screen
      title={t.vehicleForm.edit}
      onBack={navigation.goBack}
      actions={
        mayDelete && (
          <IconButton
            kind="danger"
            icon="trash"
            label={t.vehicleForm.delete}
            onPress={askToDelete}
          />
        )
      }
      footer={<SubmitFooter label={t.common.save} action={form.submit} />}
    >
      <ScreenBody>
        <VehicleForm form={form} />
        <ChoiceField
          form={form}
          name="systemVolts"
          label={t.field.systemVolts}
          options={[null, 12, 24]}
          textOf={(volts) => (volts ? t.format.volts(volts * 1000, 0) : t.vehicleForm.detect)}
        />
      </ScreenBody>
      <ConfirmSheet
        {...sheet}
        danger
        title={t.vehicleForm.deleteQuestion(fields.name)}
        effect={t.vehicleForm.deleteWarning}
        confirmLabel={t.common.delete}
        onConfirm={() => deleteVehicle(vehicleId)}
      />
    </Screen>
  );
}
