import { Tabs } from 'expo-router/js-tabs';

import { GestureViewPrefetch } from '@/components/gestures/gesture-views';
import { TabBar } from '@/components/shell/tab-bar';
import { useRequests } from '@/data/bookings/queries';
import { usePrefetchedDetails } from '@/data/bookings/today';
import { useVisitReminders } from '@/data/bookings/visit-reminders';
import { useToday } from '@/hooks/use-clock';

export default function TabsLayout() {
  const { requests, requestCount } = useRequests();
  // This layout stays mounted beneath every pushed screen.
  usePrefetchedDetails(useToday());
  useVisitReminders();
  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <TabBar
            {...props}
            requestCount={requestCount}
            hasFirstScreenLoaded={requests !== undefined}
          />
        )}
      />
      {/* On a weak connection, the first screen's data goes first. */}
      {requests && <GestureViewPrefetch />}
    </>
  );
}
