import { isFinalStatus, isPrescriptionDue } from '@loupe/domain/bookings/lifecycle';

import type { Context } from '../context';
import { type BookingRow, SELECT_BOOKINGS, toBooking } from './rows';
import { indexBooking } from './search-index';
import { syncBooking } from './transitions';

/** Makes a patient's new name searchable, and shows a newly stated allergy on open bookings at once. */
export function recordPatientChange(context: Context, patientId: string): void {
  const rows = context.db.getRows<BookingRow>(`${SELECT_BOOKINGS} WHERE patientId = :patientId`, {
    patientId,
  });
  for (const booking of rows.map(toBooking)) {
    indexBooking(context, booking);
    if (!isFinalStatus(booking.status) || isPrescriptionDue(booking)) {
      syncBooking(context, booking.id);
    }
  }
}
