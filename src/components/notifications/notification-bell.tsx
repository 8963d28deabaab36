import { MAX_UNREAD_COUNT } from '@loupe/domain/notifications/schemas';
import { router } from 'expo-router';

import { IconButton } from '@/components/ui/icon-button';
import { useUnreadSummary } from '@/data/notifications';

export function formatUnreadCount(count: number): string {
  return count < MAX_UNREAD_COUNT ? `${count} unread` : `${MAX_UNREAD_COUNT} or more unread`;
}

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
