import type { ReactElement } from 'react';
import { suggestsSmartAlternator } from '../../domain/alerts/alternatorFaults';
import type { Alert } from '../../domain/records/alert';
import type { Vehicle } from '../../domain/records/vehicle';
import { useWording } from '../../hooks/useWording';
import { sayEngineIsOff, setSmartAlternator } from '../../store/batteryActions';
import { toastIfFails } from '../../store/toastStore';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

/** What a person may tell of an alert, which the sensor cannot. */
export function answerFor(
  vehicle: Vehicle,
  alert: Alert,
  mayEdit: boolean,
): AlternatorAnswer | null {
  if (alert.basis === 'voltage' && alert.recoveredAt === null) return 'engineOff';
  return mayEdit && suggestsSmartAlternator(vehicle, alert) ? 'smartAlternator' : null;
}

export type AlternatorAnswer = 'engineOff' | 'smartAlternator';

export function AnswerButton({
  vehicleId,
  answer,
}: {
  vehicleId: string;
  answer: AlternatorAnswer;
}): ReactElement {
  const t = useWording();
  const isSmart = answer === 'smartAlternator';
  const give = (): void =>
    toastIfFails(isSmart ? setSmartAlternator(vehicleId, true) : sayEngineIsOff(vehicleId));

  return (
    <Stack gap="tight">
      {isSmart && (
        <Text variant="caption" tone="second">
          {t.battery.smartAlternatorHint}
        </Text>
      )}
      <Button
        kind="secondary"
        icon={isSmart ? 'bolt' : 'plug'}
        label={t.battery[answer]}
        onPress={give}
      />
    </Stack>
  );
}
