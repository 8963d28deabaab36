import { chatRoutes } from '@loupe/domain/chat/routes';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { AccountCore } from '../account';
import { useAccount } from '../account-context';
import { useIsOnline } from '../network';
import { refreshQueries } from '../query-client';

const UNREAD_COUNTS_KEY = ['chat', 'unread'];

/** One query holds the counts of all bookings, so a list of cards makes one request. */
export function useUnreadCount(bookingId: string): number {
  const { api } = useAccount();
  const { data = 0 } = useQuery({
    queryKey: UNREAD_COUNTS_KEY,
    queryFn: () => api.callRoute(chatRoutes.getUnreadCounts, {}),
    select: ({ countsByBookingId }) => countsByBookingId[bookingId],
  });
  return data;
}

/** Marks the thread as read up to `visibleSequence`, the newest message that is on screen. */
export function useMarkRead(bookingId: string, visibleSequence: number | undefined): void {
  const { api, queryClient } = useAccount();
  const hasUnread = useUnreadCount(bookingId) > 0;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!hasUnread || !isOnline || visibleSequence === undefined) return;
    const request = { params: { id: bookingId }, body: { sequence: visibleSequence } };
    api.callRoute(chatRoutes.markRead, request).then(
      () => refreshQueries(queryClient, UNREAD_COUNTS_KEY),
      // The messages stay unread, and the effect runs again on reconnection.
      () => undefined,
    );
  }, [api, queryClient, bookingId, visibleSequence, hasUnread, isOnline]);
}

export function subscribeToUnreadCounts({ socket, queryClient }: AccountCore): void {
  socket.addListener('message.unread', () => void refreshQueries(queryClient, UNREAD_COUNTS_KEY));
}
