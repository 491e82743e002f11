import type { ReactElement } from 'react';
import { DEEP_DISCHARGE_PCT, LOW_CHARGE_PCT } from '../../domain/alerts/alertRules';
import { forecastOf, parkedDrawOf, type DateRange } from '../../domain/forecast/forecast';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { dateRangeText } from '../../i18n/timeText';
import { useClockStore } from '../../store/clockStore';
import { Card, CardHead } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { InfoBadge } from '../ui/InfoBadge';
import { Inline } from '../ui/Layout';
import { Text } from '../ui/Text';

export function ForecastCard({ vehicleId }: { vehicleId: string }): ReactElement {
  const t = useWording();
  const now = useClockStore((clock) => clock.now);
  const { figures, toLow, toDeep, highDrain } = useVehicle(vehicleId, (vehicle) => {
    const forecast = forecastOf(vehicle);
    const draw = parkedDrawOf(vehicle);
    const reaches = (levelPct: number, range?: DateRange | null): string | null =>
      range ? t.forecast.reaches(t.format.percent(levelPct), dateRangeText(t, range, now)) : null;
    const parts = [
      forecast && t.forecast.perDay(t.format.oneDecimal(forecast.rate.likely)),
      draw && (forecast || draw.high) && t.forecast.draw(t.format.count(draw.milliamps)),
    ];
    return {
      figures: detailLine(parts),
      toLow: reaches(LOW_CHARGE_PCT, forecast?.toLow),
      toDeep: reaches(DEEP_DISCHARGE_PCT, forecast?.toDeep),
      highDrain: draw?.high === true,
    };
  });

  return (
    <Card>
      <CardHead icon="falling" title={t.forecast.title} detail={figures || t.forecast.tooLittle}>
        <InfoBadge topic={t.forecast.title} explanation={t.forecast.explanation} />
      </CardHead>
      {(toDeep !== null || highDrain) && (
        <Inline wrap>
          {toLow !== null && <Chip tone="middling" label={toLow} />}
          {toDeep !== null && <Chip tone="low" label={toDeep} />}
          {highDrain && <Chip icon="warning" tone="low" label={t.forecast.highDrain} />}
        </Inline>
      )}
      {highDrain && <Text tone="second">{t.forecast.highDrainAdvice}</Text>}
    </Card>
  );
}
