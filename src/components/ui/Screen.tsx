import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../hooks/usePalette';
import { useWording } from '../../hooks/useWording';
import { COLUMN, SPACE, type StatusTone } from '../../lib/theme';
import { IconButton } from './Button';
import { Captioned } from './Captioned';
import { Haze } from './Haze';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

const CRAMPED_WIDTH = 300;

export interface ScreenProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  /** Buttons at the right of the title. */
  actions?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  haze?: StatusTone;
  /** A tab bar below it already keeps clear of the home bar. */
  inTabs?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onBack,
  actions,
  footer,
  haze = 'middling',
  inTabs,
  children,
}: ScreenProps): ReactElement {
  const t = useWording();
  const { top, bottom } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const frame = { backgroundColor: usePalette().page, paddingTop: top };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, frame]}>
      <Haze tone={haze} />
      {title !== undefined && (
        <Inline wrap={!onBack} gap="snug" style={styles.header}>
          {onBack && <IconButton icon="left" label={t.common.back} onPress={onBack} />}
          <Captioned caption={subtitle} style={onBack ? styles.besideBack : styles.unbroken}>
            <Text
              role="heading"
              variant={onBack ? 'heading' : width / fontScale < CRAMPED_WIDTH ? 'figure' : 'title'}
            >
              {title}
            </Text>
          </Captioned>
          {actions && <Inline gap="snug">{actions}</Inline>}
        </Inline>
      )}
      <View style={[styles.fill, !inTabs && { paddingBottom: bottom }]}>
        {children}
        {footer && (
          <Stack gap="tight" style={styles.footer}>
            {footer}
          </Stack>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    ...COLUMN,
    minHeight: 68,
    alignContent: 'center',
    paddingHorizontal: SPACE.margin,
    paddingVertical: SPACE.tight,
  },
  besideBack: { marginLeft: SPACE.tight },
  // The buttons move below a large title before they squeeze it.
  unbroken: { flexBasis: 'auto' },
  body: { ...COLUMN, flexGrow: 1, paddingHorizontal: SPACE.margin, paddingBottom: SPACE.margin },
  spaced: { gap: SPACE.gap },
  footer: { ...COLUMN, paddingHorizontal: SPACE.margin, paddingVertical: SPACE.gap },
});

/** What makes any scrolling view the body of a screen. */
export const BODY_PROPS = {
  contentContainerStyle: styles.body,
  keyboardShouldPersistTaps: 'handled',
  // So that a keyboard can scroll it even when it holds no control.
  tabIndex: 0,
} satisfies ScrollViewProps;

export function ScreenBody({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactElement {
  return (
    <ScrollView ref={ref} {...BODY_PROPS} contentContainerStyle={[styles.body, styles.spaced]}>
      {children}
    </ScrollView>
  );
}
