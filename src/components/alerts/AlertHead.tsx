import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Alert } from '../../domain/records/alert';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { alertEndingText, alertLimitText, alertTitle, worstValueText } from '../../i18n/alertText';
import { detailLine } from '../../i18n/formats';
import { toneOfAlert } from '../../lib/tones';
import { Icon } from '../ui/Icon';
import { Inline, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

interface AlertHeadProps {
  vehicleId: string;
  alert: Alert;
  showVehicle?: boolean;
  unfolded: boolean;
}

/** What a folded alert shows: whose it is, its kind, its value with the limit, its weight and time. */
export function AlertHead({
  vehicleId,
  alert,
  showVehicle,
  unfolded,
}: AlertHeadProps): ReactElement {
  const t = useWording();
  const { name, plate, limit } = useVehicle(vehicleId, (vehicle) => ({
    name: vehicle.name,
    plate: vehicle.plate,
    limit: alertLimitText(t, alert, vehicle),
  }));
  const tone = toneOfAlert(alert);

  return (
    <Stack gap="hair">
      {showVehicle && (
        <Text variant="button">
          {name}
          {plate ? <Text variant="label" tone="second">{`  ${plate}`}</Text> : null}
        </Text>
      )}
      <Inline style={styles.title}>
        <Icon name={alert.recoveredAt === null ? alert.severity : 'check'} tone={tone} size={16} />
        <Text variant={showVehicle ? 'row' : 'heading'} tone={tone}>
          {alertTitle(t, alert)}
        </Text>
      </Inline>
      <Text variant="row" tone={tone === 'third' ? 'second' : 'main'} tabular>
        {alert.recoveredAt === null
          ? t.format.alertValue(alert)
          : t.check.was(worstValueText(t, alert))}
        <Text variant="caption" tone="second">{` · ${limit}`}</Text>
      </Text>
      <Inline gap="snug">
        <Text variant="caption" tone="second">
          {detailLine([
            t.alerts.severity[alert.severity],
            t.format.dayAndTime(alert.episodeAt),
            alertEndingText(t, alert),
          ])}
        </Text>
        <Icon name={unfolded ? 'up' : 'down'} tone="third" size={14} />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { gap: 6 },
});
