import { describeOutcome } from '@loupe/domain/bookings/format';
import type { Booking } from '@loupe/domain/bookings/schemas';

import { Notice } from '@/components/ui/notice';

/** Renders nothing for an open booking. */
export function OutcomeNotice({ booking }: { booking: Booking }) {
  const outcome = describeOutcome(booking);
  if (!outcome) return null;
  return booking.isRefunded ? (
    <Notice title={outcome.title} body={`${outcome.reason}\nThe patient is refunded in full.`} />
  ) : (
    <Notice tone="good" title={outcome.title} body={outcome.reason} />
  );
}
