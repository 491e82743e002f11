import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { DueBattery } from '../../domain/fleet/replacements';
import { currentReading } from '../../domain/records/battery';
import { REPLACE_WITHIN_MONTHS } from '../../domain/verdict/vitals';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { Card, CardHead } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Touchable } from '../ui/Touchable';

export function DueBatteryCard({ vehicle, monthsLeft }: DueBattery): ReactElement {
  const t = useWording();
  const { navigate } = useNavigation();
  const health = t.battery.healthChip(t.format.percent(currentReading(vehicle.battery)!.healthPct));
  return (
    <Touchable onPress={() => navigate('Vehicle', { vehicleId: vehicle.id })}>
      <Card dense>
        <CardHead
          icon={vehicle.type}
          title={vehicle.name}
          detail={detailLine([health, vehicle.plate, vehicle.group])}
        >
          <Chip
            tone={monthsLeft <= REPLACE_WITHIN_MONTHS ? 'low' : 'second'}
            label={monthsLeft === 0 ? t.replacements.dueNow : t.replacements.months(monthsLeft)}
          />
        </CardHead>
      </Card>
    </Touchable>
  );
}
