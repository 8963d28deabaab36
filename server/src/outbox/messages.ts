import type { Actor, Booking, BookingStatus } from '@loupe/domain/bookings/schemas';

/** `text` never holds a patient's name or clinical text. */
export type Sms = { to: string; text: string };

export type RefundReasonCode = 'declined' | 'expired' | 'cancelled' | 'no_show' | 'office_refund';

type BookingFacts = { bookingId: string; by: Actor; attendance: Booking['attendance'] };

/** The data of each webhook event: ids, states and reason codes, never typed text. */
export type PlatformEventData = {
  'booking.updated': BookingFacts & { status: BookingStatus };
  'refund.requested': BookingFacts & { amountMinor: number; reason: RefundReasonCode };
  'prescription.shared': { bookingId: string; prescriptionId: string; replacesId: string | null };
  'prescription.voided': { bookingId: string; prescriptionId: string };
  'message.new': { bookingId: string; messageId: string; from: 'practitioner' | 'patient' };
};

export type PlatformEvent = {
  [Type in keyof PlatformEventData]: {
    type: Type;
    timestamp: string;
    data: PlatformEventData[Type];
  };
}[keyof PlatformEventData];
