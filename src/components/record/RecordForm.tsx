import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { plusDays } from '../../domain/common/calendarDate';
import { batteryDetailsSchema } from '../../domain/records/batteryCare';
import { storedFieldsSchema } from '../../domain/records/vehicleFields';
import { needsNewChip } from '../../domain/verdict/vitals';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { editBattery, markBatteryReplaced, type BatteryFields } from '../../store/batteryActions';
import { account } from '../../store/clientStore';
import { useClockStore } from '../../store/clockStore';
import { showToast } from '../../store/toastStore';
import { DraftBanner } from '../form/DraftBanner';
import { DateField, TextField } from '../form/Fields';
import { typedNumber } from '../form/typedNumber';
import { ActionSheetBody } from '../ui/ActionSheetBody';
import { Text } from '../ui/Text';

const USUAL_WARRANTY_DAYS = 730;

function typedRecordSchema(
  today: string,
): z.ZodType<BatteryFields, Record<keyof BatteryFields, string>> {
  const { fittedOn, model, warrantyUntil } = batteryDetailsSchema.shape;
  const orNull = z.string().transform((date) => date || null);
  return z
    .object({
      fittedOn: orNull.pipe(fittedOn.refine((date) => date === null || date <= today)),
      model,
      capacityAh: typedNumber(storedFieldsSchema.shape.capacityAh),
      warrantyUntil: orNull.pipe(warrantyUntil),
    })
    .refine((record) => !record.warrantyUntil || record.warrantyUntil > (record.fittedOn ?? ''), {
      path: ['warrantyUntil'],
    });
}

interface RecordFormProps {
  vehicleId: string;
  /** It describes a new battery, and saving records the replacement. */
  replacing?: boolean;
  onClose: () => void;
}

export function RecordForm({ vehicleId, replacing, onClose }: RecordFormProps): ReactElement {
  const t = useWording();
  const navigation = useNavigation();
  const today = useClockStore((clock) => clock.today);
  const capacityAh = useVehicle(vehicleId, (vehicle) => vehicle.capacityAh);
  const record = useVehicle(vehicleId, ({ battery }) => (replacing ? undefined : battery.record));

  async function replace(fields: Partial<BatteryFields>): Promise<void> {
    const isNew = await markBatteryReplaced(vehicleId, fields);
    showToast(isNew ? t.record.recorded : t.record.recordedAlready);
    if (needsNewChip(account().replica.vehicle(vehicleId))) {
      navigation.navigate('PairSensor', { vehicleId });
    }
  }

  const form = useDraftForm({
    draft: `${replacing ? 'newBattery' : 'battery'}/${vehicleId}`,
    schema: typedRecordSchema(today),
    initial: {
      fittedOn: replacing ? today : (record?.fittedOn ?? ''),
      model: record?.model ?? '',
      capacityAh: String(capacityAh ?? ''),
      warrantyUntil: record?.warrantyUntil ?? '',
    },
    save: ({ fittedOn }, edited) =>
      (replacing ? replace({ ...edited, fittedOn }) : editBattery(vehicleId, edited)).then(onClose),
  });
  const fittedOn = useWatch({ control: form.control, name: 'fittedOn' });

  return (
    <ActionSheetBody
      action={form.submit}
      label={replacing ? t.battery.replaced : t.common.save}
      onCancel={onClose}
    >
      <DraftBanner form={form} />
      {replacing && <Text tone="second">{t.battery.replacedEffect}</Text>}
      <DateField
        form={form}
        name="fittedOn"
        optional
        label={t.field.fittedOn}
        rule={t.rule.fittedOn}
      />
      <TextField
        form={form}
        name="model"
        optional
        label={t.field.batteryModel}
        rule={t.rule.batteryModel}
        placeholder={t.record.modelExample}
      />
      <TextField
        form={form}
        name="capacityAh"
        optional
        label={t.field.capacityAh}
        rule={t.rule.capacityAh}
        placeholder={t.example.capacityAh}
        inputMode="numeric"
      />
      <DateField
        form={form}
        name="warrantyUntil"
        optional
        suggested={plusDays(fittedOn || today, USUAL_WARRANTY_DAYS)}
        label={t.field.warrantyUntil}
        rule={t.rule.warrantyUntil}
        hint={t.record.warrantyHint}
      />
    </ActionSheetBody>
  );
}
