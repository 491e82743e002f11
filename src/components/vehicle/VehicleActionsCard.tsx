import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { hasSmartAlternator } from '../../domain/records/battery';
import { useRight, useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { setSmartAlternator } from '../../store/batteryActions';
import { Card } from '../ui/Card';
import { Stack } from '../ui/Layout';
import { ActionRow } from '../ui/Row';
import { SwitchRow } from '../ui/SwitchRow';

/** What concerns the vehicle, and not its battery or its sensor. */
export function VehicleActionsCard({ vehicleId }: { vehicleId: string }): ReactElement {
  const t = useWording();
  const navigation = useNavigation();
  const mayEdit = useRight('editVehicle', vehicleId);
  const { wasRead, smart } = useVehicle(vehicleId, ({ battery }) => ({
    wasRead: battery.latest !== null,
    smart: hasSmartAlternator(battery),
  }));
  const open = (screen: 'Sharing' | 'Compatibility') => () =>
    navigation.navigate(screen, { vehicleId });

  return (
    <Card>
      <Stack gap="tight">
        <ActionRow icon="people" label={t.sharing.title} onPress={open('Sharing')} />
        <ActionRow icon="fits" label={t.compatibility.title} onPress={open('Compatibility')} />
        {mayEdit && wasRead && (
          <SwitchRow
            label={t.battery.smartSwitch}
            value={smart}
            save={(fitted) => setSmartAlternator(vehicleId, fitted)}
          />
        )}
      </Stack>
    </Card>
  );
}
