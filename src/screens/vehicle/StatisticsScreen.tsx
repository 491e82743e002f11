import { endOfHour } from 'date-fns/endOfHour';
import { useMemo, useState, type ReactElement } from 'react';
import { ChartCard } from '../../components/statistics/ChartCard';
import { CrankCard } from '../../components/statistics/CrankCard';
import { SyncBanners } from '../../components/sync/SyncBanners';
import { Banner, FailureBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScreenBody } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { VehicleFrame } from '../../components/vehicle/VehicleFrame';
import { CHART_DAYS, periodOf, type ChartDays } from '../../domain/charts/seriesFigures';
import { useAction } from '../../hooks/useAction';
import { useHistory } from '../../hooks/useHistory';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { useAccountStore } from '../../store/clientStore';
import { useClockStore } from '../../store/clockStore';
import { exportReadings } from '../../store/historyActions';

export function StatisticsScreen({ vehicleId }: { vehicleId: string }): ReactElement {
  const { statistics, battery } = useWording();
  const [days, setDays] = useState<ChartDays>(7);
  // The axis moves by the hour, so that the clock's ticks redraw nothing.
  const until = useClockStore(({ now }) => endOfHour(now).getTime());
  const online = useAccountStore(({ link }) => link === 'online');
  const everRead = useVehicle(vehicleId, ({ historyVersion }) => historyVersion > 0);
  const history = useHistory(vehicleId);
  const { readings, span } = useMemo(
    () => periodOf(history.readings, days, until),
    [history.readings, days, until],
  );
  const share = useAction(() => exportReadings(vehicleId));

  function nothingToChart(): ReactElement {
    if (!everRead) {
      return <EmptyState icon="chart" title={statistics.empty} hint={statistics.emptyHint} />;
    }
    if (history.complete) {
      return (
        <EmptyState icon="chart" title={statistics.emptyPeriod} hint={statistics.emptyPeriodHint} />
      );
    }
    if (online) return <EmptyState title={statistics.downloading} />;
    return (
      <EmptyState
        icon="offline"
        title={statistics.notDownloaded}
        hint={statistics.notDownloadedHint}
      />
    );
  }

  return (
    <VehicleFrame vehicleId={vehicleId}>
      <ScreenBody>
        <SyncBanners />
        <Segments<ChartDays>
          label={statistics.period}
          options={CHART_DAYS}
          textOf={statistics.days}
          value={days}
          onChange={setDays}
        />
        {readings.length === 0 ? (
          nothingToChart()
        ) : (
          <>
            <ChartCard
              vehicleId={vehicleId}
              readings={readings}
              span={span}
              period={statistics.days(days)}
            />
            {!history.complete && (
              <Banner icon="download" tone="third" title={statistics.partlyDownloaded} />
            )}
            <CrankCard vehicleId={vehicleId} readings={readings} />
            <FailureBanner failure={share.failure} />
            <Button
              kind="secondary"
              icon="upload"
              label={battery.exportReadings}
              busy={share.busy}
              onPress={share.run}
            />
          </>
        )}
      </ScreenBody>
    </VehicleFrame>
  );
}
