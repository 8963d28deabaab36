import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/shell/tab-bar';
import { useRequests } from '@/data/bookings/queries';
import { usePrefetchedDetails } from '@/data/bookings/today';
import { useVisitReminders } from '@/data/bookings/visit-reminders';
import { useToday } from '@/hooks/use-clock';

export default function TabsLayout() {
  const { requestCount } = useRequests();
  // This layout stays mounted beneath every pushed screen.
  usePrefetchedDetails(useToday());
  useVisitReminders();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} requestCount={requestCount} />}
    />
  );
}
