import type { Booking } from '@loupe/domain/bookings/schemas';
import { addCalendarDays, getInstantDate } from '@loupe/domain/time/calendar';
import { useEffect } from 'react';

import type { AccountCore } from '../account';
import { useAccount } from '../account-context';
import { createBookingQueryOptions, useFinishedVisits, useUpcomingVisits } from './queries';

/** The visits of `today` in start order, finished ones included. */
export function useTodayVisits(today: string): Booking[] {
  const { data: upcomingVisits = [] } = useUpcomingVisits();
  const { data: finishedVisits = [] } = useFinishedVisits(today);
  // The two lists load separately, so a visit that has just finished can be in both.
  const remainingVisits = upcomingVisits.filter(
    ({ id, slot }) =>
      getInstantDate(slot.start) === today && !finishedVisits.some((visit) => visit.id === id),
  );
  return [...finishedVisits, ...remainingVisits].sort(
    (first, second) => Date.parse(first.slot.start) - Date.parse(second.slot.start),
  );
}

/** Keeps the details of today's and tomorrow's visits in the cache, so that they open offline. */
export function usePrefetchedDetails(today: string): void {
  const account = useAccount();
  const { data: upcomingVisits, dataUpdatedAt } = useUpcomingVisits();
  const { data: finishedVisits } = useFinishedVisits(today);

  useEffect(() => {
    const tomorrow = addCalendarDays(today, 1);
    const visits = [...(upcomingVisits ?? []), ...(finishedVisits ?? [])].filter(
      ({ slot }) => getInstantDate(slot.start) <= tomorrow,
    );
    const abortController = new AbortController();
    void prefetchDetails(account, visits, abortController.signal);
    return () => abortController.abort();
    // `dataUpdatedAt` changes on every reconnection, which retries a prefetch that failed.
  }, [account, today, upcomingVisits, finishedVisits, dataUpdatedAt]);
}

/** Fetches one at a time, to leave a weak connection free for what the user is doing. */
async function prefetchDetails(
  { api, queryClient }: AccountCore,
  visits: Booking[],
  signal: AbortSignal,
) {
  for (const { id, revision } of visits) {
    if (signal.aborted) return;
    const options = createBookingQueryOptions(api, id);
    const isCurrent = queryClient.getQueryData(options.queryKey)?.revision === revision;
    if (!isCurrent) await queryClient.prefetchQuery({ ...options, staleTime: 0 });
  }
}
