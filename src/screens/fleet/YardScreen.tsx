import { useEffect, type ReactElement } from 'react';
import { YardProgress } from '../../components/fleet/YardProgress';
import { YardResults } from '../../components/fleet/YardResults';
import { LeftOutBanner } from '../../components/sharing/LeftOutBanner';
import { FailureBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Columns } from '../../components/ui/Layout';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { isListenedFor } from '../../domain/yard/yardVehicles';
import { useWording } from '../../hooks/useWording';
import type { RouteProps } from '../../navigation/routes';
import { account, client, useAccountStore, useYardStore } from '../../store/clientStore';

export function YardScreen({ navigation }: RouteProps<'Yard'>): ReactElement {
  const t = useWording();
  const finished = useYardStore(({ phase }) => phase === 'finished');
  const outcomes = useYardStore((yard) => yard.outcomes);
  const failure = useYardStore((yard) => yard.failure);
  useEffect(() => {
    void account().yard.start();
    return () => client().session.account?.yard.cancel();
  }, []);

  // Accepting an invitation here adds sensors that the round did not know.
  const anyLeft = useAccountStore(
    ({ vehicles, profile }) =>
      finished &&
      [...vehicles.values()].some(
        (vehicle) => outcomes.get(vehicle.id) !== 'read' && isListenedFor(vehicle, profile),
      ),
  );
  const isInvited = useAccountStore(({ invitations }) => invitations.length > 0);
  const startsOver = anyLeft && outcomes.size === 0;
  useEffect(() => {
    if (startsOver) void account().yard.start();
  }, [startsOver]);

  const footer = finished ? (
    <Columns>
      {anyLeft && (
        <Button
          kind="secondary"
          label={t.yard.retryRest}
          onPress={() => account().yard.start({ onlyRest: true })}
        />
      )}
      <Button label={t.common.done} onPress={navigation.goBack} />
    </Columns>
  ) : (
    <Button
      kind="secondary"
      label={t.common.cancel}
      onPress={() => client().session.account?.yard.cancel()}
    />
  );
  return (
    <Screen title={t.yard.title} haze="good" onBack={navigation.goBack} footer={footer}>
      {finished && outcomes.size > 0 ? (
        <YardResults
          outcomes={outcomes}
          banner={
            <>
              <FailureBanner failure={failure} />
              <LeftOutBanner what="sensors" />
            </>
          }
        />
      ) : (
        <ScreenBody>
          {finished && <LeftOutBanner what="sensors" />}
          {finished && !isInvited && (
            <EmptyState icon="bluetoothOff" title={t.yard.noSensors} hint={t.yard.noSensorsHint} />
          )}
          {!finished && <YardProgress />}
        </ScreenBody>
      )}
    </Screen>
  );
}
