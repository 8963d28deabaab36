// Applies a changed booking to the cached queries, so that a live update needs no list download.
import type { Page } from '@loupe/domain/api/page';
import { updatePages } from '@loupe/domain/bookings/filter';
import type { BookingFilter } from '@loupe/domain/bookings/routes';
import type { Booking, BookingDetail } from '@loupe/domain/bookings/schemas';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import { refreshQueries, updateQuery } from '../query-client';

export const BOOKINGS_KEY = ['bookings'];
const LISTS_KEY = [...BOOKINGS_KEY, 'list'];
export const COUNTS_KEY = [...BOOKINGS_KEY, 'counts'];
export const DETAILS_KEY = [...BOOKINGS_KEY, 'detail'];
export const AVAILABILITY_KEY = [...BOOKINGS_KEY, 'availability'];

type BookingPages = InfiniteData<Page<Booking>>;

const revisionsByClient = new WeakMap<QueryClient, Map<string, number>>();

export function getListKey(filter: BookingFilter): QueryKey {
  return [...LISTS_KEY, filter];
}

export function getBookingKey(id: string): QueryKey {
  return [...DETAILS_KEY, id];
}

export function applyBookingChange(queryClient: QueryClient, booking: Booking): void {
  if (!recordRevision(queryClient, booking)) return;
  for (const [queryKey] of queryClient.getQueriesData({ queryKey: LISTS_KEY })) {
    const filter = queryKey.at(-1) as BookingFilter;
    updateQuery<BookingPages>(queryClient, queryKey, (data) => ({
      ...data,
      pages: updatePages(data.pages, filter, booking),
    }));
  }
  const queryKey = getBookingKey(booking.id);
  // The detail keeps its revision until it is refetched, because its timeline is out of date.
  queryClient.setQueryData<BookingDetail>(
    queryKey,
    (detail) => detail && { ...detail, ...booking, revision: detail.revision },
  );
  for (const key of [queryKey, COUNTS_KEY, AVAILABILITY_KEY]) void refreshQueries(queryClient, key);
}

export function applySavedNotes(queryClient: QueryClient, id: string, privateNotes: string): void {
  const addNotes = <Visit extends { id: string }>(visit: Visit) =>
    visit.id === id ? { ...visit, privateNotes } : visit;
  const details = queryClient.getQueriesData<BookingDetail>({ queryKey: DETAILS_KEY });
  for (const [queryKey, detail] of details) {
    if (!detail || ![detail, ...detail.earlierVisits].some((visit) => visit.id === id)) continue;
    updateQuery<BookingDetail>(queryClient, queryKey, () => ({
      ...addNotes(detail),
      earlierVisits: detail.earlierVisits.map(addNotes),
    }));
  }
}

export function findListedBooking(queryClient: QueryClient, id: string): Booking | undefined {
  return queryClient
    .getQueriesData<BookingPages>({ queryKey: LISTS_KEY })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(({ items }) => items)
    .find((booking) => booking.id === id);
}

/** Returns false for a change that is not new: a slow reply can arrive after a later socket event. */
function recordRevision(queryClient: QueryClient, { id, revision }: Booking): boolean {
  const revisions = revisionsByClient.get(queryClient) ?? new Map<string, number>();
  if (revision <= (revisions.get(id) ?? 0)) return false;
  revisionsByClient.set(queryClient, revisions.set(id, revision));
  return true;
}
