import type { Page } from '@loupe/domain/api/page';
import { isFinalStatus } from '@loupe/domain/bookings/lifecycle';
import type { BookingQuery } from '@loupe/domain/bookings/routes';
import {
  type Booking,
  type BookingStatus,
  bookingStatusSchema,
} from '@loupe/domain/bookings/schemas';

import type { User } from '../auth/authenticate';
import type { Context } from '../context';
import { buildPage, getPageParams } from '../db/paging';
import { createNotFoundError } from '../http/refusals';
import { type BookingRow, SELECT_BOOKINGS, toBooking } from './rows';

/** A user reaches only their own bookings. The other roles reach all of them. */
export type BookingViewer = User | { role: 'platform' | 'office' | 'system' };

// Each condition matches the partial index that serves that order.
const LIST_ORDERS = {
  requests: { column: 'expiresAt', order: 'ascending', condition: "bookings.status = 'requested'" },
  upcoming: { column: 'startAt', order: 'ascending', condition: 'endedAt IS NULL' },
  history: { column: 'startAt', order: 'descending', condition: 'TRUE' },
} as const;

export function getBooking({ db }: Context, viewer: BookingViewer, id: string): Booking {
  const row = db.getRow<BookingRow>(
    `${SELECT_BOOKINGS} WHERE bookings.id = :id AND CASE :role
       WHEN 'practitioner' THEN practitionerId = :viewerId
       WHEN 'patient' THEN patientId = :viewerId
       ELSE TRUE
     END`,
    { id, role: viewer.role, viewerId: 'id' in viewer ? viewer.id : null },
  );
  if (!row) throw createNotFoundError('booking');
  return toBooking(row);
}

export function listBookings(
  { db }: Context,
  practitionerId: string,
  query: BookingQuery,
): Page<Booking> {
  const statuses = query.status ?? bookingStatusSchema.options;
  const { column, order, condition } = getListOrder(statuses);
  const [comparison, direction] = order === 'ascending' ? ['>', 'ASC'] : ['<', 'DESC'];
  const rows = db.getRows<BookingRow>(
    `${SELECT_BOOKINGS}
     WHERE practitionerId = :practitionerId AND ${condition}
       AND bookings.status IN (SELECT value FROM json_each(:statusesJson))
       AND (${column}, bookings.id) ${comparison} (:cursorValue, :cursorId)
     ORDER BY ${column} ${direction}, bookings.id ${direction} LIMIT :limit`,
    { ...getPageParams(query, order), practitionerId, statusesJson: JSON.stringify(statuses) },
  );
  return buildPage(rows, query, (row) => [row[column], row.id], toBooking);
}

function getListOrder(statuses: BookingStatus[]) {
  if (statuses.every((status) => status === 'requested')) return LIST_ORDERS.requests;
  return statuses.some(isFinalStatus) ? LIST_ORDERS.history : LIST_ORDERS.upcoming;
}
