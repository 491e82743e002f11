import { useState, type ReactElement } from 'react';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { RecentHistory } from '../../components/statistics/RecentHistory';
import { WholeHistory } from '../../components/statistics/WholeHistory';
import { SyncBanners } from '../../components/sync/SyncBanners';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScreenBody } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { VehicleFrame } from '../../components/vehicle/VehicleFrame';
import { hourOf, openingPeriodOf, PERIODS, type Period } from '../../domain/charts/periods';
import { useAction } from '../../hooks/useAction';
import { useHistory } from '../../hooks/useHistory';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { useClockStore } from '../../store/clockStore';
import { exportReadings } from '../../store/historyActions';

export function StatisticsScreen({ vehicleId }: { vehicleId: string }): ReactElement {
  const { statistics } = useWording();
  const everRead = useVehicle(vehicleId, ({ historyVersion }) => historyVersion > 0);
  return (
    <VehicleFrame vehicleId={vehicleId}>
      <ScreenBody>
        <SyncBanners />
        {everRead ? (
          <Statistics vehicleId={vehicleId} />
        ) : (
          <EmptyState icon="chart" title={statistics.empty} hint={statistics.emptyHint} />
        )}
      </ScreenBody>
    </VehicleFrame>
  );
}

function Statistics({ vehicleId }: { vehicleId: string }): ReactElement {
  const { statistics, battery } = useWording();
  // The axis moves by the hour, so that the clock's ticks redraw nothing.
  const now = useClockStore((clock) => hourOf(clock.now));
  const history = useHistory(vehicleId);
  const share = useAction(() => exportReadings(vehicleId));

  // Settled once, so that a reading which arrives later does not switch the period.
  const [chosen, setChosen] = useState<Period | null>(null);
  const opening = openingPeriodOf(history.readings, now);
  if (chosen === null && history.complete) setChosen(opening);
  const period = chosen ?? (opening === 'all' ? 7 : opening);

  return (
    <>
      <Segments<Period>
        label={statistics.period}
        options={PERIODS}
        textOf={(option) => (option === 'all' ? statistics.all : statistics.days(option))}
        value={period}
        onChange={setChosen}
      />
      {period === 'all' ? (
        <WholeHistory vehicleId={vehicleId} history={history} now={now} />
      ) : (
        <RecentHistory vehicleId={vehicleId} history={history} now={now} days={period} />
      )}
      <SubmitFooter kind="secondary" icon="upload" label={battery.exportReadings} action={share} />
    </>
  );
}
