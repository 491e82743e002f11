import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import { useAccountStore } from '../../store/clientStore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** An empty list says "No vehicles yet" only once the server has confirmed that. */
export function NoVehicles(): ReactElement {
  const t = useWording();
  const navigation = useNavigation();
  const hasSynced = useAccountStore((state) => state.hasSynced);
  const online = useAccountStore(({ link }) => link === 'online');

  if (!hasSynced && online) return <EmptyState title={t.common.loading} />;
  if (!hasSynced) {
    return <EmptyState icon="offline" title={t.fleet.notLoaded} hint={t.fleet.notLoadedHint} />;
  }
  return (
    <EmptyState icon="car" title={t.fleet.empty} hint={t.fleet.emptyHint}>
      <Button icon="plus" label={t.fleet.add} onPress={() => navigation.navigate('AddVehicle')} />
      <Button
        kind="quiet"
        label={t.fleetImport.title}
        onPress={() => navigation.navigate('Import')}
      />
      <Button
        kind="quiet"
        label={t.compatibility.title}
        onPress={() => navigation.navigate('Compatibility', {})}
      />
      <Button kind="quiet" label={t.people.title} onPress={() => navigation.navigate('People')} />
    </EmptyState>
  );
}
