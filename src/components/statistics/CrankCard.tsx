import { useState, type ReactElement } from 'react';
import { crankTrendOf } from '../../domain/forecast/crankTrend';
import type { Reading } from '../../domain/records/reading';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { useAccountStore } from '../../store/clientStore';
import { Button } from '../ui/Button';
import { Card, CardHead } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { InfoBadge } from '../ui/InfoBadge';
import { Inline, Stack } from '../ui/Layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 25;

export function CrankCard({
  vehicleId,
  readings,
}: {
  vehicleId: string;
  readings: readonly Reading[];
}): ReactElement {
  const { statistics, format } = useWording();
  const unit = useAccountStore(({ profile }) => profile.temperatureUnit);
  const trend = useVehicle(vehicleId, crankTrendOf);
  const [shown, setShown] = useState(FIRST_SHOWN);
  const cranks = readings.filter(({ crankMinMv }) => crankMinMv !== null).reverse();
  const change =
    trend && `${trend.changeMv < 0 ? '−' : '+'}${format.volts(Math.abs(trend.changeMv))}`;

  return (
    <Card>
      <CardHead
        icon="key"
        title={statistics.cranks}
        detail={change ? statistics.trendChange(change) : statistics.trendUnknown}
      >
        <InfoBadge topic={statistics.cranks} explanation={statistics.trendExplanation} />
      </CardHead>
      {trend && (
        <Inline wrap>
          {trend.weaker ? (
            <Chip icon="falling" tone="low" label={statistics.trendWeaker} />
          ) : (
            <Chip icon="check" tone="good" label={statistics.trendSteady} />
          )}
        </Inline>
      )}
      <Stack gap="tight">
        {cranks.length === 0 && <Text tone="second">{statistics.noCranks}</Text>}
        {cranks.slice(0, shown).map(({ takenAt, tempC, crankMinMv }) => (
          <Row
            key={takenAt}
            label={statistics.lowest(format.volts(crankMinMv!))}
            detail={format.dayAndTime(takenAt)}
          >
            <Text variant="label" tone="second">
              {format.temperature(tempC, unit)}
            </Text>
          </Row>
        ))}
        {cranks.length > shown && (
          <Button
            kind="quiet"
            label={statistics.showMore}
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
      </Stack>
    </Card>
  );
}
