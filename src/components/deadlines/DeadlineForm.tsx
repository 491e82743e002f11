import type { ReactElement, ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import {
  REPEAT_STARTS,
  REPEAT_UNITS,
  USUAL_LEAD_DAYS,
  type DeadlineFields,
} from '../../domain/records/deadline';
import { useDraftForm, type DraftForm } from '../../hooks/useDraftForm';
import { useWording } from '../../hooks/useWording';
import { DraftBanner } from '../form/DraftBanner';
import { ChoiceField, DateField, TextField } from '../form/Fields';
import { ActionSheetBody } from '../ui/ActionSheetBody';
import { Inline } from '../ui/Layout';
import { Pill } from '../ui/Pill';
import {
  fieldsOfTyped,
  REPEAT_CHOICES,
  typedDeadlineOf,
  typedDeadlineSchema,
  type TypedDeadline,
} from './typedDeadline';

interface DeadlineFormProps {
  draft: string;
  fields: DeadlineFields;
  save: (values: DeadlineFields, edited: Partial<DeadlineFields>) => Promise<unknown>;
  onCancel: () => void;
  notice?: ReactNode;
  dateHint?: string;
  children?: ReactNode;
}

export function DeadlineForm({
  draft,
  fields,
  save,
  onCancel,
  notice,
  dateHint,
  children,
}: DeadlineFormProps): ReactElement {
  const { common, example, field, rule } = useWording();
  const form = useDraftForm({
    draft,
    schema: typedDeadlineSchema,
    initial: typedDeadlineOf(fields),
    save: (values, edited) => save(...fieldsOfTyped(values, edited)),
  });
  return (
    <ActionSheetBody action={form.submit} label={common.save} onCancel={onCancel}>
      {notice}
      <DraftBanner form={form} />
      <TextField
        form={form}
        name="title"
        label={field.deadlineTitle}
        rule={rule.title}
        placeholder={example.deadlineTitle}
      />
      {fields.title === '' && <UsualTitles form={form} />}
      <DateField
        form={form}
        name="dueDate"
        label={field.dueDate}
        rule={rule.dueDate}
        hint={dateHint}
      />
      <TextField
        form={form}
        name="notifyDaysBefore"
        label={field.notifyDaysBefore}
        rule={rule.notifyDaysBefore}
        placeholder={example.leadDays(USUAL_LEAD_DAYS)}
        inputMode="numeric"
      />
      <RepeatFields form={form} />
      <TextField
        form={form}
        name="notes"
        label={field.notes}
        rule={rule.notes}
        placeholder={example.deadlineNotes}
        optional
        multiline
      />
      {children}
    </ActionSheetBody>
  );
}

function UsualTitles({ form }: { form: DraftForm<TypedDeadline> }): ReactElement {
  const { inspection, insurance, service } = useWording().field;
  const { value, onChange } = useController({ control: form.control, name: 'title' }).field;
  return (
    <Inline wrap>
      {[inspection, insurance, service].map((title) => (
        <Pill key={title} label={title} chosen={title === value} onPress={() => onChange(title)} />
      ))}
    </Inline>
  );
}

function RepeatFields({ form }: { form: DraftForm<TypedDeadline> }): ReactElement {
  const { deadlines: t, example, field, rule } = useWording();
  const isCustom = useWatch({ control: form.control, name: 'repeat' }) === 'custom';
  return (
    <>
      <ChoiceField
        form={form}
        name="repeat"
        label={field.repeat}
        options={REPEAT_CHOICES}
        textOf={(option) => (option === 'custom' ? t.custom : t.repeat[option])}
      />
      {isCustom && (
        <>
          <TextField
            form={form}
            name="every"
            label={field.repeatEvery}
            rule={rule.repeatEvery}
            placeholder={example.repeatEvery}
            inputMode="numeric"
          />
          <ChoiceField
            form={form}
            name="unit"
            label={field.repeatUnit}
            options={REPEAT_UNITS}
            textOf={(option) => t.unit[option]}
          />
          <ChoiceField
            form={form}
            name="from"
            label={field.repeatFrom}
            options={REPEAT_STARTS}
            textOf={(option) => t.countedFrom[option]}
          />
        </>
      )}
    </>
  );
}
