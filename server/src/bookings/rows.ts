import type { Slot } from '@loupe/domain/availability/schemas';
import type { Actor, Booking, BookingStatus } from '@loupe/domain/bookings/schemas';
import type { Patient } from '@loupe/domain/patients/schemas';
import { toInstant } from '@loupe/domain/time/zone';

import { type SlotKey, toSlot } from '../availability/slot-id';

export type BookingRow = SlotKey &
  Omit<Patient, 'id'> &
  Pick<Booking, 'id' | 'reference' | 'patientId' | 'status' | 'concern' | 'feeMinor'> & {
    photoUrlsJson: string;
    earlierVisitCount: number;
    diagnosis: string | null;
    medicineCount: number | null;
    expiresAt: number;
    practitionerJoinedAt: number | null;
    patientJoinedAt: number | null;
    metAt: number | null;
    isPatientWaiting: 0 | 1;
    isRefunded: 0 | 1;
    endedBy: Actor | null;
    endReason: string | null;
    endedAt: number | null;
    createdAt: number;
    updatedAt: number;
    revision: number;
    timeZone: string;
  };

/** Selects `BookingRow`s from `source`. CROSS JOIN makes SQLite keep this join order. */
export function buildBookingSelect(source: string): string {
  return `
    SELECT bookings.*, firstName, age, sex, fullName, allergies, timeZone,
      EXISTS (SELECT 1 FROM refunds WHERE bookingId = bookings.id) AS isRefunded
    FROM ${source}
    CROSS JOIN patients ON patients.id = patientId
    CROSS JOIN practitioners ON practitioners.id = practitionerId`;
}

export const SELECT_BOOKINGS = buildBookingSelect('bookings');

const SLOT_STATES: Record<BookingStatus, Slot['state']> = {
  requested: 'held',
  accepted: 'booked',
  in_progress: 'booked',
  completed: 'booked',
  no_show: 'booked',
  declined: 'open',
  expired: 'open',
  cancelled: 'open',
};

export function toBooking(row: BookingRow): Booking {
  const { id, patientId, firstName, age, sex, fullName, allergies, timeZone } = row;
  const slot = toSlot(row, SLOT_STATES[row.status], timeZone);
  return {
    id,
    reference: row.reference,
    slotId: slot.id,
    practitionerId: row.practitionerId,
    patientId,
    concern: row.concern,
    photoUrls: JSON.parse(row.photoUrlsJson) as string[],
    feeMinor: row.feeMinor,
    status: row.status,
    declineReason: row.status === 'declined' ? row.endReason : null,
    outcome:
      row.endedBy && row.endedAt
        ? { by: row.endedBy, reason: row.endReason, at: toInstant(row.endedAt, timeZone) }
        : null,
    isRefunded: row.isRefunded === 1,
    attendance: {
      practitioner: row.practitionerJoinedAt !== null,
      patient: row.patientJoinedAt !== null,
      met: row.metAt !== null,
    },
    isPatientWaiting: row.isPatientWaiting === 1,
    earlierVisitCount: row.earlierVisitCount,
    prescriptionSummary:
      row.medicineCount === null
        ? null
        : { diagnosis: row.diagnosis ?? '', medicineCount: row.medicineCount },
    chatChannelId: id,
    callRoomId: id,
    expiresAt: toInstant(row.expiresAt, timeZone),
    createdAt: toInstant(row.createdAt, timeZone),
    updatedAt: toInstant(row.updatedAt, timeZone),
    revision: row.revision,
    patient: { id: patientId, firstName, age, sex, fullName, allergies },
    slot,
  };
}
