import type {
  Booking,
  BookingDetail,
  EarlierVisit,
  PlatformBooking,
} from '@loupe/domain/bookings/schemas';

import type { User } from '../auth/authenticate';
import type { Context } from '../context';
import { listBookingPrescriptions } from '../prescriptions/queries';
import { getPrivateNotes } from './private-notes';
import { getAccessibleBooking, getBookingById } from './queries';
import { type BookingRow, SELECT_BOOKINGS, toBooking } from './rows';
import { listTimelineEvents } from './timeline';

const MAX_EARLIER_VISIT_COUNT = 20;

export function getBookingDetail(context: Context, practitioner: User, id: string): BookingDetail {
  const booking = getAccessibleBooking(context, practitioner, id);
  return {
    ...booking,
    prescriptions: listBookingPrescriptions(context, booking, { includesDraft: true }),
    timeline: listTimelineEvents(context, booking),
    privateNotes: getPrivateNotes(context, id),
    earlierVisits: listEarlierVisits(context, booking),
  };
}

export function getPlatformBooking(context: Context, id: string): PlatformBooking {
  const booking = getBookingById(context, id);
  const prescriptions = listBookingPrescriptions(context, booking, { includesDraft: false });
  return { ...booking, prescriptions };
}

function listEarlierVisits(context: Context, booking: Booking): EarlierVisit[] {
  const { patientId, practitionerId } = booking;
  const rows = context.db.getRows<BookingRow>(
    `${SELECT_BOOKINGS}
     WHERE patientId = :patientId AND practitionerId = :practitionerId
       AND startAt < :startAt
       AND (bookings.status = 'completed' OR medicineCount IS NOT NULL
         OR EXISTS (SELECT 1 FROM private_notes WHERE bookingId = bookings.id AND text <> ''))
     ORDER BY startAt DESC LIMIT +:limit`,
    {
      patientId,
      practitionerId,
      startAt: Date.parse(booking.slot.start),
      limit: MAX_EARLIER_VISIT_COUNT,
    },
  );
  return rows.map(toBooking).map(({ id, status, slot, photoUrls, prescriptionSummary }) => ({
    id,
    status,
    start: slot.start,
    photoUrls,
    prescriptionSummary,
    privateNotes: getPrivateNotes(context, id),
  }));
}
