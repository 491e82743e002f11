import { memo, type ReactElement } from 'react';
import { roleOf } from '../../domain/access/rights';
import { WEAK_HEALTH_PCT } from '../../domain/alerts/alertRules';
import { isOpenAlert } from '../../domain/records/alert';
import { currentReading } from '../../domain/records/battery';
import type { Vehicle } from '../../domain/records/vehicle';
import { findingOf, isStale, VERDICT_OF } from '../../domain/verdict/verdict';
import { useWording } from '../../hooks/useWording';
import { outlookText } from '../../i18n/findingText';
import { detailLine } from '../../i18n/formats';
import { timeAgoText } from '../../i18n/timeText';
import { ALTERNATOR_TONES, toneOfCharge, toneOfHealth, VERDICT_TONES } from '../../lib/tones';
import { useAccountStore } from '../../store/clientStore';
import { useClockStore } from '../../store/clockStore';
import { PendingChip } from '../sync/PendingChip';
import { Card, CardHead } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Inline, Stack } from '../ui/Layout';
import { LevelBar } from '../ui/LevelBar';
import { ChoiceMark } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface VehicleCardProps {
  vehicle: Vehicle;
  /** Set while the list is selecting. */
  selected?: boolean;
  onPress: (vehicleId: string) => void;
}

export const VehicleCard = memo(function VehicleCard({
  vehicle,
  selected,
  onPress,
}: VehicleCardProps): ReactElement {
  const t = useWording();
  const now = useClockStore((clock) => clock.now);
  const role = useAccountStore(({ profile }) => roleOf(vehicle, profile));

  const reading = currentReading(vehicle.battery);
  const finding = findingOf(vehicle, now);
  const verdict = VERDICT_OF[finding];
  const chargeTone = reading && finding !== 'stale' ? toneOfCharge(reading.socPct) : 'third';
  const detail = [
    reading ? timeAgoText(t, reading.takenAt, now) : t.battery.neverRead,
    vehicle.plate,
    role !== 'owner' && t.fleet.shared,
  ];

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress(vehicle.id)}
    >
      <Card chosen={selected}>
        <CardHead icon={vehicle.type} title={vehicle.name} detail={detailLine(detail)}>
          {reading && (
            <Text variant="figure" tone={chargeTone === 'good' ? 'main' : chargeTone} tabular>
              {t.format.percent(reading.socPct)}
            </Text>
          )}
          {selected !== undefined && <ChoiceMark chosen={selected} />}
        </CardHead>
        {selected === undefined && (
          <>
            <LevelBar percent={reading?.socPct ?? 0} tone={chargeTone} />
            <Stack gap="hair">
              <Text variant="button" tone={VERDICT_TONES[verdict]}>
                {t.verdict.title[verdict]}
              </Text>
              <Text variant="caption" tone="second">
                {outlookText(t, finding, vehicle, now)}
              </Text>
            </Stack>
            <StatusChips vehicle={vehicle} now={now} />
          </>
        )}
      </Card>
    </Touchable>
  );
});

/** They follow the readings, so acknowledging an alert cannot hide its fault. */
function StatusChips({
  vehicle: { id, battery, alerts },
  now,
}: {
  vehicle: Vehicle;
  now: number;
}): ReactElement {
  const t = useWording();
  const healthPct = currentReading(battery)?.healthPct;
  const { status, at } = battery.lastAlternator ?? { status: 'unknown', at: now };
  const alternator = status === 'ok' && isStale(at, now) ? 'unknown' : status;
  const open = alerts.filter(isOpenAlert);
  const critical = open.some(
    ({ severity, recoveredAt }) => severity === 'critical' && recoveredAt === null,
  );
  return (
    <Inline wrap>
      {healthPct !== undefined && (
        <Chip
          tone={toneOfHealth(healthPct)}
          label={t.battery[healthPct < WEAK_HEALTH_PCT ? 'wornChip' : 'healthChip'](
            t.format.percent(healthPct),
          )}
        />
      )}
      <Chip tone={ALTERNATOR_TONES[alternator]} label={t.battery.statusChip[alternator]} />
      {open.length > 0 && (
        <Chip
          icon="bell"
          tone={critical ? 'critical' : 'middling'}
          label={t.alerts.count(open.length)}
        />
      )}
      <PendingChip vehicleId={id} />
    </Inline>
  );
}
