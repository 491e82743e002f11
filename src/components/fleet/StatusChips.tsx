import type { ReactElement, ReactNode } from 'react';
import { WEAK_HEALTH_PCT } from '../../domain/alerts/alertRules';
import { isOpenAlert } from '../../domain/records/alert';
import { currentReading } from '../../domain/records/battery';
import type { Vehicle } from '../../domain/records/vehicle';
import { isStale } from '../../domain/verdict/verdict';
import { useWording } from '../../hooks/useWording';
import { ALTERNATOR_TONES, toneOfHealth } from '../../lib/tones';
import { useClockStore } from '../../store/clockStore';
import { PendingChip } from '../sync/PendingChip';
import { Chip } from '../ui/Chip';
import { Inline } from '../ui/Layout';

/** They follow the readings, so acknowledging an alert cannot hide its fault. */
export function StatusChips({
  vehicle,
  children,
}: {
  vehicle: Vehicle;
  children?: ReactNode;
}): ReactElement {
  const t = useWording();
  const now = useClockStore((clock) => clock.now);
  const healthPct = currentReading(vehicle.battery)?.healthPct;
  const { status, at } = vehicle.battery.lastAlternator ?? { status: 'unknown', at: now };
  const alternator = status === 'ok' && isStale(at, now) ? 'unknown' : status;
  const open = vehicle.alerts.filter(isOpenAlert);
  const critical = open.some(
    ({ severity, recoveredAt }) => severity === 'critical' && recoveredAt === null,
  );
  return (
    <Inline wrap gap="snug">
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
          label={t.format.count(open.length)}
          spoken={t.alerts.count(open.length)}
        />
      )}
      {children}
      <PendingChip vehicleId={vehicle.id} />
    </Inline>
  );
}
