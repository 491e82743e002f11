import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Vehicle } from '../../domain/records/vehicle';
import { useRight } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { adviceText, outlookText } from '../../i18n/findingText';
import { detailLine } from '../../i18n/formats';
import { Card, CardHead } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Inline, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BatteryGauge } from '../vehicle/BatteryGauge';
import { NextDeadlineRow } from './NextDeadline';
import { ReadShortcut } from './ReadShortcut';
import { ParkedChip, StatusChips } from './StatusChips';
import { useGlance } from './useGlance';

interface GaugeCardProps {
  vehicle: Vehicle;
  /** It has the screen to itself, whose footer then holds Read now. */
  alone: boolean;
  onPress: (vehicleId: string) => void;
}

/** One of one or two vehicles: its gauge, the next thing to do, and its next deadline. */
export const GaugeCard = memo(function GaugeCard({
  vehicle,
  alone,
  onPress,
}: GaugeCardProps): ReactElement {
  const t = useWording();
  const { height, fontScale } = useWindowDimensions();
  const { now, reading, finding, verdict, charge, readAgo, shared } = useGlance(vehicle);
  const mayPair = useRight('pairSensor', vehicle.id);
  const gauge = <BatteryGauge socPct={reading?.socPct ?? 0} tone={charge.tone} />;
  const figure = reading && (
    <View>
      <Text variant={alone ? 'gauge' : 'title'} tone={charge.figureTone} centered tabular>
        {t.format.percent(reading.socPct)}
      </Text>
      {alone && (
        <Text variant="row" tone="second" centered tabular>
          {t.format.volts(reading.voltageMv)}
        </Text>
      )}
    </View>
  );
  const words = (
    <Stack gap="hair" style={!alone && [styles.beside, { flexBasis: 130 * fontScale }]}>
      <Text variant={alone ? 'figure' : 'heading'} tone={verdict.tone}>
        {verdict.title}
      </Text>
      {alone && <Text>{outlookText(t, finding, vehicle, now)}</Text>}
      <Text tone="second">
        {finding === 'noSensor' && !mayPair ? t.sensor.askOwner : adviceText(t, vehicle, now)}
      </Text>
    </Stack>
  );

  return (
    <Card>
      <Touchable onPress={() => onPress(vehicle.id)}>
        <Stack gap={alone ? 'margin' : 'tight'}>
          <CardHead
            icon={vehicle.type}
            title={vehicle.name}
            detail={detailLine([vehicle.plate, shared, readAgo])}
          >
            {alone ? <Icon name="right" tone="third" /> : figure}
          </CardHead>
          {alone ? (
            <>
              <View>
                {/* On a small phone the gauge gives way, so that the verdict stays in view. */}
                <View style={[styles.largeGauge, { maxWidth: Math.max(140, (height - 300) / 2) }]}>
                  {gauge}
                </View>
                {figure}
              </View>
              {words}
            </>
          ) : (
            <Inline wrap gap="gap">
              <View style={styles.smallGauge}>{gauge}</View>
              {words}
            </Inline>
          )}
          <StatusChips vehicle={vehicle}>
            {!alone && <ParkedChip vehicle={vehicle} now={now} />}
          </StatusChips>
        </Stack>
      </Touchable>
      <NextDeadlineRow vehicle={vehicle} />
      {!alone && <ReadShortcut vehicleId={vehicle.id} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  smallGauge: { width: '40%', maxWidth: 150 },
  largeGauge: { width: '100%', alignSelf: 'center' },
  beside: { flexGrow: 1, flexShrink: 1 },
});
