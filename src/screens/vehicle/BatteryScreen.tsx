import type { ReactElement } from 'react';
import { SyncBanners } from '../../components/sync/SyncBanners';
import { ScreenBody } from '../../components/ui/Screen';
import { ChargeDisplay } from '../../components/vehicle/ChargeDisplay';
import { ForecastCard } from '../../components/vehicle/ForecastCard';
import { ReadControl } from '../../components/vehicle/ReadControl';
import { VehicleActionsCard } from '../../components/vehicle/VehicleActionsCard';
import { VehicleFrame } from '../../components/vehicle/VehicleFrame';
import { VerdictCard } from '../../components/vehicle/VerdictCard';
import { VitalCards } from '../../components/vehicle/VitalCards';

export function BatteryScreen({ vehicleId }: { vehicleId: string }): ReactElement {
  return (
    <VehicleFrame vehicleId={vehicleId}>
      <ScreenBody>
        <SyncBanners />
        <VerdictCard vehicleId={vehicleId} />
        <ChargeDisplay vehicleId={vehicleId} />
        <ReadControl vehicleId={vehicleId} />
        <VitalCards vehicleId={vehicleId} />
        <ForecastCard vehicleId={vehicleId} />
        <VehicleActionsCard vehicleId={vehicleId} />
      </ScreenBody>
    </VehicleFrame>
  );
}
