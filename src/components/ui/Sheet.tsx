import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { stylesFromPalette } from '../../hooks/usePalette';
import { COLUMN, MOTION_MS, RADII, SPACE } from '../../lib/theme';
import { Columns, Stack } from './Layout';
import { shieldTap, TapShield } from './TapShield';
import { Text } from './Text';

export interface SheetControl {
  open: boolean;
  onClose: () => void;
}

const LockContext = createContext<(locked: boolean) => void>(() => undefined);

/** While `locked`, neither the scrim nor the back gesture closes the sheet that this is in. */
export function useSheetLock(locked: boolean): void {
  const setLocked = use(LockContext);
  useLayoutEffect(() => {
    if (!locked) return;
    setLocked(true);
    return () => setLocked(false);
  }, [locked, setLocked]);
}

/** Slides up over the screen. Its children are mounted afresh each time that it opens. */
export function Sheet({
  open,
  onClose,
  title,
  children,
}: SheetControl & { title: string; children: ReactNode }): ReactElement | null {
  const [shown, setShown] = useState(open);
  if (open && !shown) setShown(true);
  const [locked, setLocked] = useState(false);
  function dismiss(): void {
    if (!locked) onClose();
  }

  useEffect(() => {
    if (open || !shown) return;
    const timer = setTimeout(() => setShown(false), MOTION_MS.sheetOut);
    return () => clearTimeout(timer);
  }, [open, shown]);

  if (!shown) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={dismiss}
      aria-label={title}
    >
      <SlidingPanel open={open} onClose={dismiss}>
        <Text variant="figure" role="heading" style={layout.title}>
          {title}
        </Text>
        <LockContext value={setLocked}>{children}</LockContext>
      </SlidingPanel>
      <TapShield />
    </Modal>
  );
}

function SlidingPanel({
  open,
  onClose,
  children,
}: SheetControl & { children: ReactNode }): ReactElement {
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
      style={[layout.window, { paddingTop: top + SPACE.margin }]}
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
        style={[styles.panel, { paddingBottom: bottom }, !open && layout.leaving, slide]}
        onAccessibilityEscape={onClose}
      >
        <View style={styles.handle} />
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A sheet's scrolling content, with its buttons pinned below. */
export function SheetBody({
  buttons,
  children,
}: {
  buttons: ReactElement[];
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.body}>
        {children}
      </ScrollView>
      <Stack style={layout.buttons}>
        <Columns>{buttons}</Columns>
      </Stack>
    </>
  );
}

const layout = StyleSheet.create({
  window: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  leaving: { pointerEvents: 'none' },
  title: { flexShrink: 0, paddingHorizontal: SPACE.margin, paddingBottom: SPACE.gap },
  body: { paddingHorizontal: SPACE.margin, gap: SPACE.gap },
  buttons: { padding: SPACE.margin },
});

const useStyles = stylesFromPalette((palette) => ({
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
