import { notificationRoutes } from '@loupe/domain/notifications/routes';
import { MutationObserver, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import type { Account } from './account';
import { useAccount } from './account-context';
import { createPagedQueryOptions, refreshQueries } from './query-client';

const NOTIFICATIONS_KEY = ['notifications'];

export function useNotifications() {
  const { api } = useAccount();
  return useInfiniteQuery(
    createPagedQueryOptions([...NOTIFICATIONS_KEY, 'list'], (cursor) =>
      api.callRoute(notificationRoutes.list, { query: { cursor } }),
    ),
  );
}

export function useUnreadSummary() {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...NOTIFICATIONS_KEY, 'unread'],
    queryFn: () => api.callRoute(notificationRoutes.getUnread, {}),
  });
}

export function useMarkAllRead() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (upToId: string) =>
      api.callRoute(notificationRoutes.markAllRead, { body: { upToId } }),
    onSuccess: () => refreshQueries(queryClient, NOTIFICATIONS_KEY),
  });
}

export function markNotificationRead(account: Account, id: string): void {
  sendReadReceipt(account, () =>
    account.api.callRoute(notificationRoutes.markRead, { params: { id } }),
  );
}

export function markTargetRead(account: Account, targetRoute: string): void {
  sendReadReceipt(account, () =>
    account.api.callRoute(notificationRoutes.markAllRead, { body: { targetRoute } }),
  );
}

/** Waits while offline. A failure raises no banner, because the unread mark stays to show it. */
function sendReadReceipt({ queryClient }: Account, mutationFn: () => Promise<unknown>): void {
  const observer = new MutationObserver(queryClient, {
    mutationFn,
    networkMode: 'online',
    meta: { showsErrorInline: true },
    onSuccess: () => refreshQueries(queryClient, NOTIFICATIONS_KEY),
  });
  observer.mutate().catch(() => undefined);
}

export function subscribeToNotifications(account: Account): void {
  const { socket, banners, queryClient, services } = account;
  socket.addListener('notification.new', ({ id, type, title, body, targetRoute, isMuted }) => {
    const onOpen = () => markNotificationRead(account, id);
    if (!isMuted) banners.showBanner({ tone: 'accent', title, body, targetRoute, onOpen });
    // Account activity changes the profile, the slots, the tickets and which actions are allowed.
    void refreshQueries(queryClient, type === 'account' ? undefined : NOTIFICATIONS_KEY);
  });

  const pushGateway = services.createPushGateway?.(account);
  // A push can arrive while the socket is down.
  pushGateway?.onNotification(() => {
    if (!socket.isReady) void refreshQueries(queryClient);
  });
  void pushGateway?.register();
}
