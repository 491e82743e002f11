import * as Haptics from 'expo-haptics';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { isOpenAlert, type Alert } from '../../domain/records/alert';
import { useAction } from '../../hooks/useAction';
import { useWording } from '../../hooks/useWording';
import { createTapGuard } from '../../lib/tapGuard';
import { fillOf, RADII, SPACE } from '../../lib/theme';
import { acknowledgeAlert } from '../../store/batteryActions';
import { VehicleLink } from '../fleet/VehicleLink';
import { PendingChip } from '../sync/PendingChip';
import { FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card, CardHead } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Inline } from '../ui/Layout';
import { Text } from '../ui/Text';
import { AlertClosure } from './AlertClosure';

const oneTapOnly = createTapGuard();

interface AlertCardProps {
  vehicleId: string;
  alert: Alert;
  /** Given in a list across the fleet. */
  vehicleName?: string;
}

export function AlertCard({ vehicleId, alert, vehicleName }: AlertCardProps): ReactElement {
  const t = useWording();
  const swipeable = useRef<SwipeableMethods>(null);
  const acknowledge = useAction(async () => {
    await acknowledgeAlert(vehicleId, alert).finally(() => swipeable.current?.close());
    await Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  });

  const open = isOpenAlert(alert);
  const severityTone = alert.severity === 'critical' ? 'critical' : 'middling';
  const tone = open && alert.recoveredAt === null ? severityTone : 'second';
  const title = t.alerts.title[alert.type];

  return (
    <Swipeable
      ref={swipeable}
      enabled={open}
      renderLeftActions={() => <SwipeTarget />}
      renderRightActions={() => <SwipeTarget />}
      onSwipeableWillOpen={acknowledge.run}
    >
      <Card role="group" aria-label={title}>
        {vehicleName !== undefined && (
          <VehicleLink vehicleId={vehicleId} name={vehicleName} tab="alerts" />
        )}
        <CardHead
          icon={alert.severity}
          iconTone={tone}
          title={title}
          detail={t.format.dayAndTime(alert.episodeAt)}
        >
          <Text variant="heading" tone={tone} tabular>
            {t.format.alertValue(alert)}
          </Text>
        </CardHead>
        <Inline wrap>
          <Chip tone={tone} label={t.alerts.severity[alert.severity]} />
          {alert.recoveredAt !== null && (
            <Chip
              icon="check"
              tone="good"
              label={alert.briefDip ? t.alerts.briefDip : t.alerts.recovered}
            />
          )}
          <PendingChip
            vehicleId={vehicleId}
            about={({ type, data }) => type === 'alert.acknowledge' && data.type === alert.type}
          />
        </Inline>
        <Text tone="second">{`${t.alerts.meaning[alert.type]} ${t.alerts.advice[alert.type]}`}</Text>
        <FailureBanner failure={acknowledge.failure} />
        {open ? (
          <Button
            kind="secondary"
            icon="check"
            label={t.alerts.acknowledge}
            onPress={oneTapOnly(acknowledge.run)}
          />
        ) : (
          <AlertClosure vehicleId={vehicleId} alert={alert} />
        )}
      </Card>
    </Swipeable>
  );
}

function SwipeTarget(): ReactElement {
  return (
    <View style={styles.target}>
      <Icon name="check" tone="ink" size={28} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: 120,
    margin: SPACE.hair,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: fillOf('good'),
  },
});
