import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/ui/bottom-bar';
import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useRequests } from '@/data/bookings/queries';

import { usePreloadedTabs } from './use-preloaded-tabs';

const TABS = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'bookings', label: 'Bookings', icon: 'people' },
  { routeName: 'availability', label: 'Availability', icon: 'calendar' },
  { routeName: 'wallet', label: 'Wallet', icon: 'wallet' },
  { routeName: 'account', label: 'Account', icon: 'person-circle' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { requests, requestCount } = useRequests();
  const activeRouteName = state.routes[state.index]?.name;
  usePreloadedTabs(navigation, requests !== undefined);

  return (
    <BottomBar>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const isActive = routeName === activeRouteName;
          const color = isActive ? 'accent' : 'secondaryText';
          const badgeCount = routeName === 'bookings' ? requestCount : 0;
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={badgeCount > 0 ? `${label}, ${badgeCount} to answer` : label}
              aria-selected={isActive}
              onPress={() => navigation.navigate(routeName, undefined, { merge: true })}
              style={styles.tab}
            >
              <Text
                variant="caption"
                color={color}
                weight={isActive ? 'bold' : 'regular'}
                maxFontSizeMultiplier={1.15}
              >
                {label}
              </Text>
              <View style={styles.icon}>
                <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
                <CountBadge count={badgeCount} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  // The label precedes the badge, so that the visible text reads in the order of the tab's name.
  tab: {
    flexDirection: 'column-reverse',
    flexGrow: 1,
    minWidth: '17%',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  icon: { paddingHorizontal: spacing.md },
});
