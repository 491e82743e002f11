import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { DeadlineChoice } from '../../components/deadlines/DeadlineCard';
import { DeadlineList, keyOfEntry } from '../../components/deadlines/DeadlineList';
import { ManyDeadlinesActions } from '../../components/deadlines/ManyDeadlinesActions';
import { NoMatch, VehicleSearchField } from '../../components/fleet/VehicleSearch';
import { LeftOutBanner } from '../../components/sharing/LeftOutBanner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { may, rightToChange } from '../../domain/access/rights';
import { looseText } from '../../domain/common/fields';
import type { VehicleDeadline } from '../../domain/fleet/acrossFleet';
import { sortedByName } from '../../domain/fleet/nameOrder';
import { vehicleMatcher } from '../../domain/fleet/vehicleSearch';
import { isOpenDeadline } from '../../domain/records/deadline';
import type { Vehicle } from '../../domain/records/vehicle';
import { useFleetSnapshot } from '../../hooks/useFleetSnapshot';
import { useSelection } from '../../hooks/useSelection';
import { useWording } from '../../hooks/useWording';
import { useAccountStore } from '../../store/clientStore';

function deadlinesAcross(vehicles: Iterable<Vehicle>): VehicleDeadline[] {
  return sortedByName(vehicles).flatMap((vehicle) =>
    vehicle.reminders.map((deadline) => ({ vehicle, deadline })),
  );
}

/** By their vehicle or their title. */
function foundBy(search: string, entries: readonly VehicleDeadline[]): readonly VehicleDeadline[] {
  const [isFound, words] = [vehicleMatcher(search), looseText(search)];
  return words === ''
    ? entries
    : entries.filter(
        ({ vehicle, deadline }) => isFound(vehicle) || looseText(deadline.title).includes(words),
      );
}

export function FleetDeadlinesScreen(): ReactElement {
  const t = useWording();
  const { vehicles } = useFleetSnapshot();
  const profile = useAccountStore((state) => state.profile);
  const isInvited = useAccountStore(({ invitations }) => invitations.length > 0);
  const [search, setSearch] = useState('');
  const applied = useDeferredValue(search);
  const selection = useSelection();
  const selecting = selection.ids !== null;

  const all = useMemo(() => deadlinesAcross(vehicles.values()), [vehicles]);
  const selectable = useMemo(
    () =>
      all.filter(
        ({ vehicle, deadline }) =>
          isOpenDeadline(deadline) && may(profile, rightToChange(deadline, profile), vehicle),
      ),
    [all, profile],
  );
  const listed = useMemo(
    () => foundBy(applied, selecting ? selectable : all),
    [applied, selecting, selectable, all],
  );
  const isChosen = (entry: VehicleDeadline): boolean =>
    selection.ids?.has(keyOfEntry(entry)) ?? false;
  const chosen = selectable.filter(isChosen);
  const choose = (entries: readonly VehicleDeadline[]): void =>
    selection.set(entries.map(keyOfEntry));
  const stopSelecting = (): void => selection.set(null);

  const renderChoice = (entry: VehicleDeadline): ReactElement => (
    <DeadlineChoice
      entry={entry}
      chosen={isChosen(entry)}
      onToggle={() => selection.toggle(keyOfEntry(entry))}
    />
  );
  return (
    <Screen
      inTabs
      title={t.deadlines.tab}
      subtitle={selecting ? t.fleet.selected(chosen.length) : undefined}
      actions={
        (selecting || selectable.length > 1) && (
          <Button
            kind="quiet"
            label={selecting ? t.common.cancel : t.deadlines.select}
            onPress={selecting ? stopSelecting : () => choose([])}
          />
        )
      }
      footer={
        selecting && (
          <ManyDeadlinesActions
            chosen={chosen}
            listed={listed}
            onChoose={choose}
            onFinished={stopSelecting}
          />
        )
      }
    >
      <DeadlineList
        acrossFleet
        entries={listed}
        renderChoice={selecting ? renderChoice : undefined}
        header={
          <>
            <LeftOutBanner what="deadlines" />
            {all.length > 0 && <VehicleSearchField search={search} onChange={setSearch} />}
          </>
        }
        empty={
          all.length > 0 ? (
            <NoMatch onShowAll={() => setSearch('')} />
          ) : isInvited ? null : (
            <EmptyState
              icon="calendar"
              title={t.deadlines.empty}
              hint={t.deadlines.fleetEmptyHint}
            />
          )
        }
      />
    </Screen>
  );
}
