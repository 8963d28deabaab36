// Which bookings a list holds, and in what order. The app applies this to live updates, and the
// server's SQL gives the same result.
import type { Page } from '../api/page';
import { normalizeSearchText, splitSearchTerms } from '../text/search';
import { getInstantDate } from '../time/calendar';
import { isFinalStatus, isPrescriptionDue } from './lifecycle';
import type { BookingFilter } from './routes';
import type { Booking } from './schemas';

export function buildSearchText(booking: Booking): string {
  const { patient, concern, prescriptionSummary, reference } = booking;
  return normalizeSearchText(
    [patient.firstName, patient.fullName, concern, prescriptionSummary?.diagnosis, reference].join(
      ' ',
    ),
  );
}

function matchesFilter(booking: Booking, filter: BookingFilter): boolean {
  const { status, date, prescription, q = '' } = filter;
  const searchText = buildSearchText(booking);
  return (
    (!status || status.includes(booking.status)) &&
    (!date || getInstantDate(booking.slot.start) === date) &&
    (!prescription || isPrescriptionDue(booking)) &&
    splitSearchTerms(q).every((term) => searchText.includes(term))
  );
}

export type ListOrder = 'soonest_expiry' | 'earliest_start' | 'latest_start';

export function getListOrder({ status }: BookingFilter): ListOrder {
  if (!status || status.some(isFinalStatus)) return 'latest_start';
  return status.every((item) => item === 'requested') ? 'soonest_expiry' : 'earliest_start';
}

/** Negative when `first` comes before `second`. The id breaks a tie. */
function compareBookings(first: Booking, second: Booking, order: ListOrder): number {
  const getTime = ({ expiresAt, slot }: Booking) =>
    Date.parse(order === 'soonest_expiry' ? expiresAt : slot.start);
  const difference = getTime(first) - getTime(second) || (first.id < second.id ? -1 : 1);
  return order === 'latest_start' ? -difference : difference;
}

/** The loaded `pages` of a list after `booking` changed: it is replaced, inserted or removed. */
export function updatePages(
  pages: Page<Booking>[],
  filter: BookingFilter,
  booking: Booking,
): Page<Booking>[] {
  const order = getListOrder(filter);
  const isBefore = (item: Booking) =>
    item.id !== booking.id && compareBookings(item, booking, order) < 0;
  // No page is found when the booking belongs to one that has not been loaded yet.
  const targetPage = matchesFilter(booking, filter)
    ? pages.find(({ items, nextCursor }) => nextCursor === null || !items.every(isBefore))
    : undefined;

  return pages.map((page) => {
    const items = page.items.filter(({ id }) => id !== booking.id);
    if (page === targetPage) items.splice(items.filter(isBefore).length, 0, booking);
    return { ...page, items };
  });
}
