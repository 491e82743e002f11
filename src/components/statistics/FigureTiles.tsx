import type { ReactElement } from 'react';
import type { SeriesFigures } from '../../domain/charts/series';
import { useWording } from '../../hooks/useWording';
import { toneOfCharge } from '../../lib/tones';
import { Tile, Tiles } from '../ui/Tile';

export function FigureTiles({
  charge,
  voltage,
}: {
  charge: SeriesFigures;
  voltage?: SeriesFigures;
}): ReactElement {
  const { statistics, format } = useWording();
  return (
    <Tiles>
      {(['minimum', 'average', 'maximum'] as const).map((figure) => (
        <Tile
          key={figure}
          label={statistics[figure]}
          figure={format.percent(charge[figure])}
          detail={voltage && format.volts(voltage[figure])}
          tone={toneOfCharge(Math.round(charge[figure]))}
        />
      ))}
    </Tiles>
  );
}
