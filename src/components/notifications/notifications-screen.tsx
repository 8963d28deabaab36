import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { StackScreen } from '@/components/ui/stack-screen';
import { useOfflineRefusal } from '@/data/network';
import { useMarkAllRead, useNotifications, useUnreadSummary } from '@/data/notifications';

import { NotificationCard } from './notification-card';
import { formatUnreadCount } from './unread-count';

export function NotificationsScreen() {
  const query = useNotifications();
  const unreadCount = useUnreadSummary().data?.count ?? 0;
  const newestId = query.data?.[0]?.id;

  return (
    <StackScreen
      title="Notifications"
      subtitle={unreadCount > 0 ? formatUnreadCount(unreadCount) : undefined}
      actions={
        <IconButton
          icon="settings-outline"
          label="Notification settings"
          onPress={() => router.navigate('/settings')}
        />
      }
      footer={unreadCount > 0 && newestId && <MarkAllReadButton upToId={newestId} />}
    >
      <PagedList
        query={query}
        data={query.data}
        renderItem={({ item }) => <NotificationCard notification={item} />}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title="No notifications yet"
            message="New requests, messages, payouts and changes to your account will appear here."
          />
        }
      />
    </StackScreen>
  );
}

function MarkAllReadButton({ upToId }: { upToId: string }) {
  const markAllRead = useMarkAllRead();
  return (
    <Button
      label="Mark all read"
      variant="secondary"
      icon="checkmark-done"
      refusal={useOfflineRefusal('mark these read')}
      isLoading={markAllRead.isPending}
      onPress={() => markAllRead.mutate(upToId)}
    />
  );
}
