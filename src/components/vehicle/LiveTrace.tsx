import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { traceGeometry } from '../../domain/check/traceGeometry';
import { hasSmartAlternator } from '../../domain/records/battery';
import { chargingBand, limitsOf } from '../../domain/records/voltageLimits';
import { usePalette } from '../../hooks/usePalette';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { fillOf, SPACE } from '../../lib/theme';
import { useLiveStore } from '../../store/clientStore';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface LiveTraceProps {
  vehicleId: string;
  height: number;
  spanMs: number;
}

/** The live voltage against the band that is healthy with the engine running. */
export function LiveTrace({ vehicleId, height, spanMs }: LiveTraceProps): ReactElement | null {
  const t = useWording();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const trace = useLiveStore((live) => live.trace);
  const band = useVehicle(vehicleId, (vehicle) =>
    chargingBand(limitsOf(vehicle), vehicle.battery.latest, hasSmartAlternator(vehicle.battery)),
  );
  if (trace.length === 0) return null;
  const { path, end, bandTop, bandBottom } = traceGeometry(trace, band, { width, height, spanMs });

  return (
    <Card style={styles.card}>
      <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={height}>
          <Rect
            y={bandTop}
            width="100%"
            height={bandBottom - bandTop}
            rx={4}
            fill={fillOf('good')}
            opacity={0.16}
          />
          <Path
            d={path}
            fill="none"
            stroke={palette.voltage}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle cx={end.x} cy={end.y} r={4} fill={palette.voltage} />
        </Svg>
      </View>
      <Text variant="caption" tone="second">
        {t.battery.trace(t.format.voltRange(band))}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.snug, paddingVertical: SPACE.tight },
});
