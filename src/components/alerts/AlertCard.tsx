import * as Haptics from 'expo-haptics';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { isOpenAlert, type Alert } from '../../domain/records/alert';
import { useAction } from '../../hooks/useAction';
import { useRight, useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { alertMeaning, alertTitle } from '../../i18n/alertText';
import { fillOf, RADII, SPACE } from '../../lib/theme';
import { acknowledgeAlert } from '../../store/batteryActions';
import { useAccountStore } from '../../store/clientStore';
import { showToast } from '../../store/toastStore';
import { FailureBanner } from '../ui/Banner';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Inline } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AnswerButton, answerFor } from '../vehicle/AlternatorAnswers';
import { AlertDetails } from './AlertDetails';
import { AlertHead } from './AlertHead';
import { openNoteSheet } from './AlertNoteSheet';
import { AlertRemarks } from './AlertRemarks';

interface AlertCardProps {
  vehicleId: string;
  alert: Alert;
  /** For a list across the fleet. */
  showVehicle?: boolean;
}

/** A fleet's list can lag behind the store, and so still hold a vehicle that has gone. */
export function AlertCard(props: AlertCardProps): ReactElement | null {
  const exists = useAccountStore(({ vehicles }) => vehicles.has(props.vehicleId));
  return exists ? <SwipeableAlert {...props} /> : null;
}

function SwipeableAlert({ vehicleId, alert, showVehicle }: AlertCardProps): ReactElement {
  const t = useWording();
  const swipeable = useRef<SwipeableMethods>(null);
  const [unfolded, setUnfolded] = useState(false);
  const mayEdit = useRight('editVehicle', vehicleId);
  const answer = useVehicle(vehicleId, (vehicle) => answerFor(vehicle, alert, mayEdit));
  const open = isOpenAlert(alert);

  const acknowledge = useAction(async () => {
    await acknowledgeAlert(vehicleId, alert).finally(() => swipeable.current?.close());
    showToast(t.alerts.acknowledged, {
      label: t.alertNote.add,
      run: async () => openNoteSheet(vehicleId, alert),
    });
    await Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  });

  return (
    <Swipeable
      ref={swipeable}
      enabled={open}
      renderLeftActions={() => <SwipeTarget />}
      renderRightActions={() => <SwipeTarget />}
      onSwipeableWillOpen={acknowledge.run}
    >
      <Card role="group" aria-label={alertTitle(t, alert)} style={styles.card}>
        <Inline gap="tight">
          <Touchable
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
            style={styles.head}
          >
            <AlertHead
              vehicleId={vehicleId}
              alert={alert}
              showVehicle={showVehicle}
              unfolded={unfolded}
            />
          </Touchable>
          {open && (
            <IconButton icon="check" label={t.alerts.acknowledge} onPress={acknowledge.run} />
          )}
        </Inline>
        {(unfolded || (open && answer)) && <Text tone="second">{alertMeaning(t, alert)}</Text>}
        {open && answer && <AnswerButton vehicleId={vehicleId} answer={answer} />}
        {unfolded && <AlertDetails vehicleId={vehicleId} alert={alert} showVehicle={showVehicle} />}
        <FailureBanner failure={acknowledge.failure} />
        <AlertRemarks vehicleId={vehicleId} alert={alert} />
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
  card: { gap: SPACE.tight, paddingVertical: SPACE.gap },
  head: { flex: 1 },
  target: {
    width: 120,
    margin: SPACE.hair,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: fillOf('good'),
  },
});
