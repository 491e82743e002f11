import { useEffect, useState, type ReactElement } from 'react';
import { makeKeyOf } from '../../domain/catalog/matchCatalog';
import { suggestModels, suggestNames } from '../../domain/catalog/suggestNames';
import type { CatalogEntry } from '../../domain/records/catalogEntry';
import { useWording } from '../../hooks/useWording';
import { loadEntriesOfMake, loadListedMakes } from '../../store/catalogActions';
import { failureOf, useAccountStore } from '../../store/clientStore';
import { Inline } from '../ui/Layout';
import { Pill } from '../ui/Pill';

interface TypedName {
  value: string;
  onChange: (name: string) => void;
}

/** The catalog's makes until a listed one is typed, and then its models. Offline there are none. */
export function CatalogSuggestions({
  make,
  model,
}: Record<'make' | 'model', TypedName>): ReactElement | null {
  const { compatibility } = useWording();
  const online = useAccountStore(({ link }) => link === 'online');
  const [makes, setMakes] = useState<string[]>([]);
  const [entriesOf, setEntriesOf] = useState<Record<string, CatalogEntry[]>>({});
  const listedMake = makes.find((name) => makeKeyOf(name) === makeKeyOf(make.value));

  useEffect(() => {
    if (online) loadListedMakes().then(setMakes, failureOf);
  }, [online]);
  useEffect(() => {
    if (!online || !listedMake) return;
    loadEntriesOfMake(listedMake).then(
      (entries) => setEntriesOf((known) => ({ ...known, [listedMake]: entries })),
      failureOf,
    );
  }, [online, listedMake]);

  const [field, names] = listedMake
    ? [model, suggestModels(entriesOf[listedMake] ?? [], model.value)]
    : [make, make.value.trim() ? suggestNames(makes, make.value) : []];
  if (names.length === 0) return null;
  return (
    <Inline wrap role="group" aria-label={compatibility.suggestions}>
      {names.map((name) => (
        <Pill key={name} label={name} onPress={() => field.onChange(name)} />
      ))}
    </Inline>
  );
}
