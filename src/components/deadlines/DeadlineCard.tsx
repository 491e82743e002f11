import type { ReactElement, ReactNode } from 'react';
import { may, rightToChange } from '../../domain/access/rights';
import { daysFromTo } from '../../domain/common/calendarDate';
import { deadlineStateOn } from '../../domain/deadlines/deadlineDates';
import { repeatOf } from '../../domain/deadlines/repeats';
import type { VehicleDeadline } from '../../domain/fleet/acrossFleet';
import { isOpenDeadline, type Deadline } from '../../domain/records/deadline';
import { useAction } from '../../hooks/useAction';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { repeatText } from '../../i18n/repeatText';
import { DEADLINE_TONES } from '../../lib/tones';
import { useAccountStore } from '../../store/clientStore';
import { useClockStore } from '../../store/clockStore';
import { completeDeadlines, reopenDeadline } from '../../store/deadlineActions';
import { VehicleLink } from '../fleet/VehicleLink';
import { PendingChip } from '../sync/PendingChip';
import { FailureBanner } from '../ui/Banner';
import { IconButton } from '../ui/Button';
import { Card, CardHead } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Inline } from '../ui/Layout';
import { ChoiceMark } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface DeadlineCardProps {
  entry: VehicleDeadline;
  acrossFleet?: boolean;
  marked?: boolean;
  onEdit: () => void;
}

export function DeadlineCard({
  entry,
  acrossFleet,
  marked,
  onEdit,
}: DeadlineCardProps): ReactElement {
  const t = useWording();
  const { vehicle, deadline } = entry;
  const { id, title, notes } = deadline;
  const state = useClockStore(({ today }) => deadlineStateOn(today, deadline));
  const mayChange = useAccountStore(({ profile }) =>
    may(profile, rightToChange(deadline, profile), vehicle),
  );
  const open = isOpenDeadline(deadline);
  const toggle = useAction(() => (open ? completeDeadlines([entry]) : reopenDeadline(entry)));
  const archived = !vehicle.reminders.includes(deadline);

  const pending = (
    <PendingChip vehicleId={vehicle.id} about={({ data }) => 'id' in data && data.id === id} />
  );
  const buttons = mayChange && (
    <Inline gap="tight">
      {!archived && <IconButton icon="edit" label={t.deadlines.editOne(title)} onPress={onEdit} />}
      <IconButton
        icon={open ? 'check' : 'undo'}
        label={open ? t.deadlines.markDone(title) : t.deadlines.reopen(title)}
        busy={archived && toggle.busy}
        onPress={toggle.run}
      />
    </Inline>
  );
  // A fleet's list is long, so there the card does without its line of chips.
  return (
    <Card role="group" aria-label={title} chosen={marked}>
      {acrossFleet && <VehicleLink vehicleId={vehicle.id} />}
      <DeadlineHead deadline={deadline}>
        {acrossFleet && buttons}
        {acrossFleet && pending}
      </DeadlineHead>
      {notes !== '' && <Text tone="second">{notes}</Text>}
      <FailureBanner failure={toggle.failure} />
      {!acrossFleet && (
        <Inline gap="tight">
          <Inline wrap fill>
            <Chip tone={DEADLINE_TONES[state]} label={t.deadlines.state[state]} />
            {repeatOf(deadline) && <Chip icon="repeat" label={repeatText(t, deadline)} />}
            {pending}
          </Inline>
          {buttons}
        </Inline>
      )}
    </Card>
  );
}

interface DeadlineChoiceProps {
  entry: VehicleDeadline;
  chosen: boolean;
  onToggle: () => void;
}

/** The card while many are being selected. */
export function DeadlineChoice({
  entry: { vehicle, deadline },
  chosen,
  onToggle,
}: DeadlineChoiceProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={chosen} onPress={onToggle}>
      <Card chosen={chosen}>
        <Text variant="button">{detailLine([vehicle.name, vehicle.plate])}</Text>
        <DeadlineHead deadline={deadline}>
          <ChoiceMark chosen={chosen} />
        </DeadlineHead>
      </Card>
    </Touchable>
  );
}

function DeadlineHead({
  deadline,
  children,
}: {
  deadline: Deadline;
  children?: ReactNode;
}): ReactElement {
  const { deadlines: t, format } = useWording();
  const today = useClockStore((clock) => clock.today);
  const { title, dueDate, doneAt } = deadline;
  const days = daysFromTo(today, dueDate);
  const countdown = days > 0 ? t.inDays(days) : days < 0 ? t.daysLate(-days) : t.today;
  return (
    <CardHead
      icon={doneAt === null ? 'calendar' : 'check'}
      iconTone={DEADLINE_TONES[deadlineStateOn(today, deadline)]}
      title={title}
      detail={detailLine([
        format.date(dueDate),
        doneAt === null ? countdown : t.doneOn(format.date(doneAt)),
      ])}
    >
      {children}
    </CardHead>
  );
}
