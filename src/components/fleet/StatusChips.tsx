import type { ReactElement, ReactNode } from 'react';
import { WEAK_HEALTH_PCT } from '../../domain/alerts/alertRules';
import { parkingPlanAt } from '../../domain/forecast/parked';
import { isOpenAlert } from '../../domain/records/alert';
import { currentReading } from '../../domain/records/battery';
import type { Vehicle } from '../../domain/records/vehicle';
import { alternatorResultOf, needsReplacing } from '../../domain/verdict/vitals';
import { useWording } from '../../hooks/useWording';
import { parkingPlanText } from '../../i18n/findingText';
import { detailLine } from '../../i18n/formats';
import { nearDayText } from '../../i18n/timeText';
import { ALTERNATOR_TONES, toneOfHealth } from '../../lib/tones';
import { useClockStore } from '../../store/clockStore';
import { PendingChip } from '../sync/PendingChip';
import { Chip } from '../ui/Chip';
import { Inline } from '../ui/Layout';
import { ReplaceSoonChip } from '../vehicle/ReplaceSoonChip';

interface StatusChipsProps {
  vehicle: Vehicle;
  /** Health and "Replace soon" share one chip. */
  dense?: boolean;
  children?: ReactNode;
}

/** They follow the readings, so acknowledging an alert cannot hide its fault. */
export function StatusChips({ vehicle, dense, children }: StatusChipsProps): ReactElement {
  const t = useWording();
  const now = useClockStore((clock) => clock.now);
  const alternator = alternatorResultOf(vehicle, now);
  const open = vehicle.alerts.filter(isOpenAlert);
  const critical = open.some(
    ({ severity, recoveredAt }) => severity === 'critical' && recoveredAt === null,
  );
  return (
    <Inline wrap gap="snug">
      <HealthChip vehicle={vehicle} dense={dense} />
      <Chip
        tone={alternator.old ? 'third' : ALTERNATOR_TONES[alternator.status]}
        label={detailLine([
          t.battery.statusChip[alternator.status],
          alternator.old && nearDayText(t, alternator.at!, now),
        ])}
      />
      {open.length > 0 && (
        <Chip
          icon="bell"
          tone={critical ? 'critical' : 'middling'}
          label={t.format.count(open.length)}
          spoken={t.alerts.count(open.length)}
        />
      )}
      {!dense && <ReplaceSoonChip vehicle={vehicle} />}
      {children}
      <PendingChip vehicleId={vehicle.id} />
    </Inline>
  );
}

function HealthChip({ vehicle, dense }: StatusChipsProps): ReactElement | null {
  const { battery, format } = useWording();
  const healthPct = currentReading(vehicle.battery)?.healthPct;
  if (healthPct === undefined) return null;
  const percent = format.percent(healthPct);
  const health = (healthPct < WEAK_HEALTH_PCT ? battery.wornChip : battery.healthChip)(percent);
  return dense && needsReplacing(vehicle) ? (
    <Chip
      tone="low"
      label={`${battery.replaceSoon} · ${percent}`}
      spoken={`${battery.replaceSoon}, ${health}`}
    />
  ) : (
    <Chip tone={toneOfHealth(healthPct)} label={health} />
  );
}

export function ParkedChip({
  vehicle,
  now,
}: {
  vehicle: Vehicle;
  now: number;
}): ReactElement | null {
  const t = useWording();
  const plan = parkingPlanAt(vehicle.battery, now);
  return plan ? <Chip icon="parked" label={parkingPlanText(t, plan, now)} /> : null;
}
