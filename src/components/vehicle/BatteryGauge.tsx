import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Rect, type RectProps } from 'react-native-svg';
import { MOTION_MS, type StatusTone } from '../../lib/theme';
import { BatteryDrawing } from './BatteryDrawing';

const SlidingRect = Animated.createAnimatedComponent(Rect);

function SlidingCharge({ width, ...rect }: RectProps & { width: number }): ReactElement {
  const shown = useSharedValue(0);
  useEffect(() => {
    shown.set(withTiming(width, { duration: MOTION_MS.gauge, easing: Easing.out(Easing.cubic) }));
  }, [width, shown]);
  const slide = useAnimatedProps(() => ({ width: Math.max(0, shown.get()) }));
  return <SlidingRect {...rect} animatedProps={slide} />;
}

interface BatteryGaugeProps {
  socPct: number;
  tone: StatusTone;
  charging?: boolean;
  /** The gauge pulses as this turns true. */
  live?: boolean;
}

export const BatteryGauge = memo(function BatteryGauge({
  socPct,
  live,
  ...look
}: BatteryGaugeProps): ReactElement {
  const scale = useSharedValue(1);
  useEffect(() => {
    const beat = { duration: MOTION_MS.pulse };
    if (live) scale.set(withSequence(withTiming(1.04, beat), withTiming(1, beat)));
  }, [live, scale]);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={[styles.wide, pulse]}>
      <BatteryDrawing
        {...look}
        renderCharge={(full) => <SlidingCharge {...full} width={(full.width * socPct) / 100} />}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({ wide: { width: '100%' } });
