import { MAX_PAGE_SIZE } from '@loupe/domain/api/page';
import { OPEN_STATUSES, UPCOMING_STATUSES } from '@loupe/domain/bookings/lifecycle';
import { type BookingFilter, bookingRoutes } from '@loupe/domain/bookings/routes';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { MINUTE_MS } from '@loupe/domain/time/durations';
import { notifyManager, queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { useClock } from '@/hooks/use-clock';

import type { AccountCore } from '../account';
import { useAccount } from '../account-context';
import { createPagedQueryOptions, dropLaterPages } from '../query-client';
import { useAcceptingIds } from './actions';
import {
  applyBookingChange,
  COUNTS_KEY,
  findListedBooking,
  getBookingKey,
  getListKey,
} from './cache';

const PAST_PAGE_SIZE = 30;
const SEARCH_OPTIONS = { meta: { isTransient: true }, gcTime: MINUTE_MS };

const REQUESTS_FILTER: BookingFilter = { status: ['requested'] };
const UPCOMING_FILTER: BookingFilter = { status: [...UPCOMING_STATUSES] };

function getFinishedFilter(date: string): BookingFilter {
  return { status: ['completed', 'no_show'], date };
}

function createListQueryOptions(
  api: AccountCore['api'],
  filter: BookingFilter,
  limit = MAX_PAGE_SIZE,
) {
  const query = { ...filter, status: filter.status?.join(','), limit };
  return {
    ...createPagedQueryOptions(getListKey(filter), (cursor) =>
      api.callRoute(bookingRoutes.list, { query: { ...query, cursor } }),
    ),
    ...(filter.q ? SEARCH_OPTIONS : {}),
  };
}

function createCountsQueryOptions(api: AccountCore['api']) {
  return queryOptions({
    queryKey: COUNTS_KEY,
    queryFn: () => api.callRoute(bookingRoutes.getCounts, {}),
  });
}

export function prefetchHomeBookings({ api, queryClient, clock }: AccountCore): void {
  const finishedFilter = getFinishedFilter(clock.store.getState().today);
  for (const filter of [UPCOMING_FILTER, REQUESTS_FILTER, finishedFilter]) {
    void queryClient.prefetchInfiniteQuery(createListQueryOptions(api, filter));
  }
  void queryClient.prefetchQuery(createCountsQueryOptions(api));
}

function useBookings(filter: BookingFilter, limit?: number) {
  return useInfiniteQuery(createListQueryOptions(useAccount().api, filter, limit));
}

/** The unanswered requests. One that is being accepted is left out before the server has replied. */
export function useRequests() {
  const query = useBookings(REQUESTS_FILTER);
  const counts = useBookingCounts();
  const acceptingIds = useAcceptingIds();
  const loadedCount = query.data?.length ?? 0;
  const requests = query.data?.filter(({ id }) => !acceptingIds.includes(id));
  const unloadedCount =
    query.hasNextPage && counts ? Math.max(0, counts.requestCount - loadedCount) : 0;
  // Offline, a request stays in the cached list after it has expired.
  const { unexpiredCount, nextExpiresAt } = useClock(({ now }) => {
    const unexpired = requests?.filter(({ expiresAt }) => Date.parse(expiresAt) > now) ?? [];
    return { unexpiredCount: unexpired.length, nextExpiresAt: unexpired[0]?.expiresAt };
  });
  return { query, requests, requestCount: unexpiredCount + unloadedCount, nextExpiresAt };
}

export function useUpcomingVisits() {
  return useBookings(UPCOMING_FILTER);
}

export function useOpenBookings(date: string) {
  return useBookings({ status: [...OPEN_STATUSES], date });
}

export function useFinishedVisits(date: string) {
  return useBookings(getFinishedFilter(date));
}

/** `filter` must be memoized. */
export function usePastBookings(filter: BookingFilter) {
  const { queryClient } = useAccount();
  const query = useBookings(filter, PAST_PAGE_SIZE);
  useEffect(() => () => dropLaterPages(queryClient, getListKey(filter)), [queryClient, filter]);
  return query;
}

export function useBookingCounts() {
  return useQuery(createCountsQueryOptions(useAccount().api)).data;
}

export function createBookingQueryOptions(api: AccountCore['api'], id: string) {
  return queryOptions({
    queryKey: getBookingKey(id),
    queryFn: () => api.callRoute(bookingRoutes.get, { params: { id } }),
  });
}

export function useBooking(id: string) {
  return useQuery(createBookingQueryOptions(useAccount().api, id));
}

/** The booking as the lists have it, for a screen to show until the detail has loaded. */
export function useListedBooking(id: string): Booking | undefined {
  const { queryClient } = useAccount();
  const subscribeToCache = useCallback(
    (onChange: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
    [queryClient],
  );
  return useSyncExternalStore(subscribeToCache, () =>
    queryClient.getQueryData(getBookingKey(id)) ? undefined : findListedBooking(queryClient, id),
  );
}

export function subscribeToBookings({ socket, queryClient }: AccountCore): void {
  socket.addListener('booking.updated', (booking) => applyBookingChange(queryClient, booking));
}
