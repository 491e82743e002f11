import { memo, type ReactElement } from 'react';
import type { Vehicle } from '../../domain/records/vehicle';
import { useWording } from '../../hooks/useWording';
import { outlookText } from '../../i18n/findingText';
import { detailLine } from '../../i18n/formats';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Inline, Stack } from '../ui/Layout';
import { LevelBar } from '../ui/LevelBar';
import { ChoiceMark } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DueDeadlineChip } from './NextDeadline';
import { ParkedChip, StatusChips } from './StatusChips';
import { useGlance } from './useGlance';
import { VehicleName } from './VehicleLink';

/** The least room that a card takes. */
export const VEHICLE_CARD_HEIGHT = 80;

interface VehicleCardProps {
  vehicle: Vehicle;
  /** In a short list there is room for the reason behind the verdict. */
  roomy?: boolean;
  /** Set while the list is selecting. */
  selected?: boolean;
  onPress: (vehicleId: string) => void;
}

export const VehicleCard = memo(function VehicleCard({
  vehicle,
  roomy,
  selected,
  onPress,
}: VehicleCardProps): ReactElement {
  const t = useWording();
  const { now, reading, finding, verdict, charge, readAgo, shared } = useGlance(vehicle);
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress(vehicle.id)}
    >
      <Card chosen={selected} dense={!roomy}>
        <Inline gap="tight">
          {selected === undefined ? (
            <Icon name={vehicle.type} size={24} />
          ) : (
            <ChoiceMark chosen={selected} />
          )}
          <Stack fill gap="hair">
            <VehicleName name={vehicle.name} detail={detailLine([vehicle.plate, vehicle.group])} />
            <Text variant="caption" tone="second">
              <Text variant="label" tone={verdict.tone}>
                {verdict.title}
              </Text>
              {` · ${detailLine([readAgo, shared])}`}
            </Text>
          </Stack>
          {reading && (
            <Stack gap="hair">
              <Text variant="figure" tone={charge.figureTone} tabular>
                {t.format.percent(reading.socPct)}
              </Text>
              <LevelBar percent={reading.socPct} tone={charge.tone} />
            </Stack>
          )}
        </Inline>
        {roomy && finding !== 'neverRead' && (
          <Text tone="second">{outlookText(t, finding, vehicle, now)}</Text>
        )}
        <StatusChips vehicle={vehicle} dense={!roomy}>
          <DueDeadlineChip vehicle={vehicle} />
          {!roomy && <ParkedChip vehicle={vehicle} now={now} />}
        </StatusChips>
      </Card>
    </Touchable>
  );
});
