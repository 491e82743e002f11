import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useMemo, type ReactElement } from 'react';
import { YardRow } from '../../components/fleet/YardRow';
import { Banner, FailureBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { rankFleet } from '../../domain/fleet/fleetOrder';
import { isListenedFor, needsWork } from '../../domain/yard/yardVehicles';
import { useWording } from '../../hooks/useWording';
import {
  account,
  client,
  useAccountStore,
  useWatchStore,
  useYardStore,
} from '../../store/clientStore';
import { useClockStore } from '../../store/clockStore';
import { toastIfFails } from '../../store/toastStore';

/** All that a phone on depot watch shows. It stays on for weeks, so it is dark and still. */
export function OnWatchScreen(): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => client().session.account?.depotWatch.tick(), []);
  const { depot: t } = useWording();
  const everyMinutes = useWatchStore(({ depot }) => depot?.everyMinutes ?? 0);
  const vehicles = useAccountStore((state) => state.vehicles);
  const profile = useAccountStore((state) => state.profile);
  const now = useClockStore((clock) => clock.now);
  const work = useMemo(
    () =>
      rankFleet(
        [...vehicles.values()].filter((one) => isListenedFor(one, profile)),
        now,
      ).filter(needsWork),
    [vehicles, profile, now],
  );
  return (
    <Screen
      title={t.title}
      subtitle={t.running(t.interval(everyMinutes))}
      haze="third"
      footer={
        <Button
          kind="secondary"
          label={t.stop}
          onPress={() => toastIfFails(account().depotWatch.stop())}
        />
      }
    >
      <ScreenList
        header={<YardState workCount={work.length} />}
        data={work}
        rowHeight={52}
        keyExtractor={({ vehicle }) => vehicle.id}
        renderItem={({ item }) => <YardRow vehicle={item.vehicle} result="read" now={now} />}
      />
    </Screen>
  );
}

function YardState({ workCount }: { workCount: number }): ReactElement | null {
  const { depot: t, yard, sensor, format } = useWording();
  const depot = useWatchStore((state) => state.depot);
  const online = useAccountStore(({ link }) => link === 'online');
  const { phase, heard, visited, failure } = useYardStore((state) => state);
  if (!depot) return null;

  const { lastRound, nextRoundAt } = depot;
  const lines = [
    ...(lastRound
      ? [t.readOf(lastRound.read, lastRound.wanted), t.lastRound(format.dayAndTime(lastRound.at))]
      : []),
    {
      scanning: sensor.scanning,
      reading: yard.progress(visited, heard),
      finished: failure ? t.triesAgain : t.nextRound(format.dayAndTime(nextRoundAt)),
    }[phase],
  ];
  const calm = !lastRound ? t.firstRound : lastRound.read > 0 ? yard.noneNeedsWork : t.noneInRange;
  return (
    <>
      <FailureBanner failure={failure} />
      {!online && <Banner icon="offline" tone="third" title={t.noLink} detail={t.noLinkHint} />}
      <EmptyState
        icon={workCount > 0 ? 'wrench' : 'moon'}
        tone={workCount > 0 ? 'low' : 'third'}
        title={workCount > 0 ? yard.needWork(workCount) : calm}
        hint={lines.join('\n')}
      />
    </>
  );
}
