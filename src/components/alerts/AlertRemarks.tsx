import type { ReactElement } from 'react';
import { roleOfMember } from '../../domain/access/rights';
import type { Alert } from '../../domain/records/alert';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { useAccountStore } from '../../store/clientStore';
import { PendingChip } from '../sync/PendingChip';
import { Inline } from '../ui/Layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** Who acknowledged an alert, and what members noted on it, each with name and time. */
export function AlertRemarks({
  vehicleId,
  alert,
}: {
  vehicleId: string;
  alert: Alert;
}): ReactElement | null {
  const { alerts, alertNote, format } = useWording();
  const { type: alertType, ackBy, ackAt, notes } = alert;
  const ownId = useAccountStore(({ profile }) => profile.id);
  const [closer, ...authors] = useVehicle(vehicleId, ({ members }) =>
    [ackBy, ...notes.map(({ by }) => by)].map((id) => {
      const member = members.find(({ userId }) => userId === id);
      const role = member ? roleOfMember(member) : ('former' as const);
      return id === ownId ? { role: 'you' as const } : { role, name: member?.displayName };
    }),
  );
  if (ackAt === null && notes.length === 0) return null;
  const closedBy = closer!.name
    ? alerts.acknowledgedBy(closer!.name)
    : alerts.acknowledgedByRole[closer!.role];

  return (
    <>
      {notes.map(({ text, at }, place) => {
        const { name, role } = authors[place]!;
        return (
          <Row
            key={place}
            icon="note"
            label={text}
            detail={detailLine([name || alertNote.author[role], format.dayAndTime(at)])}
          />
        );
      })}
      <Inline wrap>
        {ackAt !== null && (
          <Text variant="label" tone="second">
            {detailLine([closedBy, format.dayAndTime(ackAt)])}
          </Text>
        )}
        <PendingChip
          vehicleId={vehicleId}
          about={({ type, data }) =>
            (type === 'alert.acknowledge' || type === 'alert.note') && data.type === alertType
          }
        />
      </Inline>
    </>
  );
}
