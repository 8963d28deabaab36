import { getRequestExpiry } from '@loupe/domain/bookings/lifecycle';
import type { Booking, BookingRequest } from '@loupe/domain/bookings/schemas';
import { formatMoney } from '@loupe/domain/money/format';
import { randomUUID } from 'node:crypto';

import { parseSlotId } from '../availability/slot-id';
import { isSlotOpen } from '../availability/slots';
import type { Context } from '../context';
import { generateReference } from '../crypto';
import { attachImage } from '../files/references';
import { createRecordOnce } from '../http/idempotency';
import { createConflictError, createNotFoundError } from '../http/refusals';
import { getPatient } from '../patients/patients';
import { getPractitionerRow } from '../profile/practitioners';
import { getBookingById } from './queries';
import { sendRequestSms } from './request-sms';
import { indexBooking } from './search-index';
import { applyStatusEffects } from './transitions';

export function requestBooking(
  context: Context,
  request: BookingRequest,
  idempotencyKey?: string,
): Booking {
  const id = createRecordOnce(
    context,
    { scope: 'platform/bookings', key: idempotencyKey, body: request },
    () => insertBooking(context, request),
  );
  return getBookingById(context, id);
}

function insertBooking(context: Context, request: BookingRequest): string {
  const { slotId, patientId, concern, feeMinor, photoUrls } = request;
  const slot = parseSlotId(slotId);
  if (!slot) throw createNotFoundError('slot');
  const patient = getPatient(context, patientId);
  const practitioner = getPractitionerRow(context, slot.practitionerId);
  if (!isSlotOpen(context, practitioner, slot)) {
    throw createConflictError('slot_unavailable', 'That slot is no longer available.');
  }
  if (feeMinor !== practitioner.feeMinor) {
    const fee = formatMoney(practitioner.feeMinor, context.config.currency);
    throw createConflictError('fee_changed', `The fee for this visit is now ${fee}.`);
  }

  for (const [index, url] of photoUrls.entries()) {
    attachImage(context, {
      url,
      field: `photoUrls.${index}`,
      owner: { role: 'patient', id: patient.id },
      readers: [{ role: 'practitioner', id: practitioner.id }, { role: 'platform' }],
    });
  }

  const id = randomUUID();
  const now = context.getNow();
  context.db.runStatement(
    `INSERT INTO bookings (
       id, reference, practitionerId, patientId, status, startAt, endAt, feeMinor, commissionBps,
       expiresAt, createdAt, updatedAt, concern, photoUrlsJson, earlierVisitCount
     ) VALUES (
       :id, :reference, :practitionerId, :patientId, 'requested', :startAt, :endAt, :feeMinor,
       :commissionBps, :expiresAt, :now, :now, :concern, :photoUrlsJson,
       (SELECT COUNT(*) FROM bookings
        WHERE patientId = :patientId AND practitionerId = :practitionerId
          AND startAt < :startAt AND status = 'completed')
     )`,
    {
      ...slot,
      id,
      reference: generateReference('V'),
      patientId,
      feeMinor,
      commissionBps: context.config.commissionBps,
      expiresAt: getRequestExpiry(now, slot.startAt),
      now,
      concern,
      photoUrlsJson: JSON.stringify(photoUrls),
    },
  );
  const booking = applyStatusEffects(context, id, { status: 'requested', by: 'patient' });
  indexBooking(context, booking);
  sendRequestSms(context, booking);
  return id;
}
