import { useMemo, type ReactElement } from 'react';
import { spanOf, type ChartDays } from '../../domain/charts/periods';
import { recentCharts } from '../../domain/charts/recentCharts';
import { forecastOf } from '../../domain/forecast/forecast';
import { activityOf } from '../../domain/readings/activity';
import { limitsOf } from '../../domain/records/voltageLimits';
import type { History } from '../../hooks/useHistory';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CrankCard } from './CrankCard';
import { FigureTiles } from './FigureTiles';
import { NoHistory } from './NoHistory';
import { TouchChart } from './TouchChart';

interface RecentHistoryProps {
  vehicleId: string;
  history: History;
  days: ChartDays;
  now: number;
}

/** Charge, voltage and starts of the last days, from the readings on the phone. */
export function RecentHistory({
  vehicleId,
  history: { readings, complete },
  days,
  now,
}: RecentHistoryProps): ReactElement {
  const { statistics, format } = useWording();
  const limits = useVehicle(vehicleId, limitsOf);
  const drain = useVehicle(vehicleId, (vehicle) =>
    activityOf(vehicle.battery).state === 'onCharger' ? undefined : forecastOf(vehicle)?.rate,
  );
  const charts = useMemo(
    () => recentCharts(readings, spanOf(readings, days, now), limits, drain),
    [readings, days, now, limits, drain],
  );
  if (!charts) return <NoHistory complete={complete} />;

  return (
    <>
      {!complete && <Banner icon="download" tone="third" title={statistics.partlyDownloaded} />}
      <Card>
        <TouchChart
          vehicleId={vehicleId}
          name={statistics.chartOf(statistics.days(days))}
          plots={[charts.charge, charts.voltage]}
          span={charts.span}
          items={charts.readings}
          valuesOf={({ socPct, voltageMv }) => [socPct, voltageMv]}
          captionOf={({ takenAt, socPct, voltageMv }) =>
            detailLine([
              format.dayAndTime(takenAt),
              format.percent(socPct),
              format.volts(voltageMv),
            ])
          }
        />
        <FigureTiles {...charts.figures} />
        {charts.readings.length === 1 && !charts.charge.leadIn && (
          <Text tone="second" centered>
            {statistics.oneReading}
          </Text>
        )}
      </Card>
      <CrankCard key={days} vehicleId={vehicleId} charts={charts} />
    </>
  );
}
