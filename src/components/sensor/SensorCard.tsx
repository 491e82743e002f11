import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SAME_VISIT_MS } from '../../domain/readings/followActivity';
import { knownSerialOf } from '../../domain/records/vehicle';
import { useRight, useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { account, useAccountStore } from '../../store/clientStore';
import { useClockStore } from '../../store/clockStore';
import { Card, CardHead } from '../ui/Card';
import { ConfirmRow } from '../ui/ConfirmSheet';
import { InfoBadge } from '../ui/InfoBadge';
import { ActionRow } from '../ui/Row';
import { Text } from '../ui/Text';

/** The paired sensor, or the one that an import expects. */
export function SensorCard({ vehicleId }: { vehicleId: string }): ReactElement | null {
  const t = useWording();
  const navigation = useNavigation();
  const mayPair = useRight('pairSensor', vehicleId);
  const sensor = useVehicle(vehicleId, (vehicle) => vehicle.sensor);
  const serial = useVehicle(vehicleId, knownSerialOf);
  if (serial === null) return null;

  const detail = sensor
    ? detailLine([
        t.sensor.title,
        t.sensor.kind[sensor.kind],
        sensor.firmware && t.sensor.firmware(sensor.firmware),
      ])
    : t.sensor.expected;

  return (
    <Card>
      <CardHead icon="bluetooth" title={serial} detail={detail}>
        <InfoBadge topic={t.sensor.title} explanation={t.watch.whenItReads} />
      </CardHead>
      {mayPair && sensor && (
        <ConfirmRow
          icon="unlink"
          label={t.sensor.unpair}
          effect={t.sensor.unpairEffect}
          onConfirm={() => account().sensors.unpair(vehicleId)}
        />
      )}
      {mayPair && !sensor && (
        <ActionRow
          icon="bluetooth"
          label={t.sensor.pair}
          onPress={() => navigation.navigate('PairSensor', { vehicleId })}
        />
      )}
    </Card>
  );
}

/** Right after an account's first pairing, says when the app reads a sensor and when it cannot. */
export function FirstPairingNote({ vehicleId }: { vehicleId: string }): ReactElement | null {
  const t = useWording();
  const now = useClockStore((clock) => clock.now);
  const isFirst = useAccountStore(
    ({ vehicles }) =>
      now - (vehicles.get(vehicleId)?.sensor?.pairedAt ?? 0) < SAME_VISIT_MS &&
      [...vehicles.values()].every(({ id, sensor }) => id === vehicleId || !sensor),
  );
  return isFirst ? (
    <Text variant="caption" tone="second" centered>
      {t.watch.whenItReads}
    </Text>
  ) : null;
}
