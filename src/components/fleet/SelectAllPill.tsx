import type { ReactElement } from 'react';
import type { Vehicle } from '../../domain/records/vehicle';
import type { Selection } from '../../hooks/useSelection';
import { useWording } from '../../hooks/useWording';
import { Pill } from '../ui/Pill';

/** Adds what the filters leave in the list, so that one search or group after another can be selected. */
export function SelectAllPill({
  selection: { ids, set },
  listed,
}: {
  selection: Selection;
  listed: readonly Vehicle[];
}): ReactElement {
  const t = useWording();
  const missing = listed.map(({ id }) => id).filter((id) => !ids?.has(id));
  return missing.length === 0 ? (
    <Pill icon="select" label={t.fleet.selectNone} onPress={() => set([])} />
  ) : (
    <Pill
      icon="select"
      label={t.fleet.selectAll(listed.length)}
      onPress={() => set([...(ids ?? []), ...missing])}
    />
  );
}
