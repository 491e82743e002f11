import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { stylesFromPalette } from '../../hooks/usePalette';
import { RADII, SPACE } from '../../lib/theme';
import { useToastStore } from '../../store/toastStore';
import { Text } from './Text';

/** Just below the header, where neither the keyboard nor a pinned button is. */
const CLEARANCE = 64;

export function Toast(): ReactElement {
  const styles = useStyles();
  const { toast, spoken } = useToastStore();
  const top = useSafeAreaInsets().top + CLEARANCE;
  useAnnouncement(toast);
  useAnnouncement(spoken);
  return (
    <View role="status" style={[styles.place, { top }]}>
      {toast !== null && (
        <Text variant="row" centered style={styles.toast}>
          {toast}
        </Text>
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
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: SPACE.margin,
    paddingVertical: SPACE.gap,
    borderRadius: RADII.card,
    overflow: 'hidden',
    color: palette.page,
    backgroundColor: palette.main,
  },
}));
