import { useEffect, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** A finger that has just lifted is often about to land again. */
const LET_GO_AFTER_MS = 1200;

/** Whether a list is under a finger, and the props that tell. */
export function useFingerHold(): { held: boolean; listProps: ScrollViewProps } {
  const [finger, setFinger] = useState<'down' | 'lifted' | 'away'>('away');

  useEffect(() => {
    if (finger !== 'lifted') return;
    const timer = setTimeout(() => setFinger('away'), LET_GO_AFTER_MS);
    return () => clearTimeout(timer);
  }, [finger]);

  const press = (): void => setFinger('down');
  const lift = (): void => setFinger('lifted');
  return {
    held: finger !== 'away',
    // A drag cancels the touch, so it counts as a press of its own.
    listProps: {
      onTouchStart: press,
      onTouchEnd: lift,
      onTouchCancel: lift,
      onScrollBeginDrag: press,
      onScrollEndDrag: lift,
    },
  };
}
