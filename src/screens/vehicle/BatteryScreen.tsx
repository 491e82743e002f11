import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ParkingCard } from '../../components/parking/ParkingCard';
import { RecordCard } from '../../components/record/RecordCard';
import { FirstPairingNote, SensorCard } from '../../components/sensor/SensorCard';
import { LeftOutBanner } from '../../components/sharing/LeftOutBanner';
import { SyncBanners } from '../../components/sync/SyncBanners';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScreenBody } from '../../components/ui/Screen';
import { ChargeDisplay } from '../../components/vehicle/ChargeDisplay';
import { ChargingCard } from '../../components/vehicle/ChargingCard';
import { ForecastCard } from '../../components/vehicle/ForecastCard';
import { LiveTrace } from '../../components/vehicle/LiveTrace';
import { ReadControl } from '../../components/vehicle/ReadControl';
import { ToolsCard } from '../../components/vehicle/ToolsCard';
import { VehicleActionsCard } from '../../components/vehicle/VehicleActionsCard';
import { VehicleFrame } from '../../components/vehicle/VehicleFrame';
import { VerdictCard } from '../../components/vehicle/VerdictCard';
import { VitalCards } from '../../components/vehicle/VitalCards';
import { MINUTE_MS } from '../../domain/common/time';
import { knownSerialOf } from '../../domain/records/vehicle';
import { useRight, useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { reasonText } from '../../i18n/findingText';

export function BatteryScreen({ vehicleId }: { vehicleId: string }): ReactElement {
  const isBare = useVehicle(
    vehicleId,
    (vehicle) => !knownSerialOf(vehicle) && !vehicle.battery.latest,
  );

  return (
    <VehicleFrame vehicleId={vehicleId} footer={<ReadControl vehicleId={vehicleId} />}>
      <ScreenBody>
        <SyncBanners />
        <LeftOutBanner what="warnings" vehicleId={vehicleId} />
        {isBare ? (
          <BeforePairing vehicleId={vehicleId} />
        ) : (
          <>
            <VerdictCard vehicleId={vehicleId} />
            <ChargeDisplay vehicleId={vehicleId} />
            <LiveTrace vehicleId={vehicleId} height={64} spanMs={MINUTE_MS} />
            <ChargingCard vehicleId={vehicleId} />
            <ParkingCard vehicleId={vehicleId} />
            <VitalCards vehicleId={vehicleId} />
            <FirstPairingNote vehicleId={vehicleId} />
            <ForecastCard vehicleId={vehicleId} />
            <ToolsCard vehicleId={vehicleId} />
            <RecordCard vehicleId={vehicleId} />
            <SensorCard vehicleId={vehicleId} />
          </>
        )}
        <VehicleActionsCard vehicleId={vehicleId} />
      </ScreenBody>
    </VehicleFrame>
  );
}

function BeforePairing({ vehicleId }: { vehicleId: string }): ReactElement {
  const t = useWording();
  const mayPair = useRight('pairSensor', vehicleId);
  const title = useVehicle(vehicleId, (vehicle) => reasonText(t, vehicle, 0));

  return (
    <View style={styles.middle}>
      <EmptyState
        icon="bluetooth"
        title={title}
        hint={mayPair ? t.verdict.next.pair : t.sensor.askOwner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});
