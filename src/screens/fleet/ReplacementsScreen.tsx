import { useMemo, useState, type ReactElement } from 'react';
import { DueBatteryCard } from '../../components/fleet/DueBatteryCard';
import { OrderCard } from '../../components/fleet/OrderCard';
import { LabelledSegments } from '../../components/form/Labelled';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { Text } from '../../components/ui/Text';
import {
  dueBatteriesOf,
  dueWithin,
  HORIZONS,
  monthsToReplace,
  orderLinesOf,
  type Horizon,
} from '../../domain/fleet/replacements';
import { REPLACE_WITHIN_MONTHS } from '../../domain/verdict/vitals';
import { useAction } from '../../hooks/useAction';
import { useCatalogCodes } from '../../hooks/useCatalogCodes';
import { useCountedVehicles } from '../../hooks/useCountedVehicles';
import { useWording } from '../../hooks/useWording';
import type { RouteProps } from '../../navigation/routes';
import { shareOrderList } from '../../store/replacementActions';

export function ReplacementsScreen({ navigation }: RouteProps<'Replacements'>): ReactElement {
  const t = useWording();
  const { replacements } = t;
  const { counted, now } = useCountedVehicles();
  const [horizon, setHorizon] = useState<Horizon>(REPLACE_WITHIN_MONTHS);
  const coming = useMemo(() => dueBatteriesOf(counted, now), [counted, now]);
  const unread = counted.filter((vehicle) => monthsToReplace(vehicle, now) === Infinity).length;
  const due = dueWithin(horizon, coming);
  const catalog = useCatalogCodes(due.map(({ vehicle }) => vehicle));
  const lines = orderLinesOf(due, catalog.codeOf);
  const share = useAction(() => shareOrderList(lines, horizon));

  return (
    <Screen
      title={t.battery.replaceSoon}
      onBack={navigation.goBack}
      haze={due.length > 0 ? 'low' : 'good'}
      footer={
        due.length > 0 &&
        !catalog.loading && <SubmitFooter label={replacements.share} action={share} />
      }
    >
      <ScreenList
        header={
          <>
            <LabelledSegments
              label={replacements.horizon}
              options={HORIZONS}
              textOf={replacements.months}
              value={horizon}
              onChange={setHorizon}
            />
            {catalog.failure && (
              <Banner
                icon="offline"
                tone="third"
                title={replacements.noCatalog}
                detail={t.failure[catalog.failure]}
              >
                <Button kind="secondary" label={t.common.retry} onPress={catalog.retry} />
              </Banner>
            )}
            {due.length > 0 && <OrderCard lines={lines} loading={catalog.loading} />}
          </>
        }
        data={due}
        rowHeight={56}
        keyExtractor={({ vehicle }) => vehicle.id}
        renderItem={({ item }) => <DueBatteryCard {...item} />}
        ListEmptyComponent={
          <EmptyState
            icon="health"
            tone="good"
            title={replacements.none(horizon)}
            hint={replacements.noneHint}
          />
        }
        ListFooterComponent={
          unread > 0 ? (
            <Text variant="caption" tone="second" centered>
              {replacements.unread(unread)}
            </Text>
          ) : null
        }
      />
    </Screen>
  );
}
