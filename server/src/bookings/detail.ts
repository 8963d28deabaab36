import type { BookingDetail } from '@loupe/domain/bookings/schemas';

import type { User } from '../auth/authenticate';
import type { Context } from '../context';
import { getBooking } from './queries';
import { listTimelineEvents } from './timeline';

export function getBookingDetail(context: Context, practitioner: User, id: string): BookingDetail {
  const booking = getBooking(context, practitioner, id);
  return {
    ...booking,
    timeline: listTimelineEvents(context, booking),
  };
}
