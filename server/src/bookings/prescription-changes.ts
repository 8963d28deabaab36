import type { Booking, PrescriptionSummary } from '@loupe/domain/bookings/schemas';

import type { Context } from '../context';
import { indexBooking } from './search-index';
import { addTimelineEvent } from './timeline';
import { syncBooking } from './transitions';

type PrescriptionChange = {
  type: 'prescription_shared' | 'prescription_corrected' | 'prescription_voided';
  reason: string | null;
  /** The booking's current prescription after the change. */
  current: PrescriptionSummary | null;
};

/** Call inside the transaction that shares, corrects or voids a prescription. */
export function recordPrescriptionChange(
  context: Context,
  bookingId: string,
  { type, reason, current }: PrescriptionChange,
): Booking {
  context.db.runStatement(
    'UPDATE bookings SET diagnosis = :diagnosis, medicineCount = :medicineCount WHERE id = :bookingId',
    {
      bookingId,
      diagnosis: current?.diagnosis ?? null,
      medicineCount: current?.medicineCount ?? null,
    },
  );
  addTimelineEvent(context, bookingId, { type, by: 'practitioner', reason });
  const booking = syncBooking(context, bookingId);
  indexBooking(context, booking);
  return booking;
}
