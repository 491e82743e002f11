import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { SPACE, type Tone } from '../../lib/theme';
import { ALTERNATOR_TONES, toneOfHealth } from '../../lib/tones';
import { useLiveStore } from '../../store/clientStore';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Columns, Inline } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useShownReading } from './useShownReading';

export function VitalCards({ vehicleId }: { vehicleId: string }): ReactElement {
  const t = useWording();
  const checking = useLiveStore((live) => live.checking);
  const { values, greyed } = useShownReading(
    vehicleId,
    ({ healthPct, remainingMonths, alternator }) => ({
      healthPct,
      remainingMonths,
      alternator,
    }),
  );
  const status = values?.alternator ?? 'unknown';
  const lastKnown = useVehicle(vehicleId, ({ battery: { lastAlternator: last } }) =>
    last
      ? t.battery.lastKnown(t.battery.status[last.status], t.format.day(last.at))
      : t.battery.needsEngine,
  );
  const statusDetail = status === 'unknown' ? lastKnown : t.battery.engineRunning;

  return (
    <Columns>
      <VitalCard
        icon="health"
        label={t.battery.remainingLife}
        figure={values ? t.format.percent(values.healthPct) : '–'}
        unit={t.battery.health}
        tone={values && !greyed ? toneOfHealth(values.healthPct) : 'third'}
        detail={values ? t.battery.monthsLeft(values.remainingMonths) : t.common.noData}
      />
      <VitalCard
        icon="bolt"
        label={t.battery.alternator}
        figure={t.battery.status[status]}
        tone={greyed ? 'third' : ALTERNATOR_TONES[status]}
        detail={checking ? t.battery.checking : statusDetail}
      />
    </Columns>
  );
}

interface VitalCardProps {
  icon: IconName;
  label: string;
  figure: string;
  unit?: string;
  tone: Tone;
  detail: string;
}

function VitalCard({ icon, label, figure, unit, tone, detail }: VitalCardProps): ReactElement {
  return (
    <Card role="group" aria-label={label} style={styles.card}>
      <Inline style={styles.label}>
        <Icon name={icon} size={14} />
        <Text variant="label" tone="second">
          {label}
        </Text>
      </Inline>
      <Text variant="figure" tone={tone} tabular>
        {figure}
        {unit && <Text variant="caption" tone="second">{` ${unit}`}</Text>}
      </Text>
      <Text variant="caption" tone="second">
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 4, paddingRight: SPACE.hair },
  label: { gap: 6 },
});
