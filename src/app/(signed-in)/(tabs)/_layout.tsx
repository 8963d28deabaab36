import { Tabs } from 'expo-router/js-tabs';

import { BackgroundTasks } from '@/components/shell/background-tasks';
import { TabBar } from '@/components/shell/tab-bar';

/** This layout stays mounted beneath every pushed screen. */
export default function TabsLayout() {
  return (
    <>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
      <BackgroundTasks />
    </>
  );
}
