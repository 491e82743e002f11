import type { ReactElement } from 'react';
import { findingOf, VERDICT_OF, type Verdict } from '../../domain/verdict/verdict';
import { useRight, useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { adviceText, reasonText } from '../../i18n/findingText';
import { VERDICT_TONES } from '../../lib/tones';
import { useClockStore } from '../../store/clockStore';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Inline, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { VerdictAction } from './VerdictAction';

const VERDICT_ICONS: Record<Verdict, IconName> = {
  ready: 'ready',
  rechargeSoon: 'batteryLow',
  mayNotStart: 'batteryWarning',
  checkCharging: 'wrench',
  noRecentReading: 'clock',
};

/** Whether the vehicle will start, why, and what to do next. */
export function VerdictCard({ vehicleId }: { vehicleId: string }): ReactElement {
  const t = useWording();
  const now = useClockStore((clock) => clock.now);
  const mayPair = useRight('pairSensor', vehicleId);
  const finding = useVehicle(vehicleId, (vehicle) => findingOf(vehicle, now));
  const reason = useVehicle(vehicleId, (vehicle) => reasonText(t, vehicle, now));
  const nextStep = useVehicle(vehicleId, (vehicle) => adviceText(t, vehicle, now));
  const verdict = VERDICT_OF[finding];
  const tone = VERDICT_TONES[verdict];
  return (
    <Card>
      <Stack gap="hair">
        <Inline gap="tight">
          <Icon name={VERDICT_ICONS[verdict]} tone={tone} size={22} />
          <Text variant="figure" tone={tone} role="heading" aria-level={2}>
            {t.verdict.title[verdict]}
          </Text>
        </Inline>
        <Text>{reason}</Text>
        <Text tone="second">
          {finding === 'noSensor' && !mayPair ? t.sensor.askOwner : nextStep}
        </Text>
      </Stack>
      <VerdictAction vehicleId={vehicleId} />
    </Card>
  );
}
