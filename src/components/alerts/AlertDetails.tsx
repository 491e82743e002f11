import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { worstOf, type Alert } from '../../domain/records/alert';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { worstValueText } from '../../i18n/alertText';
import { adviceText } from '../../i18n/findingText';
import { useAccountStore } from '../../store/clientStore';
import { useClockStore } from '../../store/clockStore';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Layout';
import { Text } from '../ui/Text';
import { openNoteSheet } from './AlertNoteSheet';

interface AlertDetailsProps {
  vehicleId: string;
  alert: Alert;
  showVehicle?: boolean;
}

/** What a tap unfolds: the advice for the vehicle as it is now, the worst value, and the ways on. */
export function AlertDetails({ vehicleId, alert, showVehicle }: AlertDetailsProps): ReactElement {
  const t = useWording();
  const navigation = useNavigation();
  const now = useClockStore((clock) => clock.now);
  const ownId = useAccountStore(({ profile }) => profile.id);
  const { advice, takesNotes } = useVehicle(vehicleId, (vehicle) => {
    const isNewest = vehicle.alerts.find(({ type }) => type === alert.type)?.id === alert.id;
    return {
      advice: isNewest && alert.recoveredAt === null ? adviceText(t, vehicle, now) : null,
      takesNotes: vehicle.alerts.some(({ id }) => id === alert.id),
    };
  });
  const hasOwnNote = alert.notes.some(({ by }) => by === ownId);

  return (
    <>
      {advice !== null && <Text>{advice}</Text>}
      {alert.recoveredAt === null && worstOf(alert) !== alert.value && (
        <Text variant="caption" tone="second">
          {t.alerts.worst(worstValueText(t, alert))}
        </Text>
      )}
      <Columns gap="tight">
        {takesNotes && (
          <Button
            kind="secondary"
            label={hasOwnNote ? t.alertNote.edit : t.alertNote.add}
            onPress={() => openNoteSheet(vehicleId, alert)}
          />
        )}
        {showVehicle && (
          <Button
            kind="secondary"
            label={t.alerts.openVehicle}
            onPress={() => navigation.navigate('Vehicle', { vehicleId })}
          />
        )}
      </Columns>
    </>
  );
}
