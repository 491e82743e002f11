import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ActivityState } from '../../domain/records/battery';
import { temperatureOf } from '../../domain/records/reading';
import { stateAt } from '../../domain/verdict/presentState';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { timeAgoText } from '../../i18n/timeText';
import { toneOfCharge } from '../../lib/tones';
import { useAccountStore } from '../../store/clientStore';
import { useClockStore } from '../../store/clockStore';
import { PendingChip } from '../sync/PendingChip';
import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import { Inline, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { BatteryGauge } from './BatteryGauge';
import { useShownReading } from './useShownReading';

const STATE_ICONS: Record<ActivityState, IconName> = {
  parked: 'parked',
  starting: 'key',
  running: 'engine',
  onCharger: 'plug',
};

/** The gauge, its figure, the line of volts and degrees, what the vehicle does and how fresh that is. */
export function ChargeDisplay({ vehicleId }: { vehicleId: string }): ReactElement {
  const t = useWording();
  const now = useClockStore((clock) => clock.now);
  const unit = useAccountStore(({ profile }) => profile.temperatureUnit);
  const state = useVehicle(vehicleId, (vehicle) => stateAt(vehicle, now));
  const { values, source, greyed } = useShownReading(vehicleId, (reading) => ({
    socPct: reading.socPct,
    charging: reading.alternator === 'ok',
    charge: t.format.percent(reading.socPct),
    volts: t.format.volts(reading.voltageMv),
    degrees: t.format.temperature(temperatureOf(reading), unit),
    ago: timeAgoText(t, reading.takenAt, now),
  }));
  const live = source === 'live';
  const lineTone = greyed ? 'third' : 'middling';

  return (
    <Stack gap="tight">
      <View
        accessible
        role="img"
        aria-label={
          values ? t.battery.gaugeSummary(values.charge, values.volts) : t.battery.neverRead
        }
      >
        <BatteryGauge
          socPct={values?.socPct ?? 0}
          tone={values && !greyed ? toneOfCharge(values.socPct) : 'third'}
          charging={(live && values?.charging) || state === 'onCharger'}
          live={live}
        />
        <Text
          variant="gauge"
          tone={greyed ? 'third' : 'main'}
          centered
          tabular
          style={styles.figure}
        >
          {values?.charge ?? '–'}
        </Text>
        <Text tone="second" centered>
          {t.battery.charge}
        </Text>
      </View>
      <Inline gap="tight" style={styles.centered}>
        {(values ? [values.volts, '·', values.degrees] : ['– V']).map((part, place) => (
          <Text key={place} variant="heading" tone={lineTone} tabular>
            {part}
          </Text>
        ))}
      </Inline>
      <Inline wrap style={styles.centered}>
        {state && <Chip icon={STATE_ICONS[state]} tone="main" label={t.battery.state[state]} />}
        {live ? (
          <Chip icon="bluetooth" tone="good" label={t.battery.live} />
        ) : (
          <Chip icon="clock" label={values ? t.battery.read(values.ago) : t.battery.neverRead} />
        )}
        <PendingChip vehicleId={vehicleId} />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  figure: { marginTop: -8 },
  centered: { justifyContent: 'center' },
});
