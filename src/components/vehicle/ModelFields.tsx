import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import type { DraftForm } from '../../hooks/useDraftForm';
import { useWording } from '../../hooks/useWording';
import { ChoiceField, TextField } from '../form/Fields';
import { Columns } from '../ui/Layout';

// What the vehicle form and the compatibility check both ask.

export function MakeAndModelFields<Typed extends { make: string; model: string }>({
  form,
}: {
  form: DraftForm<Typed>;
}): ReactElement {
  const t = useWording();
  return (
    <Columns>
      {(['make', 'model'] as const).map((name) => (
        <TextField
          key={name}
          form={form}
          name={name as Path<Typed>}
          label={t.field[name]}
          rule={t.rule[name]}
          placeholder={t.example[name]}
          autoCapitalize="words"
          autoCorrect={false}
        />
      ))}
    </Columns>
  );
}

export function YearField<Typed extends { year: string }>({
  form,
}: {
  form: DraftForm<Typed>;
}): ReactElement {
  const t = useWording();
  return (
    <TextField
      form={form}
      name={'year' as Path<Typed>}
      label={t.field.year}
      rule={t.rule.year}
      placeholder={t.example.year}
      inputMode="numeric"
    />
  );
}

export function StartStopField<Typed extends { startStop: boolean }>({
  form,
}: {
  form: DraftForm<Typed>;
}): ReactElement {
  const t = useWording();
  return (
    <ChoiceField
      form={form}
      name={'startStop' as Path<Typed>}
      label={t.field.startStop}
      rule={t.rowFault.startStop}
      hint={t.vehicleForm.startStopHint}
      options={[false, true]}
      textOf={(fitted) => (fitted ? t.common.yes : t.common.no)}
    />
  );
}
