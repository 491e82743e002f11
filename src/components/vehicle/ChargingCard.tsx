import type { ReactElement } from 'react';
import { chargeProgressOf, stateAt } from '../../domain/verdict/presentState';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { useClockStore } from '../../store/clockStore';
import { Card, CardHead } from '../ui/Card';
import { LevelBar } from '../ui/LevelBar';
import { Text } from '../ui/Text';

/** The progress of a charge, while the vehicle is on a charger. */
export function ChargingCard({ vehicleId }: { vehicleId: string }): ReactElement | null {
  const { charging, format } = useWording();
  const now = useClockStore((clock) => clock.now);
  const progress = useVehicle(vehicleId, (vehicle) =>
    stateAt(vehicle, now) ? chargeProgressOf(vehicle) : null,
  );
  if (!progress) return null;
  const { since, fromPct, socPct, full, fullAt } = progress;

  function outlook(): ReactElement {
    if (fullAt && fullAt > now) {
      return <Text variant="button">{charging.fullAround(format.dayAndTime(fullAt))}</Text>;
    }
    return (
      <Text tone="second">
        {full ? charging.fullHint : fullAt ? charging.fullByNow : charging.measuring}
      </Text>
    );
  }

  return (
    <Card>
      <CardHead
        icon="charging"
        iconTone="good"
        title={full ? charging.full : charging.title}
        detail={charging.since(format.percent(fromPct), format.dayAndTime(since))}
      >
        {socPct > fromPct && (
          <Text
            variant="heading"
            tone="good"
            tabular
          >{`+${format.percent(socPct - fromPct)}`}</Text>
        )}
      </CardHead>
      <LevelBar percent={socPct} tone="good" />
      {outlook()}
    </Card>
  );
}
