import { z } from 'zod';

import {
  createRequiredTextSchema,
  fileUrlSchema,
  idSchema,
  instantSchema,
  reasonBodySchema,
} from '../api/fields';
import { slotSchema } from '../availability/schemas';
import { patientSchema } from '../patients/schemas';
import { prescriptionSchema } from '../prescriptions/schemas';

const MAX_PHOTO_COUNT = 20;
const MAX_NOTES_LENGTH = 10_000;

export const bookingStatusSchema = z.enum([
  'requested',
  'accepted',
  'declined',
  'expired',
  'cancelled',
  'in_progress',
  'completed',
  'no_show',
]);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

/** Who caused a change. `system` is a deadline or the length of the call. */
export const actorSchema = z.enum(['patient', 'practitioner', 'office', 'system']);
export type Actor = z.infer<typeof actorSchema>;

const prescriptionSummarySchema = z.object({ diagnosis: z.string(), medicineCount: z.int() });
export type PrescriptionSummary = z.infer<typeof prescriptionSummarySchema>;

/** Every field here may be shown to the patient and the platform. */
export const bookingSchema = z.object({
  id: idSchema,
  /** A short code that names the visit where the patient must not be named. */
  reference: z.string(),
  slotId: idSchema,
  practitionerId: idSchema,
  patientId: idSchema,
  concern: z.string(),
  photoUrls: z.array(fileUrlSchema),
  feeMinor: z.int(),
  status: bookingStatusSchema,
  declineReason: z.string().nullable(),
  /** Set once the status is final. `reason` is text that `by` typed. */
  outcome: z
    .object({ by: actorSchema, reason: z.string().nullable(), at: instantSchema })
    .nullable(),
  /** Also true for a completed visit that the back office refunded afterwards. */
  isRefunded: z.boolean(),
  /** Who has joined the call at any time, and whether both were in it together. */
  attendance: z.object({ practitioner: z.boolean(), patient: z.boolean(), met: z.boolean() }),
  /** The patient is in the call now and the practitioner is not. */
  isPatientWaiting: z.boolean(),
  /** This patient's completed visits with this practitioner that started before this one. */
  earlierVisitCount: z.int(),
  /** The shared prescription that is neither replaced nor void. */
  prescriptionSummary: prescriptionSummarySchema.nullable(),
  chatChannelId: idSchema,
  callRoomId: idSchema,
  /** When an unanswered request expires. */
  expiresAt: instantSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** Increases with every change, so a client can tell which of two copies is newer. */
  revision: z.int(),
  patient: patientSchema,
  slot: slotSchema,
});
export type Booking = z.infer<typeof bookingSchema>;

const timelineEventSchema = z.object({
  type: z.enum([
    ...bookingStatusSchema.exclude(['in_progress']).options,
    'joined',
    'held_another_way',
    'refunded',
    'prescription_shared',
    'prescription_corrected',
    'prescription_voided',
  ]),
  by: actorSchema,
  reason: z.string().nullable(),
  at: instantSchema,
});
export type TimelineEvent = z.infer<typeof timelineEventSchema>;

const earlierVisitSchema = bookingSchema
  .pick({ id: true, status: true, photoUrls: true, prescriptionSummary: true })
  .extend({ start: instantSchema, privateNotes: z.string() });
export type EarlierVisit = z.infer<typeof earlierVisitSchema>;

/** The platform's view of one booking. It has no draft prescription. */
export const platformBookingSchema = bookingSchema.extend({
  prescriptions: z.array(prescriptionSchema),
});
export type PlatformBooking = z.infer<typeof platformBookingSchema>;

/** The practitioner's view of one booking. Its `prescriptions` include the draft. */
export const bookingDetailSchema = platformBookingSchema.extend({
  timeline: z.array(timelineEventSchema),
  privateNotes: z.string(),
  /** The patient's latest 20 earlier bookings that are completed or have notes or a prescription. */
  earlierVisits: z.array(earlierVisitSchema),
});
export type BookingDetail = z.infer<typeof bookingDetailSchema>;

export const bookingRequestSchema = z.object({
  slotId: idSchema,
  patientId: idSchema,
  concern: createRequiredTextSchema(4000, 'Describe the concern.'),
  /** The fee that the patient agreed to. */
  feeMinor: z.int().positive(),
  photoUrls: z.array(fileUrlSchema).max(MAX_PHOTO_COUNT).default([]),
});
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

export const privateNotesEditSchema = z.object({
  // Not trimmed, because notes are saved while they are being typed.
  text: z.string().max(MAX_NOTES_LENGTH, 'Notes can be up to 10,000 characters long.'),
  /** The saved text that the edit started from. Without it, `text` overwrites what is saved. */
  baseText: z.string().optional(),
});
export type PrivateNotesEdit = z.infer<typeof privateNotesEditSchema>;

export const bookingCountsSchema = z.object({
  requestCount: z.int(),
  prescriptionDueCount: z.int(),
});
export type BookingCounts = z.infer<typeof bookingCountsSchema>;

export const dayCancellationSchema = reasonBodySchema.extend({
  /** The bookings that the practitioner was shown. If any other is affected, nothing changes. */
  bookingIds: z.array(idSchema).max(200),
});
export type DayCancellation = z.infer<typeof dayCancellationSchema>;
