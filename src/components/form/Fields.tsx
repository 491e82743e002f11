import { useState, type ReactElement } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { Keyboard, type TextInputProps } from 'react-native';
import type { DraftForm } from '../../hooks/useDraftForm';
import { usePalette } from '../../hooks/usePalette';
import { useWording } from '../../hooks/useWording';
import { device } from '../../store/clientStore';
import { useClockStore } from '../../store/clockStore';
import { IconButton } from '../ui/Button';
import { Input } from '../ui/Input';
import { Inline, Stack } from '../ui/Layout';
import { Row } from '../ui/Row';
import type { SegmentsProps } from '../ui/Segments';
import { Touchable } from '../ui/Touchable';
import { Labelled, LabelledSegments } from './Labelled';

interface FieldProps<Typed extends FieldValues> {
  form: DraftForm<Typed>;
  name: Path<Typed>;
  label: string;
  /** Shown beside the field when its value breaks the form's schema. */
  rule?: string;
  hint?: string;
}

export function TextField<Typed extends FieldValues>({
  form,
  name,
  label,
  rule,
  hint,
  optional,
  ...input
}: FieldProps<Typed> & TextInputProps & { optional?: boolean }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { invalid },
  } = useController({ control: form.control, name });
  return (
    <Labelled label={label} optional={optional} hint={hint} problem={invalid ? rule : undefined}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        invalid={invalid}
        {...input}
      />
    </Labelled>
  );
}

export function EmailField<Typed extends { email: string }>({
  form,
}: {
  form: DraftForm<Typed>;
}): ReactElement {
  const t = useWording();
  return (
    <TextField
      form={form}
      name={'email' as Path<Typed>}
      label={t.field.email}
      rule={t.rule.email}
      placeholder={t.example.email}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      onSubmitEditing={form.submit.run}
    />
  );
}

export function ChoiceField<Typed extends FieldValues, Value>({
  form,
  name,
  rule,
  ...segments
}: FieldProps<Typed> & Pick<SegmentsProps<Value>, 'options' | 'textOf'>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { invalid },
  } = useController({ control: form.control, name });
  return (
    <LabelledSegments<Value>
      {...segments}
      value={value}
      onChange={onChange}
      problem={invalid ? rule : undefined}
    />
  );
}

interface DateFieldProps<Typed extends FieldValues> extends FieldProps<Typed> {
  /** Its value may be empty. */
  optional?: boolean;
  /** What a tap on an empty field starts from. Today, unless given. */
  suggested?: string;
}

export function DateField<Typed extends FieldValues>({
  form,
  name,
  rule,
  suggested,
  ...labelled
}: DateFieldProps<Typed>): ReactElement {
  const { common, format, locale } = useWording();
  const { scheme, middling } = usePalette();
  const {
    field: { value, onChange },
    fieldState: { invalid },
  } = useController({ control: form.control, name });
  const [picking, setPicking] = useState(false);
  const { DatePicker } = device();
  const { label, optional } = labelled;
  const text = value ? format.date(value) : common.notSet;

  function toggle(): void {
    Keyboard.dismiss();
    // A picker reports only a change, so the date that it opens on has to count already.
    if (!value) onChange(suggested ?? useClockStore.getState().today);
    setPicking(!picking);
  }
  function clear(): void {
    setPicking(false);
    onChange('');
  }
  return (
    <Labelled {...labelled} problem={invalid ? rule : undefined}>
      <Inline gap="tight">
        <Stack fill>
          <Touchable aria-label={`${label}: ${text}`} aria-expanded={picking} onPress={toggle}>
            <Row icon="calendar" label={text} tone={value ? undefined : 'third'} />
          </Touchable>
        </Stack>
        {optional && value ? (
          <IconButton icon="close" label={common.clear(label)} onPress={clear} />
        ) : null}
      </Inline>
      {picking && (
        <DatePicker
          value={value}
          label={label}
          locale={locale}
          scheme={scheme}
          accentColor={middling}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Labelled>
  );
}
