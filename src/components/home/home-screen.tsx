import { formatGreeting } from '@loupe/domain/text/greeting';
import { getMonthName, getWeekdayName } from '@loupe/domain/time/format';

import { NotificationBell } from '@/components/notifications/notification-bell';
import { ProfileStatusNotice } from '@/components/profile/profile-status-notice';
import { SetupChecklist } from '@/components/profile/setup-checklist';
import { ScrollBody } from '@/components/ui/scroll-body';
import { TabScreen } from '@/components/ui/tab-screen';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/data/account-context';
import { useIsOnline } from '@/data/network';
import { useProfile } from '@/data/profile';
import { refreshQueries } from '@/data/query-client';
import { useClock, useToday } from '@/hooks/use-clock';

import { NextVisitCard } from './next-visit-card';
import { OpenTasks } from './open-tasks';
import { SummaryTiles } from './summary-tiles';
import { TodayVisits } from './today-visits';

export function HomeScreen() {
  const { queryClient } = useAccount();
  const { name, status } = useProfile();
  const today = useToday();
  const greeting = useClock(({ minuteOfDay }) => formatGreeting(name, minuteOfDay));
  const isOnline = useIsOnline();
  const isApproved = status === 'approved';
  const refreshAll = () => refreshQueries(queryClient);
  const subtitle = (
    <>
      <Text variant="small" color="secondaryText">
        {getWeekdayName(today)} {Number(today.slice(-2))} {getMonthName(today)}
      </Text>
      {isApproved && isOnline && <Tag label="Live" tone="good" />}
    </>
  );

  return (
    <TabScreen title={greeting} subtitle={subtitle} actions={<NotificationBell />}>
      <ScrollBody onRefresh={refreshAll}>
        {!isApproved && <ProfileStatusNotice />}
        <NextVisitCard showsSkeleton={isApproved} />
        {(isApproved || status === 'suspended') && <SummaryTiles />}
        <TodayVisits showsEmptyState={isApproved} onRetry={refreshAll} />
        <OpenTasks />
        <SetupChecklist />
      </ScrollBody>
    </TabScreen>
  );
}
