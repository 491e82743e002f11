import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;
const SHIELD_SIZE = 64;

const useShieldStore = create<{ place: { left: number; top: number } | null }>(() => ({
  place: null,
}));

let timer: ReturnType<typeof setTimeout> | undefined;

export function shieldTap(tap?: GestureResponderEvent): void {
  const { pageX, pageY } = tap?.nativeEvent ?? {};
  // A keyboard or a screen reader presses without a place, and never twice by mistake.
  if (!pageX || !pageY) return;
  clearTimeout(timer);
  useShieldStore.setState({
    place: { left: pageX - SHIELD_SIZE / 2, top: pageY - SHIELD_SIZE / 2 },
  });
  timer = setTimeout(() => useShieldStore.setState({ place: null }), DOUBLE_TAP_MS);
}

/**
 * Covers the place of the last tap for a moment, so that the second half of a double tap cannot
 * reach the row, button or screen that has just moved there. Each window draws one, above all else.
 */
export function TapShield(): ReactElement | null {
  const place = useShieldStore((shield) => shield.place);
  return (
    place && (
      <View aria-hidden style={styles.window}>
        <View
          onStartShouldSetResponder={() => true}
          collapsable={false}
          style={[styles.shield, place]}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: SHIELD_SIZE, height: SHIELD_SIZE },
});
