import type { ReactElement } from 'react';
import type { Alert } from '../../domain/records/alert';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { useAccountStore } from '../../store/clientStore';
import { Text } from '../ui/Text';

/** Who acknowledged an alert, and when. */
export function AlertClosure({
  vehicleId,
  alert: { ackBy, ackAt },
}: {
  vehicleId: string;
  alert: Alert;
}): ReactElement {
  const t = useWording();
  const ownId = useAccountStore(({ profile }) => profile.id);
  const who = useVehicle(vehicleId, ({ members }) => {
    if (ackBy === ownId) return t.alerts.acknowledgedByYou;
    const member = members.find(({ userId }) => userId === ackBy);
    if (member?.displayName) return t.alerts.acknowledgedBy(member.displayName);
    return t.alerts.acknowledgedByRole[member?.role ?? 'former'];
  });
  return (
    <Text variant="label" tone="second">
      {ackAt === null ? t.alerts.closedItself : `${who} · ${t.format.dayAndTime(ackAt)}`}
    </Text>
  );
}
