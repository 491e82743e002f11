import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { checkResultOf, checksOf } from '../../domain/check/checkResult';
import { useSheet } from '../../hooks/useSheet';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { shareBatteryReport } from '../../store/shareBatteryReport';
import { toastIfFails } from '../../store/toastStore';
import { ParkSheet } from '../parking/ParkSheet';
import { Card } from '../ui/Card';
import { Stack } from '../ui/Layout';
import { ActionRow } from '../ui/Row';
import { useReadable } from './ReadControl';

/** What can be done with the battery besides reading it. */
export function ToolsCard({ vehicleId }: { vehicleId: string }): ReactElement {
  const t = useWording();
  const navigation = useNavigation();
  const readable = useReadable(vehicleId);
  const lastCheck = useVehicle(vehicleId, ({ battery }) => checksOf(battery)[0]);
  const [parkSheet, openParkSheet] = useSheet();

  return (
    <Card>
      <Stack gap="tight">
        {readable && (
          <ActionRow
            icon="checklist"
            label={t.check.title}
            detail={
              lastCheck
                ? detailLine([
                    t.format.date(lastCheck.at),
                    t.check.conclusion[checkResultOf(lastCheck).conclusion],
                  ])
                : t.check.hint
            }
            onPress={() => navigation.navigate('Check', { vehicleId })}
          />
        )}
        <ActionRow
          icon="parked"
          label={t.parking.title}
          detail={t.parking.hint}
          onPress={openParkSheet}
        />
        <ActionRow
          icon="report"
          label={t.batteryReport.share}
          detail={t.batteryReport.hint}
          onPress={() => toastIfFails(shareBatteryReport(vehicleId))}
        />
      </Stack>
      <ParkSheet vehicleId={vehicleId} {...parkSheet} />
    </Card>
  );
}
