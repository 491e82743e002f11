import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { deadlineStateOn, soonestFirst } from '../../domain/deadlines/deadlineDates';
import { isOpenDeadline, type Deadline } from '../../domain/records/deadline';
import type { Vehicle } from '../../domain/records/vehicle';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { DEADLINE_TONES } from '../../lib/tones';
import { useClockStore } from '../../store/clockStore';
import { Chip } from '../ui/Chip';
import { ActionRow } from '../ui/Row';

interface Next {
  deadline: Deadline;
  pressing?: 'due' | 'overdue';
}

/** The soonest deadline that is due or overdue, or else the soonest that is not done. */
function useNextDeadline({ reminders }: Vehicle): Next | undefined {
  const today = useClockStore((clock) => clock.today);
  const coming = reminders.filter(isOpenDeadline).sort(soonestFirst);
  for (const deadline of coming) {
    const state = deadlineStateOn(today, deadline);
    if (state === 'due' || state === 'overdue') return { deadline, pressing: state };
  }
  return coming[0] && { deadline: coming[0] };
}

export function DueDeadlineChip({ vehicle }: { vehicle: Vehicle }): ReactElement | null {
  const t = useWording();
  const next = useNextDeadline(vehicle);
  if (!next?.pressing) return null;
  return (
    <Chip
      icon="calendar"
      tone={DEADLINE_TONES[next.pressing]}
      label={detailLine([next.deadline.title, t.deadlines.state[next.pressing]])}
    />
  );
}

export function NextDeadlineRow({ vehicle }: { vehicle: Vehicle }): ReactElement | null {
  const t = useWording();
  const navigation = useNavigation();
  const next = useNextDeadline(vehicle);
  if (!next) return null;
  const { deadline, pressing } = next;
  return (
    <ActionRow
      icon="calendar"
      tone={pressing && DEADLINE_TONES[pressing]}
      label={deadline.title}
      detail={detailLine([
        pressing && t.deadlines.state[pressing],
        t.format.date(deadline.dueDate),
      ])}
      onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id, screen: 'deadlines' })}
    />
  );
}
