import type { ReactElement, ReactNode } from 'react';
import { useWording } from '../../hooks/useWording';
import type { StatusTone } from '../../lib/theme';
import { toneOfCharge } from '../../lib/tones';
import { useAccountStore } from '../../store/accountStore';
import type { YardOutcome } from '../../store/yardStore';
import { Columns } from '../ui/Layout';
import { Row } from '../ui/Row';
import { ScreenList } from '../ui/ScreenList';
import { Text } from '../ui/Text';
import { Tile } from '../ui/Tile';

/** In the order of the list: what needs another try comes first. */
const OUTCOME_TONES: Record<YardOutcome, StatusTone> = {
  sensorTaken: 'critical',
  unreadable: 'low',
  pairingNeedsLink: 'middling',
  busy: 'middling',
  read: 'good',
  cancelled: 'third',
  outOfRange: 'third',
};

export function YardResults({
  outcomes,
  notice,
}: {
  outcomes: ReadonlyMap<string, YardOutcome>;
  notice: ReactNode;
}): ReactElement {
  const t = useWording();
  const vehicles = useAccountStore((state) => state.vehicles);
  const order = Object.keys(OUTCOME_TONES);
  const rows = [...outcomes]
    .flatMap(([id, outcome]) => {
      const vehicle = vehicles.get(id);
      return vehicle
        ? {
            vehicle,
            outcome,
            socPct: outcome === 'read' ? vehicle.battery.latest?.socPct : undefined,
          }
        : [];
    })
    .sort(
      (a, b) =>
        order.indexOf(a.outcome) - order.indexOf(b.outcome) || (a.socPct ?? 0) - (b.socPct ?? 0),
    );

  const header = (
    <>
      {notice}
      <Columns gap="tight" minWidth={80}>
        {(['read', 'busy', 'outOfRange'] as const).map((outcome) => (
          <Tile
            key={outcome}
            figure={t.format.count(rows.filter((row) => row.outcome === outcome).length)}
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
      data={rows}
      initialNumToRender={12}
      keyExtractor={({ vehicle }) => vehicle.id}
      renderItem={({ item: { vehicle, outcome, socPct } }) => (
        <Row icon={vehicle.type} label={vehicle.name} detail={vehicle.plate}>
          <Text
            variant={socPct === undefined ? 'label' : 'button'}
            tone={socPct === undefined ? OUTCOME_TONES[outcome] : toneOfCharge(socPct)}
          >
            {socPct === undefined ? t.yard.outcome[outcome] : t.format.percent(socPct)}
          </Text>
        </Row>
      )}
    />
  );
}
