import { useMemo, useState, type ReactElement } from 'react';
import type { RecentCharts } from '../../domain/charts/recentCharts';
import { crankTrendOf } from '../../domain/forecast/crankTrend';
import { startsIn } from '../../domain/readings/cranks';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { plotChangeText } from '../../i18n/plotText';
import { startTimeText } from '../../i18n/timeText';
import { useAccountStore } from '../../store/clientStore';
import { Button } from '../ui/Button';
import { Card, CardHead } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { InfoBadge } from '../ui/InfoBadge';
import { Inline, Stack } from '../ui/Layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Chart } from './Chart';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 25;

export function CrankCard({
  vehicleId,
  charts: { readings, cranks: plot, span },
}: {
  vehicleId: string;
  charts: RecentCharts;
}): ReactElement {
  const t = useWording();
  const { statistics, format } = t;
  const unit = useAccountStore(({ profile }) => profile.temperatureUnit);
  const trend = useVehicle(vehicleId, crankTrendOf);
  const battery = useAccountStore(({ vehicles }) => vehicles.get(vehicleId)?.battery);
  const starts = useMemo(() => (battery ? startsIn(readings, battery) : []), [readings, battery]);
  const [shown, setShown] = useState(FIRST_SHOWN);
  const change = trend && plotChangeText(t, { unit: 'millivolts' }, trend.changeMv);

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
      {plot && <Chart vehicleId={vehicleId} name={statistics.cranks} plots={[plot]} span={span} />}
      <Stack gap="tight">
        {starts.length === 0 && <Text tone="second">{statistics.noCranks}</Text>}
        {starts
          .slice(-shown)
          .reverse()
          .map((start) => (
            <Row
              key={start.at}
              label={statistics.lowest(format.volts(start.minMv))}
              detail={startTimeText(t, start)}
            >
              {start.tempC !== null && (
                <Text variant="label" tone="second">
                  {format.temperature(start.tempC, unit)}
                </Text>
              )}
            </Row>
          ))}
        {starts.length > shown && (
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
