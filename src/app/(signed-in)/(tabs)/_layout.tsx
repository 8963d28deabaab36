import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/shell/tab-bar';
import { useBookings } from '@/data/bookings';

export default function TabsLayout() {
  const requestCount = useBookings('requests').data?.length ?? 0;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} requestCount={requestCount} />}
    />
  );
}
