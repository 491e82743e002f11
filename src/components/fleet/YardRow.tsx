import type { ReactElement } from 'react';
import { currentReading } from '../../domain/records/battery';
import type { Vehicle } from '../../domain/records/vehicle';
import { verdictOf } from '../../domain/verdict/verdict';
import { isWorn } from '../../domain/verdict/vitals';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { VERDICT_TONES } from '../../lib/tones';
import type { YardOutcome } from '../../store/clientStore';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export type YardResult = YardOutcome | 'noSensor';

interface YardRowProps {
  vehicle: Vehicle;
  result: YardResult;
  now: number;
}

export function YardRow({ vehicle, result, now }: YardRowProps): ReactElement {
  const t = useWording();
  const { name, plate, type, battery } = vehicle;
  const reading = currentReading(battery);
  if (result !== 'read' || !reading) {
    return (
      <Row
        icon={result === 'read' ? type : 'bluetoothOff'}
        label={name}
        detail={detailLine([t.yard.outcome[result], plate])}
      />
    );
  }

  const { socPct, healthPct } = reading;
  const verdict = verdictOf(vehicle, now);
  const wear = isWorn(vehicle) && t.yard.worn(t.format.percent(healthPct));
  const onlyWorn = wear && verdict === 'ready';
  return (
    <Row
      icon={onlyWorn ? 'batteryWarning' : type}
      label={name}
      detail={detailLine([!onlyWorn && t.verdict.title[verdict], wear, plate])}
    >
      <Text variant="button" tone={onlyWorn ? 'low' : VERDICT_TONES[verdict]}>
        {t.format.percent(socPct)}
      </Text>
    </Row>
  );
}
