import { chatRoutes } from '@loupe/domain/chat/routes';
import { useQuery } from '@tanstack/react-query';

import type { AccountCore } from './account';
import { useAccount } from './account-context';
import { refreshQueries } from './query-client';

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

export function subscribeToUnreadCounts({ socket, queryClient }: AccountCore): void {
  socket.addListener('message.unread', () => void refreshQueries(queryClient, UNREAD_COUNTS_KEY));
}
