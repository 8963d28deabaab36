import type { Page } from '@loupe/domain/api/page';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { chatRoutes } from '@loupe/domain/chat/routes';
import type { Message } from '@loupe/domain/chat/schemas';
import { type InfiniteData, type QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '../account-context';
import { createPagedQueryOptions, dropLaterPages, refreshQueries } from '../query-client';

const PAGE_SIZE = 50;

type History = InfiniteData<Page<Message>>;

const EMPTY_PAGE: Page<Message> = { items: [], nextCursor: null };

function getHistoryKey(channelId: string) {
  return ['chat', 'messages', channelId];
}

/** The messages that the server holds, newest first. */
export function useMessages({ id, chatChannelId }: Booking) {
  const { api, queryClient } = useAccount();
  useEffect(
    () => () => dropLaterPages(queryClient, getHistoryKey(chatChannelId)),
    [queryClient, chatChannelId],
  );
  return useInfiniteQuery({
    ...createPagedQueryOptions(getHistoryKey(chatChannelId), (cursor) =>
      api.callRoute(chatRoutes.listMessages, {
        params: { id },
        query: { cursor, limit: PAGE_SIZE },
      }),
    ),
    refetchOnMount: 'always',
  });
}

/** Adds a message from the socket to its cached thread, or refetches if that would leave a gap. */
export async function addToHistory(queryClient: QueryClient, message: Message): Promise<void> {
  const queryKey = getHistoryKey(message.channelId);
  const history = queryClient.getQueryData<History>(queryKey);
  const [firstPage = EMPTY_PAGE, ...olderPages] = history?.pages ?? [];
  const expectedSequence = (firstPage.items[0]?.sequence ?? 0) + 1;

  if (message.sequence < expectedSequence) return;
  if (message.sequence > expectedSequence) return refreshQueries(queryClient, queryKey);

  const pages = [{ ...firstPage, items: [message, ...firstPage.items] }, ...olderPages];
  queryClient.setQueryData<History>(queryKey, { pages, pageParams: history?.pageParams ?? [null] });
  // A fetch in flight began before this message, and its result would overwrite it.
  if (queryClient.isFetching({ queryKey }) > 0) void refreshQueries(queryClient, queryKey);
}
