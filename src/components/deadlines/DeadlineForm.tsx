import type { ReactElement, ReactNode } from 'react';
import { deadlineFieldsSchema, REPEATS, type DeadlineFields } from '../../domain/records/deadline';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWording } from '../../hooks/useWording';
import { DraftBanner } from '../form/DraftBanner';
import { ChoiceField, DateField, TextField } from '../form/Fields';
import { typedNumber } from '../form/typedNumber';
import { ActionSheetBody } from '../ui/ActionSheetBody';

const typedDeadlineSchema = deadlineFieldsSchema.extend({
  notifyDaysBefore: typedNumber(deadlineFieldsSchema.shape.notifyDaysBefore),
});

interface DeadlineFormProps {
  draft: string;
  fields: DeadlineFields;
  save: (values: DeadlineFields, edited: Partial<DeadlineFields>) => Promise<unknown>;
  onCancel: () => void;
  children?: ReactNode;
}

export function DeadlineForm({
  draft,
  fields,
  save,
  onCancel,
  children,
}: DeadlineFormProps): ReactElement {
  const t = useWording();
  const { title, dueDate, notifyDaysBefore, repeat, notes } = fields;
  const initial = { title, dueDate, notifyDaysBefore: String(notifyDaysBefore), repeat, notes };
  const form = useDraftForm({ draft, schema: typedDeadlineSchema, initial, save });
  return (
    <ActionSheetBody action={form.submit} label={t.common.save} onCancel={onCancel}>
      <DraftBanner form={form} />
      <TextField form={form} name="title" label={t.field.deadlineTitle} rule={t.rule.title} />
      <DateField form={form} name="dueDate" label={t.field.dueDate} rule={t.rule.dueDate} />
      <TextField
        form={form}
        name="notifyDaysBefore"
        label={t.field.notifyDaysBefore}
        rule={t.rule.notifyDaysBefore}
        inputMode="numeric"
      />
      <ChoiceField
        form={form}
        name="repeat"
        label={t.field.repeat}
        options={REPEATS}
        textOf={(option) => t.deadlines.repeat[option]}
      />
      <TextField
        form={form}
        name="notes"
        label={t.field.notes}
        rule={t.rule.notes}
        optional
        multiline
      />
      {children}
    </ActionSheetBody>
  );
}
