import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import type { DeadlineState } from '../../domain/deadlines/deadlineDates';
import { groupDeadlines } from '../../domain/deadlines/groupDeadlines';
import type { VehicleDeadline } from '../../domain/fleet/acrossFleet';
import { useSheet } from '../../hooks/useSheet';
import { useWording } from '../../hooks/useWording';
import { useClockStore } from '../../store/clockStore';
import { PermissionBanner } from '../settings/PermissionBanner';
import { SyncedList } from '../sync/SyncedList';
import { Icon } from '../ui/Icon';
import { Inline } from '../ui/Layout';
import { Heading, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DeadlineCard } from './DeadlineCard';
import { EditDeadlineSheet } from './EditDeadlineSheet';

type Group = DeadlineState | 'notified';
type ListRow = Group | VehicleDeadline;

export const keyOfEntry = ({ vehicle, deadline }: VehicleDeadline): string =>
  vehicle.id + deadline.id;

interface DeadlineListProps {
  entries: readonly VehicleDeadline[];
  header: ReactNode;
  empty: ReactElement | null;
  acrossFleet?: boolean;
  /** The one that a tapped notification names. It comes first, so that it is always in view. */
  notifiedId?: string;
  /** Follows the done ones while they are unfolded. */
  afterDone?: ReactElement | null;
  /** Draws each deadline in place of its card. */
  renderChoice?: (entry: VehicleDeadline) => ReactElement;
}

/** Overdue, Due and Later, with Done folded away. */
export function DeadlineList({
  entries,
  header,
  empty,
  acrossFleet,
  notifiedId,
  afterDone,
  renderChoice,
}: DeadlineListProps): ReactElement {
  const t = useWording();
  const today = useClockStore((clock) => clock.today);
  const [openedAt] = useState(() => useClockStore.getState().now);
  const [doneShown, setDoneShown] = useState<'justDone' | 'all' | 'none'>('justDone');
  // The sheet belongs to the list, so that it outlasts a card that another phone takes away.
  const [edited, setEdited] = useState<VehicleDeadline>();
  const [sheet, openSheet] = useSheet();

  const groups = useMemo(() => {
    const notified = entries.filter(({ deadline }) => deadline.id === notifiedId);
    return {
      notified,
      ...groupDeadlines(
        entries.filter((entry) => entry !== notified[0]),
        today,
      ),
    };
  }, [entries, notifiedId, today]);
  const isShown = ({ deadline: { doneAt } }: VehicleDeadline): boolean =>
    doneShown === 'all' || (doneShown === 'justDone' && doneAt! >= openedAt);
  const rows = (Object.keys(groups) as Group[])
    .filter((group) => groups[group].length > 0)
    .flatMap((group): ListRow[] => [
      group,
      ...(group === 'done' ? groups.done.filter(isShown) : groups[group]),
    ]);
  const unfolded = doneShown === 'all';

  function renderRow({ item }: { item: ListRow }): ReactElement {
    if (item === 'done') {
      return (
        <Touchable aria-expanded={unfolded} onPress={() => setDoneShown(unfolded ? 'none' : 'all')}>
          <Inline gap="tight">
            <Text variant="heading">{t.deadlines.group.done}</Text>
            <Icon name={unfolded ? 'up' : 'down'} tone="middling" />
          </Inline>
        </Touchable>
      );
    }
    if (typeof item === 'string') {
      return (
        <Inline gap="tight">
          <Heading>{t.deadlines.group[item]}</Heading>
          {item !== 'notified' && (
            <Text variant="row" tone="second">
              {t.format.count(groups[item].length)}
            </Text>
          )}
        </Inline>
      );
    }
    if (renderChoice) return renderChoice(item);
    const edit = (): void => {
      setEdited(item);
      openSheet();
    };
    return (
      <DeadlineCard
        entry={item}
        acrossFleet={acrossFleet}
        marked={item === groups.notified[0]}
        onEdit={edit}
      />
    );
  }

  return (
    <>
      <SyncedList
        header={
          <>
            {entries.length > groups.done.length && <PermissionBanner mailedAs="deadlineMail" />}
            {header}
          </>
        }
        data={rows}
        rowHeight={80}
        keyExtractor={(row) => (typeof row === 'string' ? row : keyOfEntry(row))}
        renderItem={renderRow}
        ListEmptyComponent={empty}
        ListFooterComponent={unfolded ? afterDone : null}
      />
      {edited && <EditDeadlineSheet entry={edited} {...sheet} />}
    </>
  );
}
