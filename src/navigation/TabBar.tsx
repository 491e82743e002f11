import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Icon, type IconName } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { stylesFromPalette } from '../hooks/usePalette';
import { COLUMN, SPACE } from '../lib/theme';

export function tabOptions(title: string, icon: IconName, count = 0): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarBadge: count > 99 ? '99+' : count || undefined,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} tone={focused ? 'middling' : 'third'} size={24} />
    ),
  };
}

/** Unlike the stock bar, it gives a long label the room that it needs, and grows with large text. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, place) => {
          const { title, tabBarIcon, tabBarBadge } = descriptors[key]!.options;
          const focused = place === state.index;
          return (
            <Touchable
              key={key}
              // VoiceOver has no word for a tab.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-selected={focused}
              aria-label={tabBarBadge ? `${title}, ${tabBarBadge}` : title}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              {tabBarIcon?.({ focused, color: '', size: 24 })}
              <Text variant="tab" tone={focused ? 'middling' : 'third'} centered>
                {title}
              </Text>
              {tabBarBadge !== undefined && (
                <Text variant="tab" tone="ink" centered style={styles.badge}>
                  {tabBarBadge}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = stylesFromPalette((palette) => ({
  bar: { borderTopWidth: 1, borderTopColor: palette.outline, backgroundColor: palette.card },
  tabs: { ...COLUMN, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '20%',
    alignItems: 'center',
    gap: 3,
    paddingVertical: SPACE.tight,
  },
  badge: {
    position: 'absolute',
    top: 4,
    left: '50%',
    minWidth: 18,
    marginLeft: 6,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: palette.accent,
  },
}));
