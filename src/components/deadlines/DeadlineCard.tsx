import type { ReactElement } from 'react';
import { may, rightToChange } from '../../domain/access/rights';
import { daysFromTo } from '../../domain/common/calendarDate';
import { deadlineStateOn } from '../../domain/deadlines/deadlineDates';
import { nextOccurrence } from '../../domain/deadlines/repeats';
import type { Deadline } from '../../domain/records/deadline';
import { useAction } from '../../hooks/useAction';
import { useSheet } from '../../hooks/useSheet';
import { useWording } from '../../hooks/useWording';
import { useAccountStore } from '../../store/clientStore';
import { useClockStore } from '../../store/clockStore';
import { completeDeadline } from '../../store/deadlineActions';
import { showToast } from '../../store/toastStore';
import { VehicleLink } from '../fleet/VehicleLink';
import { PendingChip } from '../sync/PendingChip';
import { FailureBanner } from '../ui/Banner';
import { IconButton } from '../ui/Button';
import { Card, CardHead } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Inline } from '../ui/Layout';
import { Text } from '../ui/Text';
import { EditDeadlineSheet } from './DeadlineSheets';

const STATE_TONES = {
  pending: 'second',
  due: 'middling',
  overdue: 'critical',
  done: 'good',
} as const;

interface DeadlineCardProps {
  vehicleId: string;
  deadline: Deadline;
  /** Given in a list across the fleet. */
  vehicleName?: string;
}

export function DeadlineCard({
  vehicleId,
  deadline,
  vehicleName,
}: DeadlineCardProps): ReactElement {
  const t = useWording();
  const today = useClockStore((clock) => clock.today);
  const editable = useAccountStore(({ vehicles, profile }) =>
    may(profile, rightToChange(deadline, profile), vehicles.get(vehicleId)),
  );
  const [sheet, edit] = useSheet();
  const complete = useAction(async () => {
    await completeDeadline(vehicleId, deadline.id);
    const next = nextOccurrence(deadline, today)?.dueDate;
    if (next) showToast(t.deadlines.nextOn(t.format.date(next)));
  });

  const { id, title, dueDate, repeat, notes } = deadline;
  const state = deadlineStateOn(today, deadline);
  const daysLeft = daysFromTo(today, dueDate);
  const countdown = daysLeft === 0 ? t.deadlines.today : t.deadlines.inDays(daysLeft);
  const coming = state === 'pending' || state === 'due';

  return (
    <Card role="group" aria-label={title}>
      {vehicleName !== undefined && <VehicleLink vehicleId={vehicleId} tab="deadlines" />}
      <CardHead
        icon={state === 'done' ? 'check' : 'calendar'}
        iconTone={STATE_TONES[state]}
        title={title}
        detail={coming ? `${t.format.date(dueDate)} · ${countdown}` : t.format.date(dueDate)}
      />
      {notes !== '' && <Text tone="second">{notes}</Text>}
      <FailureBanner failure={complete.failure} />
      <Inline gap="tight">
        <Inline wrap fill>
          <Chip tone={STATE_TONES[state]} label={t.deadlines.state[state]} />
          {repeat !== 'none' && <Chip icon="repeat" label={t.deadlines.repeat[repeat]} />}
          <PendingChip vehicleId={vehicleId} about={({ data }) => 'id' in data && data.id === id} />
        </Inline>
        {editable && <IconButton icon="edit" label={t.deadlines.editOne(title)} onPress={edit} />}
        {editable && state !== 'done' && (
          <IconButton icon="check" label={t.deadlines.markDone(title)} onPress={complete.run} />
        )}
      </Inline>
      <EditDeadlineSheet vehicleId={vehicleId} deadline={deadline} {...sheet} />
    </Card>
  );
}
