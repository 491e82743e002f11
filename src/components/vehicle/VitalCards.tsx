import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { monthsLeftOf } from '../../domain/records/reading';
import { stateAt } from '../../domain/verdict/presentState';
import { alternatorResultOf, isCheckDue, isNearItsEnd } from '../../domain/verdict/vitals';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { nearDayText } from '../../i18n/timeText';
import { SPACE } from '../../lib/theme';
import { ALTERNATOR_TONES, toneOfHealth } from '../../lib/tones';
import { useLiveStore } from '../../store/clientStore';
import { useClockStore } from '../../store/clockStore';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Columns, Inline } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useReadable } from './ReadControl';
import { useShownReading } from './useShownReading';

export function VitalCards({ vehicleId }: { vehicleId: string }): ReactElement {
  return (
    <Columns>
      <LifeCard vehicleId={vehicleId} />
      <AlternatorCard vehicleId={vehicleId} />
    </Columns>
  );
}

function LifeCard({ vehicleId }: { vehicleId: string }): ReactElement {
  const t = useWording();
  const { values, greyed } = useShownReading(vehicleId, (reading) => ({
    healthPct: reading.healthPct,
    months: monthsLeftOf(reading),
    replaceSoon: isNearItsEnd(reading),
  }));
  const months = values?.months ?? null;

  return (
    <VitalCard icon="health" label={t.battery.remainingLife}>
      <Text
        variant="figure"
        tone={values && !greyed ? toneOfHealth(values.healthPct) : 'third'}
        tabular
      >
        {values ? t.format.percent(values.healthPct) : '–'}
        <Text variant="caption" tone="second">{` ${t.battery.health}`}</Text>
      </Text>
      <Text variant="caption" tone="second">
        {months === null ? t.battery.monthsUnknown : t.battery.monthsLeft(months)}
      </Text>
      {values?.replaceSoon && (
        <Text variant="label" tone="low" style={styles.foot}>
          {t.battery.replaceSoon}
        </Text>
      )}
    </VitalCard>
  );
}

function AlternatorCard({ vehicleId }: { vehicleId: string }): ReactElement {
  const t = useWording();
  const navigation = useNavigation();
  const now = useClockStore((clock) => clock.now);
  const checking = useLiveStore((live) => live.checking);
  const readable = useReadable(vehicleId);
  const { status, old, detail, due } = useVehicle(vehicleId, (vehicle) => {
    const { at, ...result } = alternatorResultOf(vehicle, now);
    const isNow = stateAt(vehicle, now) === 'running' && at === vehicle.battery.latest?.takenAt;
    const lastSeen =
      at === null
        ? t.battery.needsEngine
        : `${t.battery.seenOn(nearDayText(t, at, now))}\n${t.battery.unknownNow}`;
    return {
      ...result,
      detail: isNow ? t.battery.engineRunning : lastSeen,
      due: isCheckDue(vehicle, now),
    };
  });

  const check = (): void => navigation.navigate('Check', { vehicleId });

  return (
    <VitalCard icon="bolt" label={t.battery.alternator} onPress={readable ? check : undefined}>
      <Text variant="figure" tone={old ? 'third' : ALTERNATOR_TONES[status]}>
        {t.battery.status[status]}
      </Text>
      <Text variant="caption" tone="second">
        {checking ? t.battery.checking : detail}
      </Text>
      {readable && (
        <Inline gap="hair" style={styles.foot}>
          <Text variant="label" tone={due ? 'middling' : 'second'}>
            {due ? t.battery.checkDue : t.battery.checkIt}
          </Text>
          <Icon name="right" tone={due ? 'middling' : 'second'} size={14} />
        </Inline>
      )}
    </VitalCard>
  );
}

interface VitalCardProps {
  icon: IconName;
  label: string;
  onPress?: () => void;
  children: ReactNode;
}

function VitalCard({ icon, label, onPress, children }: VitalCardProps): ReactElement {
  const card = (
    <Card style={[styles.grows, styles.card]}>
      <Inline style={styles.label}>
        <Icon name={icon} size={14} />
        <Text variant="label" tone="second">
          {label}
        </Text>
      </Inline>
      {children}
    </Card>
  );
  return (
    <View role="group" aria-label={label} style={styles.grows}>
      {onPress ? (
        <Touchable style={styles.grows} onPress={onPress}>
          {card}
        </Touchable>
      ) : (
        card
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  card: { gap: SPACE.snug, paddingRight: SPACE.hair },
  label: { gap: 6 },
  foot: { marginTop: 'auto' },
});
