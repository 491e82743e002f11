import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { BulkActions } from '../../components/fleet/BulkActions';
import { FleetFilters } from '../../components/fleet/FleetFilters';
import { FleetMenu } from '../../components/fleet/FleetMenu';
import { GaugeCard } from '../../components/fleet/GaugeCard';
import { NoVehicles } from '../../components/fleet/NoVehicles';
import { ReadShortcut } from '../../components/fleet/ReadShortcut';
import { SelectAllPill } from '../../components/fleet/SelectAllPill';
import { VEHICLE_CARD_HEIGHT, VehicleCard } from '../../components/fleet/VehicleCard';
import { NoMatch } from '../../components/fleet/VehicleSearch';
import { InvitationCards } from '../../components/sharing/InvitationCards';
import { SyncButton } from '../../components/sync/SyncButton';
import { SyncedList } from '../../components/sync/SyncedList';
import { Button, IconButton } from '../../components/ui/Button';
import { Screen, type ScreenProps } from '../../components/ui/Screen';
import { NO_FILTER } from '../../domain/fleet/fleetFilter';
import type { Vehicle } from '../../domain/records/vehicle';
import { useFingerHold } from '../../hooks/useFingerHold';
import { useFleetList } from '../../hooks/useFleetList';
import { useSelection } from '../../hooks/useSelection';
import { useWording } from '../../hooks/useWording';
import { VERDICT_TONES } from '../../lib/tones';

/** Up to this many vehicles each get a gauge. */
const MOST_GAUGES = 2;
/** The title, totals and search above a fleet's cards, and the button and tabs below. */
const FLEET_CONTROLS_HEIGHT = 330;

export function FleetScreen(): ReactElement {
  const t = useWording();
  const { navigate } = useNavigation();
  const { held, listProps } = useFingerHold();
  const list = useFleetList(held);
  const { counted, pending, listed, isFleet, worst } = list;
  const selection = useSelection();
  const selected = selection.ids;
  const open = useCallback((vehicleId: string) => navigate('Vehicle', { vehicleId }), [navigate]);

  const hasGauges = counted.length <= MOST_GAUGES;
  const cardOf = (vehicle: Vehicle): ReactElement =>
    hasGauges && counted.includes(vehicle) ? (
      <GaugeCard vehicle={vehicle} alone={counted.length === 1} onPress={open} />
    ) : (
      <VehicleCard
        vehicle={vehicle}
        roomy={!isFleet && !hasGauges}
        selected={selected?.has(vehicle.id)}
        onPress={selected ? selection.toggle : open}
      />
    );

  const frame: Partial<ScreenProps> = selected
    ? {
        title: t.fleet.selected(selected.size),
        actions: <Button kind="quiet" label={t.common.done} onPress={() => selection.set(null)} />,
        footer: (
          <BulkActions chosen={[...counted, ...pending].filter(({ id }) => selected.has(id))} />
        ),
      }
    : {
        title: t.fleet.title,
        actions: (
          <>
            <SyncButton />
            {counted.length > 0 && (
              <>
                <IconButton
                  icon="plus"
                  label={t.fleet.add}
                  onPress={() => navigate('AddVehicle')}
                />
                <FleetMenu isFleet={isFleet} onSelect={() => selection.set([])} />
              </>
            )}
          </>
        ),
        footer: hasGauges ? (
          counted.length === 1 && <ReadShortcut vehicleId={counted[0]!.id} />
        ) : (
          <Button icon="radar" label={t.yard.title} onPress={() => navigate('Yard')} />
        ),
      };

  return (
    <Screen {...frame} inTabs haze={worst && VERDICT_TONES[worst]}>
      <SyncedList
        {...listProps}
        header={
          <>
            <InvitationCards />
            {isFleet && (
              <FleetFilters list={list}>
                {selected && (
                  <SelectAllPill
                    selection={selection}
                    listed={listed.filter((vehicle) => !pending.includes(vehicle))}
                  />
                )}
              </FleetFilters>
            )}
          </>
        }
        data={listed}
        rowHeight={VEHICLE_CARD_HEIGHT}
        takenHeight={isFleet ? FLEET_CONTROLS_HEIGHT : 0}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => cardOf(item)}
        ListEmptyComponent={
          counted.length === 0 ? (
            <NoVehicles />
          ) : (
            <NoMatch onShowAll={() => list.changeFilter(NO_FILTER)} />
          )
        }
      />
    </Screen>
  );
}
