import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { MOTION_MS, SPACE } from '../../lib/theme';
import { Columns, Stack } from './Layout';
import { SlidingPanel } from './SlidingPanel';
import { TapShield } from './TapShield';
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
  title: { flexShrink: 0, paddingHorizontal: SPACE.margin, paddingBottom: SPACE.gap },
  body: { paddingHorizontal: SPACE.margin, gap: SPACE.gap },
  buttons: { padding: SPACE.margin },
});
