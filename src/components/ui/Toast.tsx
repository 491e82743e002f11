import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { stylesFromPalette } from '../../hooks/usePalette';
import { RADII, SPACE } from '../../lib/theme';
import { runToastAction, useToastStore } from '../../store/toastStore';
import { Button } from './Button';
import { Text } from './Text';

/** Just below the header, where neither the keyboard nor a pinned button is. */
const CLEARANCE = 64;

export function Toast(): ReactElement {
  const styles = useStyles();
  const { toast, spoken } = useToastStore();
  const top = useSafeAreaInsets().top + CLEARANCE;
  useAnnouncement(toast?.text);
  useAnnouncement(spoken);
  const action = toast?.action;
  return (
    <View role="status" style={[styles.place, { top }]}>
      {toast && (
        <View style={[styles.toast, !action && styles.passive]}>
          <Text variant="row" centered={!action} style={styles.text}>
            {toast.text}
          </Text>
          {action && <Button label={action.label} onPress={() => runToastAction(action)} />}
        </View>
      )}
    </View>
  );
}

const useStyles = stylesFromPalette((palette) => ({
  place: {
    position: 'absolute',
    left: SPACE.margin,
    right: SPACE.margin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.snug,
    borderRadius: RADII.card,
    backgroundColor: palette.main,
  },
  passive: { pointerEvents: 'none' },
  text: { paddingHorizontal: SPACE.card, paddingVertical: SPACE.tight, color: palette.page },
}));
