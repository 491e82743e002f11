import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { rankFleet } from '../../domain/fleet/fleetOrder';
import { knownSerialOf } from '../../domain/records/vehicle';
import { needsWork } from '../../domain/yard/yardVehicles';
import { useFleetSnapshot } from '../../hooks/useFleetSnapshot';
import { useWording } from '../../hooks/useWording';
import type { StatusTone } from '../../lib/theme';
import type { YardOutcome } from '../../store/clientStore';
import { CardHead } from '../ui/Card';
import { ScreenList } from '../ui/ScreenList';
import { Tile, Tiles } from '../ui/Tile';
import { Touchable } from '../ui/Touchable';
import { YardRow, type YardResult } from './YardRow';

/** In the order of the list, below the vehicles that need work. */
const OUTCOME_TONES: Record<YardResult, StatusTone> = {
  sensorTaken: 'critical',
  unreadable: 'low',
  pairingFailed: 'low',
  pairingNeedsLink: 'middling',
  busy: 'middling',
  read: 'good',
  cancelled: 'third',
  outOfRange: 'third',
  noSensor: 'third',
};
const ALWAYS_COUNTED: YardResult[] = ['read', 'busy', 'outOfRange'];

interface YardResultsProps {
  outcomes: ReadonlyMap<string, YardOutcome>;
  banner: ReactNode;
}

export function YardResults({ outcomes, banner }: YardResultsProps): ReactElement {
  const t = useWording();
  const navigation = useNavigation();
  const { vehicles, now } = useFleetSnapshot();
  const worstFirst = rankFleet(vehicles.values(), now).flatMap((ranked) => {
    const { vehicle } = ranked;
    const result: YardResult | undefined = knownSerialOf(vehicle)
      ? outcomes.get(vehicle.id)
      : 'noSensor';
    return result ? { vehicle, result, isWork: result === 'read' && needsWork(ranked) } : [];
  });
  const endedIn = (wanted: string): typeof worstFirst =>
    worstFirst.filter(({ result }) => result === wanted);
  const work = worstFirst.filter(({ isWork }) => isWork);
  const rest = Object.keys(OUTCOME_TONES)
    .flatMap(endedIn)
    .filter(({ isWork }) => !isWork);

  const header = (
    <>
      {banner}
      {endedIn('read').length > 0 && <YardVerdict count={work.length} />}
      <Tiles>
        {[...new Set([...ALWAYS_COUNTED, ...rest.map(({ result }) => result)])].map((result) => (
          <Tile
            key={result}
            figure={t.format.count(endedIn(result).length)}
            label={t.yard.outcome[result]}
            tone={OUTCOME_TONES[result]}
          />
        ))}
      </Tiles>
    </>
  );
  return (
    <ScreenList
      header={header}
      data={[...work, ...rest]}
      initialNumToRender={12}
      keyExtractor={({ vehicle }) => vehicle.id}
      renderItem={({ item: { vehicle, result } }) => (
        <Touchable onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}>
          <YardRow vehicle={vehicle} result={result} now={now} />
        </Touchable>
      )}
    />
  );
}

function YardVerdict({ count }: { count: number }): ReactElement {
  const { yard } = useWording();
  return count > 0 ? (
    <CardHead icon="wrench" iconTone="low" title={yard.needWork(count)} />
  ) : (
    <CardHead icon="ready" iconTone="good" title={yard.noneNeedsWork} />
  );
}
