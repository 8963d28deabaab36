import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect } from 'react';

// The slowest tabs to open. Mounting them early also caches the wallet for offline use.
const PRELOADED_ROUTE_NAMES = ['bookings', 'wallet', 'availability'];
const PRELOAD_INTERVAL_MS = 200;

/** Mounts one tab at a time, so that a tap in between is answered. */
export function usePreloadedTabs(navigation: BottomTabBarProps['navigation'], isEnabled: boolean) {
  useEffect(() => {
    if (!isEnabled) return;
    function preloadTab(routeName: string) {
      const route = navigation.getState().routes.find(({ name }) => name === routeName);
      // Preloading replaces a route's params, so the current ones are passed again.
      navigation.preload(routeName, route?.params);
    }
    const timers = PRELOADED_ROUTE_NAMES.map((routeName, index) =>
      setTimeout(preloadTab, (index + 1) * PRELOAD_INTERVAL_MS, routeName),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [navigation, isEnabled]);
}
