import { BackgroundTasks } from '@/components/shell/background-tasks';
import { TabBar } from '@/components/shell/tab-bar';
import { TabNavigator } from '@/components/shell/tab-navigator';

/** This layout stays mounted beneath every pushed screen. */
export default function TabsLayout() {
  return (
    <>
      <TabNavigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      />
      <BackgroundTasks />
    </>
  );
}
