import type { Booking } from '@loupe/domain/bookings/schemas';
import type { Prescription } from '@loupe/domain/prescriptions/schemas';

import type { User } from '../auth/authenticate';
import { getAccessibleBooking } from '../bookings/queries';
import type { Context } from '../context';
import { createNotFoundError } from '../http/refusals';
import { type PrescriptionRow, SELECT_PRESCRIPTIONS, toPrescription } from './rows';

/** A practitioner reaches their own prescriptions, and a patient their own shared ones. */
export function getPrescription(context: Context, user: User, id: string): Prescription {
  const row = context.db.getRow<PrescriptionRow>(
    `${SELECT_PRESCRIPTIONS} WHERE prescriptions.id = :id AND CASE :role
       WHEN 'practitioner' THEN practitionerId = :userId
       ELSE patientId = :userId AND state <> 'draft'
     END`,
    { id, role: user.role, userId: user.id },
  );
  if (!row) throw createNotFoundError('prescription');
  return toPrescription(context, row);
}

/** Also refuses a prescription whose booking `getAccessibleBooking` refuses. */
export function getAccessiblePrescription(context: Context, user: User, id: string): Prescription {
  const prescription = getPrescription(context, user, id);
  getAccessibleBooking(context, user, prescription.bookingId);
  return prescription;
}

/** Oldest first, so a draft is last. */
export function listBookingPrescriptions(
  context: Context,
  booking: Pick<Booking, 'id'>,
  { includesDraft }: { includesDraft: boolean },
): Prescription[] {
  const rows = context.db.getRows<PrescriptionRow>(
    `${SELECT_PRESCRIPTIONS} WHERE bookingId = :id AND (:includesDraft OR state <> 'draft')
     ORDER BY prescriptions.revision`,
    { id: booking.id, includesDraft: Number(includesDraft) },
  );
  return rows.map((row) => toPrescription(context, row));
}

export function findPreviousPrescription(context: Context, booking: Booking): Prescription | null {
  const { id, practitionerId, patientId } = booking;
  const row = context.db.getRow<PrescriptionRow>(
    `${SELECT_PRESCRIPTIONS}
     WHERE practitionerId = :practitionerId AND patientId = :patientId AND state = 'current'
       AND bookingId <> :id
     ORDER BY sharedAt DESC LIMIT 1`,
    { id, practitionerId, patientId },
  );
  return row ? toPrescription(context, row) : null;
}

export function findPrescriptionByToken(context: Context, token: string): Prescription | null {
  const row = context.db.getRow<PrescriptionRow>(
    `${SELECT_PRESCRIPTIONS} WHERE verifyToken = :token`,
    { token },
  );
  return row ? toPrescription(context, row) : null;
}
