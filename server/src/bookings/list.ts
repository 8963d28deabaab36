import type { Page } from '@loupe/domain/api/page';
import { getListOrder, type ListOrder } from '@loupe/domain/bookings/filter';
import type { BookingQuery } from '@loupe/domain/bookings/routes';
import { getAccessCutoff } from '@loupe/domain/bookings/rules';
import {
  type Booking,
  type BookingCounts,
  type BookingStatus,
  bookingStatusSchema,
} from '@loupe/domain/bookings/schemas';
import { splitSearchTerms } from '@loupe/domain/text/search';
import { addCalendarDays } from '@loupe/domain/time/calendar';
import { resolveLocalTime } from '@loupe/domain/time/zone';

import type { Context } from '../context';
import { buildPage, getPageParams } from '../db/paging';
import { getPractitionerStatus, getStatusAndTimeZone } from '../profile/practitioners';
import { type BookingRow, buildBookingSelect, toBooking } from './rows';
import { listSearchRanges, type StartRange } from './search-index';

const ALL_TIME: StartRange = { from: 0, until: Number.MAX_SAFE_INTEGER };

// Each of these conditions repeats that of a partial index, so that SQLite uses the index.
const IS_REQUESTED = "bookings.status = 'requested'";
const IS_OPEN = 'endedAt IS NULL';
const IS_PRESCRIPTION_DUE = "bookings.status = 'completed' AND medicineCount IS NULL";

// The unary plus leaves the cursor as the only upper bound of the index range.
const IS_IN_RANGE = 'startAt >= :from AND +startAt < :until';
const HAS_STATUS = 'bookings.status = +:status';
// Without the unary plus, SQLite uses the status as an index key and then sorts every match.
const HAS_ANY_STATUS = '+bookings.status IN (SELECT value FROM json_each(:statusesJson))';

const SORTS = {
  soonest_expiry: { column: 'expiresAt', order: 'ascending', condition: IS_REQUESTED },
  earliest_start: { column: 'startAt', order: 'ascending', condition: IS_OPEN },
  latest_start: { column: 'startAt', order: 'descending', condition: 'TRUE' },
} as const satisfies Record<ListOrder, unknown>;

// Keyed by the table that is scanned. The sort key must name that table, or SQLite sorts every match.
const SEARCH_SOURCES = {
  booking_search: 'booking_search CROSS JOIN bookings USING (practitionerId, startAt, id)',
  bookings: 'bookings CROSS JOIN booking_search USING (practitionerId, startAt, id)',
};
// Testing the first term directly rejects most rows without running the subquery.
const HAS_EVERY_TERM = `INSTR(searchText, :firstTerm)
  AND NOT EXISTS (SELECT 1 FROM json_each(:termsJson) WHERE NOT INSTR(searchText, value))`;

export function listBookings(
  context: Context,
  practitionerId: string,
  query: BookingQuery,
): Page<Booking> {
  const { status, timeZone } = getStatusAndTimeZone(context, practitionerId);
  const { column, order } = SORTS[getListOrder(query)];
  const statuses = query.status ?? bookingStatusSchema.options;
  const terms = splitSearchTerms(query.q ?? '');
  const { cursorValue, cursorId, limit } = getPageParams(query, order);

  let ranges: Iterable<StartRange> = [ALL_TIME];
  if (query.date) {
    ranges = [getDayRange(query.date, timeZone)];
  } else if (terms.length > 0 && order === 'descending') {
    const search = { terms, statuses, until: cursorValue + 1, limit };
    ranges = listSearchRanges(context, practitionerId, search);
  }

  const sql = buildListSelect(query, statuses, terms.length > 0);
  const params = {
    practitionerId,
    status: statuses[0] ?? null,
    statusesJson: JSON.stringify(statuses),
    accessCutoff: getAccessCutoff(status, context.getNow()),
    firstTerm: terms[0] ?? null,
    termsJson: JSON.stringify(terms),
    cursorId,
  };
  const rows: BookingRow[] = [];
  for (const { from, until } of ranges) {
    const rangeRows = context.db.getRows<BookingRow>(sql, {
      ...params,
      from,
      until,
      // SQLite starts its index range at the cursor, so it would otherwise read every later booking.
      cursorValue: order === 'descending' ? Math.min(cursorValue, until) : cursorValue,
      limit: limit - rows.length,
    });
    rows.push(...rangeRows);
    if (rows.length === limit) break;
  }
  return buildPage(rows, query, (row) => [row[column], row.id], toBooking);
}

function buildListSelect(query: BookingQuery, statuses: BookingStatus[], isSearch: boolean) {
  const { column, order, condition } = SORTS[getListOrder(query)];
  const [comparison, direction] = order === 'ascending' ? ['>', 'ASC'] : ['<', 'DESC'];
  // Most bookings are completed, so an index narrows a search only when it excludes those.
  const isBroadSearch = isSearch && statuses.includes('completed') && !query.prescription;
  const table = isBroadSearch ? 'booking_search' : 'bookings';

  const conditions: string[] = [condition, statuses.length === 1 ? HAS_STATUS : HAS_ANY_STATUS];
  if (isSearch) conditions.push(HAS_EVERY_TERM);
  if (query.prescription) conditions.push(IS_PRESCRIPTION_DUE);
  if (query.date || (isSearch && order === 'descending')) conditions.push(IS_IN_RANGE);

  return `${buildBookingSelect(isSearch ? SEARCH_SOURCES[table] : 'bookings')}
    WHERE practitionerId = :practitionerId AND ${conditions.join(' AND ')}
      AND (endedAt IS NULL OR endedAt > :accessCutoff)
      AND (${table}.${column}, ${table}.id) ${comparison} (:cursorValue, :cursorId)
    ORDER BY ${table}.${column} ${direction}, ${table}.id ${direction} LIMIT +:limit`;
}

export function countBookings(context: Context, practitionerId: string): BookingCounts {
  const status = getPractitionerStatus(context, practitionerId);
  const accessCutoff = getAccessCutoff(status, context.getNow());
  // The index does not hold `endedAt`, so the cutoff is tested only when there is one.
  const accessCondition = accessCutoff > 0 ? 'endedAt > :accessCutoff' : 'TRUE';
  const countWhere = (condition: string) =>
    context.db.getNumber(
      `SELECT COUNT(*) FROM bookings
       WHERE practitionerId = :practitionerId AND ${condition}`,
      { practitionerId, accessCutoff },
    );
  return {
    requestCount: countWhere(IS_REQUESTED),
    prescriptionDueCount: countWhere(`${IS_PRESCRIPTION_DUE} AND ${accessCondition}`),
  };
}

function getDayRange(date: string, timeZone: string): StartRange {
  return {
    from: getDayStart(date, timeZone),
    until: getDayStart(addCalendarDays(date, 1), timeZone),
  };
}

/** The first minute of `date` that exists, because in some zones a clock change skips midnight. */
function getDayStart(date: string, timeZone: string): number {
  for (let minuteOfDay = 0; ; minuteOfDay += 1) {
    const time = resolveLocalTime(date, minuteOfDay, timeZone);
    if (time !== null) return time;
  }
}
