import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { isAlternatorFault } from '../../domain/sensor/alternator';
import { useWording } from '../../hooks/useWording';
import { useAccountStore, useYardStore } from '../../store/clientStore';
import { EmptyState } from '../ui/EmptyState';
import { LevelBar } from '../ui/LevelBar';

export function YardProgress(): ReactElement {
  // A yard takes minutes, and a phone that locks itself would end the round.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const t = useWording();
  const { phase, heard, visited, readingId } = useYardStore((yard) => yard);
  const hint = useAccountStore(({ vehicles }) => {
    const { name, battery } = vehicles.get(readingId ?? '') ?? {};
    return isAlternatorFault(battery?.latest?.alternator) ? `${name}\n${t.yard.checking}` : name;
  });

  if (phase === 'scanning') {
    return <EmptyState title={t.sensor.scanning} hint={t.yard.heard(heard)} />;
  }
  return (
    <EmptyState title={t.yard.progress(visited, heard)} hint={hint}>
      <LevelBar percent={(100 * visited) / heard} tone="middling" />
    </EmptyState>
  );
}
