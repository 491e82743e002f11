import { useMemo, type ReactElement } from 'react';
import { figuresOf } from '../../domain/charts/seriesFigures';
import type { TimeSpan } from '../../domain/common/time';
import { forecastOf } from '../../domain/forecast/forecast';
import type { Reading } from '../../domain/records/reading';
import { systemVoltsOf, voltageLimits } from '../../domain/records/voltageLimits';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { Card } from '../ui/Card';
import { Columns, Inline } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Tile } from '../ui/Tile';
import { HistoryChart } from './HistoryChart';

const FIGURE_TONES = { minimum: 'middling', average: 'voltage', maximum: 'good' } as const;

interface ChartCardProps {
  vehicleId: string;
  /** At least one. */
  readings: readonly Reading[];
  span: TimeSpan;
  period: string;
}

export function ChartCard({ vehicleId, readings, span, period }: ChartCardProps): ReactElement {
  const { statistics, format } = useWording();
  const battery = useVehicle(vehicleId, (vehicle) => ({
    systemVolts: systemVoltsOf(vehicle),
    replacedAt: vehicle.battery.replacedAt,
    rate: forecastOf(vehicle)?.rate,
  }));
  const { input, charge, voltage } = useMemo(
    () => ({
      input: {
        readings,
        span,
        limits: voltageLimits(battery.systemVolts),
        forecast: battery.rate ? { from: readings.at(-1)!, rate: battery.rate } : null,
        replacedAt: battery.replacedAt.filter((moment) => moment >= span.from),
      },
      charge: figuresOf(readings, 'socPct'),
      voltage: figuresOf(readings, 'voltageMv'),
    }),
    [readings, span, battery],
  );
  const summary = statistics.chartSummary(
    period,
    statistics.fromTo(format.percent(charge.minimum), format.percent(charge.maximum)),
    statistics.fromTo(format.volts(voltage.minimum), format.volts(voltage.maximum)),
  );

  return (
    <Card>
      <Inline wrap gap="gap">
        <Text variant="label" tone="good">{`● ${statistics.charge}`}</Text>
        <Text variant="label" tone="voltage">{`● ${statistics.voltage}`}</Text>
        {input.forecast && (
          <Text variant="label" tone="middling">{`- - ${statistics.forecast}`}</Text>
        )}
      </Inline>
      <HistoryChart input={input} summary={summary} />
      <Columns gap="tight" minWidth={76}>
        {(['minimum', 'average', 'maximum'] as const).map((figure) => (
          <Tile
            key={figure}
            label={statistics[figure]}
            figure={format.percent(charge[figure])}
            detail={format.volts(voltage[figure])}
            tone={FIGURE_TONES[figure]}
          />
        ))}
      </Columns>
    </Card>
  );
}
