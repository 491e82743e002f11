import type { ReactElement } from 'react';
import type { z } from 'zod';
import {
  VEHICLE_TYPES,
  vehicleFieldsSchema,
  type VehicleFields,
} from '../../domain/records/vehicleFields';
import { useDraftForm, type DraftForm } from '../../hooks/useDraftForm';
import { useWording } from '../../hooks/useWording';
import { currentYear } from '../../store/clockStore';
import { GroupField } from '../fleet/GroupField';
import { DraftBanner } from '../form/DraftBanner';
import { ChoiceField, TextField } from '../form/Fields';
import { typedNumber } from '../form/typedNumber';
import { Columns } from '../ui/Layout';
import { Heading } from '../ui/Text';
import { MakeAndModelFields, StartStopField, YearField } from './ModelFields';

type TypedVehicle = Omit<VehicleFields, 'year' | 'capacityAh'> & {
  year: string;
  capacityAh: string;
};

function typedVehicleSchema(): z.ZodType<VehicleFields, TypedVehicle> {
  const fields = vehicleFieldsSchema(currentYear());
  return fields.extend({
    year: typedNumber(fields.shape.year),
    capacityAh: typedNumber(fields.shape.capacityAh),
  });
}

export function useVehicleForm(
  draft: string,
  fields: VehicleFields,
  save: (values: VehicleFields, edited: Partial<VehicleFields>) => Promise<unknown>,
): DraftForm<TypedVehicle> {
  const initial = {
    ...fields,
    year: String(fields.year ?? ''),
    capacityAh: String(fields.capacityAh ?? ''),
  };
  return useDraftForm({ draft, schema: typedVehicleSchema(), initial, save });
}

export function VehicleForm({ form }: { form: DraftForm<TypedVehicle> }): ReactElement {
  const t = useWording();
  const about = <Name extends 'name' | 'plate' | 'capacityAh'>(name: Name) =>
    ({
      form,
      name,
      label: t.field[name],
      rule: t.rule[name],
      placeholder: t.example[name],
    }) as const;
  return (
    <>
      <DraftBanner form={form} />
      <TextField {...about('name')} autoCapitalize="sentences" />
      <ChoiceField
        form={form}
        name="type"
        label={t.field.type}
        options={VEHICLE_TYPES}
        textOf={(type) => t.vehicleType[type]}
      />
      <StartStopField form={form} />
      <Heading>{t.vehicleForm.details}</Heading>
      <MakeAndModelFields form={form} />
      <Columns>
        <YearField form={form} />
        <TextField {...about('capacityAh')} inputMode="numeric" />
      </Columns>
      <TextField {...about('plate')} autoCapitalize="characters" autoCorrect={false} />
      <GroupField form={form} />
    </>
  );
}
