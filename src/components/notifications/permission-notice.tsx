import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';

import { Notice } from '@/components/ui/notice';
import { TextButton } from '@/components/ui/text-button';
import { useIsAppActive } from '@/hooks/use-is-app-active';
import {
  getNotificationPermission,
  requestNotificationPermission,
} from '@/lib/system-notifications';

/** Shown while the system would block a reminder, whatever the app's own setting says. */
export function PermissionNotice() {
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: getNotificationPermission,
    // A stale query refetches when it is enabled, here on each return from the system settings.
    enabled: useIsAppActive(),
    staleTime: 0,
    networkMode: 'always',
    meta: { isTransient: true },
  });
  if (!permission || permission.granted) return null;

  return (
    <Notice
      tone="caution"
      icon="notifications-off"
      title="Notifications are off on this phone"
      body="Visit reminders can't appear until you allow them."
    >
      {permission.canAskAgain ? (
        <TextButton
          label="Allow notifications"
          onPress={() => void requestNotificationPermission().then(() => refetch())}
        />
      ) : (
        <TextButton label="Open phone settings" onPress={() => void openSettings()} />
      )}
    </Notice>
  );
}
