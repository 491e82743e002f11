import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { rankFleet } from '../../domain/fleet/fleetOrder';
import type { Vehicle } from '../../domain/records/vehicle';
import { verdictOf } from '../../domain/verdict/verdict';
import { useFleetSnapshot } from '../../hooks/useFleetSnapshot';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import type { StatusTone } from '../../lib/theme';
import { VERDICT_TONES } from '../../lib/tones';
import type { YardOutcome } from '../../store/clientStore';
import { Columns } from '../ui/Layout';
import { Row } from '../ui/Row';
import { ScreenList } from '../ui/ScreenList';
import { Text } from '../ui/Text';
import { Tile } from '../ui/Tile';
import { Touchable } from '../ui/Touchable';

/** In the order of the list: what needs another try comes first. */
const OUTCOME_TONES: Record<YardOutcome, StatusTone> = {
  sensorTaken: 'critical',
  unreadable: 'low',
  pairingFailed: 'low',
  pairingNeedsLink: 'middling',
  busy: 'middling',
  read: 'good',
  cancelled: 'third',
  outOfRange: 'third',
};
const ALWAYS_COUNTED: YardOutcome[] = ['read', 'busy', 'outOfRange'];

interface YardResultsProps {
  outcomes: ReadonlyMap<string, YardOutcome>;
  banner: ReactNode;
}

export function YardResults({ outcomes, banner }: YardResultsProps): ReactElement {
  const t = useWording();
  const { vehicles, now } = useFleetSnapshot();
  const worstFirst = rankFleet(vehicles.values(), now).map(({ vehicle }) => vehicle);
  const endedIn = (outcome: string): Vehicle[] =>
    worstFirst.filter(({ id }) => outcomes.get(id) === outcome);

  const header = (
    <>
      {banner}
      <Columns gap="tight" minWidth={80}>
        {[...new Set([...ALWAYS_COUNTED, ...outcomes.values()])].map((outcome) => (
          <Tile
            key={outcome}
            figure={t.format.count(endedIn(outcome).length)}
            label={t.yard.outcome[outcome]}
            tone={OUTCOME_TONES[outcome]}
          />
        ))}
      </Columns>
    </>
  );
  return (
    <ScreenList
      header={header}
      data={Object.keys(OUTCOME_TONES).flatMap(endedIn)}
      initialNumToRender={12}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <OutcomeRow vehicle={item} outcome={outcomes.get(item.id)!} now={now} />
      )}
    />
  );
}

function OutcomeRow({
  vehicle,
  outcome,
  now,
}: {
  vehicle: Vehicle;
  outcome: YardOutcome;
  now: number;
}): ReactElement {
  const t = useWording();
  const navigation = useNavigation();
  const reading = outcome === 'read' ? vehicle.battery.latest : null;
  const verdict = verdictOf(vehicle, now);
  const result = reading ? t.verdict.title[verdict] : t.yard.outcome[outcome];
  return (
    <Touchable onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}>
      <Row
        icon={reading ? vehicle.type : 'bluetoothOff'}
        label={vehicle.name}
        detail={detailLine([result, vehicle.plate])}
      >
        {reading && (
          <Text variant="button" tone={VERDICT_TONES[verdict]}>
            {t.format.percent(reading.socPct)}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}
