import type { ReactElement } from 'react';
import { parkingPlanAt } from '../../domain/forecast/parked';
import { parkingOutlookOf } from '../../domain/verdict/parkingOutlook';
import { useSheet } from '../../hooks/useSheet';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { parkingPlanText } from '../../i18n/findingText';
import { endParking } from '../../store/batteryActions';
import { useClockStore } from '../../store/clockStore';
import { toastIfFails } from '../../store/toastStore';
import { Button } from '../ui/Button';
import { Card, CardHead } from '../ui/Card';
import { Columns } from '../ui/Layout';
import { OutlookSummary } from './OutlookSummary';
import { ParkSheet } from './ParkSheet';

/** The parking plan, while there is one. */
export function ParkingCard({ vehicleId }: { vehicleId: string }): ReactElement | null {
  const t = useWording();
  const now = useClockStore((clock) => clock.now);
  const [sheet, change] = useSheet();
  const parked = useVehicle(vehicleId, (vehicle) => {
    const plan = parkingPlanAt(vehicle.battery, now);
    return plan && { plan, outlook: parkingOutlookOf(vehicle, plan, plan.from) };
  });
  if (!parked) return null;
  const { plan, outlook } = parked;

  return (
    <Card>
      <CardHead
        icon={plan.lookInDays ? 'plug' : 'parked'}
        title={parkingPlanText(t, plan, now)}
        detail={plan.lookInDays ? t.parking.lookInEvery(plan.lookInDays) : t.parking.endsWithDrive}
      />
      <OutlookSummary outlook={outlook} />
      <Columns gap="tight">
        <Button kind="secondary" label={t.parking.change} onPress={change} />
        <Button
          kind="secondary"
          label={t.parking.end}
          onPress={() => toastIfFails(endParking(vehicleId))}
        />
      </Columns>
      <ParkSheet vehicleId={vehicleId} {...sheet} />
    </Card>
  );
}
