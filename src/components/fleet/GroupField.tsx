import { useState, type ReactElement } from 'react';
import { useController, type Path } from 'react-hook-form';
import { groupKeyOf, groupsOf } from '../../domain/fleet/groups';
import type { DraftForm } from '../../hooks/useDraftForm';
import { useWording } from '../../hooks/useWording';
import { useAccountStore } from '../../store/clientStore';
import { TextField } from '../form/Fields';
import { Inline, Stack } from '../ui/Layout';
import { Pill } from '../ui/Pill';

const MOST_OFFERED = 6;

/** Offers the groups in use, so that one depot does not end up under two names. */
export function GroupField<Typed extends { group: string }>({
  form,
}: {
  form: DraftForm<Typed>;
}): ReactElement {
  const t = useWording();
  const name = 'group' as Path<Typed>;
  const { value, onChange } = useController({ control: form.control, name }).field;
  const [groups] = useState(() => groupsOf(useAccountStore.getState().vehicles.values()));
  const offered = groups.filter(
    (group) => groups.includes(value) || groupKeyOf(group).includes(groupKeyOf(value)),
  );
  return (
    <Stack gap="tight">
      <TextField
        form={form}
        name={name}
        label={t.field.group}
        rule={t.rule.group}

        placeholder={t.example.group}
      />
      {offered.length > 0 && (
        <Inline wrap>
          {offered.slice(0, MOST_OFFERED).map((group) => (
            <Pill
              key={group}
              label={group}
              chosen={group === value}
              onPress={() => onChange(group)}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}
