import { useMemo, type ReactElement } from 'react';
import { dayFiguresOf, type DayFigures } from '../../domain/charts/dayFigures';
import { lifeCharts } from '../../domain/charts/lifeCharts';
import { useDayFigures } from '../../hooks/useDayFigures';
import type { History } from '../../hooks/useHistory';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { FigureTiles } from './FigureTiles';
import { TouchChart } from './TouchChart';

interface WholeHistoryProps {
  vehicleId: string;
  history: History;
  now: number;
}

/** The battery's whole life from the server or, without it, as much as the phone holds. */
export function WholeHistory({ history, ...card }: WholeHistoryProps): ReactElement {
  const t = useWording();
  const { days, failure, retry } = useDayFigures(card.vehicleId);
  const waiting = !days && !failure;
  const shown = useMemo(
    () => (days?.length ? days : waiting ? [] : dayFiguresOf(history.readings)),
    [days, waiting, history.readings],
  );
  if (waiting) return <EmptyState title={t.statistics.downloading} />;
  return (
    <>
      {failure && !days && (
        <Banner
          icon="offline"
          tone="third"
          title={t.statistics[shown.length > 0 ? 'olderMissing' : 'notDownloaded']}
          detail={t.failure[failure]}
        >
          <Button kind="secondary" label={t.common.retry} onPress={retry} />
        </Banner>
      )}
      {shown.length > 0 && <LifeCard {...card} days={shown} />}
    </>
  );
}

function LifeCard({
  vehicleId,
  days,
  now,
}: Omit<WholeHistoryProps, 'history'> & { days: readonly DayFigures[] }): ReactElement {
  const { statistics, format } = useWording();
  const { charge, health, cranks, span, figures, starts } = useMemo(
    () => lifeCharts(days, now),
    [days, now],
  );
  return (
    <Card>
      <TouchChart
        vehicleId={vehicleId}
        name={statistics.chartOfAll}
        plots={cranks ? [charge, health, cranks] : [charge, health]}
        span={span}
        items={days}
        valuesOf={(day) => [day.meanSocPct, day.meanHealthPct, day.crankMinMv]}
        captionOf={(day) =>
          `${detailLine([format.date(day.takenAt), statistics.starts(day.starts)])}\n${detailLine([
            `${statistics.topic.charge} ${format.percent(day.meanSocPct)}`,
            `${statistics.topic.health} ${format.percent(day.meanHealthPct)}`,
          ])}`
        }
      />

      <Text variant="caption" tone="second">
        {statistics.lifeTotals(days.length, statistics.starts(starts))}
      </Text>
      <FigureTiles charge={figures} />
    </Card>
  );
}
