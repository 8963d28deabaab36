import { notificationRoutes, type ReadFilter } from '@loupe/domain/notifications/routes';
import type { UnreadSummary } from '@loupe/domain/notifications/schemas';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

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

export function useUnreadSummary(): UnreadSummary | undefined {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...NOTIFICATIONS_KEY, 'unread'],
    queryFn: () => api.callRoute(notificationRoutes.getUnread, {}),
  }).data;
}

export function useMarkAllRead() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (body: ReadFilter) => api.callRoute(notificationRoutes.markAllRead, { body }),
    onSuccess: () => refreshQueries(queryClient, NOTIFICATIONS_KEY),
  });
}

export function subscribeToNotifications({ socket, banners, queryClient }: Account): void {
  socket.addListener('notification.new', ({ type, title, body, targetRoute, isMuted }) => {
    if (!isMuted) banners.showBanner({ tone: 'accent', title, body, targetRoute });
    // Account activity changes the profile, the slots, the tickets and which actions are allowed.
    void refreshQueries(queryClient, type === 'account' ? undefined : NOTIFICATIONS_KEY);
  });
}
