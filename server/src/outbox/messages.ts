import { idSchema } from '@loupe/domain/api/fields';
import { actorSchema, bookingSchema, bookingStatusSchema } from '@loupe/domain/bookings/schemas';
import { messageSchema } from '@loupe/domain/chat/schemas';
import { z } from 'zod';

/** `text` never holds a patient's name or clinical text. */
export const smsSchema = z.object({ to: z.string(), text: z.string() });
export type Sms = z.infer<typeof smsSchema>;

const refundReasonSchema = z.enum(['declined', 'expired', 'cancelled', 'no_show', 'office_refund']);
export type RefundReasonCode = z.infer<typeof refundReasonSchema>;

const bookingEventSchema = z.object({
  bookingId: idSchema,
  by: actorSchema,
  attendance: bookingSchema.shape.attendance,
});
const prescriptionEventSchema = z.object({ bookingId: idSchema, prescriptionId: idSchema });

/** The data of each webhook event: ids, states and reason codes, never typed text. */
export const platformEventSchemas = {
  'booking.updated': bookingEventSchema.extend({ status: bookingStatusSchema }),
  'refund.requested': bookingEventSchema.extend({
    amountMinor: z.int(),
    reason: refundReasonSchema,
  }),
  'prescription.shared': prescriptionEventSchema.extend({ replacesId: idSchema.nullable() }),
  'prescription.voided': prescriptionEventSchema,
  'message.new': z.object({
    bookingId: idSchema,
    messageId: idSchema,
    from: messageSchema.shape.from,
  }),
};

export type PlatformEventData = {
  [Type in keyof typeof platformEventSchemas]: z.infer<(typeof platformEventSchemas)[Type]>;
};

export type PlatformEvent = {
  [Type in keyof PlatformEventData]: {
    type: Type;
    timestamp: string;
    data: PlatformEventData[Type];
  };
}[keyof PlatformEventData];
