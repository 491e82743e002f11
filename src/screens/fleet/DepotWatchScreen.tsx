import { useState, type ReactElement } from 'react';
import { LabelledSegments } from '../../components/form/Labelled';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { LeftOutBanner } from '../../components/sharing/LeftOutBanner';
import { Card, CardHead } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Icon } from '../../components/ui/Icon';
import { Inline } from '../../components/ui/Layout';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { isListenedFor } from '../../domain/yard/yardVehicles';
import { useAction } from '../../hooks/useAction';
import { useWording } from '../../hooks/useWording';
import type { RouteProps } from '../../navigation/routes';
import { account, useAccountStore } from '../../store/clientStore';

const INTERVALS_MINUTES = [30, 60, 180, 360];

/** Sets depot watch up. Once it is on, `OnWatchScreen` takes the place of all other screens. */
export function DepotWatchScreen({ navigation }: RouteProps<'DepotWatch'>): ReactElement {
  const { depot: t, yard } = useWording();
  const [everyMinutes, setEveryMinutes] = useState(60);
  const start = useAction(() => account().depotWatch.start(everyMinutes));
  const hasSensors = useAccountStore(({ vehicles, profile }) =>
    [...vehicles.values()].some((vehicle) => isListenedFor(vehicle, profile)),
  );
  const isInvited = useAccountStore(({ invitations }) => invitations.length > 0);
  const footer = hasSensors && <SubmitFooter icon="moon" label={t.start} action={start} />;
  return (
    <Screen title={t.title} onBack={navigation.goBack} footer={footer}>
      <ScreenBody>
        <LeftOutBanner what="sensors" />
        {hasSensors ? (
          <>
            <Card>
              <CardHead icon="moon" iconTone="middling" title={t.pitch} />
              <Text tone="second">{t.how}</Text>
              {(['plug', 'phone', 'mail'] as const).map((need) => (
                <Inline key={need}>
                  <Icon name={need} tone="good" />
                  <Text>{t.needs[need]}</Text>
                </Inline>
              ))}
            </Card>
            <LabelledSegments
              label={t.every}
              options={INTERVALS_MINUTES}
              textOf={t.interval}
              value={everyMinutes}
              onChange={setEveryMinutes}
            />
          </>
        ) : (
          !isInvited && (
            <EmptyState icon="bluetoothOff" title={yard.noSensors} hint={yard.noSensorsHint} />
          )
        )}
      </ScreenBody>
    </Screen>
  );
}
