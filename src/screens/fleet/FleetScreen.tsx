import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { BulkActions } from '../../components/fleet/BulkActions';
import { FleetFilters } from '../../components/fleet/FleetFilters';
import { FleetFooter } from '../../components/fleet/FleetFooter';
import { FleetMenu } from '../../components/fleet/FleetMenu';
import { NoVehicles } from '../../components/fleet/NoVehicles';
import { VehicleCard } from '../../components/fleet/VehicleCard';
import { SyncButton } from '../../components/sync/SyncButton';
import { SyncedList } from '../../components/sync/SyncedList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen, type ScreenProps } from '../../components/ui/Screen';
import {
  filterFleet,
  FLEET_CONTROLS_FROM,
  NO_FILTER,
  rankFleet,
} from '../../domain/fleet/fleetOrder';
import { verdictOf } from '../../domain/verdict/verdict';
import { useFingerHold } from '../../hooks/useFingerHold';
import { useFleetSnapshot } from '../../hooks/useFleetSnapshot';
import { useWording } from '../../hooks/useWording';
import { VERDICT_TONES } from '../../lib/tones';

export function FleetScreen(): ReactElement {
  const t = useWording();
  const navigation = useNavigation();
  const { held, listProps } = useFingerHold();
  const { vehicles, now } = useFleetSnapshot(held);
  const isFleet = vehicles.size >= FLEET_CONTROLS_FROM;

  const [filter, setFilter] = useState(NO_FILTER);
  const applied = useDeferredValue(isFleet ? filter : NO_FILTER);
  const ranked = useMemo(() => rankFleet(vehicles.values(), now), [vehicles, now]);
  const listed = useMemo(
    () => filterFleet(ranked, applied).map(({ vehicle }) => vehicle),
    [ranked, applied],
  );

  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
  const open = useCallback(
    (vehicleId: string) => navigation.navigate('Vehicle', { vehicleId }),
    [navigation],
  );
  const toggle = useCallback(
    (vehicleId: string) => setSelection((ids) => toggled(ids, vehicleId)),
    [],
  );

  const frame: Partial<ScreenProps> = selection
    ? {
        title: t.fleet.selected(selection.size),
        actions: <Button kind="quiet" label={t.common.done} onPress={() => setSelection(null)} />,
        footer: (
          <BulkActions
            chosen={[...selection].flatMap((id) => vehicles.get(id) ?? [])}
            listed={listed}
            onChoose={setSelection}
          />
        ),
      }
    : {
        title: t.fleet.title,
        actions: (
          <>
            <SyncButton />
            {vehicles.size > 0 && (
              <FleetMenu fleetSize={vehicles.size} onSelect={() => setSelection(new Set())} />
            )}
          </>
        ),
        footer: vehicles.size > 0 && <FleetFooter isFleet={isFleet} />,
      };

  return (
    <Screen {...frame} inTabs haze={ranked[0] && VERDICT_TONES[verdictOf(ranked[0].vehicle, now)]}>
      <SyncedList
        {...listProps}
        header={isFleet && <FleetFilters fleet={ranked} filter={filter} onChange={setFilter} />}
        data={listed}
        rowHeight={160}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <VehicleCard
            vehicle={item}
            selected={selection?.has(item.id)}
            onPress={selection ? toggle : open}
          />
        )}
        ListEmptyComponent={
          vehicles.size === 0 ? (
            <NoVehicles />
          ) : (
            <EmptyState icon="search" title={t.fleet.noMatch} hint={t.fleet.noMatchHint}>
              <Button
                kind="secondary"
                label={t.fleet.showAll}
                onPress={() => setFilter(NO_FILTER)}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}

function toggled(ids: ReadonlySet<string> | null, id: string): ReadonlySet<string> {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}
