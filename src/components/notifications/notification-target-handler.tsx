import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '@/data/account-context';
import { markNotificationRead, markTargetRead, useUnreadSummary } from '@/data/notifications';
import { useIsAppActive } from '@/hooks/use-is-app-active';
import { isTabPath, openPath } from '@/lib/navigation';
import { subscribeToNotificationTaps } from '@/lib/system-notifications';

/** Opens a tapped system notification's screen, and marks the open screen's notifications read. */
export function NotificationTargetHandler() {
  const account = useAccount();
  const pathname = usePathname();
  const isAppActive = useIsAppActive();
  const { data: unread, dataUpdatedAt } = useUnreadSummary();

  useEffect(
    () =>
      subscribeToNotificationTaps(({ id, targetRoute }) => {
        if (id) markNotificationRead(account, id);
        openPath(targetRoute);
      }),
    [account],
  );

  // A tab shows many things, so opening one does not mean that the user has seen this one.
  const isViewingTarget =
    isAppActive && !isTabPath(pathname) && unread?.targetRoutes.includes(pathname);
  useEffect(() => {
    if (isViewingTarget) markTargetRead(account, pathname);
  }, [account, pathname, isViewingTarget, dataUpdatedAt]);

  return null;
}
