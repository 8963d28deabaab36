import { router } from 'expo-router';

import { IconButton } from '@/components/ui/icon-button';
import { useUnreadSummary } from '@/data/notifications';

import { formatUnreadCount } from './unread-count';

export function NotificationBell() {
  const unreadCount = useUnreadSummary().data?.count ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${formatUnreadCount(unreadCount)}` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
