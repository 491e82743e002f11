import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { stylesFromPalette } from '../../hooks/usePalette';
import { COLUMN, MOTION_MS, RADII, SPACE } from '../../lib/theme';
import { shieldTap } from './TapShield';

/** A sheet's scrim and panel, and how they come and go. */
export function SlidingPanel({
  open,
  onClose,
  children,
}: {
  open: boolean;
  onClose: () => void;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const risen = useSharedValue(0);
  useEffect(() => {
    risen.set(
      withTiming(open ? 1 : 0, { duration: open ? MOTION_MS.sheetIn : MOTION_MS.sheetOut }),
    );
  }, [open, risen]);
  const fade = useAnimatedStyle(() => ({ opacity: risen.get() }));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: `${100 * (1 - risen.get())}%` }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.window, { paddingTop: top + SPACE.margin }]}
    >
      <Animated.View
        aria-hidden
        style={[styles.scrim, fade]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={(tap) => {
          shieldTap(tap);
          onClose();
        }}
      />
      <Animated.View
        style={[styles.panel, { paddingBottom: bottom }, !open && styles.leaving, slide]}
        onAccessibilityEscape={onClose}
      >
        <View style={styles.handle} />
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = stylesFromPalette((palette) => ({
  window: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  leaving: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  panel: {
    ...COLUMN,
    // It must be able to shrink, or the keyboard covers its buttons.
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: palette.card,
  },
  handle: {
    width: 40,
    height: 4,
    marginVertical: SPACE.gap,
    alignSelf: 'center',
    borderRadius: 2,
    backgroundColor: palette.outline,
  },
}));
