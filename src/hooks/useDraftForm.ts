import { useEffect, useState } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type ResolverResult,
} from 'react-hook-form';
import type { z } from 'zod';
import { changedFields } from '../domain/common/fieldEdits';
import { formDrafts } from '../store/formDrafts';
import { useAction, type Action } from './useAction';

interface DraftFormOptions<Typed extends FieldValues, Parsed> {
  /** Names the draft that is kept when the form is left unsaved. Such a form shows a `DraftBanner`. */
  draft?: string;
  /** Given as a function, it is not built until the form is sent. */
  schema: z.ZodType<Parsed, Typed> | (() => z.ZodType<Parsed, Typed>);
  initial: Typed;
  /** `edited` holds only what the user changed, so that saving overwrites nobody else's edit. */
  save: (values: Parsed, edited: Partial<Parsed>) => Promise<unknown>;
}

export interface DraftForm<Typed extends FieldValues> {
  control: Control<Typed, unknown, unknown>;
  submit: Action<[]>;
  /** It opened with what was typed earlier and never saved. */
  restored: boolean;
  discard: () => void;
}

/** Not @hookform/resolvers, for which Metro bundles the form library a second time. */
function checkFields<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  typed: Typed,
): ResolverResult<Typed, Parsed> {
  const { data, error } = schema.safeParse(typed);
  if (!error) return { values: data, errors: {} };
  const errors = error.issues.map(({ path, code }) => [path[0], { type: code }]);
  return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Typed> };
}

export function useDraftForm<Typed extends FieldValues, Parsed extends FieldValues>({
  draft,
  schema,
  initial,
  save,
}: DraftFormOptions<Typed, Parsed>): DraftForm<Typed> {
  const [opening] = useState(initial);
  const [kept] = useState(() => (draft && formDrafts.get(draft)) || {});
  const [restored, setRestored] = useState(Object.keys(kept).length > 0);
  const { control, handleSubmit, getValues, subscribe, reset } = useForm<Typed, unknown, Parsed>({
    resolver: (typed) => checkFields(typeof schema === 'function' ? schema() : schema, typed),
    defaultValues: { ...opening, ...kept } as DefaultValues<Typed>,
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => draft && formDrafts.set(draft, changedFields(opening, values)),
      }),
    [subscribe, draft, opening],
  );

  const submit = useAction(() =>
    handleSubmit(async (values) => {
      const typed = changedFields(opening, getValues());
      const edited = Object.entries(values).filter(([name]) => name in typed);
      await save(values, Object.fromEntries(edited) as Partial<Parsed>);
      if (draft) formDrafts.delete(draft);
    })(),
  );

  function discard(): void {
    reset(opening);
    if (draft) formDrafts.delete(draft);
    setRestored(false);
  }
  return { control: control as DraftForm<Typed>['control'], submit, restored, discard };
}
